import { z } from 'zod';
import { supportStatus } from '../../database/tables.js';
import { createSingleLineSchema, createTextSchema } from '../../textSchema.js';

const MAX_MESSAGE_LENGTH = 2_000;

export const supportStatusSchema = z.enum(supportStatus.enumValues).meta({ id: 'SupportStatus' });

export const messageSchema = z
    .object({ id: z.guid(), fromStaff: z.boolean(), body: z.string(), createdAt: z.date() })
    .meta({ id: 'SupportMessage' });

const threadSchema = z
    .object({
        id: z.guid(),
        subject: z.string(),
        status: supportStatusSchema,
        createdAt: z.date(),
        lastMessageAt: z.date(),
    })
    .meta({ id: 'SupportThread' });

export const threadDetailSchema = threadSchema
    .extend({ messages: z.array(messageSchema).describe('Oldest first.') })
    .meta({ id: 'SupportThreadDetail' });

export const threadListSchema = z
    .object({ threads: z.array(threadSchema).describe('Latest lastMessageAt first.') })
    .meta({ id: 'SupportThreadList' });

export const newThreadSchema = z
    .object({ subject: createSingleLineSchema(3, 80), message: createTextSchema(10, MAX_MESSAGE_LENGTH) })
    .meta({ id: 'NewSupportThread' });

export const newMessageSchema = z
    .object({ body: createTextSchema(1, MAX_MESSAGE_LENGTH) })
    .meta({ id: 'NewSupportMessage' });

export const idempotencyHeadersSchema = z.object({
    'idempotency-key': createTextSchema(1, 255)
        .optional()
        .describe(
            'A retry with the same key and text creates no duplicate. Changed text needs a new key, or gets a 409.',
        ),
});

export type SupportStatus = z.output<typeof supportStatusSchema>;
export type SupportMessage = z.output<typeof messageSchema>;
export type SupportThread = z.output<typeof threadSchema>;
export type SupportThreadDetail = z.output<typeof threadDetailSchema>;
