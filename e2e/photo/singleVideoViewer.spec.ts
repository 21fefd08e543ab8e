import { expectPlaybackPrevented, expectPlaying } from '../support/media';
import { buildDocument, expect, type OpenOptions, type Site, test } from '../support/site';
import { swipeUp } from '../support/touch';
import { buildScroller, buildVideo, serveRoutedSite } from './fixtures/chat';
import { buildReel, buildSuggestedPost } from './fixtures/markup';

const BACK_BUTTON = '<button onclick="history.back()" style="position: fixed; top: 0">Back</button>';
const PAGES = {
    '/reel/sent/': buildScroller() + BACK_BUTTON,
    '/reel/sent/comments/': BACK_BUTTON,
    '/p/sent/': buildReel('sent'),
    '/p/photo/': `<main style="height: 3000px">${buildSuggestedPost('photo')}</main>`,
    '/stories/maya/sent/': buildVideo('sent'),
    '/accounts/login/': '<a href="/auth_platform/codeentry/" data-reload>Log in</a>',
    '/auth_platform/codeentry/': `<button onclick="location.assign('/?deoia=1')">Confirm</button>`,
};
const VIDEO_PATHS = ['/reel/sent/', '/p/sent/', '/stories/maya/sent/'];
const SWITCHES = {
    'the defaults': {},
    'messages only': { messagesOnly: true },
    'hideShortVideo off': { hideShortVideo: false },
};

async function openViewer(site: Site, path: string, options?: OpenOptions) {
    await site.open(path, { allowedVideoId: 'sent', ...options });
    await expectPlaying(site.page.locator('video').first());
}

async function expectReturnCount(site: Site, expectedCount: number) {
    await expect.poll(() => site.readMessages('returnToChat')).toHaveLength(expectedCount);
}

test.beforeEach(({ photoSite }) => serveRoutedSite(photoSite, PAGES));

for (const [name, switches] of Object.entries(SWITCHES)) {
    for (const path of VIDEO_PATHS) {
        test(`with ${name}, ${path} plays until a swipe returns to the chat`, async ({ photoSite, page }) => {
            await openViewer(photoSite, path, { switches });
            await photoSite.expectState({ pageKind: 'messageItem', blockedBy: null });

            await swipeUp(page);

            await expectReturnCount(photoSite, 1);
        });
    }
}

test('a photo post scrolls', async ({ photoSite, page }) => {
    await photoSite.open('/p/photo/', { allowedVideoId: 'photo' });
    await expect(page.locator('#photo')).toBeVisible();

    await swipeUp(page);

    await expect(page.locator('html')).not.toHaveJSProperty('scrollTop', 0);
});

test.describe('while a reel plays', () => {
    test.beforeEach(({ photoSite }) => openViewer(photoSite, '/reel/sent/', { switches: { hideShortVideo: false } }));

    test('the next reel cannot play', async ({ page }) => {
        await expectPlaybackPrevented(page.locator('#next'));
    });

    for (const path of ['/reels/next/', '/p/next/', '/stories/noor/', '/maya/', '/']) {
        test(`a move to ${path} returns to the chat`, async ({ photoSite }) => {
            await photoSite.pushState(path);

            await expectReturnCount(photoSite, 1);
        });
    }

    test("the site's back arrow returns to the chat", async ({ photoSite, page }) => {
        await page.getByRole('button', { name: 'Back' }).tap();

        await expectReturnCount(photoSite, 1);
    });

    test("the site's back arrow leads from the comments to the reel", async ({ photoSite, page }) => {
        await photoSite.pushState('/reel/sent/comments/');

        await page.getByRole('button', { name: 'Back' }).tap();

        await expect(page).toHaveURL(`${photoSite.origin}/reel/sent/`);
        await expectReturnCount(photoSite, 0);
    });

    test('returnToChat is posted once', async ({ photoSite }) => {
        await photoSite.sendCommand('closeViewer');
        await photoSite.sendCommand('closeViewer');
        await photoSite.pushState('/reels/next/');

        await expectReturnCount(photoSite, 1);
    });
});

test('a share link allows only the first item that loads', async ({ photoSite }) => {
    await photoSite.serve('/share/reel/token/', buildDocument(`<script>location.replace('/reel/sent/')</script>`));
    await openViewer(photoSite, '/share/reel/token/', { allowedVideoId: null });

    await photoSite.load('/reels/next/');

    await expectReturnCount(photoSite, 1);
});

const SIGN_INS = [
    { name: 'its next parameter', path: '/accounts/login/?next=%2Freel%2Fsent%2F', allowedVideoId: null },
    { name: 'its id', path: '/accounts/login/', allowedVideoId: 'sent' },
];

for (const { name, path, allowedVideoId } of SIGN_INS) {
    test(`after sign-in, the item is found by ${name}`, async ({ photoSite, page }) => {
        await photoSite.open(path, { allowedVideoId, switches: { messagesOnly: true } });

        await page.getByRole('link', { name: 'Log in' }).tap();
        await page.getByRole('button', { name: 'Confirm' }).tap();

        await expectPlaying(page.locator('video').first());
        await expectReturnCount(photoSite, 0);
    });
}
