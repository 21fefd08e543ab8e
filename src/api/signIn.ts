import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useStoreControls } from '../context/StoreContext';
import { revertCodeRequest, saveCodeRequest } from '../storage/accountRequests';
import { useAppSelector } from '../storage/hooks';
import type { ApiSchemas } from './client';
import { ApiError, TimeoutError } from './errors';
import { useSession } from './SessionContext';
import { useApiMutation } from './useApiMutation';
import { useSessionControls } from './useSessionControls';

/**
 * Returns a function that asks the server to mail a code. It resolves to null when the code was sent, and to a warning
 * after a timeout or a 429, when the inbox probably holds a code as well. Any other failure rejects.
 */
export function useRequestCode(): (email: string) => Promise<string | null> {
    const { t } = useTranslation();
    const { sendRequest } = useSession();
    const { flushWrites } = useStoreControls();
    const dispatch = useDispatch();
    const previousRequest = useAppSelector(state => state.accountRequests.codeRequest);

    return async email => {
        // The process can end before the response arrives, while the user looks for the mail.
        const request = { email, requestedAt: Date.now() };
        dispatch(saveCodeRequest(request));
        await flushWrites();
        try {
            await sendRequest(api => api.POST('/auth/code', { body: { email } }));
            return null;
        } catch (error) {
            if (error instanceof TimeoutError) {
                return t('account.code.unconfirmed');
            }
            if (error instanceof ApiError && error.code === 'rate_limited') {
                return error.message;
            }
            dispatch(revertCodeRequest({ request, previousRequest }));
            throw error;
        }
    };
}

export function useVerifyCode(): UseMutationResult<void, Error, ApiSchemas['VerifyRequest']> {
    const { sendRequest } = useSession();
    const { startSession } = useSessionControls();
    return useApiMutation(async body => startSession(await sendRequest(api => api.POST('/auth/verify', { body }))));
}
