import { useNavigation } from '@react-navigation/native';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectFilterSwitches } from '../../storage/filterSelectors';
import { setFilterSwitch } from '../../storage/filterSettings';
import { useAppSelector, useChangeSettings } from '../../storage/hooks';
import { ActionButton } from '../ActionButton';
import { NoticeBanner } from '../NoticeBanner';

/** Shown while YouTube's ad-blocker dialog is open. */
export function AdBlockerBanner(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const changeSettings = useChangeSettings();
    const { messagesOnly } = useAppSelector(state => selectFilterSwitches(state, 'video'));

    // "Subscriptions only" keeps ads hidden, whatever their own switch says.
    if (messagesOnly) {
        return (
            <NoticeBanner
                icon={MegaphoneIcon}
                tone="warning"
                message={t('filters.adBlocker.message')}
                detail={t('filters.adBlocker.overridden')}
                onPress={() => navigation.navigate('FiltersSheet', { service: 'video' })}
            />
        );
    }
    return (
        <NoticeBanner icon={MegaphoneIcon} tone="warning" message={t('filters.adBlocker.message')}>
            <ActionButton
                label={t('filters.adBlocker.turnOff')}
                emphasis="text"
                onPress={() =>
                    changeSettings(setFilterSwitch({ service: 'video', settingKey: 'hideAds', isOn: false }))
                }
            />
        </NoticeBanner>
    );
}
