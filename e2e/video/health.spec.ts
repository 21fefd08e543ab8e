import type { Page } from '@playwright/test';
import { BUILT_IN_RULES } from '../../src/filters/builtInRules';
import type { VideoRuleFile } from '../../src/filters/videoRuleSchema';
import { buildDocument, expect, test } from '../support/site';
import { buildPivotItem } from './elementCases';
import { AD_CLICK_URL, buildGrid, buildGridCard, buildList, buildListCard, buildPage, WATCH_PATH } from './markup';
import { appendHtml, scrollToEnd } from './pageActions';
import { buildNextPageResponse, buildSearchResponse, parseInPage, SHORTS_SHELF_ITEM, VIDEO_ITEM } from './responses';

const CARDS_PER_PAGE = 20;
const HOME_PAGE = buildPage(buildGrid(buildGridCard('video')));
const TERMS_LINK = '<a href="/t/terms">Terms</a>';

const HEALTHY_PAGES: [name: string, path: string, html: string][] = [
    ['a long feed without ads or Shorts', '/', buildPage(buildGrid(buildGridCard('video').repeat(100)))],
    ['the empty signed-out Home', '/', buildPage(`<ytm-feed-nudge-renderer>${TERMS_LINK}</ytm-feed-nudge-renderer>`)],
    ['a Home whose request is pending or has failed', '/', buildPage(`<ytm-browse></ytm-browse>${TERMS_LINK}`)],
    ['a video whose request has failed', WATCH_PATH, buildDocument(`<button>Retry</button>${TERMS_LINK}`)],
    ['a renamed card wrapper', '/', HOME_PAGE.replaceAll('ytm-rich-item-renderer', 'new-item')],
    [
        'renamed tags around related videos that stay hidden',
        WATCH_PATH,
        buildPage(`<new-section section-identifier="related-items">${buildListCard('video')}</new-section>`),
    ],
    ['a tab bar without a Shorts tab', '/', HOME_PAGE + buildPivotItem('home', 'pivot-w2w')],
    ['a slow load', '/', buildPage(`<div class="spinner"></div>${TERMS_LINK}`)],
    ['a slow navigation from Home to a video', WATCH_PATH, HOME_PAGE],
    [
        'the consent dialog',
        '/',
        buildPage(`<ytm-consent-bump-v2-renderer>${TERMS_LINK}</ytm-consent-bump-v2-renderer>`),
    ],
    ['a sign-in page', '/signin', buildDocument(TERMS_LINK)],
    ['signed-out Subscriptions', '/feed/subscriptions', buildPage(TERMS_LINK)],
    ['search results', '/results?search_query=bread', buildPage(buildList(buildListCard('video')))],
    [
        'a search result for a channel with a custom URL',
        '/results?search_query=maya',
        buildPage(buildList('<yt-lockup-view-model><a href="/c/maya"><img></a></yt-lockup-view-model>')),
    ],
    [
        "the queue of a finite playlist whose id starts like a Mix's",
        `${WATCH_PATH}&list=RDCLAK1`,
        buildPage(`<ytm-watch><a href="${WATCH_PATH}&list=RDCLAK1"><img></a></ytm-watch>`),
    ],
];

const REDESIGNED_ROUTES = [
    { path: '/', failingSettingKeys: [null, 'hideShortVideo' as const] },
    { path: '/results?search_query=bread', failingSettingKeys: ['hideShortVideo' as const] },
    { path: WATCH_PATH, failingSettingKeys: ['hideAds' as const, 'hideSuggested' as const] },
];

async function renderPages(page: Page, pageCount: number) {
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
        await appendHtml(page, '.rich-grid-renderer-contents', buildGridCard('video').repeat(CARDS_PER_PAGE));
        await scrollToEnd(page);
        await page.clock.runFor(2000);
    }
}

test.beforeEach(async ({ videoSite, page }) => {
    await page.clock.install();
    await videoSite.serve('*', HOME_PAGE);
});

for (const [name, path, html] of HEALTHY_PAGES) {
    test(`reports no failure for ${name}`, async ({ videoSite }) => {
        await videoSite.serve('*', html);
        await videoSite.open(path);

        await videoSite.runChecks();

        await videoSite.expectFailures([]);
    });
}

test('a spinner below rendered videos does not suppress the report of a redesign', async ({ videoSite }) => {
    await videoSite.serve('*', buildPage(`<a href="${WATCH_PATH}">Title</a><div class="spinner"></div>`));
    await videoSite.open('/results?search_query=bread');

    await videoSite.runChecks();

    await videoSite.expectState({ failingSettingKeys: ['hideShortVideo'] });
});

test('reports a shelf of Shorts whose tiles and path are both renamed', async ({ videoSite }) => {
    const shelf = '<grid-shelf-view-model><new-tile><a href="/clips/1"><img></a></new-tile></grid-shelf-view-model>';
    await videoSite.serve('*', buildPage(buildList(shelf + buildListCard('video'))));
    await videoSite.open('/results?search_query=bread');

    await videoSite.runChecks();

    await videoSite.expectFailures(['unknown-video-links']);
});

for (const { path, failingSettingKeys } of REDESIGNED_ROUTES) {
    test(`reports a redesign of ${path} and shows its content`, async ({ videoSite, page }) => {
        await videoSite.serve('*', buildDocument(`<new-card><a href="${WATCH_PATH}">Title</a></new-card>`));
        await videoSite.open(path);

        await videoSite.runChecks();

        await videoSite.expectState({ failingSettingKeys });
        await expect(page.getByRole('link')).toBeVisible();
    });
}

test('passes on a known key with an unknown schema', async ({ videoSite, page }) => {
    const response = buildSearchResponse({ edges: 'unknown' });
    await videoSite.open('/');

    expect(await parseInPage(page, response)).toEqual(response);
});

test('reports a known key with an unknown schema until a valid response', async ({ videoSite, page }) => {
    await videoSite.open('/');

    await parseInPage(page, buildSearchResponse({ edges: 'unknown' }));
    await videoSite.expectState({ failingSettingKeys: [null] });

    await parseInPage(page, buildSearchResponse([VIDEO_ITEM]));
    await videoSite.expectState({ failingSettingKeys: [] });
});

test('reports cards that keep rendering without a response, until one is intercepted', async ({ videoSite, page }) => {
    await videoSite.open('/');

    await renderPages(page, 3);
    await videoSite.expectState({ failingSettingKeys: [null] });

    await parseInPage(page, buildNextPageResponse([VIDEO_ITEM]));
    await videoSite.expectState({ failingSettingKeys: [] });
});

test('reports no failure when one response renders over several scrolls', async ({ videoSite, page }) => {
    await videoSite.open('/');
    await parseInPage(page, buildNextPageResponse(Array(5 * CARDS_PER_PAGE).fill(VIDEO_ITEM)));

    await renderPages(page, 5);

    await videoSite.expectState({ failingSettingKeys: [] });
});

test('reports an invalid element selector, and still prunes responses', async ({ videoSite, page }) => {
    const rules = structuredClone(BUILT_IN_RULES.video) as VideoRuleFile;
    rules.elements.feed = ['a[href'];

    await videoSite.open('/', { rules });

    await videoSite.expectState({ failingSettingKeys: [null] });
    const response = await parseInPage(page, buildSearchResponse([SHORTS_SHELF_ITEM, VIDEO_ITEM]));
    expect(response).toEqual(buildSearchResponse([VIDEO_ITEM]));
});

test.describe('a tab bar with an unknown tab and no Shorts tab', () => {
    test.beforeEach(async ({ videoSite }) => {
        await videoSite.serve('*', HOME_PAGE + buildPivotItem('unknown', 'pivot-new'));
        await videoSite.open('/');
    });

    test('is reported', async ({ videoSite }) => {
        await videoSite.runChecks();

        await videoSite.expectState({ failingSettingKeys: ['hideShortVideo'] });
    });

    test('passes when the Shorts tab was pruned from its response', async ({ videoSite, page }) => {
        await parseInPage(page, {
            responseContext: {},
            items: [{ pivotBarItemRenderer: { pivotIdentifier: 'FEshorts' } }],
        });

        await videoSite.runChecks();

        await videoSite.expectCheckHistory('shorts-tab', 'missingMatch', ['passed']);
    });
});

test.describe('the report of a visible ad', () => {
    test.beforeEach(async ({ videoSite }) => {
        await videoSite.serve('/', `${HOME_PAGE}<a href="${AD_CLICK_URL}">Visit</a>`);
        await videoSite.open('/');
        await videoSite.runChecks();
        await videoSite.load('/feed/subscriptions');
    });

    test('outlasts a page that has no ad', async ({ videoSite }) => {
        await videoSite.runChecks();

        await videoSite.expectCheckHistory('ad-links', 'leak', ['failed']);
    });

    test('ends on a page whose ad was pruned', async ({ videoSite, page }) => {
        await parseInPage(page, buildNextPageResponse([VIDEO_ITEM, { adSlotRenderer: {} }]));

        await videoSite.runChecks();

        await videoSite.expectCheckHistory('ad-links', 'leak', ['failed', 'passed']);
    });
});
