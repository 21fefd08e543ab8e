import { useEffect, useEffectEvent, useState } from 'react';
import { MINUTE_MS } from '../../constants/time';
import type { Restriction } from '../../native/NativeBlocking';
import { useTabRestriction } from '../useTabRestriction';
import type { Browser } from './useBrowser';

const MAX_FINISH_DURATION_MS = 10 * MINUTE_MS;

interface VideoTabClosing {
    /** Set once the restriction covers the page. */
    closedBy: Restriction | null;
    /** Call it for the page's `playbackFinished` message. */
    finishPlayback: () => void;
}

/** Closes a restricted Video tab. A video that is playing on screen when the restriction begins may finish first. */
export function useVideoTabClosing({ service, state: { page }, isVisible, sendCommand }: Browser): VideoTabClosing {
    const restriction = useTabRestriction(service);
    const [hasFinished, setHasFinished] = useState(false);

    const isRestricted = service === 'video' && restriction !== null;
    const isWatching = isVisible && page !== null && new URL(page.url).pathname === '/watch';
    const isClosed = isRestricted && (hasFinished || !isWatching);
    const isFinishing = isRestricted && !isClosed;
    if (hasFinished !== isClosed) {
        setHasFinished(isClosed);
    }

    // Repeats for each reported state, because a new document has not received the command.
    const stopAfterCurrentVideo = useEffectEvent(() => sendCommand('stopAfterCurrentVideo'));
    useEffect(() => {
        if (isFinishing) {
            stopAfterCurrentVideo();
        }
    }, [isFinishing, page]);

    useEffect(() => {
        const timer = isFinishing ? setTimeout(() => setHasFinished(true), MAX_FINISH_DURATION_MS) : undefined;
        return () => clearTimeout(timer);
    }, [isFinishing]);

    const allowNextVideo = useEffectEvent(() => sendCommand('allowNextVideo'));
    useEffect(() => (isRestricted ? () => allowNextVideo() : undefined), [isRestricted]);

    return { closedBy: isClosed ? restriction : null, finishPlayback: () => setHasFinished(true) };
}
