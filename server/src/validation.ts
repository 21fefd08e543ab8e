import type { z } from 'zod';
import { ApiError, type FieldMessages } from './errors.js';
import type { Message, MessageKey } from './i18n.js';

/** Options for a Zod check: its issue carries `key` as the message, and ends the validation of its field. */
export function failWithMessage(key: MessageKey): { error: MessageKey; abort: true } {
    return { error: key, abort: true };
}

/** The limit of a length check becomes the `count` of its message. */
export function getIssueMessage(issue: z.core.$ZodIssue): Message {
    const key = issue.message as MessageKey;
    switch (issue.code) {
        case 'too_small':
            return t => t(key, { count: Number(issue.minimum) });
        case 'too_big':
            return t => t(key, { count: Number(issue.maximum) });
        default:
            return t => t(key);
    }
}

/** Throws a `validation_failed` error with a message for each invalid field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
    const result = schema.safeParse(input, { error: (): MessageKey => 'fields.invalid' });
    if (result.success) {
        return result.data;
    }
    const fieldMessages: FieldMessages = {};
    for (const issue of result.error.issues) {
        fieldMessages[String(issue.path.at(-1))] ??= getIssueMessage(issue);
    }
    throw new ApiError('validation_failed', t => t('errors.validationFailed'), { fieldMessages });
}
