import { eq, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../database/connection.js';
import { supportMessages, supportThreads } from '../../database/tables.js';
import { ThreadNotFoundError } from './errors.js';
import type { SupportMessage } from './schemas.js';

interface NewMessage {
    threadId: string;
    fromStaff: boolean;
    body: string;
    idempotencyKey?: string;
}

export function listMessages(database: Database, threadId: string): Promise<SupportMessage[]> {
    return database
        .select()
        .from(supportMessages)
        .where(eq(supportMessages.threadId, threadId))
        .orderBy(supportMessages.createdAt);
}

/** Adds a message and updates its thread's status. Returns undefined if the thread already has `idempotencyKey`. */
export async function appendMessage(
    transaction: Transaction,
    newMessage: NewMessage,
): Promise<SupportMessage | undefined> {
    const threadCondition = eq(supportThreads.id, newMessage.threadId);
    // The lock orders concurrent replies, so that the status always follows from the latest message.
    const [thread] = await transaction.select().from(supportThreads).where(threadCondition).for('update');
    if (!thread) {
        throw new ThreadNotFoundError();
    }
    const [message] = await transaction
        .insert(supportMessages)
        .values({ ...newMessage, createdAt: sql`clock_timestamp()` })
        .onConflictDoNothing()
        .returning();
    if (message) {
        await transaction
            .update(supportThreads)
            .set({ status: message.fromStaff ? 'answered' : 'open', lastMessageAt: message.createdAt })
            .where(threadCondition);
    }
    return message;
}
