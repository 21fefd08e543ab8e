/** Calls `listener` with the target of each media event of `type`, before the site's own listeners. */
export function addMediaListener(
    type: keyof HTMLMediaElementEventMap,
    listener: (media: HTMLMediaElement) => void,
): void {
    addEventListener(type, ({ target }) => target instanceof HTMLMediaElement && listener(target), true);
}
