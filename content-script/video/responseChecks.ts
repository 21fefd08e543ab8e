import { createResponseChecks } from '../shared/checks/responseChecks';
import { prepareSelector } from '../shared/rules/selectors';
import type { VideoContext } from './context';
import type { FeedEvents } from './feedEvents';
import type { ResponseEvents } from './responses';

/** About one page of a feed. */
const MAX_UNINTERCEPTED_CARD_COUNT = 20;

/** Reports a response of an unknown schema, and a feed with more cards than the intercepted responses held. */
export function startResponseChecks(context: VideoContext, responses: ResponseEvents, feedEvents: FeedEvents): void {
    const cardSelector = prepareSelector(context, 'card-selectors', context.config.rules.elements.card);
    const checks = createResponseChecks(context, {
        settingKeys: [null],
        maxUninterceptedCount: MAX_UNINTERCEPTED_CARD_COUNT,
    });
    let interceptedItemCount = 0;
    let hasNewResponse = false;
    let pageHeight = 0;
    /** The cards at the first count, which can date from before a late injection. */
    let initialCardCount: number | undefined;

    function checkCardCount(): void {
        const cardCount = document.querySelectorAll(cardSelector).length;
        initialCardCount ??= cardCount;
        checks.recordUninterceptedCount(cardCount - initialCardCount - interceptedItemCount);
    }

    responses.addListener('response-checks', ({ hasUnknownSchema, keptItemCount }) => {
        interceptedItemCount += keptItemCount;
        if (hasUnknownSchema !== undefined) {
            hasNewResponse = true;
            checks.recordResponse(!hasUnknownSchema);
        }
    });

    // Counts cards only when `scrollHeight` changed without a response, because the query's cost grows with the feed.
    feedEvents.addListener('card-count', () => {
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
