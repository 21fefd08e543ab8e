import type { ScriptConfig } from '../../src/filters/scriptConfig';
import type { VideoRuleFile } from '../../src/filters/videoRuleSchema';
import { createEventChannel } from '../shared/context/eventChannel';
import { startNavigationGuard } from '../shared/navigation/navigationGuard';
import { createViewerExit } from '../shared/navigation/viewerExit';
import { type Features, runContentScript } from '../shared/runContentScript';
import type { VideoContext } from './context';
import { startEmptyFeedHandling } from './emptyFeed';
import { createFeedEvents } from './feedEvents';
import { startHiddenHomeNotice } from './hiddenHomeNotice';
import { startMessageVideo } from './messageVideo';
import { startPageKind } from './pageKind';
import { startAdSkipping } from './playerAds';
import { startResponseChecks } from './responseChecks';
import { type PrunedResponse, startResponsePruning } from './responses';
import { decideVideoRoute, matchVideoRoute } from './routes';
import { startShortsPlayerGuard } from './shortsPlayer';
import { startSiteControls } from './siteControls';

/** The parameter of the function that `buildInjectedScript` wraps around this bundle. */
declare const SCRIPT_CONFIG: ScriptConfig<VideoRuleFile>;

function createVideoFeatures(context: VideoContext): Features<VideoContext> {
    const responses = createEventChannel<PrunedResponse>(context.failures);
    const feedEvents = createFeedEvents(context);
    const returnToChat = createViewerExit(context);
    return {
        'navigation-guard': () =>
            startNavigationGuard(context, { decideRoute: url => decideVideoRoute(url, context.config), returnToChat }),
        'page-kind': startPageKind,
        'response-pruning': () => startResponsePruning(context, responses),
        'response-checks': () => startResponseChecks(context, responses, feedEvents),
        'empty-feed': () => startEmptyFeedHandling(context, responses, feedEvents),
        'hidden-home-notice': startHiddenHomeNotice,
        'site-controls': startSiteControls,
        'ad-skipping': startAdSkipping,
        'shorts-player-guard': startShortsPlayerGuard,
        'message-video': () => startMessageVideo(context, responses, returnToChat),
    };
}

runContentScript(SCRIPT_CONFIG, matchVideoRoute, createVideoFeatures);
