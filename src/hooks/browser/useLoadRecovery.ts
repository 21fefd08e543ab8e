import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '../useIsOnline';
import type { BrowserState } from './browserState';
import type { Browser } from './useBrowser';

const LOAD_TIMEOUT_MS = 30_000;

/** A repeated request would prolong an HTTP 429, and a repeated crash would recur, so those wait for Retry. */
const RECOVERABLE_STATUSES: BrowserState['status'][] = ['offline', 'timedOut', 'unloaded'];

/** Fails a load that gets no answer, and retries a failed one when the connection or the user returns. */
export function useLoadRecovery({ state, isVisible, dispatch, requestLoad }: Browser): void {
    const isOnline = useIsOnline();
    const isLoading = state.status === 'loading' || state.isAwaitingResponse;

    useEffect(() => {
        if (!isLoading || !isVisible) {
            return undefined;
        }
        const timer = setTimeout(() => dispatch({ type: 'loadTimedOut' }), LOAD_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [isLoading, isVisible, state.mountIndex, dispatch]);

    const retryLoad = useEffectEvent(() => {
        if (RECOVERABLE_STATUSES.includes(state.status)) {
            requestLoad({ type: 'reload' });
        }
    });

    useEffect(() => {
        if (isVisible) {
            retryLoad();
        }
    }, [isOnline, isVisible]);
}
