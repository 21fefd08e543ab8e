import { expect, type Site, test } from '../support/site';
import { VIDEO_ID, WATCH_PATH } from '../video/markup';
import { pauseAt, PLAYER_PAGE, playStream } from '../video/player';

async function openPausedVideo(site: Site, path: string) {
    await site.serve('*', PLAYER_PAGE);
    await site.open(path, { switches: { hideAds: false } });
    await playStream(site.page, 60);
    await pauseAt(site.page, 42.7);
}

async function reloadPage(site: Site) {
    await Promise.all([site.page.waitForEvent('load'), site.sendCommand('reloadPage')]);
}

async function expectSharedPath(site: Site, expectedPath: string) {
    await site.sendCommand('sharePage');
    await expect.poll(() => site.readMessages('share')).toEqual([{ type: 'share', url: site.origin + expectedPath }]);
}

test('reloadPage continues a video at its playback time', async ({ videoSite, page }) => {
    await openPausedVideo(videoSite, `${WATCH_PATH}&t=5s`);

    await reloadPage(videoSite);

    await expect(page).toHaveURL(`${videoSite.origin}${WATCH_PATH}&t=42`);
});

test('reloadPage adds no history entry', async ({ videoSite, page }) => {
    await openPausedVideo(videoSite, WATCH_PATH);
    const entryCount = await page.evaluate('history.length');

    await reloadPage(videoSite);

    expect(await page.evaluate('history.length')).toBe(entryCount);
});

test('reloadPage reloads a URL with a hash', async ({ videoSite, page }) => {
    await openPausedVideo(videoSite, '/#menu');

    await reloadPage(videoSite);

    await expect(page).toHaveURL(`${videoSite.origin}/#menu`);
});

test('sharePage posts a video at its playback time', async ({ videoSite }) => {
    await openPausedVideo(videoSite, WATCH_PATH);

    await expectSharedPath(videoSite, `${WATCH_PATH}&t=42`);
});

test('sharePage posts a recorded stream at its playback time', async ({ videoSite }) => {
    await openPausedVideo(videoSite, `/live/${VIDEO_ID}`);

    await expectSharedPath(videoSite, `/live/${VIDEO_ID}?t=42`);
});

test('sharePage posts a video that has ended without a time', async ({ videoSite, page }) => {
    await openPausedVideo(videoSite, `${WATCH_PATH}&t=5`);
    await pauseAt(page, 60);

    await expectSharedPath(videoSite, WATCH_PATH);
});

test('sharePage keeps the linked time of a video that has not started', async ({ videoSite }) => {
    await videoSite.serve('*', PLAYER_PAGE);
    await videoSite.open(`${WATCH_PATH}&t=5`);

    await expectSharedPath(videoSite, `${WATCH_PATH}&t=5`);
});

test("sharePage during an ad posts the video's time", async ({ videoSite, page }) => {
    await openPausedVideo(videoSite, WATCH_PATH);
    await playStream(page, 30, 'ad-showing');
    await pauseAt(page, 9);

    await expectSharedPath(videoSite, `${WATCH_PATH}&t=42`);
});

test('sharePage adds no time to another page with a video', async ({ photoSite }) => {
    await openPausedVideo(photoSite, '/maya/');

    await expectSharedPath(photoSite, '/maya/');
});
