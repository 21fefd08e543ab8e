import { setMark } from '../../shared/dom/marks';
import { createSwipeCapture } from '../../shared/dom/swipe';
import { findHighestAncestor } from '../../shared/dom/tree';
import { findSnapScroller, getVisibleHeight } from './reelDetection';

/** With less of its height in view, the site has advanced past the sent video. */
const MIN_VISIBLE_HEIGHT_RATIO = 1 / 3;

/** A comment list or a share sheet keeps its gestures even when it is too short to scroll. */
function isInPanel(target: Element): boolean {
    return target.closest('[role=dialog],ul')?.querySelector('video') === null;
}

/** Returns the slide of each of `videos` but `sentVideo` and the other videos of its post, such as a carousel's. */
function findOtherSlides(videos: Element[], sentVideo: Element): Element[] {
    const sentPost = sentVideo.closest('article') ?? sentVideo;
    return videos
        .filter(video => !sentPost.contains(video))
        .map(video => findHighestAncestor(video, parent => !parent.contains(sentVideo)));
}

/**
 * Returns a function to call with the viewer's `videos` whenever they change. It unmutes the sent one, masks the
 * others, and calls `onLeave` when the user swipes or the site scrolls to the next.
 */
export function createReelLock(onLeave: () => void): (videos: HTMLVideoElement[], isViewerOpen: boolean) => void {
    const setSwipeCaptured = createSwipeCapture({ shouldIgnore: isInPanel, onSwipe: onLeave });
    let sentVideo: HTMLVideoElement | undefined;
    let hasSentVideoShown = false;
    let maskedSlides: Element[] = [];

    /** The choice is final once the video has been in view, so that a scroll cannot select the next reel. */
    function selectSentVideo(videos: HTMLVideoElement[]): void {
        if (sentVideo && hasSentVideoShown && videos.includes(sentVideo)) {
            return;
        }
        [sentVideo] = [...videos].sort((first, second) => getVisibleHeight(second) - getVisibleHeight(first));
        hasSentVideoShown = false;
        // The next reel can mount first, out of view, and must stay muted.
        if (sentVideo && getVisibleHeight(sentVideo) > 0) {
            hasSentVideoShown = true;
            sentVideo.muted = false;
        }
    }

    function handleScroll(): void {
        if (sentVideo && getVisibleHeight(sentVideo) < sentVideo.offsetHeight * MIN_VISIBLE_HEIGHT_RATIO) {
            onLeave();
        }
    }

    /** `overflow: hidden` stops the user's scrolling, but the site can still scroll when the reel ends. */
    function lockScroller(): void {
        const scroller = sentVideo && findSnapScroller(sentVideo);
        if (scroller) {
            scroller.style.overflow = 'hidden';
            scroller.addEventListener('scroll', handleScroll);
        }
    }

    /** Masks instead of hiding, because the site derives the current reel from the scroll offset. */
    function maskSlides(slides: Element[]): void {
        for (const slide of [...maskedSlides, ...slides]) {
            setMark(slide, 'masked', slides.includes(slide) ? 'next-reel' : null);
        }
        maskedSlides = slides;
    }

    return (videos, isViewerOpen) => {
        selectSentVideo(videos);
        lockScroller();
        maskSlides(sentVideo ? findOtherSlides(videos, sentVideo) : []);
        setSwipeCaptured(isViewerOpen);
    };
}
