import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier, type QueryResult } from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;

export async function runQuery(databaseUrl: string, text: string, values: unknown[] = []): Promise<QueryResult> {
    const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
    await client.connect();
    try {
        return await client.query(text, values);
    } finally {
        await client.end();
    }
}

function getDatabaseName(databaseUrl: string): string {
    return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
    const url = new URL(databaseUrl);
    url.pathname = name;
    return url.href;
}

/** Returns the URL of an unused database name on the server of `databaseUrl`. */
export function generateTemporaryDatabaseUrl(databaseUrl: string): string {
    return replaceDatabaseName(databaseUrl, `plainfeed_e2e_${randomBytes(6).toString('hex')}`);
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
    const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
    const name = getDatabaseName(databaseUrl);
    const { rowCount } = await runQuery(maintenanceUrl, 'select from pg_database where datname = $1', [name]);
    if (rowCount === 0) {
        await runQuery(maintenanceUrl, `create database ${escapeIdentifier(name)}`);
    }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
    const name = escapeIdentifier(getDatabaseName(databaseUrl));
    await runQuery(replaceDatabaseName(databaseUrl, 'postgres'), `drop database ${name} with (force)`);
}
