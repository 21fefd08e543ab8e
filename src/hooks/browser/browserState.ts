import type { LinkSource } from '../../constants/routes';
import { isInChat, type PageState } from '../../filters/pageMessages';
import { createOpenedLink, followOpenedLink, type OpenedLink } from './openedLink';

/** A renderer that dies twice within this time would die again, so the user decides whether to retry. */
const RENDERER_RESTART_WINDOW_MS = 30_000;

/** Stops a site that redirects, without end, to a URL that the link policy rewrites. */
const MAX_REDIRECT_COUNT = 5;

const TOO_MANY_REQUESTS = 429;
const FIRST_SERVER_ERROR = 500;

const LOAD_ERRORS = ['offline', 'httpError', 'timedOut', 'crashed'] as const;

type LoadError = (typeof LOAD_ERRORS)[number];

export interface PageLink {
    url: string;
    /** Absent for a start page, and for a link in the same WebView. */
    source?: LinkSource;
}

export type LoadRequest =
    | { type: 'reload' }
    /** A reload for changed filters, which keeps a video's playback time. */
    | { type: 'applyFilters' }
    | ({ type: 'link' } & PageLink);

export interface BrowserState {
    /** The WebView's `key`. A view whose renderer died is unusable and must be replaced. */
    mountIndex: number;
    sourceUrl: string;
    /** The latest URL that was requested, or that was committed and is within the link policy. */
    url: string;
    /** With `unloaded`, Android has reclaimed the memory of a page that was not visible. */
    status: 'loading' | 'loaded' | 'unloaded' | LoadError;
    /** The status of the current document, if that is an HTTP error. */
    httpStatus: number | null;
    /** A load that waits for a connection, or for the end of a draft. */
    queuedRequest: LoadRequest | null;
    /** True from the start of a load that the app requested until the site answers. */
    isAwaitingResponse: boolean;
    /** The number of consecutive links in this WebView that have not been committed. */
    redirectCount: number;
    /** Set while the current page is one that a link from elsewhere opened. */
    openedLink: OpenedLink | null;
    canGoBack: boolean;
    /** True while a site outside the link policy is loaded. The WebView does not ask before a POST request. */
    isForeignPage: boolean;
    /** Null when the current document has no content script, as on a sign-in host. */
    page: PageState | null;
    /** False in a chat, on a video from a message and during sign-in. It outlasts the WebView that showed the page. */
    isInterruptible: boolean;
    isScriptCheckPending: boolean;
    rendererGoneAt: number | null;
}

export type BrowserEvent =
    | { type: 'loadQueued'; request: LoadRequest }
    | { type: 'loadStarted'; request: LoadRequest }
    | { type: 'loadCancelled' }
    | { type: 'filtersMatched' }
    | { type: 'wentBack' }
    | { type: 'navigated'; url: string; canGoBack: boolean; isAllowed: boolean; isServicePage: boolean }
    | { type: 'loadEnded'; isServicePage: boolean }
    | { type: 'loadFailed' }
    | { type: 'loadTimedOut' }
    | { type: 'httpErrorReceived'; httpStatus: number; isServicePage: boolean }
    | { type: 'pageReported'; page: PageState }
    | { type: 'scriptCheckTimedOut' }
    | { type: 'returnedToLinkSource' }
    | { type: 'rendererGone'; at: number; isVisible: boolean };

export function isLoadError(status: BrowserState['status']): status is LoadError {
    return LOAD_ERRORS.some(error => error === status);
}

export function createBrowserState({ url, source }: PageLink): BrowserState {
    return {
        mountIndex: 0,
        sourceUrl: url,
        url,
        status: 'loading',
        httpStatus: null,
        queuedRequest: null,
        isAwaitingResponse: false,
        redirectCount: 0,
        openedLink: source ? createOpenedLink(url, source) : null,
        canGoBack: false,
        isForeignPage: false,
        page: null,
        isInterruptible: true,
        isScriptCheckPending: false,
        rendererGoneAt: null,
    };
}

/** True when the WebView has no document that could carry out `request`, so that a new WebView must. */
export function needsNewWebView({ status }: BrowserState, request: LoadRequest): boolean {
    return request.type === 'link' ? status !== 'loaded' : ['timedOut', 'crashed', 'unloaded'].includes(status);
}

function replaceWebView(state: BrowserState): BrowserState {
    const { url, mountIndex, queuedRequest, redirectCount, openedLink, isInterruptible, rendererGoneAt } = state;
    const keptFields = { queuedRequest, redirectCount, openedLink, isInterruptible, rendererGoneAt };
    return { ...createBrowserState({ url }), ...keptFields, mountIndex: mountIndex + 1 };
}

/** A page stays visible while the next one loads, and an error gives way to the loading indicator. */
function clearError(state: BrowserState): BrowserState {
    return { ...state, status: state.status === 'loaded' ? 'loaded' : 'loading', httpStatus: null };
}

function startLoad(state: BrowserState, request: LoadRequest): BrowserState {
    const nextState = { ...state, queuedRequest: null, isAwaitingResponse: true, redirectCount: 0 };
    if (request.type === 'link') {
        nextState.url = request.url;
        nextState.openedLink = request.source ? createOpenedLink(request.url, request.source) : state.openedLink;
        nextState.redirectCount = request.source ? 0 : state.redirectCount + 1;
    }
    return needsNewWebView(state, request) ? replaceWebView(nextState) : clearError(nextState);
}

function failLoad(state: BrowserState, status: LoadError): BrowserState {
    return { ...state, status, page: null, isAwaitingResponse: false, isScriptCheckPending: false };
}

function queueLoad(state: BrowserState, request: LoadRequest): BrowserState {
    if (request.type !== 'link') {
        // A queued link loads a new document too.
        return { ...state, queuedRequest: state.queuedRequest ?? request };
    }
    const isRedirectLoop = !request.source && state.redirectCount >= MAX_REDIRECT_COUNT;
    return isRedirectLoop ? failLoad(state, 'httpError') : { ...state, queuedRequest: request };
}

/** With any other error status, such as 404, the site's own page explains the problem better. */
function isSiteOutage(httpStatus: number | null): boolean {
    return httpStatus !== null && (httpStatus === TOO_MANY_REQUESTS || httpStatus >= FIRST_SERVER_ERROR);
}

function showPage(state: BrowserState, page: PageState): BrowserState {
    const isInterruptible = !isInChat(page) && page.pageKind !== 'signIn';
    return { ...state, status: 'loaded', page, isInterruptible, isScriptCheckPending: false };
}

function dropQueuedRequest(state: BrowserState, requestType: LoadRequest['type']): BrowserState {
    return state.queuedRequest?.type === requestType ? { ...state, queuedRequest: null } : state;
}

function replaceRenderer(state: BrowserState, goneAt: number): BrowserState {
    const isRepeated = state.rendererGoneAt !== null && goneAt - state.rendererGoneAt < RENDERER_RESTART_WINDOW_MS;
    return { ...replaceWebView(state), status: isRepeated ? 'crashed' : 'loading', rendererGoneAt: goneAt };
}

export function reduceBrowserState(state: BrowserState, event: BrowserEvent): BrowserState {
    switch (event.type) {
        case 'loadQueued':
            return queueLoad(state, event.request);
        case 'loadStarted':
            return startLoad(state, event.request);
        case 'loadCancelled':
            return { ...state, url: state.page?.url ?? state.url, isAwaitingResponse: false };
        case 'filtersMatched':
            return dropQueuedRequest(state, 'applyFilters');
        case 'wentBack':
            return clearError(state);
        case 'navigated':
            return {
                ...state,
                url: event.isAllowed ? event.url : state.url,
                isAwaitingResponse: false,
                redirectCount: 0,
                openedLink: event.isServicePage ? followOpenedLink(state.openedLink, event.url) : state.openedLink,
                canGoBack: event.canGoBack,
                isForeignPage: !event.isAllowed,
                page: event.isServicePage ? state.page : null,
                isInterruptible: event.isServicePage && state.isInterruptible,
                isScriptCheckPending: event.isServicePage && state.isScriptCheckPending,
            };
        case 'loadEnded':
            // The WebView also reports the end of a load after an error.
            return state.status === 'offline' || state.status === 'httpError'
                ? state
                : { ...state, status: 'loaded', isAwaitingResponse: false, isScriptCheckPending: event.isServicePage };
        case 'loadFailed':
            return failLoad(state, 'offline');
        case 'loadTimedOut':
            return failLoad(state, 'timedOut');
        case 'httpErrorReceived':
            // Google serves its CAPTCHA with status 429, from a host where no script could report it.
            return event.isServicePage || event.httpStatus >= FIRST_SERVER_ERROR
                ? { ...failLoad(state, 'httpError'), httpStatus: event.httpStatus }
                : state;
        case 'pageReported':
            return isSiteOutage(state.httpStatus) ? state : showPage(state, event.page);
        case 'scriptCheckTimedOut':
            return { ...state, page: null, isScriptCheckPending: false };
        case 'returnedToLinkSource':
            return { ...dropQueuedRequest(state, 'link'), openedLink: null };
        case 'rendererGone':
            return event.isVisible
                ? replaceRenderer(state, event.at)
                : { ...replaceWebView(state), status: 'unloaded' };
    }
}
