import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowSnackbar } from '../context/SnackbarContext';
import { useStoreControls } from '../context/StoreContext';
import { useAppStateEffect } from '../hooks/useAppStateEffect';
import { AppDialog } from './AppDialog';
import { Typography } from './Typography';

/** Tells the user about a failed write, and about the settings that were found damaged at start. */
export function StorageAlerts(): ReactElement | null {
    const { t } = useTranslation();
    const showSnackbar = useShowSnackbar();
    const { damagedSliceNames, writeFailureCount, flushWrites } = useStoreControls();
    const [isAcknowledged, setIsAcknowledged] = useState(false);

    useAppStateEffect('background', flushWrites);

    const reportWriteFailure = useEffectEvent(() => showSnackbar(t('storage.writeFailed')));
    useEffect(() => {
        if (writeFailureCount > 0) {
            reportWriteFailure();
        }
    }, [writeFailureCount]);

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
