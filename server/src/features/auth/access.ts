import type { Request } from 'express';
import type { AppContext } from '../../context.js';
import { UnauthorizedError } from '../../errors.js';
import { computeSha256 } from '../../hashing.js';
import type { AccessPolicy } from '../../http/route.js';
import { findSession, type Session } from './sessions.js';

function readTokenHash(request: Request): Buffer | null {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    return token ? computeSha256(token) : null;
}

async function requireSession(request: Request, { database }: AppContext): Promise<Session> {
    const tokenHash = readTokenHash(request);
    const session = tokenHash && (await findSession(database, tokenHash));
    if (!session) {
        throw new UnauthorizedError();
    }
    return session;
}

export const publicAccess: AccessPolicy<undefined> = {
    security: [],
    errorCodes: [],
    resolveSession: () => Promise.resolve(undefined),
};

export const memberAccess: AccessPolicy<Session> = {
    security: [{ bearerToken: [] }],
    errorCodes: ['unauthorized'],
    resolveSession: requireSession,
};

/** Leaves verification of the token to the handler, which can do it within its own query. */
export const optionalTokenAccess: AccessPolicy<{ unverifiedTokenHash: Buffer | null }> = {
    security: [{}, { bearerToken: [] }],
    errorCodes: ['unauthorized'],
    resolveSession: request => Promise.resolve({ unverifiedTokenHash: readTokenHash(request) }),
};
