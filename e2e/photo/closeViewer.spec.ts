import { buildCommandScript } from '../../src/filters/pageCommands';
import { expect, type OpenOptions, type Site, test } from '../support/site';
import { swipeUp } from '../support/touch';
import { buildScroller, CHAT_PATH, CLOSE_BUTTON, openOverlayChat } from './fixtures/chat';
import { AUDIO_LINK } from './fixtures/markup';

const OVERLAY = `${buildScroller()}${CLOSE_BUTTON}<div style="position: absolute; bottom: 0">${AUDIO_LINK}</div>`;

async function openOverlay(site: Site, content: string, options?: OpenOptions, path?: string) {
    await openOverlayChat(site, content, options, path);
    await site.page.getByRole('button', { name: 'Shared reel' }).tap();
    await site.expectState({ isViewerOpen: true });
}

async function expectMessages(site: Site, path = CHAT_PATH) {
    await expect(site.page.locator('#overlay')).toHaveCount(0);
    await site.expectState({ url: site.origin + path, isViewerOpen: false, blockedBy: null });
}

test('a swipe closes an overlay while the URL is the inbox', async ({ photoSite, page }) => {
    await openOverlay(photoSite, OVERLAY, {}, '/direct/inbox/');

    await swipeUp(page);

    await expectMessages(photoSite, '/direct/inbox/');
});

test('closeViewer closes an overlay with hideShortVideo off', async ({ photoSite }) => {
    await openOverlay(photoSite, OVERLAY, { switches: { hideShortVideo: false } });

    await photoSite.sendCommand('closeViewer');

    await expectMessages(photoSite);
});

test('closeViewer twice clicks a close control that animates once', async ({ photoSite, page }) => {
    const closeButton = '<button aria-label="Close" onclick="sessionStorage.clickCount++"></button>';
    await openOverlay(photoSite, buildScroller() + closeButton);
    await page.evaluate('sessionStorage.clickCount = 0');

    await page.evaluate(buildCommandScript('closeViewer').repeat(2));

    await expectMessages(photoSite);
    expect(await page.evaluate('sessionStorage.clickCount')).toBe('1');
});

test("closeViewer over a blocked link's notice shows the chat", async ({ photoSite, page }) => {
    await openOverlay(photoSite, OVERLAY);
    await page.getByRole('link', { name: 'Original audio' }).tap();
    await photoSite.expectState({ blockedBy: 'hideShortVideo' });

    await photoSite.sendCommand('closeViewer');

    await expectMessages(photoSite);
});

test('closeViewer on a blocked route shows the chat, not its overlay', async ({ photoSite }) => {
    await openOverlay(photoSite, OVERLAY);
    await photoSite.pushState('/reels/audio/1/');

    await photoSite.sendCommand('closeViewer');

    await expectMessages(photoSite);
});
