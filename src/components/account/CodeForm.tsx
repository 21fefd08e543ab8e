import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';
import { useRequestCode, useVerifyCode } from '../../api/account';
import { getErrorMessage } from '../../api/errorMessage';
import { FIELD_LIMITS } from '../../api/fieldLimits';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { useApiForm } from '../../api/useApiForm';
import { ActionButton } from '../ActionButton';
import { ControlledField } from '../ControlledField';

interface CodeFormProps {
    email: string;
    onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactElement {
    const { t } = useTranslation();
    const showSnackbar = useShowSnackbar();
    const requestCode = useRequestCode();
    const verifyCode = useVerifyCode();
    const digitCount = FIELD_LIMITS.code.maxLength;
    const codeSchema = v.pipe(
        v.string(),
        // A pasted code can come with spaces or with the words around it.
        v.transform(text => text.normalize('NFKC').replace(/\D/g, '')),
        v.length(digitCount, t('account.code.invalid', { digitCount })),
    );
    const { form, submitForm } = useApiForm({
        schema: v.object({ code: codeSchema }),
        defaultValues: { code: '' },
        onSubmit: ({ code }) => verifyCode.mutateAsync({ email, code }),
    });

    async function resendCode(): Promise<void> {
        try {
            await requestCode.mutateAsync({ email });
            form.reset();
            showSnackbar(t('account.code.resent'));
        } catch (error) {
            showSnackbar(getErrorMessage(error, t));
        }
    }

    return (
        <>
            <ControlledField
                control={form.control}
                name="code"
                label={t('account.code.label')}
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
                onSubmitEditing={submitForm}
            />
            <ActionButton label={t('account.signIn')} isLoading={verifyCode.isPending} onPress={submitForm} />
            <View>
                <ActionButton label={t('account.code.resend')} emphasis="text" onPress={resendCode} />
                <ActionButton label={t('account.code.changeEmail')} emphasis="text" onPress={onChangeEmail} />
            </View>
        </>
    );
}
