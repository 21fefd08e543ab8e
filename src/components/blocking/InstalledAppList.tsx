import { useQuery } from '@tanstack/react-query';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/DependenciesContext';
import { useUsageReport } from '../../hooks/useUsageReport';
import { QueryPlaceholder } from '../QueryPlaceholder';
import { StatePanel } from '../StatePanel';
import { BlockRuleGroup } from './BlockRuleGroup';

export function InstalledAppList(): ReactNode {
    const { t } = useTranslation();
    const { blocking } = useDependencies();
    const appsQuery = useQuery({ queryKey: ['installedApps'], queryFn: () => blocking.getInstalledApps() });
    const usageToday = useUsageReport(1).data;

    if (!appsQuery.data) {
        return <QueryPlaceholder query={appsQuery} errorDescription={t('blocking.loadFailed')} />;
    }
    if (appsQuery.data.length === 0) {
        return (
            <StatePanel
                icon={SmartphoneIcon}
                title={t('blocking.empty.title')}
                description={t('blocking.empty.description')}
            />
        );
    }
    return appsQuery.data.map(app => (
        <BlockRuleGroup
            key={app.packageName}
            app={app}
            usedTodayMs={usageToday?.apps
                .find(({ packageName }) => packageName === app.packageName)
                ?.foregroundMs.at(-1)}
        />
    ));
}
