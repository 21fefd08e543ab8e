const REDIRECT_STORAGE_KEY = 'plainfeed:redirects';
const REDIRECT_WINDOW_MS = 15_000;
const MAX_REPEATED_REDIRECTS = 2;

/** Goes back to the nearest entry that `isTarget` accepts, which keeps that page's state, or loads `fallbackUrl`. */
export function returnToEntry(isTarget: (url: URL) => boolean, fallbackUrl: string): void {
    const entry = navigation
        .entries()
        .slice(0, navigation.currentEntry?.index)
        .findLast(({ url }) => url && isTarget(new URL(url)));
    if (entry) {
        navigation.traverseTo(entry.key).committed.catch(() => location.replace(fallbackUrl));
    } else {
        location.replace(fallbackUrl);
    }
}

/** Records a redirect. Returns false when the site keeps sending the page back. */
export function registerRedirect(): boolean {
    const now = Date.now();
    const timestamps: number[] = JSON.parse(sessionStorage.getItem(REDIRECT_STORAGE_KEY) ?? '[]');
    const recentTimestamps = timestamps.filter(timestamp => now - timestamp < REDIRECT_WINDOW_MS);
    sessionStorage.setItem(REDIRECT_STORAGE_KEY, JSON.stringify([...recentTimestamps, now]));
    return recentTimestamps.length < MAX_REPEATED_REDIRECTS;
}

/** A redirect that follows user input is not part of a loop. */
export function clearRedirects(): void {
    sessionStorage.removeItem(REDIRECT_STORAGE_KEY);
}
