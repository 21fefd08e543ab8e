import { promisify } from 'node:util';
import multer, { MulterError } from 'multer';
import { z } from 'zod';
import { runTransaction } from '../../database/connection.js';
import { FieldError } from '../../errors.js';
import type { AccessPolicy, BodyFormat } from '../../http/route.js';
import { failWithMessage } from '../../validation.js';
import { memberAccess } from '../auth/access.js';
import type { Session } from '../auth/sessions.js';
import { MAX_SIDE_PIXELS } from './image.js';

const MAX_MEGABYTES = 5;

export const avatarUploadSchema = z
    .object({
        avatar: z.instanceof(Buffer, failWithMessage('fields.missingPicture')).meta({
            type: 'string',
            format: 'binary',
            description: `A JPEG, PNG or WebP file of up to ${MAX_MEGABYTES} MB and ${MAX_SIDE_PIXELS} pixels a side.`,
        }),
    })
    .meta({ id: 'AvatarUpload' });

/** Counts the upload before its body is read, so that one over the rate limit is never buffered. */
export const avatarUploadAccess: AccessPolicy<Session> = {
    security: memberAccess.security,
    errorCodes: [...memberAccess.errorCodes, 'rate_limited'],
    async resolveSession(request, context) {
        const session = await memberAccess.resolveSession(request, context);
        await runTransaction(context.database, transaction =>
            context.rateLimiter.consumePoints(transaction, { hourlyUploadsPerUser: session.userId }),
        );
        return session;
    },
};

const upload = multer({ limits: { fileSize: MAX_MEGABYTES * 1024 * 1024, files: 1, fields: 0 } });
const parseUpload = promisify(upload.single('avatar'));

export const avatarUploadFormat: BodyFormat = {
    mediaType: 'multipart/form-data',
    async readBody(request, response) {
        try {
            await parseUpload(request, response);
        } catch (error) {
            throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
                ? new FieldError('payload_too_large', 'avatar', t =>
                      t('avatar.fileTooLarge', { megabytes: MAX_MEGABYTES }),
                  )
                : new FieldError('malformed_request', 'avatar', t => t('avatar.malformedUpload'));
        }
        return { avatar: request.file?.buffer };
    },
};
