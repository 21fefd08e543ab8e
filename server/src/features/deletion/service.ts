import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { Database } from '../../database/connection.js';
import { deletionResults } from '../../database/tables.js';
import { FieldError } from '../../errors.js';
import { computeHmac } from '../../hashing.js';
import { redeemCode, type CodeGuess } from '../auth/redeemCode.js';
import { deleteAccountRows, hasAccount } from '../profile/service.js';

const RESULT_LIFETIME_HOURS = 24;

/**
 * Returns false if the address has no account. A double tap or a reload repeats `idempotencyKey` with a code that is
 * already used. It gets the result of the first request, unless the address has a new account.
 */
export async function deleteAccountWithCode(
    context: AppContext,
    guess: CodeGuess,
    idempotencyKey: string,
): Promise<boolean> {
    const { database, authSecret } = context;
    const requestHmac = computeHmac(authSecret, `${guess.email} ${idempotencyKey}`);
    try {
        return await redeemCode(context, guess, async transaction => {
            const hadAccount = await deleteAccountRows(transaction, guess.email);
            const expiresAt = sql`now() + make_interval(hours => ${RESULT_LIFETIME_HOURS})`;
            await transaction
                .insert(deletionResults)
                .values({ requestHmac, hadAccount, expiresAt })
                .onConflictDoNothing();
            return hadAccount;
        });
    } catch (error) {
        if (!(error instanceof FieldError)) {
            throw error;
        }
        const earlierResult = await findResult(database, requestHmac);
        if (!earlierResult || (await hasAccount(database, guess.email))) {
            throw error;
        }
        return earlierResult.hadAccount;
    }
}

async function findResult(database: Database, requestHmac: Buffer): Promise<{ hadAccount: boolean } | undefined> {
    const [result] = await database.select().from(deletionResults).where(eq(deletionResults.requestHmac, requestHmac));
    return result;
}
