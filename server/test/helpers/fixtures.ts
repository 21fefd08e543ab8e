import { test as baseTest } from 'vitest';
import { parseConfig, serverConfigSchema } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { startServer, type RunningServer } from '../../src/server.js';
import { createApiClient, type ApiClient, type Member } from './apiClient.js';
import { startSmtpServer } from './smtpServer.js';
import { createEmptyDatabase, createTemporaryDatabase, type TemporaryDatabase } from './temporaryDatabase.js';

export const EMAIL = 'ana@example.com';

interface Fixtures {
    fileDatabase: TemporaryDatabase;
    /** Empty at the start of each test. */
    database: TemporaryDatabase;
    /** Has no tables. */
    emptyDatabase: TemporaryDatabase;
    smtp: Awaited<ReturnType<typeof startSmtpServer>>;
    environment: NodeJS.ProcessEnv;
    /** What every instance of this test has logged. */
    logLines: string[];
    /** Starts an instance of the server, with optional changes to its environment variables. */
    startApi: (overrides?: NodeJS.ProcessEnv) => Promise<ApiClient>;
    api: ApiClient;
    /** Signed in to `api` as `EMAIL`. */
    member: Member;
}

export const test = baseTest.extend<Fixtures>({
    fileDatabase: [
        async ({}, use) => {
            const database = await createTemporaryDatabase();
            await use(database);
            await database.drop();
        },
        { scope: 'file' },
    ],
    database: async ({ fileDatabase }, use) => {
        await fileDatabase.runQuery(
            'truncate profiles, sign_in_codes, deletion_results, roadmap_items, rate_limits cascade',
        );
        await use(fileDatabase);
    },
    emptyDatabase: async ({}, use) => {
        const database = await createEmptyDatabase();
        await use(database);
        await database.drop();
    },
    smtp: async ({}, use) => {
        const smtp = await startSmtpServer();
        await use(smtp);
        await smtp.stop();
    },
    environment: ({ database, smtp }, use) =>
        use({
            DATABASE_URL: database.url,
            SMTP_URL: smtp.url,
            MAIL_FROM: 'Plainfeed <support@plainfeed.test>',
            AUTH_SECRET: 'test-secret-of-at-least-32-characters',
            LISTEN_HOST: '127.0.0.1',
            PORT: '0',
            TRUST_PROXY: '1',
        }),
    logLines: ({}, use) => use([]),
    startApi: async ({ environment, smtp, logLines }, use) => {
        const logger = createLogger({ write: line => logLines.push(line) });
        const servers: RunningServer[] = [];
        await use(async overrides => {
            const server = await startServer(parseConfig(serverConfigSchema, { ...environment, ...overrides }), logger);
            servers.push(server);
            return createApiClient(server.port, smtp);
        });
        await Promise.all(servers.map(server => server.stop()));
    },
    api: async ({ startApi }, use) => use(await startApi()),
    member: async ({ api }, use) => use(await api.signIn(EMAIL)),
});
