import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../components/ActionButton';
import { UsageSummary } from '../components/insights/UsageSummary';
import { QueryPlaceholder } from '../components/QueryPlaceholder';
import { ScreenLayout } from '../components/ScreenLayout';
import { StatePanel } from '../components/StatePanel';
import { useDependencies } from '../context/DependenciesContext';
import { useUsageReport } from '../hooks/useUsageReport';
import { useAppSelector } from '../storage/hooks';

function UsageContent(): ReactElement {
    const { t } = useTranslation();
    const usageQuery = useUsageReport();
    if (!usageQuery.isSuccess) {
        return <QueryPlaceholder query={usageQuery} errorDescription={t('insights.loadFailed')} />;
    }
    return <UsageSummary report={usageQuery.data} />;
}

export function InsightsScreen(): ReactElement {
    const { t } = useTranslation();
    const { permissions } = useDependencies();
    const hasUsageAccess = useAppSelector(state => state.permissionState.usageAccess);

    return (
        <ScreenLayout title={t('common.tabs.Insights')} subtitle={t('insights.subtitle')}>
            {hasUsageAccess ? (
                <UsageContent />
            ) : (
                <StatePanel
                    icon={ChartColumnIcon}
                    title={t('insights.noAccess.title')}
                    description={t('insights.noAccess.description')}
                >
                    <ActionButton
                        label={t('permissions.usage.denied.action')}
                        onPress={() => permissions.openUsageAccessSettings()}
                    />
                </StatePanel>
            )}
        </ScreenLayout>
    );
}
