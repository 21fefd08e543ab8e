import {
    createDocumentResponse,
    createJsonResponse,
    FRAME_SCRIPT_HTML,
    serializeInlineJson,
    type SiteRequest,
    type SiteResponse,
} from '../shared/http';
import { createFeedResponse, type FeedVariables } from './feed';

export function parseFeedVariables(requestBody: string): FeedVariables {
    return JSON.parse(new URLSearchParams(requestBody).get('variables') ?? '{}');
}

/** Embeds the first feed page in nested `__bbox` objects, as the real site does. */
export function createPhotoBodyHtml(firstPage: unknown): string {
    const streamCall = ['RelayPrefetchedStreamCache', 'next', [], ['feed', { __bbox: { result: firstPage } }]];
    const payload = { require: [['ScheduledServerJS', 'handle', null, [{ __bbox: { require: [streamCall] } }]]] };
    const script = `<script type="application/json" data-sjs>${serializeInlineJson(payload)}</script>`;
    return `<div id="mount_0_0"></div>${firstPage ? script : ''}`;
}

export function handlePhotoRequest({ url, body }: SiteRequest): SiteResponse {
    if (url.pathname === '/graphql/query') {
        return createJsonResponse(createFeedResponse(parseFeedVariables(body)));
    }
    const firstPage = url.pathname === '/' ? createFeedResponse({ variant: url.searchParams.get('variant') }) : null;
    return createDocumentResponse(`${FRAME_SCRIPT_HTML}<title>Photos</title>`, createPhotoBodyHtml(firstPage));
}
