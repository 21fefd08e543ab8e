import { expectPlaybackPrevented, expectPlaying } from '../support/media';
import { expect, type Site, test } from '../support/site';
import { buildVideo, WATCH_PATH } from '../video/markup';
import { appendHtml } from '../video/pageActions';
import { pauseAt, PLAYER_PAGE, playStream, playToEnd } from '../video/player';

const VIDEO_SECONDS = 60;
const AD_SECONDS = 40;

async function expectFinishedCount(site: Site, expectedCount: number) {
    await expect.poll(() => site.readMessages('playbackFinished')).toHaveLength(expectedCount);
}

test.beforeEach(async ({ videoSite, page }) => {
    await videoSite.serve('*', PLAYER_PAGE);
    await videoSite.open(`${WATCH_PATH}&list=PL1`, { switches: { hideAds: false } });
    await playStream(page, VIDEO_SECONDS);
});

test.describe('resumePlayback', () => {
    test('restarts the video after a repeated suspendMedia', async ({ videoSite, page }) => {
        await videoSite.sendCommand('suspendMedia');
        await videoSite.sendCommand('suspendMedia');

        await videoSite.sendCommand('resumePlayback');

        await expectPlaying(page.locator('video'));
    });

    test('starts a video that the site tried to play during the suspension', async ({ videoSite, page }) => {
        await pauseAt(page, 0);
        await videoSite.sendCommand('suspendMedia');
        await expectPlaybackPrevented(page.locator('video'));

        await videoSite.sendCommand('resumePlayback');

        await expectPlaying(page.locator('video'));
    });

    test('leaves a video that the user paused', async ({ videoSite, page }) => {
        await pauseAt(page, 5);
        await videoSite.sendCommand('suspendMedia');

        await videoSite.sendCommand('resumePlayback');

        await expect(page.locator('video')).toHaveJSProperty('paused', true);
    });

    test('leaves the video of an earlier page', async ({ videoSite, page }) => {
        await videoSite.sendCommand('suspendMedia');
        await videoSite.pushState('/');

        await videoSite.sendCommand('resumePlayback');

        await expect(page.locator('video')).toHaveJSProperty('paused', true);
    });
});

test.describe('stopAfterCurrentVideo finishes at once', () => {
    test('when the video is paused', async ({ videoSite, page }) => {
        await pauseAt(page, 5);

        await videoSite.sendCommand('stopAfterCurrentVideo');

        await expectFinishedCount(videoSite, 1);
    });

    test('when the video is a preview on Home', async ({ videoSite, page }) => {
        await videoSite.pushState('/');

        await videoSite.sendCommand('stopAfterCurrentVideo');

        await expectFinishedCount(videoSite, 1);
        await expect(page.locator('video')).toHaveJSProperty('paused', true);
    });
});

test('stopAfterCurrentVideo during an ad lets the video after it play', async ({ videoSite, page }) => {
    await playStream(page, AD_SECONDS, 'ad-showing');
    await videoSite.sendCommand('stopAfterCurrentVideo');

    await playToEnd(page);
    await playStream(page, VIDEO_SECONDS);

    await expectPlaying(page.locator('video'));
    await expectFinishedCount(videoSite, 0);
});

test.describe('after stopAfterCurrentVideo', () => {
    test.beforeEach(({ videoSite }) => videoSite.sendCommand('stopAfterCurrentVideo'));

    test("a fullscreen playlist's next video does not start", async ({ videoSite, page }) => {
        await page.locator('#movie_player').evaluate(player => player.requestFullscreen());

        await playToEnd(page);
        await playStream(page, VIDEO_SECONDS);

        await expect(page.locator('video')).toHaveJSProperty('paused', true);
        await expectFinishedCount(videoSite, 1);
    });

    test('the video continues after an ad', async ({ videoSite, page }) => {
        await playStream(page, AD_SECONDS, 'ad-showing');
        await playToEnd(page);

        await playStream(page, VIDEO_SECONDS);

        await expectPlaying(page.locator('video'));
        await expectFinishedCount(videoSite, 0);
    });

    test('the video continues when a menu changes the hash', async ({ videoSite, page }) => {
        await videoSite.pushState('#menu');

        await expectPlaying(page.locator('video'));
        await expectFinishedCount(videoSite, 0);
    });

    test("another video's URL finishes playback", async ({ videoSite, page }) => {
        await videoSite.pushState('/watch?v=nextVideo01&list=PL1');

        await expectFinishedCount(videoSite, 1);
        await expectPlaybackPrevented(page.locator('video'));
    });

    test("another video's stream at the same URL finishes playback", async ({ videoSite, page }) => {
        await playStream(page, VIDEO_SECONDS + 10);

        await expectFinishedCount(videoSite, 1);
        await expect(page.locator('video')).toHaveJSProperty('paused', true);
    });

    test('a second video element cannot play', async ({ page }) => {
        await appendHtml(page, 'ytm-app', buildVideo('preview', 'loop'));

        await expectPlaybackPrevented(page.getByTestId('preview'));
    });

    test('repeating the command during a pause changes nothing', async ({ videoSite, page }) => {
        await pauseAt(page, 5);

        await videoSite.sendCommand('stopAfterCurrentVideo');

        await expectFinishedCount(videoSite, 0);
    });

    for (const command of ['resumeMedia', 'resumePlayback'] as const) {
        test(`${command} keeps the restriction`, async ({ videoSite, page }) => {
            await playToEnd(page);

            await videoSite.sendCommand(command);

            await expectPlaybackPrevented(page.locator('video'));
        });
    }

    test('allowNextVideo ends the restriction', async ({ videoSite, page }) => {
        await playToEnd(page);

        await videoSite.sendCommand('allowNextVideo');
        await playStream(page, VIDEO_SECONDS + 10);

        await expectPlaying(page.locator('video'));
    });
});
