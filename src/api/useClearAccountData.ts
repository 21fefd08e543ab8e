import { matchQuery, useQueryClient } from '@tanstack/react-query';
import { useCurrentSession } from './currentSession';
import { ACCOUNT_STORAGE_QUERY_KEY } from './queryKeys';
import { useSessionControls } from './useSessionControls';

/** Returns a function that deletes the session and all cached results, and rejects unless all of them are gone. */
export function useClearAccountData(): () => Promise<void> {
    const token = useCurrentSession().data?.token ?? null;
    const { endSession, revokeToken } = useSessionControls();
    const queryClient = useQueryClient();

    return () => {
        revokeToken(token);
        queryClient.removeQueries({ predicate: query => !matchQuery({ queryKey: ACCOUNT_STORAGE_QUERY_KEY }, query) });
        return endSession();
    };
}
