import { useMemo } from 'react';
import type { FilterSwitches, Service } from '../../filters/settings';
import { selectFilterSwitches } from '../../storage/filterSelectors';
import { useAppSelector } from '../../storage/hooks';
import { useTabRestriction } from '../useTabRestriction';

/** Returns the switches that the page applies. A restricted Photo tab shows messages only. */
export function usePageSwitches(service: Service): FilterSwitches {
    const switches = useAppSelector(state => selectFilterSwitches(state, service));
    const isLimitedToMessages = useTabRestriction(service) !== null && service === 'photo';
    return useMemo(
        () => (isLimitedToMessages ? { ...switches, messagesOnly: true } : switches),
        [switches, isLimitedToMessages],
    );
}
