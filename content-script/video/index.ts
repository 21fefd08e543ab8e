import { decideVideoRoute } from '../../src/filters/videoRoutes';
import { runContentScript } from '../shared/runContentScript';
import type { VideoConfig } from './config';
import { startEmptyFeedHandling } from './emptyFeed';
import { startFeedEvents } from './feedEvents';
import { returnToChat, startMessageVideo } from './messageVideo';
import { startAdSkipping } from './playerAds';
import { startResponseHealth } from './responseHealth';
import { startResponsePruning } from './responses';
import { startShortsPlayerGuard } from './shortsPlayer';
import { startSiteControls } from './siteControls';

/** The parameter of the function that `buildInjectedScript` wraps around this bundle. */
declare const SCRIPT_CONFIG: VideoConfig;

runContentScript(SCRIPT_CONFIG, { decideRoute: url => decideVideoRoute(url, SCRIPT_CONFIG), returnToChat }, [
    startFeedEvents,
    startEmptyFeedHandling,
    startResponseHealth,
    startSiteControls,
    startAdSkipping,
    startShortsPlayerGuard,
    startMessageVideo,
    // Last, because after a late injection it reports the inline responses to the listeners above at once.
    startResponsePruning,
]);
