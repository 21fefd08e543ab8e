import type { z } from 'zod';
import { idParamsSchema } from '../http/idParams.js';
import { DEFAULT_LANGUAGE, getTranslator } from '../i18n.js';
import { getIssueMessage } from '../validation.js';

export function parseArgument<Value>(name: string, schema: z.ZodType<Value>, value: string): Value {
    const result = schema.safeParse(value);
    if (!result.success) {
        const t = getTranslator(DEFAULT_LANGUAGE);
        const [reason] = result.error.issues.map(issue => getIssueMessage(issue)(t));
        throw new Error(`Invalid <${name}>: ${reason}`);
    }
    return result.data;
}

export function parseId(value: string): string {
    return parseArgument('id', idParamsSchema.shape.id, value.trim());
}
