import { selectActiveRules } from '../../../src/filters/activeRules';
import { getJsonValue, isJsonObject } from '../../../src/filters/jsonPaths';
import type { FeedItemRule } from '../../../src/filters/photoRuleSchema';
import { matchRoute } from '../../../src/filters/routes';
import { isFilterActive } from '../../../src/filters/settings';
import type { PhotoConfig } from '../config';
import { isFollowedMedia } from './followStatus';

export interface FeedItem {
    /** The id in the post's URL, if the item is a post. */
    code: unknown;
    /** The rule that filters the item, or null for an item that stays. */
    ruleId: string | null;
    isFollowed: boolean | undefined;
    /** True if the response says that the post is not a reel, whatever music or video it has. */
    isOrdinaryPost: boolean;
}

const ORDINARY_PRODUCT_TYPES: unknown[] = ['feed', 'carousel_container'];

function matchesRule(node: unknown, { paths, values }: FeedItemRule): boolean {
    return paths.map(path => getJsonValue(node, path)).some(value => values?.includes(`${value}`) ?? value);
}

function classifyNode(node: unknown, { rules, switches }: PhotoConfig, isAfterDivider: boolean): FeedItem {
    const isFollowed = isFollowedMedia(getJsonValue(node, 'media'), rules.feed);
    const isSuggested = isFollowed === undefined ? isAfterDivider : !isFollowed;
    const rule = selectActiveRules(rules.feedItemRules, switches).find(candidate => matchesRule(node, candidate));
    return {
        code: getJsonValue(node, 'media.code') ?? getJsonValue(node, 'explore_story.media.code'),
        ruleId: rule?.id ?? (isSuggested && isFilterActive(switches, 'hideSuggested') ? 'unfollowed' : null),
        isFollowed,
        isOrdinaryPost: ORDINARY_PRODUCT_TYPES.includes(getJsonValue(node, 'media.product_type')),
    };
}

function isKnownNode(node: unknown, { rules }: PhotoConfig): boolean {
    const paths = ['media', rules.feed.dividerKey, ...rules.feedItemRules.flatMap(rule => rule.paths)];
    return paths.some(path => getJsonValue(node, path));
}

/** The divider carries the first items that follow it. Drops the filtered ones in place, and returns all. */
function pruneDividerGroups(divider: unknown, config: PhotoConfig): FeedItem[] {
    return [getJsonValue(divider, 'group_set.groups')].flat().flatMap(group => {
        if (!isJsonObject(group) || !Array.isArray(group.feed_items)) {
            return [];
        }
        const items = group.feed_items.map(node => classifyNode(node, config, true));
        group.feed_items = group.feed_items.filter((_node, index) => !items[index]?.ruleId);
        return items;
    });
}

/**
 * Drops the filtered items of `connection` in place, and returns every item that the site sent.
 * Returns null, and changes nothing, for an unknown schema.
 */
export function pruneFeedPage(connection: unknown, isFirstPage: boolean, config: PhotoConfig): FeedItem[] | null {
    const { rules, switches } = config;
    const edges = getJsonValue(connection, 'edges');
    if (!Array.isArray(edges)) {
        return null;
    }
    const nodes = edges.map(edge => getJsonValue(edge, 'node'));
    if (nodes.length > 0 && !nodes.some(node => isKnownNode(node, config))) {
        return null;
    }

    let divider: unknown;
    const items = nodes.map(node => {
        const item = classifyNode(node, config, Boolean(divider));
        divider ??= getJsonValue(node, rules.feed.dividerKey);
        return item;
    });
    const isFeedHidden = isFilterActive(switches, 'hideHomeFeed');
    const keptEdges = edges.filter((_edge, index) => !isFeedHidden && !items[index]?.ruleId);
    if (isFirstPage && keptEdges.length === 0 && edges.length > 0) {
        // An empty first page unmounts the stories tray and never loads a second. A code identifies the post to mask.
        keptEdges.push(edges.find((_edge, index) => items[index]?.code) ?? edges[0]);
    }
    edges.splice(0, edges.length, ...keptEdges);

    const isFollowingFeed = matchRoute(rules.routes, new URL(location.href)).name === 'following';
    const pageInfo = getJsonValue(connection, 'page_info');
    if (
        isJsonObject(pageInfo) &&
        (isFeedHidden || (divider && !isFollowingFeed && isFilterActive(switches, 'hideSuggested')))
    ) {
        pageInfo.has_next_page = false;
    }
    return [...items, ...pruneDividerGroups(divider, config)];
}
