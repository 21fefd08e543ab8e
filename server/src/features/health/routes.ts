import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.js';
import { publicAccess } from '../auth/access.js';

export const healthRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'getHealth',
            summary: 'Check that the server can query its database',
            method: 'get',
            path: '/health',
            access: publicAccess,
            request: {},
            response: { status: 200, schema: z.object({ status: z.literal('ok') }) },
        },
        async (_input, { database }) => {
            await database.execute(sql`select 1`);
            return { status: 'ok' as const };
        },
    ),
];
