interface Window {
    /** Absent outside the app, for example in DevTools. */
    ReactNativeWebView?: { postMessage(data: string): void };
    /** Set by the first injection, and called by later ones. */
    plainfeedPostState?: () => void;
}

/** The part of the Navigation API that the script uses; TypeScript's DOM library lacks it. */
declare const navigation: EventTarget & {
    readonly currentEntry: NavigationHistoryEntry | null;
    entries(): NavigationHistoryEntry[];
    traverseTo(key: string): { committed: Promise<NavigationHistoryEntry> };
};
