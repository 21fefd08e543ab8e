import { addCommandListener } from '../shared/context/bridge';
import type { PageContext } from '../shared/context/pageContext';
import type { Features } from '../shared/runContentScript';
import { startDraftTracking } from './drafts';
import { startFullscreenControl } from './fullscreen';
import { startMediaSuspension } from './mediaSuspension';
import { startPageUrlCommands } from './pageUrlCommands';
import { startPlaybackStop } from './playbackStop';
import { startWebShare } from './webShare';

function startStateReports({ state }: PageContext): void {
    addCommandListener('reportState', state.post);
}

/** The commands and state of both services that are not filters. They also run in a WebView too old to filter. */
export const CONTROL_FEATURES: Features = {
    'state-reports': startStateReports,
    'media-suspension': startMediaSuspension,
    'playback-stop': startPlaybackStop,
    'page-url-commands': startPageUrlCommands,
    'web-share': startWebShare,
    drafts: startDraftTracking,
    fullscreen: startFullscreenControl,
};
