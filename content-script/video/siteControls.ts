import { isFilterActive } from '../../src/filters/settings';
import type { VideoContext } from './context';
import { observeUntilScroll } from './observeUntilScroll';

// These selectors are code, not rule data: an imported rule file must not be able to click anything.
const ENABLED_AUTOPLAY_TOGGLE =
    ':is(.ytwAutonavToggleButtonHost,.ytm-autonav-toggle-button-container):is([aria-pressed=true],[aria-checked=true])';
const MESSAGE_DIALOG = 'yt-enforcement-message-view-model';
/** The site shows other messages in the same dialog; only this one links to the installed app. */
const OPEN_APP_DISMISS_BUTTON =
    `${MESSAGE_DIALOG}:has([href^="intent:"],[href^="vnd.youtube:"],[href*=mweb_c3_open_app]) ` +
    '.enforcementMessageViewModelDismissButton button';

const MAX_CLICK_ATTEMPTS = 3;
/** The site updates a control asynchronously, and a second click before that would undo the first. */
const CLICK_RETRY_DELAY_MS = 1500;

/** Returns a function that clicks the match of `selector`, and retries while it still matches. */
function createClicker(selector: string): () => void {
    let attemptCount = 0;
    let isWaiting = false;

    function clickMatch(): void {
        const control = document.querySelector<HTMLElement>(selector);
        if (!control) {
            attemptCount = 0;
        } else if (!isWaiting && attemptCount < MAX_CLICK_ATTEMPTS) {
            attemptCount++;
            isWaiting = true;
            setTimeout(() => {
                isWaiting = false;
                clickMatch();
            }, CLICK_RETRY_DELAY_MS);
            control.click();
        }
    }
    return clickMatch;
}

/** Turns autoplay off and closes the Open App dialog. Hidden, one would still count down and the other lock the page. */
export function startSiteControls(context: VideoContext): void {
    const clickers = [createClicker(OPEN_APP_DISMISS_BUTTON)];
    if (isFilterActive(context.config.switches, 'hideSuggested')) {
        clickers.push(createClicker(ENABLED_AUTOPLAY_TOGGLE));
    }
    observeUntilScroll(context, {
        id: 'site-controls',
        selector: `${MESSAGE_DIALOG},${ENABLED_AUTOPLAY_TOGGLE}`,
        attributeFilter: ['aria-pressed', 'aria-checked'],
        onElement: () => clickers.forEach(clickMatch => clickMatch()),
    });
}
