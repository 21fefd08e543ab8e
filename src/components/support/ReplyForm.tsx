import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { FIELD_LIMITS } from '../../api/fieldLimits';
import { useSendReply } from '../../api/support';
import { useSupportForm } from '../../api/useSupportForm';
import { createTextSchema } from '../../utils/textLength';
import { ActionButton } from '../ActionButton';
import { ControlledField } from '../ControlledField';
import { Panel } from '../Panel';

interface ReplyFormProps {
    threadId: string;
    isReadOnly: boolean;
}

export function ReplyForm({ threadId, isReadOnly }: ReplyFormProps): ReactElement {
    const { t } = useTranslation();
    const sendReply = useSendReply(threadId);
    const { form, submitForm } = useSupportForm({
        draftId: threadId,
        schema: v.object({ body: createTextSchema(FIELD_LIMITS.body, t) }),
        emptyValues: { body: '' },
        onSubmit: values => sendReply.mutateAsync(values),
    });

    return (
        <Panel>
            <ControlledField
                control={form.control}
                name="body"
                label={t('support.reply')}
                characterLimit={FIELD_LIMITS.body.maxLength}
                readOnly={sendReply.isPending}
                multiline
            />
            <ActionButton label={t('support.sendReply')} disabled={isReadOnly} onPress={submitForm} />
        </Panel>
    );
}
