import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { failWithMessage } from '../../validation.js';
import { verifyRequestSchema } from '../auth/schemas.js';

const CONFIRMATION_WORD = 'DELETE';

const textFieldSchema = z.string().catch('');

/** The form as it was submitted, to show it again. `action` is the value of the button that was pressed. */
export const formValuesSchema = z.object({
    action: z.enum(['sendCode', 'resendCode', 'enterCode', 'delete']).catch('sendCode'),
    email: textFieldSchema,
    code: textFieldSchema,
    confirmation: textFieldSchema,
    idempotencyKey: z.guid().catch(() => randomUUID()),
});

export const deletionRequestSchema = verifyRequestSchema.extend({
    confirmation: z
        .string()
        .refine(word => word.trim().toUpperCase() === CONFIRMATION_WORD, failWithMessage('fields.missingConfirmation')),
});

export type FormValues = z.output<typeof formValuesSchema>;
