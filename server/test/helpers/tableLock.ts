import { Client } from 'pg';
import { onTestFinished } from 'vitest';
import type { TemporaryDatabase } from './temporaryDatabase.js';

/** Blocks every query on `tableName` until the test ends. */
export async function lockTable(database: TemporaryDatabase, tableName: string) {
    const client = new Client(database.url);
    await client.connect();
    onTestFinished(() => client.end());
    await client.query(`begin; lock table ${tableName}`);

    return {
        /** Returns the number of terminated connections. */
        async terminateWaitingConnections() {
            const rows = await database.runQuery(
                `select pg_terminate_backend(pid) from pg_stat_activity
                 where datname = current_database() and wait_event_type = 'Lock'`,
            );
            return rows.length;
        },
    };
}
