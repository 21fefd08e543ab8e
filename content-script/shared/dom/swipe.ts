import { cancelEvent } from './events';

const MIN_SWIPE_DISTANCE_PX = 40;

interface SwipeOptions {
    /** Whether a gesture that starts on `target` belongs to the site, as one in a scrolling panel always does. */
    shouldIgnore: (target: Element) => boolean;
    onSwipe: () => void;
}

/** A scroller with no video in it, such as a list of comments or a long reply. */
function isInScrollingPanel(target: Element | null): boolean {
    if (!target || target.matches('video,:has(video)')) {
        return false;
    }
    const isScroller =
        target.scrollHeight > target.clientHeight && /auto|scroll/.test(getComputedStyle(target).overflowY);
    return isScroller || isInScrollingPanel(target.parentElement);
}

/** Returns 0 for a movement that is mostly horizontal. */
function getVerticalDistance(deltaX: number, deltaY: number): number {
    return Math.abs(deltaY) < Math.abs(deltaX) ? 0 : Math.abs(deltaY);
}

/**
 * Returns a function that turns swipe capture on or off. While it is on, vertical gestures reach neither the browser's
 * scrolling nor the site's listeners. Its listeners delay all scrolling, so turn it on only while a viewer is open.
 */
export function createSwipeCapture({ shouldIgnore, onSwipe }: SwipeOptions): (isEnabled: boolean) => void {
    let controller: AbortController | undefined;
    let startTouch: Touch | undefined;

    function isCaptured({ target }: Event): boolean {
        return target instanceof Element && !isInScrollingPanel(target) && !shouldIgnore(target);
    }

    function measureGesture(point: Touch | PointerEvent | undefined): number {
        return startTouch && point
            ? getVerticalDistance(point.clientX - startTouch.clientX, point.clientY - startTouch.clientY)
            : 0;
    }

    function handleTouchStart(event: TouchEvent): void {
        startTouch = isCaptured(event) ? event.touches[0] : undefined;
        // The events of a target that the site unmounts during the gesture no longer reach the window.
        (event.target as HTMLElement).addEventListener('touchend', handleTouchEnd, { signal: controller?.signal });
    }

    function handleMove(event: TouchEvent | PointerEvent): void {
        if (measureGesture('touches' in event ? event.touches[0] : event) > 0) {
            cancelEvent(event);
        }
    }

    /** Calls `onSwipe` on `touchend`, so that the rest of the gesture cannot scroll the next page. */
    function handleTouchEnd(event: TouchEvent): void {
        if (measureGesture(event.changedTouches[0]) >= MIN_SWIPE_DISTANCE_PX) {
            cancelEvent(event);
            onSwipe();
        }
        startTouch = undefined;
    }

    function handleWheel(event: WheelEvent): void {
        if (getVerticalDistance(event.deltaX, event.deltaY) > 0 && isCaptured(event)) {
            cancelEvent(event);
            onSwipe();
        }
    }

    return isEnabled => {
        if (!isEnabled) {
            controller?.abort();
            controller = undefined;
            startTouch = undefined;
        } else if (!controller) {
            controller = new AbortController();
            const options = { capture: true, passive: false, signal: controller.signal };
            addEventListener('touchstart', handleTouchStart, options);
            addEventListener('touchmove', handleMove, options);
            addEventListener('pointermove', handleMove, options);
            addEventListener('touchend', handleTouchEnd, options);
            addEventListener('wheel', handleWheel, options);
        }
    };
}
