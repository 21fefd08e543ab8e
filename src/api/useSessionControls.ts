import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useDispatch } from 'react-redux';
import { useDependencies } from '../context/DependenciesContext';
import { useSnackbar } from '../context/SnackbarContext';
import { useStoreControls } from '../context/StoreContext';
import { resetAccountRequests } from '../storage/accountRequests';
import { setDraftOwner } from '../storage/supportDrafts';
import { deleteMemberResponses } from './apiCache';
import { sendApiRequest, type ApiSchemas } from './client';
import { replaceCurrentSession } from './currentSession';
import { PROFILE_QUERY_KEY } from './queryKeys';

interface SessionControls {
    startSession: (signInResult: ApiSchemas['SignInResult']) => Promise<void>;
    /** Rejects unless the token and the member's responses are deleted from the phone. Drafts stay. */
    endSession: () => Promise<void>;
    /** Sends the request without waiting for it. A token that could not be revoked expires on the server. */
    revokeToken: (token: string | null) => void;
}

export function useSessionControls(): SessionControls {
    const dependencies = useDependencies();
    const { storage, tokenStore } = dependencies;
    const { flushWrites } = useStoreControls();
    const { hideSnackbar } = useSnackbar();
    const dispatch = useDispatch();
    const queryClient = useQueryClient();

    return {
        startSession: async ({ token, profile }) => {
            // The token is stored last, so that a process that ends here leaves no other member's data beside it.
            dispatch(setDraftOwner(profile.id));
            await Promise.all([flushWrites(), deleteMemberResponses(queryClient, storage)]);
            await tokenStore.setToken(token);
            queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
            await replaceCurrentSession(queryClient, token);
            dispatch(resetAccountRequests());
            hideSnackbar();
        },
        endSession: async () => {
            hideSnackbar();
            dispatch(resetAccountRequests());
            await replaceCurrentSession(queryClient, null);
            await Promise.all([
                tokenStore.deleteToken(),
                deleteMemberResponses(queryClient, storage),
                Image.clearDiskCache(),
                Image.clearMemoryCache(),
            ]);
        },
        revokeToken: token => {
            if (token !== null) {
                sendApiRequest(dependencies, token, api => api.DELETE('/auth/session')).catch(() => undefined);
            }
        },
    };
}
