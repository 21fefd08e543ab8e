import { unwrapQueryError } from '../database/errors.js';

function describeError(error: unknown): string {
    const cause = unwrapQueryError(error);
    // A failed connection to a host with several addresses is an AggregateError with an empty message.
    if (cause instanceof AggregateError) {
        return cause.errors.map(describeError).join('; ');
    }
    return cause instanceof Error ? cause.message : String(cause);
}

/** Runs an entry point. A failure prints its message without a stack trace and sets exit code 1. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
    try {
        await command();
    } catch (error) {
        console.error(describeError(error));
        process.exitCode = 1;
    }
}
