import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as v from 'valibot';
import { FIELD_LIMITS } from '../../api/fieldLimits';
import { useCreateThread } from '../../api/support';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { useSupportForm } from '../../api/useSupportForm';
import { createTextSchema } from '../../utils/textLength';
import { ActionButton } from '../ActionButton';
import { ControlledField } from '../ControlledField';
import { Panel } from '../Panel';

interface NewThreadFormProps {
    isReadOnly: boolean;
}

export function NewThreadForm({ isReadOnly }: NewThreadFormProps): ReactElement {
    const { t } = useTranslation();
    const showSnackbar = useShowSnackbar();
    const createThread = useCreateThread();
    const { form, submitForm } = useSupportForm({
        draftId: 'newThread',
        schema: v.object({
            subject: createTextSchema(FIELD_LIMITS.subject, t),
            message: createTextSchema(FIELD_LIMITS.message, t),
        }),
        emptyValues: { subject: '', message: '' },
        onSubmit: async values => {
            await createThread.mutateAsync(values);
            Keyboard.dismiss();
            showSnackbar(t('support.sent'));
        },
    });

    return (
        <Panel>
            <ControlledField
                control={form.control}
                name="subject"
                label={t('support.subject')}
                characterLimit={FIELD_LIMITS.subject.maxLength}
                readOnly={createThread.isPending}
            />
            <ControlledField
                control={form.control}
                name="message"
                label={t('support.message')}
                characterLimit={FIELD_LIMITS.message.maxLength}
                readOnly={createThread.isPending}
                multiline
            />
            <ActionButton label={t('support.send')} disabled={isReadOnly} onPress={submitForm} />
        </Panel>
    );
}
