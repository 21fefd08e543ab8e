import { UnauthorizedError } from '../../errors.js';
import type { RateLimiter } from '../../rateLimiters.js';

interface IdempotentInsert<Result> {
    userId: string;
    rateLimiter: RateLimiter;
    /** Returns what an earlier request with the same idempotency key inserted. */
    findOriginal: () => Promise<Result | undefined>;
    /** Returns undefined if the idempotency key violates its unique constraint. */
    insertRecord: () => Promise<Result | undefined>;
}

/** Inserts at most one record per idempotency key. Once that record is committed, a retry is never rate-limited. */
export async function insertRecordOnce<Result>(insert: IdempotentInsert<Result>): Promise<Result> {
    const { userId, rateLimiter, findOriginal, insertRecord } = insert;
    const original = await findOriginal();
    if (original) {
        return original;
    }
    await rateLimiter.consumePoint(userId);
    const inserted = await insertRecord();
    if (inserted) {
        return inserted;
    }

    // A concurrent request with the same key committed first. Only deleting the account can remove its record.
    await rateLimiter.refundPoint(userId);
    const concurrentOriginal = await findOriginal();
    if (!concurrentOriginal) {
        throw new UnauthorizedError();
    }
    return concurrentOriginal;
}
