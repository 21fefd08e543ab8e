import LogOutIcon from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../api/account';
import { useHasUnsentText } from '../../api/useDraftForm';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { ActionButton } from '../ActionButton';
import { AppDialog } from '../AppDialog';
import { LinkRow } from '../LinkRow';

/** Signing out deletes the drafts, so the row asks first when there is one. */
export function SignOutRow(): ReactElement {
    const { t } = useTranslation();
    const showSnackbar = useShowSnackbar();
    const signOut = useSignOut();
    const hasUnsentText = useHasUnsentText();
    const [isConfirming, setIsConfirming] = useState(false);

    function confirmSignOut(): Promise<void> {
        return signOut().catch(() => showSnackbar(t('account.signOut.failed')));
    }

    return (
        <>
            <LinkRow
                icon={LogOutIcon}
                title={t('account.signOut.title')}
                hasChevron={false}
                onPress={hasUnsentText ? () => setIsConfirming(true) : confirmSignOut}
            />
            <AppDialog
                isVisible={isConfirming}
                title={t('common.discardDraft.title')}
                description={t('account.signOut.description')}
                onCancel={() => setIsConfirming(false)}
            >
                <ActionButton label={t('account.signOut.confirm')} emphasis="danger" onPress={confirmSignOut} />
            </AppDialog>
        </>
    );
}
