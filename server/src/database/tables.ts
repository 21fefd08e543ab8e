import {
    bigint,
    boolean,
    customType,
    index,
    integer,
    pgEnum,
    pgTable,
    primaryKey,
    text,
    timestamp,
    unique,
    uuid,
    varchar,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

const id = uuid('id').primaryKey().defaultRandom();
const createdAt = timestamp('created_at', { withTimezone: true }).notNull().defaultNow();
const expiresAt = timestamp('expires_at', { withTimezone: true }).notNull();

export const profiles = pgTable('profiles', {
    id,
    email: text('email').notNull().unique(),
    name: text('name').notNull(),
    /** Of the latest sign-in or support message, for e-mails that are sent outside the member's requests. */
    language: text('language').notNull().default('en'),
    createdAt,
});

const userId = uuid('user_id')
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' });

export const avatars = pgTable(
    'avatars',
    { userId, version: uuid('version').notNull(), image: bytea('image').notNull() },
    table => [primaryKey({ columns: [table.userId] })],
);

export const signInCodes = pgTable(
    'sign_in_codes',
    {
        id: bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
        email: text('email').notNull(),
        codeHmac: bytea('code_hmac').notNull(),
        /** Of the address and network that requested the code. Null for a code from before migration 0002. */
        clientHmac: bytea('client_hmac'),
        /** False while the SMTP session is in progress. The code is already valid then. */
        isSent: boolean('is_sent').notNull().default(false),
        expiresAt,
    },
    table => [index().on(table.email)],
);

/** The results of the deletion page, for forms that are submitted again. */
export const deletionResults = pgTable('deletion_results', {
    /** Of the form's e-mail address and idempotency key. */
    requestHmac: bytea('request_hmac').primaryKey(),
    hadAccount: boolean('had_account').notNull(),
    expiresAt,
});

export const sessions = pgTable(
    'sessions',
    { tokenHash: bytea('token_hash').primaryKey(), userId, expiresAt },
    table => [index().on(table.userId), index().on(table.expiresAt)],
);

export const roadmapStatus = pgEnum('roadmap_status', ['planned', 'in_progress', 'done']);

export const roadmapItems = pgTable('roadmap_items', {
    id,
    title: text('title').notNull(),
    description: text('description').notNull(),
    status: roadmapStatus('status').notNull(),
    /** Written only by the triggers in migrations/0001_vote_count_triggers.sql. */
    voteCount: integer('vote_count').notNull().default(0),
    createdAt,
});

export const votes = pgTable(
    'votes',
    {
        userId,
        itemId: uuid('item_id')
            .notNull()
            .references(() => roadmapItems.id, { onDelete: 'cascade' }),
        createdAt,
    },
    table => [primaryKey({ columns: [table.userId, table.itemId] })],
);

export const supportStatus = pgEnum('support_status', ['open', 'answered', 'closed']);

export const supportThreads = pgTable(
    'support_threads',
    {
        id,
        userId,
        subject: text('subject').notNull(),
        status: supportStatus('status').notNull().default('open'),
        idempotencyKey: text('idempotency_key'),
        createdAt,
        lastMessageAt: timestamp('last_message_at', { withTimezone: true }).notNull().defaultNow(),
    },
    table => [unique().on(table.userId, table.idempotencyKey), index().on(table.status, table.lastMessageAt)],
);

export const supportMessages = pgTable(
    'support_messages',
    {
        id,
        threadId: uuid('thread_id')
            .notNull()
            .references(() => supportThreads.id, { onDelete: 'cascade' }),
        fromStaff: boolean('from_staff').notNull(),
        body: text('body').notNull(),
        idempotencyKey: text('idempotency_key'),
        createdAt,
    },
    table => [unique().on(table.threadId, table.idempotencyKey)],
);

/** rate-limiter-flexible requires these columns, in this order. `expire` is in epoch milliseconds. */
export const rateLimits = pgTable('rate_limits', {
    key: varchar('key', { length: 255 }).primaryKey(),
    points: integer('points').notNull().default(0),
    expire: bigint('expire', { mode: 'number' }),
});
