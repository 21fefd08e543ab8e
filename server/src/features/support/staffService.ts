import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import { runTransaction, type Database } from '../../database/connection.js';
import { profiles, supportThreads } from '../../database/tables.js';
import { getTranslator } from '../../i18n.js';
import type { Mailer, MailStatus } from '../../mailer.js';
import { ThreadNotFoundError } from './errors.js';
import { appendMessage, listMessages } from './messages.js';
import type { SupportStatus, SupportThread, SupportThreadDetail } from './schemas.js';

const MAIL_TIMEOUT_MS = 30_000;

interface StaffThread extends SupportThread {
    memberName: string;
    memberEmail: string;
    memberLanguage: string;
}

function selectThreads(database: Database, condition: SQL | undefined): Promise<StaffThread[]> {
    return database
        .select({
            ...getTableColumns(supportThreads),
            memberName: profiles.name,
            memberEmail: profiles.email,
            memberLanguage: profiles.language,
        })
        .from(supportThreads)
        .innerJoin(profiles, eq(profiles.id, supportThreads.userId))
        .where(condition)
        .orderBy(supportThreads.lastMessageAt);
}

export function listStaffThreads(database: Database, status: SupportStatus | 'all'): Promise<StaffThread[]> {
    return selectThreads(database, status === 'all' ? undefined : eq(supportThreads.status, status));
}

export async function getStaffThread(database: Database, threadId: string): Promise<StaffThread & SupportThreadDetail> {
    const [thread] = await selectThreads(database, eq(supportThreads.id, threadId));
    if (!thread) {
        throw new ThreadNotFoundError();
    }
    return { ...thread, messages: await listMessages(database, threadId) };
}

export async function sendStaffReply(
    database: Database,
    mailer: Mailer,
    threadId: string,
    body: string,
): Promise<MailStatus> {
    const thread = await getStaffThread(database, threadId);
    await runTransaction(database, transaction => appendMessage(transaction, { threadId, fromStaff: true, body }));
    const t = getTranslator(thread.memberLanguage);
    const mail = {
        to: thread.memberEmail,
        subject: `Re: ${thread.subject}`,
        text: `${body}\n\n${t('mail.supportFooter')}`,
    };
    try {
        return await mailer.sendMail(mail, AbortSignal.timeout(MAIL_TIMEOUT_MS));
    } catch (cause) {
        throw new Error(`The reply is saved and shows in the app, but the e-mail failed. ${String(cause)}`, { cause });
    }
}

export async function closeThread(database: Database, threadId: string): Promise<void> {
    const { rowCount } = await database
        .update(supportThreads)
        .set({ status: 'closed' })
        .where(eq(supportThreads.id, threadId));
    if (rowCount === 0) {
        throw new ThreadNotFoundError();
    }
}
