import { text as readText } from 'node:stream/consumers';
import { Command, Option } from 'commander';
import { mailConfigSchema, parseConfig } from '../config.js';
import { newMessageSchema, supportStatusSchema, type SupportStatus } from '../features/support/schemas.js';
import { closeThread, getStaffThread, listStaffThreads, sendStaffReply } from '../features/support/staffService.js';
import { createMailer } from '../mailer.js';
import { parseArgument, parseId } from './arguments.js';
import { runWithDatabase } from './database.js';
import { formatTimestamp, printLines, printTable } from './output.js';

export function createThreadsCommand(): Command {
    const command = new Command('threads').description('read and answer support threads');
    command
        .command('list')
        .description('list threads, the longest waiting first')
        .addOption(new Option('--status <status>').choices([...supportStatusSchema.options, 'all']).default('open'))
        .action(runList);
    command.command('show').description('print a thread').argument('<id>', 'thread ID', parseId).action(runShow);
    command
        .command('reply')
        .description('reply, set the status to answered and e-mail the member')
        .argument('<id>', 'thread ID', parseId)
        .argument('<body>', 'the reply, or - to read it from standard input')
        .allowUnknownOption() // A body can start with a hyphen.
        .action(runReply);
    command.command('close').description('close a thread').argument('<id>', 'thread ID', parseId).action(runClose);
    return command;
}

async function runList({ status }: { status: SupportStatus | 'all' }): Promise<void> {
    const threads = await runWithDatabase(database => listStaffThreads(database, status));
    printTable(
        ['ID', 'STATUS', 'LAST MESSAGE', 'MEMBER', 'SUBJECT'],
        threads.map(thread => [
            thread.id,
            thread.status,
            formatTimestamp(thread.lastMessageAt),
            thread.memberEmail,
            thread.subject,
        ]),
    );
}

async function runShow(threadId: string): Promise<void> {
    const thread = await runWithDatabase(database => getStaffThread(database, threadId));
    printLines([
        `Subject: ${thread.subject}`,
        `Member:  ${thread.memberName} <${thread.memberEmail}>`,
        `Status:  ${thread.status}`,
        ...thread.messages.flatMap(message => [
            '',
            `${message.fromStaff ? 'Staff' : 'Member'}, ${formatTimestamp(message.createdAt)}`,
            // The indentation keeps a body from imitating the heading of another message.
            ...message.body.split('\n').map(line => `    ${line}`),
        ]),
    ]);
}

async function runReply(threadId: string, bodyArgument: string): Promise<void> {
    const { SMTP_URL, MAIL_FROM } = parseConfig(mailConfigSchema, process.env);
    const text = bodyArgument === '-' ? await readText(process.stdin) : bodyArgument;
    const body = parseArgument('body', newMessageSchema.shape.body, text);
    const mailStatus = await runWithDatabase(database =>
        sendStaffReply(database, createMailer(SMTP_URL, MAIL_FROM), threadId, body),
    );
    printLines([
        mailStatus === 'accepted'
            ? 'Saved the reply and e-mailed the member.'
            : 'Saved the reply. The SMTP server received the e-mail and did not acknowledge it.',
    ]);
}

async function runClose(threadId: string): Promise<void> {
    await runWithDatabase(database => closeThread(database, threadId));
    printLines(['Closed the thread.']);
}
