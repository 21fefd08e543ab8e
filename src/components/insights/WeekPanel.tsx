import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { UsageSeries } from '../../hooks/useUsageSeries';
import type { UsageReport } from '../../native/NativeUsage';
import { SPACING } from '../../theme/metrics';
import { DAYS_PER_WEEK } from '../../utils/usageStatistics';
import { convertToMinutes } from '../../utils/usageTime';
import { Panel } from '../Panel';
import { Typography } from '../Typography';
import { UsageChart, type ChartBar } from './UsageChart';

interface WeekPanelProps {
    report: UsageReport;
    series: UsageSeries[];
}

/** The chart of the last seven days, with its legend. */
export function WeekPanel({ report, series }: WeekPanelProps): ReactElement {
    const { t } = useTranslation();
    const { formatWeekday } = useDateFormat();

    function createBar(date: string, dayIndex: number): ChartBar {
        const segments = series
            .map(({ label, color, dailyMs }) => ({ label, color, durationMs: dailyMs[dayIndex] ?? 0 }))
            .filter(segment => segment.durationMs > 0);
        const isMeasured = report.measuredDates.includes(date);
        const segmentLabels = segments.map(({ label, durationMs }) =>
            t('insights.barValue', { app: label, count: convertToMinutes(durationMs) }),
        );
        const emptyLabel = t(isMeasured ? 'insights.chart.noUse' : 'insights.chart.notMeasured');
        return {
            label: formatWeekday(date, 'short'),
            accessibilityLabel: t('insights.chart.day', {
                weekday: formatWeekday(date, 'long'),
                values: segmentLabels.join(t('common.listSeparator')) || emptyLabel,
            }),
            hasData: isMeasured || segments.length > 0,
            segments,
        };
    }

    return (
        <Panel>
            <Typography role="heading" variant="overline" color="mutedText">
                {t('insights.chart.title')}
            </Typography>
            <UsageChart bars={report.dates.map(createBar).slice(-DAYS_PER_WEEK)} />
            <View aria-hidden style={styles.legend}>
                {series.map(({ label, color }) => (
                    <View key={color} style={styles.legendEntry}>
                        <View style={[styles.swatch, { backgroundColor: color }]} />
                        <Typography variant="caption" color="mutedText" numberOfLines={1} style={styles.legendLabel}>
                            {label}
                        </Typography>
                    </View>
                ))}
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
    legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
    legendLabel: { flexShrink: 1 },
    swatch: { width: 10, height: 10, borderRadius: 3 },
});
