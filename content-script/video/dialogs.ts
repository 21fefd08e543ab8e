import { findAll, getAncestors, isVisible } from '../shared/dom/tree';
import { createClicker } from './clicker';
import type { VideoContext } from './context';
import { observeUntilScroll } from './observeUntilScroll';

/** Holds either the Open App prompt, which links to the installed app, or the ad-blocker notice. */
const MESSAGE_DIALOG_SELECTOR = ':is(yt-enforcement-message-view-model,ytm-enforcement-message-view-model)';
const APP_LINK_SELECTOR = '[href^="intent:"],[href^="vnd.youtube:"],[href*=mweb_c3_open_app]';
const AD_BLOCKER_DIALOG_SELECTOR = `${MESSAGE_DIALOG_SELECTOR}:not(:empty,:has(${APP_LINK_SELECTOR}))`;

const BOTTOM_SHEET_SELECTOR = '.ytm-bottom-sheet-overlay-renderer-container';
const OPEN_APP_IMAGE_SELECTOR = '[style*="static/open-app."],[src*="static/open-app."]';

const CLOSE_BUTTON_SELECTORS = [
    `${MESSAGE_DIALOG_SELECTOR}:has(${APP_LINK_SELECTOR}) .enforcementMessageViewModelDismissButton button`,
    `${BOTTOM_SHEET_SELECTOR}:has(${OPEN_APP_IMAGE_SELECTOR}) :is(.icon-close button,.icon-close:not(:has(button)))`,
];

/** Returns a function that updates `isAdBlockerDialogOpen`, now and when the dialog closes. */
function createAdBlockerDialogTracker({ state }: VideoContext): () => void {
    const closeObserver = new MutationObserver(updateDialogState);

    function updateDialogState(): void {
        const dialogs = findAll(AD_BLOCKER_DIALOG_SELECTOR);
        state.update({ isAdBlockerDialogOpen: dialogs.some(isVisible) });
        // The site closes a dialog by removing or hiding it or one of its ancestors.
        closeObserver.disconnect();
        for (const element of dialogs.flatMap(dialog => [dialog, ...getAncestors(dialog), document.body])) {
            closeObserver.observe(element, { attributes: true, childList: true });
        }
    }
    return updateDialogState;
}

/** Reports the ad-blocker dialog, and closes the Open App dialog and sheet, which lock the page even when hidden. */
export function startDialogHandling(context: VideoContext): void {
    const clickers = CLOSE_BUTTON_SELECTORS.map(selector => createClicker(() => document.querySelector(selector)));
    const updateAdBlockerDialogState = createAdBlockerDialogTracker(context);
    observeUntilScroll(context, {
        id: 'dialogs',
        selector: `${MESSAGE_DIALOG_SELECTOR},${BOTTOM_SHEET_SELECTOR}`,
        onElement(): void {
            clickers.forEach(clickCloseButton => clickCloseButton());
            updateAdBlockerDialogState();
        },
    });
}
