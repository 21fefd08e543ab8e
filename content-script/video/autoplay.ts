import { isFilterActive } from '../../src/filters/settings';
import { isShowingAd } from '../shared/dom/adState';
import { addUserInputListener } from '../shared/dom/events';
import { addMediaListener, pauseMedia, preventPlayback } from '../shared/dom/media';
import { createClicker } from './clicker';
import type { VideoContext } from './context';
import { observeUntilScroll } from './observeUntilScroll';
import { isMix } from './playlists';

const TOGGLE_SELECTOR = ':is(.ytwAutonavToggleButtonHost,.ytm-autonav-toggle-button-container)';
/** Present in `localStorage` while the site's Autoplay setting is off because this script turned it off. */
const RESTORE_STORAGE_KEY = 'plainfeed:restore-autoplay';

function findToggle(isOn: boolean): HTMLElement | null {
    return document.querySelector(`${TOGGLE_SELECTOR}:is([aria-pressed=${isOn}],[aria-checked=${isOn}])`);
}

/** Returns the toggle if it is on, after recording that for `findToggleToRestore`. */
function findToggleToDisable(): HTMLElement | null {
    const toggle = findToggle(true);
    try {
        if (toggle) {
            localStorage.setItem(RESTORE_STORAGE_KEY, 'true');
        }
        return toggle;
    } catch {
        // The storage is full, so the setting could not be restored. Pruning and the playback guard still apply.
        return null;
    }
}

/** Returns the toggle if this script turned it off and it has not been on since. */
function findToggleToRestore(): HTMLElement | null {
    if (findToggle(true)) {
        localStorage.removeItem(RESTORE_STORAGE_KEY);
    }
    return localStorage.getItem(RESTORE_STORAGE_KEY) ? findToggle(false) : null;
}

/** Keeps a video paused that the site opened without user input after another ended, except in a finite playlist. */
function startPlaybackGuard({ route }: VideoContext): void {
    let endedVideoId: string | null = null;

    function isRecommendation(): boolean {
        const { name, id, url } = route.current;
        const playlistId = url.searchParams.get('list');
        const hasAdvanced = name === 'watch' && endedVideoId !== null && id !== endedVideoId;
        return hasAdvanced && (playlistId === null || isMix(playlistId));
    }

    addMediaListener('ended', media => {
        if (route.current.name === 'watch' && !isShowingAd(media)) {
            endedVideoId = route.current.id;
        }
    });
    addUserInputListener(() => {
        endedVideoId = null;
    });
    preventPlayback(isRecommendation);
    route.subscribe('autoplay-guard', ({ isTraversal }) => {
        // The page gets no input event for the system's Back button.
        if (isTraversal) {
            endedVideoId = null;
        } else if (isRecommendation()) {
            pauseMedia();
        }
    });
}

/** Keeps the site's Autoplay off during `hideSuggested`, and afterwards turns it back on if the user had it on. */
export function startAutoplayControl(context: VideoContext): void {
    const isAutoplayForbidden = isFilterActive(context.config.switches, 'hideSuggested');
    if (isAutoplayForbidden) {
        startPlaybackGuard(context);
    }
    observeUntilScroll(context, {
        id: 'autoplay-toggle',
        selector: TOGGLE_SELECTOR,
        attributeFilter: ['aria-pressed', 'aria-checked'],
        onElement: createClicker(isAutoplayForbidden ? findToggleToDisable : findToggleToRestore),
    });
}
