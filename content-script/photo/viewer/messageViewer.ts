import { isInChatContext } from '../../../src/filters/photoRoutes';
import { isFilterActive } from '../../../src/filters/settings';
import { updatePageState } from '../../shared/bridge';
import { createElementObserver } from '../../shared/elementObserver';
import { isolateCallback } from '../../shared/health';
import { returnToEntry } from '../../shared/history';
import { setPageHidden } from '../../shared/pageBlock';
import { addRouteListener } from '../../shared/routeEvents';
import { findAll, prepareSelector } from '../../shared/selectors';
import { createSwipeCapture } from '../../shared/swipe';
import type { PhotoConfig } from '../config';
import { dismissOverlay } from './overlayDismissal';
import { fillsViewport, findReelOverlay, findSnapScroller, getVisibleHeight, isPagePlayer } from './reelDetection';
import { maskOtherReels } from './reelIsolation';
import { getViewerContext, updateViewerContext } from './viewerContext';

/** A video from a message plays in an overlay of the chat, or on the page of a reel or of a post. */
const VIEWER_ROUTES = ['chat', 'reel', 'post'];

let sentVideo: HTMLVideoElement | null = null;
let isChoiceFinal = false;
let overlay: Element | undefined;

export function returnToChat(): void {
    const { cameFromChatUrl } = getViewerContext();
    if (overlay && sentVideo) {
        dismissOverlay(overlay, sentVideo);
    } else if (cameFromChatUrl && cameFromChatUrl !== location.href) {
        setPageHidden(true);
        returnToEntry(url => url.href === cameFromChatUrl, cameFromChatUrl);
    }
}

/** A comment list or a share sheet keeps its gestures even when it is too short to scroll. */
function isInPanel(target: Element): boolean {
    return target.closest('[role=dialog],ul')?.querySelector('video') === null;
}

/** The scroller is locked against the user, but the site can still advance it when the reel ends. */
function handleReelScroll(): void {
    if (sentVideo && getVisibleHeight(sentVideo) < sentVideo.offsetHeight / 3) {
        returnToChat();
    }
}

/** Once the chosen video has been on screen, the choice holds, so that a scroll cannot promote the next reel. */
function chooseSentVideo(videos: HTMLVideoElement[]): void {
    if (!sentVideo || !isChoiceFinal || !videos.includes(sentVideo)) {
        sentVideo = videos.sort((first, second) => getVisibleHeight(second) - getVisibleHeight(first))[0] ?? null;
        isChoiceFinal = false;
        // The next reel can mount first, out of view, and must stay muted.
        if (sentVideo && getVisibleHeight(sentVideo) > 0) {
            isChoiceFinal = true;
            sentVideo.muted = false;
        }
    }
}

function lockReelScroller(): void {
    const scroller = sentVideo && findSnapScroller(sentVideo);
    if (scroller) {
        scroller.style.overflow = 'hidden';
        scroller.addEventListener('scroll', handleReelScroll);
    }
}

/** Plays the one video that was opened from a chat, and returns to the chat instead of moving on. */
export function startMessageViewer({ rules, switches }: PhotoConfig): void {
    if (!isFilterActive(switches, 'hideShortVideo')) {
        return;
    }
    const reelItemSelector = prepareSelector(rules.reelItemSelectors);
    const setSwipeCaptured = createSwipeCapture({ shouldIgnore: isInPanel, onSwipe: returnToChat });
    let viewerRoute: string | null = null;

    function findOverlay(video: HTMLElement | null): Element | undefined {
        return video && viewerRoute === 'chat' ? findReelOverlay(video, reelItemSelector) : undefined;
    }

    const updateViewer = isolateCallback(() => {
        const videos = findAll<HTMLVideoElement>('video').filter(video => viewerRoute && video.checkVisibility());
        const reelVideos = videos.filter(viewerRoute === 'chat' ? findOverlay : isPagePlayer);
        chooseSentVideo(reelVideos);
        lockReelScroller();
        maskOtherReels(reelVideos, sentVideo);
        overlay = findOverlay(sentVideo);

        // A player mounts its scroller and its links in stages. Without one, typing and new messages cost nothing.
        if (videos.some(fillsViewport)) {
            nodeObserver.observe(document, { childList: true, subtree: true });
        } else {
            nodeObserver.disconnect();
        }
        const state = { isViewerOpen: viewerRoute === 'reel' || sentVideo !== null };
        setSwipeCaptured(state.isViewerOpen);
        updateViewerContext(state);
        updatePageState(state);
    });
    const nodeObserver = new MutationObserver(updateViewer);
    // A video that is hidden or removed is resized to zero.
    const sizeObserver = new ResizeObserver(updateViewer);
    const setObservingVideos = createElementObserver({
        selector: 'video',
        onElement(video): void {
            sizeObserver.observe(video);
            updateViewer();
        },
    });

    addRouteListener(({ route, decision }) => {
        // On the way back, the viewer stays as it is until the chat is shown.
        if (decision.action !== 'returnToChat') {
            viewerRoute =
                VIEWER_ROUTES.includes(route.name) && isInChatContext(getViewerContext(), route) ? route.name : null;
            setObservingVideos(viewerRoute !== null);
            updateViewer();
        }
    });
}
