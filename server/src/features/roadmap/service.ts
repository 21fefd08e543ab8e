import { and, eq, sql, type SQL } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../database/connection.js';
import { isForeignKeyViolation } from '../../database/errors.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { roadmapItems, votes } from '../../database/tables.js';
import { ApiError, UnauthorizedError } from '../../errors.js';
import { sessionUserId } from '../auth/sessions.js';
import type { RoadmapItem, RoadmapStatus } from './schemas.js';

type NewRoadmapItem = Pick<RoadmapItem, 'title' | 'description' | 'status'>;

class ItemNotFoundError extends ApiError {
    constructor() {
        super('not_found', 'That item isn’t on the roadmap.');
    }
}

/** PostgreSQL builds the object, because parsing one JSON value is faster in Node than decoding each column. */
function createItemJson(userId: string | SQL): SQL<RoadmapItem> {
    return sql`json_build_object(
        'id', ${roadmapItems.id},
        'title', ${roadmapItems.title},
        'description', ${roadmapItems.description},
        'status', ${roadmapItems.status},
        'voteCount', ${roadmapItems.voteCount},
        'hasVoted', ${roadmapItems.id} in (select ${votes.itemId} from ${votes} where ${eq(votes.userId, userId)})
    )`;
}

const statusOrder = sql`case ${roadmapItems.status} when 'in_progress' then 0 when 'planned' then 1 else 2 end`;
const itemOrder = sql`${statusOrder}, ${roadmapItems.voteCount} desc, ${roadmapItems.createdAt}`;

const getRoadmapQuery = definePreparedQuery(database =>
    database
        .select({
            items: sql<RoadmapItem[]>`coalesce(json_agg(${createItemJson(sessionUserId)} order by ${itemOrder}), '[]')`,
            hasSession: sql<boolean>`${sessionUserId} is not null`,
        })
        .from(roadmapItems)
        .prepare('get_roadmap'),
);

/**
 * `tokenHash` is null for a signed-out visitor. It is verified within the query, which saves a round trip, and an
 * invalid one is refused, so that the app learns that its session has ended.
 */
export async function listItems(database: Database, tokenHash: Buffer | null): Promise<RoadmapItem[]> {
    const { items, hasSession } = getFirstRow(await getRoadmapQuery(database).execute({ tokenHash }));
    if (tokenHash && !hasSession) {
        throw new UnauthorizedError();
    }
    return items;
}

async function getItem(database: Database, userId: string, itemId: string): Promise<RoadmapItem> {
    const [row] = await database
        .select({ item: createItemJson(userId) })
        .from(roadmapItems)
        .where(eq(roadmapItems.id, itemId));
    if (!row) {
        throw new ItemNotFoundError();
    }
    return row.item;
}

export async function addVote(database: Database, userId: string, itemId: string): Promise<RoadmapItem> {
    try {
        await database.insert(votes).values({ userId, itemId }).onConflictDoNothing();
    } catch (error) {
        throw isForeignKeyViolation(error, 'roadmap_items') ? new ItemNotFoundError() : error;
    }
    return getItem(database, userId, itemId);
}

export async function removeVote(database: Database, userId: string, itemId: string): Promise<RoadmapItem> {
    await database.delete(votes).where(and(eq(votes.userId, userId), eq(votes.itemId, itemId)));
    return getItem(database, userId, itemId);
}

/** Returns the id of the new item. */
export async function createItem(database: Database, item: NewRoadmapItem): Promise<string> {
    return getFirstRow(await database.insert(roadmapItems).values(item).returning()).id;
}

export async function setItemStatus(database: Database, itemId: string, status: RoadmapStatus): Promise<void> {
    const { rowCount } = await database.update(roadmapItems).set({ status }).where(eq(roadmapItems.id, itemId));
    if (rowCount === 0) {
        throw new ItemNotFoundError();
    }
}
