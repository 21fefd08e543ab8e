import type { Request } from 'express';
import type { AppContext } from '../../context.js';
import { UnauthorizedError } from '../../errors.js';
import type { AccessPolicy } from '../../http/route.js';
import { findSession, type Session } from './sessions.js';

async function requireSession(request: Request, { database }: AppContext): Promise<Session> {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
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

/** A token is optional, but an invalid one is refused, so that the app learns that its session has ended. */
export const optionalMemberAccess: AccessPolicy<Session | undefined> = {
    security: [{}, { bearerToken: [] }],
    errorCodes: ['unauthorized'],
    resolveSession: async (request, context) =>
        request.headers.authorization ? await requireSession(request, context) : undefined,
};
