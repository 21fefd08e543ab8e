export function pauseMedia(root: ParentNode = document): void {
    root.querySelectorAll<HTMLMediaElement>('video,audio').forEach(media => media.pause());
}

/** Pauses each media element that starts to play while `isForbidden` holds: hidden media is still audible. */
export function preventPlayback(isForbidden: (media: HTMLMediaElement) => boolean): void {
    window.addEventListener(
        'play',
        ({ target }) => {
            if (target instanceof HTMLMediaElement && isForbidden(target)) {
                target.pause();
            }
        },
        true,
    );
}
