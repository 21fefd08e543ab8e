import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useIsOnline } from '../hooks/useIsOnline';

export interface ApiQuery<Data> {
    result: UseQueryResult<Data>;
    isOnline: boolean;
    /** True while the data can only be read from the cache. */
    isReadOnly: boolean;
}

/** Leaving the screen aborts `signal`. `initialData` is used when the cache has no data for `queryKey`. */
export function useApiQuery<Data>(
    queryKey: QueryKey,
    fetchData: (signal: AbortSignal) => Promise<Data>,
    initialData?: Data,
): ApiQuery<Data> {
    const isOnline = useIsOnline();
    const result = useQuery({ queryKey, queryFn: ({ signal }) => fetchData(signal), initialData, enabled: isOnline });
    return { result, isOnline, isReadOnly: !isOnline || result.isError };
}
