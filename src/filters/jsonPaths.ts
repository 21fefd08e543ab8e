export type JsonObject = Record<string, unknown>;

/** True for arrays too. */
export function isJsonObject(value: unknown): value is JsonObject {
    return typeof value === 'object' && value !== null;
}

/** Follows a dotted path through own properties only, so that rule data never reaches a prototype. */
export function getJsonValue(root: unknown, path: string): unknown {
    let value = root;
    for (const key of path.split('.')) {
        value = isJsonObject(value) && Object.hasOwn(value, key) ? value[key] : undefined;
    }
    return value;
}
