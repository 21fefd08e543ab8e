import { buildDocument, expect, type Site, test } from '../support/site';
import { createFeedResponse, createPostNode, FEED_KEY, parseInPage } from './fixtures/feed';
import { appendHtml, buildPost, openMain, STORIES_TRAY, TAB_BAR } from './fixtures/markup';

const FEED_FAILURE = { failingSettingKeys: ['hideShortVideo' as const, 'hideAds' as const, 'hideSuggested' as const] };
const HEALTHY = { failingSettingKeys: [] };
const REDESIGNED_POST = buildPost('post').replaceAll('article', 'div');

function createCodes(count: number) {
    return Array.from({ length: count }, (_code, index) => `post${index}`);
}

async function deliverPosts(site: Site, codes: string[]) {
    await parseInPage(site, createFeedResponse(codes.map(code => createPostNode(code))));
}

async function renderPosts(site: Site, codes: string[]) {
    await appendHtml(site.page, 'main', codes.map(code => buildPost(code)).join(''));
}

test.describe('responses', () => {
    const UNKNOWN_CONNECTIONS = {
        'no edges': { items: [{ ad: {} }] },
        'no known item': { edges: [{ node: { unit: {} } }] },
    };

    test.beforeEach(({ photoSite }) => openMain(photoSite, '/', buildPost('first')));

    for (const [name, connection] of Object.entries(UNKNOWN_CONNECTIONS)) {
        test(`a feed page with ${name} passes unchanged and is reported`, async ({ photoSite }) => {
            const response = { data: { [FEED_KEY]: connection } };

            expect(await parseInPage(photoSite, response)).toEqual(response);
            await photoSite.expectState(FEED_FAILURE);
        });
    }

    test('the report clears with the next known page', async ({ photoSite }) => {
        await parseInPage(photoSite, { data: { [FEED_KEY]: {} } });
        await photoSite.expectState(FEED_FAILURE);

        await deliverPosts(photoSite, ['friend']);

        await photoSite.expectState(HEALTHY);
    });

    test('story ads in an unknown schema are reported for their switch', async ({ photoSite }) => {
        await parseInPage(photoSite, { data: { xdt_injected_story_units: { ads: [{}] } } });

        await photoSite.expectState({ failingSettingKeys: ['hideAds'] });
    });

    test('a failed request and an empty page are not reported', async ({ photoSite }) => {
        await parseInPage(photoSite, [createFeedResponse([]), { data: { [FEED_KEY]: null } }]);

        await photoSite.expectState(HEALTHY);
    });

    test('posts that keep rendering with no intercepted response are reported until one arrives', async ({
        photoSite,
    }) => {
        await renderPosts(photoSite, createCodes(20));
        await photoSite.expectState(FEED_FAILURE);

        await deliverPosts(photoSite, ['friend']);

        await photoSite.expectState(HEALTHY);
    });

    for (const postCount of [20, 150]) {
        test(`${postCount} delivered posts without an ad are not reported`, async ({ photoSite }) => {
            await deliverPosts(photoSite, createCodes(postCount));

            await renderPosts(photoSite, createCodes(postCount));

            await photoSite.expectState(HEALTHY);
        });
    }
});

test.describe('required elements', () => {
    const HEALTHY_PAGES = [
        { name: 'a feed', path: '/', body: `<main>${buildPost('post')}</main>` },
        { name: 'an app shell that has not rendered', path: '/', body: '<div></div>' },
        {
            name: 'a feed that is still loading',
            path: '/',
            body: `<main><div role="progressbar"></div></main>${TAB_BAR}`,
        },
        { name: 'a page whose feed has not rendered', path: '/', body: `<main><div></div></main>${TAB_BAR}` },
        { name: 'the logged-out landing page', path: '/', body: '<a href="/accounts/login/">Log in</a>' },
        {
            name: 'a feed with only its divider',
            path: '/',
            body: `<main><img src="/illo-confirm-refresh.png"></main>${TAB_BAR}`,
        },
        {
            name: 'a feed whose request is pending behind a skeleton',
            path: '/',
            body: `<main>${STORIES_TRAY}<span></span><img alt=""></main>${TAB_BAR}`,
        },
        {
            name: 'a feed whose request failed',
            path: '/',
            body: `<main><span>Something went wrong</span></main>${TAB_BAR}`,
        },
        { name: 'a feed without `main` that has not rendered', path: '/', body: TAB_BAR },
        {
            name: 'a search page whose request failed',
            path: '/explore/search/',
            body: `<main><span>Something went wrong</span></main>${TAB_BAR}`,
        },
        { name: 'a login page', path: '/accounts/login/', body: '<a href="/legal/">Terms</a>' },
        { name: 'a consent page', path: '/consent/?flow=1', body: '<a href="/legal/">Terms</a>' },
    ];

    test.beforeEach(({ page }) => page.clock.install());

    for (const { name, path, body } of HEALTHY_PAGES) {
        test(`${name} is not reported`, async ({ photoSite, page }) => {
            await photoSite.serve('*', buildDocument(body));
            await photoSite.open(path);

            await page.clock.runFor(60_000);

            await photoSite.expectState(HEALTHY);
        });
    }

    test('a search page without a field is reported for its switch', async ({ photoSite, page }) => {
        await openMain(photoSite, '/explore/search/', '<a href="/p/1/"><img alt=""></a>');

        await page.clock.runFor(10_000);

        await photoSite.expectState({ failingSettingKeys: ['hideExplore'] });
    });

    test('a Following feed whose posts are no longer articles is reported', async ({ photoSite, page }) => {
        await openMain(photoSite, '/?variant=following', REDESIGNED_POST);

        await page.clock.runFor(10_000);

        await photoSite.expectState({ failingSettingKeys: [null] });
    });

    test.describe('the report of a feed whose posts are no longer articles', () => {
        test.beforeEach(async ({ photoSite, page }) => {
            await openMain(photoSite, '/', `${REDESIGNED_POST}<div role="progressbar"></div>`);
            await page.clock.runFor(10_000);
            await photoSite.expectState({ failingSettingKeys: [null] });
        });

        test('clears when a post appears', async ({ photoSite, page }) => {
            await renderPosts(photoSite, ['friend']);
            await page.clock.runFor(10_000);

            await photoSite.expectState(HEALTHY);
        });

        test('stays on another route', async ({ photoSite }) => {
            await photoSite.pushState('/direct/inbox/');
            await photoSite.runChecks();

            await photoSite.expectState({ failingSettingKeys: [null] });
        });
    });
});

test.describe('a profile that stays on screen after the URL has changed to Home', () => {
    test.beforeEach(async ({ photoSite, page }) => {
        await page.clock.install();
        await openMain(photoSite, '/friend/tagged/', '<a href="/p/tile/"><img alt=""></a>');
        await photoSite.pushState('/');
        await photoSite.runChecks();
    });

    test('is not reported', ({ photoSite }) => photoSite.expectFailures([]));

    test('does not prevent the report of a redesigned Home', async ({ photoSite }) => {
        await appendHtml(photoSite.page, 'main', REDESIGNED_POST);
        await photoSite.runChecks();

        await photoSite.expectFailures(['feed-posts']);
    });
});
