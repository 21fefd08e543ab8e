import { useNavigation } from '@react-navigation/native';
import ArrowRightLeftIcon from 'lucide-react-native/icons/arrow-right-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import type { InstalledApp } from '../../native/NativeBlocking';
import { createBlockRuleChange } from '../../storage/blockRules';
import { closeOffer } from '../../storage/onboarding';
import { createDefaultRule } from '../../utils/blockRule';
import { ActionButton } from '../ActionButton';
import { NoticeBanner } from '../NoticeBanner';

interface HandoffOfferCardProps {
    /** Has no stored rule. */
    app: InstalledApp;
}

export function HandoffOfferCard({ app }: HandoffOfferCardProps): ReactElement {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const dispatch = useDispatch();

    function startSetup(): void {
        const ruleChange = createBlockRuleChange(undefined, { ...createDefaultRule(app), handoff: true });
        navigate('Disclosure', { ruleChange, handoffApp: app });
    }

    return (
        <NoticeBanner
            icon={ArrowRightLeftIcon}
            tone="accent"
            message={t('blocking.offer.title', { app: app.label })}
            detail={t('blocking.offer.detail', { app: app.label })}
        >
            <ActionButton
                label={t('blocking.offer.decline')}
                emphasis="text"
                onPress={() => dispatch(closeOffer('handoff'))}
            />
            <ActionButton label={t('blocking.offer.accept')} emphasis="text" onPress={startSetup} />
        </NoticeBanner>
    );
}
