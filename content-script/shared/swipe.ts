const SWIPE_DISTANCE_PX = 40;

export interface SwipeOptions {
    /** Whether a gesture that starts on `target` belongs to the site, in addition to fields and scrolling panels. */
    shouldIgnore?: (target: Element) => boolean;
    onSwipe: () => void;
}

/** A scroller with no video in it, such as a list of comments. */
function isInScrollingPanel(target: Element): boolean {
    for (let node: Element | null = target; node && !node.querySelector('video'); node = node.parentElement) {
        if (node.scrollHeight > node.clientHeight && /auto|scroll/.test(getComputedStyle(node).overflowY)) {
            return true;
        }
    }
    return false;
}

/**
 * Returns a function that turns swipe capture on or off. While it is on, vertical gestures reach neither the browser's
 * scrolling nor the site's listeners. Its listeners delay all scrolling, so turn it on only while a viewer is open.
 */
export function createSwipeCapture({ shouldIgnore, onSwipe }: SwipeOptions): (isEnabled: boolean) => void {
    let controller: AbortController | null = null;
    let startTouch: Touch | undefined;

    function isCaptured({ target }: Event): boolean {
        return (
            target instanceof Element &&
            !target.closest('input,textarea,[contenteditable]') &&
            !isInScrollingPanel(target) &&
            !shouldIgnore?.(target)
        );
    }

    /** Returns 0 for a gesture that is not captured or is mostly horizontal. */
    function getVerticalDistance(point: Touch | PointerEvent | undefined): number {
        if (!startTouch || !point) {
            return 0;
        }
        const distance = Math.abs(point.clientY - startTouch.clientY);
        return distance >= Math.abs(point.clientX - startTouch.clientX) ? distance : 0;
    }

    function cancelEvent(event: Event): void {
        event.preventDefault();
        event.stopImmediatePropagation();
    }

    function handleTouchStart(event: TouchEvent): void {
        startTouch = isCaptured(event) ? event.touches[0] : undefined;
    }

    function handleMove(event: TouchEvent | PointerEvent): void {
        if (getVerticalDistance('touches' in event ? event.touches[0] : event) > 0) {
            cancelEvent(event);
        }
    }

    /** Acting at the end keeps the rest of the gesture from scrolling the page that comes next. */
    function handleTouchEnd(event: TouchEvent): void {
        const distance = getVerticalDistance(event.changedTouches[0]);
        startTouch = undefined;
        if (distance >= SWIPE_DISTANCE_PX) {
            event.stopImmediatePropagation();
            onSwipe();
        }
    }

    function handleWheel(event: WheelEvent): void {
        if (Math.abs(event.deltaY) > Math.abs(event.deltaX) && isCaptured(event)) {
            cancelEvent(event);
            onSwipe();
        }
    }

    return isEnabled => {
        if (!isEnabled) {
            controller?.abort();
            controller = null;
            startTouch = undefined;
        } else if (!controller) {
            controller = new AbortController();
            const options = { capture: true, passive: false, signal: controller.signal };
            window.addEventListener('touchstart', handleTouchStart, options);
            window.addEventListener('touchmove', handleMove, options);
            window.addEventListener('pointermove', handleMove, options);
            window.addEventListener('touchend', handleTouchEnd, options);
            window.addEventListener('wheel', handleWheel, options);
        }
    };
}
