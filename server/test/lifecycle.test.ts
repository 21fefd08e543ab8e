import { expect, onTestFinished } from 'vitest';
import { parseConfig, serverConfigSchema } from '../src/config.js';
import { createApiClient } from './helpers/apiClient.js';
import { spawnEntryPoint } from './helpers/entryPoint.js';
import { EMAIL, test } from './helpers/fixtures.js';
import { startTcpProxy } from './helpers/tcpProxy.js';

test('SIGTERM finishes the requests in flight, then exits with code 0', async ({ environment, smtp }) => {
    const proxy = await startTcpProxy(smtp.url);
    const { child, output, result } = spawnEntryPoint('serve', { ...environment, SMTP_URL: proxy.url });
    onTestFinished(() => void child.kill('SIGKILL'));
    await expect.poll(() => output.stdout).toContain('Listening');
    const api = createApiClient(JSON.parse(output.stdout).port, smtp);
    proxy.pause();
    const pendingResponse = api.guest.post('/auth/code').send({ email: EMAIL }).then();
    await proxy.waitForConnection();

    child.kill('SIGTERM');
    await expect.poll(() => output.stdout).toContain('Shutting down');
    await expect(api.guest.get('/health')).rejects.toThrow();
    proxy.resume();

    expect((await pendingResponse).status).toBe(204);
    expect(await result).toMatchObject({ exitCode: 0, stderr: '' });
});

test('the server names each missing or invalid setting at start', async ({ environment }) => {
    const { result } = spawnEntryPoint('serve', { ...environment, SMTP_URL: undefined, AUTH_SECRET: 'too-short' });

    expect(await result).toMatchObject({
        exitCode: 1,
        stderr:
            'SMTP_URL is missing: expected an smtp:// or smtps:// URL.\n' +
            'AUTH_SECRET is invalid: expected at least 32 random characters.\n',
    });
});

test.for([
    ['DATABASE_URL', 'mysql://localhost/plainfeed'],
    ['SMTP_URL', 'localhost:25'],
    ['MAIL_FROM', 'Plainfeed'],
    ['PORT', '70000'],
    ['LISTEN_HOST', 'everywhere'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '0.0.0.0/0'],
] as const)('%s=%s is invalid', ([name, value], { environment }) => {
    expect(() => parseConfig(serverConfigSchema, { ...environment, [name]: value })).toThrow(`${name} is invalid`);
});

test('the server does not start without TRUST_PROXY', async ({ environment }) => {
    const { child, result } = spawnEntryPoint('serve', { ...environment, TRUST_PROXY: undefined });
    onTestFinished(() => void child.kill('SIGKILL'));

    expect(await result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/^TRUST_PROXY is missing/) });
});

test('TRUST_PROXY accepts a list of addresses and subnets', async ({ startApi }) => {
    const api = await startApi({ TRUST_PROXY: 'loopback, 10.0.0.0/8, 2001:db8::1' });

    await api.guest.get('/health').expect(200);
});
