import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useDependencies } from '../../context/DependenciesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import type { RootState } from '../../storage/rootReducer';
import { BLOCKING_QUERY_KEY } from '../useBlockingStatus';

const SNACKBAR_TOPIC = 'ruleSync';

/** Returns a function that copies the rules to native storage. It reports a failure and then resolves to false. */
export function useSyncRules(): () => Promise<boolean> {
    const { t } = useTranslation();
    const { blocking } = useDependencies();
    const store = useStore<RootState>();
    const queryClient = useQueryClient();
    const { showSnackbar, hideSnackbar } = useSnackbar();

    return async () => {
        const { blockRules, groupRules } = store.getState();
        try {
            await blocking.setRules(Object.values(blockRules.byPackageName), Object.values(groupRules.byId));
            hideSnackbar(SNACKBAR_TOPIC);
            return true;
        } catch {
            showSnackbar(t('blocking.saveFailed'), SNACKBAR_TOPIC);
            return false;
        } finally {
            void queryClient.invalidateQueries({ queryKey: BLOCKING_QUERY_KEY });
        }
    };
}
