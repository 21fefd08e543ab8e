import type { PhotoRuleFile } from '../../src/filters/photoRuleSchema';
import type { ScriptConfig } from '../../src/filters/scriptConfig';
import { startPageChecks } from '../shared/checks/pageChecks';
import { createEventChannel } from '../shared/context/eventChannel';
import { startNavigationGuard } from '../shared/navigation/navigationGuard';
import type { RuleIdentity } from '../shared/rules/activeRules';
import { type Features, runContentScript } from '../shared/runContentScript';
import { createFeedChecks } from './checks/feedChecks';
import { createLayoutChecks } from './checks/layoutChecks';
import { startStoryAdCheck } from './checks/storyAdCheck';
import type { PhotoContext } from './context';
import { startElementRules } from './elementRules';
import { createDeliveredItems } from './feed/deliveredItems';
import { startFeedLoader } from './feed/feedLoader';
import { startFeedObserver } from './feed/feedObserver';
import { startHiddenFeedNotice } from './feed/hiddenFeedNotice';
import { createPostClassifier, createPostMatchers } from './feed/postClassifier';
import { startPageKind } from './pageKind';
import { startReelPlayerGuard } from './reelPlayerGuard';
import { startReelPostGuard } from './reelPostGuard';
import type { FeedPage } from './responses/feedPage';
import { startResponsePruning } from './responses/responsePruning';
import { matchPhotoRoute } from './routes';
import { startSignInStatus } from './signInStatus';
import { createChatSession } from './viewer/chatSession';
import { startDraftGuard } from './viewer/draftGuard';
import { createMessageViewer } from './viewer/messageViewer';
import { createSingleItemSession } from './viewer/singleItemSession';

/** The parameter of the function that `buildInjectedScript` wraps around this bundle. */
declare const SCRIPT_CONFIG: ScriptConfig<PhotoRuleFile>;

function createPhotoFeatures(context: PhotoContext): Features<PhotoContext> {
    const session = context.config.isSingleVideoViewer ? createSingleItemSession(context) : createChatSession(context);
    const viewer = createMessageViewer(context, session);
    const feedPages = createEventChannel<FeedPage>(context.failures);
    const prunedLists = createEventChannel<RuleIdentity>(context.failures);
    const deliveredItems = createDeliveredItems(context, feedPages);
    const postMatchers = createPostMatchers(context);
    const postSources = { session, deliveredItems, classifyPost: createPostClassifier(context, postMatchers) };
    return {
        'navigation-guard': () =>
            startNavigationGuard(context, { decideRoute: session.decideRoute, returnToChat: viewer.close }),
        'page-kind': () => startPageKind(context, session, viewer),
        'sign-in-status': startSignInStatus,
        'draft-guard': startDraftGuard,
        'response-pruning': () => startResponsePruning(context, feedPages, prunedLists),
        'element-rules': startElementRules,
        'feed-observer': () => startFeedObserver(context, postSources),
        'feed-loader': () => startFeedLoader(context, feedPages),
        'hidden-feed-notice': startHiddenFeedNotice,
        'reel-post-guard': () => startReelPostGuard(context, postSources),
        'reel-player-guard': startReelPlayerGuard,
        'page-checks': () =>
            startPageChecks(context, [...createLayoutChecks(context), ...createFeedChecks(context, deliveredItems)]),
        'story-ad-check': () => startStoryAdCheck(context, postMatchers, prunedLists),
    };
}

runContentScript(SCRIPT_CONFIG, matchPhotoRoute, createPhotoFeatures);
