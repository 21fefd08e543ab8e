import { describe, expect } from 'vitest';
import { APP_TIMEOUT_MS, expectError, runConcurrently } from './helpers/apiClient.js';
import { EMAIL, test } from './helpers/fixtures.js';
import { countRows } from './helpers/records.js';
import { startTcpProxy } from './helpers/tcpProxy.js';

describe('an SMTP server that is down', () => {
    test('causes a 503 that says the code was not sent', async ({ startApi, smtp }) => {
        const proxy = await startTcpProxy(smtp.url);
        const api = await startApi({ SMTP_URL: proxy.url });
        proxy.stop();

        const { body } = await api.postCode(EMAIL).expect(503);

        expect(body.message).toBe('We couldn’t send your code. Try again soon.');
    });

    test('counts toward no rate limit', async ({ startApi, smtp, database }) => {
        const proxy = await startTcpProxy(smtp.url);
        const api = await startApi({ SMTP_URL: proxy.url });
        proxy.stop();

        await api.postCode(EMAIL).expect(503);

        expect(await database.runQuery('select key from rate_limits where points <> 0')).toEqual([]);
    });

    test('leaves the previous code valid', async ({ startApi, smtp }) => {
        const proxy = await startTcpProxy(smtp.url);
        const api = await startApi({ SMTP_URL: proxy.url });
        const code = await api.requestCode(EMAIL);
        proxy.stop();

        await api.postCode(EMAIL).expect(503);

        await api.verifyCode(EMAIL, code).expect(200);
    });
});

describe('a slow SMTP server', () => {
    test('causes a 503 in time if it never greets', async ({ startApi, smtp }) => {
        const proxy = await startTcpProxy(smtp.url);
        const api = await startApi({ SMTP_URL: proxy.url });
        proxy.pause();

        const response = await api.postCode(EMAIL).timeout(APP_TIMEOUT_MS);
        proxy.stop();

        expectError(response, 503, 'service_unavailable');
    });

    test('causes a 503 in time if each step takes 3.5 s', async ({ api, smtp }) => {
        smtp.behavior.stepDelayMs = 3_500;

        expectError(await api.postCode(EMAIL).timeout(APP_TIMEOUT_MS), 503, 'service_unavailable');
    });

    test.for([5_000, 12_000])('sends a valid code if it acknowledges after %i ms', async (delayMs, { api, smtp }) => {
        smtp.behavior.acknowledgementDelayMs = delayMs;

        await api.postCode(EMAIL).timeout(APP_TIMEOUT_MS).expect(204);

        await api.verifyCode(EMAIL, String(smtp.findLatestCode(EMAIL))).expect(200);
    });

    test('sends a code that is valid before the acknowledgement', async ({ api, smtp }) => {
        smtp.behavior.acknowledgementDelayMs = 5_000;
        const pendingResponse = api.postCode(EMAIL).then();
        await expect.poll(() => smtp.mails).toHaveLength(1);

        await api.verifyCode(EMAIL, String(smtp.findLatestCode(EMAIL))).expect(200);

        await pendingResponse;
    });

    test('sends a valid code after the mail of a later request', async ({ api, startApi, smtp }) => {
        const proxy = await startTcpProxy(smtp.url);
        const slowApi = await startApi({ SMTP_URL: proxy.url });
        proxy.pause();
        const delayedCode = slowApi.requestCode(EMAIL);
        await proxy.waitForConnection();

        await api.requestCode(EMAIL);
        proxy.resume();

        await api.verifyCode(EMAIL, await delayedCode).expect(200);
    });

    test('leaves the code of a later request valid if it acknowledges last', async ({ api, smtp }) => {
        smtp.behavior.acknowledgementDelayMs = 3_000;
        const pendingResponse = api.postCode(EMAIL).then();
        await expect.poll(() => smtp.mails).toHaveLength(1);
        smtp.behavior.acknowledgementDelayMs = 0;

        const laterCode = await api.requestCode(EMAIL);
        await pendingResponse;

        await api.verifyCode(EMAIL, laterCode).expect(200);
    });

    test('leaves the previous code valid if it never acknowledges', async ({ api, smtp }) => {
        const previousCode = await api.requestCode(EMAIL);
        smtp.behavior.acknowledgementDelayMs = 12_000;

        await api.postCode(EMAIL).expect(204);

        await api.verifyCode(EMAIL, previousCode).expect(200);
    });

    test('counts toward the rate limit if it disconnects before the acknowledgement', async ({ startApi, smtp }) => {
        const proxy = await startTcpProxy(smtp.url);
        const api = await startApi({ SMTP_URL: proxy.url });
        smtp.behavior.acknowledgementDelayMs = 5_000;
        const pendingResponses = runConcurrently(5, () => api.postCode(EMAIL));
        await expect.poll(() => smtp.mails).toHaveLength(5);

        proxy.stop();
        await pendingResponses;

        expectError(await api.postCode(EMAIL), 429, 'rate_limited');
    });
});

describe('a refusal', () => {
    test.for([
        '550 5.7.1 Relaying denied',
        '550 relay not permitted',
        '553 5.7.1 Sender address rejected: not owned by user',
        '550 5.1.0 Sender address rejected: User unknown in virtual mailbox table',
        '550 Unknown user. Sender verify failed',
        '550 5.4.5 Daily sending quota exceeded',
        '450 User unknown in local recipient table',
    ])('"%s" is a 503', async (reply, { api, smtp }) => {
        smtp.behavior.recipientRefusal = reply;

        expectError(await api.postCode(EMAIL), 503, 'service_unavailable');
    });

    test.for(['550 5.1.1 This mailbox does not exist', '501 5.1.3 Bad recipient syntax', '550 No such user here'])(
        '"%s" is an error of the address field',
        async (reply, { api, smtp }) => {
            smtp.behavior.recipientRefusal = reply;

            const { body } = await api.postCode(EMAIL).expect(400);

            expect(body.fieldErrors).toEqual({ email: ['We can’t send e-mail to this address.'] });
        },
    );

    test('is logged with its status codes', async ({ api, smtp, logLines }) => {
        smtp.behavior.recipientRefusal = '550 5.7.1 Relaying denied';

        await api.postCode(EMAIL);

        expect(logLines.map(line => JSON.parse(line).err)).toContainEqual(
            expect.objectContaining({ command: 'RCPT TO', responseCode: 550, smtpStatus: '5.7.1' }),
        );
    });

    test('of the transmitted message leaves no code', async ({ api, smtp, database }) => {
        smtp.behavior.messageRefusal = '554 5.7.1 Rejected as spam';

        await api.postCode(EMAIL).expect(503);

        expect(await countRows(database, 'sign_in_codes')).toBe(0);
    });
});
