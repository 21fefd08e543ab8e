import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { listActiveSettingKeys } from '../../filters/settings';
import { selectFilterRules } from '../../storage/filterSelectors';
import { useAppSelector } from '../../storage/hooks';
import type { Browser } from './useBrowser';
import { usePageSwitches } from './usePageSwitches';

/** `reloadPage` sets this parameter itself, so a change of it is no navigation. */
const PLAYBACK_TIME_PARAMETER = /[?&]t=\w+/;

/** Reloads the tab whenever its page reports other filters than the current ones. */
export function useReloadOnFilterChange({ service, state, dispatch, requestLoad }: Browser): void {
    const { page, isInterruptible } = state;
    const isFocused = useIsFocused();
    const activeSettingKeys = listActiveSettingKeys(usePageSwitches(service));
    const rulesVersion = useAppSelector(appState => selectFilterRules(appState, service).version);

    const isOutdated =
        page !== null &&
        (page.rulesVersion !== rulesVersion || page.activeSettingKeys.join() !== activeSettingKeys.join());
    // The user changes filters on other screens. A change in the focused tab comes from a timer or a schedule.
    const shouldReload = isOutdated && (isInterruptible || !isFocused);

    // A navigation can cancel the reload, so it is requested again for each page that is still outdated.
    const pageId =
        page && [page.url.replace(PLAYBACK_TIME_PARAMETER, ''), page.rulesVersion, ...page.activeSettingKeys].join();
    const requestReload = useEffectEvent(() => requestLoad({ type: 'applyFilters' }));
    useEffect(() => {
        if (shouldReload) {
            requestReload();
        }
    }, [shouldReload, pageId]);

    useEffect(() => {
        if (!isOutdated) {
            dispatch({ type: 'filtersMatched' });
        }
    }, [isOutdated, dispatch]);
}
