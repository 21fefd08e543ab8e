import { getDailyAverage, getWeeklyChange } from '../../src/utils/usageStatistics';
import { createUsageReport } from '../support/usageReport';

describe('getDailyAverage', () => {
    test('counts a measured day without use', () => {
        const report = createUsageReport({ apps: { Instagram: [50] }, sections: { video: [20] }, measuredDayCount: 2 });

        expect(getDailyAverage(report)).toEqual({ averageMs: 35 * 60_000, dayCount: 2 });
    });

    test('ignores the previous week', () => {
        const report = createUsageReport({ apps: { Instagram: [500, 7, 7, 7, 7, 7, 7, 7] } });

        expect(getDailyAverage(report)).toEqual({ averageMs: 7 * 60_000, dayCount: 7 });
    });

    test('is null without a measured day', () => {
        expect(getDailyAverage(createUsageReport({ measuredDayCount: 0 }))).toBeNull();
    });
});

describe('getWeeklyChange', () => {
    test('excludes today', () => {
        const report = createUsageReport({ apps: { Instagram: [...Array(13).fill(60), 1] } });

        expect(getWeeklyChange(report)).toEqual({ averageMs: 0, dayCount: 6 });
    });

    test('compares only weekdays that were measured in both weeks', () => {
        const report = createUsageReport({ apps: { Instagram: [60, 9, 9, 9, 9, 9, 9, 40, 9] }, measuredDayCount: 9 });

        expect(getWeeklyChange(report)).toEqual({ averageMs: -20 * 60_000, dayCount: 1 });
    });

    test('excludes an app that was added this week', () => {
        const report = createUsageReport({ apps: { Instagram: Array(14).fill(60), TikTok: [90, 90] } });
        report.apps[1].measuredDates = report.dates.slice(-2);

        expect(getWeeklyChange(report)).toEqual({ averageMs: 0, dayCount: 6 });
    });

    test('is null when only this week was measured', () => {
        expect(getWeeklyChange(createUsageReport({ apps: { Instagram: [60, 60] }, measuredDayCount: 7 }))).toBeNull();
    });
});
