import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Transaction } from './database/connection.js';
import { rateLimits } from './database/tables.js';
import { RateLimitError } from './errors.js';
import { computeHmac } from './hashing.js';

const HOUR_SECONDS = 60 * 60;
const DAY_SECONDS = 24 * HOUR_SECONDS;

/**
 * A client is one e-mail address on one network. Its daily limits are under half of the address's, because two of
 * its windows can overlap one window of the address, and one client must not reach the address's limit.
 */
const RATE_LIMITS = [
    { name: 'hourlyCodesPerClient', keyPrefix: 'code-client-hour', points: 5, duration: HOUR_SECONDS },
    { name: 'dailyCodesPerClient', keyPrefix: 'code-client-day', points: 10, duration: DAY_SECONDS },
    { name: 'dailyCodesPerEmail', keyPrefix: 'code-email-day', points: 50, duration: DAY_SECONDS },
    { name: 'hourlyCodesPerNetwork', keyPrefix: 'code-ip-hour', points: 100, duration: HOUR_SECONDS },
    { name: 'dailyGuessesPerClient', keyPrefix: 'guess-client-day', points: 15, duration: DAY_SECONDS },
    { name: 'dailyGuessesPerEmail', keyPrefix: 'guess-email-day', points: 50, duration: DAY_SECONDS },
    { name: 'guessesPerClientAndCode', keyPrefix: 'guess-client-code', points: 5, duration: HOUR_SECONDS },
    { name: 'hourlyUploadsPerUser', keyPrefix: 'upload-user-hour', points: 10, duration: HOUR_SECONDS },
    { name: 'hourlyThreadsPerUser', keyPrefix: 'thread-user-hour', points: 10, duration: HOUR_SECONDS },
    { name: 'hourlyRepliesPerUser', keyPrefix: 'reply-user-hour', points: 60, duration: HOUR_SECONDS },
] as const;

/** The limits that apply to a request, each with the key that it is counted under, such as a user id. */
export type RateLimitKeys = Partial<Record<(typeof RATE_LIMITS)[number]['name'], string>>;

export interface RateLimiter {
    /**
     * Counts one request toward each limit, and throws a RateLimitError if that exceeds any of them. The error rolls
     * `transaction` back, so a refused request counts toward none.
     */
    consumePoints(transaction: Transaction, keys: RateLimitKeys): Promise<void>;
    refundPoints(transaction: Transaction, keys: RateLimitKeys): Promise<void>;
}

interface Counter {
    store: RateLimiterPostgres;
    hashedKey: string;
}

export function createRateLimiter(authSecret: string): RateLimiter {
    /** Returns the counters in the order of `RATE_LIMITS`, so that transactions lock their rows without deadlock. */
    function listCounters(transaction: Transaction, keys: RateLimitKeys): Counter[] {
        return RATE_LIMITS.flatMap(({ name, ...limit }) => {
            const key = keys[name];
            if (key === undefined) {
                return [];
            }
            const store = new RateLimiterPostgres({
                ...limit,
                storeClient: transaction.$client,
                tableName: getTableName(rateLimits),
                tableCreated: true,
                clearExpiredByTimeout: false,
            });
            // Hashing bounds the key length and keeps e-mail and IP addresses out of the table.
            return { store, hashedKey: computeHmac(authSecret, key).toString('base64url') };
        });
    }

    return {
        async consumePoints(transaction, keys) {
            const retryDelaysMs: number[] = [];
            for (const { store, hashedKey } of listCounters(transaction, keys)) {
                // Unlike `consume`, `penalty` does not reject at the limit, so the longest delay can be reported.
                const { consumedPoints, msBeforeNext } = await store.penalty(hashedKey);
                if (consumedPoints > store.points) {
                    retryDelaysMs.push(msBeforeNext);
                }
            }
            if (retryDelaysMs.length > 0) {
                throw new RateLimitError(Math.max(...retryDelaysMs));
            }
        },
        async refundPoints(transaction, keys) {
            for (const { store, hashedKey } of listCounters(transaction, keys)) {
                await store.reward(hashedKey);
            }
        },
    };
}
