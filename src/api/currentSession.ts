import { nanoid } from '@reduxjs/toolkit';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../context/DependenciesContext';
import { ACCOUNT_STORAGE_QUERY_KEY } from './queryKeys';

/** The period from one sign-in, sign-out or Clear local data to the next. */
export interface Session {
    id: string;
    /** Null for a guest. */
    token: string | null;
}

const SESSION_QUERY_KEY = [...ACCOUNT_STORAGE_QUERY_KEY, 'session'];

/** The first caller in a process reads the token from the Keystore. */
export function useCurrentSession(): UseQueryResult<Session> {
    const { tokenStore } = useDependencies();
    return useQuery({
        queryKey: SESSION_QUERY_KEY,
        queryFn: async () => ({ id: nanoid(), token: await tokenStore.getToken() }),
        staleTime: 'static',
    });
}

export function isCurrentSession(queryClient: QueryClient, session: Session): boolean {
    return queryClient.getQueryData<Session>(SESSION_QUERY_KEY)?.id === session.id;
}

export async function replaceCurrentSession(queryClient: QueryClient, token: string | null): Promise<void> {
    await queryClient.cancelQueries({ queryKey: SESSION_QUERY_KEY });
    queryClient.setQueryData<Session>(SESSION_QUERY_KEY, { id: nanoid(), token });
}
