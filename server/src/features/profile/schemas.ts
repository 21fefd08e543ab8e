import { z } from 'zod';
import { createSingleLineSchema } from '../../textSchema.js';

export const MAX_NAME_LENGTH = 50;

export const profileSchema = z
    .object({
        id: z.guid(),
        name: z.string().describe('Initially the part of the e-mail address before the @.'),
        email: z.string(),
        avatarUrl: z
            .string()
            .nullable()
            .describe('A path to append to the API base URL. It needs the bearer token and changes with the picture.'),
        createdAt: z.date(),
    })
    .meta({ id: 'Profile' });

export const profileUpdateSchema = z
    .object({ name: createSingleLineSchema(1, MAX_NAME_LENGTH) })
    .meta({ id: 'ProfileUpdate' });

export type Profile = z.output<typeof profileSchema>;
