import ArrowRightLeftIcon from 'lucide-react-native/icons/arrow-right-left';
import BellIcon from 'lucide-react-native/icons/bell';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../components/ActionButton';
import { ProtectionBanner } from '../components/blocking/ProtectionBanner';
import { StopAlertOffer } from '../components/blocking/StopAlertOffer';
import { InfoRow } from '../components/InfoRow';
import { LinkRow } from '../components/LinkRow';
import { RowGroup } from '../components/RowGroup';
import { ScreenLayout } from '../components/ScreenLayout';
import type { StackScreenProps } from '../constants/routes';
import { useDependencies } from '../context/DependenciesContext';

/** Ends the setup that the handoff offer starts. */
export function HandoffReadyScreen({ route, navigation }: StackScreenProps<'HandoffReady'>): ReactElement {
    const { t } = useTranslation();
    const { packageName, label: app } = route.params.handoffApp;
    const { blocking, permissions } = useDependencies();

    const buttons = (
        <>
            <ActionButton
                label={t('disclosure.handoffReady.open', { app })}
                onPress={() => blocking.launchApp(packageName)}
            />
            <ActionButton label={t('blocking.done')} emphasis="secondary" onPress={navigation.goBack} />
        </>
    );

    return (
        <ScreenLayout
            title={t('disclosure.handoffReady.title')}
            subtitle={t('disclosure.handoffReady.subtitle')}
            footer={buttons}
        >
            <ProtectionBanner />
            <RowGroup>
                <InfoRow
                    icon={ArrowRightLeftIcon}
                    tone="accent"
                    title={t('disclosure.handoffReady.test.title')}
                    description={t('disclosure.handoffReady.test.description', { app })}
                />
                <InfoRow
                    icon={MessageCircleIcon}
                    tone="accent"
                    title={t('disclosure.handoffReady.keepInstalled.title', { app })}
                    description={t('disclosure.handoffReady.keepInstalled.description')}
                />
                <LinkRow
                    icon={BellIcon}
                    title={t('disclosure.handoffReady.notifications.title', { app })}
                    description={t('disclosure.handoffReady.notifications.description')}
                    onPress={() => permissions.openNotificationSettings(packageName)}
                />
            </RowGroup>
            <StopAlertOffer />
        </ScreenLayout>
    );
}
