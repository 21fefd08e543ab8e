import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDependencies } from '../../context/DependenciesContext';
import { useMonotonicTime } from '../../hooks/useMonotonicTime';
import { useAppSelector } from '../../storage/hooks';
import { confirmUnlock, getLockPhase, lockSettings, requestUnlock } from '../../storage/lock/settingsLock';
import { ActionButton } from '../ActionButton';
import { AppDialog } from '../AppDialog';
import { Countdown } from './Countdown';

interface UnlockRequestDialogProps {
    title: string;
    /** Offers to turn the filter off temporarily instead. */
    onChooseTemporary?: () => void;
    onConfirm: () => void;
    onDiscard: () => void;
}

/** The long wait, which also runs while the app is closed. */
export function UnlockRequestDialog({
    title,
    onChooseTemporary,
    onConfirm,
    onDiscard,
}: UnlockRequestDialogProps): ReactElement {
    const { t } = useTranslation();
    const { clock } = useDependencies();
    const dispatch = useDispatch();
    const lock = useAppSelector(state => state.settingsLock);
    const phase = getLockPhase(lock, useMonotonicTime());
    const step = phase.type === 'waiting' || phase.type === 'awaitingConfirmation' ? phase.type : 'locked';

    const stepActions = {
        locked: () => dispatch(requestUnlock(clock.getMonotonicMs())),
        waiting: onDiscard,
        awaitingConfirmation: () => {
            dispatch(confirmUnlock(clock.getMonotonicMs()));
            onConfirm();
        },
    };

    function cancelRequest(): void {
        dispatch(lockSettings());
        onDiscard();
    }

    return (
        <AppDialog
            isVisible
            title={title}
            description={t(`lock.request.${step}.description`)}
            cancelLabel={null}
            onCancel={onDiscard}
        >
            {step !== 'awaitingConfirmation' && (
                <Countdown remainingMs={phase.type === 'waiting' ? phase.remainingMs : lock.confirmationDelayMs} />
            )}
            <ActionButton label={t('lock.keepOn')} onPress={cancelRequest} />
            {onChooseTemporary && (
                <ActionButton
                    label={t('lock.filter.chooseTemporary')}
                    emphasis="secondary"
                    onPress={onChooseTemporary}
                />
            )}
            <ActionButton label={t(`lock.request.${step}.action`)} emphasis="text" onPress={stepActions[step]} />
        </AppDialog>
    );
}
