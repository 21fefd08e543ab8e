import { isFilterActive } from '../../src/filters/settings';
import { findAll } from '../shared/dom/tree';
import { createEmptyFeed } from '../shared/responses/emptyFeed';
import { prepareSelector } from '../shared/rules/selectors';
import type { VideoContext } from './context';
import type { FeedEvents } from './feedEvents';
import type { ResponseEvents } from './responses';
import type { VideoRouteName } from './routes';

const MAX_CONSECUTIVE_EMPTY_PAGES = 3;

/** The lists on these routes are comments, which no filter empties. */
const PLAYER_ROUTES: VideoRouteName[] = ['watch', 'short'];

interface FeedState {
    /** Tells a feed that pruning emptied from one that is still loading. */
    hasEmptiedList: boolean;
    /** Consecutive pages in which every item was filtered. */
    emptyPageCount: number;
    /** The feed's content elements at the last check, visible or not. */
    contentCount: number;
    isEmpty: boolean;
    isPaused: boolean;
}

const INITIAL_STATE: FeedState = {
    hasEmptiedList: false,
    emptyPageCount: 0,
    contentCount: 0,
    isEmpty: false,
    isPaused: false,
};

/** Ignores `visibility`, which a blocked page sets on every element. */
function isDisplayed(element: Element): boolean {
    return element.checkVisibility();
}

/** Counts pages that reach the DOM unpruned, as after a late injection, where only CSS hides their items. */
function countUnprunedPage(state: FeedState, isEmpty: boolean, contentCount: number): void {
    if (isEmpty && contentCount > state.contentCount) {
        state.emptyPageCount++;
    } else if (state.isEmpty && !isEmpty) {
        state.emptyPageCount = 0;
    }
    state.contentCount = contentCount;
}

/** Explains a feed that the filters leave empty, and pauses it after `MAX_CONSECUTIVE_EMPTY_PAGES`. */
export function startEmptyFeedHandling(context: VideoContext, responses: ResponseEvents, feedEvents: FeedEvents): void {
    const { rules, switches, text } = context.config;
    const feedSelector = prepareSelector(context, 'feed-selectors', rules.elements.feed);
    const contentSelector = prepareSelector(context, 'feed-content-selectors', rules.elements.feedContent);
    const emptyFeed = createEmptyFeed(context, {
        loaderSelector: prepareSelector(context, 'continuation-selectors', rules.elements.continuation),
        onLoadMore: resumePagination,
    });
    let pagePath = '';
    /** Null on a page that shows no feed. */
    let feedState: FeedState | null = null;

    function resumePagination(): void {
        if (feedState) {
            feedState.emptyPageCount = 0;
            feedEvents.scheduleEvent();
        }
    }

    function updateFeed(state: FeedState): void {
        // Earlier pages stay in the DOM, hidden.
        const feed = findAll(feedSelector).find(isDisplayed);
        const content = feed ? findAll(contentSelector, feed) : [];
        const isEmpty = content.length > 0 ? !content.some(isDisplayed) : feed !== undefined && state.hasEmptiedList;
        countUnprunedPage(state, isEmpty, content.length);
        const isPaused = state.emptyPageCount >= MAX_CONSECUTIVE_EMPTY_PAGES;
        if (isEmpty === state.isEmpty && isPaused === state.isPaused) {
            return;
        }
        Object.assign(state, { isEmpty, isPaused });
        const notice = isEmpty ? { text: text.video.pageEmpty } : { text: text.video.loadingPaused, parent: feed };
        if (isPaused) {
            emptyFeed.pauseLoading(notice);
        } else if (isEmpty) {
            emptyFeed.showNotice(notice);
        } else {
            emptyFeed.reset();
        }
    }

    context.route.subscribe('empty-feed-route', ({ url, name }) => {
        // Search and menus change only the hash, and leave the feed as it is.
        if (url.pathname + url.search !== pagePath) {
            pagePath = url.pathname + url.search;
            const isHomeHidden = name === 'home' && isFilterActive(switches, 'hideHomeFeed');
            feedState = isHomeHidden || PLAYER_ROUTES.includes(name) ? null : { ...INITIAL_STATE };
            emptyFeed.reset();
        }
    });

    responses.addListener('empty-feed-response', ({ hasEmptiedList, isPageEmptied }) => {
        if (!feedState) {
            return;
        }
        feedState.hasEmptiedList ||= hasEmptiedList;
        if (isPageEmptied !== undefined) {
            feedState.emptyPageCount = isPageEmptied ? feedState.emptyPageCount + 1 : 0;
            feedEvents.scheduleEvent();
        }
    });

    feedEvents.addListener('empty-feed', () => {
        // A feed that is scrolled and loading normally needs no query, whose cost would grow with its length.
        if (feedState && (scrollY === 0 || feedState.emptyPageCount > 0 || feedState.isPaused || feedState.isEmpty)) {
            updateFeed(feedState);
        }
    });
}
