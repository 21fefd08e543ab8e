import { type RuleIdentity, selectActiveRules } from '../../../src/filters/activeRules';
import { getJsonValue, isJsonObject } from '../../../src/filters/jsonPaths';
import { runIsolated, setFailing } from '../../shared/health';
import { interceptJsonParsers } from '../../shared/jsonHooks';
import type { PhotoConfig } from '../config';
import { recordDeliveredItems } from '../feed/deliveredItems';
import { setFeedFailing } from '../feed/feedHealth';
import { createFeedLoader } from '../feed/feedLoader';
import { isCursorResponse, trackCursorRequests } from './cursorRequests';
import { pruneFeedPage } from './feedPage';

/** Returns the objects that have `key`. The inline first page is nested in `__bbox` objects at a depth that varies. */
function findOwners(value: unknown, key: string): unknown[] {
    if (!isJsonObject(value)) {
        return [];
    }
    return getJsonValue(value, key) ? [value] : Object.values(value).flatMap(child => findOwners(child, key));
}

/** Returns what each owner of the first key of `path` has at `path`. */
function findValues(value: unknown, text: string | undefined, path: string): unknown[] {
    const [key = ''] = path.split('.');
    return text?.includes(key) === false ? [] : findOwners(value, key).map(owner => getJsonValue(owner, path));
}

function emptyList(rule: RuleIdentity, list: unknown): void {
    const isList = Array.isArray(list);
    setFailing(rule, !isList && list !== null);
    if (isList) {
        list.length = 0;
    }
}

/** Drops filtered items from the site's JSON before they render. Other responses cost one substring search per key. */
export function startResponsePruning(config: PhotoConfig): void {
    const { rules, switches } = config;
    const listRules = selectActiveRules(rules.listRules, switches);
    const handleFeedPage = createFeedLoader(config);

    trackCursorRequests();
    interceptJsonParsers((value, text) => {
        for (const rule of listRules) {
            runIsolated(rule, () => findValues(value, text, rule.path).forEach(list => emptyList(rule, list)));
        }
        for (const connection of findValues(value, text, rules.feed.connectionPath)) {
            const isFirstPage = !isCursorResponse(text);
            const items = pruneFeedPage(connection, isFirstPage, config);
            setFeedFailing('schema', switches, !items);
            if (items) {
                // Only a first page can render a filtered item.
                recordDeliveredItems(
                    items.filter(item => isFirstPage || !item.ruleId),
                    switches,
                );
                handleFeedPage(items, getJsonValue(connection, 'page_info'), isFirstPage);
            }
        }
    });
}
