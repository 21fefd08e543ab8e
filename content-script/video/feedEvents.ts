import { createEventChannel, type EventChannel } from '../shared/context/eventChannel';
import { prepareSelector } from '../shared/rules/selectors';
import type { VideoContext } from './context';
import { observeUntilScroll } from './observeUntilScroll';

const SCROLL_THROTTLE_MS = 1000;

/** Fires before the next frame when a feed may have changed: it has rendered, or the user has scrolled. */
export interface FeedEvents extends Pick<EventChannel, 'addListener'> {
    scheduleEvent(): void;
}

export function createFeedEvents(context: VideoContext): FeedEvents {
    const channel = createEventChannel(context.failures);
    let frameId: number | null = null;

    /** Emits in an animation frame, because listeners read the styles and layout that the frame needs anyway. */
    function scheduleEvent(): void {
        frameId ??= requestAnimationFrame(() => {
            frameId = null;
            channel.emit();
        });
    }

    function scheduleAfterNextScroll(): void {
        function handleTimeout(): void {
            scheduleEvent();
            scheduleAfterNextScroll();
        }
        document.addEventListener('scroll', () => setTimeout(handleTimeout, SCROLL_THROTTLE_MS), { once: true });
    }

    const selector = prepareSelector(context, 'feed-selectors', context.config.rules.elements.feed);
    observeUntilScroll(context, { id: 'feed-events', selector, onElement: scheduleEvent });
    scheduleAfterNextScroll();
    return { addListener: channel.addListener, scheduleEvent };
}
