const DATES = Array.from({ length: 14 }, (_, dayIndex) => `2027-01-${String(dayIndex + 2).padStart(2, '0')}`);

function convertToDailyMs(lastMinutes = []) {
    return [...Array(DATES.length - lastMinutes.length).fill(0), ...lastMinutes.map(minutes => minutes * 60_000)];
}

/** Today is a Friday. `apps` maps labels, and `sections` maps names, to the minutes of the last days, today last. */
export function createUsageReport({ apps = {}, sections = {}, measuredDayCount = DATES.length }) {
    return {
        dates: DATES,
        measuredDates: DATES.slice(DATES.length - measuredDayCount),
        apps: Object.entries(apps).map(([label, minutes]) => ({
            packageName: label,
            label,
            measuredDates: DATES.slice(DATES.length - measuredDayCount),
            foregroundMs: convertToDailyMs(minutes),
        })),
        sections: Object.fromEntries(
            ['messages', 'photo', 'video', 'unclassified'].map(name => [name, convertToDailyMs(sections[name])]),
        ),
    };
}
