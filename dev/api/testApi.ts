import { startCorsProxy } from './corsProxy';
import { createDatabaseIfAbsent, dropDatabase, generateTemporaryDatabaseUrl } from './database';
import { seedDatabase } from './seed';
import { runServerCommand, spawnServer } from './serverProcess';
import { createServerEnvironment, getDevelopmentDatabaseUrl, LOOPBACK_ADDRESS } from './settings';
import { startSmtpServer, type ReceivedMail } from './smtpServer';

const FREE_PORT = 0;

interface TestApi {
    /** Accepts cross-origin requests from localhost pages. */
    baseUrl: string;
    /** Every e-mail sent so far, oldest first. */
    mails: ReceivedMail[];
    /** Returns the latest code sent to `email`. It has arrived by the time that POST /auth/code responds. */
    findSignInCode(email: string): string | undefined;
    /** Runs the admin CLI and returns its output, for example `runAdmin('threads', 'list')`. */
    runAdmin(...commandArguments: string[]): Promise<string>;
    /** Stops the servers and drops the database. */
    stop(): Promise<void>;
}

/** Starts the real API on free ports, with a temporary seeded database and an SMTP server that records e-mails. */
export async function startTestApi(): Promise<TestApi> {
    const cleanupSteps: (() => Promise<void>)[] = [];
    async function stop(): Promise<void> {
        for (const runStep of cleanupSteps.splice(0).reverse()) {
            await runStep();
        }
    }

    try {
        const databaseUrl = generateTemporaryDatabaseUrl(getDevelopmentDatabaseUrl());
        await createDatabaseIfAbsent(databaseUrl);
        cleanupSteps.push(() => dropDatabase(databaseUrl));

        const mails: ReceivedMail[] = [];
        const smtpServer = await startSmtpServer(FREE_PORT, mail => mails.push(mail));
        cleanupSteps.push(smtpServer.stop);

        const environment = createServerEnvironment(databaseUrl, smtpServer.port, FREE_PORT);
        await runServerCommand('migrate', [], environment);
        await seedDatabase(databaseUrl);
        const server = spawnServer({ environment });
        cleanupSteps.push(server.stop);

        const corsProxy = await startCorsProxy(FREE_PORT, await server.listeningPort);
        cleanupSteps.push(corsProxy.stop);

        return {
            baseUrl: `http://${LOOPBACK_ADDRESS}:${corsProxy.port}`,
            mails,
            findSignInCode: email => mails.findLast(mail => mail.to === email && mail.signInCode)?.signInCode,
            runAdmin: (...commandArguments) => runServerCommand('admin', commandArguments, environment),
            stop,
        };
    } catch (error) {
        await stop();
        throw error;
    }
}
