import { buildDocument, expect, test } from '../support/site';
import { swipeUp } from '../support/touch';
import { buildScroller, CHAT_PATH, CLOSE_BUTTON, openOverlayChat } from './fixtures/chat';
import { openMain, TAB_BAR } from './fixtures/markup';

const PAGE_KINDS = [
    ['/', 'home'],
    ['/?variant=following', 'home'],
    ['/accounts/login/', 'signIn'],
    ['/accounts/activity/', 'other'],
    ['/direct/inbox/', 'messages'],
    [CHAT_PATH, 'messages'],
    ['/p/abc/', 'other'],
] as const;

for (const [path, pageKind] of PAGE_KINDS) {
    test(`the pageKind of ${path} is ${pageKind}`, async ({ photoSite }) => {
        await openMain(photoSite, path, '');

        await photoSite.expectState({ pageKind });
    });
}

test('only the first post after a chat is a messageItem', async ({ photoSite }) => {
    await openMain(photoSite, CHAT_PATH, '');

    await photoSite.pushState('/p/sent/');
    await photoSite.expectState({ pageKind: 'messageItem' });

    await photoSite.pushState('/p/other/');
    await photoSite.expectState({ pageKind: 'other' });
});

test('a call counts as an open chat', async ({ photoSite }) => {
    await openMain(photoSite, '/call/?has_video=true', '');

    await photoSite.expectState({ pageKind: 'messages', isChatOpen: true });
});

const SIGN_IN_PAGES = [
    { name: 'a Messages tab', body: TAB_BAR, isSignedIn: true },
    { name: 'a list of chats', body: '<div data-pagelet="IGDInboxThreadList"></div>', isSignedIn: true },
    {
        name: 'a Messages tab and a login link',
        body: `${TAB_BAR}<a href="/accounts/login/">Log in</a>`,
        isSignedIn: false,
    },
    { name: 'no navigation', body: '<a href="/maya/">maya</a>', isSignedIn: false },
];

for (const { name, body, isSignedIn } of SIGN_IN_PAGES) {
    test(`isSignedIn is ${isSignedIn} on a page with ${name}`, async ({ photoSite }) => {
        await photoSite.serve('*', buildDocument(body));

        await photoSite.open('/');

        await photoSite.expectState({ isSignedIn });
    });
}

test.describe("in a chat's overlay with hideShortVideo off", () => {
    test.beforeEach(async ({ photoSite, page }) => {
        await openOverlayChat(photoSite, buildScroller() + CLOSE_BUTTON, { switches: { hideShortVideo: false } });
        await page.getByRole('button', { name: 'Shared reel' }).tap();
        await expect(page.locator('#sent')).toBeInViewport();
    });

    test('the first reel counts as messages, also when it is mounted again', async ({ photoSite, page }) => {
        await page.locator('#overlay').evaluate((overlay, html) => (overlay.innerHTML = html), buildScroller());
        await expect(page.locator('#sent')).not.toHaveJSProperty('currentTime', 0);
        await expect(page.locator('#sent')).toBeInViewport();

        await photoSite.expectState({ isViewerOpen: true, pageKind: 'messages' });
    });

    test('the next reel does not count as messages', async ({ photoSite, page }) => {
        await swipeUp(page);

        await photoSite.expectState({ pageKind: 'other' });
    });

    test('the chat counts as messages again after the next reel', async ({ photoSite, page }) => {
        await swipeUp(page);
        await photoSite.expectState({ pageKind: 'other' });

        await photoSite.sendCommand('closeViewer');

        await photoSite.expectState({ pageKind: 'messages' });
    });
});
