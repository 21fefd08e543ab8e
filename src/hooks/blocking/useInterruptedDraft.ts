import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { GroupRuleValues } from '../../utils/groupRuleForm';
import { isBackAction } from '../../utils/navigationActions';

const DRAFT_QUERY_NAME = 'groupRuleDraft';

/**
 * Keeps the unsaved values of `form` when a handoff or a link closes its screen, and restores them in the next form
 * with the same `draftId`. They are held in the query cache, which Clear local data empties.
 */
export function useInterruptedDraft(form: UseFormReturn<GroupRuleValues>, draftId: string, hasDraft: boolean): void {
    const navigation = useNavigation();
    const queryClient = useQueryClient();
    const { getValues, reset } = form;

    useEffect(() => {
        const values = queryClient.getQueryData<GroupRuleValues | null>([DRAFT_QUERY_NAME, draftId]);
        if (values) {
            reset(values, { keepDefaultValues: true });
        }
    }, [queryClient, draftId, reset]);

    useEffect(
        () =>
            navigation.addListener('beforeRemove', event => {
                const isInterrupted = hasDraft && !isBackAction(event.data.action);
                queryClient.setQueryData([DRAFT_QUERY_NAME, draftId], isInterrupted ? getValues() : null);
            }),
        [navigation, queryClient, draftId, hasDraft, getValues],
    );
}
