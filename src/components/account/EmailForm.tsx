import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useRequestCode } from '../../api/signIn';
import { useApiForm } from '../../api/useApiForm';
import { ActionButton } from '../ActionButton';
import { ControlledField } from '../ControlledField';

interface EmailFormProps {
    initialEmail: string;
    onCodeExpected: (email: string, warning: string | null) => void;
}

export function EmailForm({ initialEmail, onCodeExpected }: EmailFormProps): ReactElement {
    const { t } = useTranslation();
    const requestCode = useRequestCode();
    const { form, submitForm } = useApiForm({
        schema: v.object({
            email: v.pipe(v.string(), v.trim(), v.toLowerCase(), v.rfcEmail(t('account.email.invalid'))),
        }),
        defaultValues: { email: initialEmail },
        onSubmit: async ({ email }) => onCodeExpected(email, await requestCode(email)),
    });
    const { isSubmitting } = form.formState;
    const skipRequest = form.handleSubmit(({ email }) => onCodeExpected(email, null));

    return (
        <>
            <ControlledField
                control={form.control}
                name="email"
                label={t('account.email.label')}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                onSubmitEditing={submitForm}
            />
            <ActionButton label={t('account.email.submit')} isLoading={isSubmitting} onPress={submitForm} />
            <ActionButton
                label={t('account.email.hasCode')}
                emphasis="text"
                disabled={isSubmitting}
                onPress={skipRequest}
            />
        </>
    );
}
