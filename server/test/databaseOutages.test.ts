import { describe, expect } from 'vitest';
import { APP_TIMEOUT_MS, countStatuses, expectError, runConcurrently } from './helpers/apiClient.js';
import { EMAIL, test } from './helpers/fixtures.js';
import { lockTable } from './helpers/tableLock.js';
import { startTcpProxy } from './helpers/tcpProxy.js';

describe('PostgreSQL', () => {
    test('requests get a 503 while it is down, and succeed when it is back', async ({ startApi, database }) => {
        const proxy = await startTcpProxy(database.url);
        const api = await startApi({ DATABASE_URL: proxy.url });
        const member = await api.signIn(EMAIL);

        proxy.stop();
        expectError(await api.guest.get('/health'), 503, 'service_unavailable');
        expectError(await api.guest.get('/roadmap'), 503, 'service_unavailable');
        expectError(await api.guest.post('/auth/code').send({ email: EMAIL }), 503, 'service_unavailable');
        expectError(await api.verifyCode(EMAIL, '123456'), 503, 'service_unavailable');
        expectError(await member.get('/me'), 503, 'service_unavailable');

        await proxy.restart();
        await api.guest.get('/health').expect(200, { status: 'ok' });
        await member.get('/me').expect(200);
    });

    test('the server starts while it is down', async ({ startApi, database }) => {
        const proxy = await startTcpProxy(database.url);
        proxy.stop();

        const api = await startApi({ DATABASE_URL: proxy.url });

        expectError(await api.guest.get('/health'), 503, 'service_unavailable');
    });

    test('requests get a 503 while it is unresponsive, and no connection leaks', async ({ startApi, database }) => {
        const proxy = await startTcpProxy(database.url);
        const api = await startApi({ DATABASE_URL: proxy.url });
        // More transactions than the pool has connections.
        const runTransactions = () =>
            runConcurrently(30, () => api.verifyCode(EMAIL, '123456').timeout(APP_TIMEOUT_MS));
        await runTransactions();

        proxy.pause();
        expect(countStatuses(await runTransactions())).toEqual({ 503: 30 });

        proxy.resume();
        expect(countStatuses(await runTransactions())).toEqual({ 400: 30 });
    });

    test('a code request succeeds if it goes down while the mail is sent', async ({ startApi, database, smtp }) => {
        const databaseProxy = await startTcpProxy(database.url);
        const smtpProxy = await startTcpProxy(smtp.url);
        const api = await startApi({ DATABASE_URL: databaseProxy.url, SMTP_URL: smtpProxy.url });
        smtpProxy.pause();
        const pendingResponse = api.postCode(EMAIL).then();
        await smtpProxy.waitForConnection();

        databaseProxy.stop();
        smtpProxy.resume();

        expect((await pendingResponse).status).toBe(204);
    });

    test('a query that times out stops waiting for its lock', async ({ member, database }) => {
        const lock = await lockTable(database, 'votes');

        expectError(await member.get('/roadmap'), 503, 'service_unavailable');

        expect(await lock.terminateWaitingConnections()).toBe(0);
    });

    test('losing the connection rolls back an account deletion', async ({ api, member, database }) => {
        const code = await api.requestCode(EMAIL);
        const lock = await lockTable(database, 'votes');

        const deletion = member.delete('/me').then();
        await expect.poll(lock.terminateWaitingConnections).toBe(1);

        expectError(await deletion, 503, 'service_unavailable');
        const { body } = await api.verifyCode(EMAIL, code).expect(200);
        expect(body.profile).toEqual(member.profile);
    });
});
