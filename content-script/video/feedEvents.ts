import { isolateCallback } from '../shared/health';
import { getElementSelector, type VideoConfig } from './config';
import { observeUntilScroll } from './observeUntilScroll';

const listeners: (() => void)[] = [];
let frameId: number | null = null;

/** Calls `listener` before the next frame when a feed may have changed: it has rendered, or a scroll has ended. */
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

export function startFeedEvents(config: VideoConfig): void {
    observeUntilScroll({ selector: getElementSelector(config, 'feed'), onElement: scheduleFeedEvent });
    document.addEventListener('scrollend', scheduleFeedEvent);
}
