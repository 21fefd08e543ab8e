import { and, desc, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { runTransaction, type Database } from '../../database/connection.js';
import { supportMessages, supportThreads } from '../../database/tables.js';
import { IdempotencyConflictError, ThreadNotFoundError } from './errors.js';
import { insertRecordOnce } from './idempotency.js';
import { appendMessage, listMessages } from './messages.js';
import type { SupportMessage, SupportThread, SupportThreadDetail } from './schemas.js';

interface NewThread {
    userId: string;
    subject: string;
    message: string;
    idempotencyKey?: string;
}

interface NewReply {
    userId: string;
    threadId: string;
    body: string;
    idempotencyKey?: string;
}

export function listThreads(database: Database, userId: string): Promise<SupportThread[]> {
    return database
        .select()
        .from(supportThreads)
        .where(eq(supportThreads.userId, userId))
        .orderBy(desc(supportThreads.lastMessageAt));
}

export async function getThreadDetail(
    database: Database,
    userId: string,
    threadId: string,
): Promise<SupportThreadDetail> {
    const thread = await getOwnThread(database, userId, threadId);
    return { ...thread, messages: await listMessages(database, threadId) };
}

export function createThread({ database, rateLimiters }: AppContext, thread: NewThread): Promise<SupportThreadDetail> {
    return insertRecordOnce({
        userId: thread.userId,
        rateLimiter: rateLimiters.hourlyThreadsPerUser,
        findOriginal: () => findOriginalThread(database, thread),
        insertRecord: () => insertThread(database, thread),
    });
}

export async function createReply({ database, rateLimiters }: AppContext, reply: NewReply): Promise<SupportMessage> {
    const { userId, ...message } = reply;
    await getOwnThread(database, userId, reply.threadId);
    return insertRecordOnce({
        userId,
        rateLimiter: rateLimiters.hourlyRepliesPerUser,
        findOriginal: () => findOriginalReply(database, reply),
        insertRecord: () => appendMessage(database, { ...message, fromStaff: false }),
    });
}

async function getOwnThread(database: Database, userId: string, threadId: string): Promise<SupportThread> {
    const [thread] = await database
        .select()
        .from(supportThreads)
        .where(and(eq(supportThreads.id, threadId), eq(supportThreads.userId, userId)));
    if (!thread) {
        throw new ThreadNotFoundError();
    }
    return thread;
}

function insertThread(database: Database, newThread: NewThread): Promise<SupportThreadDetail | undefined> {
    const { message, ...values } = newThread;
    return runTransaction(database, async transaction => {
        const [thread] = await transaction.insert(supportThreads).values(values).onConflictDoNothing().returning();
        if (!thread) {
            return undefined;
        }
        const messages = await transaction
            .insert(supportMessages)
            .values({ threadId: thread.id, fromStaff: false, body: message })
            .returning();
        return { ...thread, messages };
    });
}

async function findOriginalThread(database: Database, retry: NewThread): Promise<SupportThreadDetail | undefined> {
    if (!retry.idempotencyKey) {
        return undefined;
    }
    const [thread] = await database
        .select()
        .from(supportThreads)
        .where(and(eq(supportThreads.userId, retry.userId), eq(supportThreads.idempotencyKey, retry.idempotencyKey)));
    if (!thread) {
        return undefined;
    }
    const messages = await listMessages(database, thread.id);
    if (thread.subject !== retry.subject || messages[0]?.body !== retry.message) {
        throw new IdempotencyConflictError();
    }
    return { ...thread, messages };
}

async function findOriginalReply(database: Database, retry: NewReply): Promise<SupportMessage | undefined> {
    if (!retry.idempotencyKey) {
        return undefined;
    }
    const [message] = await database
        .select()
        .from(supportMessages)
        .where(
            and(eq(supportMessages.threadId, retry.threadId), eq(supportMessages.idempotencyKey, retry.idempotencyKey)),
        );
    if (message && message.body !== retry.body) {
        throw new IdempotencyConflictError();
    }
    return message;
}
