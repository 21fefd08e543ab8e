import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useDependencies } from '../../context/DependenciesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import type { RootState } from '../../storage/rootReducer';
import { BLOCKING_QUERY_KEY } from '../useBlockingStatus';

/** Returns a function that copies the rules to native storage. It reports a failure and then resolves to false. */
export function useSyncRules(): () => Promise<boolean> {
    const { t } = useTranslation();
    const { blocking } = useDependencies();
    const store = useStore<RootState>();
    const queryClient = useQueryClient();
    const showSnackbar = useShowSnackbar();

    return async () => {
        const { blockRules, groupRules } = store.getState();
        try {
            await blocking.setRules(Object.values(blockRules.byPackageName), Object.values(groupRules.byId));
            return true;
        } catch {
            showSnackbar(t('blocking.saveFailed'));
            return false;
        } finally {
            void queryClient.invalidateQueries({ queryKey: BLOCKING_QUERY_KEY });
        }
    };
}
