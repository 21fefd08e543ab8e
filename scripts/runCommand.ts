/** Runs a command with its arguments, and turns an error into one message and exit code 1. */
export async function runCommand(command: (args: string[]) => void | Promise<void>): Promise<void> {
    try {
        await command(process.argv.slice(2));
    } catch (error) {
        console.error(error instanceof Error ? error.message : error);
        process.exitCode = 1;
    }
}
