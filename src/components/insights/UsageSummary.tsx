import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '../../constants/time';
import { useUsageSeries, type UsageSeries } from '../../hooks/useUsageSeries';
import type { UsageReport } from '../../native/NativeUsage';
import { SPACING } from '../../theme/metrics';
import { DAYS_PER_WEEK, getDailyAverage, sumLastDays } from '../../utils/usageStatistics';
import { formatDuration, sumDurations } from '../../utils/usageTime';
import { InstalledAppIcon } from '../InstalledAppIcon';
import { MetricTile } from '../MetricTile';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { SectionIcon } from '../SectionIcon';
import { SegmentedControl } from '../SegmentedControl';
import { Typography } from '../Typography';
import { UsageRow } from './UsageRow';
import { WeekComparison } from './WeekComparison';
import { WeekPanel } from './WeekPanel';

interface UsageSummaryProps {
    report: UsageReport;
}

const PERIODS = ['today', 'week'] as const;

export function UsageSummary({ report }: UsageSummaryProps): ReactElement {
    const { t } = useTranslation();
    const [period, setPeriod] = useState<(typeof PERIODS)[number]>('today');
    const { appSeries, sectionSeries, chartSeries } = useUsageSeries(report);

    function sumPeriod({ dailyMs }: UsageSeries): number {
        return sumLastDays(dailyMs, period === 'today' ? 1 : DAYS_PER_WEEK);
    }

    const apps = [...appSeries].sort((first, second) => sumPeriod(second) - sumPeriod(first));
    const sections = sectionSeries.filter(series => series.sectionName !== 'unclassified' || sumPeriod(series) > 0);
    const durationsMs = [...apps, ...sections].map(sumPeriod);
    const totalMs = sumDurations(durationsMs);
    const average = getDailyAverage(report);

    function renderRow(key: string, series: UsageSeries, leading: ReactElement): ReactElement {
        return (
            <UsageRow
                key={key}
                leading={leading}
                label={series.label}
                color={series.color}
                durationMs={sumPeriod(series)}
                maxDurationMs={Math.max(MINUTE_MS, ...durationsMs)}
            />
        );
    }

    return (
        <>
            <SegmentedControl
                label={t('insights.period')}
                values={PERIODS}
                selectedValue={period}
                getLabel={value => t(`insights.${value}.label`)}
                onSelect={setPeriod}
            />
            <View style={styles.metrics}>
                <MetricTile label={t(`insights.${period}.total`)} value={formatDuration(totalMs, t)} />
                {average && <MetricTile label={t('insights.average')} value={formatDuration(average.averageMs, t)} />}
            </View>
            {totalMs === 0 && <Typography color="mutedText">{t(`insights.${period}.empty`)}</Typography>}
            {period === 'week' && totalMs > 0 && <WeekPanel report={report} series={chartSeries} />}
            {period === 'week' && <WeekComparison report={report} />}
            {apps.length > 0 && (
                <Section title={t('insights.watchedApps')} footnote={t('insights.watchedAppsNote')}>
                    <RowGroup>
                        {apps.map(app =>
                            renderRow(app.packageName, app, <InstalledAppIcon packageName={app.packageName} />),
                        )}
                    </RowGroup>
                </Section>
            )}
            <Section title={t('insights.sections.title')}>
                <RowGroup>
                    {sections.map(section =>
                        renderRow(section.sectionName, section, <SectionIcon sectionName={section.sectionName} />),
                    )}
                </RowGroup>
            </Section>
        </>
    );
}

const styles = StyleSheet.create({
    metrics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
