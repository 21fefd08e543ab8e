import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../context/DependenciesContext';
import { useShowSnackbar } from '../context/SnackbarContext';
import { useAppSelector } from '../storage/hooks';
import { createPalette } from '../theme/palette';
import { logError } from '../utils/logger';
import { useAppStateEffect } from './useAppStateEffect';
import { BLOCKING_QUERY_KEY } from './useBlockingStatus';
import { useRefreshPermissions } from './useRefreshPermissions';

/** Copies the rules and the theme to the accessibility service, and the permission status to the store. */
export function useNativeSync(): void {
    const { t } = useTranslation();
    const { blocking, permissions } = useDependencies();
    const showSnackbar = useShowSnackbar();
    const refreshPermissions = useRefreshPermissions();
    const rules = useAppSelector(state => state.blockRules.byPackageName);
    const groupRules = useAppSelector(state => state.groupRules.byId);
    const queryClient = useQueryClient();
    const { themeMode, accentId } = useAppSelector(state => state.appearance);

    useEffect(() => {
        blocking
            .setRules(Object.values(rules), Object.values(groupRules))
            .catch(() => showSnackbar(t('blocking.saveFailed')));
        void queryClient.invalidateQueries({ queryKey: BLOCKING_QUERY_KEY });
    }, [blocking, rules, groupRules, queryClient, showSnackbar, t]);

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
