import { describe, expect } from 'vitest';
import { countStatuses, expectError, getWrongCode, runConcurrently } from './helpers/apiClient.js';
import { EMAIL, test } from './helpers/fixtures.js';

const OTHER_IP = '198.51.100.1';

describe('POST /auth/code', () => {
    test('mails six digits to the address', async ({ api, smtp }) => {
        await api.guest.post('/auth/code').send({ email: EMAIL }).expect(204);

        expect(smtp.mails).toMatchObject([{ recipients: [EMAIL], text: expect.stringMatching(/code is \d{6}\n/) }]);
    });

    test('responds alike to known and unknown addresses', async ({ api, member }) => {
        const known = await api.guest.post('/auth/code').send({ email: member.profile.email });
        const unknown = await api.guest.post('/auth/code').send({ email: 'new@example.com' });

        expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
    });

    test.for(['', 'ana', 'ana@example', 'ana@example.com, ben@example.com', `${'a'.repeat(250)}@example.com`])(
        'rejects invalid address %#',
        async (email, { api }) => {
            const response = await api.guest.post('/auth/code').send({ email });

            expectError(response, 400, 'validation_failed');
            expect(response.body.fieldErrors).toEqual({ email: ['Enter a valid e-mail address.'] });
        },
    );

    test('replaces the previous code of the same network', async ({ api }) => {
        const previousCode = await api.requestCode(EMAIL);

        await api.requestCode(EMAIL);

        expectError(await api.verifyCode(EMAIL, previousCode), 400, 'invalid_code');
    });

    test('leaves the code of another network valid', async ({ api }) => {
        const code = await api.requestCode(EMAIL);

        await api.requestCode(EMAIL, OTHER_IP);

        await api.verifyCode(EMAIL, code).expect(200);
    });

    test('makes the code valid for 10 minutes', async ({ api, database }) => {
        await api.requestCode(EMAIL);

        const rows = await database.runQuery(
            'select ceil(extract(epoch from expires_at - now()) / 60)::int as minutes from sign_in_codes',
        );
        expect(rows).toEqual([{ minutes: 10 }]);
    });
});

describe('POST /auth/verify', () => {
    test('creates the profile at the first sign-in', async ({ api }) => {
        const { body } = await api.verifyCode(EMAIL, await api.requestCode(EMAIL)).expect(200);

        expect(body).toEqual({
            token: expect.stringMatching(/^[\w-]{43}$/),
            profile: {
                id: expect.any(String),
                name: 'ana',
                email: EMAIL,
                avatarUrl: null,
                createdAt: expect.any(String),
            },
        });
    });

    test('treats addresses that differ in case and surrounding spaces as one account', async ({ api }) => {
        const first = await api.signIn(' Ana@Example.COM ');
        const second = await api.signIn('ana@example.com');

        expect(second.profile).toEqual(first.profile);
    });

    test.for(['r&d@example.com', "o'neil+news@example.co.uk"])('signs in %s', async (email, { api }) => {
        expect((await api.signIn(email)).profile.email).toBe(email);
    });

    test('accepts a code pasted with spaces', async ({ api }) => {
        const code = await api.requestCode(EMAIL);

        await api.verifyCode(EMAIL, ` ${code.slice(0, 3)} ${code.slice(3)}\u00a0\n`).expect(200);
    });

    test('responds to a wrong code with 400 and a field error', async ({ api }) => {
        const response = await api.verifyCode(EMAIL, getWrongCode(await api.requestCode(EMAIL)));

        expectError(response, 400, 'invalid_code');
        expect(response.body.fieldErrors).toEqual({ code: [response.body.message] });
    });

    test('rejects the code of another address', async ({ api }) => {
        await api.requestCode('ben@example.com');

        expectError(await api.verifyCode('ben@example.com', await api.requestCode(EMAIL)), 400, 'invalid_code');
    });

    test('rejects an expired code', async ({ api, database }) => {
        const code = await api.requestCode(EMAIL);
        await database.runQuery('update sign_in_codes set expires_at = now()');

        expectError(await api.verifyCode(EMAIL, code), 400, 'invalid_code');
    });

    test('cannot verify a stored code without the same AUTH_SECRET', async ({ api, startApi }) => {
        const otherApi = await startApi({ AUTH_SECRET: 'another-secret-of-at-least-32-characters' });

        expectError(await otherApi.verifyCode(EMAIL, await api.requestCode(EMAIL)), 400, 'invalid_code');
    });

    test('accepts a code once among concurrent requests', async ({ api }) => {
        const code = await api.requestCode(EMAIL);

        const responses = await runConcurrently(10, () => api.verifyCode(EMAIL, code));

        expect(countStatuses(responses)).toEqual({ 200: 1, 400: 9 });
    });

    test.for([
        { wrongAttemptCount: 4, expectedStatus: 200 },
        { wrongAttemptCount: 5, expectedStatus: 400 },
    ])(
        'responds $expectedStatus to the right code after $wrongAttemptCount wrong ones',
        async ({ wrongAttemptCount, expectedStatus }, { api }) => {
            const code = await api.requestCode(EMAIL);
            await runConcurrently(wrongAttemptCount, () => api.verifyCode(EMAIL, getWrongCode(code)));

            await api.verifyCode(EMAIL, code).expect(expectedStatus);
        },
    );

    test('compares only 5 of 30 concurrent attempts', async ({ api }) => {
        const code = await api.requestCode(EMAIL);

        const responses = await runConcurrently(30, () => api.verifyCode(EMAIL, getWrongCode(code)).expect(400));

        expect(responses.filter(({ body }) => body.message.startsWith('That code is wrong'))).toHaveLength(5);
    });

    test('accepts a code from another network than the one that requested it', async ({ api }) => {
        await api.verifyCode(EMAIL, await api.requestCode(EMAIL), OTHER_IP).expect(200);
    });

    test('leaves the code of another network valid', async ({ api }) => {
        const otherCode = await api.requestCode(EMAIL, OTHER_IP);

        await api.signIn(EMAIL);

        await api.verifyCode(EMAIL, otherCode, OTHER_IP).expect(200);
    });

    test('accepts a new code after the attempts of the previous one are used up', async ({ api }) => {
        const code = await api.requestCode(EMAIL);
        await runConcurrently(5, () => api.verifyCode(EMAIL, getWrongCode(code)));

        await api.verifyCode(EMAIL, await api.requestCode(EMAIL)).expect(200);
    });
});
