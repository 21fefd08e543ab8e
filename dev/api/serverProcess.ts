import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** Uses tsx, because `node --watch` on Linux stops watching a file that an editor saves by renaming. */
const WATCH_ARGUMENTS = [require.resolve('tsx/cli'), 'watch', '--clear-screen=false', 'src/bin/serve.ts'];

interface ServerProcessOptions {
    environment: NodeJS.ProcessEnv;
    /** Restarts the API when its source changes. */
    watch?: boolean;
    onLogLine?: (line: string) => void;
}

interface ServerProcess {
    /** Resolves when the API listens, and rejects if the process exits first. */
    listeningPort: Promise<number>;
    stop(): Promise<void>;
}

/** Returns the Node arguments that run an entry point of the server from source, in `SERVER_DIRECTORY`. */
export function getNodeArguments(entryPoint: 'serve' | 'migrate' | 'admin'): string[] {
    return ['--import', 'tsx', `src/bin/${entryPoint}.ts`];
}

/** Returns the standard output. A non-zero exit code rejects with the standard error in the message. */
export async function runServerCommand(
    entryPoint: 'migrate' | 'admin',
    commandArguments: string[],
    environment: NodeJS.ProcessEnv,
): Promise<string> {
    const nodeArguments = [...getNodeArguments(entryPoint), ...commandArguments];
    const options = { cwd: SERVER_DIRECTORY, env: environment };
    const { stdout } = await promisify(execFile)(process.execPath, nodeArguments, options);
    return stdout;
}

export function spawnServer({ environment, watch = false, onLogLine }: ServerProcessOptions): ServerProcess {
    const child = spawn(process.execPath, watch ? WATCH_ARGUMENTS : getNodeArguments('serve'), {
        cwd: SERVER_DIRECTORY,
        env: environment,
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const closed = once(child, 'close');
    const listeningPort = new Promise<number>((resolve, reject) => {
        child.on('exit', exitCode => reject(new Error(`The API exited with code ${exitCode} before it listened.`)));
        createInterface(child.stdout).on('line', line => {
            onLogLine?.(line);
            if (line.includes('"msg":"Listening"')) {
                resolve(JSON.parse(line).port);
            }
        });
    });
    return {
        listeningPort,
        async stop() {
            child.kill();
            await closed;
        },
    };
}
