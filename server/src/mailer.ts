import { createTransport, type NodemailerError } from 'nodemailer';

/** An unknown mailbox or domain, invalid syntax, a moved mailbox, a null MX record, and a disabled mailbox. */
const RECIPIENT_STATUSES = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1'];
/** For servers without enhanced status codes, which also answer 550 when they refuse to relay. */
const UNKNOWN_MAILBOX_PATTERN =
    /(unknown|no such|invalid) (user|mailbox|recipient)|(user|mailbox|recipient) (unknown|not found)/i;
/** Postfix and Exim report an unknown sender in their reply to RCPT TO. */
const SENDER_REJECTION_PATTERN = /sender (address|verif)/i;

export interface Mail {
    to: string;
    subject: string;
    text: string;
}

/** `unconfirmed`: the SMTP server got the whole message and did not answer, so it has probably sent it. */
export type MailStatus = 'accepted' | 'unconfirmed';

export interface Mailer {
    /** Rejects only if the mail was certainly not sent. `signal` ends the SMTP session at any step. */
    sendMail(mail: Mail, signal: AbortSignal): Promise<MailStatus>;
}

export function createMailer(smtpUrl: string, senderAddress: string): Mailer {
    return {
        async sendMail(mail, signal) {
            // Nodemailer's timeout and connection errors do not name the SMTP step. It reads the message stream
            // only after the server has accepted DATA, so the end of that stream marks the transmission.
            let isTransmitted = false;
            const transport = createTransport(smtpUrl).use('stream', ({ message }, callback) => {
                message.processFunc(stream => stream.once('end', () => (isTransmitted = true)));
                callback();
            });
            try {
                await transport.sendMail({ ...mail, from: senderAddress, signal });
                return 'accepted';
            } catch (error) {
                if (isTransmitted && (error as NodemailerError).responseCode === undefined) {
                    return 'unconfirmed';
                }
                throw error;
            }
        },
    };
}

/** Returns the enhanced status code (RFC 3463) of an SMTP reply, such as 5.1.1. */
export function findEnhancedStatus({ response }: NodemailerError): string | undefined {
    return response?.match(/^\d{3}[ -]#?(\d\.\d+\.\d+)/)?.[1];
}

/** True if the SMTP server permanently refused the recipient's address, and not the sender, the login or relaying. */
export function isRecipientRejected(error: NodemailerError): boolean {
    const { command, permanent, response = '' } = error;
    if (command !== 'RCPT TO' || !permanent || SENDER_REJECTION_PATTERN.test(response)) {
        return false;
    }
    const status = findEnhancedStatus(error);
    return status ? RECIPIENT_STATUSES.includes(status) : UNKNOWN_MAILBOX_PATTERN.test(response);
}
