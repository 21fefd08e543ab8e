import { setFailing } from '../shared/health';
import { prepareSelector } from '../shared/selectors';
import type { VideoConfig } from './config';
import { addFeedListener } from './feedEvents';
import { addResponseListener } from './responses';

const SCHEMA_FAILURE = { id: 'response-schema', settingKey: null };
const INTERCEPTION_FAILURE = { id: 'response-interception', settingKey: null };

/** About one page of a feed. */
const MAX_UNEXPLAINED_CARDS = 20;

/** Reports a response of an unknown schema, and a feed that keeps growing beyond what the responses have held. */
export function startResponseHealth({ rules }: VideoConfig): void {
    const cardSelector = prepareSelector(rules.elements.card);
    let interceptedItemCount = 0;
    let hasNewResponse = false;
    let pageHeight = 0;
    /** The cards at the first count, which can date from before a late injection. */
    let initialCardCount: number | undefined;

    function checkCardCount(): void {
        const cardCount = document.querySelectorAll(cardSelector).length;
        initialCardCount ??= cardCount;
        setFailing(INTERCEPTION_FAILURE, cardCount - initialCardCount - interceptedItemCount > MAX_UNEXPLAINED_CARDS);
    }

    addResponseListener(({ hasUnknownSchema, keptItemCount }) => {
        interceptedItemCount += keptItemCount;
        if (hasUnknownSchema !== undefined) {
            hasNewResponse = true;
            setFailing(SCHEMA_FAILURE, hasUnknownSchema);
            setFailing(INTERCEPTION_FAILURE, false);
        }
    });

    // Counting cards takes longer as the feed grows, so only growth that no response explains leads to a count.
    addFeedListener(() => {
        const { scrollHeight } = document.documentElement;
        if (scrollHeight !== pageHeight && document.readyState === 'complete') {
            if (!hasNewResponse) {
                checkCardCount();
            }
            pageHeight = scrollHeight;
            hasNewResponse = false;
        }
    });
}
