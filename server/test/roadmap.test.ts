import { describe, expect } from 'vitest';
import { countStatuses, expectError, runConcurrently, UNKNOWN_ID, type Member } from './helpers/apiClient.js';
import { test } from './helpers/fixtures.js';
import { countRows, insertRoadmapItem } from './helpers/records.js';

describe('GET /roadmap', () => {
    test('is public', async ({ api, database }) => {
        const id = await insertRoadmapItem(database, 'Widget', 'done');

        await api.guest.get('/roadmap').expect(200, {
            items: [
                { id, title: 'Widget', description: 'A description', status: 'done', voteCount: 0, hasVoted: false },
            ],
        });
    });

    test('sets hasVoted only for the member who voted', async ({ api, member, database }) => {
        const otherMember = await api.signIn('ben@example.com');
        await member.put(`/roadmap/${await insertRoadmapItem(database)}/vote`).expect(200);

        expect((await member.get('/roadmap')).body.items).toMatchObject([{ voteCount: 1, hasVoted: true }]);
        expect((await otherMember.get('/roadmap')).body.items).toMatchObject([{ voteCount: 1, hasVoted: false }]);
        expect((await api.guest.get('/roadmap')).body.items).toMatchObject([{ voteCount: 1, hasVoted: false }]);
    });

    test('sorts by status, then by vote count', async ({ member, database }) => {
        const doneId = await insertRoadmapItem(database, 'Done', 'done');
        const plannedId = await insertRoadmapItem(database, 'Planned', 'planned');
        const votedId = await insertRoadmapItem(database, 'Planned, with a vote', 'planned');
        const startedId = await insertRoadmapItem(database, 'In progress', 'in_progress');
        await member.put(`/roadmap/${votedId}/vote`).expect(200);

        const { body } = await member.get('/roadmap').expect(200);

        expect(body.items).toMatchObject([{ id: startedId }, { id: votedId }, { id: plannedId }, { id: doneId }]);
    });

    test('is an empty list before the first item is added', async ({ api }) => {
        await api.guest.get('/roadmap').expect(200, { items: [] });
    });

    test('refuses a revoked token', async ({ member }) => {
        await member.delete('/auth/session').expect(204);

        expectError(await member.get('/roadmap'), 401, 'unauthorized');
    });
});

describe('voting', () => {
    test('20 concurrent votes by one member count once', async ({ member, database }) => {
        const itemId = await insertRoadmapItem(database);

        const responses = await runConcurrently(20, () => member.put(`/roadmap/${itemId}/vote`).expect(200));

        for (const { body } of responses) {
            expect(body).toMatchObject({ id: itemId, voteCount: 1, hasVoted: true });
        }
    });

    test('removing a vote twice subtracts it once', async ({ member, database }) => {
        const path = `/roadmap/${await insertRoadmapItem(database)}/vote`;
        await member.put(path).expect(200);

        await member.delete(path).expect(200);
        const { body } = await member.delete(path).expect(200);

        expect(body).toMatchObject({ voteCount: 0, hasVoted: false });
    });

    test.for(['put', 'delete'] as const)('%s responds 404 for an unknown item', async (method, { member }) => {
        expectError(await member[method](`/roadmap/${UNKNOWN_ID}/vote`), 404, 'not_found');
    });

    test('counts stay exact while members vote, unvote and delete their accounts at once', async ({
        api,
        database,
    }) => {
        const itemIds = await runConcurrently(6, () => insertRoadmapItem(database));
        const signInGroup = (name: string) => runConcurrently(5, index => api.signIn(`${name}${index}@example.com`));
        const sendVotes = (members: Member[], method: 'put' | 'delete', ids = itemIds) =>
            Promise.all(members.flatMap(member => ids.map(id => member[method](`/roadmap/${id}/vote`))));
        const votingMembers = await signInGroup('voting');
        const unvotingMembers = await signInGroup('unvoting');
        const deletedMembers = await signInGroup('deleted');
        await sendVotes(unvotingMembers, 'put');
        await sendVotes(deletedMembers, 'put', itemIds.slice(0, 4));

        const responses = await Promise.all(
            deletedMembers.flatMap((member, index) => [
                member.delete('/me').expect(204),
                sendVotes([member], 'put', itemIds.slice(4)),
                sendVotes([member], 'delete', itemIds.slice(0, 1)),
                sendVotes(votingMembers.slice(index, index + 1), 'put'),
                sendVotes(unvotingMembers.slice(index, index + 1), 'delete'),
            ]),
        );

        expect(['200', '204', '401']).toEqual(expect.arrayContaining(Object.keys(countStatuses(responses.flat()))));
        const { body } = await api.guest.get('/roadmap');
        expect(body.items).toMatchObject(itemIds.map(() => ({ voteCount: votingMembers.length })));
        expect(await countRows(database, 'votes')).toBe(itemIds.length * votingMembers.length);
    });
});
