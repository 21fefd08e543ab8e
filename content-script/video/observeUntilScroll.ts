import { createElementObserver, type ElementObserverOptions } from '../shared/dom/elementObserver';
import type { VideoContext } from './context';

/** A dialog that the site opens by itself takes the focus or pauses the video. */
const RESTART_EVENTS = ['click', 'focusin', 'pause'];
/** A bottom sheet is a child of `body`, and sets this attribute of `body` to lock scrolling. */
const RESTART_MUTATIONS: MutationObserverInit = { childList: true, attributeFilter: ['modal-open-body'] };

/**
 * Observes elements after a navigation, or one of `RESTART_EVENTS` or `RESTART_MUTATIONS`, until the user scrolls down.
 * Scrolling inserts thousands of nodes, which CSS filters at a fraction of an observer's cost.
 */
export function observeUntilScroll(context: VideoContext, options: ElementObserverOptions): void {
    const setObserving = createElementObserver(context, options);
    const bodyObserver = new MutationObserver(startObserving);

    function handleScroll(): void {
        // A navigation scrolls to the top before the next page renders.
        if (scrollY > 0) {
            setObserving(false);
            bodyObserver.observe(document.body, RESTART_MUTATIONS);
            document.removeEventListener('scroll', handleScroll);
        }
    }

    function startObserving(): void {
        bodyObserver.disconnect();
        setObserving(true);
        document.addEventListener('scroll', handleScroll);
    }

    context.route.subscribe(`${options.id}-route`, startObserving);
    RESTART_EVENTS.forEach(type => window.addEventListener(type, startObserving, true));
}
