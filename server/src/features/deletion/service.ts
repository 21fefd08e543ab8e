import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { deletionResults } from '../../database/tables.js';
import { FieldError } from '../../errors.js';
import { redeemCode, type CodeGuess } from '../auth/redeemCode.js';
import { deleteAccountRows } from '../profile/service.js';

const RESULT_LIFETIME_HOURS = 24;

/**
 * Returns false if the address has no account. A double tap or a reload repeats `idempotencyKey` with a code that is
 * already used, and gets the result of the first request.
 */
export async function deleteAccountWithCode(
    context: AppContext,
    guess: CodeGuess,
    idempotencyKey: string,
): Promise<boolean> {
    try {
        return await redeemCode(context, guess, async transaction => {
            const hadAccount = await deleteAccountRows(transaction, guess.email);
            const expiresAt = sql`now() + make_interval(hours => ${RESULT_LIFETIME_HOURS})`;
            await transaction
                .insert(deletionResults)
                .values({ idempotencyKey, hadAccount, expiresAt })
                .onConflictDoNothing();
            return hadAccount;
        });
    } catch (error) {
        const earlierResult = error instanceof FieldError && (await findResult(context, idempotencyKey));
        if (!earlierResult) {
            throw error;
        }
        return earlierResult.hadAccount;
    }
}

async function findResult(
    { database }: AppContext,
    idempotencyKey: string,
): Promise<{ hadAccount: boolean } | undefined> {
    const [result] = await database
        .select()
        .from(deletionResults)
        .where(eq(deletionResults.idempotencyKey, idempotencyKey));
    return result;
}
