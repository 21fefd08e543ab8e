import { promisify } from 'node:util';
import multer, { MulterError } from 'multer';
import { z } from 'zod';
import { FieldError } from '../../errors.js';
import type { BodyFormat } from '../../http/route.js';
import { MAX_MEGAPIXELS } from './image.js';

const MAX_MEGABYTES = 5;

export const avatarUploadSchema = z
    .object({
        avatar: z.instanceof(Buffer, { error: 'Choose a picture.' }).meta({
            type: 'string',
            format: 'binary',
            description: `A JPEG, PNG or WebP file of up to ${MAX_MEGABYTES} MB and ${MAX_MEGAPIXELS} megapixels.`,
        }),
    })
    .meta({ id: 'AvatarUpload' });

const upload = multer({ limits: { fileSize: MAX_MEGABYTES * 1024 * 1024, files: 1, fields: 0 } });
const parseUpload = promisify(upload.single('avatar'));

export const avatarUploadFormat: BodyFormat = {
    mediaType: 'multipart/form-data',
    async readBody(request, response) {
        try {
            await parseUpload(request, response);
        } catch (error) {
            throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
                ? new FieldError('payload_too_large', 'avatar', `Choose a picture of up to ${MAX_MEGABYTES} MB.`)
                : new FieldError('malformed_request', 'avatar', 'We couldn’t read that upload. Try again.');
        }
        return { avatar: request.file?.buffer };
    },
};
