import type { LucideIcon } from 'lucide-react-native';
import CircleDashedIcon from 'lucide-react-native/icons/circle-dashed';
import ClapperboardIcon from 'lucide-react-native/icons/clapperboard';
import CompassIcon from 'lucide-react-native/icons/compass';
import HouseIcon from 'lucide-react-native/icons/house';
import InboxIcon from 'lucide-react-native/icons/inbox';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { isFilterActive, SETTING_KEYS, type Service, type SettingKey } from '../../filters/settings';
import { setFilterSwitch } from '../../storage/filterSettings';
import { useAppSelector } from '../../storage/hooks';
import { RowGroup } from '../RowGroup';
import { SwitchRow } from '../SwitchRow';

interface FilterSwitchGroupProps {
    service: Service;
}

const SWITCH_ICONS: Record<SettingKey, LucideIcon> = {
    hideShortVideo: ClapperboardIcon,
    hideExplore: CompassIcon,
    hideAds: MegaphoneIcon,
    hideSuggested: SparklesIcon,
    hideStories: CircleDashedIcon,
    hideHomeFeed: HouseIcon,
    messagesOnly: InboxIcon,
};

export function FilterSwitchGroup({ service }: FilterSwitchGroupProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const settings = useAppSelector(state => state.filterSettings[service]);

    return (
        <RowGroup>
            {SETTING_KEYS.map(settingKey => (
                <SwitchRow
                    key={settingKey}
                    icon={SWITCH_ICONS[settingKey]}
                    title={t(`filters.${service}.${settingKey}.title`)}
                    description={t(`filters.${service}.${settingKey}.description`)}
                    value={isFilterActive(settings, settingKey)}
                    disabled={settings.messagesOnly && settingKey !== 'messagesOnly'}
                    onValueChange={isOn =>
                        dispatch(setFilterSwitch({ service, settingKey, isOn, updatedAt: new Date().toISOString() }))
                    }
                />
            ))}
        </RowGroup>
    );
}
