import { describe, expect } from 'vitest';
import { createThread, expectError, NEW_THREAD } from './helpers/apiClient.js';
import { test } from './helpers/fixtures.js';

describe('text', () => {
    const createPaddedEmoji = (length: number) => `  ${'😀'.repeat(length)} \n`;

    test.for([
        { field: 'subject', length: 3 },
        { field: 'subject', length: 80 },
        { field: 'message', length: 10 },
        { field: 'message', length: 2_000 },
    ])('a $field of $length code points after trimming is accepted', async ({ field, length }, { member }) => {
        await member
            .post('/support/threads')
            .send({ ...NEW_THREAD, [field]: createPaddedEmoji(length) })
            .expect(201);
    });

    test.for([
        { field: 'subject', length: 2, message: 'Use at least 3 characters.' },
        { field: 'subject', length: 81, message: 'Use at most 80 characters.' },
        { field: 'message', length: 9, message: 'Use at least 10 characters.' },
        { field: 'message', length: 2_001, message: 'Use at most 2,000 characters.' },
    ])('a $field of $length code points after trimming is rejected', async ({ field, length, message }, { member }) => {
        const response = await member
            .post('/support/threads')
            .send({ ...NEW_THREAD, [field]: createPaddedEmoji(length) });

        expectError(response, 400, 'validation_failed');
        expect(response.body.fieldErrors).toEqual({ [field]: [message] });
    });

    test.for([
        'Family 👨‍👩‍👧‍👦 flag 🇧🇷 e\u0301',
        '\u200fمرحبا بالعالم שלום עולם',
        'प्रिया शर्मा जी',
        `It's "quoted"; \\ $1 -- 100%`,
        '<b onclick="x()">bold</b> &amp;',
    ])('%s comes back unchanged', async (text, { member }) => {
        const { id } = await createThread(member, { subject: text, message: text });
        await member.patch('/me').send({ name: text }).expect(200);

        const { body: thread } = await member.get(`/support/threads/${id}`);
        const { body: profile } = await member.get('/me');

        expect([thread.subject, thread.messages[0].body, profile.name]).toEqual([text, text, text]);
    });

    test.for([
        { kind: 'a NUL character', subject: 'Hello\0there' },
        { kind: 'an unpaired surrogate', subject: 'Hello\ud83dthere' },
    ])('text with $kind is rejected', async ({ subject }, { member }) => {
        const response = await member.post('/support/threads').send({ ...NEW_THREAD, subject });

        expectError(response, 400, 'validation_failed');
        expect(response.body.fieldErrors).toEqual({ subject: [expect.stringContaining('can’t be saved')] });
    });

    test.for(['\u200b', '\u200b \u200d\u2060', '\u3164', '\u2800', '\u00ad', '\u202e', '\ufe0f', '\u0007'])(
        'a name of only invisible characters is rejected (%#)',
        async (name, { member }) => {
            const { body } = await member.patch('/me').send({ name }).expect(400);

            expect(body.fieldErrors).toEqual({ name: ['Fill in this field.'] });
        },
    );

    test.for(['subject', 'message'])('a %s of only invisible characters is rejected', async (field, { member }) => {
        const { body } = await member
            .post('/support/threads')
            .send({ ...NEW_THREAD, [field]: '\u200b'.repeat(10) })
            .expect(400);

        expect(body.fieldErrors).toEqual({ [field]: ['Fill in this field.'] });
    });

    test.for(['\n', '\r', '\v', '\f', '\u0085', '\u2028', '\u2029'])(
        'a name with a line break is rejected (%#)',
        async (lineBreak, { member }) => {
            const { body } = await member
                .patch('/me')
                .send({ name: `Ana${lineBreak}Silva` })
                .expect(400);

            expect(body.fieldErrors).toEqual({ name: ['Write this on one line.'] });
        },
    );

    test('a subject with a line break is rejected', async ({ member }) => {
        const { body } = await member
            .post('/support/threads')
            .send({ ...NEW_THREAD, subject: 'Two\nlines' })
            .expect(400);

        expect(body.fieldErrors).toEqual({ subject: ['Write this on one line.'] });
    });
});

describe('requests', () => {
    test('malformed JSON is a 400', async ({ api }) => {
        expectError(await api.guest.post('/auth/code').type('json').send('{"email":'), 400, 'malformed_request');
    });

    test('a body that does not match its Content-Encoding is a 400', async ({ api }) => {
        const response = await api.guest.post('/auth/code').set('Content-Encoding', 'gzip').send({});

        expectError(response, 400, 'malformed_request');
    });

    test('a missing body gets an error for each required field', async ({ member }) => {
        const response = await member.post('/support/threads');

        expectError(response, 400, 'validation_failed');
        expect(response.body.fieldErrors).toEqual({
            subject: ['Fill in this field.'],
            message: ['Fill in this field.'],
        });
    });

    test.for(['[]', '{"name":7}', '{"name":null}', '{"name":["Ana"]}'])(
        'the body %s is a 400',
        async (body, { member }) => {
            expectError(await member.patch('/me').type('json').send(body), 400, 'validation_failed');
        },
    );

    test('an oversized body is a 413', async ({ member }) => {
        expectError(await member.patch('/me').send({ name: 'a'.repeat(1_000_000) }), 413, 'payload_too_large');
    });

    test.for([
        ['put', '/roadmap/7/vote'],
        ['delete', '/roadmap/%00/vote'],
        ['get', '/support/threads/not-a-uuid'],
    ] as const)('the invalid UUID in %s %s is a 400', async ([method, path], { member }) => {
        expectError(await member[method](path), 400, 'validation_failed');
    });

    test('invalid percent-encoding in the path is a 400', async ({ member }) => {
        expectError(await member.get('/support/threads/%E0%A4'), 400, 'malformed_request');
    });

    test('an unknown path is a 404', async ({ api }) => {
        expectError(await api.guest.get('/unknown'), 404, 'not_found');
    });
});
