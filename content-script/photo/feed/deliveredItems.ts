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
    /** In order of delivery. */
    const itemsByCode = new Map<string, FeedItem>();
    /** Once true, an unknown code can be an old post that was mounted again. */
    let hasEvictedItems = false;
    let hasFirstPage = false;
    let hasUnknownItem = false;

    function getItem(code: string | null): FeedItem | undefined {
        return code === null ? undefined : itemsByCode.get(code);
    }

    function storeItem(item: FeedItem): void {
        if (item.code !== null) {
            itemsByCode.delete(item.code);
            itemsByCode.set(item.code, item);
        }
        const [oldestCode] = itemsByCode.keys();
        if (itemsByCode.size > MAX_ITEM_COUNT && oldestCode !== undefined) {
            itemsByCode.delete(oldestCode);
            hasEvictedItems = true;
        }
    }

    feedPages.addListener('delivered-items', ({ items, isFirstPage, hasKnownSchema }) => {
        // Only a first page can render a filtered item.
        items.filter(item => isFirstPage || item.ruleId === null).forEach(storeItem);
        hasFirstPage ||= isFirstPage;
        hasUnknownItem ||= items.some(item => !item.isKnownKind);
        items.forEach(({ ruleId }) => ruleId !== null && matchedRuleIds.add(ruleId));
        uninterceptedCodes.clear();
        checks.recordResponse(hasKnownSchema);
    });

    return {
        getItem,
        isFromUnknownItem: code => hasUnknownItem && hasFirstPage && !hasEvictedItems && !getItem(code),
        hasPrunedItem: settingKey =>
            !hasUnknownItem &&
            context.config.rules.feedItemRules.some(
                rule => rule.settingKey === settingKey && matchedRuleIds.has(rule.id),
            ),
        recordUninterceptedPost(code): void {
            if (!hasEvictedItems && uninterceptedCodes.size <= MAX_UNINTERCEPTED_POST_COUNT) {
                uninterceptedCodes.add(code);
                checks.recordUninterceptedCount(uninterceptedCodes.size);
            }
        },
    };
}
