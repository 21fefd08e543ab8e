import TrashIcon from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClearAccountData } from '../api/useClearAccountData';
import { useShowSnackbar } from '../context/SnackbarContext';
import { useClearLocalData } from '../hooks/useClearLocalData';
import { ActionButton } from './ActionButton';
import { AppDialog } from './AppDialog';
import { LinkRow } from './LinkRow';

export function ClearLocalDataRow(): ReactElement {
    const { t } = useTranslation();
    const showSnackbar = useShowSnackbar();
    const clearLocalData = useClearLocalData(useClearAccountData());
    const [isConfirming, setIsConfirming] = useState(false);

    async function confirmClearing(): Promise<void> {
        setIsConfirming(false);
        const result = await clearLocalData();
        if (result !== 'discarded') {
            showSnackbar(t(`settings.clearData.${result}`));
        }
    }

    return (
        <>
            <LinkRow
                icon={TrashIcon}
                tone="danger"
                title={t('settings.clearData.title')}
                description={t('settings.clearData.summary')}
                onPress={() => setIsConfirming(true)}
            />
            <AppDialog
                isVisible={isConfirming}
                title={t('settings.clearData.question')}
                description={t('settings.clearData.description')}
                onCancel={() => setIsConfirming(false)}
            >
                <ActionButton label={t('settings.clearData.confirm')} emphasis="danger" onPress={confirmClearing} />
            </AppDialog>
        </>
    );
}
