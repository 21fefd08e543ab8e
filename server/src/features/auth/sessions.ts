import { randomBytes } from 'node:crypto';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Database, QueryRunner } from '../../database/connection.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { sessions } from '../../database/tables.js';
import { computeSha256 } from '../../hashing.js';

const SESSION_LIFETIME_DAYS = 90;
const TOKEN_BYTE_COUNT = 32;

export interface Session {
    userId: string;
    tokenHash: Buffer;
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(runner: QueryRunner, userId: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await runner.insert(sessions).values({
        tokenHash: computeSha256(token),
        userId,
        expiresAt: sql`now() + make_interval(days => ${SESSION_LIFETIME_DAYS})`,
    });
    return token;
}

const sessionCondition = and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, sql`now()`));

/** A subquery for the member whose session matches the `tokenHash` placeholder. It is null if none does. */
export const sessionUserId = sql`(select ${sessions.userId} from ${sessions} where ${sessionCondition})`;

const getSessionQuery = definePreparedQuery(database =>
    database
        .select({ userId: sessions.userId, tokenHash: sessions.tokenHash })
        .from(sessions)
        .where(sessionCondition)
        .prepare('find_session'),
);

export async function findSession(database: Database, tokenHash: Buffer): Promise<Session | undefined> {
    const [session] = await getSessionQuery(database).execute({ tokenHash });
    return session;
}

export async function deleteSession(database: Database, session: Session): Promise<void> {
    await database.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
}
