import { useEffect, useState } from 'react';
import type { TabRequest } from '../../constants/routes';

const OFFER_DURATION_MS = 10_000;

/** True for `OFFER_DURATION_MS` after a handoff, which loses the link that opened the installed app. */
export function useCopiedLinkOffer(lastRequest: TabRequest | undefined): boolean {
    const [expiredRequest, setExpiredRequest] = useState<TabRequest>();

    useEffect(() => {
        const timer = setTimeout(() => setExpiredRequest(lastRequest), OFFER_DURATION_MS);
        return () => clearTimeout(timer);
    }, [lastRequest]);

    return lastRequest?.type === 'handoff' && lastRequest !== expiredRequest;
}
