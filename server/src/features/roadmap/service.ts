import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../database/connection.js';
import { isForeignKeyViolation } from '../../database/errors.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { roadmapItems, votes } from '../../database/tables.js';
import { ApiError } from '../../errors.js';
import type { RoadmapItem, RoadmapStatus } from './schemas.js';

type NewRoadmapItem = Pick<RoadmapItem, 'title' | 'description' | 'status'>;

class ItemNotFoundError extends ApiError {
    constructor() {
        super('not_found', t => t('roadmap.itemNotFound'));
    }
}

/** For a query that joins the member's votes. */
const itemColumns = {
    id: roadmapItems.id,
    title: roadmapItems.title,
    description: roadmapItems.description,
    status: roadmapItems.status,
    voteCount: roadmapItems.voteCount,
    hasVoted: isNotNull(votes.userId).mapWith(Boolean),
};

const statusOrder = sql`case ${roadmapItems.status} when 'in_progress' then 0 when 'planned' then 1 else 2 end`;

const getItemsQuery = definePreparedQuery(database =>
    database
        .select(itemColumns)
        .from(roadmapItems)
        .leftJoin(votes, and(eq(votes.itemId, roadmapItems.id), eq(votes.userId, sql.placeholder('userId'))))
        .orderBy(statusOrder, desc(roadmapItems.voteCount), roadmapItems.createdAt)
        .prepare('list_roadmap_items'),
);

/** `userId` is null for a signed-out visitor. */
export function listItems(database: Database, userId: string | null): Promise<RoadmapItem[]> {
    return getItemsQuery(database).execute({ userId });
}

async function getItem(database: Database, userId: string, itemId: string): Promise<RoadmapItem> {
    const [item] = await database
        .select(itemColumns)
        .from(roadmapItems)
        .leftJoin(votes, and(eq(votes.itemId, roadmapItems.id), eq(votes.userId, userId)))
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
