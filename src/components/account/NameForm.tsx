import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useUpdateProfile } from '../../api/account';
import { FIELD_LIMITS } from '../../api/fieldLimits';
import { MUTATION_RESULT_TOPIC } from '../../api/useApiMutation';
import { useDraftForm } from '../../api/useDraftForm';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { PROFILE_DRAFT_ID } from '../../storage/supportDrafts';
import { createTextSchema } from '../../utils/textLength';
import { ActionButton } from '../ActionButton';
import { ControlledField } from '../ControlledField';
import { DiscardDraftDialog } from '../DiscardDraftDialog';
import { Panel } from '../Panel';

interface NameFormProps {
    name: string;
    isReadOnly: boolean;
}

export function NameForm({ name, isReadOnly }: NameFormProps): ReactElement {
    const { t } = useTranslation();
    const showSnackbar = useShowSnackbar();
    const updateProfile = useUpdateProfile();
    const { getFieldProps, hasChanges, isSending, submitForm, discardDraft } = useDraftForm({
        draftId: PROFILE_DRAFT_ID,
        schema: v.object({ name: createTextSchema(FIELD_LIMITS.name, t) }),
        initialValues: useMemo(() => ({ name }), [name]),
        sendValues: async values => {
            await updateProfile(values);
            showSnackbar(t('account.name.saved'), MUTATION_RESULT_TOPIC);
        },
        connectionErrorMessage: t('account.name.unconfirmed'),
        closedFormErrorMessage: t('account.name.closedForm'),
    });

    return (
        <Panel>
            <ControlledField
                {...getFieldProps('name')}
                label={t('account.name.label')}
                autoComplete="name"
                autoCapitalize="words"
            />
            <ActionButton
                label={t('account.name.save')}
                disabled={isReadOnly || !hasChanges}
                isLoading={isSending}
                onPress={submitForm}
            />
            <DiscardDraftDialog hasDraft={hasChanges && !isSending} onDiscard={discardDraft} />
        </Panel>
    );
}
