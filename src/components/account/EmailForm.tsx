import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useRequestCode } from '../../api/account';
import { useApiForm } from '../../api/useApiForm';
import { ActionButton } from '../ActionButton';
import { ControlledField } from '../ControlledField';

interface EmailFormProps {
    initialEmail: string;
    onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactElement {
    const { t } = useTranslation();
    const requestCode = useRequestCode();
    const { form, submitForm } = useApiForm({
        schema: v.object({
            email: v.pipe(v.string(), v.trim(), v.toLowerCase(), v.rfcEmail(t('account.email.invalid'))),
        }),
        defaultValues: { email: initialEmail },
        onSubmit: async ({ email }) => {
            await requestCode.mutateAsync({ email });
            onCodeSent(email);
        },
    });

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
            <ActionButton label={t('account.email.submit')} isLoading={requestCode.isPending} onPress={submitForm} />
        </>
    );
}
