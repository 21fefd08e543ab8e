import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';
import { useDependencies } from '../context/DependenciesContext';
import { useSession } from './SessionContext';
import { deleteDrafts, setDraftOwner } from '../storage/supportDrafts';
import { unwrapResponse, type ApiSchemas } from './client';
import { MEMBER_KEY, updateQueryData } from './queryClient';
import { useApiQuery, type ApiQuery } from './useApiQuery';

export type Profile = ApiSchemas['Profile'];

const PROFILE_KEY = [...MEMBER_KEY, 'profile'];

export function useRequestCode(): UseMutationResult<unknown, Error, ApiSchemas['CodeRequest']> {
    const { api } = useSession();
    return useMutation({ mutationFn: body => unwrapResponse(api.POST('/auth/code', { body })) });
}

export function useVerifyCode(): UseMutationResult<void, Error, ApiSchemas['VerifyRequest']> {
    const { api, startSession } = useSession();
    const dispatch = useDispatch();
    const queryClient = useQueryClient();
    return useMutation({
        // Returns nothing, because react-query would keep the token in its cache.
        mutationFn: async body => {
            const { token, profile } = await unwrapResponse(api.POST('/auth/verify', { body }));
            queryClient.removeQueries({ queryKey: MEMBER_KEY });
            queryClient.setQueryData(PROFILE_KEY, profile);
            dispatch(setDraftOwner(profile.id));
            await startSession(token);
        },
    });
}

/** Unlike a session that expires, one that the member ends takes the drafts with it. */
function useLeaveAccount(): () => Promise<void> {
    const { endSession } = useSession();
    const dispatch = useDispatch();
    return () => {
        dispatch(deleteDrafts());
        return endSession();
    };
}

export function useSignOut(): () => Promise<void> {
    const { api } = useSession();
    const leaveAccount = useLeaveAccount();
    return () => {
        // Signing out works offline too. A token that could not be revoked expires on the server.
        api.DELETE('/auth/session').catch(() => undefined);
        return leaveAccount();
    };
}

export function useProfile(): ApiQuery<Profile> {
    const { api } = useSession();
    return useApiQuery(PROFILE_KEY, signal => unwrapResponse(api.GET('/me', { signal })));
}

function useProfileMutation<Input>(
    mutationFn: (input: Input) => Promise<Profile>,
): UseMutationResult<Profile, Error, Input> {
    const queryClient = useQueryClient();
    return useMutation({ mutationFn, onSuccess: profile => updateQueryData(queryClient, PROFILE_KEY, () => profile) });
}

export function useUpdateProfile(): UseMutationResult<Profile, Error, ApiSchemas['ProfileUpdate']> {
    const { api } = useSession();
    return useProfileMutation(body => unwrapResponse(api.PATCH('/me', { body })));
}

export function useUploadAvatar(): UseMutationResult<Profile, Error, string> {
    const { api } = useSession();
    const { fetch } = useDependencies();
    return useProfileMutation(async fileUri => {
        // Expo's fetch rejects React Native's `{ uri }` form parts, so the file is read first.
        const file = await fetch(fileUri);
        const formData = new FormData();
        formData.append('avatar', await file.blob(), 'avatar');
        return unwrapResponse(api.PUT('/me/avatar', { body: { avatar: fileUri }, bodySerializer: () => formData }));
    });
}

export function useDeleteAvatar(): UseMutationResult<Profile, Error, void> {
    const { api } = useSession();
    return useProfileMutation(() => unwrapResponse(api.DELETE('/me/avatar')));
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
    const { api } = useSession();
    const leaveAccount = useLeaveAccount();
    return useMutation({ mutationFn: () => unwrapResponse(api.DELETE('/me')), onSuccess: leaveAccount });
}
