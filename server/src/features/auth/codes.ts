import { randomInt, timingSafeEqual } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Database, QueryRunner } from '../../database/connection.js';
import { signInCodes } from '../../database/tables.js';
import { computeHmac } from '../../hashing.js';
import { CODE_LENGTH } from './schemas.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

export function generateCode(): string {
    return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function computeCodeHmac(authSecret: string, email: string, code: string): Buffer {
    return computeHmac(authSecret, `${email}:${code}`);
}

/** Replaces the previous code of `email`. */
export async function storeCode(database: Database, email: string, codeHmac: Buffer): Promise<void> {
    const values = {
        codeHmac,
        attemptCount: 0,
        expiresAt: sql`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`,
    };
    await database
        .insert(signInCodes)
        .values({ email, ...values })
        .onConflictDoUpdate({ target: signInCodes.email, set: values });
}

/** Counts an attempt, and deletes the code if it matches. The update's row lock serialises concurrent attempts. */
export async function redeemCode(transaction: QueryRunner, email: string, codeHmac: Buffer): Promise<boolean> {
    const [storedCode] = await transaction
        .update(signInCodes)
        .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
        .where(
            and(
                eq(signInCodes.email, email),
                lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
                gt(signInCodes.expiresAt, sql`now()`),
            ),
        )
        .returning();
    if (!storedCode || !timingSafeEqual(storedCode.codeHmac, codeHmac)) {
        return false;
    }
    await deleteCode(transaction, email);
    return true;
}

export async function deleteCode(runner: QueryRunner, email: string): Promise<void> {
    await runner.delete(signInCodes).where(eq(signInCodes.email, email));
}
