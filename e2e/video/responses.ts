// Model-written fragments of YouTube's JSON responses.
import type { Page } from '@playwright/test';

export const VIDEO_ITEM = { videoWithContextRenderer: { navigationEndpoint: { watchEndpoint: { videoId: 'video' } } } };
export const SHORTS_TILE_ITEM = { shortsLockupViewModel: { entityId: 'short' } };
export const SHORTS_SHELF_ITEM = { gridShelfViewModel: { contents: [SHORTS_TILE_ITEM, SHORTS_TILE_ITEM] } };

export function buildSearchResponse(contents: unknown) {
    return {
        responseContext: {},
        contents: { sectionListRenderer: { contents: [{ itemSectionRenderer: { contents } }] } },
    };
}

export function buildNextPageResponse(items: object[], continuationKey = 'continuationItemRenderer') {
    const continuationItems = [...items, { [continuationKey]: { trigger: 'CONTINUATION_TRIGGER_ON_ITEM_SHOWN' } }];
    return {
        responseContext: {},
        onResponseReceivedActions: [{ appendContinuationItemsAction: { continuationItems } }],
    };
}

export function buildPlayerResponse(videoId: string, canonicalPath: string, lengthSeconds = 150) {
    return {
        responseContext: {},
        videoDetails: { videoId, lengthSeconds: String(lengthSeconds) },
        microformat: { playerMicroformatRenderer: { canonicalUrl: `https://www.youtube.com${canonicalPath}` } },
    };
}

/** Returns `response` as the site's own `JSON.parse` call sees it. */
export function parseInPage(page: Page, response: unknown) {
    return page.evaluate(text => JSON.parse(text), JSON.stringify(response));
}
