import { buildCommandScript } from '../../src/filters/pageCommands';
import { expectPlaybackPrevented, expectPlaying } from '../support/media';
import { buildDocument, expect, type Site, test } from '../support/site';
import { STORAGE_SCRIPTS } from '../support/storage';
import { swipeUp } from '../support/touch';
import { buildScroller, CHAT_PATH, openRoutedChat } from './fixtures/chat';
import { appendHtml, AUDIO_LINK, buildPost, buildSuggestedPost, VIDEO } from './fixtures/markup';

const PAGES = {
    [CHAT_PATH]: `<h1>Chat</h1>
        <p><a href="/reel/sent/">Reel</a></p>
        <p><a href="/reel/sent/" data-reload>Reel in a new document</a></p>
        <p><a href="/p/clip/">Reel at a post URL</a></p>
        <p><a href="/share/reel/token/" data-reload>Share link</a></p>
        <p><a href="/p/photo/">Photo</a></p>
        <p><a href="/s/token" data-reload>Highlight</a></p>
        <p><a href="/maya/">Profile</a></p>`,
    '/reel/sent/': `${buildScroller()}<div style="position: fixed; bottom: 0">${AUDIO_LINK}</div>`,
    '/stories/highlights/1/': '<h1>Story</h1>',
    '/p/clip/': buildPost('clip', { authorRow: AUDIO_LINK, media: VIDEO }),
    '/p/photo/': `<main style="height: 3000px">${buildSuggestedPost('photo')}</main>`,
    '/maya/': '<a href="/reel/sent/">Reel</a>',
};

async function tapLink(site: Site, name: string) {
    await site.page.getByRole('link', { name, exact: true }).tap();
}

async function playLink(site: Site, name: string) {
    await tapLink(site, name);
    await site.expectState({ isViewerOpen: true, blockedBy: null });
    await expectPlaying(site.page.locator('video').first());
}

async function expectChat(site: Site) {
    await expect(site.page.getByRole('heading', { name: 'Chat' })).toBeVisible();
    await site.expectState({ url: site.origin + CHAT_PATH, isViewerOpen: false, blockedBy: null });
}

for (const linkName of ['Reel', 'Reel in a new document', 'Reel at a post URL']) {
    test(`"${linkName}" plays, and a swipe up returns to the chat`, async ({ photoSite, page }) => {
        await openRoutedChat(photoSite, PAGES);
        await playLink(photoSite, linkName);

        await swipeUp(page);

        await expectChat(photoSite);
    });
}

test('a reel from a chat plays with messages only', async ({ photoSite }) => {
    await openRoutedChat(photoSite, PAGES, { switches: { messagesOnly: true } });

    await playLink(photoSite, 'Reel');
});

test('a highlight link from a chat opens with messages only', async ({ photoSite, page }) => {
    await openRoutedChat(photoSite, PAGES, { switches: { messagesOnly: true } });
    await photoSite.serve('/s/token', buildDocument(`<script>location.replace('/stories/highlights/1/')</script>`));

    await tapLink(photoSite, 'Highlight');

    await expect(page.getByRole('heading', { name: 'Story' })).toBeVisible();
});

for (const [action, script] of Object.entries(STORAGE_SCRIPTS)) {
    for (const linkName of ['Reel', 'Reel in a new document']) {
        test(`"${linkName}" plays after the site ${action} sessionStorage`, async ({ photoSite, page }) => {
            await openRoutedChat(photoSite, PAGES);

            await page.evaluate(script);

            await playLink(photoSite, linkName);
        });
    }
}

test('with hideShortVideo off, closeViewer returns to the chat from a later reel', async ({ photoSite }) => {
    await openRoutedChat(photoSite, PAGES, { switches: { hideShortVideo: false } });
    await tapLink(photoSite, 'Reel');
    await photoSite.pushState('/reels/next/');
    await photoSite.expectState({ url: `${photoSite.origin}/reels/next/`, isViewerOpen: true });

    await photoSite.sendCommand('closeViewer');

    await expectChat(photoSite);
});

test.describe('in a chat', () => {
    test.beforeEach(({ photoSite }) => openRoutedChat(photoSite, PAGES));

    test('a share link gets its id after the redirect', async ({ photoSite, page }) => {
        await photoSite.serve('/share/reel/token/', buildDocument(`<script>location.replace('/reel/sent/')</script>`));

        await tapLink(photoSite, 'Share link');

        await expectPlaying(page.locator('#sent'));
    });

    test('a reel on a profile that was opened from the chat is blocked', async ({ photoSite }) => {
        await tapLink(photoSite, 'Profile');

        await tapLink(photoSite, 'Reel');

        await photoSite.expectState({ blockedBy: 'hideShortVideo' });
    });

    test("a stranger's photo post shows and scrolls", async ({ photoSite, page }) => {
        await tapLink(photoSite, 'Photo');
        await expect(page.locator('#photo')).toBeVisible();

        await swipeUp(page);

        await expect(page.locator('html')).not.toHaveJSProperty('scrollTop', 0);
    });
});

test.describe('while a reel from a chat plays', () => {
    test.beforeEach(async ({ photoSite }) => {
        await openRoutedChat(photoSite, PAGES);
        await playLink(photoSite, 'Reel');
    });

    test('the next reel is hidden and silent', async ({ page }) => {
        await expect(page.locator('#next')).toBeHidden();
        await expectPlaybackPrevented(page.locator('#next'));
    });

    for (const path of ['/reels/next/', '/p/next/']) {
        test(`a move to ${path} returns to the chat`, async ({ photoSite }) => {
            await photoSite.pushState(path);

            await expectChat(photoSite);
        });
    }

    test('another URL of the same reel keeps playing', async ({ photoSite }) => {
        await photoSite.pushState('/reels/sent/');

        await photoSite.expectState({ url: `${photoSite.origin}/reels/sent/`, isViewerOpen: true, blockedBy: null });
    });

    test('closeViewer returns to the chat without reloading it', async ({ photoSite, page }) => {
        const timeOrigin = await page.evaluate(() => performance.timeOrigin);

        await photoSite.sendCommand('closeViewer');

        await expectChat(photoSite);
        expect(await page.evaluate(() => performance.timeOrigin)).toBe(timeOrigin);
    });

    test('closeViewer twice returns to the chat', async ({ photoSite, page }) => {
        await page.evaluate(buildCommandScript('closeViewer').repeat(2));

        await expectChat(photoSite);
    });

    test("a second closeViewer does not press Back on a reel's page that is still rendered", async ({ page }) => {
        await appendHtml(page, '#app', '<button onclick="window.hasPressedBack = true">Back</button>');
        await page.evaluate(`removeEventListener('popstate', render)`);

        await page.evaluate(`new Promise(resolve => {
            addEventListener('popstate', () => resolve(${buildCommandScript('closeViewer').replace(';', '')}));
            ${buildCommandScript('closeViewer')}
        })`);

        expect(await page.evaluate('window.hasPressedBack')).toBeUndefined();
    });

    test("closeViewer over a blocked link's notice returns to the chat", async ({ photoSite }) => {
        await tapLink(photoSite, 'Original audio');
        await photoSite.expectState({ blockedBy: 'hideShortVideo' });

        await photoSite.sendCommand('closeViewer');

        await expectChat(photoSite);
    });

    test('closeViewer on a blocked route returns to the chat', async ({ photoSite }) => {
        await photoSite.pushState('/reels/audio/1/');

        await photoSite.sendCommand('closeViewer');

        await expectChat(photoSite);
    });

    test('a next reel that replaces the document returns to the chat', async ({ photoSite, page }) => {
        await page.evaluate(() => location.replace('/reels/next/'));

        await expectChat(photoSite);
    });

    test('a second reel plays after the return', async ({ photoSite, page }) => {
        await swipeUp(page);
        await expectChat(photoSite);

        await playLink(photoSite, 'Reel at a post URL');
    });

    test('the same reel is blocked on a profile after the return', async ({ photoSite, page }) => {
        await swipeUp(page);
        await tapLink(photoSite, 'Profile');

        await tapLink(photoSite, 'Reel');

        await photoSite.expectState({ blockedBy: 'hideShortVideo' });
    });
});
