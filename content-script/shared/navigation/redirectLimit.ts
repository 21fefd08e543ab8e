import { addUserInputListener } from '../dom/events';
import { getReplacedUrls } from './history';
import { createSessionValue } from './sessionValue';

const REDIRECT_WINDOW_MS = 15_000;
const MAX_REDIRECTS_PER_WINDOW = 2;

/**
 * Returns a function that records a redirect, and returns false once the site keeps undoing it.
 * User input resets the count, because a redirect that follows it is not part of a loop.
 */
export function createRedirectLimit(): () => boolean {
    /** Null in the first document, and when the site left no room to store the list. */
    const timestamps = createSessionValue<number[] | null>('redirects', null);
    let isCountUnknown = timestamps.current === null;
    timestamps.current ??= [];
    addUserInputListener(() => {
        timestamps.current = [];
        isCountUnknown = false;
    });
    return () => {
        const now = Date.now();
        const recentTimestamps = (timestamps.current ?? []).filter(timestamp => now - timestamp < REDIRECT_WINDOW_MS);
        timestamps.current = [...recentTimestamps, now];
        const isBackAtReplacedPath = getReplacedUrls().some(url => url.pathname === location.pathname);
        return recentTimestamps.length < MAX_REDIRECTS_PER_WINDOW && !(isCountUnknown && isBackAtReplacedPath);
    };
}
