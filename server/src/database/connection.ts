import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from './errors.js';

/** Applies to acquiring a connection and to each query, so that an outage fails within the app's 10 s timeout. */
const DATABASE_TIMEOUT_MS = 3_000;
/** The client's timeout does not cancel a query, so PostgreSQL must end it first. */
const STATEMENT_TIMEOUT_MS = 2_500;

export type Database = NodePgDatabase & { $client: Pool };

/** One connection with an open transaction. */
export type Transaction = NodePgDatabase & { $client: PoolClient };

export type QueryRunner = Database | Transaction;

export function createDatabase(databaseUrl: string, logger: Logger): Database {
    const pool = new Pool({
        connectionString: databaseUrl,
        connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
        query_timeout: DATABASE_TIMEOUT_MS,
        statement_timeout: STATEMENT_TIMEOUT_MS,
    });
    // An `error` event without a listener ends the process. The pool listens to idle clients only. A client in
    // use also rejects its query, and the error is reported there.
    pool.on('error', error => logger.warn({ err: error }, 'Idle database connection lost'));
    pool.on('connect', client => client.on('error', () => {}));
    return drizzle(pool);
}

/**
 * Use this in place of `database.transaction`, which leaks its connection if BEGIN fails and returns it to the
 * pool with the transaction open if ROLLBACK times out.
 */
export async function runTransaction<Result>(
    database: Database,
    runQueries: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
    const client = await database.$client.connect();
    let isConnectionBroken = false;
    try {
        // Drizzle's transaction object has no `$client`, which the rate limiter needs to join the transaction.
        const connection = drizzle(client);
        return await connection.transaction(() => runQueries(connection));
    } catch (error) {
        isConnectionBroken = isDatabaseUnavailable(error);
        throw error;
    } finally {
        client.release(isConnectionBroken);
    }
}

/** For statements that always return a row, such as INSERT … RETURNING. */
export function getFirstRow<Row>([row]: Row[]): Row {
    if (row === undefined) {
        throw new Error('Expected at least 1 row, received 0.');
    }
    return row;
}
