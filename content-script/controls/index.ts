import { addCommandListener } from '../shared/context/bridge';
import type { PageContext } from '../shared/context/pageContext';
import type { Features } from '../shared/runContentScript';
import { startFullscreenControl } from './fullscreen';
import { startMediaSuspension } from './mediaSuspension';

function startStateReports({ state }: PageContext): void {
    addCommandListener('reportState', state.post);
}

/** The commands and state of both services that are not filters. They also run in a WebView too old to filter. */
export const CONTROL_FEATURES: Features = {
    'state-reports': startStateReports,
    'media-suspension': startMediaSuspension,
    fullscreen: startFullscreenControl,
};
