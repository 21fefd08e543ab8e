import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useUpdateProfile } from '../../api/account';
import { FIELD_LIMITS } from '../../api/fieldLimits';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { useApiForm } from '../../api/useApiForm';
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
    const { form, submitForm } = useApiForm({
        schema: v.object({ name: createTextSchema(FIELD_LIMITS.name, t) }),
        defaultValues: { name },
        onSubmit: async (values, { reset }) => {
            await updateProfile.mutateAsync(values);
            reset(values);
            showSnackbar(t('account.name.saved'));
        },
    });
    const { isDirty } = form.formState;

    return (
        <Panel>
            <ControlledField
                control={form.control}
                name="name"
                label={t('account.name.label')}
                autoComplete="name"
                autoCapitalize="words"
            />
            <ActionButton label={t('account.name.save')} disabled={isReadOnly || !isDirty} onPress={submitForm} />
            <DiscardDraftDialog hasDraft={isDirty} />
        </Panel>
    );
}
