import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from './database/connection.js';
import { rateLimits } from './database/tables.js';
import { RateLimitError } from './errors.js';
import { computeHmac } from './hashing.js';

const HOUR_SECONDS = 60 * 60;
const DAY_SECONDS = 24 * HOUR_SECONDS;

export interface RateLimiter {
    /** Counts one request for `key`, and throws a RateLimitError if that exceeds the limit. */
    consumePoint(key: string): Promise<void>;
    refundPoint(key: string): Promise<void>;
}

export interface RateLimiters {
    hourlyCodesPerIp: RateLimiter;
    hourlyCodesPerEmail: RateLimiter;
    dailyCodesPerEmail: RateLimiter;
    hourlyThreadsPerUser: RateLimiter;
    hourlyRepliesPerUser: RateLimiter;
}

export function createRateLimiters(database: Database, authSecret: string): RateLimiters {
    // Hashing bounds the key length and keeps e-mail and IP addresses out of the table.
    const hashKey = (key: string): string => computeHmac(authSecret, key).toString('base64url');

    function createLimiter(keyPrefix: string, points: number, durationSeconds: number): RateLimiter {
        const limiter = new RateLimiterPostgres({
            storeClient: database.$client,
            tableName: getTableName(rateLimits),
            tableCreated: true,
            clearExpiredByTimeout: false,
            keyPrefix,
            points,
            duration: durationSeconds,
        });
        return {
            async consumePoint(key) {
                try {
                    await limiter.consume(hashKey(key));
                } catch (error) {
                    throw error instanceof RateLimiterRes ? new RateLimitError(error.msBeforeNext) : error;
                }
            },
            async refundPoint(key) {
                await limiter.reward(hashKey(key));
            },
        };
    }

    return {
        hourlyCodesPerIp: createLimiter('code-ip-hour', 100, HOUR_SECONDS),
        hourlyCodesPerEmail: createLimiter('code-email-hour', 5, HOUR_SECONDS),
        dailyCodesPerEmail: createLimiter('code-email-day', 10, DAY_SECONDS),
        hourlyThreadsPerUser: createLimiter('thread-user-hour', 10, HOUR_SECONDS),
        hourlyRepliesPerUser: createLimiter('reply-user-hour', 60, HOUR_SECONDS),
    };
}
