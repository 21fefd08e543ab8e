import UserRoundXIcon from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useDeleteAccount } from '../../api/account';
import { useApiForm } from '../../api/useApiForm';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { ActionButton } from '../ActionButton';
import { AppDialog } from '../AppDialog';
import { ControlledField } from '../ControlledField';
import { LinkRow } from '../LinkRow';

interface DeleteAccountRowProps {
    isOnline: boolean;
}

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountRow({ isOnline }: DeleteAccountRowProps): ReactElement {
    const { t } = useTranslation();
    const showSnackbar = useShowSnackbar();
    const deleteAccount = useDeleteAccount();
    const [isConfirming, setIsConfirming] = useState(false);
    const mismatchMessage = t('account.delete.mismatch', { word: CONFIRMATION_WORD });
    const { form, submitForm } = useApiForm({
        schema: v.object({
            confirmation: v.pipe(v.string(), v.trim(), v.toUpperCase(), v.value(CONFIRMATION_WORD, mismatchMessage)),
        }),
        defaultValues: { confirmation: '' },
        onSubmit: async () => {
            await deleteAccount.mutateAsync();
            showSnackbar(t('account.delete.done'));
        },
        connectionErrorMessage: t('account.delete.unconfirmed'),
    });

    function openDialog(): void {
        form.reset();
        setIsConfirming(true);
    }

    return (
        <>
            <LinkRow
                icon={UserRoundXIcon}
                tone="danger"
                title={t('account.delete.title')}
                disabled={!isOnline}
                onPress={openDialog}
            />
            <AppDialog
                isVisible={isConfirming}
                title={t('account.delete.question')}
                description={t('account.delete.description')}
                // The dialog stays open during the request, because it shows a failure.
                onCancel={() => setIsConfirming(deleteAccount.isPending)}
            >
                <ControlledField
                    control={form.control}
                    name="confirmation"
                    label={t('account.delete.label', { word: CONFIRMATION_WORD })}
                    autoCapitalize="characters"
                    autoCorrect={false}
                />
                <ActionButton
                    label={t('account.delete.confirm')}
                    emphasis="danger"
                    disabled={!isOnline}
                    onPress={submitForm}
                />
            </AppDialog>
        </>
    );
}
