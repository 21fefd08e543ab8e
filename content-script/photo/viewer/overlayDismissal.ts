import { isMarked, setMark } from '../../shared/dom/marks';
import { findMedia, pauseMedia } from '../../shared/dom/media';
import type { PhotoContext } from '../context';
import { findCloseControl } from './closeControl';
import { COMPOSER_SELECTOR } from './reelDetection';

/** The time that the site gets for its closing animation. */
const CLOSE_TIMEOUT_MS = 800;
/** The time that a message gets to be sent, after the user's last action. */
const RELOAD_DELAY_MS = 3000;

/**
 * Returns a function that closes a reel overlay with the site's own control. If there is none, or it has no effect, the
 * overlay is hidden and the chat reloads as soon as it has no draft.
 */
export function createOverlayDismissal({ state }: PhotoContext): (overlay: Element) => void {
    /** An overlay that is hidden by a mark, while the site's state has it open. */
    let hiddenOverlay: Element | undefined;
    /** The videos of the overlay whose close control was clicked last, until `CLOSE_TIMEOUT_MS` or the next click. */
    let closingVideos: Element[] = [];
    let isReopenRequested = false;
    let reloadTimerId: number | undefined;
    let closeTimerId: number | undefined;

    function reloadWithoutDraft(): void {
        if (hiddenOverlay?.isConnected && isMarked(hiddenOverlay) && !state.current.hasDraft) {
            location.reload();
        }
    }

    function handleUserAction({ type, target }: Event): void {
        isReopenRequested = type === 'click' && target instanceof Element && !target.closest(COMPOSER_SELECTOR);
        clearTimeout(reloadTimerId);
        reloadTimerId = setTimeout(reloadWithoutDraft, RELOAD_DELAY_MS);
    }

    /** The site plays the next tapped reel in `hiddenOverlay`, where the mark has just paused it. */
    function handlePlay({ target }: Event): void {
        if (isReopenRequested && target instanceof HTMLMediaElement && hiddenOverlay && isMarked(hiddenOverlay)) {
            setMark(hiddenOverlay, 'hidden', null);
            target.play().catch(() => undefined);
        }
    }

    function hideOverlay(overlay: Element): void {
        hiddenOverlay = overlay;
        isReopenRequested = false;
        setMark(overlay, 'hidden', 'overlay');
        overlay.addEventListener('play', handlePlay, true);
        addEventListener('click', handleUserAction, true);
        addEventListener('beforeinput', handleUserAction, true);
        reloadWithoutDraft();
    }

    function isStillClosing(): boolean {
        return closingVideos.some(video => video.checkVisibility());
    }

    function stopWaitingForClose(): void {
        closingVideos = [];
        clearTimeout(closeTimerId);
    }

    function clickCloseControl(closeControl: HTMLElement, overlay: Element): void {
        const videos = findMedia(overlay);
        pauseMedia(overlay);
        closeControl.click();
        closingVideos = videos;
        closeTimerId = setTimeout(() => isStillClosing() && hideOverlay(overlay), CLOSE_TIMEOUT_MS);
        // A tap within the timeout can open the next reel in the same nodes.
        addEventListener('click', stopWaitingForClose, { capture: true, once: true });
    }

    return overlay => {
        // The control can call `history.back()`, so a second click would leave the chat.
        if (isStillClosing()) {
            return;
        }
        const closeControl = findCloseControl(overlay);
        if (closeControl) {
            clickCloseControl(closeControl, overlay);
        } else {
            hideOverlay(overlay);
        }
    };
}
