import type { InstalledApp } from '../../src/native/NativeBlocking';
import type { UsageReport } from '../../src/native/NativeUsage';

function createLetterIcon(letter: string, color: string): string {
    const svg =
        `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48"><rect width="48" height="48" fill="${color}"/>` +
        `<text x="24" y="32" font-family="sans-serif" font-size="22" font-weight="700" fill="white" text-anchor="middle">${letter}</text></svg>`;
    return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export const SAMPLE_APPS = {
    photo: { packageName: 'com.instagram.android', label: 'Instagram', iconUri: createLetterIcon('In', '#B23A78') },
    video: { packageName: 'com.google.android.youtube', label: 'YouTube', iconUri: createLetterIcon('Yt', '#C9362E') },
    self: { packageName: 'com.plainfeed', label: 'Plainfeed', iconUri: createLetterIcon('Pf', '#1F5BD8') },
} satisfies Record<string, InstalledApp>;

/** Model-written minutes for the last seven days, oldest first. */
const SAMPLE_MINUTES = [
    { app: SAMPLE_APPS.photo, dailyMinutes: [74, 61, 48, 30, 30, 22, 12] },
    { app: SAMPLE_APPS.video, dailyMinutes: [52, 66, 25, 31, 14, 18, 9] },
    { app: SAMPLE_APPS.self, dailyMinutes: [6, 11, 17, 21, 19, 24, 16] },
];

function getLocalDate(daysAgo: number): string {
    const date = new Date();
    date.setDate(date.getDate() - daysAgo);
    // Swedish dates have the form YYYY-MM-DD.
    return date.toLocaleDateString('sv');
}

/** Multiplies the sample minutes by `scale`. */
export function createSampleUsageReport(scale: number): UsageReport {
    return {
        dates: [6, 5, 4, 3, 2, 1, 0].map(getLocalDate),
        apps: SAMPLE_MINUTES.map(({ app, dailyMinutes }) => ({
            ...app,
            foregroundMs: dailyMinutes.map(minutes => minutes * scale * 60_000),
        })),
    };
}
