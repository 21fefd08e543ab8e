import { createTransport, type Transporter } from 'nodemailer';

/** Applies to each SMTP step, so that an unresponsive server fails within the app's 10 s request timeout. */
const SMTP_TIMEOUT_MS = 4_000;

/** SMTP replies to RCPT TO that mean an invalid address or an unknown mailbox. */
const RECIPIENT_REJECTION_CODES = [501, 550, 551, 553];

export type Mailer = Transporter;

export function createMailer(smtpUrl: string, senderAddress: string): Mailer {
    return createTransport(
        {
            url: smtpUrl,
            dnsTimeout: SMTP_TIMEOUT_MS,
            connectionTimeout: SMTP_TIMEOUT_MS,
            greetingTimeout: SMTP_TIMEOUT_MS,
            socketTimeout: SMTP_TIMEOUT_MS,
        },
        { from: senderAddress },
    );
}

/** True if the SMTP server permanently refused the recipient address, so that a retry cannot succeed. */
export function isRecipientRejected(error: unknown): boolean {
    return (
        error instanceof Error &&
        'command' in error &&
        error.command === 'RCPT TO' &&
        'responseCode' in error &&
        RECIPIENT_REJECTION_CODES.includes(Number(error.responseCode))
    );
}
