import HouseIcon from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { setFilterSwitch } from '../../storage/filterSettings';
import { closeOffer } from '../../storage/onboarding';
import { ActionButton } from '../ActionButton';
import { NoticeBanner } from '../NoticeBanner';

/** YouTube's Home consists of recommendations, which the default filters leave. */
export function HideHomeOffer(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useDispatch();

    function answerOffer(isOn: boolean): void {
        if (isOn) {
            dispatch(setFilterSwitch({ service: 'video', settingKey: 'hideHomeFeed', isOn }));
        }
        dispatch(closeOffer('hideVideoHome'));
    }

    return (
        <NoticeBanner
            icon={HouseIcon}
            tone="accent"
            message={t('filters.hideHome.message')}
            detail={t('filters.hideHome.detail')}
        >
            <ActionButton label={t('filters.hideHome.decline')} emphasis="text" onPress={() => answerOffer(false)} />
            <ActionButton label={t('filters.hideHome.accept')} emphasis="text" onPress={() => answerOffer(true)} />
        </NoticeBanner>
    );
}
