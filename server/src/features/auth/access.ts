import type { Request } from 'express';
import type { AppContext } from '../../context.js';
import { UnauthorizedError } from '../../errors.js';
import type { AccessPolicy } from '../../http/route.js';
import { findSession, type Session } from './sessions.js';

function readToken(request: Request): string | undefined {
    return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

async function requireSession(request: Request, { database }: AppContext): Promise<Session> {
    const token = readToken(request);
    const session = token && (await findSession(database, token));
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

/** Admits a request without a token. An invalid token is refused, so that the app learns that its session ended. */
export const optionalMemberAccess: AccessPolicy<Session | undefined> = {
    security: [{}, { bearerToken: [] }],
    errorCodes: ['unauthorized'],
    resolveSession: async (request, context) => (readToken(request) ? requireSession(request, context) : undefined),
};
