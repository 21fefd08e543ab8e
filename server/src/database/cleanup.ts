import { lte, sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Database } from './connection.js';
import { deletionResults, rateLimits, sessions, signInCodes } from './tables.js';

const CLEANUP_INTERVAL_MS = 10 * 60_000;

async function deleteExpiredRows(database: Database, logger: Logger): Promise<void> {
    try {
        await database.delete(signInCodes).where(lte(signInCodes.expiresAt, sql`now()`));
        await database.delete(sessions).where(lte(sessions.expiresAt, sql`now()`));
        await database.delete(deletionResults).where(lte(deletionResults.expiresAt, sql`now()`));
        await database.delete(rateLimits).where(lte(rateLimits.expire, Date.now()));
    } catch (error) {
        logger.warn({ err: error }, 'Deleting expired rows failed');
    }
}

/** Deletes expired rows now and at each interval. The returned function stops the job and awaits a run in progress. */
export function startCleanupJob(database: Database, logger: Logger): () => Promise<void> {
    let latestRun = deleteExpiredRows(database, logger);
    const timer = setInterval(() => {
        latestRun = deleteExpiredRows(database, logger);
    }, CLEANUP_INTERVAL_MS);
    return async () => {
        clearInterval(timer);
        await latestRun;
    };
}
