import * as v from 'valibot';

type ObjectSchema = v.ObjectSchema<Record<string, v.GenericSchema>, undefined>;

const objectSchema = v.record(v.string(), v.unknown());

function isObjectSchema(schema: v.GenericSchema): schema is ObjectSchema {
    return schema.type === 'object';
}

/**
 * Parses `value` with `schema`. Where that fails, a `v.record` drops its invalid entries, a `v.object` takes its invalid
 * fields from `defaultValue`, and any other schema returns `defaultValue`.
 */
export function recoverValidEntries(schema: v.GenericSchema, value: unknown, defaultValue: unknown): unknown {
    const result = v.safeParse(schema, value);
    if (result.success) {
        return result.output;
    }
    if (!v.is(objectSchema, value) || !v.is(objectSchema, defaultValue)) {
        return defaultValue;
    }
    if (schema.type === 'record') {
        return Object.fromEntries(Object.entries(value).filter(([key, entry]) => v.is(schema, { [key]: entry })));
    }
    if (isObjectSchema(schema)) {
        return Object.fromEntries(
            Object.entries(schema.entries).map(([key, fieldSchema]) => [
                key,
                recoverValidEntries(fieldSchema, value[key], defaultValue[key]),
            ]),
        );
    }
    return defaultValue;
}
