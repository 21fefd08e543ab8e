/** With this share of its area in view, a video is the current reel. */
const CURRENT_REEL_RATIO = 0.5;
const SWIPE_EVENTS = ['touchmove', 'wheel'];

/**
 * Returns a function to call with the viewer's `videos` whenever they change. It calls `onChange(true)` when a second
 * reel becomes the current one, and `onChange(false)` when no video is left.
 */
export function createReelAdvanceObserver(onChange: (isPastFirstReel: boolean) => void): (videos: Element[]) => void {
    let firstVideo: Element | undefined;
    let hasSwiped = false;

    function handleCurrentVideo(video: Element): void {
        // A player mounts in stages, and can replace the first reel's element before any swipe.
        if (!firstVideo || (!firstVideo.isConnected && !hasSwiped)) {
            firstVideo = video;
            hasSwiped = false;
        } else if (!(firstVideo.closest('article') ?? firstVideo).contains(video)) {
            onChange(true);
        }
    }

    function recordSwipe(): void {
        hasSwiped = true;
    }

    const observer = new IntersectionObserver(
        entries => {
            const currentEntries = entries.filter(entry => entry.intersectionRatio >= CURRENT_REEL_RATIO);
            currentEntries.forEach(entry => handleCurrentVideo(entry.target));
        },
        { threshold: CURRENT_REEL_RATIO },
    );

    SWIPE_EVENTS.forEach(type => addEventListener(type, recordSwipe, { capture: true, passive: true }));
    return videos => {
        videos.forEach(video => observer.observe(video));
        if (videos.length === 0) {
            observer.disconnect();
            firstVideo = undefined;
            onChange(false);
        }
    };
}
