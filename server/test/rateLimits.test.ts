import { describe, expect } from 'vitest';
import {
    countStatuses,
    createThread,
    expectError,
    NEW_THREAD,
    runConcurrently,
    type ApiClient,
} from './helpers/apiClient.js';
import { EMAIL, test } from './helpers/fixtures.js';
import type { TemporaryDatabase } from './helpers/temporaryDatabase.js';

function advanceOneHour(database: TemporaryDatabase) {
    return database.runQuery('update rate_limits set expire = expire - 3600000');
}

function postCode(api: ApiClient, email: string, forwardedFor = '192.0.2.1') {
    return api.guest.post('/auth/code').set('X-Forwarded-For', forwardedFor).send({ email });
}

describe('sign-in codes per address', () => {
    test('two instances share the limit of 5 an hour', async ({ api, startApi, smtp }) => {
        const otherApi = await startApi();

        const responses = await runConcurrently(12, index => postCode(index % 2 ? api : otherApi, EMAIL));

        expect(countStatuses(responses)).toEqual({ 204: 5, 429: 7 });
        expect(smtp.mails).toHaveLength(5);
    });

    test('a refusal says when to retry', async ({ api }) => {
        await runConcurrently(5, () => api.requestCode(EMAIL));

        const response = await postCode(api, ' ANA@example.com');

        expectError(response, 429, 'rate_limited');
        expect(response.body.message).toContain('Try again in 60 minutes.');
        expect(Math.ceil(Number(response.get('Retry-After')) / 60)).toBe(60);
    });

    test('the limit is 10 a day, not counting refused requests', async ({ api, database }) => {
        await runConcurrently(8, () => postCode(api, EMAIL));
        await advanceOneHour(database);
        await runConcurrently(5, () => api.requestCode(EMAIL));
        await advanceOneHour(database);

        const response = await postCode(api, EMAIL);

        expectError(response, 429, 'rate_limited');
        expect(response.body.message).toContain('Try again in 22 hours.');
    });

    test('repeated refusals at the daily limit keep naming its end', async ({ api, database }) => {
        await api.requestCode(EMAIL);
        await database.runQuery(`update rate_limits set points = 10 where key like 'code-email-day:%'`);
        await runConcurrently(4, () => postCode(api, EMAIL).expect(429));

        const response = await postCode(api, EMAIL);

        expect(response.body.message).toContain('Try again in 24 hours.');
    });
});

describe('sign-in codes per IP address', () => {
    test('the limit is 100 an hour, whatever X-Forwarded-For says', async ({ api }) => {
        const responses = await runConcurrently(101, index =>
            postCode(api, `${index}@example.com`, `192.0.2.${index}`),
        );

        expect(countStatuses(responses)).toEqual({ 204: 100, 429: 1 });
    });

    test.for([
        { limitedIp: '192.0.2.1', nextIp: '192.0.2.2', expectedStatus: 204 },
        { limitedIp: '192.0.2.1', nextIp: '::ffff:192.0.2.1', expectedStatus: 429 },
        { limitedIp: '2001:db8::1', nextIp: '2001:db8::2', expectedStatus: 429 },
        { limitedIp: '2001:db8::1', nextIp: '2001:db8:0:1::1', expectedStatus: 204 },
    ])(
        'with TRUST_PROXY, $nextIp gets $expectedStatus when $limitedIp is at its limit',
        async ({ limitedIp, nextIp, expectedStatus }, { startApi, database }) => {
            const api = await startApi({ TRUST_PROXY: '1' });
            await postCode(api, EMAIL, limitedIp).expect(204);
            await database.runQuery('update rate_limits set points = 100');

            await postCode(api, 'ben@example.com', nextIp).expect(expectedStatus);
        },
    );
});

describe('support', () => {
    test('each member can create 10 threads an hour', async ({ api, member }) => {
        const responses = await runConcurrently(11, () => member.post('/support/threads').send(NEW_THREAD));
        const otherMember = await api.signIn('ben@example.com');

        expect(countStatuses(responses)).toEqual({ 201: 10, 429: 1 });
        await otherMember.post('/support/threads').send(NEW_THREAD).expect(201);
    });

    test('a member can send 60 replies an hour', async ({ member }) => {
        const { id } = await createThread(member);

        const responses = await runConcurrently(61, () =>
            member.post(`/support/threads/${id}/messages`).send({ body: 'Hi' }),
        );

        expect(countStatuses(responses)).toEqual({ 201: 60, 429: 1 });
    });

    test('a retry succeeds after the limit is reached', async ({ member }) => {
        const postThread = (key: number) =>
            member.post('/support/threads').set('Idempotency-Key', `${key}`).send(NEW_THREAD);
        await runConcurrently(10, postThread);

        await postThread(9).expect(201);
    });
});
