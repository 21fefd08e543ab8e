import { addUserInputListener } from '../dom/events';
import { createSessionValue } from './sessionValue';

const REDIRECT_WINDOW_MS = 15_000;
const MAX_REDIRECTS_PER_WINDOW = 2;

/**
 * Returns a function that records a redirect, and returns false once the site keeps undoing it.
 * User input resets the count, because a redirect that follows it is not part of a loop.
 */
export function createRedirectLimit(): () => boolean {
    const timestamps = createSessionValue<number[]>('redirects', []);
    addUserInputListener(() => {
        timestamps.current = [];
    });
    return () => {
        const now = Date.now();
        timestamps.current = [...timestamps.current.filter(timestamp => now - timestamp < REDIRECT_WINDOW_MS), now];
        return timestamps.current.length <= MAX_REDIRECTS_PER_WINDOW;
    };
}
