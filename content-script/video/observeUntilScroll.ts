import { createElementObserver, type ElementObserverOptions } from '../shared/dom/elementObserver';
import type { VideoContext } from './context';

/**
 * Observes elements after a navigation, a tap or a pause of the video, until the user scrolls down. Scrolling inserts
 * thousands of nodes, which CSS filters at a fraction of an observer's cost.
 */
export function observeUntilScroll(context: VideoContext, options: ElementObserverOptions): void {
    const setObserving = createElementObserver(context, options);

    function handleScroll(): void {
        // A navigation scrolls to the top before the next page renders.
        if (scrollY > 0) {
            setObserving(false);
            document.removeEventListener('scroll', handleScroll);
        }
    }

    function startObserving(): void {
        setObserving(true);
        document.addEventListener('scroll', handleScroll);
    }

    context.route.subscribe(`${options.id}-route`, startObserving);
    window.addEventListener('click', startObserving, true);
    window.addEventListener('pause', startObserving, true);
}
