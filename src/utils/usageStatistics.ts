import type { UsageReport } from '../native/NativeUsage';
import { sumDurations } from './usageTime';

export const DAYS_PER_WEEK = 7;

interface DailyAverage {
    averageMs: number;
    dayCount: number;
}

/** Returns the sum of the last `dayCount` entries of `dailyMs`. */
export function sumLastDays(dailyMs: number[], dayCount: number): number {
    return sumDurations(dailyMs.slice(-dayCount));
}

/** Returns the total of all apps and sections for each day, today first. An unmeasured day is null. */
function listMeasuredTotals({ dates, measuredDates, apps, sections }: UsageReport): (number | null)[] {
    const allDailyMs = [...apps.map(app => app.foregroundMs), ...Object.values(sections)];
    return dates
        .map((date, dayIndex) =>
            measuredDates.includes(date) ? sumDurations(allDailyMs.map(dailyMs => dailyMs[dayIndex] ?? 0)) : null,
        )
        .reverse();
}

function getAverage(durationsMs: (number | null)[]): DailyAverage | null {
    const measuredMs = durationsMs.filter(durationMs => durationMs !== null);
    const dayCount = measuredMs.length;
    return dayCount === 0 ? null : { averageMs: sumDurations(measuredMs) / dayCount, dayCount };
}

/** Averages the measured days among the last seven. Returns null when there are none. */
export function getDailyAverage(report: UsageReport): DailyAverage | null {
    return getAverage(listMeasuredTotals(report).slice(0, DAYS_PER_WEEK));
}

/**
 * Averages the difference between each day of this week and the same weekday of the last, where both were measured.
 * Today is excluded, because an incomplete day would always count as a decrease. So is an app that was added after
 * the earlier day, because it would always count as an increase.
 */
export function getWeeklyChange(report: UsageReport): DailyAverage | null {
    const differencesMs = Array.from({ length: DAYS_PER_WEEK - 1 }, (_, index) => {
        const daysAgo = index + 1;
        const earlierDate = report.dates.at(-1 - daysAgo - DAYS_PER_WEEK);
        const apps = report.apps.filter(app => app.measuredDates.some(date => date === earlierDate));
        const totalsMs = listMeasuredTotals({ ...report, apps });
        const totalMs = totalsMs[daysAgo] ?? null;
        const earlierMs = totalsMs[daysAgo + DAYS_PER_WEEK] ?? null;
        return totalMs === null || earlierMs === null ? null : totalMs - earlierMs;
    });
    return getAverage(differencesMs);
}
