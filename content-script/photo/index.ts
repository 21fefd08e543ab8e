import type { PhotoRuleFile } from '../../src/filters/photoRuleSchema';
import type { ScriptConfig } from '../../src/filters/scriptConfig';
import { createEventChannel } from '../shared/context/eventChannel';
import { startNavigationGuard } from '../shared/navigation/navigationGuard';
import { type Features, runContentScript } from '../shared/runContentScript';
import type { PhotoContext } from './context';
import { startElementRules } from './elementRules';
import { createDeliveredItems } from './feed/deliveredItems';
import { startFeedLoader } from './feed/feedLoader';
import { startFeedObserver } from './feed/feedObserver';
import { startHiddenFeedNotice } from './feed/hiddenFeedNotice';
import { createPostClassifier } from './feed/postClassifier';
import { startPageKind } from './pageKind';
import { startReelPostGuard } from './reelPostGuard';
import type { FeedPage } from './responses/feedPage';
import { startResponsePruning } from './responses/responsePruning';
import { matchPhotoRoute } from './routes';
import { createChatSession } from './viewer/chatSession';
import { createMessageViewer } from './viewer/messageViewer';
import { createSingleItemSession } from './viewer/singleItemSession';

/** The parameter of the function that `buildInjectedScript` wraps around this bundle. */
declare const SCRIPT_CONFIG: ScriptConfig<PhotoRuleFile>;

function createPhotoFeatures(context: PhotoContext): Features<PhotoContext> {
    const session = context.config.isSingleVideoViewer ? createSingleItemSession(context) : createChatSession(context);
    const returnToChat = createMessageViewer(context, session);
    const feedPages = createEventChannel<FeedPage>(context.failures);
    const deliveredItems = createDeliveredItems(context, feedPages);
    const classifyPost = createPostClassifier(context);
    return {
        'navigation-guard': () => startNavigationGuard(context, { decideRoute: session.decideRoute, returnToChat }),
        'page-kind': () => startPageKind(context, session),
        'response-pruning': () => startResponsePruning(context, feedPages),
        'element-rules': startElementRules,
        'feed-observer': () => startFeedObserver(context, { session, deliveredItems, classifyPost }),
        'feed-loader': () => startFeedLoader(context, feedPages),
        'hidden-feed-notice': startHiddenFeedNotice,
        'reel-post-guard': () => startReelPostGuard(context, { session, deliveredItems, classifyPost }),
    };
}

runContentScript(SCRIPT_CONFIG, matchPhotoRoute, createPhotoFeatures);
