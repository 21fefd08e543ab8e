import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { DEFAULT_IP, getWrongCode, runConcurrently, type ApiClient } from './helpers/apiClient.js';
import { EMAIL, test } from './helpers/fixtures.js';
import { countRows } from './helpers/records.js';
import { startTcpProxy } from './helpers/tcpProxy.js';

const PAGE_PATH = '/delete-account';
const CODE_FIELD = 'name="code"';

function postForm(api: ApiClient, fields: object) {
    return api.guest
        .post(PAGE_PATH)
        .set('X-Forwarded-For', DEFAULT_IP)
        .type('form')
        .send({ email: EMAIL, ...fields });
}

function postDeletion(api: ApiClient, fields: object) {
    return postForm(api, { action: 'delete', confirmation: 'DELETE', idempotencyKey: randomUUID(), ...fields });
}

describe('the page', () => {
    test('allows no script', async ({ api }) => {
        const response = await api.guest
            .get(PAGE_PATH)
            .expect(200)
            .expect('Content-Type', /text\/html/);

        expect(response.get('Content-Security-Policy')).toMatch(/^default-src 'none';(?!.*script-src)/);
    });

    test('sets no cookie', async ({ api }) => {
        const response = await postForm(api, { action: 'sendCode' }).expect(200);

        expect(response.get('Set-Cookie')).toBeUndefined();
    });

    test.for([
        ['styles.css', /text\/css/],
        ['inter.woff2', /font\/woff2/],
    ] as const)('serves %s', async ([fileName, expectedType], { api }) => {
        await api.guest.get(`${PAGE_PATH}/${fileName}`).expect(200).expect('Content-Type', expectedType);
    });

    test('redirects from its path with a trailing slash', async ({ api }) => {
        await api.guest
            .get(`${PAGE_PATH}/`)
            .redirects(1)
            .expect(200, /Delete your account/);
    });

    test('follows Accept-Language', async ({ api }) => {
        await api.guest
            .get(PAGE_PATH)
            .set('Accept-Language', 'pt')
            .expect(200, /lang="pt-BR".*<h1>Exclua sua conta/s);
    });

    test('shows typed markup as text', async ({ api }) => {
        const markup = '"><b>';

        const { text } = await postDeletion(api, { email: markup, code: markup, confirmation: markup }).expect(400);

        expect(text).toContain('&quot;&gt;&lt;b&gt;');
        expect(text).not.toContain('<b>');
    });

    test('answers an oversized form with a page', async ({ api }) => {
        await postForm(api, { email: 'a'.repeat(10_000) }).expect(413, /role="alert">That’s too long/);
    });

    test('ignores a form from another site', async ({ api, smtp }) => {
        await postForm(api, { action: 'sendCode' }).set('Sec-Fetch-Site', 'cross-site').expect(403);

        expect(smtp.mails).toEqual([]);
    });
});

describe('requesting a code', () => {
    test('sends a mail that names the deletion', async ({ api, smtp }) => {
        await postForm(api, { action: 'sendCode', email: ' Ana@Example.com ' }).expect(200);

        expect(smtp.mails).toMatchObject([
            { recipients: [EMAIL], subject: expect.stringMatching(/^\d{6} is your code to delete/) },
        ]);
    });

    test.for(['sendCode', 'enterCode'])('with %s shows an invalid address and its error', async (action, { api }) => {
        await postForm(api, { action, email: 'ana@' }).expect(400, /value="ana@".*Enter a valid e-mail/s);
    });

    test('shares the rate limit of sign-in, and then still offers the code field', async ({ api }) => {
        await runConcurrently(5, () => api.requestCode(EMAIL));

        const { text } = await postForm(api, { action: 'sendCode' }).expect(429, /Try again in 60 minutes/);

        expect(text).toContain(CODE_FIELD);
    });

    test('can be skipped to enter a code from an earlier visit', async ({ api, smtp }) => {
        await postForm(api, { action: 'enterCode' }).expect(200, new RegExp(CODE_FIELD));

        expect(smtp.mails).toEqual([]);
    });

    test('does not ask for a code that could not be sent', async ({ api, smtp }) => {
        smtp.behavior.recipientRefusal = '550 5.7.1 Relaying denied';

        const { text } = await postForm(api, { action: 'sendCode' }).expect(503, /We couldn’t send your code/);

        expect(text).not.toContain(CODE_FIELD);
    });
});

describe('confirming', () => {
    test.for(['DELETE', ' delete '])(
        'with the mailed code and "%s" deletes the account',
        async (confirmation, { api, member, smtp }) => {
            await postForm(api, { action: 'sendCode' });

            await postDeletion(api, { code: smtp.findLatestCode(EMAIL), confirmation }).expect(200, /Account deleted/);

            await member.get('/me').expect(401);
        },
    );

    test('with a wrong code keeps the account', async ({ api, member }) => {
        await postDeletion(api, { code: getWrongCode(await api.requestCode(EMAIL)) }).expect(400, /That code is wrong/);

        await member.get('/me').expect(200);
    });

    test('with another word keeps the account', async ({ api, member }) => {
        await postDeletion(api, { code: await api.requestCode(EMAIL), confirmation: 'yes' }).expect(
            400,
            /Type the word DELETE/,
        );

        await member.get('/me').expect(200);
    });

    test('with another word leaves the code valid', async ({ api }) => {
        const code = await api.requestCode(EMAIL);
        await postDeletion(api, { code, confirmation: 'yes' }).expect(400);

        await postDeletion(api, { code }).expect(200);
    });

    test('shares the guess limit of sign-in', async ({ api }) => {
        const code = await api.requestCode(EMAIL);
        await runConcurrently(5, () => api.verifyCode(EMAIL, getWrongCode(code)));

        await postDeletion(api, { code }).expect(400, /too many times/);
    });

    test('for an address without an account says so and creates none', async ({ api, database }) => {
        await postDeletion(api, { code: await api.requestCode(EMAIL) }).expect(200, /No account found/);

        expect(await countRows(database, 'profiles')).toBe(0);
    });

    test('while the database is down keeps the typed code in the form', async ({ startApi, database }) => {
        const proxy = await startTcpProxy(database.url);
        const api = await startApi({ DATABASE_URL: proxy.url });
        proxy.stop();

        await postDeletion(api, { code: '123456' }).expect(503, /We can’t do that right now.*value="123456"/s);
    });
});

describe('submitting a form again', () => {
    /** Creates the account, requests a code on the page and returns the fields of the next form. */
    async function prepareDeletion(api: ApiClient) {
        await api.signIn(EMAIL);
        const { text } = await postForm(api, { action: 'sendCode' });
        const idempotencyKey = text.match(/name="idempotencyKey" value="(.+?)"/)?.[1];
        return { idempotencyKey, code: await api.requestCode(EMAIL) };
    }

    test('concurrently shows the same result twice', async ({ api }) => {
        const fields = await prepareDeletion(api);

        await runConcurrently(2, () => postDeletion(api, fields).expect(200, /Account deleted/));
    });

    test('does not report the deletion of an account that was created since', async ({ api }) => {
        const fields = await prepareDeletion(api);
        await postDeletion(api, fields).expect(200);
        await api.signIn(EMAIL);

        await postDeletion(api, fields).expect(400, /That code is wrong/);
    });

    test('does not report a deletion for another address', async ({ api }) => {
        const fields = await prepareDeletion(api);
        await postDeletion(api, fields).expect(200);

        await postDeletion(api, { ...fields, email: 'ben@example.com' }).expect(400, /That code is wrong/);
    });
});
