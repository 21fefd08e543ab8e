import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { listActiveSettingKeys } from '../../filters/settings';
import { selectFilterRules } from '../../storage/filterSelectors';
import { useAppSelector } from '../../storage/hooks';
import type { Browser } from './useBrowser';
import { usePageSwitches } from './usePageSwitches';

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

    // Repeats for each reported state, because a navigation can cancel the reload.
    const requestReload = useEffectEvent(() => requestLoad({ type: 'applyFilters' }));
    useEffect(() => {
        if (shouldReload) {
            requestReload();
        }
    }, [shouldReload, page]);

    useEffect(() => {
        if (!isOutdated) {
            dispatch({ type: 'filtersMatched' });
        }
    }, [isOutdated, dispatch]);
}
