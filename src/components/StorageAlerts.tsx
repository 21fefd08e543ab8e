import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../context/SnackbarContext';
import { useStoreControls } from '../context/StoreContext';
import { useAppStateEffect } from '../hooks/useAppStateEffect';
import { AppDialog } from './AppDialog';
import { Typography } from './Typography';

const SNACKBAR_TOPIC = 'storageWrite';

/** Tells the user about a failed write, and about the settings that were found damaged at start. */
export function StorageAlerts(): ReactElement | null {
    const { t } = useTranslation();
    const { showSnackbar, hideSnackbar } = useSnackbar();
    const { damagedSliceNames, writeFailureCount, flushWrites } = useStoreControls();
    const [isAcknowledged, setIsAcknowledged] = useState(false);

    useAppStateEffect('background', flushWrites);

    useEffect(() => {
        if (writeFailureCount === 0) {
            return undefined;
        }
        showSnackbar(t('storage.writeFailed'), SNACKBAR_TOPIC);
        return () => hideSnackbar(SNACKBAR_TOPIC);
    }, [writeFailureCount, showSnackbar, hideSnackbar, t]);

    if (damagedSliceNames.length === 0 || isAcknowledged) {
        return null;
    }
    return (
        <AppDialog
            isVisible
            title={t('storage.damaged.title')}
            description={t('storage.damaged.description')}
            cancelLabel={t('common.ok')}
            onCancel={() => setIsAcknowledged(true)}
        >
            {damagedSliceNames.map(sliceName => (
                <Typography key={sliceName} variant="label">
                    {t(`storage.slices.${sliceName}`)}
                </Typography>
            ))}
        </AppDialog>
    );
}
