import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { FIELD_LIMITS } from '../../api/fieldLimits';
import { useSendReply } from '../../api/support';
import { useApiForm } from '../../hooks/useApiForm';
import { createTextSchema } from '../../utils/textLength';
import { ActionButton } from '../ActionButton';
import { ControlledField } from '../ControlledField';
import { DiscardDraftDialog } from '../DiscardDraftDialog';
import { Panel } from '../Panel';

interface ReplyFormProps {
    threadId: string;
    isReadOnly: boolean;
}

export function ReplyForm({ threadId, isReadOnly }: ReplyFormProps): ReactElement {
    const { t } = useTranslation();
    const sendReply = useSendReply(threadId);
    const { form, submitForm } = useApiForm({
        schema: v.object({ body: createTextSchema(FIELD_LIMITS.body, t) }),
        defaultValues: { body: '' },
        onSubmit: async (values, { reset }) => {
            await sendReply.mutateAsync(values);
            reset();
        },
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
            <DiscardDraftDialog hasDraft={form.formState.isDirty} />
        </Panel>
    );
}
