import sharp from 'sharp';
import type { TemporaryDatabase } from './temporaryDatabase.js';

export async function insertRoadmapItem(database: TemporaryDatabase, title = 'Widget', status = 'planned') {
    const [item] = await database.runQuery(
        `insert into roadmap_items (title, description, status) values ($1, 'A description', $2) returning id`,
        [title, status],
    );
    return item?.id;
}

export async function countRows(database: TemporaryDatabase, tableName: string) {
    return (await database.runQuery(`select from ${tableName}`)).length;
}

export function createImage(width = 600, height = 400, background = 'red') {
    return sharp({ create: { width, height, channels: 3, background } });
}
