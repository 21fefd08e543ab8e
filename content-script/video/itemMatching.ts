import type { ItemRule } from '../../src/filters/videoRuleSchema';
import { getJsonValue, isJsonObject } from '../shared/responses/jsonPaths';

/** Whether `isMatch` accepts a field of `root` at any depth. */
export function hasNestedField(root: unknown, isMatch: (key: string, value: unknown) => boolean): boolean {
    return (
        isJsonObject(root) &&
        Object.entries(root).some(([key, value]) => isMatch(key, value) || hasNestedField(value, isMatch))
    );
}

function hasUrlWithPrefix(root: unknown, prefixes: string[]): boolean {
    return hasNestedField(
        root,
        (key, value) => key === 'url' && typeof value === 'string' && prefixes.some(prefix => value.startsWith(prefix)),
    );
}

export function matchesItemRule(renderer: unknown, { paths, suffixes, urlPrefixes }: ItemRule): boolean {
    const values = paths?.map(path => getJsonValue(renderer, path)) ?? [renderer];
    return values.some(value => {
        if (suffixes) {
            return typeof value === 'string' && suffixes.some(suffix => value.endsWith(suffix));
        }
        return urlPrefixes ? hasUrlWithPrefix(value, urlPrefixes) : Boolean(value);
    });
}
