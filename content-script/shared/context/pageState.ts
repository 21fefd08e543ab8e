import type { PageState } from '../../../src/filters/pageMessages';
import type { ScriptConfig } from '../../../src/filters/scriptConfig';
import { listActiveSettingKeys } from '../../../src/filters/settings';
import { postPageMessage } from './bridge';

export interface PageStateStore {
    readonly current: Readonly<PageState>;
    /** Applies `changes` and posts the state in a microtask, so that the changes of one event form one message. */
    update(changes: Partial<PageState>): void;
    /** Posts the state now, changed or not. */
    post(): void;
}

export function createPageStateStore({ rules, switches }: ScriptConfig): PageStateStore {
    const state: PageState = {
        url: location.href,
        rulesVersion: rules.version,
        activeSettingKeys: listActiveSettingKeys(switches),
        pageKind: 'other',
        blockedBy: null,
        isRouteBlocked: false,
        isChatOpen: false,
        isViewerOpen: false,
        isFullscreen: false,
        isSignedIn: false,
        hasDraft: false,
        isAdBlockerDialogOpen: false,
        failingSettingKeys: [],
    };
    let postedJson = '';

    function postState(): void {
        postedJson = JSON.stringify(state);
        postPageMessage({ type: 'state', state });
    }

    function postChangedState(): void {
        if (JSON.stringify(state) !== postedJson) {
            postState();
        }
    }

    return {
        current: state,
        post: postState,
        update(changes): void {
            Object.assign(state, changes);
            queueMicrotask(postChangedState);
        },
    };
}
