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

/** Returns the string, number or boolean at `path` as a string, and null for any other value. */
export function getJsonString(root: unknown, path: string): string | null {
    const value = getJsonValue(root, path);
    return value === undefined || typeof value === 'object' ? null : String(value);
}

export function hasJsonValue(root: unknown, path: string, expectedValues: string[]): boolean {
    const value = getJsonString(root, path);
    return value !== null && expectedValues.includes(value);
}
