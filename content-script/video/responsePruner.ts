import type { FilterSwitches } from '../../src/filters/settings';
import type { ItemRule, ResponseRules } from '../../src/filters/videoRuleSchema';
import { getJsonValue, isJsonObject, type JsonObject } from '../shared/responses/jsonPaths';
import { selectActiveRules } from '../shared/rules/activeRules';

export interface PruneResult {
    /** The items left in all lists, which is an upper bound on the cards that the response can render. */
    keptItemCount: number;
    /** Whether any list lost all its items, or all but its continuation. */
    hasEmptiedList: boolean;
    /** Whether a paginated list was left with only its continuation. Undefined if the response has no such list. */
    isPageEmptied?: boolean;
    /** Whether a known list is not an array. Undefined if the response has no known list. */
    hasUnknownSchema?: boolean;
}

/** Indexes `entries` by JSON key, so that a key without a rule costs one lookup however many rules there are. */
function indexByKey<Entry>(entries: Entry[], getKeys: (entry: Entry) => string[]): Map<string, Entry[]> {
    const index = new Map<string, Entry[]>();
    for (const entry of entries) {
        getKeys(entry).forEach(key => index.set(key, [...(index.get(key) ?? []), entry]));
    }
    return index;
}

function indexPaths(paths: string[]): Map<string, string[]> {
    return indexByKey(paths, path => path.split('.', 1));
}

function matchesItemRule(renderer: unknown, { paths, suffixes }: ItemRule): boolean {
    const values = paths?.map(path => getJsonValue(renderer, path)) ?? [renderer];
    return values.some(value =>
        suffixes ? typeof value === 'string' && suffixes.some(suffix => value.endsWith(suffix)) : Boolean(value),
    );
}

function deleteField(root: JsonObject, path: string): void {
    const parentKeys = path.split('.');
    const key = parentKeys.pop() ?? '';
    const parent = parentKeys.reduce<unknown>(getJsonValue, root);
    // Beside a playlist, `autoplay` names the playlist's next video, which the user chose.
    if (isJsonObject(parent) && !(key === 'autoplay' && 'playlist' in parent)) {
        delete parent[key];
    }
}

/** Returns a function that removes filtered items and fields from a response, in place and at any depth. */
export function createResponsePruner(
    rules: ResponseRules,
    switches: FilterSwitches,
): (response: JsonObject) => PruneResult {
    const itemRules = indexByKey(selectActiveRules(rules.itemRules, switches), rule => rule.keys);
    const fieldPaths = indexPaths(selectActiveRules(rules.fieldRules, switches).flatMap(rule => rule.paths));
    const listPaths = indexPaths(rules.listPaths);
    const leafKeys = new Set(rules.leafKeys);

    function isContinuation(item: unknown): boolean {
        return isJsonObject(item) && rules.continuationKeys.some(key => Object.hasOwn(item, key));
    }

    function pruneList(items: unknown[], result: PruneResult): boolean {
        const keptItems = items.filter(item => !pruneValue(item, result));
        const hasLostItems = keptItems.length < items.length;
        const isEmptied = hasLostItems && keptItems.every(isContinuation);
        if (hasLostItems) {
            items.splice(0, items.length, ...keptItems);
        }
        result.keptItemCount += keptItems.length;
        result.hasEmptiedList ||= isEmptied;
        if (isContinuation(keptItems.at(-1))) {
            result.isPageEmptied = isEmptied;
        }
        return isEmptied && keptItems.length === 0;
    }

    function pruneObject(node: JsonObject, result: PruneResult): boolean {
        let hasLostContent = false;
        for (const key of Object.keys(node)) {
            if (itemRules.get(key)?.some(rule => matchesItemRule(node[key], rule))) {
                return true;
            }
            fieldPaths.get(key)?.forEach(path => deleteField(node, path));
            for (const path of listPaths.get(key) ?? []) {
                const list = getJsonValue(node, path);
                if (list !== undefined) {
                    result.hasUnknownSchema ||= !Array.isArray(list);
                }
            }
            if (!leafKeys.has(key) && pruneValue(node[key], result)) {
                hasLostContent ||= rules.wrapperKeys.includes(key);
            }
        }
        return hasLostContent;
    }

    /** Returns true if `value` is filtered or has lost all its content, so that the list around it removes it. */
    function pruneValue(value: unknown, result: PruneResult): boolean {
        return Array.isArray(value) ? pruneList(value, result) : isJsonObject(value) && pruneObject(value, result);
    }

    return response => {
        const result: PruneResult = { keptItemCount: 0, hasEmptiedList: false };
        pruneObject(response, result);
        return result;
    };
}
