import { usePrefetchQuery, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { SECOND_MS } from '../constants/time';
import { useDependencies } from '../context/DependenciesContext';
import type { BlockingStatus } from '../native/NativeBlocking';

/** The prefix of the queries whose result depends on the rules in native storage. */
export const BLOCKING_QUERY_KEY = ['blocking'];

const POLLING_INTERVAL_MS = 10 * SECOND_MS;

function useStatusQueryOptions(): { queryKey: QueryKey; queryFn: () => Promise<BlockingStatus> } {
    const { blocking } = useDependencies();
    return { queryKey: [...BLOCKING_QUERY_KEY, 'status'], queryFn: () => blocking.getStatus() };
}

/** Requests the status ahead of the first tab, so that the tab can mount its WebView in its first render. */
export function usePrefetchBlockingStatus(): void {
    usePrefetchQuery(useStatusQueryOptions());
}

/**
 * The restrictions that are in force now. `useNativeSync` refetches them after each change. Set `isPolling` to show
 * `usedMs`, `remainingMs` or `exemptionDurationMs`, which change without an event.
 */
export function useBlockingStatus({ isPolling = false } = {}): UseQueryResult<BlockingStatus> {
    return useQuery({
        ...useStatusQueryOptions(),
        refetchInterval: query => (isPolling || query.state.status === 'error') && POLLING_INTERVAL_MS,
    });
}
