import { useNavigation } from '@react-navigation/native';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstalledApps } from '../../hooks/blocking/useInstalledApps';
import { QueryPlaceholder } from '../QueryPlaceholder';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { StatePanel } from '../StatePanel';
import { AppRuleCard } from './AppRuleCard';
import { AppStatusRow } from './AppStatusRow';

/** Shows a card for each supported app. Once the user has added an app, each app is one row that opens its card. */
export function InstalledAppList(): ReactNode {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const appsQuery = useInstalledApps();

    if (!appsQuery.isSuccess) {
        return <QueryPlaceholder query={appsQuery} errorDescription={t('blocking.loadFailed')} />;
    }
    const apps = appsQuery.data;
    if (apps.length === 0) {
        return (
            <StatePanel
                icon={SmartphoneIcon}
                title={t('blocking.empty.title')}
                description={t('blocking.empty.description')}
            />
        );
    }
    if (apps.every(app => app.service !== null)) {
        return apps.map(app => <AppRuleCard key={app.packageName} app={app} />);
    }
    return (
        <Section title={t('blocking.apps.title')}>
            <RowGroup>
                {apps.map(app => (
                    <AppStatusRow key={app.packageName} app={app} onPress={() => navigate('AppRule', { app })} />
                ))}
            </RowGroup>
        </Section>
    );
}
