import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/connection.js';
import { avatars } from '../../database/tables.js';
import { ApiError } from '../../errors.js';
import { encodeAvatar } from './image.js';

export async function setAvatar(database: Database, userId: string, upload: Buffer): Promise<void> {
    const values = { image: await encodeAvatar(upload), version: randomUUID() };
    await database
        .insert(avatars)
        .values({ userId, ...values })
        .onConflictDoUpdate({ target: avatars.userId, set: values });
}

export async function getAvatarImage(database: Database, userId: string): Promise<Buffer> {
    const [avatar] = await database.select({ image: avatars.image }).from(avatars).where(eq(avatars.userId, userId));
    if (!avatar) {
        throw new ApiError('not_found', t => t('avatar.notFound'));
    }
    return avatar.image;
}

export async function deleteAvatar(database: Database, userId: string): Promise<void> {
    await database.delete(avatars).where(eq(avatars.userId, userId));
}
