import { useEffect, useEffectEvent, useState } from 'react';
import { MINUTE_MS } from '../../constants/time';
import type { PageState } from '../../filters/pageMessages';
import type { Service } from '../../filters/settings';
import type { Restriction } from '../../native/NativeBlocking';
import { useTabRestriction } from '../useTabRestriction';
import type { Browser } from './useBrowser';

const MAX_FINISH_DURATION_MS = 10 * MINUTE_MS;

interface PageRestriction {
    /** Set while a restriction covers the page. */
    closedBy: Restriction | null;
    /** Call it for the page's `playbackFinished` message. */
    finishPlayback: () => void;
}

/** Only a page that reports its kind can be told from a chat, and a chat is never covered. */
function isSubjectToRestriction(service: Service, page: PageState | null, isViewer: boolean): boolean {
    if (service === 'video' && !isViewer) {
        return true;
    }
    return page !== null && !page.isRouteBlocked && (page.pageKind === 'home' || page.pageKind === 'other');
}

/** Applies the tab's restriction to the page. A video that is playing on screen when it begins may finish first. */
export function usePageRestriction(browser: Browser, { isViewer = false } = {}): PageRestriction {
    const { service, state, isVisible, sendCommand } = browser;
    const { page } = state;
    const restriction = useTabRestriction(service);
    const [canFinishVideo, setCanFinishVideo] = useState(false);

    const isWatching = isVisible && page !== null && new URL(page.url).pathname === '/watch';
    if (canFinishVideo !== isWatching && (restriction === null || !isWatching)) {
        setCanFinishVideo(isWatching);
    }
    const isRestricted = restriction !== null && isSubjectToRestriction(service, page, isViewer);
    const isFinishing = isRestricted && canFinishVideo;

    // Repeats for each reported state, because a new document has not received the command.
    const stopAfterCurrentVideo = useEffectEvent(() => sendCommand('stopAfterCurrentVideo'));
    useEffect(() => {
        if (isFinishing) {
            stopAfterCurrentVideo();
        }
    }, [isFinishing, page]);

    useEffect(() => {
        const timer = isFinishing ? setTimeout(() => setCanFinishVideo(false), MAX_FINISH_DURATION_MS) : undefined;
        return () => clearTimeout(timer);
    }, [isFinishing]);

    const allowNextVideo = useEffectEvent(() => sendCommand('allowNextVideo'));
    useEffect(() => (isRestricted ? () => allowNextVideo() : undefined), [isRestricted]);

    return {
        closedBy: isRestricted && !isFinishing ? restriction : null,
        finishPlayback: () => setCanFinishVideo(false),
    };
}
