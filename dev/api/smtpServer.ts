import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_ADDRESS } from './settings';

export interface ReceivedMail {
    to: string;
    subject: string;
    text: string;
    signInCode: string | undefined;
}

interface SmtpServer {
    port: number;
    stop(): Promise<void>;
}

/** Accepts every message, passes it to `onMail` and delivers nothing. */
export async function startSmtpServer(port: number, onMail: (mail: ReceivedMail) => void): Promise<SmtpServer> {
    const smtpServer = new SMTPServer({
        disabledCommands: ['STARTTLS', 'AUTH'],
        disableReverseLookup: true,
        onData(stream, { envelope }, callback) {
            simpleParser(stream).then(({ subject = '', text = '' }) => {
                const to = envelope.rcptTo.map(recipient => recipient.address).join(', ');
                // In every language, the subject of a code mail starts with the code.
                onMail({ to, subject, text, signInCode: subject.match(/^\d{6}\b/)?.[0] });
                callback();
            }, callback);
        },
    });
    // Without a listener, a client that drops its connection would end the process.
    smtpServer.on('error', error => console.error(`SMTP server: ${error.message}`));
    const listener = smtpServer.listen(port, LOOPBACK_ADDRESS);
    await once(listener, 'listening');
    return {
        port: (listener.address() as AddressInfo).port,
        stop: () => new Promise(resolve => smtpServer.close(resolve)),
    };
}
