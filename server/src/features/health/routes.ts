import { z } from 'zod';
import { unwrapQueryError } from '../../database/errors.js';
import { hasPendingMigrations } from '../../database/migrate.js';
import { ApiError } from '../../errors.js';
import { defineRoute, type Route } from '../../http/route.js';
import { publicAccess } from '../auth/access.js';

/** `reason` is for the operator, so it is not translated. */
class UnhealthyError extends ApiError {
    constructor(reason: string, options?: ErrorOptions) {
        super('service_unavailable', () => reason, options);
    }
}

/** The route is public, so it names the error's code and leaves the message, which can name a host, to the log. */
function rejectFailedQuery(cause: unknown): never {
    const { code = 'no response' } = unwrapQueryError(cause) as NodeJS.ErrnoException;
    throw new UnhealthyError(`The database cannot be queried (${code}).`, { cause });
}

export const healthRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'getHealth',
            summary: 'Check that the database is reachable and migrated',
            method: 'get',
            path: '/health',
            access: publicAccess,
            request: {},
            response: { status: 200, schema: z.object({ status: z.literal('ok') }) },
        },
        async (_input, { database }) => {
            if (await hasPendingMigrations(database).catch(rejectFailedQuery)) {
                throw new UnhealthyError('The database is not migrated. Run "npm run migrate".');
            }
            return { status: 'ok' as const };
        },
    ),
];
