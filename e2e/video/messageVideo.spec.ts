import { expectPlaybackPrevented, expectPlaying } from '../support/media';
import { expect, type Site, test } from '../support/site';
import { swipeBetween, swipeDown, swipeUp } from '../support/touch';
import { buildPage, buildVideo, SHORT_ID, SHORT_PATH } from './markup';
import { appendHtml } from './pageActions';
import { buildPlayerResponse, parseInPage } from './responses';

const NEXT_SHORT_PATH = '/shorts/nextShort01';
const FROM_CHAT = { allowedVideoId: SHORT_ID };

/** Like the site, it starts muted, and a scroll plays the next video and replaces the URL. */
const SHORTS_PAGE = buildPage(
    '',
    `<div id="player-shorts-container"><shorts-page><shorts-carousel>
        <div id="carousel-scrollable-wrapper" style="height: 100vh; overflow-y: scroll; scroll-snap-type: y mandatory"
            onscroll="this.querySelectorAll('video')[1].play(); history.replaceState(null, '', '${NEXT_SHORT_PATH}')">
            <div class="carousel-item">${buildVideo('sent', 'autoplay loop muted')}
                <button class="ytp-unmute" onclick="this.previousElementSibling.muted = false; this.remove()">Unmute</button>
                <a href="/@maya/shorts">Channel</a>
            </div>
            <div class="carousel-item">${buildVideo('next', 'loop')}</div>
        </div>
    </shorts-carousel></shorts-page></div>
    <style>.carousel-item { height: 100%; scroll-snap-align: start }</style>`,
);

const COMMENTS_PANEL = `<panel-container data-testid="comments" style="position: fixed; inset: 0; overflow-y: auto">
    <p style="height: 3000px">Comments</p></panel-container>`;

async function expectReturnCount(site: Site, expectedCount: number) {
    await expect.poll(() => site.readMessages('returnToChat')).toHaveLength(expectedCount);
}

test.beforeEach(async ({ videoSite }) => {
    await videoSite.serve('*', SHORTS_PAGE);
});

for (const injection of ['start', 'late'] as const) {
    test(`the sent Short plays with sound (${injection} injection)`, async ({ videoSite, page }) => {
        await videoSite.open(SHORT_PATH, { ...FROM_CHAT, injection });

        await expectPlaying(page.getByTestId('sent'));
        await expect(page.getByText('Unmute')).toHaveCount(0);
        await videoSite.expectState({ isViewerOpen: true, blockedBy: null, pageKind: 'messageItem' });
    });
}

test('the next Short is hidden and cannot play', async ({ videoSite, page }) => {
    await videoSite.open(SHORT_PATH, FROM_CHAT);

    await expect(page.getByTestId('next')).toBeHidden();
    await expectPlaybackPrevented(page.getByTestId('next'));
});

test('the sequence of next Shorts is emptied', async ({ videoSite, page }) => {
    const [sentEntry, nextEntry] = [SHORT_ID, 'nextShort01'].map(videoId => ({
        command: { reelWatchEndpoint: { videoId } },
    }));
    await videoSite.open(SHORT_PATH, FROM_CHAT);

    const sequence = { responseContext: {}, entries: [sentEntry, nextEntry], continuationEndpoint: {} };

    expect(await parseInPage(page, sequence)).toEqual({ responseContext: {}, entries: [sentEntry] });
});

test('a sequence that another response nests loses its next Shorts too', async ({ videoSite, page }) => {
    const entries = [{ command: { reelWatchEndpoint: { videoId: 'nextShort01' } } }];
    await videoSite.open(SHORT_PATH, FROM_CHAT);

    const response = await parseInPage(page, { responseContext: {}, reelWatchSequenceResponse: { entries } });

    expect(response.reelWatchSequenceResponse).toEqual({ entries: [] });
});

for (const swipe of [swipeUp, swipeDown]) {
    test(`${swipe.name} returns to the chat and silences the page`, async ({ videoSite, page }) => {
        await videoSite.open(SHORT_PATH, FROM_CHAT);
        await expectPlaying(page.getByTestId('sent'));

        await swipe(page);

        await expectReturnCount(videoSite, 1);
        await expect(page).toHaveURL(videoSite.origin + SHORT_PATH);
        await expect(page.getByTestId('sent')).toHaveJSProperty('paused', true);
        await expect(page.getByTestId('next')).toHaveJSProperty('played.length', 0);
    });
}

test('a swipe never reaches the next Short after the site renames its markup', async ({ videoSite, page }) => {
    await videoSite.serve('*', SHORTS_PAGE.replaceAll('carousel', 'pager'));
    await videoSite.open(SHORT_PATH, FROM_CHAT);
    await expectPlaying(page.getByTestId('sent'));

    await swipeUp(page);

    await expectReturnCount(videoSite, 1);
    await expect(page.locator('#pager-scrollable-wrapper')).toHaveJSProperty('scrollTop', 0);
});

test('another Short by the History API returns to the chat, hidden and silent', async ({ videoSite, page }) => {
    await videoSite.open(SHORT_PATH, FROM_CHAT);

    await videoSite.pushState(NEXT_SHORT_PATH);

    await expectReturnCount(videoSite, 1);
    await expect(page.getByTestId('sent')).toBeHidden();
    await expectPlaybackPrevented(page.getByTestId('sent'));
});

test("a tap on the channel's Shorts returns to the chat", async ({ videoSite, page }) => {
    await videoSite.open(SHORT_PATH, FROM_CHAT);

    await page.getByRole('link').tap();

    await expectReturnCount(videoSite, 1);
});

test('returnToChat is posted once, so that the app closes one screen', async ({ videoSite }) => {
    await videoSite.open(SHORT_PATH, FROM_CHAT);

    await videoSite.sendCommand('closeViewer');
    await videoSite.pushState(NEXT_SHORT_PATH);

    await videoSite.expectState({ url: videoSite.origin + NEXT_SHORT_PATH });
    await expectReturnCount(videoSite, 1);
});

test('comments scroll', async ({ videoSite, page }) => {
    await videoSite.open(SHORT_PATH, FROM_CHAT);
    await appendHtml(page, 'ytm-app', COMMENTS_PANEL);
    await page.getByTestId('comments').tap();

    await swipeUp(page);

    await expect(page.getByTestId('comments')).not.toHaveJSProperty('scrollTop', 0);
    await expectReturnCount(videoSite, 0);
});

test('dragging a panel that is too short to scroll stays on the Short', async ({ videoSite, page }) => {
    await videoSite.open(SHORT_PATH, FROM_CHAT);
    await appendHtml(page, 'ytm-app', COMMENTS_PANEL.replace('3000px', '30px'));

    await swipeDown(page);

    await expectPlaying(page.getByTestId('sent'));
    await expectReturnCount(videoSite, 0);
});

test('a horizontal drag, as on the seek bar, stays on the Short', async ({ videoSite, page }) => {
    await videoSite.open(SHORT_PATH, FROM_CHAT);

    await swipeBetween(page, { x: 300, y: 500 }, { x: 100, y: 520 });

    await expectPlaying(page.getByTestId('sent'));
    await expectReturnCount(videoSite, 0);
});

test('with hideShortVideo off, a swipe still returns to the chat', async ({ videoSite, page }) => {
    await videoSite.open(SHORT_PATH, { ...FROM_CHAT, switches: { hideShortVideo: false } });
    await expectPlaying(page.getByTestId('sent'));

    await swipeUp(page);

    await expectReturnCount(videoSite, 1);
});

test("the site's back arrow returns to the chat", async ({ videoSite, page }) => {
    await videoSite.open(SHORT_PATH, FROM_CHAT);

    await page.evaluate(() => history.back());

    await expectReturnCount(videoSite, 1);
});

test('a swipe in the consent dialog stays on the Short', async ({ videoSite, page }) => {
    await videoSite.open(SHORT_PATH, FROM_CHAT);
    await appendHtml(page, 'ytm-app', '<ytm-consent-bump-v2-renderer style="position: fixed; inset: 0">');

    await swipeUp(page);

    await expectReturnCount(videoSite, 0);
});

test('a swipe on a sign-in page stays on it', async ({ videoSite, page }) => {
    await videoSite.serve('/signin', buildPage('<p style="height: 3000px">Choose an account</p>'));
    await videoSite.open('/signin', FROM_CHAT);

    await swipeUp(page);

    await videoSite.expectState({ pageKind: 'signIn' });
    await expectReturnCount(videoSite, 0);
});

test('the sent Short also plays at /watch, under Subscriptions only', async ({ videoSite, page }) => {
    await videoSite.open(`/watch?v=${SHORT_ID}`, { ...FROM_CHAT, switches: { messagesOnly: true } });

    await parseInPage(page, buildPlayerResponse(SHORT_ID, SHORT_PATH));

    await videoSite.expectState({ pageKind: 'messageItem', blockedBy: null });
    await expectPlaying(page.getByTestId('sent'));
});

test('an ordinary video that was sent as a Shorts link is no message item', async ({ videoSite }) => {
    await videoSite.open(`/watch?v=${SHORT_ID}`, FROM_CHAT);

    await videoSite.expectState({ pageKind: 'other', isViewerOpen: true });
});
