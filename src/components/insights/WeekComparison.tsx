import EqualIcon from 'lucide-react-native/icons/equal';
import TrendingDownIcon from 'lucide-react-native/icons/trending-down';
import TrendingUpIcon from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../constants/time';
import type { UsageReport } from '../../native/NativeUsage';
import { getWeeklyChange } from '../../utils/usageStatistics';
import { formatDuration } from '../../utils/usageTime';
import { InfoRow } from '../InfoRow';
import { RowGroup } from '../RowGroup';

interface WeekComparisonProps {
    report: UsageReport;
}

const TREND_ICONS = { less: TrendingDownIcon, same: EqualIcon, more: TrendingUpIcon };

function getTrend(changeMs: number): keyof typeof TREND_ICONS {
    if (Math.abs(changeMs) < MINUTE_MS) {
        return 'same';
    }
    return changeMs < 0 ? 'less' : 'more';
}

/** Renders nothing until a weekday has been measured in both weeks. */
export function WeekComparison({ report }: WeekComparisonProps): ReactElement | null {
    const { t } = useTranslation();
    const change = getWeeklyChange(report);
    if (!change) {
        return null;
    }
    const trend = getTrend(change.averageMs);

    return (
        <RowGroup>
            <InfoRow
                icon={TREND_ICONS[trend]}
                title={t(`insights.comparison.${trend}`, { duration: formatDuration(Math.abs(change.averageMs), t) })}
                description={t('insights.comparison.basis', { count: change.dayCount })}
            />
        </RowGroup>
    );
}
