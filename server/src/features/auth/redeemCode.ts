import { timingSafeEqual } from 'node:crypto';
import type { AppContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/connection.js';
import { FieldError, RateLimitError } from '../../errors.js';
import { computeCodeHmac, deleteCode, getClientKey, lockPendingCodes } from './codes.js';

export interface CodeGuess {
    email: string;
    code: string;
    network: string;
}

/** Deletes the code and calls `runQueries` in one transaction, so that a failure leaves the code valid. */
export async function redeemCode<Result>(
    context: AppContext,
    guess: CodeGuess,
    runQueries: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
    const redemption = await runTransaction(context.database, async transaction => {
        const isCodeValid = await deleteMatchingCode(context, transaction, guess);
        if (!isCodeValid) {
            // Throwing here would roll back the count of wrong guesses.
            return undefined;
        }
        return { result: await runQueries(transaction) };
    });
    if (!redemption) {
        throw new FieldError('invalid_code', 'code', t => t('code.wrong'));
    }
    return redemption.result;
}

/** Returns false if no code matches. That counts as a wrong guess only while the address has a code to guess. */
async function deleteMatchingCode(context: AppContext, transaction: Transaction, guess: CodeGuess): Promise<boolean> {
    const { rateLimiter, authSecret } = context;
    const pendingCodes = await lockPendingCodes(transaction, guess.email);
    const [newestCode] = pendingCodes;
    if (!newestCode) {
        return false;
    }

    const clientKey = getClientKey(guess.email, guess.network);
    const dailyKeys = { dailyGuessesPerClient: clientKey, dailyGuessesPerEmail: guess.email };
    const codeKeys = { guessesPerClientAndCode: `${clientKey} ${newestCode.id}` };
    await rateLimiter.consumePoints(transaction, dailyKeys);
    await rateLimiter.consumePoints(transaction, codeKeys).catch((error: unknown) => {
        // A new code resets this counter, so the error has no retry delay.
        throw error instanceof RateLimitError
            ? new FieldError('invalid_code', 'code', t => t('code.tooManyGuesses'))
            : error;
    });

    const guessHmac = computeCodeHmac(authSecret, guess.email, guess.code);
    const matchingCode = pendingCodes.find(({ codeHmac }) => timingSafeEqual(codeHmac, guessHmac));
    if (!matchingCode) {
        return false;
    }
    await rateLimiter.refundPoints(transaction, { ...dailyKeys, ...codeKeys });
    await deleteCode(transaction, matchingCode.id);
    return true;
}
