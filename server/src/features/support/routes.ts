import { getLanguage } from '../../http/client.js';
import { idParamsSchema } from '../../http/idParams.js';
import { defineRoute, type Route } from '../../http/route.js';
import { memberAccess } from '../auth/access.js';
import { createReply, createThread, getThreadDetail, listThreads } from './memberService.js';
import {
    idempotencyHeadersSchema,
    messageSchema,
    newMessageSchema,
    newThreadSchema,
    threadDetailSchema,
    threadListSchema,
} from './schemas.js';

export const supportRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'listSupportThreads',
            summary: 'List the threads of the member',
            method: 'get',
            path: '/support/threads',
            access: memberAccess,
            request: {},
            response: { status: 200, schema: threadListSchema },
        },
        async ({ session }, { database }) => ({ threads: await listThreads(database, session.userId) }),
    ),
    defineRoute(
        {
            operationId: 'createSupportThread',
            summary: 'Create a thread with its first message',
            method: 'post',
            path: '/support/threads',
            access: memberAccess,
            request: { headers: idempotencyHeadersSchema, body: newThreadSchema },
            response: { status: 201, schema: threadDetailSchema },
            errorCodes: ['idempotency_conflict', 'rate_limited'],
        },
        ({ session, headers, body, request }, context) =>
            createThread(context, {
                ...body,
                userId: session.userId,
                language: getLanguage(request),
                idempotencyKey: headers['idempotency-key'],
            }),
    ),
    defineRoute(
        {
            operationId: 'getSupportThread',
            summary: 'Get a thread with its messages',
            method: 'get',
            path: '/support/threads/:id',
            access: memberAccess,
            request: { params: idParamsSchema },
            response: { status: 200, schema: threadDetailSchema },
            errorCodes: ['not_found'],
        },
        ({ session, params }, { database }) => getThreadDetail(database, session.userId, params.id),
    ),
    defineRoute(
        {
            operationId: 'createSupportMessage',
            summary: 'Reply to a thread, which sets its status to open',
            method: 'post',
            path: '/support/threads/:id/messages',
            access: memberAccess,
            request: { params: idParamsSchema, headers: idempotencyHeadersSchema, body: newMessageSchema },
            response: { status: 201, schema: messageSchema },
            errorCodes: ['not_found', 'idempotency_conflict', 'rate_limited'],
        },
        ({ session, params, headers, body, request }, context) =>
            createReply(context, {
                ...body,
                userId: session.userId,
                language: getLanguage(request),
                threadId: params.id,
                idempotencyKey: headers['idempotency-key'],
            }),
    ),
];
