import { useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '../context/DependenciesContext';
import { API_CACHE_STORAGE_KEY } from './queryClient';
import { useSession } from './SessionContext';

/** Returns a function that deletes the session and the cached responses, and rejects unless all of them are gone. */
export function useClearAccountData(): () => Promise<void> {
    const { storage } = useDependencies();
    const { endSession } = useSession();
    const queryClient = useQueryClient();

    return async () => {
        queryClient.clear();
        await Promise.all([endSession(), storage.removeItem(API_CACHE_STORAGE_KEY)]);
    };
}
