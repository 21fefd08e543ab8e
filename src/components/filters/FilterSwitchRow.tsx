import type { LucideIcon } from 'lucide-react-native';
import CircleDashedIcon from 'lucide-react-native/icons/circle-dashed';
import ClapperboardIcon from 'lucide-react-native/icons/clapperboard';
import CompassIcon from 'lucide-react-native/icons/compass';
import HouseIcon from 'lucide-react-native/icons/house';
import InboxIcon from 'lucide-react-native/icons/inbox';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/DependenciesContext';
import { isFilterActive, type Service, type SettingKey } from '../../filters/settings';
import { useDateFormat } from '../../hooks/useDateFormat';
import { setMessagesOnlyForNow } from '../../storage/filterHealth';
import { selectFilterSwitches } from '../../storage/filterSelectors';
import { setFilterSwitch, TEMPORARY_OFF_DURATION_MS } from '../../storage/filterSettings';
import { useAppSelector, useChangeSettings } from '../../storage/hooks';
import { convertToEpochMs, getMsUntilHour } from '../../utils/dates';
import { ActionButton } from '../ActionButton';
import { RowActions } from '../RowActions';
import { SwitchRow } from '../SwitchRow';

interface FilterSwitchRowProps {
    service: Service;
    settingKey: SettingKey;
}

/** The local hour that "tomorrow" stands for. */
const MORNING_HOUR = 6;

const SWITCH_ICONS: Record<SettingKey, LucideIcon> = {
    hideShortVideo: ClapperboardIcon,
    hideExplore: CompassIcon,
    hideAds: MegaphoneIcon,
    hideSuggested: SparklesIcon,
    hideStories: CircleDashedIcon,
    hideHomeFeed: HouseIcon,
    messagesOnly: InboxIcon,
};

/** One switch. Once it has been turned off, it offers to turn on again by itself. */
export function FilterSwitchRow({ service, settingKey }: FilterSwitchRowProps): ReactElement {
    const { t } = useTranslation();
    const { clock } = useDependencies();
    const { formatUpcomingTime } = useDateFormat();
    const changeSettings = useChangeSettings();
    const switches = useAppSelector(state => selectFilterSwitches(state, service));
    const isStoredOn = useAppSelector(state => state.filterSettings[service][settingKey]);
    const restoresAt = useAppSelector(state => state.filterSettings.restoreTimes[service][settingKey]);
    const [wasTurnedOff, setWasTurnedOff] = useState(false);

    const isActive = isFilterActive(switches, settingKey);
    const isOffTemporarily = !isActive && restoresAt !== undefined;

    async function setSwitch(isOn: boolean): Promise<void> {
        const isApplied = isOn === isStoredOn || (await changeSettings(setFilterSwitch({ service, settingKey, isOn })));
        if (isApplied && settingKey === 'messagesOnly') {
            await changeSettings(setMessagesOnlyForNow({ service, isOn: false }));
        }
        setWasTurnedOff(isStoredOn);
    }

    /** Without `durationMs`, the switch stays off. */
    function setOffDuration(durationMs?: number): void {
        const restoreTime = durationMs === undefined ? undefined : clock.getMonotonicMs() + durationMs;
        void changeSettings(setFilterSwitch({ service, settingKey, isOn: false, restoresAt: restoreTime }));
    }

    return (
        <>
            <SwitchRow
                icon={SWITCH_ICONS[settingKey]}
                title={t(`filters.${service}.${settingKey}.title`)}
                description={
                    isOffTemporarily
                        ? t('filters.temporary.offUntil', {
                              time: formatUpcomingTime(convertToEpochMs(restoresAt, clock.getMonotonicMs())),
                          })
                        : t(`filters.${service}.${settingKey}.description`)
                }
                value={isActive}
                disabled={switches.messagesOnly && settingKey !== 'messagesOnly'}
                onValueChange={setSwitch}
            />
            {isOffTemporarily && (
                <RowActions>
                    <ActionButton
                        label={t('filters.temporary.keepOff')}
                        emphasis="text"
                        onPress={() => setOffDuration()}
                    />
                </RowActions>
            )}
            {wasTurnedOff && !isActive && !isOffTemporarily && (
                <RowActions caption={t('filters.temporary.offer')}>
                    <ActionButton
                        label={t('filters.temporary.inTenMinutes')}
                        emphasis="secondary"
                        onPress={() => setOffDuration(TEMPORARY_OFF_DURATION_MS)}
                    />
                    <ActionButton
                        label={t('filters.temporary.tomorrow')}
                        emphasis="secondary"
                        onPress={() => setOffDuration(getMsUntilHour(MORNING_HOUR, Date.now()))}
                    />
                </RowActions>
            )}
        </>
    );
}
