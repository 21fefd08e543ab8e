import { and, eq, ne, type SQL } from 'drizzle-orm';
import { runTransaction, type Database, type QueryRunner, type Transaction } from '../../database/connection.js';
import { avatars, profiles } from '../../database/tables.js';
import { UnauthorizedError } from '../../errors.js';
import { deleteAllCodes } from '../auth/codes.js';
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

export async function getProfile(database: Database, userId: string): Promise<Profile> {
    return requireProfile(await findProfile(database, eq(profiles.id, userId)));
}

export async function hasAccount(database: Database, email: string): Promise<boolean> {
    return (await findProfile(database, eq(profiles.email, email))) !== undefined;
}

export async function getOrCreateProfile(runner: QueryRunner, email: string): Promise<Profile> {
    const name = email.slice(0, Math.min(email.indexOf('@'), MAX_NAME_LENGTH));
    await runner.insert(profiles).values({ email, name }).onConflictDoNothing();
    return requireProfile(await findProfile(runner, eq(profiles.email, email)));
}

export async function updateName(database: Database, userId: string, name: string): Promise<Profile> {
    await database.update(profiles).set({ name }).where(eq(profiles.id, userId));
    return getProfile(database, userId);
}

export async function updateLanguage(runner: QueryRunner, userId: string, language: string): Promise<void> {
    await runner
        .update(profiles)
        .set({ language })
        .where(and(eq(profiles.id, userId), ne(profiles.language, language)));
}

/** Returns false if `email` has no account. */
export function deleteAccount(database: Database, email: string): Promise<boolean> {
    return runTransaction(database, transaction => deleteAccountRows(transaction, email));
}

/** Foreign keys cascade to the avatar, sessions, votes and threads, and a trigger corrects the vote counts. */
export async function deleteAccountRows(transaction: Transaction, email: string): Promise<boolean> {
    // Sign-in also locks the codes before the profile. The reverse order could deadlock with it.
    await deleteAllCodes(transaction, email);
    const { rowCount } = await transaction.delete(profiles).where(eq(profiles.email, email));
    return rowCount === 1;
}
