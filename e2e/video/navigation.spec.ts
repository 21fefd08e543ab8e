import { expectPlaybackPrevented, expectPlaying } from '../support/media';
import { expect, test } from '../support/site';
import { buildPage, buildVideo, SHORT_PATH, TRUSTED_TYPES_HEADERS, WATCH_PATH } from './markup';

const SHORTS_PAGE = buildPage('', `<div id="player-shorts-container">${buildVideo('video')}</div>`);

test.beforeEach(async ({ videoSite }) => {
    await videoSite.serve('*', buildPage(`<a href="${SHORT_PATH}">A link in a comment</a>`, buildVideo('video')));
});

test('a Short that is loaded directly is blocked, hidden and silent', async ({ videoSite, page }) => {
    await videoSite.serve('*', SHORTS_PAGE, TRUSTED_TYPES_HEADERS);

    await videoSite.open(SHORT_PATH);

    await videoSite.expectState({ blockedBy: 'hideShortVideo' });
    await expect(page.getByTestId('video')).toBeHidden();
    await expectPlaybackPrevented(page.getByTestId('video'));
});

test('a Short that is reached by the History API is blocked and silent', async ({ videoSite, page }) => {
    await videoSite.open(WATCH_PATH);
    await expectPlaying(page.getByTestId('video'));

    await videoSite.pushState(SHORT_PATH);

    await videoSite.expectState({ blockedBy: 'hideShortVideo' });
    await expectPlaybackPrevented(page.getByTestId('video'));
});

test('a tap on a Shorts link shows the notice and stays on the page', async ({ videoSite, page }) => {
    await videoSite.open(WATCH_PATH);

    await page.getByRole('link').tap();

    await videoSite.expectState({ blockedBy: 'hideShortVideo', url: videoSite.origin + WATCH_PATH });
});

test('the Shorts player is blocked at a URL that no rule knows', async ({ videoSite, page }) => {
    await videoSite.serve('*', SHORTS_PAGE);

    await videoSite.open('/renamed/aB3_dE-6gH9');

    await videoSite.expectState({ blockedBy: 'hideShortVideo' });
    await expect(page.getByTestId('video')).toHaveJSProperty('paused', true);
});

test('a Short plays while hideShortVideo is off', async ({ videoSite, page }) => {
    await videoSite.serve('*', SHORTS_PAGE);

    await videoSite.open(SHORT_PATH, { switches: { hideShortVideo: false } });

    await expectPlaying(page.getByTestId('video'));
});

test('a category page opens search', async ({ videoSite, page }) => {
    await videoSite.open('/gaming');

    await expect(page).toHaveURL(`${videoSite.origin}/#searching`);
});

test('Subscriptions only opens Subscriptions in place of Home', async ({ videoSite }) => {
    await videoSite.open('/', { switches: { messagesOnly: true } });

    await videoSite.expectState({ url: `${videoSite.origin}/feed/subscriptions`, blockedBy: null });
});
