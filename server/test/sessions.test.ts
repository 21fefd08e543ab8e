import { createHash } from 'node:crypto';
import { expect } from 'vitest';
import { expectError, UNKNOWN_ID } from './helpers/apiClient.js';
import { EMAIL, test } from './helpers/fixtures.js';

test.for([
    ['delete', '/auth/session'],
    ['get', '/me'],
    ['patch', '/me'],
    ['delete', '/me'],
    ['put', '/me/avatar'],
    ['get', '/me/avatar'],
    ['delete', '/me/avatar'],
    ['put', `/roadmap/${UNKNOWN_ID}/vote`],
    ['delete', `/roadmap/${UNKNOWN_ID}/vote`],
    ['get', '/support/threads'],
    ['post', '/support/threads'],
    ['get', `/support/threads/${UNKNOWN_ID}`],
    ['post', `/support/threads/${UNKNOWN_ID}/messages`],
] as const)('%s %s requires a token', async ([method, path], { api }) => {
    expectError(await api.guest[method](path).expect('WWW-Authenticate', 'Bearer'), 401, 'unauthorized');
});

test('an unknown token is refused', async ({ api }) => {
    expectError(await api.createAgent('unknown').get('/me'), 401, 'unauthorized');
});

test('an expired token is refused', async ({ member, database }) => {
    await database.runQuery('update sessions set expires_at = now()');

    expectError(await member.get('/me'), 401, 'unauthorized');
});

test('a token is stored as its hash', async ({ member, database }) => {
    const expectedHash = createHash('sha256').update(member.token).digest();

    expect(await database.runQuery('select token_hash from sessions')).toEqual([{ token_hash: expectedHash }]);
});

test('signing out revokes only the token of the request', async ({ api, member }) => {
    const otherDevice = await api.signIn(EMAIL);

    await member.delete('/auth/session').expect(204);

    await member.get('/me').expect(401);
    await otherDevice.get('/me').expect(200);
});

test('two instances share sessions', async ({ member, startApi }) => {
    const memberOnOtherInstance = (await startApi()).createAgent(member.token);
    await memberOnOtherInstance.get('/me').expect(200, member.profile);

    await member.delete('/auth/session').expect(204);

    await memberOnOtherInstance.get('/me').expect(401);
});
