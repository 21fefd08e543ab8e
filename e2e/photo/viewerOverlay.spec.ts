import type { Page } from '@playwright/test';
import { expectPlaybackPrevented, expectPlaying } from '../support/media';
import { expect, type Site, test } from '../support/site';
import { swipeBetween, swipeDown, swipeUp } from '../support/touch';
import {
    AUTHOR_LINK,
    buildScroller,
    buildSlide,
    buildVideo,
    CHAT_PATH,
    CLOSE_BUTTON,
    COMMENTS,
    CORNER_BUTTON,
    openOverlayChat,
} from './fixtures/chat';
import { appendHtml, VIDEO } from './fixtures/markup';

const OVERLAYS = {
    'data-reel-type': buildSlide('sent', 'reshared') + buildSlide('next', 'suggested'),
    'a snap scroller': buildScroller(),
    'an author link': buildVideo('sent') + AUTHOR_LINK,
};
const OVERLAY = buildScroller() + CLOSE_BUTTON;

async function tapReel(site: Site) {
    await site.page.getByRole('button', { name: 'Shared reel' }).tap();
    await site.expectState({ isViewerOpen: true });
    await expectPlaying(site.page.locator('#sent'));
}

async function expectChat(site: Site) {
    await expect(site.page.locator('#overlay')).toBeHidden();
    await site.expectState({ url: site.origin + CHAT_PATH, isViewerOpen: false, failingSettingKeys: [] });
}

async function expectSwipeScrolls(page: Page, selector: string) {
    await swipeUp(page);
    await expect(page.locator(selector)).not.toHaveJSProperty('scrollTop', 0);
}

for (const [signal, content] of Object.entries(OVERLAYS)) {
    test(`a reel known by ${signal} plays, and a swipe up returns to the chat`, async ({ photoSite, page }) => {
        await openOverlayChat(photoSite, content + CLOSE_BUTTON);
        await tapReel(photoSite);

        await swipeUp(page);

        await expectChat(photoSite);
    });
}

test('detects an overlay whose scroller mounts late', async ({ photoSite, page }) => {
    await openOverlayChat(photoSite, buildVideo('sent'));
    await page.getByRole('button', { name: 'Shared reel' }).tap();

    await page.locator('#overlay').evaluate((overlay, html) => (overlay.innerHTML = html), OVERLAY);
    await expectPlaying(page.locator('#sent'));
    await swipeUp(page);

    await expectChat(photoSite);
});

test('detects an overlay whose author link mounts late', async ({ photoSite, page }) => {
    await openOverlayChat(photoSite, buildVideo('sent'));
    await page.getByRole('button', { name: 'Shared reel' }).tap();

    await appendHtml(page, '#overlay', AUTHOR_LINK);

    await photoSite.expectState({ isViewerOpen: true });
});

test.describe("when the next reel's video mounts first", () => {
    test.beforeEach(async ({ photoSite, page }) => {
        const emptySlide = '<div id="slide" style="height: 100vh; scroll-snap-align: start"></div>';
        await openOverlayChat(photoSite, buildScroller(emptySlide + buildSlide('next')));
        await page.getByRole('button', { name: 'Shared reel' }).tap();
        await photoSite.expectState({ isViewerOpen: true });
    });

    test('it stays muted', async ({ page }) => {
        await expect(page.locator('#next')).toHaveJSProperty('muted', true);
    });

    test('the sent reel replaces it', async ({ page }) => {
        await appendHtml(page, '#slide', buildVideo('sent'));

        await expectPlaying(page.locator('#sent'));
        await expect(page.locator('#next')).toBeHidden();
    });
});

test("in a chat without a composer, a swipe does not press the chat's own Back button", async ({ photoSite, page }) => {
    await openOverlayChat(photoSite, OVERLAY);
    await page.addStyleTag({ content: '#thread { display: flex; flex-direction: column-reverse }' });
    await page.getByRole('textbox').evaluate(composer => composer.remove());
    await appendHtml(page, '#app', `<button onclick="history.pushState(null, '', '/direct/inbox/')">Back</button>`);
    await tapReel(photoSite);

    await swipeUp(page);

    await expectChat(photoSite);
});

test.describe('while the overlay is open', () => {
    test.beforeEach(async ({ photoSite }) => {
        await openOverlayChat(photoSite, OVERLAY);
        await tapReel(photoSite);
    });

    test('a swipe down returns to the chat', async ({ photoSite, page }) => {
        await swipeDown(page);

        await expectChat(photoSite);
    });

    test('a swipe whose target is unmounted midway returns to the chat', async ({ photoSite, page }) => {
        await appendHtml(
            page,
            '#overlay',
            '<div ontouchstart="this.remove()" style="position: absolute; inset: 0"></div>',
        );

        await swipeUp(page);

        await expectChat(photoSite);
    });

    test('closeViewer returns to the chat', async ({ photoSite }) => {
        await photoSite.sendCommand('closeViewer');

        await expectChat(photoSite);
    });

    test('an automatic advance returns to the chat', async ({ photoSite, page }) => {
        await page.locator('#scroller').evaluate(scroller => scroller.scrollBy(0, innerHeight));

        await expectChat(photoSite);
    });

    test('a horizontal swipe leaves the reel playing', async ({ page }) => {
        await swipeBetween(page, { x: 350, y: 400 }, { x: 100, y: 420 });

        await expectPlaying(page.locator('#sent'));
    });

    test('the preloaded reel is hidden and silent', async ({ page }) => {
        await expect(page.locator('#next')).toBeHidden();
        await expectPlaybackPrevented(page.locator('#next'));
    });

    test('an appended reel is hidden and silent', async ({ page }) => {
        await appendHtml(page, '#scroller', buildSlide('appended'));

        await expect(page.locator('#appended')).toBeHidden();
        await expectPlaybackPrevented(page.locator('#appended'));
    });

    test('comments scroll', async ({ page }) => {
        await appendHtml(page, '#overlay', COMMENTS);

        await expectSwipeScrolls(page, '#comments');
    });

    test('a second reel plays after the first', async ({ photoSite, page }) => {
        await swipeUp(page);
        await expectChat(photoSite);

        await tapReel(photoSite);
    });

    test('the chat scrolls again after the return', async ({ photoSite, page }) => {
        await swipeUp(page);
        await expectChat(photoSite);

        await expectSwipeScrolls(page, '#thread');
    });
});

test("uses the site's back icon in an unlisted language", async ({ photoSite, page }) => {
    await openOverlayChat(photoSite, buildScroller() + CORNER_BUTTON);
    await page.getByRole('textbox').fill('Draft');
    await tapReel(photoSite);

    await swipeUp(page);

    await expect(page.locator('#overlay')).toHaveCount(0);
});

for (const [name, control] of Object.entries({ missing: '', broken: '<button aria-label="Close"></button>' })) {
    test(`reloads a chat without a draft when the close control is ${name}`, async ({ photoSite, page }) => {
        await openOverlayChat(photoSite, buildScroller() + control);
        await tapReel(photoSite);

        await Promise.all([page.waitForEvent('load'), swipeUp(page)]);

        await expectChat(photoSite);
    });
}

test.describe('with a draft and no close control', () => {
    test.beforeEach(async ({ photoSite, page }) => {
        await page.clock.install();
        await openOverlayChat(photoSite, buildScroller());
        await page.getByRole('textbox').fill('See you at');
        await tapReel(photoSite);
        await swipeUp(page);
        await expectChat(photoSite);
    });

    test('the draft is still there', async ({ page }) => {
        await page.getByRole('textbox').tap();
        await page.clock.runFor(10_000);

        await expect(page.getByRole('textbox')).toHaveText('See you at');
    });

    test('a second reel plays in the same overlay', async ({ photoSite }) => {
        await tapReel(photoSite);
    });

    test('the chat reloads once the draft is gone', async ({ page }) => {
        await page.getByRole('textbox').clear();

        await expect(page.locator('#overlay')).toHaveCount(0);
    });
});

test('a chat with a video message scrolls', async ({ photoSite, page }) => {
    await openOverlayChat(photoSite, '');
    await appendHtml(page, '#thread p', VIDEO);
    await expectPlaying(page.locator('video'));

    await expectSwipeScrolls(page, '#thread');
});

test('a video message in a chat with scroll snapping is not a reel', async ({ photoSite, page }) => {
    await openOverlayChat(photoSite, '');
    await page.addStyleTag({ content: '#thread { scroll-snap-type: y proximity }' });

    await appendHtml(page, '#thread p', VIDEO);

    await photoSite.expectState({ isViewerOpen: false });
});

test('an enlarged video message is not a reel', async ({ photoSite, page }) => {
    await openOverlayChat(photoSite, buildVideo('message') + CLOSE_BUTTON);
    await page.getByRole('button', { name: 'Shared reel' }).tap();

    await swipeUp(page);

    await expect(page.locator('#message')).toBeVisible();
});

test('with hideShortVideo off, a swipe moves to the next reel', async ({ photoSite, page }) => {
    await openOverlayChat(photoSite, OVERLAY, { switches: { hideShortVideo: false } });
    await page.getByRole('button', { name: 'Shared reel' }).tap();

    await expectSwipeScrolls(page, '#scroller');
});
