import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as v from 'valibot';
import { FIELD_LIMITS } from '../../api/fieldLimits';
import { useCreateThread } from '../../api/supportMutations';
import { MUTATION_RESULT_TOPIC } from '../../api/useApiMutation';
import { useDraftForm } from '../../api/useDraftForm';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { NEW_THREAD_DRAFT_ID } from '../../storage/supportDrafts';
import { createTextSchema } from '../../utils/textLength';
import { ActionButton } from '../ActionButton';
import { ControlledField } from '../ControlledField';
import { Panel } from '../Panel';

interface NewThreadFormProps {
    isReadOnly: boolean;
}

const EMPTY_VALUES = { subject: '', message: '' };

export function NewThreadForm({ isReadOnly }: NewThreadFormProps): ReactElement {
    const { t } = useTranslation();
    const showSnackbar = useShowSnackbar();
    const createThread = useCreateThread();
    const { getFieldProps, isSending, submitForm } = useDraftForm({
        draftId: NEW_THREAD_DRAFT_ID,
        schema: v.object({
            subject: createTextSchema(FIELD_LIMITS.subject, t),
            message: createTextSchema(FIELD_LIMITS.message, t),
        }),
        initialValues: EMPTY_VALUES,
        sendValues: async values => {
            Keyboard.dismiss();
            await createThread(values);
            showSnackbar(t('support.sent'), MUTATION_RESULT_TOPIC);
        },
        connectionErrorMessage: t('support.sendFailure.unconfirmed'),
        closedFormErrorMessage: t('support.sendFailure.closedForm'),
    });

    return (
        <Panel>
            <ControlledField
                {...getFieldProps('subject')}
                label={t('support.subject')}
                characterLimit={FIELD_LIMITS.subject.maxLength}
            />
            <ControlledField
                {...getFieldProps('message')}
                label={t('support.message')}
                characterLimit={FIELD_LIMITS.message.maxLength}
                multiline
            />
            <ActionButton label={t('support.send')} disabled={isReadOnly} isLoading={isSending} onPress={submitForm} />
        </Panel>
    );
}
