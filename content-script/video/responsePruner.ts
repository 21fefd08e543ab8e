import type { FilterSwitches } from '../../src/filters/settings';
import type { ItemRule, ResponseRules } from '../../src/filters/videoRuleSchema';
import { getJsonValue, isJsonObject, type JsonObject } from '../shared/responses/jsonPaths';
import { selectActiveRules } from '../shared/rules/activeRules';
import { hasNestedField, matchesItemRule } from './itemMatching';
import { hasFinitePlaylist } from './playlists';

/** Beside a finite playlist, these fields name the next video that the user chose, so no rule deletes them. */
const PLAYLIST_KEYS = ['autoplay', 'playlist'];

export interface PrunedResponse {
    response: JsonObject;
    /** The item rules that removed something. */
    matchedRuleIds: Set<string>;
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

function hasAnyKey(value: unknown, keys: string[]): boolean {
    return isJsonObject(value) && keys.some(key => Object.hasOwn(value, key));
}

function deleteField(root: JsonObject, path: string): void {
    const parentKeys = path.split('.');
    const key = parentKeys.pop() ?? '';
    const parent = parentKeys.reduce<unknown>(getJsonValue, root);
    if (isJsonObject(parent) && !(PLAYLIST_KEYS.includes(key) && hasFinitePlaylist(parent))) {
        delete parent[key];
    }
}

/** Deletes `node[key]` and returns true if one of `rules` matches it. */
function applyItemRules(rules: ItemRule[] | undefined, node: JsonObject, key: string, result: PrunedResponse): boolean {
    const matchedRule = rules?.find(
        rule =>
            (!rule.responseKeys || hasAnyKey(result.response, rule.responseKeys)) && matchesItemRule(node[key], rule),
    );
    if (matchedRule) {
        result.matchedRuleIds.add(matchedRule.id);
        delete node[key];
    }
    return matchedRule !== undefined;
}

/** Returns a function that removes filtered items and fields from a response, in place and at any depth. */
export function createResponsePruner(
    rules: ResponseRules,
    switches: FilterSwitches,
): (response: JsonObject) => PrunedResponse {
    const itemRules = selectActiveRules(rules.itemRules, switches);
    const itemRulesByKey = indexByKey(itemRules, rule => rule.keys ?? []);
    const keylessItemRules = itemRules.filter(rule => !rule.keys);
    const fieldPaths = indexPaths(selectActiveRules(rules.fieldRules, switches).flatMap(rule => rule.paths));
    const listPaths = indexPaths(rules.listPaths);
    const leafKeys = new Set(rules.leafKeys);
    const wrapperKeys = new Set(rules.wrapperKeys);
    /** The arrays found at `listPaths`. */
    const feedLists = new WeakSet<unknown[]>();

    function isContinuation(item: unknown): boolean {
        return hasAnyKey(item, rules.continuationKeys);
    }

    function recordFeedList(list: unknown, result: PrunedResponse): void {
        if (list !== undefined) {
            result.hasUnknownSchema ||= !Array.isArray(list);
        }
        if (Array.isArray(list)) {
            feedLists.add(list);
        }
    }

    function pruneList(items: unknown[], isInFeed: boolean, result: PrunedResponse): boolean {
        const keptItems = items.filter(item => !pruneValue(item, isInFeed, result));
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

    /** A renderer that still holds a leaf, such as a video card, is a section of a new kind and not one item. */
    function pruneUnknownRenderer(node: JsonObject, key: string, result: PrunedResponse): boolean {
        const isSection = hasNestedField(node[key], nestedKey => leafKeys.has(nestedKey));
        return !isSection && applyItemRules(keylessItemRules, node, key, result);
    }

    /** Returns true if `node` has lost its content with `node[key]`. */
    function pruneField(node: JsonObject, key: string, isInFeed: boolean, result: PrunedResponse): boolean {
        if (applyItemRules(itemRulesByKey.get(key), node, key, result)) {
            return true;
        }
        fieldPaths.get(key)?.forEach(path => deleteField(node, path));
        listPaths.get(key)?.forEach(path => recordFeedList(getJsonValue(node, path), result));
        if (leafKeys.has(key) || !isJsonObject(node[key])) {
            return false;
        }
        if (wrapperKeys.has(key)) {
            return pruneValue(node[key], isInFeed, result);
        }
        pruneValue(node[key], false, result);
        return isInFeed && pruneUnknownRenderer(node, key, result);
    }

    /**
     * Returns true if `value` is filtered or has lost all its content, so that the list around it removes it.
     * `isInFeed` holds when only `wrapperKeys` lead from one of `feedLists` to `value`.
     */
    function pruneValue(value: unknown, isInFeed: boolean, result: PrunedResponse): boolean {
        if (Array.isArray(value)) {
            return pruneList(value, isInFeed || feedLists.has(value), result);
        }
        let hasLostContent = false;
        if (isJsonObject(value)) {
            for (const key of Object.keys(value)) {
                hasLostContent = pruneField(value, key, isInFeed, result) || hasLostContent;
            }
        }
        return hasLostContent;
    }

    return response => {
        const result: PrunedResponse = { response, matchedRuleIds: new Set(), keptItemCount: 0, hasEmptiedList: false };
        pruneValue(response, false, result);
        return result;
    };
}
