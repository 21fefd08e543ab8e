import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { SECOND_MS } from '../constants/time';
import { useDependencies } from '../context/DependenciesContext';
import type { BlockingStatus } from '../native/NativeBlocking';

/** The prefix of the queries whose result depends on the rules in native storage. */
export const BLOCKING_QUERY_KEY = ['blocking'];

const POLLING_INTERVAL_MS = 10 * SECOND_MS;

/**
 * The restrictions that are in force now. `useNativeSync` refetches them after each change. Set `isPolling` to show
 * `usedMs`, `remainingMs` or `exemptionDurationMs`, which change without an event.
 */
export function useBlockingStatus({ isPolling = false } = {}): UseQueryResult<BlockingStatus> {
    const { blocking } = useDependencies();
    return useQuery({
        queryKey: [...BLOCKING_QUERY_KEY, 'status'],
        queryFn: () => blocking.getStatus(),
        refetchInterval: isPolling && POLLING_INTERVAL_MS,
    });
}
