import type { UsageReport } from '../native/NativeUsage';
import { sumDurations } from './usageTime';

export const DAYS_PER_WEEK = 7;

export interface DailyAverage {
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
 * Today is excluded, because an incomplete day would always count as a decrease.
 */
export function getWeeklyChange(report: UsageReport): DailyAverage | null {
    const totalsMs = listMeasuredTotals(report);
    const differencesMs = totalsMs.map((totalMs, daysAgo) => {
        const earlierMs = totalsMs[daysAgo + DAYS_PER_WEEK] ?? null;
        return totalMs === null || earlierMs === null ? null : totalMs - earlierMs;
    });
    return getAverage(differencesMs.slice(1, DAYS_PER_WEEK));
}
