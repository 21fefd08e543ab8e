import { describe, expect } from 'vitest';
import { createThread, NEW_THREAD, UNKNOWN_ID } from './helpers/apiClient.js';
import { spawnEntryPoint } from './helpers/entryPoint.js';
import { EMAIL, test } from './helpers/fixtures.js';
import { insertRoadmapItem } from './helpers/records.js';
import { startTcpProxy } from './helpers/tcpProxy.js';

function runAdmin(environment: NodeJS.ProcessEnv, ...commandArguments: string[]) {
    return spawnEntryPoint('admin', environment, commandArguments).result;
}

describe('threads', () => {
    test('list shows the open threads by default', async ({ environment, member, database }) => {
        const closedThread = await createThread(member);
        await database.runQuery(`update support_threads set status = 'closed'`);
        const openThread = await createThread(member);

        const { stdout } = await runAdmin(environment, 'threads', 'list');

        expect(stdout).toMatch(new RegExp(`${openThread.id} +open .+ ${EMAIL} +${NEW_THREAD.subject}`));
        expect(stdout).not.toContain(closedThread.id);
    });

    test('list and show print the text of members without control characters', async ({
        environment,
        member,
        database,
    }) => {
        const text = 'One\u001b[2J\u0007\u009b\u202e\r\ntwo 😀';
        const { id } = await createThread(member, { message: text });
        await database.runQuery('update profiles set name = $1', [text]);
        await database.runQuery('update support_threads set subject = $1', [text]);

        const list = await runAdmin(environment, 'threads', 'list', '--status', 'all');
        const show = await runAdmin(environment, 'threads', 'show', id);

        expect(list.stdout).toContain('One[2J two 😀\n');
        expect(show.stdout).toContain(`Subject: One[2J two 😀\nMember:  One[2J two 😀 <${EMAIL}>\n`);
        expect(show.stdout).toContain('    One[2J\n    two 😀\n');
    });

    test('reply answers the thread', async ({ environment, member }) => {
        const { id } = await createThread(member);

        await runAdmin(environment, 'threads', 'reply', id, 'Fixed in 1.1.');

        const { body } = await member.get(`/support/threads/${id}`);
        expect(body).toMatchObject({ status: 'answered', messages: [{}, { fromStaff: true, body: 'Fixed in 1.1.' }] });
    });

    test('reply e-mails the member', async ({ environment, member, smtp }) => {
        const { id } = await createThread(member);

        await runAdmin(environment, 'threads', 'reply', id, 'Fixed in 1.1.');

        expect(smtp.mails.at(-1)).toEqual({
            recipients: [EMAIL],
            subject: `Re: ${NEW_THREAD.subject}`,
            text: expect.stringContaining('Fixed in 1.1.'),
        });
    });

    test.for([['- try this'], ['-h is the flag'], ['--thanks'], ['--', '- try this']])(
        'reply sends a body that starts with a hyphen: %s',
        async (bodyArguments, { environment, member }) => {
            const { id } = await createThread(member);

            await runAdmin(environment, 'threads', 'reply', id, ...bodyArguments);

            const { body } = await member.get(`/support/threads/${id}`);
            expect(body.messages).toMatchObject([{}, { body: bodyArguments.at(-1) }]);
        },
    );

    test('reply reads the body from standard input', async ({ environment, member }) => {
        const { id } = await createThread(member);

        const { child, result } = spawnEntryPoint('admin', environment, ['threads', 'reply', id, '-']);
        child.stdin.end('Hello,\n\nit is fixed.\n');
        await result;

        const { body } = await member.get(`/support/threads/${id}`);
        expect(body.messages[1].body).toBe('Hello,\n\nit is fixed.');
    });

    test('a line break in a stored subject adds no e-mail header', async ({ environment, member, smtp, database }) => {
        const { id } = await createThread(member);
        await database.runQuery('update support_threads set subject = $1', ['Hello\r\nBcc: ben@example.com']);

        await runAdmin(environment, 'threads', 'reply', id, 'Hello');

        expect(smtp.mails.at(-1)).toMatchObject({ recipients: [EMAIL], subject: 'Re: Hello Bcc: ben@example.com' });
    });

    test('reply saves the message and says so when SMTP is down', async ({ environment, member, smtp }) => {
        const { id } = await createThread(member);
        const proxy = await startTcpProxy(smtp.url);
        proxy.stop();

        const result = await runAdmin({ ...environment, SMTP_URL: proxy.url }, 'threads', 'reply', id, 'Hello');

        expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('The reply is saved') });
        expect((await member.get(`/support/threads/${id}`)).body.messages).toHaveLength(2);
    });

    test('close sets the status to closed', async ({ environment, member }) => {
        const { id } = await createThread(member);

        await runAdmin(environment, 'threads', 'close', id);

        expect((await member.get(`/support/threads/${id}`)).body.status).toBe('closed');
    });
});

describe('roadmap', () => {
    test('add publishes a planned item and prints its id', async ({ environment, api }) => {
        const { stdout } = await runAdmin(environment, 'roadmap', 'add', 'Widget', 'Minutes on the home screen.');

        const { body } = await api.guest.get('/roadmap');
        expect(body.items).toMatchObject([
            { id: stdout.trim(), title: 'Widget', description: 'Minutes on the home screen.', status: 'planned' },
        ]);
    });

    test('add accepts a description that starts with a hyphen, followed by an option', async ({ environment, api }) => {
        await runAdmin(environment, 'roadmap', 'add', 'Widget', '- minutes', '--status', 'done');

        expect((await api.guest.get('/roadmap')).body.items).toMatchObject([
            { description: '- minutes', status: 'done' },
        ]);
    });

    test('set-status changes the status that list shows', async ({ environment, database }) => {
        const itemId = await insertRoadmapItem(database, 'Widget', 'planned');

        await runAdmin(environment, 'roadmap', 'set-status', itemId, 'done');

        const { stdout } = await runAdmin(environment, 'roadmap', 'list');
        expect(stdout).toMatch(new RegExp(`${itemId} +done +0 +Widget`));
    });
});

test('accounts delete removes the account, whatever the case of the address', async ({ environment, member }) => {
    const { exitCode } = await runAdmin(environment, 'accounts', 'delete', ' Ana@Example.COM ');

    expect(exitCode).toBe(0);
    await member.get('/me').expect(401);
});

test.for([
    { command: ['threads', 'show', '7'], message: 'Invalid <id>: This isn’t a valid ID.' },
    { command: ['threads', 'close', UNKNOWN_ID], message: 'We couldn’t find that conversation.' },
    { command: ['roadmap', 'add', 'A', 'Text'], message: 'Invalid <title>: Use at least 3 characters.' },
    { command: ['roadmap', 'set-status', UNKNOWN_ID, 'done'], message: 'That item isn’t on the roadmap.' },
    { command: ['accounts', 'delete', '-a@example.com'], message: 'No account has the e-mail address -a@example.com.' },
    { command: ['accounts', 'delete', EMAIL], message: `No account has the e-mail address ${EMAIL}.` },
])('a command fails with $message', async ({ command, message }, { environment }) => {
    expect(await runAdmin(environment, ...command)).toEqual({ exitCode: 1, stdout: '', stderr: `${message}\n` });
});
