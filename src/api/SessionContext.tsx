import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useDependencies } from '../context/DependenciesContext';
import { useShowSnackbar } from '../context/SnackbarContext';
import { useRequiredContext } from '../context/useRequiredContext';
import { confirmAccountExists } from '../storage/accountRequests';
import type { RootState } from '../storage/rootReducer';
import { deleteDrafts } from '../storage/supportDrafts';
import { logError } from '../utils/logger';
import { useApiCacheRestore } from './apiCache';
import { sendApiRequest, type ApiCall } from './client';
import { isCurrentSession, type Session } from './currentSession';
import { ApiError, SessionEndedError } from './errors';
import { useSessionControls } from './useSessionControls';

/**
 * Rejects with `SessionEndedError` if the session ends before the response arrives, so that no caller receives another
 * member's data. A 401 ends the session and shows `unauthorizedMessage`.
 */
export type SendRequest = <Data>(callApi: ApiCall<Data>, unauthorizedMessage?: string) => Promise<Data>;

interface SessionContextValue {
    token: string | null;
    isSignedIn: boolean;
    sendRequest: SendRequest;
}

interface SessionProviderProps {
    session: Session;
    /** Rendered instead of `children` while the stored responses are being read. */
    placeholder: ReactNode;
    children: ReactNode;
}

/** A 401 opens Account only above these screens. It can also arrive after the user has gone back to a chat. */
const MEMBER_ROUTE_NAMES: unknown[] = ['Roadmap', 'Support', 'SupportThread'];

const SessionContext = createContext<SessionContextValue | null>(null);

export function useSession(): SessionContextValue {
    return useRequiredContext(SessionContext, 'SessionContext');
}

export function SessionProvider({ session, placeholder, children }: SessionProviderProps): ReactElement {
    const { t } = useTranslation();
    const dependencies = useDependencies();
    const navigation = useNavigation();
    const queryClient = useQueryClient();
    const store = useStore<RootState>();
    const showSnackbar = useShowSnackbar();
    const { endSession } = useSessionControls();
    const { token } = session;
    const isSignedIn = token !== null;
    const isCacheRestored = useApiCacheRestore(isSignedIn);

    function assertSessionIsCurrent(): void {
        if (!isCurrentSession(queryClient, session)) {
            throw new SessionEndedError('The session of the request has been replaced.');
        }
    }

    function handleUnauthorized(message: string): void {
        const isProbablyDeleted = store.getState().accountRequests.unconfirmedDeletionAt !== null;
        if (isProbablyDeleted) {
            store.dispatch(deleteDrafts());
        }
        endSession().catch((error: unknown) => logError('Cannot delete the data of the expired session', error));
        showSnackbar(isProbablyDeleted ? t('account.delete.probablyDone') : message);
        if (!isProbablyDeleted && MEMBER_ROUTE_NAMES.includes(navigation.getState()?.routes.at(-1)?.name)) {
            navigation.navigate('Account', { isSignInRequest: true });
        }
    }

    const sendRequest: SendRequest = async (callApi, unauthorizedMessage = t('account.sessionExpired')) => {
        assertSessionIsCurrent();
        try {
            const data = await sendApiRequest(dependencies, token, callApi).finally(assertSessionIsCurrent);
            store.dispatch(confirmAccountExists());
            return data;
        } catch (error) {
            if (error instanceof ApiError && error.code === 'unauthorized') {
                handleUnauthorized(unauthorizedMessage);
                throw new SessionEndedError('The API responded with status 401.');
            }
            throw error;
        }
    };

    return (
        <SessionContext value={{ token, isSignedIn, sendRequest }}>
            {isCacheRestored ? children : placeholder}
        </SessionContext>
    );
}
