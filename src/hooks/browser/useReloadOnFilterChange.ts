import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { isFilterActive, SETTING_KEYS } from '../../filters/settings';
import { selectFilterRules } from '../../storage/filterSelectors';
import { useAppSelector } from '../../storage/hooks';
import type { Browser } from './useBrowser';
import { usePageSwitches } from './usePageSwitches';

/** Reloads the tab when its filters change. A change of language alone does not reload it. */
export function useReloadOnFilterChange({ service, state: { page }, requestLoad }: Browser): void {
    const switches = usePageSwitches(service);
    const rulesVersion = useAppSelector(state => selectFilterRules(state, service).version);
    const filtersId = [rulesVersion, ...SETTING_KEYS.filter(key => isFilterActive(switches, key))].join();
    const appliedFiltersId = useRef(filtersId);
    // The user changes filters on other screens. A change in the focused tab comes from a timer, and interrupts no chat.
    const isInChat = useIsFocused() && page !== null && (page.isChatOpen || page.pageKind === 'messageItem');

    const applyFilters = useEffectEvent(() => requestLoad({ type: 'applyFilters' }));

    useEffect(() => {
        if (filtersId !== appliedFiltersId.current && !isInChat) {
            appliedFiltersId.current = filtersId;
            applyFilters();
        }
    }, [filtersId, isInChat]);
}
