import { useNavigation } from '@react-navigation/native';
import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { Image } from 'expo-image';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createApiClient, type ApiClient } from './client';
import { createPersistOptions, createQueryClient, MEMBER_KEY, type PersistOptions } from './queryClient';
import { useAppStateEffect } from '../hooks/useAppStateEffect';
import { useRequiredContext } from '../context/useRequiredContext';
import { useDependencies } from '../context/DependenciesContext';
import { useShowSnackbar } from '../context/SnackbarContext';

interface Session {
    isSignedIn: boolean;
    api: ApiClient;
    authHeaders: Record<string, string>;
    startSession: (token: string) => Promise<void>;
    endSession: () => Promise<void>;
}

interface SessionProviderProps {
    children: ReactNode;
}

const API_ROUTE_NAMES = ['Account', 'Roadmap', 'Support'];

const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
    return useRequiredContext(SessionContext, 'SessionContext');
}

/** Covers every way to lose a session, including a token that cannot be decrypted at start. */
function MemberCacheCleanup({ persistOptions }: { persistOptions: PersistOptions }): null {
    const { isSignedIn } = useSession();
    const queryClient = useQueryClient();
    const isRestoring = useIsRestoring();

    useEffect(() => {
        if (!isSignedIn && !isRestoring) {
            queryClient.removeQueries({ queryKey: MEMBER_KEY });
            // At start, this effect runs before the provider watches the cache for changes.
            void persistQueryClientSave({ ...persistOptions, queryClient });
        }
    }, [isSignedIn, isRestoring, queryClient, persistOptions]);

    return null;
}

/** Holds the token in memory, and provides the API client and the query cache. */
export function SessionProvider({ children }: SessionProviderProps): ReactElement | null {
    const { t } = useTranslation();
    const dependencies = useDependencies();
    const { tokenStore, storage } = dependencies;
    const navigation = useNavigation();
    const showSnackbar = useShowSnackbar();
    const [token, setToken] = useState<string | null>();

    async function startSession(newToken: string): Promise<void> {
        await tokenStore.setToken(newToken);
        setToken(newToken);
    }

    async function endSession(): Promise<void> {
        setToken(null);
        await Promise.all([tokenStore.deleteToken(), Image.clearDiskCache(), Image.clearMemoryCache()]);
    }

    function handleUnauthorized(): void {
        void endSession();
        showSnackbar(t('account.sessionExpired'));
        // The response to a mutation can arrive after the user has gone back to a chat.
        if (navigation.getState()?.routes.some(route => API_ROUTE_NAMES.includes(route.name))) {
            navigation.navigate('Account', { isSignInRequest: true });
        }
    }

    const [queryClient] = useState(() => createQueryClient(handleUnauthorized));
    const [persistOptions] = useState(() => createPersistOptions(storage));

    useEffect(() => {
        tokenStore.getToken().then(setToken, () => setToken(null));
    }, [tokenStore]);

    // Only the queries of open screens are fetched again.
    useAppStateEffect('active', () => queryClient.invalidateQueries());

    if (token === undefined) {
        return null;
    }
    const authHeaders: Record<string, string> = token === null ? {} : { Authorization: `Bearer ${token}` };
    const api = createApiClient(dependencies, authHeaders);

    return (
        <SessionContext value={{ isSignedIn: token !== null, api, authHeaders, startSession, endSession }}>
            <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
                <MemberCacheCleanup persistOptions={persistOptions} />
                {children}
            </PersistQueryClientProvider>
        </SessionContext>
    );
}
