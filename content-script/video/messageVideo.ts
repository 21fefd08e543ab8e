import { getJsonValue, type JsonObject } from '../../src/filters/jsonPaths';
import { getMessageVideoId } from '../../src/filters/videoRoutes';
import { postPageMessage, updatePageState } from '../shared/bridge';
import { createElementObserver } from '../shared/elementObserver';
import { setMark } from '../shared/marks';
import { setPageHidden } from '../shared/pageBlock';
import { addRouteListener } from '../shared/routeEvents';
import { prepareSelector } from '../shared/selectors';
import { createSwipeCapture } from '../shared/swipe';
import type { VideoConfig } from './config';
import { addResponseListener } from './responses';

const UNMUTE_BUTTON = 'button.ytp-unmute';
/** Comments, menus and the consent dialog, which the user scrolls or drags shut. */
const PANELS = 'panel-container,bottom-sheet-container,ytm-engagement-panel,ytm-consent-bump-v2-renderer';

let hasReturned = false;

/** The app closes this WebView with an animation, during which the page must stay hidden and silent. */
export function returnToChat(): void {
    setPageHidden(true);
    if (!hasReturned) {
        hasReturned = true;
        postPageMessage({ type: 'returnToChat' });
    }
}

/** The site starts a video muted on a page that has not been tapped. Runs once, so that the user can mute it again. */
function unmuteFirstPlayback({ target }: Event): void {
    if (!(target instanceof HTMLVideoElement) || target.paused) {
        return;
    }
    window.removeEventListener('timeupdate', unmuteFirstPlayback, true);
    if (target.muted) {
        // The site's own button also updates the player's state and removes its prompt.
        document.querySelector<HTMLElement>(UNMUTE_BUTTON)?.click();
        target.muted = false;
    }
}

/** Without a sequence, the player has no next Short to preload. */
function clearShortsSequence(response: JsonObject, videoId: string): void {
    if (Array.isArray(response.entries)) {
        response.entries = response.entries.filter(
            entry => getJsonValue(entry, 'command.reelWatchEndpoint.videoId') === videoId,
        );
        delete response.continuationEndpoint;
    }
}

/** Plays the one Short that was sent in a chat. The URL guard returns to the chat from every other page. */
export function startMessageVideo(config: VideoConfig): void {
    const videoId = getMessageVideoId(config);
    if (!videoId) {
        return;
    }
    updatePageState({ isViewerOpen: true });
    window.addEventListener('timeupdate', unmuteFirstPlayback, true);
    addResponseListener((_result, response) => clearShortsSequence(response, videoId));

    const setCapturingSwipes = createSwipeCapture({
        shouldIgnore: target => target.closest(PANELS) !== null,
        onSwipe: returnToChat,
    });
    const setHidingNextShorts = createElementObserver({
        selector: prepareSelector(config.rules.elements.nextShort),
        onElement: element => setMark(element, 'hidden', 'next-short'),
    });
    addRouteListener(({ route }) => {
        setCapturingSwipes(route.name === 'short');
        setHidingNextShorts(route.name === 'short');
    });
}
