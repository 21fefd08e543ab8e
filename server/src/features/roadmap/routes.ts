import { idParamsSchema } from '../../http/idParams.js';
import { defineRoute, type Route } from '../../http/route.js';
import { memberAccess, optionalMemberAccess } from '../auth/access.js';
import { roadmapItemSchema, roadmapSchema } from './schemas.js';
import { addVote, listItems, removeVote } from './service.js';

export const roadmapRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'getRoadmap',
            summary: 'List the roadmap items',
            method: 'get',
            path: '/roadmap',
            access: optionalMemberAccess,
            request: {},
            response: { status: 200, schema: roadmapSchema },
        },
        async ({ session }, { database }) => ({ items: await listItems(database, session?.userId ?? null) }),
    ),
    defineRoute(
        {
            operationId: 'addVote',
            summary: 'Vote for an item (idempotent)',
            method: 'put',
            path: '/roadmap/:id/vote',
            access: memberAccess,
            request: { params: idParamsSchema },
            response: { status: 200, schema: roadmapItemSchema },
            errorCodes: ['not_found'],
        },
        ({ session, params }, { database }) => addVote(database, session.userId, params.id),
    ),
    defineRoute(
        {
            operationId: 'removeVote',
            summary: 'Remove the vote for an item (idempotent)',
            method: 'delete',
            path: '/roadmap/:id/vote',
            access: memberAccess,
            request: { params: idParamsSchema },
            response: { status: 200, schema: roadmapItemSchema },
            errorCodes: ['not_found'],
        },
        ({ session, params }, { database }) => removeVote(database, session.userId, params.id),
    ),
];
