import { createElementObserver, type ElementObserverOptions } from '../shared/elementObserver';
import { addRouteListener } from '../shared/routeEvents';

/**
 * Observes elements after a navigation, a tap or a pause of the video, until the user scrolls down. Scrolling inserts
 * thousands of nodes, which CSS filters at a fraction of an observer's cost.
 */
export function observeUntilScroll(options: ElementObserverOptions): void {
    const setObserving = createElementObserver(options);
    addRouteListener(() => setObserving(true));
    window.addEventListener('click', () => setObserving(true), true);
    window.addEventListener('pause', () => setObserving(true), true);
    document.addEventListener('scrollend', () => setObserving(scrollY === 0));
}
