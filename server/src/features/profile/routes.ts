import { defineRoute, type Route } from '../../http/route.js';
import { memberAccess } from '../auth/access.js';
import { profileSchema, profileUpdateSchema } from './schemas.js';
import { deleteAccount, getProfile, updateName } from './service.js';

export const profileRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'getProfile',
            summary: 'Get the profile',
            method: 'get',
            path: '/me',
            access: memberAccess,
            request: {},
            response: { status: 200, schema: profileSchema },
        },
        ({ session }, { database }) => getProfile(database, session.userId),
    ),
    defineRoute(
        {
            operationId: 'updateProfile',
            summary: 'Change the name',
            method: 'patch',
            path: '/me',
            access: memberAccess,
            request: { body: profileUpdateSchema },
            response: { status: 200, schema: profileSchema },
        },
        ({ session, body }, { database }) => updateName(database, session.userId, body.name),
    ),
    defineRoute(
        {
            operationId: 'deleteAccount',
            summary: 'Delete the profile with its avatar, sessions, codes, votes and threads',
            method: 'delete',
            path: '/me',
            access: memberAccess,
            request: {},
            response: { status: 204 },
        },
        async ({ session }, { database }) => {
            const { email } = await getProfile(database, session.userId);
            await deleteAccount(database, email);
        },
    ),
];
