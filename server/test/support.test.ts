import { describe, expect } from 'vitest';
import {
    countStatuses,
    createThread,
    expectError,
    NEW_THREAD,
    runConcurrently,
    runSequentially,
    type Member,
} from './helpers/apiClient.js';
import { test } from './helpers/fixtures.js';
import { countRows } from './helpers/records.js';

function postWithKey(member: Member, path: string, body: object) {
    return member.post(path).set('Idempotency-Key', 'key-1').send(body);
}

describe('threads', () => {
    test('a new thread is open and holds the first message', async ({ member }) => {
        const thread = await createThread(member);

        expect(thread).toEqual({
            id: expect.any(String),
            subject: NEW_THREAD.subject,
            status: 'open',
            createdAt: expect.any(String),
            lastMessageAt: thread.createdAt,
            messages: [
                { id: expect.any(String), fromStaff: false, body: NEW_THREAD.message, createdAt: thread.createdAt },
            ],
        });
        await member.get(`/support/threads/${thread.id}`).expect(200, thread);
    });

    test('the list starts with the thread that has the latest message', async ({ member }) => {
        const first = await createThread(member);
        const second = await createThread(member);
        const reply = await member
            .post(`/support/threads/${first.id}/messages`)
            .send({ body: 'Any news?' })
            .expect(201);

        const { body } = await member.get('/support/threads').expect(200);

        expect(body.threads).toMatchObject([{ id: first.id, lastMessageAt: reply.body.createdAt }, { id: second.id }]);
    });

    test('another member can neither list, read nor answer a thread', async ({ api, member }) => {
        const { id } = await createThread(member);
        const otherMember = await api.signIn('ben@example.com');

        await otherMember.get('/support/threads').expect(200, { threads: [] });
        expectError(await otherMember.get(`/support/threads/${id}`), 404, 'not_found');
        expectError(await otherMember.post(`/support/threads/${id}/messages`).send({ body: 'Hi' }), 404, 'not_found');
    });

    test.for(['answered', 'closed'])('a reply reopens a thread that is %s', async (status, { member, database }) => {
        const { id, messages } = await createThread(member);
        await database.runQuery('update support_threads set status = $1', [status]);

        const reply = await member.post(`/support/threads/${id}/messages`).send({ body: 'Still broken' }).expect(201);

        const { body } = await member.get(`/support/threads/${id}`);
        expect(body).toMatchObject({ status: 'open', messages: [...messages, reply.body] });
    });
});

describe('Idempotency-Key', () => {
    test('concurrent retries create one thread', async ({ member, database }) => {
        const responses = await runConcurrently(10, () =>
            postWithKey(member, '/support/threads', NEW_THREAD).expect(201),
        );

        expect(new Set(responses.map(response => response.text)).size).toBe(1);
        expect(await countRows(database, 'support_threads')).toBe(1);
    });

    test('concurrent retries create one reply', async ({ member, database }) => {
        const path = `/support/threads/${(await createThread(member)).id}/messages`;

        const responses = await runConcurrently(20, () => postWithKey(member, path, { body: 'Thanks' }).expect(201));

        expect(new Set(responses.map(response => response.text)).size).toBe(1);
        expect(await countRows(database, 'support_messages')).toBe(2);
    });

    test('a thread with a used key and changed text is a conflict', async ({ member }) => {
        await postWithKey(member, '/support/threads', NEW_THREAD).expect(201);

        const response = await postWithKey(member, '/support/threads', { ...NEW_THREAD, message: 'A changed message' });

        expectError(response, 409, 'idempotency_conflict');
    });

    test('a reply with a used key and changed text is a conflict', async ({ member }) => {
        const path = `/support/threads/${(await createThread(member)).id}/messages`;
        await postWithKey(member, path, { body: 'Thanks' }).expect(201);

        expectError(await postWithKey(member, path, { body: 'Thanks a lot' }), 409, 'idempotency_conflict');
    });

    test('two members can use the same key', async ({ api, member }) => {
        const otherMember = await api.signIn('ben@example.com');

        const first = await postWithKey(member, '/support/threads', NEW_THREAD).expect(201);
        const second = await postWithKey(otherMember, '/support/threads', NEW_THREAD).expect(201);

        expect(second.body.id).not.toBe(first.body.id);
    });
});

describe('rate limits', () => {
    test('a member can create 10 threads an hour', async ({ member }) => {
        const responses = await runConcurrently(11, () => member.post('/support/threads').send(NEW_THREAD));

        expect(countStatuses(responses)).toEqual({ 201: 10, 429: 1 });
    });

    test('the threads of another member do not count', async ({ api, member }) => {
        const otherMember = await api.signIn('ben@example.com');
        await runConcurrently(10, () => createThread(otherMember));

        await member.post('/support/threads').send(NEW_THREAD).expect(201);
    });

    test('a member can send 60 replies an hour', async ({ member }) => {
        const path = `/support/threads/${(await createThread(member)).id}/messages`;
        await runSequentially(55, () => member.post(path).send({ body: 'Hi' }).expect(201));

        const responses = await runConcurrently(10, () => member.post(path).send({ body: 'Hi' }));

        expect(countStatuses(responses)).toEqual({ 201: 5, 429: 5 });
    });

    test('a retry succeeds after the limit is reached', async ({ member }) => {
        const postThread = (key: number) =>
            member.post('/support/threads').set('Idempotency-Key', `${key}`).send(NEW_THREAD);
        await runConcurrently(10, postThread);

        await postThread(9).expect(201);
    });

    test('30 concurrent retries of a thread count once', async ({ member }) => {
        await runConcurrently(8, () => createThread(member));
        await runConcurrently(30, () => postWithKey(member, '/support/threads', NEW_THREAD).expect(201));

        const responses = await runConcurrently(2, () => member.post('/support/threads').send(NEW_THREAD));

        expect(countStatuses(responses)).toEqual({ 201: 1, 429: 1 });
    });

    test('30 concurrent retries of the last allowed reply all succeed', async ({ member }) => {
        const path = `/support/threads/${(await createThread(member)).id}/messages`;
        await runSequentially(59, () => member.post(path).send({ body: 'Hi' }).expect(201));

        const responses = await runConcurrently(30, () => postWithKey(member, path, { body: 'Thanks' }));

        expect(countStatuses(responses)).toEqual({ 201: 30 });
    });

    test('a refused thread is not stored', async ({ member, database }) => {
        await runConcurrently(11, () => member.post('/support/threads').send(NEW_THREAD));

        expect(await countRows(database, 'support_threads')).toBe(10);
    });
});
