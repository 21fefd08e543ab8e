import { z } from 'zod';

export function parseArgument<Value>(name: string, schema: z.ZodType<Value>, value: string): Value {
    const result = schema.safeParse(value);
    if (!result.success) {
        throw new Error(`Invalid <${name}>: ${z.flattenError(result.error).formErrors.join(' ')}`);
    }
    return result.data;
}

export function parseId(value: string): string {
    return parseArgument('id', z.guid('Expected a UUID.'), value.trim());
}
