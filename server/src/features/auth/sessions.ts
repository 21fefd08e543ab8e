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

const getSessionQuery = definePreparedQuery(database =>
    database
        .select({ userId: sessions.userId, tokenHash: sessions.tokenHash })
        .from(sessions)
        .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, sql`now()`)))
        .prepare('find_session'),
);

export async function findSession(database: Database, token: string): Promise<Session | undefined> {
    const [session] = await getSessionQuery(database).execute({ tokenHash: computeSha256(token) });
    return session;
}

export async function deleteSession(database: Database, session: Session): Promise<void> {
    await database.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
}
