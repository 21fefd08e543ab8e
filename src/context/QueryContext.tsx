import { QueryClient, QueryClientProvider, type DefaultOptions } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

interface QueryProviderProps {
    children: ReactNode;
}

const DEFAULT_OPTIONS: DefaultOptions = {
    queries: { networkMode: 'always', retry: false, gcTime: Infinity },
    // The default mode queues an offline mutation and replays it later.
    mutations: { networkMode: 'always' },
};

/** Provides the cache of device and API queries, and refetches those of open screens when the app becomes active. */
export function QueryProvider({ children }: QueryProviderProps): ReactElement {
    const [queryClient] = useState(() => new QueryClient({ defaultOptions: DEFAULT_OPTIONS }));

    useEffect(() => {
        const subscription = AppState.addEventListener('change', appState => {
            if (appState === 'active') {
                void queryClient.invalidateQueries();
            }
        });
        return () => subscription.remove();
    }, [queryClient]);

    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
