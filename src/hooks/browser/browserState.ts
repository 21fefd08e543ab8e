import type { PageState } from '../../filters/pageMessages';

/** A renderer that dies twice within this time would die again, so the user decides whether to retry. */
const RENDERER_RESTART_WINDOW_MS = 30_000;

export interface BrowserState {
    /** The WebView's `key`. A view whose renderer died is unusable and must be replaced. */
    mountIndex: number;
    sourceUrl: string;
    lastAllowedUrl: string;
    status: 'loading' | 'loaded' | 'offline' | 'crashed';
    canGoBack: boolean;
    /** True while a site outside the link policy is loaded, which happens when the WebView's callback times out. */
    isForeignPage: boolean;
    /** Null when the current document has no content script, as on a sign-in host. */
    page: PageState | null;
    scriptCheck: 'idle' | 'pending' | 'timedOut';
    rendererGoneAt: number | null;
}

export type BrowserEvent =
    | { type: 'navigated'; url: string; canGoBack: boolean; isAllowed: boolean; isServicePage: boolean }
    | { type: 'loadRequested' }
    | { type: 'loadEnded'; isServicePage: boolean }
    | { type: 'loadFailed' }
    | { type: 'pageReported'; page: PageState }
    | { type: 'scriptCheckTimedOut' }
    | { type: 'rendererGone'; at: number };

export function createBrowserState(url: string): BrowserState {
    return {
        mountIndex: 0,
        sourceUrl: url,
        lastAllowedUrl: url,
        status: 'loading',
        canGoBack: false,
        isForeignPage: false,
        page: null,
        scriptCheck: 'idle',
        rendererGoneAt: null,
    };
}

function replaceRenderer(state: BrowserState, goneAt: number): BrowserState {
    const isRepeated = state.rendererGoneAt !== null && goneAt - state.rendererGoneAt < RENDERER_RESTART_WINDOW_MS;
    return {
        ...createBrowserState(state.lastAllowedUrl),
        mountIndex: state.mountIndex + 1,
        status: isRepeated ? 'crashed' : 'loading',
        rendererGoneAt: goneAt,
    };
}

export function reduceBrowserState(state: BrowserState, event: BrowserEvent): BrowserState {
    switch (event.type) {
        case 'navigated':
            return {
                ...state,
                canGoBack: event.canGoBack,
                isForeignPage: !event.isAllowed,
                lastAllowedUrl: event.isAllowed ? event.url : state.lastAllowedUrl,
                page: event.isServicePage ? state.page : null,
                scriptCheck: event.isServicePage ? state.scriptCheck : 'idle',
            };
        case 'loadRequested':
            return state.status === 'loaded' ? state : { ...state, status: 'loading' };
        case 'loadEnded':
            // The WebView also reports the end of a load after an error.
            if (state.status === 'offline') {
                return state;
            }
            return { ...state, status: 'loaded', scriptCheck: event.isServicePage ? 'pending' : 'idle' };
        case 'loadFailed':
            return { ...state, status: 'offline', page: null, scriptCheck: 'idle' };
        case 'pageReported':
            return { ...state, status: 'loaded', page: event.page, scriptCheck: 'idle' };
        case 'scriptCheckTimedOut':
            return { ...state, page: null, scriptCheck: 'timedOut' };
        case 'rendererGone':
            return replaceRenderer(state, event.at);
    }
}
