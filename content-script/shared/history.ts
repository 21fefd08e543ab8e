const REDIRECT_STORAGE_KEY = 'plainfeed:redirects';
const REDIRECT_WINDOW_MS = 15_000;
const MAX_REPEATED_REDIRECTS = 2;

interface RedirectRecord {
    path: string;
    at: number;
}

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

/** Records a redirect away from `path`. Returns false when the site keeps sending the page back there. */
export function registerRedirect(path: string): boolean {
    const at = Date.now();
    const storedRecords: RedirectRecord[] = JSON.parse(sessionStorage.getItem(REDIRECT_STORAGE_KEY) ?? '[]');
    const records = storedRecords.filter(record => record.path === path && at - record.at < REDIRECT_WINDOW_MS);
    sessionStorage.setItem(REDIRECT_STORAGE_KEY, JSON.stringify([...records, { path, at }]));
    return records.length < MAX_REPEATED_REDIRECTS;
}

/** A redirect that follows user input is not part of a loop. */
export function clearRedirects(): void {
    sessionStorage.removeItem(REDIRECT_STORAGE_KEY);
}
