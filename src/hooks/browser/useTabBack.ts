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
    const { page, url, canGoBack, openedLink } = browser.state;
    const steps = getBackSteps({
        // Back does not move through pages that a restriction covers.
        page: isClosed ? null : page,
        canGoBack: canGoBack && !isClosed,
        url,
        linkSource: openedLink?.source ?? null,
        host: isFromOutsideApp(lastRequest) ? 'entryTab' : 'tab',
    });
    const goBack = steps.length > 0 ? (): void => runBackSteps(steps) : null;

    useSystemBack(browser.isVisible ? goBack : null);
    return goBack;
}
