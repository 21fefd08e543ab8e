import { and, desc, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { runTransaction, type Database, type Transaction } from '../../database/connection.js';
import { supportMessages, supportThreads } from '../../database/tables.js';
import { UnauthorizedError } from '../../errors.js';
import { updateLanguage } from '../profile/service.js';
import { IdempotencyConflictError, ThreadNotFoundError } from './errors.js';
import { appendMessage, listMessages } from './messages.js';
import type { SupportMessage, SupportThread, SupportThreadDetail } from './schemas.js';

interface NewThread {
    userId: string;
    language: string;
    subject: string;
    message: string;
    idempotencyKey?: string;
}

interface NewReply {
    userId: string;
    language: string;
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

/** Only the request that inserts the thread counts toward the rate limit, so a retry is never refused. */
export async function createThread(
    { database, rateLimiter }: AppContext,
    newThread: NewThread,
): Promise<SupportThreadDetail> {
    await updateLanguage(database, newThread.userId, newThread.language);
    const insertedThread = await runTransaction(database, async transaction => {
        const thread = await insertThread(transaction, newThread);
        if (thread) {
            await rateLimiter.consumePoints(transaction, { hourlyThreadsPerUser: newThread.userId });
        }
        return thread;
    });
    return insertedThread ?? getOriginalThread(database, newThread);
}

/** Only the request that inserts the reply counts toward the rate limit, so a retry is never refused. */
export async function createReply({ database, rateLimiter }: AppContext, reply: NewReply): Promise<SupportMessage> {
    const { userId, language, ...values } = reply;
    await getOwnThread(database, userId, reply.threadId);
    await updateLanguage(database, userId, language);
    const insertedMessage = await runTransaction(database, async transaction => {
        const message = await appendMessage(transaction, { ...values, fromStaff: false });
        if (message) {
            await rateLimiter.consumePoints(transaction, { hourlyRepliesPerUser: userId });
        }
        return message;
    });
    return insertedMessage ?? getOriginalReply(database, reply);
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

/** Returns undefined if the member already has a thread with the idempotency key. */
async function insertThread(transaction: Transaction, newThread: NewThread): Promise<SupportThreadDetail | undefined> {
    const { userId, subject, message, idempotencyKey } = newThread;
    const [thread] = await transaction
        .insert(supportThreads)
        .values({ userId, subject, idempotencyKey })
        .onConflictDoNothing()
        .returning();
    if (!thread) {
        return undefined;
    }
    const messages = await transaction
        .insert(supportMessages)
        .values({ threadId: thread.id, fromStaff: false, body: message })
        .returning();
    return { ...thread, messages };
}

/** The row that an insert conflicted with is missing only if the account was deleted during the request. */
function requireOriginal<Row>([original]: Row[]): Row {
    if (!original) {
        throw new UnauthorizedError();
    }
    return original;
}

async function getOriginalThread(database: Database, retry: NewThread): Promise<SupportThreadDetail> {
    const { userId, idempotencyKey = '' } = retry;
    const thread = requireOriginal(
        await database
            .select()
            .from(supportThreads)
            .where(and(eq(supportThreads.userId, userId), eq(supportThreads.idempotencyKey, idempotencyKey))),
    );
    const messages = await listMessages(database, thread.id);
    if (thread.subject !== retry.subject || messages[0]?.body !== retry.message) {
        throw new IdempotencyConflictError();
    }
    return { ...thread, messages };
}

async function getOriginalReply(database: Database, retry: NewReply): Promise<SupportMessage> {
    const { threadId, idempotencyKey = '' } = retry;
    const message = requireOriginal(
        await database
            .select()
            .from(supportMessages)
            .where(and(eq(supportMessages.threadId, threadId), eq(supportMessages.idempotencyKey, idempotencyKey))),
    );
    if (message.body !== retry.body) {
        throw new IdempotencyConflictError();
    }
    return message;
}
