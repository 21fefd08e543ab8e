import { nanoid } from '@reduxjs/toolkit';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useStoreControls } from '../context/StoreContext';
import { useAppSelector } from '../storage/hooks';
import { NEW_THREAD_DRAFT_ID, saveSendAttempt } from '../storage/supportDrafts';
import { updateQueryData } from './apiCache';
import type { ApiSchemas } from './client';
import { getThreadQueryKey, THREADS_QUERY_KEY } from './queryKeys';
import { useSession } from './SessionContext';
import { upsertSummary, type Thread, type ThreadList } from './supportQueries';

/**
 * Returns a function that stores an idempotency key for `body`, and resolves to its header. A draft that is sent again
 * unchanged reuses its key, also after a restart, because the server may have stored a request that got no response.
 */
function useIdempotencyHeader(draftId: string): (body: object) => Promise<{ 'idempotency-key': string }> {
    const { flushWrites } = useStoreControls();
    const dispatch = useDispatch();
    const lastAttempt = useAppSelector(state => state.supportDrafts.lastAttemptByDraftId[draftId]);

    return async body => {
        const bodyJson = JSON.stringify(body);
        const idempotencyKey = lastAttempt?.bodyJson === bodyJson ? lastAttempt.idempotencyKey : nanoid();
        dispatch(saveSendAttempt({ draftId, attempt: { bodyJson, idempotencyKey } }));
        await flushWrites();
        return { 'idempotency-key': idempotencyKey };
    };
}

async function cacheThread(queryClient: QueryClient, thread: Thread): Promise<void> {
    await updateQueryData(queryClient, getThreadQueryKey(thread.id), () => thread);
    await updateQueryData<ThreadList>(queryClient, THREADS_QUERY_KEY, list => upsertSummary(list, thread));
}

export function useCreateThread(): (body: ApiSchemas['NewSupportThread']) => Promise<void> {
    const { t } = useTranslation();
    const { sendRequest } = useSession();
    const queryClient = useQueryClient();
    const prepareHeader = useIdempotencyHeader(NEW_THREAD_DRAFT_ID);

    return async body => {
        const params = { header: await prepareHeader(body) };
        const thread = await sendRequest(
            api => api.POST('/support/threads', { params, body }),
            t('support.sendFailure.unauthorized'),
        );
        await cacheThread(queryClient, thread);
    };
}

export function useSendReply(id: string): (body: ApiSchemas['NewSupportMessage']) => Promise<void> {
    const { t } = useTranslation();
    const { sendRequest } = useSession();
    const queryClient = useQueryClient();
    const prepareHeader = useIdempotencyHeader(id);
    const queryKey = getThreadQueryKey(id);

    return async body => {
        const params = { path: { id }, header: await prepareHeader(body) };
        const reply = await sendRequest(
            api => api.POST('/support/threads/{id}/messages', { params, body }),
            t('support.sendFailure.unauthorized'),
        );
        const thread = queryClient.getQueryData<Thread>(queryKey);
        // A retry returns the reply that the server had already stored.
        if (thread && !thread.messages.some(message => message.id === reply.id)) {
            const messages = [...thread.messages, reply];
            await cacheThread(queryClient, { ...thread, status: 'open', lastMessageAt: reply.createdAt, messages });
        }
        // Staff may have answered while the reply was being written.
        void queryClient.invalidateQueries({ queryKey });
    };
}
