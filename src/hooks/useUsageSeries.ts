import { useTranslation } from 'react-i18next';
import { useAppTheme } from '../context/AppThemeContext';
import type { UsageReport } from '../native/NativeUsage';
import { CHART_COLORS } from '../theme/palette';
import { DAYS_PER_WEEK, sumLastDays } from '../utils/usageStatistics';
import { sumDurations } from '../utils/usageTime';

type SectionName = keyof UsageReport['sections'];

export interface UsageSeries {
    label: string;
    color: string;
    /** One total for each date of the report. */
    dailyMs: number[];
}

interface UsageSeriesLists {
    appSeries: (UsageSeries & { packageName: string })[];
    sectionSeries: (UsageSeries & { sectionName: SectionName })[];
    /** The series that have time this week. The apps without a colour of their own are merged into one. */
    chartSeries: UsageSeries[];
}

const SECTION_NAMES: SectionName[] = ['messages', 'photo', 'video', 'unclassified'];

function sumWeek(dailyMs: number[]): number {
    return sumLastDays(dailyMs, DAYS_PER_WEEK);
}

/** Assigns a label and a colour to each app and section of `report`. */
export function useUsageSeries(report: UsageReport): UsageSeriesLists {
    const { t } = useTranslation();
    const colors = CHART_COLORS[useAppTheme().colorScheme];

    const appSeries = [...report.apps]
        .sort((first, second) => sumWeek(second.foregroundMs) - sumWeek(first.foregroundMs))
        .map(({ packageName, label, foregroundMs }, rank) => ({
            packageName,
            label,
            color: colors.topApps[rank] ?? colors.otherApps,
            dailyMs: foregroundMs,
        }));
    const sectionSeries = SECTION_NAMES.map(sectionName => ({
        sectionName,
        label: t(`insights.sections.${sectionName}`),
        color: colors.sections[sectionName],
        dailyMs: report.sections[sectionName],
    }));
    const otherApps = appSeries.slice(colors.topApps.length);
    const otherAppsSeries = {
        label: t('insights.chart.otherApps'),
        color: colors.otherApps,
        dailyMs: report.dates.map((_, dayIndex) => sumDurations(otherApps.map(app => app.dailyMs[dayIndex] ?? 0))),
    };
    const chartSeries = [...appSeries.slice(0, colors.topApps.length), otherAppsSeries, ...sectionSeries].filter(
        series => sumWeek(series.dailyMs) > 0,
    );

    return { appSeries, sectionSeries, chartSeries };
}
