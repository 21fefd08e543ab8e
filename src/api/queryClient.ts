import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import type { Dependencies } from '../context/DependenciesContext';
import { ApiError } from './client';

export type PersistOptions = PersistQueryClientProviderProps['persistOptions'];

/** The prefix of the queries that are stored for offline use. */
export const API_KEY = ['api'];

/** The prefix of the queries that are removed when a session ends. */
export const MEMBER_KEY = [...API_KEY, 'member'];

export const API_CACHE_STORAGE_KEY = 'apiCache';

export function createQueryClient(onUnauthorized: () => void): QueryClient {
    function checkAuthorization(error: Error): void {
        if (error instanceof ApiError && error.code === 'unauthorized') {
            onUnauthorized();
        }
    }

    function handleMutationError(error: Error): void {
        checkAuthorization(error);
        if (!(error instanceof ApiError)) {
            // The screen turns read-only if its query fails too.
            void queryClient.invalidateQueries({ queryKey: API_KEY });
        }
    }

    const queryClient = new QueryClient({
        queryCache: new QueryCache({ onError: checkAuthorization }),
        mutationCache: new MutationCache({ onError: handleMutationError }),
        defaultOptions: {
            queries: { networkMode: 'always', retry: false, gcTime: Infinity },
            // The default mode queues an offline mutation and replays it later.
            mutations: { networkMode: 'always', gcTime: 0 },
        },
    });
    return queryClient;
}

export function createPersistOptions(storage: Dependencies['storage']): PersistOptions {
    return {
        persister: createAsyncStoragePersister({ storage, key: API_CACHE_STORAGE_KEY }),
        maxAge: Infinity,
        dehydrateOptions: {
            // The default drops a query whose last fetch failed, which would empty the cache while offline.
            shouldDehydrateQuery: query => query.queryKey[0] === API_KEY[0] && query.state.data !== undefined,
        },
    };
}

/** Applies a mutation's result to cached data. It adds no query, because the session may have ended meanwhile. */
export async function updateQueryData<Data>(
    queryClient: QueryClient,
    queryKey: QueryKey,
    updateData: (data: Data) => Data,
): Promise<void> {
    // A fetch that is in flight would overwrite the result with older data.
    await queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData<Data>(queryKey, data => data && updateData(data));
}
