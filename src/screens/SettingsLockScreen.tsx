import CheckIcon from 'lucide-react-native/icons/check';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import TimerIcon from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ActionButton } from '../components/ActionButton';
import { InfoRow } from '../components/InfoRow';
import { LockStatusGroup } from '../components/lock/LockStatusGroup';
import { RowGroup } from '../components/RowGroup';
import { ScreenLayout } from '../components/ScreenLayout';
import { Section } from '../components/Section';
import { SegmentedControl } from '../components/SegmentedControl';
import { MINUTE_MS } from '../constants/time';
import { useAppSelector } from '../storage/hooks';
import { CONFIRMATION_DELAYS_MS, setConfirmationDelay, setLockEnabled } from '../storage/lock/settingsLock';
import { formatMinutes } from '../utils/usageTime';

const TOPICS = [
    { id: 'lasting', icon: HourglassIcon },
    { id: 'temporary', icon: TimerIcon },
    { id: 'immediate', icon: CheckIcon },
    { id: 'android', icon: SmartphoneIcon },
] as const;

export function SettingsLockScreen(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { isEnabled, confirmationDelayMs } = useAppSelector(state => state.settingsLock);

    return (
        <ScreenLayout
            title={t('lock.title')}
            subtitle={t(isEnabled ? 'lock.phases.locked' : 'lock.phases.off')}
            footer={
                <ActionButton
                    label={t(isEnabled ? 'lock.turnOff' : 'lock.turnOn')}
                    emphasis={isEnabled ? 'secondary' : 'primary'}
                    onPress={() => void dispatch(setLockEnabled(!isEnabled))}
                />
            }
        >
            <LockStatusGroup />
            <RowGroup>
                {TOPICS.map(({ id, icon }) => (
                    <InfoRow
                        key={id}
                        icon={icon}
                        title={t(`lock.topics.${id}.title`)}
                        description={t(`lock.topics.${id}.description`)}
                    />
                ))}
            </RowGroup>
            <Section title={t('lock.delay')}>
                <SegmentedControl
                    label={t('lock.delay')}
                    values={CONFIRMATION_DELAYS_MS.map(String)}
                    selectedValue={String(confirmationDelayMs)}
                    getLabel={delayMs => formatMinutes(Number(delayMs) / MINUTE_MS, t)}
                    onSelect={delayMs => dispatch(setConfirmationDelay(Number(delayMs)))}
                />
            </Section>
        </ScreenLayout>
    );
}
