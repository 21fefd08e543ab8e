import { MINUTE_MS } from '../../src/constants/time';
import type { BlockingStatus, GroupRule, InstalledApp, Restriction } from '../../src/native/NativeBlocking';
import type { UsageReport } from '../../src/native/NativeUsage';
import { getMsUntilHour } from '../../src/utils/dates';

interface SampleStatusOptions {
    apps: InstalledApp[];
    groupRules: GroupRule[];
    isMeasured: boolean;
    /** A restriction's `reason`, or `unlocked`. */
    appRestriction: string | null;
    tabRestriction: string | null;
}

/** Model-written minutes for the last 14 days, oldest first. */
const DAILY_MINUTES = {
    evenApps: [81, 66, 70, 52, 58, 49, 63, 74, 61, 48, 30, 30, 22, 12],
    oddApps: [60, 71, 33, 40, 28, 35, 44, 52, 66, 25, 31, 14, 18, 9],
    messages: [2, 4, 3, 5, 4, 6, 5, 3, 5, 8, 9, 7, 12, 8],
    photo: [1, 2, 2, 3, 2, 4, 3, 3, 4, 5, 4, 6, 5, 3],
    video: [0, 0, 3, 2, 0, 4, 1, 0, 2, 4, 8, 6, 7, 5],
};

/** Scales the minutes down for each further pair of apps. */
function getAppMinutes(appIndex: number): number[] {
    const divisor = Math.floor(appIndex / 2) + 1;
    return DAILY_MINUTES[appIndex % 2 === 0 ? 'evenApps' : 'oddApps'].map(minutes => minutes / divisor);
}

function getLocalDate(daysAgo: number): string {
    const date = new Date();
    date.setDate(date.getDate() - daysAgo);
    // Swedish dates have the form YYYY-MM-DD.
    return date.toLocaleDateString('sv');
}

/** With the `variant` `none`, every total is 0. With `today`, no earlier day is measured. */
export function createSampleUsageReport(apps: InstalledApp[], variant: string | null): UsageReport {
    const dates = DAILY_MINUTES.messages.map((_, daysAgo) => getLocalDate(daysAgo)).reverse();
    const firstMeasuredIndex = variant === 'today' ? dates.length - 1 : 0;
    const convertToMs = (dailyMinutes: number[]): number[] =>
        dailyMinutes.map((minutes, dayIndex) =>
            variant === 'none' || dayIndex < firstMeasuredIndex ? 0 : minutes * MINUTE_MS,
        );
    const measuredDates = dates.slice(firstMeasuredIndex);
    return {
        dates,
        measuredDates,
        apps: apps.map((app, appIndex) => ({
            ...app,
            measuredDates,
            foregroundMs: convertToMs(getAppMinutes(appIndex)),
        })),
        sections: {
            messages: convertToMs(DAILY_MINUTES.messages),
            photo: convertToMs(DAILY_MINUTES.photo),
            video: convertToMs(DAILY_MINUTES.video),
            unclassified: dates.map(() => 0),
        },
    };
}

function createSampleRestriction(reason: string | null): Restriction | null {
    const now = Date.now();
    switch (reason) {
        case 'always':
        case 'handoff':
            return { reason, groupLabel: null, limitMinutes: null, endsAt: null };
        case 'schedule':
            return { reason, groupLabel: 'Bedtime', limitMinutes: null, endsAt: now + getMsUntilHour(7, now) };
        case 'limit':
            return { reason, groupLabel: null, limitMinutes: 30, endsAt: now + getMsUntilHour(0, now) };
        case 'sharedLimit':
            return { reason, groupLabel: 'Social media', limitMinutes: 30, endsAt: now + getMsUntilHour(0, now) };
        default:
            return null;
    }
}

/** Reports the given restrictions whatever the rules are, and two thirds of each shared limit as remaining. */
export function createSampleStatus(options: SampleStatusOptions): BlockingStatus {
    const { apps, groupRules, isMeasured, appRestriction, tabRestriction } = options;
    return {
        apps: apps.map(({ packageName }, appIndex) => ({
            packageName,
            restriction: createSampleRestriction(appRestriction),
            usedMs: isMeasured ? (getAppMinutes(appIndex).at(-1) ?? 0) * MINUTE_MS : null,
            exemptionEndsAt: appRestriction === 'unlocked' ? Date.now() + 4 * MINUTE_MS : null,
            exemptionDurationMs: 5 * MINUTE_MS,
        })),
        photoRestriction: createSampleRestriction(tabRestriction),
        videoRestriction: createSampleRestriction(tabRestriction),
        sharedLimits: groupRules.flatMap(({ id, condition }) =>
            condition.type === 'limit'
                ? { groupRuleId: id, remainingMs: (condition.limitMinutes * MINUTE_MS * 2) / 3 }
                : [],
        ),
    };
}
