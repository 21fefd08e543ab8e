import { isFilterActive, type Service } from '../filters/settings';
import type { ServiceHealth } from '../storage/filterHealth';
import { selectFilterHealth } from '../storage/filterSelectors';
import { useAppSelector } from '../storage/hooks';
import { usePageSwitches } from './browser/usePageSwitches';

/** Returns the stored failures of the filters that the page applies now. */
export function useFilterFailures(service: Service): ServiceHealth['failures'] {
    const switches = usePageSwitches(service);
    const failures = useAppSelector(state => selectFilterHealth(state, service).failures);
    return failures.filter(({ settingKey }) => settingKey === null || isFilterActive(switches, settingKey));
}
