import type { ScriptConfig } from '../../src/filters/scriptConfig';
import type { VideoRuleFile } from '../../src/filters/videoRuleSchema';
import { createEventChannel } from '../shared/context/eventChannel';
import { startNavigationGuard } from '../shared/navigation/navigationGuard';
import { createViewerExit } from '../shared/navigation/viewerExit';
import { type Features, runContentScript } from '../shared/runContentScript';
import { startAutoplayControl } from './autoplay';
import type { VideoContext } from './context';
import { startDialogHandling } from './dialogs';
import { startEmptyFeedHandling } from './emptyFeed';
import { createFeedEvents } from './feedEvents';
import { startHiddenHomeNotice } from './hiddenHomeNotice';
import { startMessageVideo } from './messageVideo';
import { startPageKind } from './pageKind';
import { startAdSkipping } from './playerAds';
import { startPrunedRuleList } from './prunedRules';
import { startResponseChecks } from './responseChecks';
import type { PrunedResponse } from './responsePruner';
import { startResponsePruning } from './responses';
import { decideVideoRoute, matchVideoRoute } from './routes';
import { startSearchOpening } from './searchField';
import { startShortsPlayerGuard } from './shortsPlayer';
import { createVideoCatalog } from './videoCatalog';
import { startWatchPageShortGuard } from './watchPageShorts';

/** The parameter of the function that `buildInjectedScript` wraps around this bundle. */
declare const SCRIPT_CONFIG: ScriptConfig<VideoRuleFile>;

function createVideoFeatures(context: VideoContext): Features<VideoContext> {
    const responses = createEventChannel<PrunedResponse>(context.failures);
    const catalog = createVideoCatalog(context, responses);
    const feedEvents = createFeedEvents(context);
    const returnToChat = createViewerExit(context);
    return {
        'navigation-guard': () =>
            startNavigationGuard(context, {
                decideRoute: url => decideVideoRoute(url, context.config, catalog.isShort),
                returnToChat,
            }),
        'page-kind': () => startPageKind(context, catalog),
        'response-pruning': () => startResponsePruning(context, responses),
        'pruned-rules': () => startPrunedRuleList(responses),
        'response-checks': () => startResponseChecks(context, responses, feedEvents),
        'empty-feed': () => startEmptyFeedHandling(context, responses, feedEvents),
        'hidden-home-notice': startHiddenHomeNotice,
        dialogs: startDialogHandling,
        'autoplay-control': startAutoplayControl,
        'search-opening': startSearchOpening,
        'ad-skipping': () => startAdSkipping(context, catalog),
        'watch-page-shorts': () => startWatchPageShortGuard(context, catalog),
        'shorts-player-guard': startShortsPlayerGuard,
        'message-video': () => startMessageVideo(context, responses, returnToChat),
    };
}

runContentScript(SCRIPT_CONFIG, matchVideoRoute, createVideoFeatures);
