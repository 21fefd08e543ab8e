import type { TabRequest } from '../../constants/routes';
import { useSystemBack } from '../useSystemBack';
import { getBackSteps } from './backSteps';
import { useBackSteps } from './useBackSteps';
import type { Browser } from './useBrowser';

function isFromOutsideApp(request: TabRequest | undefined): boolean {
    return request !== undefined && (request.type !== 'link' || request.source === 'otherApp');
}

/** Handles system Back in a tab, and returns the same action for its buttons. Null means that there is none. */
export function useTabBack(
    browser: Browser,
    lastRequest: TabRequest | undefined,
    isClosed: boolean,
): (() => void) | null {
    const runBackSteps = useBackSteps(browser);
    const { page, url, canGoBack, openedLink, queuedRequest } = browser.state;
    const link = queuedRequest?.type === 'link' && !page?.hasDraft ? queuedRequest : openedLink;
    // A restriction covers every page of the Video tab, so Back does not move through them.
    const isHistoryCovered = isClosed && browser.service === 'video';
    const steps = getBackSteps({
        page: isHistoryCovered ? null : page,
        canGoBack: canGoBack && !isHistoryCovered,
        url,
        linkSource: link?.source ?? null,
        host: isFromOutsideApp(lastRequest) ? 'entryTab' : 'tab',
    });
    const goBack = steps.length > 0 ? (): void => runBackSteps(steps) : null;

    useSystemBack(browser.isVisible ? goBack : null);
    return goBack;
}
