import type { Action } from '@reduxjs/toolkit';
import { createContext, useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider as ReduxProvider } from 'react-redux';
import { loadAppStore, type AppStore } from '../storage/store';
import { useDependencies } from './DependenciesContext';
import { useRequiredContext } from './useRequiredContext';

/** An action that the settings lock holds until `resolve` receives the action to apply, or null. */
export interface HeldChange {
    action: Action;
    resolve: (confirmedAction: Action | null) => void;
}

interface StoreControls extends Omit<AppStore, 'store'> {
    heldChange: HeldChange | null;
    /** The number of failed writes since everything was last saved. */
    writeFailureCount: number;
}

interface StoreProviderProps {
    /** Rendered instead of `children` while the stored state cannot be read. */
    renderReadFailure: (retryRead: () => Promise<void>) => ReactElement;
    children: ReactNode;
}

const StoreContext = createContext<StoreControls | null>(null);

export function StoreProvider({ renderReadFailure, children }: StoreProviderProps): ReactElement | null {
    const { storage, clock } = useDependencies();
    const [appStore, setAppStore] = useState<AppStore | 'loading' | 'failed'>('loading');
    const [heldChange, setHeldChange] = useState<HeldChange | null>(null);
    const [writeFailureCount, setWriteFailureCount] = useState(0);

    const loadStore = useCallback(
        () =>
            loadAppStore({
                storage,
                getMonotonicMs: () => clock.getMonotonicMs(),
                onWriteFailure: () => setWriteFailureCount(count => count + 1),
                onAllSaved: () => setWriteFailureCount(0),
                confirmChange: async action => {
                    const result = await new Promise<Action | null>(resolve => setHeldChange({ action, resolve }));
                    setHeldChange(null);
                    return result;
                },
            }).then(setAppStore, () => setAppStore('failed')),
        [storage, clock],
    );

    useEffect(() => {
        void loadStore();
    }, [loadStore]);

    if (appStore === 'loading') {
        return null;
    }
    if (appStore === 'failed') {
        return renderReadFailure(loadStore);
    }
    return (
        <ReduxProvider store={appStore.store}>
            <StoreContext value={{ ...appStore, heldChange, writeFailureCount }}>{children}</StoreContext>
        </ReduxProvider>
    );
}

export function useStoreControls(): StoreControls {
    return useRequiredContext(StoreContext, 'StoreContext');
}
