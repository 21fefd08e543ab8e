import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Returns `CHROMIUM_PATH`, or else the first Chromium on `PATH`: Playwright downloads no browser for this project. */
export function findChromium(): string {
    const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
    const candidates = process.env.CHROMIUM_PATH
        ? [process.env.CHROMIUM_PATH]
        : EXECUTABLE_NAMES.flatMap(name => directories.map(directory => path.join(directory, name)));
    const executablePath = candidates.find(candidate => existsSync(candidate));
    if (!executablePath) {
        throw new Error('Chromium was not found. Add it to PATH, or set CHROMIUM_PATH to an existing executable.');
    }
    return executablePath;
}
