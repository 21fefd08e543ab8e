import type { SettingKey } from '../../../src/filters/settings';
import { createResponseChecks } from '../../shared/checks/responseChecks';
import type { PhotoContext } from '../context';
import type { FeedItem, FeedPageEvents } from '../responses/feedPage';

const MAX_ITEM_COUNT = 100;
/** A page has 12 items. */
const MAX_UNINTERCEPTED_POST_COUNT = 14;

/** The latest items of the feed's responses, which classify a post more reliably than its markup does. */
export interface DeliveredItems {
    getItem(code: string | null): FeedItem | undefined;
    /** Records that the feed rendered the new post `code`, for which `getItem` has no item. */
    recordUninterceptedPost(code: string): void;
    /** True if the post `code` can only have come from a feed item of a kind that the rules do not describe. */
    isFromUnknownItem(code: string | null): boolean;
    /** True if a `feedItemRules` entry of `settingKey` has removed an item, and no item was of an unknown kind. */
    hasPrunedItem(settingKey: SettingKey): boolean;
}

export function createDeliveredItems(context: PhotoContext, feedPages: FeedPageEvents): DeliveredItems {
    const checks = createResponseChecks(context, {
        settingKeys: ['hideShortVideo', 'hideAds', 'hideSuggested'],
        maxUninterceptedCount: MAX_UNINTERCEPTED_POST_COUNT,
    });
    const uninterceptedCodes = new Set<string>();
    const matchedRuleIds = new Set<string>();
    let latestItems: FeedItem[] = [];
    let hasFirstPage = false;
    let hasUnknownItem = false;

    function getItem(code: string | null): FeedItem | undefined {
        return code === null ? undefined : latestItems.find(item => item.code === code);
    }

    /** Once items have been evicted, an unknown code can be an old post that was mounted again. */
    function hasEvictedItems(): boolean {
        return latestItems.length === MAX_ITEM_COUNT;
    }

    feedPages.addListener('delivered-items', ({ items, isFirstPage, hasKnownSchema }) => {
        // Only a first page can render a filtered item.
        const renderableItems = items.filter(item => isFirstPage || item.ruleId === null);
        latestItems = [...renderableItems, ...latestItems].slice(0, MAX_ITEM_COUNT);
        hasFirstPage ||= isFirstPage;
        hasUnknownItem ||= items.some(item => !item.isKnownKind);
        items.forEach(({ ruleId }) => ruleId !== null && matchedRuleIds.add(ruleId));
        uninterceptedCodes.clear();
        checks.recordResponse(hasKnownSchema);
    });

    return {
        getItem,
        isFromUnknownItem: code => hasUnknownItem && hasFirstPage && !hasEvictedItems() && !getItem(code),
        hasPrunedItem: settingKey =>
            !hasUnknownItem &&
            context.config.rules.feedItemRules.some(
                rule => rule.settingKey === settingKey && matchedRuleIds.has(rule.id),
            ),
        recordUninterceptedPost(code): void {
            if (!hasEvictedItems() && uninterceptedCodes.size <= MAX_UNINTERCEPTED_POST_COUNT) {
                uninterceptedCodes.add(code);
                checks.recordUninterceptedCount(uninterceptedCodes.size);
            }
        },
    };
}
