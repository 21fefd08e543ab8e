const DRAG_THRESHOLD_PX = 8;

/** Returns false if a listener cancelled the event. */
function dispatchTouch(type: string, target: Element, { clientX, clientY, pageX, pageY }: MouseEvent): boolean {
    const touch = { identifier: 0, target, clientX, clientY, pageX, pageY };
    // Desktop Firefox and Safari have no TouchEvent constructor.
    const event = new UIEvent(type, { bubbles: true, cancelable: true });
    return target.dispatchEvent(
        Object.assign(event, { touches: type === 'touchend' ? [] : [touch], changedTouches: [touch] }),
    );
}

function findScroller(element: Element): Element {
    const isScroller = ['auto', 'scroll'].includes(getComputedStyle(element).overflowY);
    return isScroller || !element.parentElement ? element : findScroller(element.parentElement);
}

function cancelEvent(event: Event): void {
    event.preventDefault();
    event.stopImmediatePropagation();
}

/** Turns a vertical mouse drag into touch events and scrolling, so that a swipe can be tried without a touchscreen. */
export function emulateTouch(): void {
    let isDragging = false;

    function trackDrag(startEvent: PointerEvent, target: Element): void {
        const scroller = findScroller(target);
        const startScrollTop = scroller.scrollTop;
        const isPager = getComputedStyle(scroller).scrollSnapType !== 'none';

        function handleMove(event: PointerEvent): void {
            const distance = startEvent.clientY - event.clientY;
            isDragging ||= Math.abs(distance) > DRAG_THRESHOLD_PX;
            if (isDragging && dispatchTouch('touchmove', target, event)) {
                const offset = isPager ? Math.sign(distance) * scroller.clientHeight : distance;
                scroller.scrollTo({ top: startScrollTop + offset, behavior: isPager ? 'smooth' : 'instant' });
            }
        }

        function handleRelease(event: PointerEvent): void {
            window.removeEventListener('pointermove', handleMove);
            dispatchTouch('touchend', target, event);
            // The click that ends a drag follows in the same task.
            setTimeout(() => (isDragging = false));
        }

        dispatchTouch('touchstart', target, startEvent);
        window.addEventListener('pointermove', handleMove);
        window.addEventListener('pointerup', handleRelease, { once: true });
    }

    window.addEventListener('pointerdown', event => {
        if (event.pointerType === 'mouse' && event.button === 0 && event.target instanceof Element) {
            trackDrag(event, event.target);
        }
    });
    window.addEventListener('click', event => isDragging && event.isTrusted && cancelEvent(event), { capture: true });
    window.addEventListener('dragstart', cancelEvent);
}
