import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../components/ActionButton';
import { RestrictedSettingsHelp } from '../components/blocking/RestrictedSettingsHelp';
import { TopicGroup, type Topic } from '../components/blocking/TopicGroup';
import { ScreenLayout } from '../components/ScreenLayout';
import { Typography } from '../components/Typography';
import type { StackScreenProps } from '../constants/routes';
import { useDependencies } from '../context/DependenciesContext';
import { useAppSelector } from '../storage/hooks';
import { createFinishSetupAction } from '../utils/navigationActions';

const TOPICS: Topic[] = [
    { textKey: 'usageAccess.blocking', icon: ShieldCheckIcon },
    { textKey: 'usageAccess.insights', icon: ChartColumnIcon },
    { textKey: 'usageAccess.privacy', icon: SmartphoneIcon },
];

/** The second, optional step of the setup. It closes once usage access is granted. */
export function UsageAccessScreen({ route, navigation }: StackScreenProps<'UsageAccess'>): ReactElement {
    const { t } = useTranslation();
    const { handoffApp } = route.params;
    const { permissions } = useDependencies();
    const hasUsageAccess = useAppSelector(state => state.permissionState.usageAccess);
    const [hasOpenedSettings, setHasOpenedSettings] = useState(false);

    useEffect(() => {
        if (hasUsageAccess) {
            navigation.dispatch(createFinishSetupAction(handoffApp));
        }
    }, [hasUsageAccess, handoffApp, navigation]);

    function openSettings(): void {
        setHasOpenedSettings(true);
        permissions.openUsageAccessSettings();
    }

    const buttons = (
        <>
            <ActionButton label={t('permissions.usage.denied.action')} onPress={openSettings} />
            <ActionButton
                label={t('disclosure.usageAccess.skip')}
                emphasis="secondary"
                onPress={() => navigation.dispatch(createFinishSetupAction(handoffApp))}
            />
        </>
    );

    return (
        <ScreenLayout
            title={t('disclosure.usageAccess.title')}
            subtitle={t('disclosure.usageAccess.subtitle')}
            footer={buttons}
        >
            {hasOpenedSettings && <RestrictedSettingsHelp />}
            <Typography>{t('disclosure.usageAccess.purpose')}</Typography>
            <TopicGroup topics={TOPICS} />
            <Typography variant="caption" color="mutedText">
                {t('disclosure.usageAccess.nextStep')}
            </Typography>
        </ScreenLayout>
    );
}
