import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** The server refuses this recipient, quoting it in the reply as real servers do. */
export const REJECTED_EMAIL = 'no-such-mailbox@example.com';

interface Mail {
    recipients: string[];
    subject?: string;
    text?: string;
}

interface Behavior {
    /** Delays the greeting and the replies to MAIL FROM and RCPT TO. */
    stepDelayMs: number;
    /** Delays the reply to a message that has been recorded. */
    acknowledgementDelayMs: number;
    /** The reply to RCPT TO, such as "550 5.7.1 Relaying denied". */
    recipientRefusal?: string;
    /** The reply to the transmitted message. */
    messageRefusal?: string;
}

function createRefusal(reply: string) {
    return Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) });
}

export async function startSmtpServer() {
    const mails: Mail[] = [];
    const behavior: Behavior = { stepDelayMs: 0, acknowledgementDelayMs: 0 };
    const server = new SMTPServer({
        disabledCommands: ['STARTTLS', 'AUTH'],
        disableReverseLookup: true,
        onConnect: (_session, callback) => void setTimeout(callback, behavior.stepDelayMs),
        onMailFrom: (_address, _session, callback) => void setTimeout(callback, behavior.stepDelayMs),
        async onRcptTo({ address }, _session, callback) {
            await delay(behavior.stepDelayMs);
            const refusal = address === REJECTED_EMAIL ? `550 <${address}>: user unknown` : behavior.recipientRefusal;
            callback(refusal ? createRefusal(refusal) : undefined);
        },
        async onData(stream, session, callback) {
            const { subject, text } = await simpleParser(stream);
            if (behavior.messageRefusal) {
                callback(createRefusal(behavior.messageRefusal));
                return;
            }
            mails.push({ recipients: session.envelope.rcptTo.map(({ address }) => address), subject, text });
            await delay(behavior.acknowledgementDelayMs);
            callback();
        },
    });
    const listener = server.listen(0, '127.0.0.1');
    await once(listener, 'listening');

    return {
        url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
        mails,
        behavior,
        findLatestCode: (email: string) =>
            mails.findLast(mail => mail.recipients.includes(email))?.text?.match(/\b\d{6}\b/)?.[0],
        stop: () => new Promise<void>(resolve => server.close(resolve)),
    };
}
