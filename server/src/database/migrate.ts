import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';
import type { Database } from './connection.js';
import { isUndefinedTable } from './errors.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 10_000;

const latestMigration = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).at(-1);

/** Drizzle records each applied migration under its `folderMillis` timestamp. */
export async function hasPendingMigrations(database: Database): Promise<boolean> {
    try {
        const { rowCount } = await database.execute(
            sql`select from drizzle.__drizzle_migrations where created_at = ${latestMigration?.folderMillis}`,
        );
        return rowCount === 0;
    } catch (error) {
        if (isUndefinedTable(error)) {
            return true;
        }
        throw error;
    }
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
    const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
    await client.connect();
    try {
        // Serialises instances that are deployed at once. Disconnecting releases the lock.
        await client.query("select pg_advisory_lock(hashtext('plainfeed migrations'))");
        await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    } finally {
        await client.end();
    }
}
