import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppRuleCard } from '../components/blocking/AppRuleCard';
import { DeleteButton } from '../components/blocking/DeleteButton';
import { ProtectionBanner } from '../components/blocking/ProtectionBanner';
import { QueryPlaceholder } from '../components/QueryPlaceholder';
import { ScreenLayout } from '../components/ScreenLayout';
import { StatePanel } from '../components/StatePanel';
import type { StackScreenProps } from '../constants/routes';
import { useInstalledApps } from '../hooks/blocking/useInstalledApps';
import { removeApp } from '../storage/blockRules';
import { useChangeSettings } from '../storage/hooks';

export function AppRuleScreen({ route, navigation }: StackScreenProps<'AppRule'>): ReactElement {
    const { t } = useTranslation();
    const { packageName, label } = route.params.app;
    const changeSettings = useChangeSettings();
    const appsQuery = useInstalledApps();
    const app = appsQuery.data?.find(candidate => candidate.packageName === packageName);
    // An app that was just added is missing from the cached list until the refetch ends.
    const isUninstalled = !app && appsQuery.isSuccess && !appsQuery.isFetching;

    async function removeAndClose(): Promise<void> {
        if (await changeSettings(removeApp(packageName))) {
            navigation.goBack();
        }
    }

    return (
        <ScreenLayout title={label} subtitle={t('blocking.apps.ruleSubtitle')}>
            <ProtectionBanner />
            {app && <AppRuleCard app={app} />}
            {!app && !isUninstalled && (
                <QueryPlaceholder query={appsQuery} errorDescription={t('blocking.loadFailed')} />
            )}
            {isUninstalled && (
                <StatePanel
                    icon={SmartphoneIcon}
                    title={t('blocking.apps.uninstalled.title')}
                    description={t('blocking.apps.uninstalled.description', { app: label })}
                />
            )}
            {(isUninstalled || app?.service === null) && (
                <DeleteButton
                    label={t('blocking.apps.remove.action')}
                    question={t('blocking.apps.remove.question', { app: label })}
                    description={t(`blocking.apps.remove.${app ? 'description' : 'uninstalledDescription'}`)}
                    confirmLabel={t('blocking.apps.remove.confirm')}
                    onConfirm={removeAndClose}
                />
            )}
        </ScreenLayout>
    );
}
