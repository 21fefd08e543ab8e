import { buildDocument, expect, type Site, test } from '../support/site';
import { buildScroller } from './fixtures/chat';
import { AD_NODE, createPostNode, openFeed, parseInPage } from './fixtures/feed';
import { appendHtml, buildAd, buildPost, ICON, IMAGE, openMain, REEL_ICON, TAB_BAR, VIDEO } from './fixtures/markup';

const FRIEND_NODE = createPostNode('friend');

async function expectFailuresAfterChecks(site: Site, expectedRuleIds: string[]) {
    await site.runChecks();
    await site.expectFailures(expectedRuleIds);
}

test.beforeEach(({ page }) => page.clock.install());

test.describe('the Reels tab', () => {
    async function openWithTab(site: Site, tab: string) {
        await site.serve('*', buildDocument(TAB_BAR.replace('<a href="/reels/">Reels</a>', tab)));
        await site.open('/');
    }

    test('is reported for its switch when its link is renamed', async ({ photoSite }) => {
        await openWithTab(photoSite, `<a href="/clips/">${ICON}</a>`);

        await photoSite.runChecks();

        await photoSite.expectState({ failingSettingKeys: ['hideShortVideo'] });
    });

    test('stays hidden by its icon when its link is renamed', async ({ photoSite, page }) => {
        await openWithTab(photoSite, `<a href="/clips/">${REEL_ICON}</a>`);

        await photoSite.runChecks();

        await expect(page.locator('[href="/clips/"]')).toBeHidden();
        await photoSite.expectCheckHistory('reels-tab', 'missingMatch', ['passed']);
    });

    test('is not reported when the bar has only known tabs', async ({ photoSite }) => {
        await openWithTab(photoSite, `<a href="#">${ICON}</a><a href="/maya/"><img alt="maya"></a>`);

        await expectFailuresAfterChecks(photoSite, []);
    });
});

test.describe('the Reels player at an unlisted URL', () => {
    test('is blocked by its layout', async ({ photoSite }) => {
        await openMain(photoSite, '/clips/abc/', buildScroller());

        await photoSite.expectState({ blockedBy: 'hideShortVideo' });
    });

    test('is reported when its layout has changed too', async ({ photoSite }) => {
        await openMain(photoSite, '/clips/abc/', `<span>maya</span>${VIDEO}${VIDEO}`);

        await expectFailuresAfterChecks(photoSite, ['reel-player']);
    });
});

test.describe('the report of a Reels player', () => {
    test.beforeEach(async ({ photoSite }) => {
        await openMain(photoSite, '/clips/abc/', `<span>maya</span>${VIDEO}${VIDEO}`);
        await photoSite.runChecks();
    });

    const NEXT_PAGES = [
        { name: 'the same page without its videos', path: '/clips/abc/', tilePath: '/p/1/', isCleared: true },
        { name: 'a profile with a reel at a listed URL', path: '/maya/', tilePath: '/maya/reel/1/', isCleared: true },
        { name: 'a profile without a reel', path: '/maya/', tilePath: '/p/1/', isCleared: false },
    ];

    for (const { name, path, tilePath, isCleared } of NEXT_PAGES) {
        test(`${isCleared ? 'ends' : 'stays'} on ${name}`, async ({ photoSite, page }) => {
            await photoSite.pushState(path);
            await page
                .locator('main')
                .evaluate((main, html) => (main.innerHTML = html), `<a href="${tilePath}">${IMAGE}</a>`);

            await photoSite.runChecks();

            await photoSite.expectCheckHistory('reel-player', 'leak', isCleared ? ['failed', 'passed'] : ['failed']);
        });
    }
});

test.describe('the search page', () => {
    const GRIDS = {
        'links to an unlisted path': '<a href="/item/1/"><img alt="Photo"></a>'.repeat(3),
        buttons: `<div role="button">${IMAGE}</div>`.repeat(3),
    };

    for (const [name, grid] of Object.entries(GRIDS)) {
        test(`is reported when its tiles are ${name}`, async ({ photoSite }) => {
            await openMain(photoSite, '/explore/search/', `<input>${grid}`);

            await expectFailuresAfterChecks(photoSite, ['explore-grid']);
        });
    }

    test('is not reported for accounts whose avatars link to their stories', async ({ photoSite }) => {
        const results = '<a href="/stories/maya/"><img alt="" width="44" height="44"></a>'.repeat(5);
        await openMain(photoSite, '/explore/search/', `<input>${results}`);

        await expectFailuresAfterChecks(photoSite, []);
    });

    test('passes with results and a hidden grid', async ({ photoSite }) => {
        const results = '<a href="/maya/"><img alt="" width="44" height="44">maya</a>'.repeat(5);
        await openMain(photoSite, '/explore/search/', `<input>${results}<div><a href="/p/1/">${IMAGE}</a></div>`);

        await photoSite.runChecks();

        await photoSite.expectCheckHistory('explore-grid', 'leak', ['passed']);
    });
});

test.describe('the feed', () => {
    test('is reported for an ad with an unlisted label and link', async ({ photoSite }) => {
        const ad = `<article><a href="/shop/">shop</a><span>Promoted</span>${IMAGE}<section></section></article>`;
        await openMain(photoSite, '/', buildPost('friend') + ad);

        await expectFailuresAfterChecks(photoSite, ['feed-ads']);
    });

    test('is reported when an item with a renamed key shows as a post', async ({ photoSite }) => {
        await openFeed(photoSite, [[FRIEND_NODE, { promotion: { id: '9' } }]]);

        await expectFailuresAfterChecks(photoSite, ['feed-ads', 'feed-suggestions']);
    });

    test('is not reported when that post is hidden by its label', async ({ photoSite, page }) => {
        await openFeed(photoSite, [[FRIEND_NODE, { promotion: { id: '9' } }]]);

        await appendHtml(page, '#ad .row', '<span>Sponsored</span>');

        await expectFailuresAfterChecks(photoSite, []);
    });

    test('is not reported for an unknown item when no post has a permalink', async ({ photoSite, page }) => {
        await openFeed(photoSite, [[FRIEND_NODE, { birthday_unit: {} }]]);

        await page.locator('a:has(time)').evaluateAll(links => links.forEach(link => link.removeAttribute('href')));

        await expectFailuresAfterChecks(photoSite, []);
    });

    test('passes when an ad was pruned', async ({ photoSite }) => {
        await openFeed(photoSite, [[FRIEND_NODE, AD_NODE]]);

        await photoSite.runChecks();

        await photoSite.expectCheckHistory('feed-ads', 'leak', ['passed']);
    });

    test('is reported for hideHomeFeed when its posts are no longer articles', async ({ photoSite }) => {
        await openMain(photoSite, '/', buildPost('friend').replaceAll('article', 'div'), {
            switches: { hideHomeFeed: true },
        });

        await expectFailuresAfterChecks(photoSite, ['feed-posts', 'home-feed']);
    });

    test('is reported for hideStories when its tray has a new structure', async ({ photoSite }) => {
        const tray = '<div><div role="button"><canvas></canvas><span>maya</span></div></div>';
        await openMain(photoSite, '/', tray, { switches: { hideStories: true } });

        await expectFailuresAfterChecks(photoSite, ['stories-tray']);
    });
});

test.describe('a story', () => {
    const AD_SIGNALS = { label: '<span>Sponsored</span>', link: '<a href="/ads/ig_redirect/?d=1">Shop</a>' };

    test.beforeEach(({ photoSite }) =>
        openMain(photoSite, '/stories/maya/1/', `${buildAd('ad')}<div id="story"></div>`),
    );

    for (const [signal, html] of Object.entries(AD_SIGNALS)) {
        test(`is reported as an ad by its ${signal}`, async ({ photoSite, page }) => {
            await appendHtml(page, '#story', html);

            await photoSite.expectState({ failingSettingKeys: ['hideAds'] });
        });
    }

    test("is not reported for the feed below it, its author's name or a reply", async ({ photoSite, page }) => {
        await appendHtml(page, '#story', '<a href="/ad/">ad</a><div contenteditable="true">Sponsored</div>');

        await expectFailuresAfterChecks(photoSite, []);
    });

    test('passes again when a response has its ads pruned', async ({ photoSite, page }) => {
        await appendHtml(page, '#story', AD_SIGNALS.label);

        await parseInPage(photoSite, { data: { xdt_injected_story_units: { ad_media_items: [{}] } } });

        await photoSite.expectCheckHistory('story-ads', 'leak', ['failed', 'passed']);
    });
});

test('a story is not reported for a label on the page that opened it', async ({ photoSite }) => {
    await openMain(photoSite, '/direct/t/1/', '<div>Sponsored</div>');

    await photoSite.pushState('/stories/maya/1/');
    await photoSite.pushState('/stories/maya/2/');

    await expectFailuresAfterChecks(photoSite, []);
});

test('a highlight is not reported for a title that reads like a label', async ({ photoSite }) => {
    await openMain(photoSite, '/stories/highlights/1/', '<a href="/maya/"><span>Anzeige</span></a>');

    await expectFailuresAfterChecks(photoSite, []);
});
