import type { FeedItemRule, PhotoRuleFile } from '../../../src/filters/photoRuleSchema';
import { isFilterActive } from '../../../src/filters/settings';
import type { EventChannel } from '../../shared/context/eventChannel';
import { getJsonString, getJsonValue, hasJsonValue, isJsonObject } from '../../shared/responses/jsonPaths';
import { selectActiveRules } from '../../shared/rules/activeRules';
import type { PhotoContext } from '../context';
import { isFollowedMedia } from './followStatus';

export interface FeedItem {
    /** The id in the post's URL, or null if the item is not a post. */
    code: string | null;
    /** The rule that filters the item, or null for an item that stays. */
    ruleId: string | null;
    /** Null if the response does not say. */
    isFollowed: boolean | null;
    /** True if the response says that the post is not a reel. */
    isOrdinaryPost: boolean;
    /** False for an item that is not a post or the divider, and has none of the `feedItemRules` paths. */
    isKnownKind: boolean;
}

export interface FeedPage {
    /** False if the page was left unchanged because the rules do not describe it. `items` is then empty. */
    hasKnownSchema: boolean;
    /** Every item that the site sent, the removed ones included. */
    items: FeedItem[];
    isFirstPage: boolean;
    hasNextPage: boolean;
    endCursor: string | null;
}

/** Fires for each page of the feed, after pruning and before the site reads it. */
export type FeedPageEvents = EventChannel<FeedPage>;

const ORDINARY_PRODUCT_TYPES = ['feed', 'carousel_container'];

function matchesRule(node: unknown, { paths, values }: FeedItemRule): boolean {
    return paths.some(path => (values ? hasJsonValue(node, path, values) : getJsonValue(node, path)));
}

function isKnownNode(node: unknown, { feed, feedItemRules }: PhotoRuleFile): boolean {
    function hasPath(path: string): boolean {
        return Boolean(getJsonValue(node, path));
    }
    return hasPath('media') || hasPath(feed.dividerKey) || feedItemRules.some(rule => rule.paths.some(hasPath));
}

function classifyNode({ config }: PhotoContext, node: unknown, isAfterDivider: boolean): FeedItem {
    const { rules, switches } = config;
    const isFollowed = isFollowedMedia(getJsonValue(node, 'media'), rules.feed);
    const isSuggested = isFollowed === null ? isAfterDivider : !isFollowed;
    const rule = selectActiveRules(rules.feedItemRules, switches).find(candidate => matchesRule(node, candidate));
    return {
        code: getJsonString(node, 'media.code') ?? getJsonString(node, 'explore_story.media.code'),
        ruleId: rule?.id ?? (isSuggested && isFilterActive(switches, 'hideSuggested') ? 'unfollowed' : null),
        isFollowed,
        isOrdinaryPost: hasJsonValue(node, 'media.product_type', ORDINARY_PRODUCT_TYPES),
        isKnownKind: isKnownNode(node, rules),
    };
}

function isKnownEdgeList({ config }: PhotoContext, edges: unknown): edges is unknown[] {
    return (
        Array.isArray(edges) &&
        (edges.length === 0 || edges.some(edge => isKnownNode(getJsonValue(edge, 'node'), config.rules)))
    );
}

/** Removes the filtered items that `divider` nests, in place, and returns all of its items. */
function pruneDividerGroups(context: PhotoContext, divider: unknown): FeedItem[] {
    return [getJsonValue(divider, 'group_set.groups')].flat().flatMap(group => {
        if (!isJsonObject(group) || !Array.isArray(group.feed_items)) {
            return [];
        }
        const items = group.feed_items.map(node => classifyNode(context, node, true));
        group.feed_items = group.feed_items.filter((_node, index) => items[index]?.ruleId === null);
        return items;
    });
}

/** Removes the filtered items of `connection` in place, and ends the feed where only filtered pages would follow. */
export function pruneFeedPage(context: PhotoContext, connection: unknown, isFirstPage: boolean): FeedPage {
    const { rules, switches } = context.config;
    const edges = getJsonValue(connection, 'edges');
    if (!isKnownEdgeList(context, edges)) {
        return { hasKnownSchema: false, items: [], isFirstPage, hasNextPage: false, endCursor: null };
    }

    let divider: unknown;
    const items = edges.map(edge => {
        const node = getJsonValue(edge, 'node');
        const item = classifyNode(context, node, Boolean(divider));
        divider ??= getJsonValue(node, rules.feed.dividerKey);
        return item;
    });
    const isFeedHidden = isFilterActive(switches, 'hideHomeFeed');
    const keptEdges = edges.filter((_edge, index) => !isFeedHidden && items[index]?.ruleId === null);
    if (isFirstPage && keptEdges.length === 0 && edges.length > 0) {
        // An empty first page unmounts the stories tray and never loads a second. A code identifies the post to mask.
        keptEdges.push(edges.find((_edge, index) => items[index]?.code) ?? edges[0]);
    }
    edges.splice(0, edges.length, ...keptEdges);

    const pageInfo = getJsonValue(connection, 'page_info');
    const endsAtDivider = isFilterActive(switches, 'hideSuggested') && context.route.current.name !== 'following';
    if (isJsonObject(pageInfo) && (isFeedHidden || (divider && endsAtDivider))) {
        pageInfo.has_next_page = false;
    }
    return {
        hasKnownSchema: true,
        items: [...items, ...pruneDividerGroups(context, divider)],
        isFirstPage,
        hasNextPage: getJsonValue(pageInfo, 'has_next_page') === true,
        endCursor: getJsonString(pageInfo, 'end_cursor'),
    };
}
