import {
    dehydrate,
    matchQuery,
    useQuery,
    type QueryCacheNotifyEvent,
    type QueryClient,
    type QueryKey,
} from '@tanstack/react-query';
import * as v from 'valibot';
import { useDependencies } from '../context/DependenciesContext';
import type { KeyValueStorage } from '../storage/storedSlice';
import { logError } from '../utils/logger';
import type { ApiSchemas } from './client';
import {
    ACCOUNT_STORAGE_QUERY_KEY,
    API_QUERY_KEY,
    GUEST_ROADMAP_QUERY_KEY,
    MEMBER_QUERY_KEY,
    MEMBER_ROADMAP_QUERY_KEY,
} from './queryKeys';

const STORAGE_KEY = 'apiCache';

const RESTORE_QUERY_KEY = [...ACCOUNT_STORAGE_QUERY_KEY, 'apiCache'];

/** The responses that arrive within this time share one write. */
const WRITE_DELAY_MS = 250;

const storedQuerySchema = v.object({ queryKey: v.array(v.string()), state: v.object({ data: v.looseObject({}) }) });

/** A corrupt value counts as an empty cache, because the server has all of its data. */
const storedCacheSchema = v.fallback(
    v.pipe(v.string(), v.parseJson(), v.object({ clientState: v.object({ queries: v.array(storedQuerySchema) }) })),
    { clientState: { queries: [] } },
);

function isApiDataChange(event: QueryCacheNotifyEvent): boolean {
    const isDataChange = event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    return isDataChange && matchQuery({ queryKey: API_QUERY_KEY }, event.query);
}

async function writeApiCache(queryClient: QueryClient, storage: KeyValueStorage): Promise<void> {
    const clientState = dehydrate(queryClient, {
        // The default drops a query whose last fetch failed, which would empty the cache while offline.
        shouldDehydrateQuery: query => matchQuery({ queryKey: API_QUERY_KEY }, query) && query.state.data !== undefined,
        shouldDehydrateMutation: () => false,
    });
    await storage
        .setItem(STORAGE_KEY, JSON.stringify({ clientState }))
        .catch((error: unknown) => logError(`Cannot write "${STORAGE_KEY}"`, error));
}

/** The member's roadmap becomes the guest's, without the member's votes. */
function removeMemberQueries(queryClient: QueryClient): void {
    const roadmap = queryClient.getQueryData<ApiSchemas['Roadmap']>(MEMBER_ROADMAP_QUERY_KEY);
    if (roadmap) {
        const items = roadmap.items.map(item => ({ ...item, hasVoted: false }));
        queryClient.setQueryData(GUEST_ROADMAP_QUERY_KEY, { items });
    }
    queryClient.removeQueries({ queryKey: MEMBER_QUERY_KEY });
}

/** Writing starts only after a successful read. React Query's own persister deletes a value that it fails to read. */
async function restoreApiCache(queryClient: QueryClient, storage: KeyValueStorage): Promise<void> {
    const { clientState } = v.parse(storedCacheSchema, await storage.getItem(STORAGE_KEY));
    for (const { queryKey, state } of clientState.queries) {
        queryClient.setQueryData(queryKey, (fetchedData: unknown) => fetchedData ?? state.data);
    }
    let writeTimer: ReturnType<typeof setTimeout> | undefined;
    queryClient.getQueryCache().subscribe(event => {
        if (isApiDataChange(event)) {
            writeTimer ??= setTimeout(() => {
                writeTimer = undefined;
                void writeApiCache(queryClient, storage);
            }, WRITE_DELAY_MS);
        }
    });
}

/** Loads the stored responses into the query cache. Returns true when the read has succeeded or failed. */
export function useApiCacheRestore(isSignedIn: boolean): boolean {
    const { storage } = useDependencies();
    const { isFetched } = useQuery({
        queryKey: RESTORE_QUERY_KEY,
        queryFn: async ({ client }) => {
            await restoreApiCache(client, storage);
            // A token that cannot be decrypted ends its session without a sign-out.
            if (!isSignedIn) {
                removeMemberQueries(client);
            }
            return null;
        },
        staleTime: 'static',
    });
    return isFetched;
}

/** Deletes the member's responses from memory and from storage, even if the stored ones could not be read. */
export async function deleteMemberResponses(queryClient: QueryClient, storage: KeyValueStorage): Promise<void> {
    removeMemberQueries(queryClient);
    queryClient.getMutationCache().clear();
    await storage.removeItem(STORAGE_KEY);
    if (queryClient.getQueryData(GUEST_ROADMAP_QUERY_KEY)) {
        await writeApiCache(queryClient, storage);
    }
}

/** Applies a mutation's result to cached data, and repeats a fetch of that data that was in flight or had failed. */
export async function updateQueryData<Data>(
    queryClient: QueryClient,
    queryKey: QueryKey,
    updateData: (data: Data | undefined) => Data | undefined,
): Promise<void> {
    const state = queryClient.getQueryState(queryKey);
    // A fetch that is in flight would overwrite the result with older data.
    await queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData<Data>(queryKey, updateData);
    if (state?.fetchStatus === 'fetching' || state?.status === 'error') {
        void queryClient.invalidateQueries({ queryKey, exact: true });
    }
}
