export const PAGE_COMMAND_EVENT = 'plainfeed:command';

export type PageCommand =
    /** Posts the current state, which shows that the content script is running. */
    | 'reportState'
    /** Pauses all media, and any that starts later in the same document. */
    | 'suspendMedia'
    /** Lets media play again. It starts none. */
    | 'resumeMedia'
    | 'exitFullscreen'
    /** Closes the video that was opened from a chat and returns to that chat. */
    | 'closeViewer'
    /** Clears `blockedBy`. On a blocked route it also returns to the previous page, or to the start page. */
    | 'leaveBlockedContent';

/** Returns a script for the WebView's `injectJavaScript`. */
export function buildCommandScript(command: PageCommand): string {
    return `window.dispatchEvent(new CustomEvent('${PAGE_COMMAND_EVENT}', { detail: '${command}' }));`;
}
