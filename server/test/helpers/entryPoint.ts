import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a file of src/bin in its own process, with only the given environment variables. */
export function spawnEntryPoint(name: string, environment: NodeJS.ProcessEnv, commandArguments: string[] = []) {
    const child = spawn(process.execPath, ['--import', 'tsx', `src/bin/${name}.ts`, ...commandArguments], {
        cwd: new URL('../..', import.meta.url),
        env: { PGPASSWORD: process.env.PGPASSWORD, ...environment },
    });
    const output = { stdout: '', stderr: '' };
    child.stdout.setEncoding('utf8').on('data', chunk => (output.stdout += chunk));
    child.stderr.setEncoding('utf8').on('data', chunk => (output.stderr += chunk));
    const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
    return { child, output, result };
}
