import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** The server refuses this recipient, quoting it in the reply as real servers do. */
export const REJECTED_EMAIL = 'no-such-mailbox@example.com';

interface Mail {
    recipients: string[];
    subject?: string;
    text?: string;
}

export async function startSmtpServer() {
    const mails: Mail[] = [];
    const server = new SMTPServer({
        disabledCommands: ['STARTTLS', 'AUTH'],
        disableReverseLookup: true,
        onRcptTo({ address }, _session, callback) {
            callback(address === REJECTED_EMAIL ? new Error(`<${address}>: user unknown`) : undefined);
        },
        async onData(stream, session, callback) {
            const { subject, text } = await simpleParser(stream);
            mails.push({ recipients: session.envelope.rcptTo.map(({ address }) => address), subject, text });
            callback();
        },
    });
    const listener = server.listen(0, '127.0.0.1');
    await once(listener, 'listening');

    return {
        url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
        mails,
        findLatestCode: (email: string) =>
            mails.findLast(mail => mail.recipients.includes(email))?.text?.match(/\b\d{6}\b/)?.[0],
        stop: () => new Promise<void>(resolve => server.close(resolve)),
    };
}
