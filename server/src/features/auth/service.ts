import ipaddr from 'ipaddr.js';
import type { AppContext } from '../../context.js';
import { runTransaction } from '../../database/connection.js';
import { ApiError, FieldError } from '../../errors.js';
import { isRecipientRejected, type Mailer } from '../../mailer.js';
import { getOrCreateProfile } from '../profile/service.js';
import { CODE_LIFETIME_MINUTES, computeCodeHmac, generateCode, redeemCode, storeCode } from './codes.js';
import type { SignInResult } from './schemas.js';
import { createSession } from './sessions.js';

/** Never reads profiles, so neither the response nor its timing shows whether `email` has an account. */
export async function requestCode(context: AppContext, email: string, clientIp: string): Promise<void> {
    const { hourlyCodesPerIp, hourlyCodesPerEmail, dailyCodesPerEmail } = context.rateLimiters;
    await hourlyCodesPerIp.consumePoint(getNetworkKey(clientIp));
    await hourlyCodesPerEmail.consumePoint(email);

    // A request that sends no code must neither use up the address's limits nor replace its previous code.
    const code = generateCode();
    try {
        await dailyCodesPerEmail.consumePoint(email);
        await sendCodeMail(context.mailer, email, code);
    } catch (error) {
        await Promise.all([hourlyCodesPerEmail.refundPoint(email), dailyCodesPerEmail.refundPoint(email)]);
        throw error;
    }
    await storeCode(context.database, email, computeCodeHmac(context.authSecret, email, code));
}

export async function verifyCode(context: AppContext, email: string, code: string): Promise<SignInResult> {
    const result = await runTransaction(context.database, async transaction => {
        if (!(await redeemCode(transaction, email, computeCodeHmac(context.authSecret, email, code)))) {
            // Throwing here would roll back the attempt count.
            return undefined;
        }
        const profile = await getOrCreateProfile(transaction, email);
        return { token: await createSession(transaction, profile.id), profile };
    });
    if (!result) {
        throw new FieldError(
            'invalid_code',
            'code',
            'That code is wrong or has expired. Check it or ask for a new one.',
        );
    }
    return result;
}

async function sendCodeMail(mailer: Mailer, email: string, code: string): Promise<void> {
    try {
        await mailer.sendMail({
            to: email,
            subject: `${code} is your Plainfeed sign-in code`,
            text: [
                `Your Plainfeed sign-in code is ${code}`,
                `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. It works once.`,
                'If you did not ask for it, you can ignore this e-mail.',
            ].join('\n\n'),
        });
    } catch (cause) {
        throw isRecipientRejected(cause)
            ? new FieldError('validation_failed', 'email', 'We can’t send e-mail to this address.', { cause })
            : new ApiError('service_unavailable', 'We couldn’t send your code. Try again soon.', { cause });
    }
}

/** One IPv6 subscriber controls a whole /64 network, so its addresses share a rate limit. */
function getNetworkKey(clientIp: string): string {
    if (!ipaddr.isValid(clientIp)) {
        return clientIp;
    }
    const address = ipaddr.process(clientIp);
    return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
