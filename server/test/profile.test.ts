import { describe, expect } from 'vitest';
import { createThread, expectError } from './helpers/apiClient.js';
import { EMAIL, test } from './helpers/fixtures.js';
import { countRows, createImage, insertRoadmapItem } from './helpers/records.js';

describe('PATCH /me', () => {
    test('changes the name', async ({ member }) => {
        const expectedProfile = { ...member.profile, name: 'Ana Silva' };

        await member.patch('/me').send({ name: ' Ana Silva ' }).expect(200, expectedProfile);

        await member.get('/me').expect(200, expectedProfile);
    });

    test('ignores other fields', async ({ member }) => {
        const { body } = await member.patch('/me').send({ name: 'Ana', email: 'ben@example.com' }).expect(200);

        expect(body.email).toBe(EMAIL);
    });

    test.for([
        { name: '   ', expectedMessage: 'Fill in this field.' },
        { name: 'a'.repeat(51), expectedMessage: 'Use at most 50 characters.' },
    ])('rejects a name with $expectedMessage', async ({ name, expectedMessage }, { member }) => {
        const response = await member.patch('/me').send({ name });

        expectError(response, 400, 'validation_failed');
        expect(response.body.fieldErrors).toEqual({ name: [expectedMessage] });
    });
});

describe('DELETE /me', () => {
    test('removes every row of the member', async ({ api, member, database }) => {
        await member
            .put('/me/avatar')
            .attach('avatar', await createImage().png().toBuffer(), 'me.png')
            .expect(200);
        await member.put(`/roadmap/${await insertRoadmapItem(database)}/vote`).expect(200);
        await createThread(member);
        await api.requestCode(EMAIL);

        await member.delete('/me').expect(204);

        const tableNames = [
            'profiles',
            'avatars',
            'sessions',
            'sign_in_codes',
            'votes',
            'support_threads',
            'support_messages',
        ];
        for (const tableName of tableNames) {
            expect(await countRows(database, tableName), tableName).toBe(0);
        }
    });

    test('subtracts only the votes of the member', async ({ api, member, database }) => {
        const itemId = await insertRoadmapItem(database);
        const otherMember = await api.signIn('ben@example.com');
        await member.put(`/roadmap/${itemId}/vote`).expect(200);
        await otherMember.put(`/roadmap/${itemId}/vote`).expect(200);

        await member.delete('/me').expect(204);

        const { body } = await otherMember.get('/roadmap').expect(200);
        expect(body.items).toMatchObject([{ voteCount: 1, hasVoted: true }]);
    });

    test('lets the address create a new account', async ({ api, member }) => {
        await member.delete('/me').expect(204);

        const { profile } = await api.signIn(EMAIL);

        expect(profile.id).not.toBe(member.profile.id);
    });
});
