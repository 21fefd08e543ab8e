import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

/** Returns the `refreshControl` of a scrolling view. It shows progress until the promise of `onRefresh` resolves. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function refreshContent(): Promise<void> {
        setIsRefreshing(true);
        await onRefresh?.();
        setIsRefreshing(false);
    }

    return onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refreshContent} />;
}
