import { isFilterActive } from '../../../src/filters/settings';
import { createEventChannel, type EventChannel } from '../../shared/context/eventChannel';
import { addUserInputListener } from '../../shared/dom/events';
import { prepareSelector } from '../../shared/rules/selectors';
import type { PhotoContext } from '../context';
import type { MessageSession } from './messageSession';
import { createOverlayDismissal } from './overlayDismissal';
import { createPlayerObserver } from './playerObserver';
import { createReelAdvanceObserver } from './reelAdvance';
import { findReelOverlay, isPagePlayer } from './reelDetection';
import { createReelLock } from './reelLock';

/** For this long after a return, the item's page can still be rendered at the chat's URL and pass for an overlay. */
const RETURN_RENDER_TIMEOUT_MS = 1500;

/** Where a video from a message plays: in an overlay of the messages, or on the item's own page. */
type ViewerKind = 'overlay' | 'page';

export interface MessageViewer {
    close(): void;
    /** Fires with true when the user moves past the first reel, and with false when the viewer has closed. */
    reelAdvances: EventChannel<boolean>;
}

/** Maintains `isViewerOpen` and, under `hideShortVideo` or in the single-video viewer, plays no next video. */
export function createMessageViewer(context: PhotoContext, session: MessageSession): MessageViewer {
    const { config, route, state } = context;
    const isLockEnabled = config.isSingleVideoViewer || isFilterActive(config.switches, 'hideShortVideo');
    const reelItemSelector = prepareSelector(context, 'reel-item-selectors', config.rules.reelItemSelectors);
    const setObservingPlayers = createPlayerObserver(context, reelItemSelector, updateViewer);
    const updateReelLock = createReelLock(closeViewer);
    const reelAdvances = createEventChannel<boolean>(context.failures);
    const observeReelAdvance = createReelAdvanceObserver(reelAdvances.emit);
    const dismissOverlay = createOverlayDismissal(context);
    let viewerKind: ViewerKind | null = null;
    /** The open overlay. It can stay mounted while another route is shown. */
    let overlay: Element | undefined;
    /** An overlay that was open when the user asked for the chat from another route. */
    let staleOverlay: Element | undefined;
    let returnedAt = -Infinity;

    function getViewerKind(): ViewerKind | null {
        const { name } = route.current;
        if (name === 'chat' || name === 'inbox') {
            return 'overlay';
        }
        const canPlayVideo = name === 'reel' || name === 'post' || (name === 'story' && config.isSingleVideoViewer);
        return canPlayVideo && session.isOnItemFromMessage() ? 'page' : null;
    }

    function findOverlay(video: HTMLElement): Element | undefined {
        return findReelOverlay(video, reelItemSelector);
    }

    function updateOverlay([video]: HTMLVideoElement[]): void {
        overlay = video && findOverlay(video);
        if (overlay && overlay === staleOverlay) {
            staleOverlay = undefined;
            dismissOverlay(overlay);
        }
    }

    function updateViewer(players: HTMLVideoElement[]): void {
        const videos = players.filter(viewerKind === 'overlay' ? findOverlay : isPagePlayer);
        const isViewerOpen = videos.length > 0 || (viewerKind === 'page' && route.current.name === 'reel');
        state.update({ isViewerOpen: isViewerOpen || config.isSingleVideoViewer });
        if (isLockEnabled) {
            updateReelLock(videos, isViewerOpen);
            session.setVideoLocked(isViewerOpen);
        } else {
            observeReelAdvance(videos);
        }
        if (viewerKind === 'overlay') {
            updateOverlay(videos);
        }
    }

    function closeViewer(): void {
        if (viewerKind !== 'overlay') {
            staleOverlay = overlay;
            returnedAt = performance.now();
            session.returnToChat();
        } else if (overlay && performance.now() - returnedAt > RETURN_RENDER_TIMEOUT_MS) {
            dismissOverlay(overlay);
        }
    }

    // After user input, an overlay is a newly opened one.
    addUserInputListener(() => {
        returnedAt = -Infinity;
        staleOverlay = undefined;
    });
    route.subscribe('message-viewer-route', ({ url }) => {
        // While the page returns to the chat, the lock stays as it is.
        if (session.decideRoute(url).action !== 'returnToChat') {
            viewerKind = getViewerKind();
            setObservingPlayers(viewerKind !== null);
        }
    });
    return { close: closeViewer, reelAdvances };
}
