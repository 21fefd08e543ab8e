import { eq, type SQL } from 'drizzle-orm';
import { runTransaction, type Database, type QueryRunner } from '../../database/connection.js';
import { avatars, profiles } from '../../database/tables.js';
import { UnauthorizedError } from '../../errors.js';
import { deleteCode } from '../auth/codes.js';
import { MAX_NAME_LENGTH, type Profile } from './schemas.js';

async function findProfile(runner: QueryRunner, condition: SQL): Promise<Profile | undefined> {
    const [row] = await runner
        .select({ profile: profiles, avatarVersion: avatars.version })
        .from(profiles)
        .leftJoin(avatars, eq(avatars.userId, profiles.id))
        .where(condition);
    if (!row) {
        return undefined;
    }
    return { ...row.profile, avatarUrl: row.avatarVersion ? `/me/avatar?version=${row.avatarVersion}` : null };
}

/** A signed-in member's profile is missing only if the account was deleted during the request. */
function requireProfile(profile: Profile | undefined): Profile {
    if (!profile) {
        throw new UnauthorizedError();
    }
    return profile;
}

export function findProfileByEmail(runner: QueryRunner, email: string): Promise<Profile | undefined> {
    return findProfile(runner, eq(profiles.email, email));
}

export async function getProfile(database: Database, userId: string): Promise<Profile> {
    return requireProfile(await findProfile(database, eq(profiles.id, userId)));
}

export async function getOrCreateProfile(runner: QueryRunner, email: string): Promise<Profile> {
    const name = email.slice(0, Math.min(email.indexOf('@'), MAX_NAME_LENGTH));
    await runner.insert(profiles).values({ email, name }).onConflictDoNothing();
    return requireProfile(await findProfileByEmail(runner, email));
}

export async function updateName(database: Database, userId: string, name: string): Promise<Profile> {
    await database.update(profiles).set({ name }).where(eq(profiles.id, userId));
    return getProfile(database, userId);
}

/** Foreign keys cascade to the avatar, sessions, votes and threads, and a trigger corrects the vote counts. */
export async function deleteAccount(database: Database, profile: Profile): Promise<void> {
    await runTransaction(database, async transaction => {
        // Sign-in also locks the code before the profile. The reverse order could deadlock with it.
        await deleteCode(transaction, profile.email);
        await transaction.delete(profiles).where(eq(profiles.id, profile.id));
    });
}
