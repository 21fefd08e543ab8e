import { nanoid } from '@reduxjs/toolkit';
import { useMutation, useQueryClient, type QueryKey, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useSession } from './SessionContext';
import { unwrapResponse, type ApiSchemas } from './client';
import { MEMBER_KEY, updateQueryData } from './queryClient';
import { useApiQuery, type ApiQuery } from './useApiQuery';

const THREADS_KEY = [...MEMBER_KEY, 'threads'];

function getThreadKey(threadId: string): QueryKey {
    return [...THREADS_KEY, threadId];
}

export function useThreads(): ApiQuery<ApiSchemas['SupportThreadList']> {
    const { api } = useSession();
    return useApiQuery(THREADS_KEY, signal => unwrapResponse(api.GET('/support/threads', { signal })));
}

export function useThread(id: string): ApiQuery<ApiSchemas['SupportThreadDetail']> {
    const { api } = useSession();
    return useApiQuery(getThreadKey(id), signal =>
        unwrapResponse(api.GET('/support/threads/{id}', { params: { path: { id } }, signal })),
    );
}

/** A retry of the same body reuses its idempotency key, because a request that timed out may have been stored. */
function useSupportMutation<Body>(
    send: (body: Body, header: { 'idempotency-key': string }) => Promise<unknown>,
): UseMutationResult<unknown, Error, Body> {
    const queryClient = useQueryClient();
    const lastAttempt = useRef<{ bodyJson: string; key: string }>(null);

    return useMutation({
        mutationFn: body => {
            const bodyJson = JSON.stringify(body);
            if (lastAttempt.current?.bodyJson !== bodyJson) {
                lastAttempt.current = { bodyJson, key: nanoid() };
            }
            return send(body, { 'idempotency-key': lastAttempt.current.key });
        },
        onSuccess: () => {
            lastAttempt.current = null;
            void queryClient.invalidateQueries({ queryKey: THREADS_KEY });
        },
    });
}

export function useCreateThread(): UseMutationResult<unknown, Error, ApiSchemas['NewSupportThread']> {
    const { api } = useSession();
    const queryClient = useQueryClient();
    return useSupportMutation(async (body, header) => {
        const thread = await unwrapResponse(api.POST('/support/threads', { params: { header }, body }));
        await updateQueryData<ApiSchemas['SupportThreadList']>(queryClient, THREADS_KEY, ({ threads }) => ({
            threads: [thread, ...threads.filter(({ id }) => id !== thread.id)],
        }));
    });
}

export function useSendReply(id: string): UseMutationResult<unknown, Error, ApiSchemas['NewSupportMessage']> {
    const { api } = useSession();
    const queryClient = useQueryClient();
    return useSupportMutation(async (body, header) => {
        const message = await unwrapResponse(
            api.POST('/support/threads/{id}/messages', { params: { path: { id }, header }, body }),
        );
        await updateQueryData<ApiSchemas['SupportThreadDetail']>(queryClient, getThreadKey(id), thread => ({
            ...thread,
            messages: [...thread.messages.filter(cachedMessage => cachedMessage.id !== message.id), message],
        }));
    });
}
