import { getJsonValue } from '../../../src/filters/jsonPaths';
import { FEED_ROUTES } from '../../../src/filters/photoRoutes';
import { hideNotice, showNotice } from '../../shared/notice';
import { addRouteListener } from '../../shared/routeEvents';
import { findAll, prepareSelector } from '../../shared/selectors';
import { createStyleToggle } from '../../shared/stylesheet';
import type { PhotoConfig } from '../config';
import type { FeedItem } from '../responses/feedPage';

/** A page that keeps this many items is long enough to scroll. */
const SUFFICIENT_ITEM_COUNT = 4;
const MAX_PAGES_WITHOUT_FOLLOWED_ITEM = 10;
/** Bounds the requests for a feed whose followed accounts post only reels. */
const MAX_EMPTY_PAGES = 30;
const MAX_ATTEMPTS_PER_PAGE = 8;
const BASE_DELAY_MS = 100;
const MAX_DELAY_MS = 4000;

type FeedPageHandler = (items: FeedItem[], pageInfo: unknown, isFirstPage: boolean) => void;

function getRemainingScroll(): number {
    return document.documentElement.scrollHeight - scrollY - innerHeight;
}

/** Sends both signals that a loader can wait for: a real scroll event, and its own return into the viewport. */
function triggerSiteLoader(loaderSelector: string): void {
    scrollBy(0, getRemainingScroll() > 1 ? 1 : -1);
    for (const loader of findAll(loaderSelector)) {
        loader.animate({ translate: ['0 -999vh', '0 -999vh'] }, 50);
    }
}

/**
 * Phones load the next page only on scroll, so a page that the filters emptied would stall the feed.
 * Returns the function to call with each page.
 */
export function createFeedLoader({ rules, text }: PhotoConfig): FeedPageHandler {
    const loaderSelector = prepareSelector(rules.feed.loaderSelectors);
    const setScrollable = createStyleToggle('html{min-height:105vh}');
    let isFeedRoute = false;
    let isMoreNeeded = false;
    let emptyPageCount = 0;
    let unfollowedPageCount = 0;
    let latestCursor: unknown;
    let timerId: number | undefined;

    function resetPageCounts(): void {
        emptyPageCount = 0;
        unfollowedPageCount = 0;
    }

    function loadMore(): void {
        resetPageCounts();
        restartAttempts();
    }

    function attemptLoad(attemptIndex: number): void {
        if (unfollowedPageCount >= MAX_PAGES_WITHOUT_FOLLOWED_ITEM || emptyPageCount >= MAX_EMPTY_PAGES) {
            showNotice({
                text: text.photo.noFollowedPosts,
                actions: [
                    { label: text.loadMore, onPress: loadMore },
                    { label: text.photo.openFollowing, onPress: () => location.assign('/?variant=following') },
                ],
                parent: document.querySelector('main'),
            });
        } else if (attemptIndex < MAX_ATTEMPTS_PER_PAGE && getRemainingScroll() < innerHeight) {
            triggerSiteLoader(loaderSelector);
            scheduleAttempt(attemptIndex + 1);
        }
    }

    function scheduleAttempt(attemptIndex: number): void {
        const delayMs = Math.min(BASE_DELAY_MS * (emptyPageCount + 1) * 2 ** attemptIndex, MAX_DELAY_MS);
        timerId = setTimeout(attemptLoad, delayMs, attemptIndex);
    }

    function restartAttempts(): void {
        hideNotice();
        clearTimeout(timerId);
        setScrollable(isMoreNeeded && isFeedRoute);
        if (isMoreNeeded && isFeedRoute) {
            scheduleAttempt(0);
        }
    }

    addRouteListener(({ route }) => {
        isFeedRoute = FEED_ROUTES.includes(route.name);
        restartAttempts();
    });

    return (items, pageInfo, isFirstPage) => {
        const cursor = getJsonValue(pageInfo, 'end_cursor');
        const keptCount = items.filter(item => !item.ruleId).length;
        const wasMoreNeeded = isMoreNeeded;
        if (isFirstPage || keptCount > 0) {
            resetPageCounts();
        }
        // The site can parse one response twice.
        if (keptCount === 0 && (isFirstPage || cursor !== latestCursor)) {
            emptyPageCount++;
            unfollowedPageCount = items.some(item => item.isFollowed) ? 0 : unfollowedPageCount + 1;
        }
        latestCursor = cursor;
        isMoreNeeded = getJsonValue(pageInfo, 'has_next_page') === true && keptCount < SUFFICIENT_ITEM_COUNT;
        if (isMoreNeeded || wasMoreNeeded) {
            restartAttempts();
        }
    };
}
