import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { ApiSchemas } from './client';
import { getThreadQueryKey, THREADS_QUERY_KEY } from './queryKeys';
import { useSession, type SendRequest } from './SessionContext';
import { useApiQuery, type ApiQuery } from './useApiQuery';

type ThreadSummary = ApiSchemas['SupportThread'];

export type ThreadList = ApiSchemas['SupportThreadList'];

export type Thread = ApiSchemas['SupportThreadDetail'];

const PREFETCH_BATCH_SIZE = 4;

/** Inserts or replaces the summary of `thread`, and orders the list as the server does. */
export function upsertSummary(list: ThreadList | undefined, thread: Thread): ThreadList {
    const { id, subject, status, createdAt, lastMessageAt } = thread;
    const otherSummaries = list?.threads.filter(summary => summary.id !== id) ?? [];
    const threads = [{ id, subject, status, createdAt, lastMessageAt }, ...otherSummaries];
    threads.sort((first, second) => Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt));
    return { threads };
}

export function hasNewerMessages(summary: ThreadSummary, thread: Thread): boolean {
    return Date.parse(summary.lastMessageAt) > Date.parse(thread.lastMessageAt);
}

function isSummaryOf(summary: ThreadSummary, thread: Thread | undefined): boolean {
    return summary.status === thread?.status && summary.lastMessageAt === thread.lastMessageAt;
}

function findSummary(queryClient: QueryClient, id: string): ThreadSummary | undefined {
    return queryClient.getQueryData<ThreadList>(THREADS_QUERY_KEY)?.threads.find(summary => summary.id === id);
}

/** Caches each thread that is new or has changed, so that it opens offline. Stops when Support closes. */
async function prefetchThreads(queryClient: QueryClient, sendRequest: SendRequest, list: ThreadList): Promise<void> {
    const remainingSummaries = list.threads.filter(
        summary => !isSummaryOf(summary, queryClient.getQueryData<Thread>(getThreadQueryKey(summary.id))),
    );
    const listQuery = queryClient.getQueryCache().find({ queryKey: THREADS_QUERY_KEY });

    while (remainingSummaries.length > 0 && listQuery?.isActive()) {
        const requests = remainingSummaries.splice(0, PREFETCH_BATCH_SIZE).map(({ id }) =>
            queryClient.query({
                queryKey: getThreadQueryKey(id),
                queryFn: () => fetchThread(queryClient, sendRequest, id),
            }),
        );
        await Promise.all(requests);
    }
}

/** Also updates the thread's row in the list. */
async function fetchThread(queryClient: QueryClient, sendRequest: SendRequest, id: string): Promise<Thread> {
    const thread = await sendRequest(api => api.GET('/support/threads/{id}', { params: { path: { id } } }));
    const summary = findSummary(queryClient, id);
    if (summary && !hasNewerMessages(summary, thread) && !isSummaryOf(summary, thread)) {
        queryClient.setQueryData<ThreadList>(THREADS_QUERY_KEY, list => upsertSummary(list, thread));
    }
    return thread;
}

export function useThreads(): ApiQuery<ThreadList> {
    const { sendRequest } = useSession();
    const queryClient = useQueryClient();
    return useApiQuery(THREADS_QUERY_KEY, async signal => {
        const list = await sendRequest(api => api.GET('/support/threads', { signal }));
        // A thread that failed to load is requested again when it opens, and with the next list.
        prefetchThreads(queryClient, sendRequest, list).catch(() => undefined);
        return list;
    });
}

/** `summary` is the thread's row in the list, which is newer than the thread if only the list could be fetched. */
export function useThread(id: string): { query: ApiQuery<Thread>; summary: ThreadSummary | undefined } {
    const { sendRequest } = useSession();
    const queryClient = useQueryClient();
    const query = useApiQuery(getThreadQueryKey(id), () => fetchThread(queryClient, sendRequest, id));
    return { query, summary: findSummary(queryClient, id) ?? query.result.data };
}
