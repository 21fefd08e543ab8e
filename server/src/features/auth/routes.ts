import { defineRoute, type Route } from '../../http/route.js';
import { memberAccess, publicAccess } from './access.js';
import { codeRequestSchema, signInResultSchema, verifyRequestSchema } from './schemas.js';
import { requestCode, verifyCode } from './service.js';
import { deleteSession } from './sessions.js';

export const authRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'requestCode',
            summary: 'Send a sign-in code by e-mail, replacing the previous one',
            method: 'post',
            path: '/auth/code',
            access: publicAccess,
            request: { body: codeRequestSchema },
            response: { status: 204 },
            errorCodes: ['rate_limited'],
        },
        ({ body, clientIp }, context) => requestCode(context, body.email, clientIp),
    ),
    defineRoute(
        {
            operationId: 'verifyCode',
            summary: 'Exchange a code for a bearer token, creating the profile the first time',
            method: 'post',
            path: '/auth/verify',
            access: publicAccess,
            request: { body: verifyRequestSchema },
            response: { status: 200, schema: signInResultSchema },
            errorCodes: ['invalid_code'],
        },
        ({ body }, context) => verifyCode(context, body.email, body.code),
    ),
    defineRoute(
        {
            operationId: 'deleteSession',
            summary: 'Revoke the bearer token',
            method: 'delete',
            path: '/auth/session',
            access: memberAccess,
            request: {},
            response: { status: 204 },
        },
        ({ session }, { database }) => deleteSession(database, session),
    ),
];
