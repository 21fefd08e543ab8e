export interface HistoryEntry {
    key: string;
    url: URL;
}

/** Returns the same-origin history entries before the current one, oldest first. */
export function getEarlierEntries(): HistoryEntry[] {
    return navigation
        .entries()
        .slice(0, navigation.currentEntry?.index)
        .flatMap(({ key, url }) => (url ? [{ key, url: new URL(url) }] : []));
}

/** Returns the URL that this document's load removed from the history, if any. */
export function getReplacedUrls(): URL[] {
    const { activation } = navigation;
    return activation?.navigationType === 'replace' && activation.from?.url ? [new URL(activation.from.url)] : [];
}

/** Traverses to the nearest earlier entry that `isTarget` accepts, which keeps its state, or loads `fallbackUrl`. */
export function returnToEntry(isTarget: (url: URL) => boolean, fallbackUrl: string): void {
    const entry = getEarlierEntries().findLast(({ url }) => isTarget(url));
    if (entry) {
        navigation.traverseTo(entry.key).committed.catch(() => location.replace(fallbackUrl));
    } else {
        location.replace(fallbackUrl);
    }
}
