import { addCommandListener, postPageMessage } from '../shared/context/bridge';
import type { PageContext } from '../shared/context/pageContext';
import { isShowingAd } from '../shared/dom/adState';
import { addMediaListener, findMedia, pauseMedia, preventPlayback } from '../shared/dom/media';
import { addPageChangeListener } from '../shared/navigation/pageChanges';

/** The streams of one video, such as its quality levels, differ in duration by less than this. */
const DURATION_TOLERANCE_SECONDS = 1;

interface Stream {
    media: HTMLMediaElement;
    url: string;
    durationSeconds: number;
}

/** Returns null for an ad, and before the duration is known. */
function readVideoStream(media: HTMLMediaElement): Stream | null {
    const isVideoLoaded = !isShowingAd(media) && !Number.isNaN(media.duration);
    return isVideoLoaded ? { media, url: media.currentSrc, durationSeconds: media.duration } : null;
}

/** A new URL alone is no other video: the player also loads one after each ad. */
function isOtherVideo(first: Stream, second: Stream): boolean {
    const differenceSeconds = Math.abs(first.durationSeconds - second.durationSeconds);
    return first.url !== second.url && differenceSeconds > DURATION_TOLERANCE_SECONDS;
}

/** Executes `stopAfterCurrentVideo`, which lasts until `allowNextVideo`. */
export function startPlaybackStop({ route }: PageContext): void {
    let status: 'unrestricted' | 'finishing' | 'finished' = 'unrestricted';
    /** The video that may finish. Null until the ad before it has ended. */
    let allowedStream: Stream | null = null;

    function finishPlayback(): void {
        if (status === 'finishing') {
            status = 'finished';
            pauseMedia();
            postPageMessage({ type: 'playbackFinished' });
        }
    }

    function isForbidden(media: HTMLMediaElement): boolean {
        const isOtherElement = allowedStream !== null && media !== allowedStream.media;
        return status === 'finished' || (status === 'finishing' && isOtherElement && !isShowingAd(media));
    }

    addCommandListener('stopAfterCurrentVideo', () => {
        if (status !== 'unrestricted') {
            return;
        }
        status = 'finishing';
        const playingMedia = findMedia().find(media => !media.paused);
        if (playingMedia && route.current.name === 'watch') {
            allowedStream = readVideoStream(playingMedia);
        } else {
            finishPlayback();
        }
    });
    addCommandListener('allowNextVideo', () => {
        status = 'unrestricted';
    });

    preventPlayback(isForbidden);
    addPageChangeListener(route, 'playback-stop', finishPlayback);
    addMediaListener('ended', media => {
        if (!isForbidden(media) && !isShowingAd(media)) {
            finishPlayback();
        }
    });
    // The player can load a playlist's next video before the URL changes.
    addMediaListener('playing', media => {
        const stream = status === 'finishing' && !isForbidden(media) ? readVideoStream(media) : null;
        if (stream) {
            allowedStream ??= stream;
            if (isOtherVideo(allowedStream, stream)) {
                finishPlayback();
            }
        }
    });
}
