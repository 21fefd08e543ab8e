import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';
import { getErrorMessage } from '../../api/errors';
import { FIELD_LIMITS } from '../../api/fieldLimits';
import { useRequestCode, useVerifyCode } from '../../api/signIn';
import { useApiForm } from '../../api/useApiForm';
import { MUTATION_RESULT_TOPIC } from '../../api/useApiMutation';
import { useSnackbar } from '../../context/SnackbarContext';
import { ActionButton } from '../ActionButton';
import { ControlledField } from '../ControlledField';

interface CodeFormProps {
    email: string;
    /** Receives the reason why a new code was not sent or not confirmed, or null after it was sent. */
    onWarningChange: (warning: string | null) => void;
    onChangeEmail: () => void;
}

export function CodeForm({ email, onWarningChange, onChangeEmail }: CodeFormProps): ReactElement {
    const { t } = useTranslation();
    const { showSnackbar, hideSnackbar } = useSnackbar();
    const requestCode = useRequestCode();
    const verifyCode = useVerifyCode();
    const digitCount = FIELD_LIMITS.code.maxLength;
    const codeSchema = v.pipe(
        v.string(),
        // A pasted code can come with spaces or with the words around it.
        v.transform(text => text.normalize('NFKC').replace(/\D/g, '')),
        v.length(digitCount, t('account.code.invalid', { count: digitCount })),
    );
    const { form, submitForm } = useApiForm({
        schema: v.object({ code: codeSchema }),
        defaultValues: { code: '' },
        onSubmit: ({ code }) => verifyCode.mutateAsync({ email, code }),
    });

    async function resendCode(): Promise<void> {
        hideSnackbar(MUTATION_RESULT_TOPIC);
        const warning = await requestCode(email).catch((error: unknown) => getErrorMessage(error, t));
        onWarningChange(warning);
        if (warning === null) {
            form.reset();
            showSnackbar(t('account.code.resent'), MUTATION_RESULT_TOPIC);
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
                <ActionButton
                    label={t('account.code.changeEmail')}
                    emphasis="text"
                    disabled={verifyCode.isPending}
                    onPress={onChangeEmail}
                />
            </View>
        </>
    );
}
