import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useIsOnline } from '../hooks/useIsOnline';

export interface ApiQuery<Data> {
    result: UseQueryResult<Data>;
    isOnline: boolean;
    /** True while the data can only be read from the cache. */
    isReadOnly: boolean;
}

/** Leaving the screen aborts `signal`, so that a late 401 cannot interrupt another screen. */
export function useApiQuery<Data>(
    queryKey: QueryKey,
    fetchData: (signal: AbortSignal) => Promise<Data>,
): ApiQuery<Data> {
    const isOnline = useIsOnline();
    const result = useQuery({ queryKey, queryFn: ({ signal }) => fetchData(signal), enabled: isOnline });
    return { result, isOnline, isReadOnly: !isOnline || result.isError };
}
