import type { InstalledApp, LaunchableApp } from '../../src/native/NativeBlocking';

export const SAMPLE_APPS = {
    photo: { packageName: 'com.instagram.android', label: 'Instagram', service: 'photo' },
    video: { packageName: 'com.google.android.youtube', label: 'YouTube', service: 'video' },
} satisfies Record<string, InstalledApp>;

const SUGGESTED_LABELS = ['TikTok', 'Reddit', 'Snapchat', 'Facebook', 'X'];

const OTHER_LABELS = [
    'Chrome',
    'Netflix',
    'Pokémon GO',
    'Spotify',
    'Twitch',
    'eBay',
    'Maps',
    'Solitaire: Classic Card Games and Daily Puzzles',
];

/** Returns the named sample apps, followed by numbered ones until there are `minCount`. */
export function createLaunchableApps(minCount: number): LaunchableApp[] {
    const supportedApps = Object.values(SAMPLE_APPS);
    const labels = [...SUGGESTED_LABELS, ...OTHER_LABELS];
    const numberedLabels = Array.from(
        { length: minCount - supportedApps.length - labels.length },
        (_, appIndex) => `Sample app ${appIndex + 1}`,
    );
    return [
        ...supportedApps.map(({ packageName, label }) => ({ packageName, label, isSuggested: true })),
        ...[...labels, ...numberedLabels].map((label, appIndex) => ({
            packageName: `com.example.app${appIndex}`,
            label,
            isSuggested: SUGGESTED_LABELS.includes(label),
        })),
    ];
}

/** Draws the first two letters of `label` on a colour that is derived from it. */
export function createSampleIcon(label: string): string {
    const hue = [...label].reduce((hash, character) => (hash * 82 + character.charCodeAt(0)) % 360, 0);
    const svg =
        `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48"><rect width="48" height="48" fill="hsl(${hue} 55% 42%)"/>` +
        `<text x="24" y="32" font-family="sans-serif" font-size="22" font-weight="700" fill="white" text-anchor="middle">${label.slice(0, 2)}</text></svg>`;
    return `data:image/svg+xml;base64,${btoa(svg)}`;
}
