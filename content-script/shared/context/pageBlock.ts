import type { SettingKey } from '../../../src/filters/settings';
import { cancelEvent } from '../dom/events';
import { pauseMedia, preventPlayback } from '../dom/media';
import type { PageStateStore } from './pageState';
import type { RouteTracker } from './routeTracker';
import type { StyleSheets } from './styleSheets';

/** `display: none` would reset the scroll position and the heights that the site has measured. */
const HIDDEN_PAGE_CSS = 'body { opacity: 0 !important } body, body * { visibility: hidden !important }';

export interface PageBlock {
    readonly isPageHidden: boolean;
    /** Hides the page and keeps its media paused until the URL changes. */
    hidePage(): void;
    /** Calls `hidePage` and sets `blockedBy`, for which the app shows its notice. */
    blockPage(settingKey: SettingKey): void;
    /** Cancels `click` and sets `blockedBy`. The page stays visible below the app's notice. */
    blockClick(click: Event, settingKey: SettingKey): void;
    /** Clears `blockedBy`. A hidden page stays hidden. */
    clearNotice(): void;
}

export function createPageBlock(route: RouteTracker, state: PageStateStore, styleSheets: StyleSheets): PageBlock {
    const setStyleEnabled = styleSheets.createToggle(HIDDEN_PAGE_CSS);
    let isPageHidden = false;

    function setPageHidden(isHidden: boolean): void {
        isPageHidden = isHidden;
        setStyleEnabled(isHidden);
        if (isHidden) {
            pauseMedia();
        }
    }

    function clearNotice(): void {
        state.update({ blockedBy: null, isRouteBlocked: false });
    }

    preventPlayback(() => isPageHidden);
    route.subscribe('page-block', () => {
        setPageHidden(false);
        clearNotice();
    });

    return {
        get isPageHidden(): boolean {
            return isPageHidden;
        },
        clearNotice,
        hidePage: () => setPageHidden(true),
        blockPage(settingKey): void {
            setPageHidden(true);
            state.update({ blockedBy: settingKey, isRouteBlocked: true });
        },
        blockClick(click, settingKey): void {
            cancelEvent(click);
            pauseMedia();
            state.update({ blockedBy: settingKey });
        },
    };
}
