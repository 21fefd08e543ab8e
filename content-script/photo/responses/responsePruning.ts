import type { FeedRules } from '../../../src/filters/photoRuleSchema';
import type { EventChannel } from '../../shared/context/eventChannel';
import { interceptJson, type JsonSource } from '../../shared/responses/jsonHook';
import { getJsonValue, isJsonObject } from '../../shared/responses/jsonPaths';
import { type RuleIdentity, selectActiveRules } from '../../shared/rules/activeRules';
import type { PhotoContext } from '../context';
import { trackCursorRequests } from './cursorRequests';
import { type FeedPageEvents, pruneFeedPage } from './feedPage';

/** Searches every depth of `value`, because the inline first page is nested in a varying number of `__bbox` objects. */
function findObjectsWithKey(value: unknown, key: string): unknown[] {
    if (!isJsonObject(value)) {
        return [];
    }
    return getJsonValue(value, key) ? [value] : Object.values(value).flatMap(child => findObjectsWithKey(child, key));
}

function canContainKey(source: JsonSource, key: string): boolean {
    return typeof source !== 'string' || source.includes(key);
}

/** Returns the value at `path` of each object in `root` that has the first key of `path`. */
function findValues(root: unknown, source: JsonSource, path: string): unknown[] {
    const [key = ''] = path.split('.');
    if (!canContainKey(source, key)) {
        return [];
    }
    return findObjectsWithKey(root, key).map(object => getJsonValue(object, path));
}

/** Returns the values at `connectionPath`, or else each connection that has a node with one of `itemKeys`. */
function findFeedConnections(
    root: unknown,
    source: JsonSource,
    { connectionPath, itemKeys = [] }: FeedRules,
): unknown[] {
    const connections = findValues(root, source, connectionPath);
    if (connections.length > 0 || !itemKeys.some(key => canContainKey(source, key))) {
        return connections;
    }
    return findObjectsWithKey(root, 'edges').filter(connection => {
        const edges = [getJsonValue(connection, 'edges')].flat();
        return edges.some(edge => itemKeys.some(key => getJsonValue(edge, `node.${key}`) !== undefined));
    });
}

/** Removes filtered items from the site's JSON before they render. Other text costs one substring search per key. */
export function startResponsePruning(
    context: PhotoContext,
    feedPages: FeedPageEvents,
    prunedLists: EventChannel<RuleIdentity>,
): void {
    const { config, failures } = context;
    const listRules = selectActiveRules(config.rules.listRules, config.switches);
    const isCursorResponse = trackCursorRequests();

    function emptyList(rule: RuleIdentity, list: unknown): void {
        const isList = Array.isArray(list);
        failures.setRuleFailure(rule, 'unknownResponse', !isList && list !== null);
        if (isList && list.length > 0) {
            list.length = 0;
            prunedLists.emit(rule);
        }
    }

    interceptJson(context, (value, source) => {
        for (const rule of listRules) {
            failures.runIsolated(rule, () =>
                findValues(value, source, rule.path).forEach(list => emptyList(rule, list)),
            );
        }
        for (const connection of findFeedConnections(value, source, config.rules.feed)) {
            feedPages.emit(pruneFeedPage(context, connection, !isCursorResponse(source)));
        }
    });
}
