interface Window {
    /** Absent outside the app, for example in DevTools. */
    ReactNativeWebView?: { postMessage(data: string): void };
    /** Set by the first injection, and called by later ones. */
    plainfeedPostState?: () => void;
}

// The parts of the Navigation API that the script uses; TypeScript's DOM library lacks them.

type HistoryChangeType = 'push' | 'replace' | 'reload' | 'traverse';

interface NavigationEvents {
    currententrychange: Event & { navigationType: HistoryChangeType | null };
    navigate: Event & { navigationType: HistoryChangeType; destination: { url: string } };
}

declare const navigation: {
    readonly currentEntry: NavigationHistoryEntry | null;
    /** The navigation that loaded this document. Undefined before Chromium 123. */
    readonly activation?: { navigationType: HistoryChangeType; from: NavigationHistoryEntry | null } | null;
    entries(): NavigationHistoryEntry[];
    traverseTo(key: string): { committed: Promise<NavigationHistoryEntry> };
    addEventListener<Type extends keyof NavigationEvents>(
        type: Type,
        listener: (event: NavigationEvents[Type]) => void,
    ): void;
};
