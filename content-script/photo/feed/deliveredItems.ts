import type { FilterSwitches } from '../../../src/filters/settings';
import type { FeedItem } from '../responses/feedPage';
import { setFeedFailing } from './feedHealth';

const MAX_ITEM_COUNT = 100;
/** More than one page, because a late injection misses the first. */
const MAX_UNDELIVERED_COUNT = 14;

const undeliveredCodes = new Set<string>();
let latestItems: FeedItem[] = [];

function reportInterception(switches: FilterSwitches): void {
    setFeedFailing('interception', switches, undeliveredCodes.size > MAX_UNDELIVERED_COUNT);
}

/** Remembers the latest items of the feed's responses: they say more about a post than its markup does. */
export function recordDeliveredItems(items: FeedItem[], switches: FilterSwitches): void {
    latestItems = [...items, ...latestItems].slice(0, MAX_ITEM_COUNT);
    undeliveredCodes.clear();
    reportInterception(switches);
}

export function getDeliveredItem(code: string | null): FeedItem | undefined {
    return latestItems.find(item => code && item.code === code);
}

/** Reports a failure when new posts keep rendering that no intercepted response contained. */
export function recordUndeliveredPost(code: string, switches: FilterSwitches): void {
    // Once items have been evicted, an unknown code can be an old post that was mounted again.
    if (latestItems.length < MAX_ITEM_COUNT && undeliveredCodes.size <= MAX_UNDELIVERED_COUNT) {
        undeliveredCodes.add(code);
        reportInterception(switches);
    }
}
