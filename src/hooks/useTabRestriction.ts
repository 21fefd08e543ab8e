import type { Service } from '../filters/settings';
import type { Restriction } from '../native/NativeBlocking';
import { useBlockingStatus } from './useBlockingStatus';

/** Returns the schedule or shared limit that restricts the tab of `service` now. */
export function useTabRestriction(service: Service): Restriction | null {
    return useBlockingStatus().data?.[`${service}Restriction`] ?? null;
}
