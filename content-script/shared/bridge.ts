import { PAGE_COMMAND_EVENT, type PageCommand } from '../../src/filters/pageCommands';
import type { PageMessage, PageState } from '../../src/filters/pageMessages';

const state: PageState = {
    url: location.href,
    blockedBy: null,
    isChatOpen: false,
    isViewerOpen: false,
    isFullscreen: false,
    pageKind: 'other',
    isSignedIn: false,
    hasDraft: false,
    isAdBlockerDialogOpen: false,
    failingSettingKeys: [],
};
let postedStateJson = '';

export function postPageMessage(message: PageMessage): void {
    window.ReactNativeWebView?.postMessage(JSON.stringify(message));
}

export function postPageState(): void {
    postedStateJson = JSON.stringify(state);
    postPageMessage({ type: 'state', state });
}

/** Posts in a microtask, so that the app receives the changes of one event as one state. */
export function updatePageState(changes: Partial<PageState>): void {
    Object.assign(state, changes);
    queueMicrotask(() => {
        if (JSON.stringify(state) !== postedStateJson) {
            postPageState();
        }
    });
}

export function addCommandListener(command: PageCommand, listener: () => void): void {
    addEventListener(PAGE_COMMAND_EVENT, event => {
        if (event instanceof CustomEvent && event.detail === command) {
            listener();
        }
    });
}
