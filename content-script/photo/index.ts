import { decidePhotoRoute } from '../../src/filters/photoRoutes';
import { runContentScript } from '../shared/runContentScript';
import type { PhotoConfig } from './config';
import { startElementRules } from './elementRules';
import { startFeedObserver } from './feed/feedObserver';
import { startHiddenFeedNotice } from './feed/hiddenFeedNotice';
import { startReelPostGuard } from './reelPostGuard';
import { startResponsePruning } from './responses/responsePruning';
import { returnToChat, startMessageViewer } from './viewer/messageViewer';
import { getViewerContext, startViewerContext } from './viewer/viewerContext';

/** The parameter of the function that `buildInjectedScript` wraps around this bundle. */
declare const SCRIPT_CONFIG: PhotoConfig;

runContentScript(
    SCRIPT_CONFIG,
    {
        decideRoute: url => decidePhotoRoute(url, SCRIPT_CONFIG.rules, SCRIPT_CONFIG.switches, getViewerContext()),
        returnToChat,
    },
    [
        startViewerContext,
        startResponsePruning,
        startElementRules,
        startFeedObserver,
        startHiddenFeedNotice,
        startReelPostGuard,
        startMessageViewer,
    ],
);
