import {
    createDocumentResponse,
    createJsonResponse,
    FRAME_SCRIPT_HTML,
    serializeInlineJson,
    type SiteRequest,
    type SiteResponse,
} from '../shared/http';
import { createBrowseResponse, createSearchResponse, createWatchResponse } from './api';

/** Each endpoint takes the URL of the page that it fills as its request body. */
const ENDPOINTS = new Map<string, (pageUrl: URL) => unknown>([
    ['/youtubei/v1/browse', createBrowseResponse],
    ['/youtubei/v1/search', createSearchResponse],
    ['/youtubei/v1/get_watch', createWatchResponse],
]);

/** As on the real site, the page data is a string for `JSON.parse` and the player response is an object literal. */
export function createVideoBodyHtml(pageData: unknown, playerResponse: unknown = null): string {
    return `<div id="player-container-id"></div><div id="player-shorts-container"></div><ytm-app id="app"></ytm-app>
<script>var ytInitialPlayerResponse = null;</script>
<script>ytInitialPlayerResponse = ${serializeInlineJson(playerResponse)};</script>
<script>var ytInitialData = ${serializeInlineJson(JSON.stringify(pageData))};</script>`;
}

function createBodyHtml(url: URL): string {
    if (url.pathname === '/watch') {
        const [{ playerResponse }, { watchNextResponse }] = createWatchResponse(url);
        return createVideoBodyHtml(watchNextResponse, playerResponse);
    }
    return createVideoBodyHtml(url.pathname === '/results' ? createSearchResponse(url) : createBrowseResponse(url));
}

export function handleVideoRequest({ url, body }: SiteRequest): SiteResponse {
    const createResponse = ENDPOINTS.get(url.pathname);
    return createResponse
        ? createJsonResponse(createResponse(new URL(body, url)))
        : createDocumentResponse(`${FRAME_SCRIPT_HTML}<title>Videos</title>`, createBodyHtml(url));
}
