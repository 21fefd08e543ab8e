import { addUserInputListener } from '../dom/events';
import { getReplacedUrls } from './history';
import { createSessionValue, type SessionValue } from './sessionValue';

const REDIRECT_WINDOW_MS = 15_000;
const MAX_REDIRECTS_PER_WINDOW = 2;

/**
 * Returns a function that records a redirect, and returns false once the site keeps undoing it.
 * User input resets the count, because a redirect that follows it is not part of a loop.
 */
export function createRedirectLimit(): () => boolean {
    const [replacedUrl] = getReplacedUrls();
    let storedTimestamps: SessionValue<number[]> | undefined;
    let hasUserInput = false;

    /** Deferred, because the first access to `sessionStorage` is slow. */
    function loadTimestamps(): SessionValue<number[]> {
        storedTimestamps ??= createSessionValue<number[]>('redirects', []);
        return storedTimestamps;
    }

    // A document that a redirect may have loaded reads the count before the site can clear it.
    if (replacedUrl || !navigation.activation) {
        loadTimestamps();
    }
    addUserInputListener(() => {
        hasUserInput = true;
        loadTimestamps().current = [];
    });
    return () => {
        const now = Date.now();
        const timestamps = loadTimestamps();
        timestamps.current = [...timestamps.current.filter(timestamp => now - timestamp < REDIRECT_WINDOW_MS), now];
        const isUncountedLoop =
            timestamps.isStorageFull && !hasUserInput && replacedUrl?.pathname === location.pathname;
        return timestamps.current.length <= MAX_REDIRECTS_PER_WINDOW && !isUncountedLoop;
    };
}
