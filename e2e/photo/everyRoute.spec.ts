import { expect, test } from '../support/site';
import { CHAT_PATH, openRoutedChat } from './fixtures/chat';
import {
    buildAd,
    buildPost,
    buildReel,
    buildSuggestedPost,
    getVisiblePostIds,
    ICON,
    IMAGE,
    openMain,
    REEL_ICON,
} from './fixtures/markup';

const PATHS = ['/', '/p/opened/', '/maya/', '/maya/reposts/', '/explore/tags/cats/', '/notifications/', '/new/page/'];
const GRID = `<div id="grid">
    <a href="/maya/p/photo/">${IMAGE}${ICON}</a>
    <a href="/maya/reel/link/">${IMAGE}</a>
    <a href="/reels/plural/">${IMAGE}</a>
    <a href="/p/badge/">${IMAGE}${REEL_ICON}</a>
    <a href="/maya/clip/renamed/">${IMAGE}${REEL_ICON}</a>
</div><style>#grid a { display: block }</style>`;
const LABELLED_SUGGESTION = buildPost('labelled', { authorRow: '<span>Suggested for you</span>' });

for (const path of PATHS) {
    test(`hides the reel tiles of a grid at ${path}`, async ({ photoSite, page }) => {
        await openMain(photoSite, path, GRID);

        await expect(page.locator('#grid a:visible')).toHaveAttribute('href', '/maya/p/photo/');
    });

    test(`hides an ad, a reel and a labelled suggestion at ${path}`, async ({ photoSite, page }) => {
        await openMain(photoSite, path, buildPost('opened') + buildAd('ad') + buildReel('reel') + LABELLED_SUGGESTION);

        expect(await getVisiblePostIds(page)).toEqual(['opened']);
    });
}

for (const path of ['/noor/feed/', '/explore/search/keyword/?q=cats']) {
    test(`keeps a stranger's post that the user asked for at ${path}`, async ({ photoSite, page }) => {
        await openMain(photoSite, path, buildSuggestedPost('stranger'));

        expect(await getVisiblePostIds(page)).toEqual(['stranger']);
    });
}

test("a suggestion stays hidden while a profile loads in its feed's place", async ({ photoSite, page }) => {
    await openMain(photoSite, '/', buildPost('friend') + buildSuggestedPost('stranger'));

    await photoSite.pushState('/maya/');

    expect(await getVisiblePostIds(page)).toEqual(['friend']);
});

for (const path of [CHAT_PATH, '/direct/inbox/', '/accounts/login/']) {
    test(`hides no post or tile at ${path}`, async ({ photoSite, page }) => {
        await openMain(photoSite, path, buildAd('ad') + buildReel('reel') + GRID);

        await expect(page.locator('article:visible, #grid a:visible')).toHaveCount(7);
    });
}

test('keeps the photos of a grid that is one article', async ({ photoSite, page }) => {
    await openMain(photoSite, '/maya/', `<article>${GRID}</article>`);

    await expect(page.locator('#grid a:visible')).toHaveAttribute('href', '/maya/p/photo/');
});

test('keeps an opened photo whose article includes the grid below it', async ({ photoSite, page }) => {
    await openMain(photoSite, '/p/opened/', buildPost('opened', { caption: GRID }));

    await expect(page.locator('#grid a:visible')).toHaveAttribute('href', '/maya/p/photo/');
});

test('keeps the reel that a chat opened, and hides the tiles below it', async ({ photoSite, page }) => {
    await openRoutedChat(photoSite, {
        [CHAT_PATH]: '<a href="/p/sent/">Reel</a>',
        '/p/sent/': buildReel('sent') + GRID,
    });

    await page.getByRole('link').tap();

    await expect(page.locator('video')).toBeVisible();
    await expect(page.locator('#grid a:visible')).toHaveCount(1);
});

for (const href of ['/maya/reel/link/', '/p/badge/']) {
    test(`a tap on the masked tile ${href} shows the notice`, async ({ photoSite, page }) => {
        await openMain(photoSite, '/maya/', `<div><a href="${href}">${IMAGE}${REEL_ICON}</a></div>`);

        await page.touchscreen.tap(100, 100);

        await photoSite.expectState({ blockedBy: 'hideShortVideo', url: `${photoSite.origin}/maya/` });
    });
}

const SIGNED_OUT_ELEMENTS = {
    'Reels tab': '<a id="target" href="#"><svg aria-label="Reels" width="24" height="24"></svg></a>',
    'Reels tab in Korean': '<a id="target" href="#"><svg aria-label="릴스" width="24" height="24"></svg></a>',
    'Reels tab with a language parameter': `<a id="target" href="/maya/reels/?hl=fi">${ICON}</a>`,
    'app banner': '<div id="target" class="_acc8 _ag6v">Use the app</div>',
};

for (const [name, html] of Object.entries(SIGNED_OUT_ELEMENTS)) {
    test(`hides the ${name} of a signed-out profile`, async ({ photoSite, page }) => {
        await openMain(photoSite, '/maya/', `<a href="#">Posts</a>${html}`);

        await expect(page.locator('main > :visible')).toHaveText(['Posts']);
    });
}
