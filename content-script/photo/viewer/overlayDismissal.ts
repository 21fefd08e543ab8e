import { isMarked, setMark } from '../../shared/marks';
import { findAll } from '../../shared/selectors';
import { findCloseControl } from './closeControl';
import { COMPOSER_SELECTOR } from './reelDetection';

/** The time that the site gets for its closing animation. */
const CLOSE_TIMEOUT_MS = 800;
/** The time that a message gets to be sent, after the user's last action. */
const RELOAD_DELAY_MS = 3000;

/** An overlay that we hid, and that the site still believes to be open. */
let hiddenOverlay: Element;
let isReopenRequested = false;
let timerId: number | undefined;

/** Looks only at whether a field is empty, never at what it says. */
function hasDraft(): boolean {
    return findAll(COMPOSER_SELECTOR).some(field => ('value' in field ? field.value : field.textContent.trim()));
}

function reloadIfSafe(): void {
    if (hiddenOverlay.isConnected && isMarked(hiddenOverlay) && !hasDraft()) {
        location.reload();
    }
}

function handleUserAction({ type, target }: Event): void {
    isReopenRequested = type === 'click' && target instanceof Element && !target.closest(COMPOSER_SELECTOR);
    clearTimeout(timerId);
    timerId = setTimeout(reloadIfSafe, RELOAD_DELAY_MS);
}

/** The site plays the next reel that the user taps in the same overlay. Being hidden, it has just been paused. */
function handlePlay({ target }: Event): void {
    if (isReopenRequested && target instanceof HTMLMediaElement && isMarked(hiddenOverlay)) {
        setMark(hiddenOverlay, 'hidden', null);
        target.play().catch(() => undefined);
    }
}

/** Hides `overlay` at once, and reloads the chat when it has no draft. */
function forceClose(overlay: Element): void {
    hiddenOverlay = overlay;
    isReopenRequested = false;
    setMark(overlay, 'hidden', 'overlay');
    overlay.addEventListener('play', handlePlay, true);
    for (const type of ['click', 'beforeinput']) {
        addEventListener(type, handleUserAction, true);
    }
    reloadIfSafe();
}

/** Closes the overlay that plays `video`: with the site's own control if it has one that works, or else by force. */
export function dismissOverlay(overlay: Element, video: HTMLVideoElement): void {
    const closeControl = findCloseControl(overlay);
    if (!closeControl) {
        forceClose(overlay);
        return;
    }
    video.pause();
    closeControl.click();
    const closeTimerId = setTimeout(() => video.checkVisibility() && forceClose(overlay), CLOSE_TIMEOUT_MS);
    // A tap in the meantime can open the next reel in the same nodes.
    addEventListener('click', () => clearTimeout(closeTimerId), { capture: true, once: true });
}
