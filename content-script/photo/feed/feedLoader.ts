import { addUserInputListener } from '../../shared/dom/events';
import { findAll } from '../../shared/dom/tree';
import { createEmptyFeed } from '../../shared/responses/emptyFeed';
import { prepareSelector } from '../../shared/rules/selectors';
import type { PhotoContext } from '../context';
import type { FeedPage, FeedPageEvents } from '../responses/feedPage';
import { FEED_ROUTES } from '../routes';
import { observeTabVisibility } from './tabVisibility';

/** A page that keeps this many items is long enough to scroll. */
const SUFFICIENT_ITEM_COUNT = 4;
const MAX_PAGES_WITHOUT_FOLLOWED_ITEM = 10;
/** Bounds the requests from the user's account between two user inputs, whatever the responses hold. */
const MAX_AUTOMATIC_LOAD_COUNT = 30;
const MAX_ATTEMPTS_PER_PAGE = 8;
const BASE_DELAY_MS = 100;
const MAX_DELAY_MS = 4000;
/** The delay before a page grows with the load count up to this multiple of `BASE_DELAY_MS`. */
const MAX_DELAY_FACTOR = 8;
const LOADER_OFFSCREEN_MS = 50;
const FOLLOWING_FEED_URL = '/?variant=following';

function getRemainingScroll(): number {
    return document.documentElement.scrollHeight - scrollY - innerHeight;
}

/**
 * Scrolls by 1 px and moves each `loaderSelector` match off screen for `LOADER_OFFSCREEN_MS`, to fire the site's scroll
 * and IntersectionObserver callbacks.
 */
function triggerSiteLoader(loaderSelector: string): void {
    scrollBy(0, getRemainingScroll() > 1 ? 1 : -1);
    for (const loader of findAll(loaderSelector)) {
        loader.animate({ translate: ['0 -999vh', '0 -999vh'] }, LOADER_OFFSCREEN_MS);
    }
}

/** Loads the next page after one that the filters left too short to scroll, because the site loads only on scroll. */
export function startFeedLoader(context: PhotoContext, feedPages: FeedPageEvents): void {
    const { config, route, styleSheets } = context;
    const loaderSelector = prepareSelector(context, 'loader-selectors', config.rules.feed.loaderSelectors);
    const emptyFeed = createEmptyFeed(context, { loaderSelector, onLoadMore: resumeLoading });
    const setScrollable = styleSheets.createToggle('html { min-height: 105vh }');
    const isTabVisible = observeTabVisibility(restartAttempts);
    let shouldLoadNextPage = false;
    /** Each attempt counts, and so does each page that the site loads without one. */
    let automaticLoadCount = 0;
    let attemptCount = 0;
    let unfollowedPageCount = 0;
    let latestCursor: string | null = null;
    let timerId: number | undefined;

    function resumeLoading(): void {
        automaticLoadCount = 0;
        unfollowedPageCount = 0;
        restartAttempts();
    }

    function pauseLoading(): void {
        emptyFeed.pauseLoading({
            text: config.text.photo.noFollowedPosts,
            actions: [{ label: config.text.photo.openFollowing, onPress: () => location.assign(FOLLOWING_FEED_URL) }],
            parent: document.querySelector('main'),
        });
    }

    function attemptLoad(): void {
        if (getRemainingScroll() < innerHeight) {
            automaticLoadCount++;
            attemptCount++;
            triggerSiteLoader(loaderSelector);
            scheduleAttempt();
        }
    }

    function scheduleAttempt(): void {
        if (automaticLoadCount >= MAX_AUTOMATIC_LOAD_COUNT || unfollowedPageCount >= MAX_PAGES_WITHOUT_FOLLOWED_ITEM) {
            pauseLoading();
        } else if (attemptCount < MAX_ATTEMPTS_PER_PAGE && isTabVisible()) {
            const delayFactor = Math.min(automaticLoadCount + 1, MAX_DELAY_FACTOR) * 2 ** attemptCount;
            timerId = setTimeout(attemptLoad, Math.min(BASE_DELAY_MS * delayFactor, MAX_DELAY_MS));
        }
    }

    function restartAttempts(): void {
        const isLoading = shouldLoadNextPage && FEED_ROUTES.includes(route.current.name);
        emptyFeed.reset();
        clearTimeout(timerId);
        attemptCount = 0;
        setScrollable(isLoading);
        if (isLoading) {
            scheduleAttempt();
        }
    }

    function handlePage({ items, isFirstPage, endCursor, hasNextPage }: FeedPage): void {
        const keptCount = items.filter(item => item.ruleId === null).length;
        const hasFollowedItem = keptCount > 0 || items.some(item => item.isFollowed);
        if (isFirstPage || hasFollowedItem) {
            unfollowedPageCount = 0;
        }
        // The site can parse one response twice.
        if (!hasFollowedItem && (isFirstPage || endCursor !== latestCursor)) {
            unfollowedPageCount++;
        }
        if (keptCount >= SUFFICIENT_ITEM_COUNT) {
            automaticLoadCount = 0;
        } else if (attemptCount === 0) {
            automaticLoadCount++;
        }
        latestCursor = endCursor;
        shouldLoadNextPage = hasNextPage && keptCount < SUFFICIENT_ITEM_COUNT;
        restartAttempts();
    }

    addUserInputListener(() => {
        automaticLoadCount = 0;
    });
    feedPages.addListener('feed-loader', handlePage);
    route.subscribe('feed-loader-route', restartAttempts);
}
