import { existsSync } from 'node:fs';
import path from 'node:path';
import { startCorsProxy } from './corsProxy';
import { createDatabaseIfAbsent } from './database';
import { seedDatabase } from './seed';
import { runServerCommand, SERVER_DIRECTORY, spawnServer } from './serverProcess';
import { API_PORT, CORS_PROXY_PORT, createServerEnvironment, getDevelopmentDatabaseUrl, SMTP_PORT } from './settings';
import { startSmtpServer, type ReceivedMail } from './smtpServer';

/** A missing prerequisite of the API. The app runs without the API, so this is not a failure of `npm run dev`. */
class PrerequisiteError extends Error {}

function checkServerPackages(): void {
    if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
        throw new PrerequisiteError('its packages are missing. Run "npm ci --prefix server".');
    }
}

async function prepareDatabase(databaseUrl: string, environment: NodeJS.ProcessEnv): Promise<void> {
    await createDatabaseIfAbsent(databaseUrl).catch((error: NodeJS.ErrnoException) => {
        throw new PrerequisiteError(
            `cannot use PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}). ` +
                'Start PostgreSQL, or set DATABASE_URL to a server and user that can create databases.',
        );
    });
    await runServerCommand('migrate', [], environment);
    await seedDatabase(databaseUrl);
}

function printMail({ to, subject, signInCode }: ReceivedMail): void {
    console.log(signInCode ? `Sign-in code for ${to}: ${signInCode}` : `E-mail to ${to}: ${JSON.stringify(subject)}`);
}

function printAddresses(): void {
    console.log(`API:                 http://localhost:${API_PORT}`);
    console.log(`API for the preview: http://localhost:${CORS_PROXY_PORT}`);
    console.log(`SMTP:                smtp://localhost:${SMTP_PORT} (sign-in codes are printed here)`);
}

/** Handles no signal: `concurrently` sends each one to every descendant process, the API included. */
async function startDevelopmentApi(): Promise<void> {
    const databaseUrl = getDevelopmentDatabaseUrl();
    const environment = createServerEnvironment(databaseUrl, SMTP_PORT, API_PORT);
    checkServerPackages();
    await prepareDatabase(databaseUrl, environment);

    await startSmtpServer(SMTP_PORT, printMail);
    await startCorsProxy(CORS_PROXY_PORT, API_PORT);
    await spawnServer({ environment, watch: true, onLogLine: console.log }).listeningPort;
    printAddresses();
}

startDevelopmentApi().catch((error: Error) => {
    console.error(`The API is not running: ${error.message}`);
    process.exit(error instanceof PrerequisiteError ? 0 : 1);
});
