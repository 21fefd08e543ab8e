import { findAll } from './tree';

export function findMedia(root: ParentNode = document): HTMLMediaElement[] {
    return root instanceof HTMLMediaElement ? [root] : findAll<HTMLMediaElement>('video,audio', root);
}

export function pauseMedia(root?: ParentNode): void {
    findMedia(root).forEach(media => media.pause());
}

/** Pauses each media element that starts to play while `isForbidden` holds: hidden media is still audible. */
export function preventPlayback(isForbidden: (media: HTMLMediaElement) => boolean): void {
    addEventListener(
        'play',
        ({ target }) => {
            if (target instanceof HTMLMediaElement && isForbidden(target)) {
                target.pause();
            }
        },
        true,
    );
}
