import { describe, expect, vi } from 'vitest';
import { createThread, DEFAULT_IP, expectError, NEW_THREAD } from './helpers/apiClient.js';
import { EMAIL, test } from './helpers/fixtures.js';
import { countRows } from './helpers/records.js';
import { REJECTED_EMAIL } from './helpers/smtpServer.js';

describe('logs', () => {
    test('hold the operation but no token, code, address or message text', async ({ member, smtp, logLines }) => {
        await createThread(member);
        await member.get(`/unknown/${EMAIL}?token=${member.token}`).expect(404);
        await member.post('/auth/code').type('json').send(`{"email": ${EMAIL}}`).expect(400);

        const log = logLines.join('');
        expect(log).toContain('{"operationId":"createSupportThread","statusCode":201}');
        expect(log).not.toMatch(new RegExp(`\\b${smtp.findLatestCode(EMAIL)}\\b`));
        for (const privateText of [
            member.token,
            EMAIL,
            '127.0.0.1',
            DEFAULT_IP,
            NEW_THREAD.subject,
            NEW_THREAD.message,
        ]) {
            expect(log).not.toContain(privateText);
        }
    });

    test('hold the code of an SMTP error but not the address that it quotes', async ({ api, logLines }) => {
        await api.guest.post('/auth/code').send({ email: REJECTED_EMAIL }).expect(400);

        expect(logLines.join('')).toContain('"responseCode":550');
        expect(logLines.join('')).not.toContain(REJECTED_EMAIL);
    });

    test('hold the code of a database error but not the parameters', async ({ member, database, logLines }) => {
        await database.runQuery(`alter table support_messages add check (body not like '%confidential%')`);
        const message = 'A confidential line\n    at confidential (a line like a stack frame)';

        const response = await member.post('/support/threads').send({ ...NEW_THREAD, message });

        expectError(response, 500, 'internal_error');
        expect(logLines.join('')).toContain('"code":"23514"');
        expect(logLines.join('') + response.text).not.toContain('confidential');
    });
});

describe('retention', () => {
    test('only expired codes and sessions are deleted', async ({ api, member, database, startApi }) => {
        const otherMember = await api.signIn('ben@example.com');
        await api.requestCode(EMAIL);
        await api.requestCode('ben@example.com');
        await database.runQuery('update sign_in_codes set expires_at = now() where email = $1', [EMAIL]);
        await database.runQuery('update sessions set expires_at = now() where user_id = $1', [member.profile.id]);

        await startApi();

        await expect
            .poll(() => database.runQuery('select user_id from sessions'))
            .toEqual([{ user_id: otherMember.profile.id }]);
        expect(await database.runQuery('select email from sign_in_codes')).toEqual([{ email: 'ben@example.com' }]);
    });

    test('expired rate limit counters are deleted', async ({ api, database, startApi }) => {
        await api.requestCode(EMAIL);
        await database.runQuery(`update rate_limits set expire = 0 where key not like 'code-email-day:%'`);

        await startApi();

        await expect.poll(() => countRows(database, 'rate_limits')).toBe(1);
    });

    test('a running server keeps deleting expired rows', async ({ database, startApi, onTestFinished }) => {
        vi.useFakeTimers({ toFake: ['setInterval'] });
        onTestFinished(() => void vi.useRealTimers());
        await (await startApi()).requestCode(EMAIL);
        await database.runQuery('update sign_in_codes set expires_at = now()');

        vi.advanceTimersByTime(10 * 60_000);

        await expect.poll(() => countRows(database, 'sign_in_codes')).toBe(0);
    });

    test.for([EMAIL, DEFAULT_IP])('rate limit keys do not hold %s', async (privateText, { api, database }) => {
        await api.signIn(EMAIL);

        const rows = await database.runQuery('select key from rate_limits');

        expect(rows).not.toHaveLength(0);
        expect(JSON.stringify(rows)).not.toContain(privateText);
    });

    test('expired results of the deletion page are deleted', async ({ database, startApi }) => {
        await database.runQuery(`insert into deletion_results values ('hmac', true, now())`);

        await startApi();

        await expect.poll(() => countRows(database, 'deletion_results')).toBe(0);
    });

    test('responses forbid caching', async ({ member }) => {
        await member.get('/me').expect('Cache-Control', 'no-store');
    });
});
