import { findAll } from './tree';

export function findMedia(root: ParentNode = document): HTMLMediaElement[] {
    return root instanceof HTMLMediaElement ? [root] : findAll<HTMLMediaElement>('video,audio', root);
}

export function pauseMedia(root?: ParentNode): void {
    findMedia(root).forEach(media => media.pause());
}

/** Calls `listener` with the target of each media event of `type`, before the site's own listeners. */
export function addMediaListener(
    type: keyof HTMLMediaElementEventMap,
    listener: (media: HTMLMediaElement) => void,
): void {
    addEventListener(type, ({ target }) => target instanceof HTMLMediaElement && listener(target), true);
}

/** Pauses each media element that starts to play while `isForbidden` holds: hidden media is still audible. */
export function preventPlayback(isForbidden: (media: HTMLMediaElement) => boolean): void {
    addMediaListener('play', media => {
        if (isForbidden(media)) {
            media.pause();
        }
    });
}
