import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../database/connection.js';
import { isForeignKeyViolation } from '../../database/errors.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { roadmapItems, votes } from '../../database/tables.js';
import { ApiError, UnauthorizedError } from '../../errors.js';
import { sessionUserId } from '../auth/sessions.js';
import type { RoadmapItem, RoadmapStatus } from './schemas.js';

export type NewRoadmapItem = Pick<RoadmapItem, 'title' | 'description' | 'status'>;

class ItemNotFoundError extends ApiError {
    constructor() {
        super('not_found', 'That item isn’t on the roadmap.');
    }
}

const itemColumns = {
    id: roadmapItems.id,
    title: roadmapItems.title,
    description: roadmapItems.description,
    status: roadmapItems.status,
    voteCount: roadmapItems.voteCount,
};

const statusOrder = sql`case ${roadmapItems.status} when 'in_progress' then 0 when 'planned' then 1 else 2 end`;

function createHasVotedColumn(userId: string | SQL): SQL<boolean> {
    return sql`${roadmapItems.id} in (select ${votes.itemId} from ${votes} where ${eq(votes.userId, userId)})`;
}

const getItemsQuery = definePreparedQuery(database =>
    database
        .select({
            ...itemColumns,
            hasVoted: createHasVotedColumn(sessionUserId),
            hasSession: sql<boolean>`${sessionUserId} is not null`,
        })
        .from(roadmapItems)
        .orderBy(statusOrder, desc(roadmapItems.voteCount), roadmapItems.createdAt)
        .prepare('list_roadmap_items'),
);

/**
 * `tokenHash` is null for a signed-out visitor. It is verified within the query, which saves a round trip, and an
 * invalid one is refused, so that the app learns that its session has ended.
 */
export async function listItems(database: Database, tokenHash: Buffer | null): Promise<RoadmapItem[]> {
    const items = await getItemsQuery(database).execute({ tokenHash });
    if (tokenHash && items[0]?.hasSession === false) {
        throw new UnauthorizedError();
    }
    return items;
}

async function getItem(database: Database, userId: string, itemId: string): Promise<RoadmapItem> {
    const [item] = await database
        .select({ ...itemColumns, hasVoted: createHasVotedColumn(userId) })
        .from(roadmapItems)
        .where(eq(roadmapItems.id, itemId));
    if (!item) {
        throw new ItemNotFoundError();
    }
    return item;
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
