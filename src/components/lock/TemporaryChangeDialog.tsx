import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDependencies } from '../../context/DependenciesContext';
import { useMonotonicTime } from '../../hooks/useMonotonicTime';
import { useAppSelector } from '../../storage/hooks';
import { countTemporaryChange, getTemporaryDelayMs } from '../../storage/lock/settingsLock';
import { getMsUntilHour } from '../../utils/dates';
import { logError } from '../../utils/logger';
import { ActionButton } from '../ActionButton';
import { AppDialog } from '../AppDialog';
import { Countdown } from './Countdown';

interface TemporaryChangeDialogProps {
    title: string;
    confirmLabel: string;
    /** Receives the monotonic time. */
    onConfirm: (now: number) => void;
    onDiscard: () => void;
}

const MIDNIGHT_HOUR = 0;

/** The screen's own timeout runs out during the wait, so it is kept on this much longer for the confirming tap. */
const CONFIRMATION_KEEP_AWAKE_MS = 60_000;

function logKeepAwakeError(error: unknown): void {
    logError('Changing the keep-awake state failed.', error);
}

/** The short wait, which runs only while this dialog is on screen. */
export function TemporaryChangeDialog({
    title,
    confirmLabel,
    onConfirm,
    onDiscard,
}: TemporaryChangeDialogProps): ReactElement {
    const { t } = useTranslation();
    const { keepAwake } = useDependencies();
    const dispatch = useDispatch();
    const lock = useAppSelector(state => state.settingsLock);
    const now = useMonotonicTime();
    const [readyAt] = useState(now + getTemporaryDelayMs(lock, now));
    const isWaiting = now < readyAt;
    const isScreenKeptOn = now < readyAt + CONFIRMATION_KEEP_AWAKE_MS;

    useEffect(() => {
        if (!isScreenKeptOn) {
            return undefined;
        }
        keepAwake.activateKeepAwakeAsync().catch(logKeepAwakeError);
        return () => void keepAwake.deactivateKeepAwake().catch(logKeepAwakeError);
    }, [keepAwake, isScreenKeptOn]);

    function confirmChange(): void {
        dispatch(countTemporaryChange({ now, dayEndsAt: now + getMsUntilHour(MIDNIGHT_HOUR, Date.now()) }));
        onConfirm(now);
    }

    return (
        <AppDialog
            isVisible
            title={title}
            description={t(isWaiting ? 'lock.temporary.waiting' : 'lock.temporary.ready')}
            cancelLabel={null}
            onCancel={onDiscard}
        >
            <Countdown remainingMs={readyAt - now} />
            <ActionButton label={t('lock.keepOn')} onPress={onDiscard} />
            <ActionButton label={confirmLabel} emphasis="secondary" disabled={isWaiting} onPress={confirmChange} />
        </AppDialog>
    );
}
