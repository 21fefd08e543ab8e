import type { QueryKey } from '@tanstack/react-query';

/** The prefix of the queries that read the token and the stored responses, once in a process. */
export const ACCOUNT_STORAGE_QUERY_KEY = ['accountStorage'];

/** The prefix of the queries that are stored for offline use. The keys below are part of the stored format. */
export const API_QUERY_KEY = ['api'];

export const GUEST_ROADMAP_QUERY_KEY = [...API_QUERY_KEY, 'roadmap'];

/** The prefix of the queries that are removed when a session ends. */
export const MEMBER_QUERY_KEY = [...API_QUERY_KEY, 'member'];

export const MEMBER_ROADMAP_QUERY_KEY = [...MEMBER_QUERY_KEY, 'roadmap'];

export const PROFILE_QUERY_KEY = [...MEMBER_QUERY_KEY, 'profile'];

export const THREADS_QUERY_KEY = [...MEMBER_QUERY_KEY, 'threads'];

export function getThreadQueryKey(threadId: string): QueryKey {
    return [...THREADS_QUERY_KEY, threadId];
}
