import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDependencies } from '../context/DependenciesContext';
import { recordUnconfirmedDeletion } from '../storage/accountRequests';
import { deleteDrafts } from '../storage/supportDrafts';
import { logError } from '../utils/logger';
import { updateQueryData } from './apiCache';
import type { ApiCall, ApiSchemas } from './client';
import { isOutcomeUnknown } from './errors';
import { PROFILE_QUERY_KEY } from './queryKeys';
import { useSession } from './SessionContext';
import { useApiMutation } from './useApiMutation';
import { useApiQuery, type ApiQuery } from './useApiQuery';
import { useSessionControls } from './useSessionControls';

export type Profile = ApiSchemas['Profile'];

/** Unlike a session that expires, one that the member ends takes the drafts with it. */
function useLeaveAccount(): () => Promise<void> {
    const { endSession } = useSessionControls();
    const dispatch = useDispatch();
    return () => {
        dispatch(deleteDrafts());
        return endSession();
    };
}

export function useSignOut(): () => Promise<void> {
    const { token } = useSession();
    const { revokeToken } = useSessionControls();
    const leaveAccount = useLeaveAccount();
    return () => {
        revokeToken(token);
        return leaveAccount();
    };
}

export function useProfile(): ApiQuery<Profile> {
    const { sendRequest } = useSession();
    return useApiQuery(PROFILE_QUERY_KEY, signal => sendRequest(api => api.GET('/me', { signal })));
}

/** Returns a function that sends a request and caches the profile in its response. */
function useProfileRequest(): (callApi: ApiCall<Profile>, unauthorizedMessage: string) => Promise<void> {
    const { sendRequest } = useSession();
    const queryClient = useQueryClient();
    return async (callApi, unauthorizedMessage) => {
        const profile = await sendRequest(callApi, unauthorizedMessage);
        await updateQueryData(queryClient, PROFILE_QUERY_KEY, () => profile);
    };
}

export function useUpdateProfile(): (body: ApiSchemas['ProfileUpdate']) => Promise<void> {
    const { t } = useTranslation();
    const sendProfileRequest = useProfileRequest();
    return body => sendProfileRequest(api => api.PATCH('/me', { body }), t('account.name.unauthorized'));
}

export function useUploadAvatar(): UseMutationResult<void, Error, string> {
    const { t } = useTranslation();
    const { fetch } = useDependencies();
    const sendProfileRequest = useProfileRequest();
    return useApiMutation(async (fileUri: string) => {
        // Expo's fetch rejects React Native's `{ uri }` form parts, so the file is read first.
        const file = await fetch(fileUri);
        const formData = new FormData();
        formData.append('avatar', await file.blob(), 'avatar');
        await sendProfileRequest(
            api => api.PUT('/me/avatar', { body: { avatar: fileUri }, bodySerializer: () => formData }),
            t('account.picture.unauthorized'),
        );
    });
}

export function useDeleteAvatar(): UseMutationResult<void, Error, void> {
    const { t } = useTranslation();
    const sendProfileRequest = useProfileRequest();
    return useApiMutation(() => sendProfileRequest(api => api.DELETE('/me/avatar'), t('account.picture.unauthorized')));
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
    const { t } = useTranslation();
    const { sendRequest } = useSession();
    const dispatch = useDispatch();
    const leaveAccount = useLeaveAccount();
    return useApiMutation(async () => {
        try {
            await sendRequest(api => api.DELETE('/me'), t('account.delete.unauthorized'));
        } catch (error) {
            if (isOutcomeUnknown(error)) {
                dispatch(recordUnconfirmedDeletion());
            }
            throw error;
        }
        await leaveAccount().catch((error: unknown) => logError('Cannot delete the data of the account', error));
    });
}
