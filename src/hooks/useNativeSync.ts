import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import { useAppSelector } from '../storage/hooks';
import { createPalette } from '../theme/palette';
import { logError } from '../utils/logger';
import { useSyncRules } from './blocking/useSyncRules';
import { useAppStateEffect } from './useAppStateEffect';
import { BLOCKING_QUERY_KEY } from './useBlockingStatus';
import { useRefreshPermissions } from './useRefreshPermissions';

/** Copies the rules after each change. A failed copy is repeated when the app returns to the foreground. */
function useRuleSync(): void {
    const syncRules = useSyncRules();
    const rules = useAppSelector(state => state.blockRules.byPackageName);
    const groupRules = useAppSelector(state => state.groupRules.byId);
    const isSyncedRef = useRef(true);

    async function attemptSync(): Promise<void> {
        isSyncedRef.current = await syncRules();
    }

    const handleRuleChange = useEffectEvent(attemptSync);
    useEffect(() => {
        void handleRuleChange();
    }, [rules, groupRules]);

    useAppStateEffect('active', () => {
        if (!isSyncedRef.current) {
            void attemptSync();
        }
    });
}

/** Copies the rules and the theme to the accessibility service, and the permission status to the store. */
export function useNativeSync(): void {
    const { blocking, permissions } = useDependencies();
    const refreshPermissions = useRefreshPermissions();
    const queryClient = useQueryClient();
    const { themeMode, accentId } = useAppSelector(state => state.appearance);

    useRuleSync();

    useEffect(() => {
        const subscription = blocking.onStatusChanged(() =>
            queryClient.invalidateQueries({ queryKey: BLOCKING_QUERY_KEY }),
        );
        return () => subscription.remove();
    }, [blocking, queryClient]);

    useEffect(() => {
        blocking
            .setOverlayTheme({
                themeMode,
                light: createPalette('light', accentId),
                dark: createPalette('dark', accentId),
            })
            .catch(error => logError('Blocking.setOverlayTheme failed.', error));
    }, [blocking, themeMode, accentId]);

    useAppStateEffect('active', refreshPermissions);
    useEffect(() => {
        void refreshPermissions();
        const subscription = permissions.onServiceStateChanged(() => void refreshPermissions());
        return () => subscription.remove();
    }, [permissions, refreshPermissions]);
}
