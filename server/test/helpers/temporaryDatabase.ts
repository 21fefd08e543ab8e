import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { Pool, type QueryResultRow } from 'pg';
import { migrateDatabase } from '../../src/database/migrate.js';

export interface TemporaryDatabase {
    url: string;
    runQuery<Row extends QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]>;
    drop(): Promise<void>;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
    const database = await createEmptyDatabase();
    await migrateDatabase(database.url);
    return database;
}

/** Creates a database on the server of DATABASE_URL. The database that the URL names is never opened. */
export async function createEmptyDatabase(): Promise<TemporaryDatabase> {
    const name = `plainfeed_test_${randomUUID().slice(0, 8)}`;
    const url = new URL(process.env.DATABASE_URL || 'postgres://localhost:5432/plainfeed');
    url.username ||= process.env.PGUSER || userInfo().username;

    // `maxUses: 1` closes each connection after its query, so that none is open when the database is dropped.
    url.pathname = 'postgres';
    const maintenancePool = new Pool({ connectionString: url.href, maxUses: 1 });
    await maintenancePool.query(`create database ${name}`);

    url.pathname = name;
    const pool = new Pool({ connectionString: url.href, maxUses: 1 });

    return {
        url: url.href,
        runQuery: async (text, values) => (await pool.query(text, values)).rows,
        async drop() {
            await maintenancePool.query(`drop database ${name} with (force)`);
        },
    };
}
