import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../../context/DependenciesContext';
import type { InstalledApp } from '../../native/NativeBlocking';
import { BLOCKING_QUERY_KEY } from '../useBlockingStatus';

/** The installed apps among the supported ones and those that a rule names. */
export function useInstalledApps(): UseQueryResult<InstalledApp[]> {
    const { blocking } = useDependencies();
    return useQuery({ queryKey: [...BLOCKING_QUERY_KEY, 'installedApps'], queryFn: () => blocking.getInstalledApps() });
}
