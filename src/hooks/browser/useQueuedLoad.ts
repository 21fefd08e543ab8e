import { useEffect, useEffectEvent, useRef } from 'react';
import { useIsOnline } from '../useIsOnline';
import type { BrowserState, LoadRequest } from './browserState';

/** React Native runs a view command before the prop updates of the same frame, so a load waits for a later frame. */
const PROP_UPDATE_DELAY_MS = 40;

/** The site empties the field before it has sent the message, and a load would cancel that request. */
const MESSAGE_SEND_DELAY_MS = 2000;

/** Starts the queued load once it would erase neither a draft nor a page that cannot be loaded again while offline. */
export function useQueuedLoad(state: BrowserState, startLoad: (request: LoadRequest) => void): void {
    const { queuedRequest, status, page } = state;
    const isOfflineWithPage = !useIsOnline() && status === 'loaded';
    const draftUrl = page?.hasDraft ? page.url : null;
    const pageUrl = page?.url;
    const lastDraftUrl = useRef<string>(null);

    const startRequest = useEffectEvent((request: LoadRequest) => {
        lastDraftUrl.current = null;
        startLoad(request);
    });

    useEffect(() => {
        lastDraftUrl.current = draftUrl ?? lastDraftUrl.current;
        if (!queuedRequest || draftUrl !== null || isOfflineWithPage) {
            return undefined;
        }
        const delayMs = lastDraftUrl.current === pageUrl ? MESSAGE_SEND_DELAY_MS : PROP_UPDATE_DELAY_MS;
        const timer = setTimeout(() => startRequest(queuedRequest), delayMs);
        return () => clearTimeout(timer);
    }, [queuedRequest, isOfflineWithPage, draftUrl, pageUrl]);
}
