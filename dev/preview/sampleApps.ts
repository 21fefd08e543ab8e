import type { InstalledApp } from '../../src/native/NativeBlocking';
import type { UsageReport } from '../../src/native/NativeUsage';

export const SAMPLE_APPS = {
    photo: { packageName: 'com.instagram.android', label: 'Instagram', service: 'photo' },
    video: { packageName: 'com.google.android.youtube', label: 'YouTube', service: 'video' },
} satisfies Record<string, InstalledApp>;

export function createSampleIcon(packageName: string): string {
    const [letters, color] = packageName === SAMPLE_APPS.photo.packageName ? ['In', '#B23A78'] : ['Yt', '#C9362E'];
    const svg =
        `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48"><rect width="48" height="48" fill="${color}"/>` +
        `<text x="24" y="32" font-family="sans-serif" font-size="22" font-weight="700" fill="white" text-anchor="middle">${letters}</text></svg>`;
    return `data:image/svg+xml;base64,${btoa(svg)}`;
}

function getLocalDate(daysAgo: number): string {
    const date = new Date();
    date.setDate(date.getDate() - daysAgo);
    // Swedish dates have the form YYYY-MM-DD.
    return date.toLocaleDateString('sv');
}

/** Returns model-written times for the last seven days, multiplied by `scale`. */
export function createSampleUsageReport(scale: number): UsageReport {
    const dates = [6, 5, 4, 3, 2, 1, 0].map(getLocalDate);
    const convertToMs = (dailyMinutes: number[]): number[] => dailyMinutes.map(minutes => minutes * scale * 60_000);
    return {
        dates,
        measuredDates: dates,
        apps: [
            { ...SAMPLE_APPS.photo, foregroundMs: convertToMs([74, 61, 48, 30, 30, 22, 12]) },
            { ...SAMPLE_APPS.video, foregroundMs: convertToMs([52, 66, 25, 31, 14, 18, 9]) },
        ],
        sections: {
            messages: convertToMs([3, 5, 8, 9, 7, 12, 8]),
            photo: convertToMs([3, 4, 5, 4, 6, 5, 3]),
            video: convertToMs([0, 2, 4, 8, 6, 7, 5]),
            unclassified: dates.map(() => 0),
        },
    };
}
