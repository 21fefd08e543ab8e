import { createElementObserver } from '../shared/dom/elementObserver';
import { setMark } from '../shared/dom/marks';
import { createSwipeCapture } from '../shared/dom/swipe';
import { getJsonValue, isJsonObject, type JsonObject } from '../shared/responses/jsonPaths';
import { prepareSelector } from '../shared/rules/selectors';
import type { VideoContext } from './context';
import type { ResponseEvents } from './responses';

const UNMUTE_BUTTON_SELECTOR = 'button.ytp-unmute';
/** Comments, menus and the consent dialog, which the user scrolls or drags shut. */
const PANEL_SELECTOR =
    'panel-container,bottom-sheet-container,ytm-engagement-panel,ytm-consent-bump-v2-renderer,[role=dialog]';

/** The site starts a video muted on a page that has not been tapped. Runs once, so that the user can mute it again. */
function unmuteFirstPlayback({ target }: Event): void {
    if (!(target instanceof HTMLVideoElement) || target.paused) {
        return;
    }
    window.removeEventListener('timeupdate', unmuteFirstPlayback, true);
    if (target.muted) {
        // The site's own button also updates the player's state and removes its prompt.
        document.querySelector<HTMLElement>(UNMUTE_BUTTON_SELECTOR)?.click();
        target.muted = false;
    }
}

/** Without a sequence, the player has no next Short to preload. */
function clearShortsSequence(response: JsonObject, videoId: string | null): void {
    const sequence = response.reelWatchSequenceResponse ?? response;
    if (isJsonObject(sequence) && Array.isArray(sequence.entries)) {
        sequence.entries = sequence.entries.filter(
            entry => getJsonValue(entry, 'command.reelWatchEndpoint.videoId') === videoId,
        );
        delete sequence.continuationEndpoint;
    }
}

/** Plays the single-video viewer's Short. The URL guard returns to the chat from every other page. */
export function startMessageVideo(context: VideoContext, responses: ResponseEvents, returnToChat: () => void): void {
    const { isSingleVideoViewer, allowedVideoId } = context.config;
    if (!isSingleVideoViewer) {
        return;
    }
    context.state.update({ isViewerOpen: true });
    window.addEventListener('timeupdate', unmuteFirstPlayback, true);
    responses.addListener('shorts-sequence', ({ response }) => clearShortsSequence(response, allowedVideoId));

    const setCapturingSwipes = createSwipeCapture({
        shouldIgnore: target => target.closest(PANEL_SELECTOR) !== null,
        onSwipe: returnToChat,
    });
    const setHidingNextShorts = createElementObserver(context, {
        id: 'next-short',
        selector: prepareSelector(context, 'next-short-selectors', context.config.rules.elements.nextShort),
        onElement: element => setMark(element, 'hidden', 'next-short'),
    });
    context.route.subscribe('message-video', route => {
        setCapturingSwipes(route.name === 'short');
        setHidingNextShorts(route.name === 'short');
    });
}
