import { randomInt } from 'node:crypto';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { getFirstRow, type Database, type QueryRunner, type Transaction } from '../../database/connection.js';
import { signInCodes } from '../../database/tables.js';
import { computeHmac } from '../../hashing.js';
import { CODE_LENGTH } from './schemas.js';

export const CODE_LIFETIME_MINUTES = 10;

interface NewCode {
    email: string;
    codeHmac: Buffer;
    clientHmac: Buffer;
}

export function generateCode(): string {
    return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function computeCodeHmac(authSecret: string, email: string, code: string): Buffer {
    return computeHmac(authSecret, `${email}:${code}`);
}

/** Identifies one e-mail address on one network. */
export function getClientKey(email: string, network: string): string {
    return `${email} ${network}`;
}

/** Returns the id of the new row. */
export async function insertCode(runner: QueryRunner, newCode: NewCode): Promise<number> {
    const expiresAt = sql`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`;
    const rows = await runner
        .insert(signInCodes)
        .values({ ...newCode, expiresAt })
        .returning();
    return getFirstRow(rows).id;
}

export async function markCodeSent(database: Database, codeId: number): Promise<void> {
    await database.update(signInCodes).set({ isSent: true }).where(eq(signInCodes.id, codeId));
}

export async function listSentCodeIds(runner: QueryRunner, email: string, clientHmac: Buffer): Promise<number[]> {
    const rows = await runner
        .select()
        .from(signInCodes)
        .where(and(eq(signInCodes.email, email), eq(signInCodes.clientHmac, clientHmac), eq(signInCodes.isSent, true)));
    return rows.map(row => row.id);
}

/** Returns the unexpired codes of `email`, newest first. The row locks serialise concurrent guesses. */
export function lockPendingCodes(transaction: Transaction, email: string): Promise<{ id: number; codeHmac: Buffer }[]> {
    return transaction
        .select()
        .from(signInCodes)
        .where(and(eq(signInCodes.email, email), gt(signInCodes.expiresAt, sql`now()`)))
        .orderBy(desc(signInCodes.id))
        .for('update');
}

export async function deleteCode(runner: QueryRunner, codeId: number): Promise<void> {
    await runner.delete(signInCodes).where(eq(signInCodes.id, codeId));
}

export async function deleteAllCodes(transaction: Transaction, email: string): Promise<void> {
    // DELETE locks rows in no defined order, which could deadlock with a guess.
    await lockPendingCodes(transaction, email);
    await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
}
