export const PAGE_COMMAND_EVENT = 'plainfeed:command';

export type PageCommand =
    /** Posts the current state, which shows that the content script is running. */
    | 'reportState'
    /** Pauses all media, and any that starts later in the same document. */
    | 'suspendMedia'
    /** Lets media play again. It starts none. */
    | 'resumeMedia'
    /** Lets media play again, and restarts the media that `suspendMedia` paused. */
    | 'resumePlayback'
    /**
     * Lets the playing video of a `/watch` page finish and no other start, until `allowNextVideo`. The page posts
     * `playbackFinished` when that video ends or is left, and at once when none is playing.
     */
    | 'stopAfterCurrentVideo'
    | 'allowNextVideo'
    /** Reloads the document without adding a history entry. A `/watch` page continues at its playback time. */
    | 'reloadPage'
    /** Posts a `share` message with the page's URL. On a `/watch` page, its `t` parameter is the playback time. */
    | 'sharePage'
    | 'exitFullscreen'
    /** Closes the video that was opened from a chat and returns to that chat. */
    | 'closeViewer'
    /** Clears `blockedBy`. On a blocked route it also returns to the previous page, or to the start page. */
    | 'leaveBlockedContent';

/** Returns a script for the WebView's `injectJavaScript`. */
export function buildCommandScript(command: PageCommand): string {
    return `window.dispatchEvent(new CustomEvent('${PAGE_COMMAND_EVENT}', { detail: '${command}' }));`;
}
