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
}

export function createDeliveredItems(context: PhotoContext, feedPages: FeedPageEvents): DeliveredItems {
    const checks = createResponseChecks(context, {
        settingKeys: ['hideShortVideo', 'hideAds', 'hideSuggested'],
        maxUninterceptedCount: MAX_UNINTERCEPTED_POST_COUNT,
    });
    const uninterceptedCodes = new Set<string>();
    let latestItems: FeedItem[] = [];

    feedPages.addListener('delivered-items', ({ items, isFirstPage, hasKnownSchema }) => {
        // Only a first page can render a filtered item.
        const renderableItems = items.filter(item => isFirstPage || item.ruleId === null);
        latestItems = [...renderableItems, ...latestItems].slice(0, MAX_ITEM_COUNT);
        uninterceptedCodes.clear();
        checks.recordResponse(hasKnownSchema);
    });

    return {
        getItem: code => (code === null ? undefined : latestItems.find(item => item.code === code)),
        recordUninterceptedPost(code): void {
            // Once items have been evicted, an unknown code can be an old post that was mounted again.
            if (latestItems.length < MAX_ITEM_COUNT && uninterceptedCodes.size <= MAX_UNINTERCEPTED_POST_COUNT) {
                uninterceptedCodes.add(code);
                checks.recordUninterceptedCount(uninterceptedCodes.size);
            }
        },
    };
}
