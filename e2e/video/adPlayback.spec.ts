import type { Page } from '@playwright/test';
import { expect, type OpenOptions, type Site, test } from '../support/site';
import { buildPage, NEXT_VIDEO_ID, NEXT_VIDEO_PATH, VIDEO_ID, WATCH_PATH } from './markup';
import { PLAYER_PAGE, playStream, waitForTimeUpdates } from './player';
import { buildPlayerResponse, parseInPage } from './responses';

/** More than the content script needs to judge a stream. */
const TIME_UPDATE_COUNT = 12;

/** A `lengthSeconds` of 0 is what a live stream has. */
async function openPlayer(site: Site, lengthSeconds: number, options?: OpenOptions) {
    await site.serve('*', PLAYER_PAGE);
    await site.open(WATCH_PATH, options);
    await parseInPage(site.page, buildPlayerResponse(VIDEO_ID, WATCH_PATH, lengthSeconds));
}

async function expectSkipped(page: Page, isSkipped: boolean) {
    await waitForTimeUpdates(page, 3);
    await expect(page.locator('video')).toHaveJSProperty('ended', isSkipped);
}

const AD_STREAMS = [
    { name: 'an ad that is shorter than the video', streamSeconds: 60, lengthSeconds: 150, isSkipped: true },
    { name: 'a stream of an ad and the video', streamSeconds: 170, lengthSeconds: 150, isSkipped: false },
    { name: 'the video, whose length was rounded up', streamSeconds: 19, lengthSeconds: 20, isSkipped: false },
    { name: '30 seconds before a video of unknown length', streamSeconds: 30, lengthSeconds: 0, isSkipped: true },
    { name: '31 seconds before a video of unknown length', streamSeconds: 31, lengthSeconds: 0, isSkipped: false },
];

for (const { name, streamSeconds, lengthSeconds, isSkipped } of AD_STREAMS) {
    test(`with .ad-showing, ${isSkipped ? 'skips' : 'plays'} ${name}`, async ({ videoSite, page }) => {
        await openPlayer(videoSite, lengthSeconds);

        await playStream(page, streamSeconds, 'ad-showing');

        await expectSkipped(page, isSkipped);
    });
}

test('never seeks without .ad-showing', async ({ videoSite, page }) => {
    await openPlayer(videoSite, 150);

    await playStream(page, 20, 'ad-created');

    await expectSkipped(page, false);
});

test('lets an ad play while hideAds is off', async ({ videoSite, page }) => {
    await openPlayer(videoSite, 150, { switches: { hideAds: false } });

    await playStream(page, 20, 'ad-showing');

    await expectSkipped(page, false);
});

test('reports an ad that ignores the seek', async ({ videoSite, page }) => {
    await openPlayer(videoSite, 150);
    await page.locator('video').evaluate(video => {
        Object.defineProperty(video, 'currentTime', { get: () => 1, set: () => undefined });
    });

    await playStream(page, 20, 'ad-showing');

    await videoSite.expectState({ failingSettingKeys: ['hideAds'] });
});

test("reports an ad by its duration when the player's class is renamed", async ({ videoSite, page }) => {
    await openPlayer(videoSite, 150);

    await playStream(page, 20, 'promotion-showing');

    await videoSite.expectState({ failingSettingKeys: ['hideAds'] });
});

test('does not report an ad that was skipped', async ({ videoSite, page }) => {
    await openPlayer(videoSite, 40);
    await playStream(page, 20, 'ad-showing');
    await expectSkipped(page, true);

    await playStream(page, 40);

    await videoSite.expectCheckHistory('ad-playback', 'leak', ['passed']);
});

test('does not report a brief video that keeps playing while a longer one loads', async ({ videoSite, page }) => {
    await openPlayer(videoSite, 60);
    await playStream(page, 60);
    await waitForTimeUpdates(page, 2);

    await parseInPage(page, buildPlayerResponse(NEXT_VIDEO_ID, NEXT_VIDEO_PATH, 600));
    await videoSite.pushState(NEXT_VIDEO_PATH);

    await waitForTimeUpdates(page, TIME_UPDATE_COUNT);
    await videoSite.expectFailures([]);
});

test("does not report a related video's preview", async ({ videoSite, page }) => {
    await videoSite.serve('*', buildPage('<ytm-video-preview><video></video></ytm-video-preview>'));
    await videoSite.open(WATCH_PATH, { switches: { hideSuggested: false } });
    await parseInPage(page, buildPlayerResponse(VIDEO_ID, WATCH_PATH, 600));

    await playStream(page, 60);

    await waitForTimeUpdates(page, TIME_UPDATE_COUNT);
    await videoSite.expectFailures([]);
});

test('a report lasts until another video plays without an ad', async ({ videoSite, page }) => {
    await openPlayer(videoSite, 40);
    await playStream(page, 60, 'ad-showing');
    await waitForTimeUpdates(page, TIME_UPDATE_COUNT);
    await playStream(page, 40);
    await waitForTimeUpdates(page, TIME_UPDATE_COUNT);
    await videoSite.expectCheckHistory('ad-playback', 'leak', ['failed']);

    await videoSite.pushState(NEXT_VIDEO_PATH);

    await videoSite.expectCheckHistory('ad-playback', 'leak', ['failed', 'passed']);
});
