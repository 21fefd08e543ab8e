import { BUILT_IN_RULES } from '../../src/filters/builtInRules';
import type { SettingKey } from '../../src/filters/settings';
import type { VideoRuleFile } from '../../src/filters/videoRuleSchema';
import { expect, test } from '../support/site';
import { AD_CLICK_URL, ALL_SWITCHES_OFF, buildPage } from './markup';
import {
    buildNextPageResponse,
    buildSearchResponse,
    parseInPage,
    SHORTS_SHELF_ITEM,
    SHORTS_TILE_ITEM,
    VIDEO_ITEM,
} from './responses';

function buildTab(title: string, url: string) {
    return { tabRenderer: { title, endpoint: { commandMetadata: { webCommandMetadata: { url } } } } };
}

function buildWatchResponse(results: object, overlay: object = {}) {
    return { contents: { singleColumnWatchNextResults: results }, playerOverlays: { playerOverlayRenderer: overlay } };
}

const UNKNOWN_AD_ITEM = { newCardRenderer: { onTap: { urlEndpoint: { url: AD_CLICK_URL } } } };

const FILTERED_ITEMS: Partial<Record<SettingKey, Record<string, object>>> = {
    hideShortVideo: {
        'a shelf of Shorts': SHORTS_SHELF_ITEM,
        'the section around a shelf': { richSectionRenderer: { content: SHORTS_SHELF_ITEM } },
        'a reel shelf': { reelShelfRenderer: { items: [{ reelItemRenderer: {} }] } },
        'a tile in the grid': { richItemRenderer: { content: SHORTS_TILE_ITEM } },
        'a card that opens a Short': { videoWithContextRenderer: { navigationEndpoint: { reelWatchEndpoint: {} } } },
        'a card with the Shorts badge': {
            compactVideoRenderer: { thumbnailOverlays: [{ thumbnailOverlayTimeStatusRenderer: { style: 'SHORTS' } }] },
        },
        'a tile with an unknown key': { newTileViewModel: { onTap: { innertubeCommand: { reelWatchEndpoint: {} } } } },
        'the Shorts tab': { pivotBarItemRenderer: { pivotIdentifier: 'FEshorts' } },
        "a channel's Shorts tab in any language": buildTab('Unlisted title', '/@maya/shorts'),
    },
    hideAds: {
        'an ad slot': { adSlotRenderer: {} },
        'an ad in the grid': { richItemRenderer: { content: { adSlotRenderer: {} } } },
        'a section with only an ad': { itemSectionRenderer: { contents: [{ searchPyvRenderer: {} }] } },
        "a brand's shelf": { richSectionRenderer: { content: { brandVideoShelfRenderer: { content: [VIDEO_ITEM] } } } },
        'an ad with an unknown key': { richItemRenderer: { content: UNKNOWN_AD_ITEM } },
        'a sheet that opens by itself': { bottomSheetOverlayRenderer: { displayImmediately: true } },
        'an ad between Shorts': { command: { reelWatchEndpoint: { adClientParams: { isAd: true } } } },
    },
    hideSuggested: {
        'related videos': { itemSectionRenderer: { sectionIdentifier: 'related-items', contents: [VIDEO_ITEM] } },
    },
    hideStories: {
        'a post': { richSectionRenderer: { content: { backstagePostThreadRenderer: {} } } },
        "a channel's Posts tab": buildTab('投稿', '/@maya/posts'),
    },
};

test.beforeEach(async ({ videoSite }) => {
    await videoSite.serve('*', buildPage(''));
});

for (const [settingKey, items] of Object.entries(FILTERED_ITEMS)) {
    test(`${settingKey} prunes its items from first and later pages`, async ({ videoSite, page }) => {
        await videoSite.open('/', { switches: { ...ALL_SWITCHES_OFF, [settingKey]: true } });

        for (const [name, item] of Object.entries(items)) {
            for (const buildResponse of [buildSearchResponse, buildNextPageResponse]) {
                const response = await parseInPage(page, buildResponse([VIDEO_ITEM, item, VIDEO_ITEM]));
                expect(response, name).toEqual(buildResponse([VIDEO_ITEM, VIDEO_ITEM]));
            }
        }
    });

    test(`${settingKey} prunes nothing while it is off`, async ({ videoSite, page }) => {
        const response = buildSearchResponse(Object.values(items));

        await videoSite.open('/', { switches: { [settingKey]: false } });

        expect(await parseInPage(page, response)).toEqual(response);
    });
}

test('keeps the videos of a shelf that also holds Shorts', async ({ videoSite, page }) => {
    await videoSite.open('/');

    const shelf = { gridShelfViewModel: { contents: [SHORTS_TILE_ITEM, VIDEO_ITEM] } };
    const response = await parseInPage(page, buildSearchResponse([shelf]));

    expect(response).toEqual(buildSearchResponse([{ gridShelfViewModel: { contents: [VIDEO_ITEM] } }]));
});

test('keeps items that only resemble filtered ones', async ({ videoSite, page }) => {
    const response = buildSearchResponse([
        buildTab('Shorts', '/@shorts'),
        { itemSectionRenderer: { contents: [] } },
        { messageRenderer: { text: { runs: [{ text: 'A link', navigationEndpoint: { reelWatchEndpoint: {} } }] } } },
        { command: { reelWatchEndpoint: { adClientParams: { isAd: false } } } },
        { bottomSheetOverlayRenderer: {} },
        { newCommentRenderer: { text: AD_CLICK_URL } },
        { newSectionRenderer: { videos: [VIDEO_ITEM, UNKNOWN_AD_ITEM] } },
        null,
    ]);

    await videoSite.open('/');

    expect(await parseInPage(page, response)).toEqual(response);
});

for (const rootKey of ['response', 'reelWatchSequenceResponse', 'onResponseReceivedEndpoints', 'auxiliaryUi']) {
    test(`prunes a response whose only root key is ${rootKey}`, async ({ videoSite, page }) => {
        await videoSite.open('/');

        expect(await parseInPage(page, { [rootKey]: { adSlotRenderer: {} } })).toEqual({ [rootKey]: {} });
    });
}

test('leaves JSON that is no response unchanged', async ({ videoSite, page }) => {
    await videoSite.open('/');

    for (const value of [null, 7, 'text', [null], { savedItems: [SHORTS_TILE_ITEM] }]) {
        expect(await parseInPage(page, value)).toEqual(value);
    }
});

test('prunes the end screen and the recommendation that would play next', async ({ videoSite, page }) => {
    await videoSite.open('/');

    const overlay = { endScreen: {}, autoplay: {}, videoDetails: {} };
    const response = await parseInPage(page, buildWatchResponse({ results: {}, autoplay: {} }, overlay));

    expect(response).toEqual(buildWatchResponse({ results: {} }, { videoDetails: {} }));
});

test("keeps a playlist's next video", async ({ videoSite, page }) => {
    const response = buildWatchResponse({ playlist: { playlist: { playlistId: 'PL1' } }, autoplay: {} });

    await videoSite.open('/');

    expect(await parseInPage(page, response)).toEqual(response);
});

for (const playlist of [{ isInfinite: true }, { playlistId: 'RDvideo' }]) {
    test(`prunes the queue and next video of the Mix ${JSON.stringify(playlist)}`, async ({ videoSite, page }) => {
        await videoSite.open('/');

        const response = await parseInPage(page, buildWatchResponse({ playlist: { playlist }, autoplay: {} }));

        expect(response).toEqual(buildWatchResponse({}));
    });
}

test('prunes promotions that are no list items', async ({ videoSite, page }) => {
    await videoSite.open('/');

    const response = await parseInPage(page, {
        contents: { richGridRenderer: { masthead: { bannerPromoRenderer: {} }, contents: [VIDEO_ITEM] } },
        auxiliaryUi: { messageRenderers: { upsellDialogRenderer: {}, otherRenderer: {} } },
    });

    expect(response).toEqual({
        contents: { richGridRenderer: { masthead: {}, contents: [VIDEO_ITEM] } },
        auxiliaryUi: { messageRenderers: { otherRenderer: {} } },
    });
});

test('prunes a shelf of videos only from search results', async ({ videoSite, page }) => {
    const channelResponse = buildSearchResponse([VIDEO_ITEM, { shelfRenderer: { content: { items: [VIDEO_ITEM] } } }]);
    await videoSite.open('/');

    const responses = await parseInPage(page, [channelResponse, { ...channelResponse, estimatedResults: '2' }]);

    expect(responses).toEqual([channelResponse, { ...buildSearchResponse([VIDEO_ITEM]), estimatedResults: '2' }]);
});

test('a field rule that bypassed validation cannot alter a prototype', async ({ videoSite, page }) => {
    const rules = structuredClone(BUILT_IN_RULES.video) as VideoRuleFile;
    const paths = ['contents.__proto__.toLocaleString', 'contents.constructor.prototype.toLocaleString', 'contents.ad'];
    rules.responses.fieldRules = [{ id: 'hostile', settingKey: 'hideAds', paths }];
    await videoSite.open('/', { rules });

    expect(await parseInPage(page, { contents: { ad: 1 } })).toEqual({ contents: {} });

    expect(await page.evaluate(() => 'toLocaleString' in {})).toBe(true);
});
