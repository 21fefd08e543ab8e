import { describe, expect } from 'vitest';
import {
    countStatuses,
    DEFAULT_IP,
    expectError,
    getWrongCode,
    runConcurrently,
    runSequentially,
    type ApiClient,
} from './helpers/apiClient.js';
import { EMAIL, test } from './helpers/fixtures.js';
import { REJECTED_EMAIL } from './helpers/smtpServer.js';
import type { TemporaryDatabase } from './helpers/temporaryDatabase.js';

const STRANGER_IP = '198.51.100.1';

function advanceOneHour(database: TemporaryDatabase) {
    return database.runQuery('update rate_limits set expire = expire - 3600000');
}

function setNetworkCodeCount(database: TemporaryDatabase, codeCount: number) {
    return database.runQuery(`update rate_limits set points = $1 where key like 'code-ip-hour:%'`, [codeCount]);
}

async function requestTenCodes(api: ApiClient, database: TemporaryDatabase, clientIp: string) {
    await runConcurrently(5, () => api.requestCode(EMAIL, clientIp));
    await advanceOneHour(database);
    await runConcurrently(5, () => api.requestCode(EMAIL, clientIp));
}

/** Requests a code, then sends `guessCount` wrong ones. */
async function sendWrongGuesses(api: ApiClient, guessCount: number, clientIp: string) {
    const wrongCode = getWrongCode(await api.requestCode(EMAIL, clientIp));
    await runConcurrently(guessCount, () => api.verifyCode(EMAIL, wrongCode, clientIp));
}

describe('codes per address and network', () => {
    test('two instances share the limit of 5 an hour', async ({ api, startApi, smtp }) => {
        const otherApi = await startApi();

        const responses = await runConcurrently(12, index => (index % 2 ? api : otherApi).postCode(EMAIL));

        expect(countStatuses(responses)).toEqual({ 204: 5, 429: 7 });
        expect(smtp.mails).toHaveLength(5);
    });

    test('a refusal says when to retry', async ({ api }) => {
        await runConcurrently(5, () => api.requestCode(EMAIL));

        const response = await api.postCode(' ANA@example.com');

        expectError(response, 429, 'rate_limited');
        expect(response.body.message).toContain('Try again in 60 minutes.');
        expect(Math.ceil(Number(response.get('Retry-After')) / 60)).toBe(60);
    });

    test('a refusal leaves the latest code valid', async ({ api }) => {
        await runConcurrently(4, () => api.requestCode(EMAIL));
        const code = await api.requestCode(EMAIL);

        await api.postCode(EMAIL).expect(429);

        await api.verifyCode(EMAIL, code).expect(200);
    });

    test('a refusal at both the hourly limit and that of 10 a day names the later end', async ({ api, database }) => {
        await requestTenCodes(api, database, DEFAULT_IP);

        const { body } = await api.postCode(EMAIL).expect(429);

        expect(body.message).toContain('Try again in 23 hours.');
    });

    test('refused requests do not count toward the daily limits', async ({ api, database }) => {
        await runSequentially(60, () => api.postCode(EMAIL));
        await advanceOneHour(database);

        await api.postCode(EMAIL).expect(204);
    });

    test('the owner can sign in after a stranger has reached the daily limit', async ({ api, database }) => {
        await requestTenCodes(api, database, STRANGER_IP);

        await api.verifyCode(EMAIL, await api.requestCode(EMAIL)).expect(200);
    });

    test('an address gets 50 mails a day from all networks together', async ({ api, smtp }) => {
        await runSequentially(45, index => api.postCode(EMAIL, `198.51.100.${index}`).expect(204));

        const responses = await runConcurrently(10, index => api.postCode(EMAIL, `2001:db8:${index}::1`));

        expect(countStatuses(responses)).toEqual({ 204: 5, 429: 5 });
        expect(smtp.mails).toHaveLength(50);
    });
});

describe('wrong guesses', () => {
    test('60 from a stranger leave the code of the owner valid', async ({ api }) => {
        const code = await api.requestCode(EMAIL);

        await runSequentially(60, () => api.verifyCode(EMAIL, getWrongCode(code), STRANGER_IP));

        await api.verifyCode(EMAIL, code).expect(200);
    });

    test.for([
        { clientIp: STRANGER_IP, expectedStatus: 429 },
        { clientIp: DEFAULT_IP, expectedStatus: 200 },
    ])(
        `after 15 from ${STRANGER_IP}, the right code from $clientIp gets $expectedStatus`,
        async ({ clientIp, expectedStatus }, { api }) => {
            await runSequentially(3, () => sendWrongGuesses(api, 5, STRANGER_IP));

            await api.verifyCode(EMAIL, await api.requestCode(EMAIL, clientIp), clientIp).expect(expectedStatus);
        },
    );

    test.for([
        { guessCount: 49, expectedStatus: 200 },
        { guessCount: 50, expectedStatus: 429 },
    ])(
        'after $guessCount from as many networks, the right code gets $expectedStatus',
        async ({ guessCount, expectedStatus }, { api }) => {
            const code = await api.requestCode(EMAIL);
            await runSequentially(guessCount, index =>
                api.verifyCode(EMAIL, getWrongCode(code), `198.51.100.${index}`).expect(400),
            );

            await api.verifyCode(EMAIL, code).expect(expectedStatus);
        },
    );

    test('do not count while the address has no code', async ({ api }) => {
        await runSequentially(50, index => api.verifyCode(EMAIL, '123456', `198.51.100.${index}`).expect(400));

        await api.verifyCode(EMAIL, await api.requestCode(EMAIL)).expect(200);
    });

    test('do not include a right code', async ({ api }) => {
        for (const guessCount of [5, 5, 4]) {
            await sendWrongGuesses(api, guessCount, DEFAULT_IP);
        }
        await api.signIn(EMAIL);

        await api.verifyCode(EMAIL, await api.requestCode(EMAIL)).expect(200);
    });
});

describe('codes per network', () => {
    test('with TRUST_PROXY=0, the limit is 100 an hour, whatever X-Forwarded-For says', async ({
        startApi,
        database,
    }) => {
        const api = await startApi({ TRUST_PROXY: '0' });
        await api.requestCode(EMAIL);
        await setNetworkCodeCount(database, 90);

        const responses = await runConcurrently(11, index => api.postCode(`${index}@example.com`, `192.0.2.${index}`));

        expect(countStatuses(responses)).toEqual({ 204: 10, 429: 1 });
    });

    test.for([
        { limitedIp: '192.0.2.1', nextIp: '192.0.2.2', expectedStatus: 204 },
        { limitedIp: '192.0.2.1', nextIp: '::ffff:192.0.2.1', expectedStatus: 429 },
        { limitedIp: '2001:db8::1', nextIp: '2001:db8::2', expectedStatus: 429 },
        { limitedIp: '2001:db8::1', nextIp: '2001:db8:0:1::1', expectedStatus: 204 },
    ])(
        '$nextIp gets $expectedStatus when $limitedIp is at its limit',
        async ({ limitedIp, nextIp, expectedStatus }, { api, database }) => {
            await api.requestCode(EMAIL, limitedIp);
            await setNetworkCodeCount(database, 100);

            await api.postCode('ben@example.com', nextIp).expect(expectedStatus);
        },
    );

    test('requests over the limit of one address do not count', async ({ api, database }) => {
        await runConcurrently(5, () => api.requestCode(EMAIL));
        await setNetworkCodeCount(database, 99);

        await runConcurrently(10, () => api.postCode(EMAIL).expect(429));

        await api.postCode('ben@example.com').expect(204);
    });

    test('requests for which no mail is sent do not count', async ({ api, database }) => {
        await api.requestCode(EMAIL);
        await setNetworkCodeCount(database, 99);

        await api.postCode(REJECTED_EMAIL).expect(400);

        await api.postCode('ben@example.com').expect(204);
    });
});
