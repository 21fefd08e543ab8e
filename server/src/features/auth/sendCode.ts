import type { AppContext } from '../../context.js';
import { runTransaction } from '../../database/connection.js';
import { ApiError, FieldError } from '../../errors.js';
import { computeHmac } from '../../hashing.js';
import { getTranslator } from '../../i18n.js';
import { isRecipientRejected, type Mail, type MailStatus } from '../../mailer.js';
import type { RateLimitKeys } from '../../rateLimiter.js';
import {
    CODE_LIFETIME_MINUTES,
    computeCodeHmac,
    deleteCode,
    generateCode,
    getClientKey,
    insertCode,
    listSentCodeIds,
    markCodeSent,
} from './codes.js';

/** Covers storing and mailing the code, and leaves time for the last queries within the app's 10 s timeout. */
const SEND_TIMEOUT_MS = 7_000;

interface CodeRequest {
    email: string;
    network: string;
    language: string;
    mailTemplate: 'signIn' | 'deletion';
}

/** Never reads profiles, so neither the response nor its timing shows whether the address has an account. */
export async function sendCode(context: AppContext, request: CodeRequest): Promise<void> {
    const { database, mailer, rateLimiter, authSecret, logger } = context;
    const { email, network } = request;
    const timeoutSignal = AbortSignal.timeout(SEND_TIMEOUT_MS);
    const clientKey = getClientKey(email, network);
    const rateLimitKeys: RateLimitKeys = {
        hourlyCodesPerClient: clientKey,
        dailyCodesPerClient: clientKey,
        dailyCodesPerEmail: email,
        hourlyCodesPerNetwork: network,
    };
    const code = generateCode();
    const codeHmac = computeCodeHmac(authSecret, email, code);
    const clientHmac = computeHmac(authSecret, clientKey);

    // The code is stored and counted first, because the mail can arrive before the SMTP server acknowledges it.
    const { codeId, previousCodeIds } = await runTransaction(database, async transaction => {
        await rateLimiter.consumePoints(transaction, rateLimitKeys);
        return {
            codeId: await insertCode(transaction, { email, codeHmac, clientHmac }),
            // A code that is still being sent is not replaced, because its mail can arrive after this one.
            previousCodeIds: await listSentCodeIds(transaction, email, clientHmac),
        };
    });

    let mailStatus: MailStatus;
    try {
        mailStatus = await mailer.sendMail(createCodeMail(request, code), timeoutSignal);
    } catch (error) {
        await runTransaction(database, async transaction => {
            await deleteCode(transaction, codeId);
            await rateLimiter.refundPoints(transaction, rateLimitKeys);
        });
        throw convertMailError(error as Error);
    }

    if (mailStatus === 'unconfirmed') {
        logger.warn('The SMTP server received a code mail and did not acknowledge it');
    }
    await recordSentCode(context, codeId, mailStatus === 'accepted' ? previousCodeIds : []);
}

/** Only logs a database error, because the code is already mailed and valid. */
async function recordSentCode(
    { database, logger }: AppContext,
    codeId: number,
    replacedCodeIds: number[],
): Promise<void> {
    try {
        await markCodeSent(database, codeId);
        // One statement for all rows would lock them in no defined order, which could deadlock with a guess.
        for (const replacedCodeId of replacedCodeIds) {
            await deleteCode(database, replacedCodeId);
        }
    } catch (error) {
        logger.warn({ err: error }, 'Recording a sent code failed');
    }
}

function createCodeMail({ email, language, mailTemplate }: CodeRequest, code: string): Mail {
    const t = getTranslator(language);
    return {
        to: email,
        subject: t(`mail.${mailTemplate}.subject`, { code }),
        text: t(`mail.${mailTemplate}.text`, { code, count: CODE_LIFETIME_MINUTES }),
    };
}

function convertMailError(cause: Error): ApiError {
    return isRecipientRejected(cause)
        ? new FieldError('validation_failed', 'email', t => t('code.recipientRejected'), { cause })
        : new ApiError('service_unavailable', t => t('code.notSent'), { cause });
}
