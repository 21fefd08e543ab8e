import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../context/DependenciesContext';
import type { BlockingStatus } from '../native/NativeBlocking';

/** The prefix of the queries whose result depends on the rules in native storage. */
export const BLOCKING_QUERY_KEY = ['blocking'];

/** The restrictions that are in force now. `useNativeSync` refetches them after each change. */
export function useBlockingStatus(): UseQueryResult<BlockingStatus> {
    const { blocking } = useDependencies();
    return useQuery({ queryKey: [...BLOCKING_QUERY_KEY, 'status'], queryFn: () => blocking.getStatus() });
}
