import { getLanguage, getNetwork } from '../../http/client.js';
import { defineRoute, type Route } from '../../http/route.js';
import { memberAccess, publicAccess } from './access.js';
import { codeRequestSchema, signInResultSchema, verifyRequestSchema } from './schemas.js';
import { sendCode } from './sendCode.js';
import { deleteSession } from './sessions.js';
import { signIn } from './signIn.js';

export const authRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'requestCode',
            summary: 'Send a sign-in code by e-mail, replacing the previous one from the same network',
            method: 'post',
            path: '/auth/code',
            access: publicAccess,
            request: { body: codeRequestSchema },
            response: { status: 204 },
            errorCodes: ['rate_limited'],
        },
        ({ body, request }, context) =>
            sendCode(context, {
                email: body.email,
                network: getNetwork(request),
                language: getLanguage(request),
                mailTemplate: 'signIn',
            }),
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
            errorCodes: ['invalid_code', 'rate_limited'],
        },
        ({ body, request }, context) =>
            signIn(context, { ...body, network: getNetwork(request) }, getLanguage(request)),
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
