import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { FIELD_LIMITS } from '../../api/fieldLimits';
import { useSendReply } from '../../api/supportMutations';
import { useDraftForm } from '../../api/useDraftForm';
import { createTextSchema } from '../../utils/textLength';
import { ActionButton } from '../ActionButton';
import { ControlledField } from '../ControlledField';
import { Panel } from '../Panel';

interface ReplyFormProps {
    threadId: string;
    isReadOnly: boolean;
}

const EMPTY_VALUES = { body: '' };

export function ReplyForm({ threadId, isReadOnly }: ReplyFormProps): ReactElement {
    const { t } = useTranslation();
    const { getFieldProps, isSending, submitForm } = useDraftForm({
        draftId: threadId,
        schema: v.object({ body: createTextSchema(FIELD_LIMITS.body, t) }),
        initialValues: EMPTY_VALUES,
        sendValues: useSendReply(threadId),
        connectionErrorMessage: t('support.sendFailure.unconfirmed'),
        closedFormErrorMessage: t('support.sendFailure.closedForm'),
    });

    return (
        <Panel>
            <ControlledField
                {...getFieldProps('body')}
                label={t('support.reply')}
                characterLimit={FIELD_LIMITS.body.maxLength}
                multiline
            />
            <ActionButton
                label={t('support.sendReply')}
                disabled={isReadOnly}
                isLoading={isSending}
                onPress={submitForm}
            />
        </Panel>
    );
}
