import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { UsageReport } from '../../native/NativeUsage';
import { SPACING } from '../../theme/metrics';
import { getSeriesColor } from '../../theme/palette';
import { convertToMinutes, formatMinutes, sumMinutes } from '../../utils/usageTime';
import { InfoRow } from '../InfoRow';
import { InstalledAppIcon } from '../InstalledAppIcon';
import { MetricTile } from '../MetricTile';
import { Panel } from '../Panel';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';
import { Typography } from '../Typography';
import { UsageChart, type ChartBar } from './UsageChart';

interface UsageSummaryProps {
    report: UsageReport;
}

const PERIODS = ['today', 'week'] as const;

export function UsageSummary({ report }: UsageSummaryProps): ReactElement {
    const { t } = useTranslation();
    const { formatWeekday } = useDateFormat();
    const { colorScheme } = useAppTheme();
    const [period, setPeriod] = useState<(typeof PERIODS)[number]>('today');

    // Days are rounded before they are added, so that the figures on screen add up.
    const apps = report.apps.map((app, appIndex) => {
        const dailyMinutes = app.foregroundMs.map(convertToMinutes);
        const minutes = sumMinutes(period === 'today' ? dailyMinutes.slice(-1) : dailyMinutes);
        return { ...app, dailyMinutes, minutes, color: getSeriesColor(colorScheme, appIndex) };
    });
    const totalMinutes = sumMinutes(apps.map(app => app.minutes));
    const averageMinutes = Math.round(sumMinutes(apps.flatMap(app => app.dailyMinutes)) / report.dates.length);

    function describeUsage({ label, minutes }: { label: string; minutes: number }): string {
        return t('insights.barValue', { app: label, count: minutes });
    }

    const appBars: ChartBar[] = apps.map(app => ({
        label: app.label,
        accessibilityLabel: describeUsage(app),
        segments: [app],
    }));
    const dayBars: ChartBar[] = report.dates.map((date, dayIndex) => {
        const segments = apps.map(app => ({ ...app, minutes: app.dailyMinutes[dayIndex] ?? 0 }));
        return {
            label: formatWeekday(date, 'short'),
            accessibilityLabel: [formatWeekday(date, 'long'), ...segments.map(describeUsage)].join(', '),
            segments,
        };
    });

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
                <MetricTile label={t(`insights.${period}.total`)} value={formatMinutes(totalMinutes, t)} />
                <MetricTile label={t(`insights.${period}.average`)} value={formatMinutes(averageMinutes, t)} />
            </View>
            <Panel>
                <Typography role="heading" variant="overline" color="mutedText">
                    {t(`insights.${period}.chartTitle`)}
                </Typography>
                {totalMinutes === 0 ? (
                    <Typography color="mutedText">{t(`insights.${period}.empty`)}</Typography>
                ) : (
                    <UsageChart bars={period === 'today' ? appBars : dayBars} />
                )}
            </Panel>
            <Section title={t('insights.watchedApps')}>
                <RowGroup>
                    {apps.map(app => (
                        <InfoRow
                            key={app.packageName}
                            leading={<InstalledAppIcon packageName={app.packageName} />}
                            title={app.label}
                            description={formatMinutes(app.minutes, t)}
                            trailing={<View style={[styles.legendSwatch, { backgroundColor: app.color }]} />}
                        />
                    ))}
                </RowGroup>
            </Section>
        </>
    );
}

const styles = StyleSheet.create({
    metrics: { flexDirection: 'row', gap: SPACING.md },
    legendSwatch: { width: 12, height: 12, borderRadius: 3 },
});
