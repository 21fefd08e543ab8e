import { addCommandListener } from '../shared/context/bridge';
import type { PageContext } from '../shared/context/pageContext';
import { addMediaListener, findMedia } from '../shared/dom/media';
import { addPageChangeListener } from '../shared/navigation/pageChanges';

/** Keeps all media paused from `suspendMedia` until `resumeMedia` or `resumePlayback`. */
export function startMediaSuspension({ route }: PageContext): void {
    const suspendedMedia = new Set<HTMLMediaElement>();
    let isSuspended = false;

    function suspendMedia(media: HTMLMediaElement): void {
        if (isSuspended && !media.paused) {
            suspendedMedia.add(media);
            media.pause();
        }
    }

    function endSuspension(): void {
        isSuspended = false;
        suspendedMedia.clear();
    }

    addMediaListener('play', suspendMedia);
    addCommandListener('suspendMedia', () => {
        isSuspended = true;
        findMedia().forEach(suspendMedia);
    });
    addCommandListener('resumeMedia', endSuspension);
    addCommandListener('resumePlayback', () => {
        const connectedMedia = [...suspendedMedia].filter(media => media.isConnected);
        endSuspension();
        // `play` rejects when a filter pauses the media again.
        connectedMedia.forEach(media => media.play().catch(() => undefined));
    });
    // YouTube keeps its player in the document, hidden, after the user has left the video.
    addPageChangeListener(route, 'media-suspension', () => suspendedMedia.clear());
}
