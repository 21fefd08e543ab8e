import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../../context/DependenciesContext';
import type { LaunchableApp } from '../../native/NativeBlocking';

/** Every app that a rule can name. The list is dropped from memory when no screen uses it. */
export function useLaunchableApps(): UseQueryResult<LaunchableApp[]> {
    const { blocking } = useDependencies();
    return useQuery({ queryKey: ['launchableApps'], queryFn: () => blocking.getLaunchableApps(), gcTime: 0 });
}
