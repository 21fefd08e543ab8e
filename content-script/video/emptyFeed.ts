import { isFilterActive } from '../../src/filters/settings';
import { SEARCH_HASH } from '../../src/filters/videoRoutes';
import { createElementObserver } from '../shared/elementObserver';
import { setMark } from '../shared/marks';
import { hideNotice, showNotice } from '../shared/notice';
import { addRouteListener } from '../shared/routeEvents';
import { findAll, prepareSelector } from '../shared/selectors';
import type { VideoConfig } from './config';
import { addFeedListener, scheduleFeedEvent } from './feedEvents';
import { addResponseListener } from './responses';

/** With nothing to push it out of view, a feed's continuation would load page after page. */
const MAX_CONSECUTIVE_EMPTY_PAGES = 3;

/** The lists on these routes are comments, which no filter empties. */
const PLAYER_ROUTES = ['watch', 'short'];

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

function isVisible(element: Element): boolean {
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

function resumePagination(state: FeedState): void {
    state.emptyPageCount = 0;
    scheduleFeedEvent();
}

/** Returns a function that stops or resumes pagination. A hidden continuation never comes into view. */
function createPaginationToggle(selector: string): (isPaused: boolean) => void {
    const setObserving = createElementObserver({
        selector,
        onElement: continuation => setMark(continuation, 'hidden', 'paused-continuation'),
    });
    return isPaused => {
        setObserving(isPaused);
        if (!isPaused) {
            document.querySelectorAll(selector).forEach(continuation => setMark(continuation, 'hidden', null));
        }
    };
}

/** Explains a feed that the filters leave empty, and stops it from loading filtered pages without end. */
export function startEmptyFeedHandling({ rules, switches, text }: VideoConfig): void {
    const feedSelector = prepareSelector(rules.elements.feed);
    const contentSelector = prepareSelector(rules.elements.feedContent);
    const setPaginationPaused = createPaginationToggle(prepareSelector(rules.elements.continuation));
    let pagePath = '';
    let isHomeHidden = false;
    /** Null on a page that shows no feed. */
    let feedState: FeedState | null = null;

    function updateFeed(state: FeedState): void {
        // Earlier pages stay in the DOM, hidden.
        const feed = findAll(feedSelector).find(isVisible);
        const content = feed ? findAll(contentSelector, feed) : [];
        const isEmpty = content.length > 0 ? !content.some(isVisible) : feed !== undefined && state.hasEmptiedList;
        countUnprunedPage(state, isEmpty, content.length);
        const isPaused = state.emptyPageCount >= MAX_CONSECUTIVE_EMPTY_PAGES;
        if (isEmpty === state.isEmpty && isPaused === state.isPaused) {
            return;
        }
        Object.assign(state, { isEmpty, isPaused });
        setPaginationPaused(isPaused);
        const actions = isPaused ? [{ label: text.loadMore, onPress: () => resumePagination(state) }] : [];
        if (isEmpty) {
            showNotice({ text: text.video.pageEmpty, actions });
        } else if (isPaused) {
            showNotice({ text: text.video.loadingPaused, actions, parent: feed });
        } else {
            hideNotice();
        }
    }

    function updateHomeNotice(): void {
        if (!isHomeHidden || !document.body) {
            return;
        }
        // The notice would cover the search suggestions.
        if (location.hash === SEARCH_HASH) {
            hideNotice();
        } else {
            showNotice({ text: text.video.homeHidden });
        }
    }

    document.addEventListener('DOMContentLoaded', updateHomeNotice);
    addRouteListener(({ url, route }) => {
        // Search and menus change only the hash, and leave the feed as it is.
        if (url.pathname + url.search !== pagePath) {
            pagePath = url.pathname + url.search;
            isHomeHidden = route.name === 'home' && isFilterActive(switches, 'hideHomeFeed');
            feedState = isHomeHidden || PLAYER_ROUTES.includes(route.name) ? null : { ...INITIAL_STATE };
            setPaginationPaused(false);
            hideNotice();
        }
        updateHomeNotice();
    });

    addResponseListener(({ hasEmptiedList, isPageEmptied }) => {
        if (!feedState) {
            return;
        }
        feedState.hasEmptiedList ||= hasEmptiedList;
        if (isPageEmptied !== undefined) {
            feedState.emptyPageCount = isPageEmptied ? feedState.emptyPageCount + 1 : 0;
            scheduleFeedEvent();
        }
    });

    addFeedListener(() => {
        // A feed that is scrolled and loading normally needs no query, whose cost would grow with its length.
        if (feedState && (scrollY === 0 || feedState.emptyPageCount > 0 || feedState.isPaused || feedState.isEmpty)) {
            updateFeed(feedState);
        }
    });
}
