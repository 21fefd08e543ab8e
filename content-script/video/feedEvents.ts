import { isolateCallback } from '../shared/health';
import { prepareSelector } from '../shared/selectors';
import type { VideoConfig } from './config';
import { observeUntilScroll } from './observeUntilScroll';

const SCROLL_THROTTLE_MS = 1000;

const listeners: (() => void)[] = [];
let frameId: number | null = null;

/** Calls `listener` before the next frame when a feed may have changed: it has rendered, or the user has scrolled. */
export function addFeedListener(listener: () => void): void {
    listeners.push(isolateCallback(listener));
}

/** Listeners read styles and layout, which the browser is about to compute for that frame anyway. */
export function scheduleFeedEvent(): void {
    frameId ??= requestAnimationFrame(() => {
        frameId = null;
        listeners.forEach(listener => listener());
    });
}

function scheduleAfterNextScroll(): void {
    function handleTimeout(): void {
        scheduleFeedEvent();
        scheduleAfterNextScroll();
    }
    document.addEventListener('scroll', () => setTimeout(handleTimeout, SCROLL_THROTTLE_MS), { once: true });
}

export function startFeedEvents({ rules }: VideoConfig): void {
    observeUntilScroll({ selector: prepareSelector(rules.elements.feed), onElement: scheduleFeedEvent });
    scheduleAfterNextScroll();
}
