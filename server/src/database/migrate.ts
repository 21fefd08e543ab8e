import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 10_000;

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
