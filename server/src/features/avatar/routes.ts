import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.js';
import { memberAccess } from '../auth/access.js';
import { profileSchema } from '../profile/schemas.js';
import { getProfile } from '../profile/service.js';
import { deleteAvatar, getAvatarImage, setAvatar } from './service.js';
import { avatarUploadAccess, avatarUploadFormat, avatarUploadSchema } from './upload.js';

const imageSchema = z.instanceof(Buffer).meta({ type: 'string', format: 'binary' });

export const avatarRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'setAvatar',
            summary: 'Replace the profile picture',
            method: 'put',
            path: '/me/avatar',
            access: avatarUploadAccess,
            request: { body: avatarUploadSchema },
            bodyFormat: avatarUploadFormat,
            response: { status: 200, schema: profileSchema },
        },
        async ({ session, body }, { database }) => {
            await setAvatar(database, session.userId, body.avatar);
            return getProfile(database, session.userId);
        },
    ),
    defineRoute(
        {
            operationId: 'getAvatar',
            summary: 'Get the profile picture',
            method: 'get',
            path: '/me/avatar',
            access: memberAccess,
            request: {},
            response: { status: 200, schema: imageSchema, mediaType: 'image/webp' },
            errorCodes: ['not_found'],
        },
        ({ session }, { database }) => getAvatarImage(database, session.userId),
    ),
    defineRoute(
        {
            operationId: 'deleteAvatar',
            summary: 'Remove the profile picture',
            method: 'delete',
            path: '/me/avatar',
            access: memberAccess,
            request: {},
            response: { status: 200, schema: profileSchema },
        },
        async ({ session }, { database }) => {
            await deleteAvatar(database, session.userId);
            return getProfile(database, session.userId);
        },
    ),
];
