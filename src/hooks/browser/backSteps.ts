import type { LinkSource } from '../../constants/routes';
import type { BrowserState } from './browserState';

export type BackStep =
    | 'exitFullscreen'
    | 'leaveBlockedContent'
    | 'closeViewer'
    | 'goBackInHistory'
    | 'closeScreen'
    | 'openOtherTab'
    | 'leaveApp';

interface BackContext extends Pick<BrowserState, 'page' | 'url' | 'canGoBack'> {
    /** The source of the link that opened the current page. */
    linkSource: LinkSource | null;
    /** An `entryTab` was last opened from outside the app: by a handoff, a shortcut or a link. */
    host: 'singleVideoViewer' | 'entryTab' | 'tab';
}

const RETURN_STEPS: Record<LinkSource, BackStep[]> = {
    chat: ['openOtherTab'],
    otherTab: ['openOtherTab'],
    otherApp: ['leaveApp'],
    clipboard: [],
};

/** Decides what Back does in a WebView, for every control that goes back. No steps means that Back is the navigator's. */
export function getBackSteps({ page, url, canGoBack, linkSource, host }: BackContext): BackStep[] {
    const returnSteps = linkSource ? RETURN_STEPS[linkSource] : [];
    if (page?.isFullscreen) {
        return ['exitFullscreen'];
    }
    if (page?.blockedBy && !page.isRouteBlocked) {
        return ['leaveBlockedContent'];
    }
    if (host === 'singleVideoViewer') {
        return getViewerExitSteps(linkSource);
    }
    if (page?.blockedBy) {
        return ['leaveBlockedContent', ...returnSteps];
    }
    if (page?.isViewerOpen) {
        return ['closeViewer'];
    }
    // YouTube opens its menus and its search field as history entries with a fragment.
    const isMenuOpen = canGoBack && url.includes('#');
    if (returnSteps.length > 0 && !isMenuOpen) {
        return returnSteps;
    }
    if (canGoBack) {
        return ['goBackInHistory'];
    }
    return host === 'entryTab' ? ['leaveApp'] : [];
}

export function getViewerExitSteps(linkSource: LinkSource | null): BackStep[] {
    return linkSource === 'otherApp' ? ['closeScreen', 'leaveApp'] : ['closeScreen'];
}
