const USER_INPUT_EVENTS = ['pointerdown', 'click', 'keydown', 'wheel'];

/** Keeps `event` from the browser's default action and from the site's listeners. */
export function cancelEvent(event: Event): void {
    event.preventDefault();
    event.stopImmediatePropagation();
}

/** Calls `listener` for each touch, click, key press or wheel turn that no script dispatched. */
export function addUserInputListener(listener: () => void): void {
    for (const type of USER_INPUT_EVENTS) {
        addEventListener(type, event => event.isTrusted && listener(), { capture: true, passive: true });
    }
}
