import HourglassIcon from 'lucide-react-native/icons/hourglass';
import LockOpenIcon from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useMonotonicTime } from '../../hooks/useMonotonicTime';
import { useAppSelector } from '../../storage/hooks';
import { confirmUnlock, getLockPhase, lockSettings } from '../../storage/lock/settingsLock';
import { formatCountdown } from '../../utils/dates';
import { ActionButton } from '../ActionButton';
import { InfoRow } from '../InfoRow';
import { RowGroup } from '../RowGroup';

/** The running unlock request or edit window, if there is one. */
export function LockStatusGroup(): ReactElement | null {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const lock = useAppSelector(state => state.settingsLock);
    const now = useMonotonicTime(lock.isEnabled);
    const phase = getLockPhase(lock, now);

    if (!('remainingMs' in phase)) {
        return null;
    }
    return (
        <RowGroup>
            <InfoRow
                icon={phase.type === 'unlocked' ? LockOpenIcon : HourglassIcon}
                tone="warning"
                title={t(`lock.phases.${phase.type}`)}
                description={t(`lock.remaining.${phase.type}`, { countdown: formatCountdown(phase.remainingMs) })}
            />
            <ActionButton
                label={t(phase.type === 'unlocked' ? 'lock.lockNow' : 'lock.keepOn')}
                emphasis="text"
                onPress={() => dispatch(lockSettings())}
            />
            {phase.type === 'awaitingConfirmation' && (
                <ActionButton label={t('lock.unlock')} emphasis="text" onPress={() => dispatch(confirmUnlock(now))} />
            )}
        </RowGroup>
    );
}
