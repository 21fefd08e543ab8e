import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { describe, expect } from 'vitest';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../src/database/migrate.js';
import { expectError } from './helpers/apiClient.js';
import { spawnEntryPoint } from './helpers/entryPoint.js';
import { EMAIL, test } from './helpers/fixtures.js';
import type { TemporaryDatabase } from './helpers/temporaryDatabase.js';

const FIRST_RELEASE_MIGRATION_COUNT = 2;
const NOT_MIGRATED_MESSAGE = 'The database is not migrated. Run "npm run migrate".';

/** Applies only the migrations of version 1.0.0, and inserts its data. */
async function installFirstRelease(database: TemporaryDatabase) {
    const migrationsFolder = await mkdtemp(path.join(tmpdir(), 'plainfeed-migrations-'));
    await cp(MIGRATIONS_DIRECTORY, migrationsFolder, { recursive: true });
    const journalPath = path.join(migrationsFolder, 'meta/_journal.json');
    const { entries } = JSON.parse(await readFile(journalPath, 'utf8'));
    await writeFile(journalPath, JSON.stringify({ entries: entries.slice(0, FIRST_RELEASE_MIGRATION_COUNT) }));

    const connection = drizzle(database.url);
    await migrate(connection, { migrationsFolder });
    await connection.$client.end();
    await rm(migrationsFolder, { recursive: true });
    await database.runQuery(await readFile(new URL('fixtures/data-1.0.0.sql', import.meta.url), 'utf8'));
}

test('migrating an up-to-date database succeeds with only DATABASE_URL', async ({ database }) => {
    const { result } = spawnEntryPoint('migrate', { DATABASE_URL: database.url });

    expect(await result).toEqual({ exitCode: 0, stdout: 'The database is up to date.\n', stderr: '' });
});

describe('migrating from version 1.0.0', () => {
    test('keeps every value of the tables other than sign_in_codes', async ({ emptyDatabase }) => {
        await installFirstRelease(emptyDatabase);
        const tables = await emptyDatabase.runQuery(
            `select tablename from pg_tables where schemaname = 'public' and tablename <> 'sign_in_codes'`,
        );
        const readTables = () =>
            Promise.all(tables.map(({ tablename }) => emptyDatabase.runQuery(`table ${tablename}`)));
        const expectedRows = await readTables();
        expect(expectedRows.flat()).toHaveLength(8);

        await migrateDatabase(emptyDatabase.url);

        expect(await readTables()).toMatchObject(expectedRows);
    });

    test('keeps a member signed in, with a name that could no longer be entered', async ({
        emptyDatabase,
        startApi,
    }) => {
        await installFirstRelease(emptyDatabase);

        await migrateDatabase(emptyDatabase.url);

        const api = await startApi({ DATABASE_URL: emptyDatabase.url });
        const { body } = await api.createAgent('token-1.0.0').get('/me').expect(200);
        expect(body).toMatchObject({ email: EMAIL, name: 'Ana\nSilva' });
    });

    test('keeps a pending code valid', async ({ emptyDatabase, startApi }) => {
        await installFirstRelease(emptyDatabase);

        await migrateDatabase(emptyDatabase.url);

        const api = await startApi({ DATABASE_URL: emptyDatabase.url });
        await api.verifyCode(EMAIL, '123456').expect(200);
    });

    test('keeps a code with 5 wrong attempts invalid', async ({ emptyDatabase, startApi }) => {
        await installFirstRelease(emptyDatabase);

        await migrateDatabase(emptyDatabase.url);

        const api = await startApi({ DATABASE_URL: emptyDatabase.url });
        expectError(await api.verifyCode('ben@example.com', '123456'), 400, 'invalid_code');
    });
});

describe('GET /health', () => {
    test('says that an empty database is not migrated', async ({ emptyDatabase, startApi }) => {
        const api = await startApi({ DATABASE_URL: emptyDatabase.url });

        const { body } = await api.guest.get('/health').expect(503);

        expect(body.message).toBe(NOT_MIGRATED_MESSAGE);
    });

    test('says that a database of version 1.0.0 is not migrated', async ({ emptyDatabase, startApi }) => {
        await installFirstRelease(emptyDatabase);
        const api = await startApi({ DATABASE_URL: emptyDatabase.url });

        const { body } = await api.guest.get('/health').expect(503);

        expect(body.message).toBe(NOT_MIGRATED_MESSAGE);
    });

    test('succeeds after a migration without a restart', async ({ emptyDatabase, startApi }) => {
        const api = await startApi({ DATABASE_URL: emptyDatabase.url });
        await api.guest.get('/health').expect(503);

        await migrateDatabase(emptyDatabase.url);

        await api.guest.get('/health').expect(200, { status: 'ok' });
    });

    test('names the error code if the database does not exist', async ({ database, startApi }) => {
        const missingDatabaseUrl = new URL(database.url);
        missingDatabaseUrl.pathname += '_missing';
        const api = await startApi({ DATABASE_URL: missingDatabaseUrl.href });

        const { body } = await api.guest.get('/health').expect(503);

        expect(body.message).toBe('The database cannot be queried (3D000).');
    });
});
