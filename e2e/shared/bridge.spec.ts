import { buildPhoneScript } from '../../scripts/buildPhoneScript';
import { expectPlaybackPrevented, expectPlaying, MEDIA_URL } from '../support/media';
import { buildDocument, expect, test } from '../support/site';

test.beforeEach(async ({ photoSite }) => {
    await photoSite.serve(
        '*',
        buildDocument(`<video src="${MEDIA_URL}" autoplay loop></video>
            <button onclick="this.requestFullscreen()">Fullscreen</button>`),
    );
});

test('reports its state at start', async ({ photoSite }) => {
    await photoSite.open('/maya/');

    await photoSite.expectState({ url: `${photoSite.origin}/maya/`, blockedBy: null, failingSettingKeys: [] });
});

test('reports a History API change', async ({ photoSite }) => {
    await photoSite.open('/maya/');

    await photoSite.pushState('/noor/');

    await photoSite.expectState({ url: `${photoSite.origin}/noor/` });
});

test('answers reportState when nothing has changed', async ({ photoSite }) => {
    await photoSite.open('/maya/');
    await photoSite.expectState({ blockedBy: null });
    photoSite.messages.length = 0;

    await photoSite.sendCommand('reportState');

    await expect.poll(() => photoSite.messages).toHaveLength(1);
});

test('suspendMedia pauses a playing video', async ({ photoSite, page }) => {
    await photoSite.open('/maya/');
    await expectPlaying(page.locator('video'));

    await photoSite.sendCommand('suspendMedia');

    await expect(page.locator('video')).toHaveJSProperty('paused', true);
});

test('suspendMedia pauses a video that starts later', async ({ photoSite, page }) => {
    await photoSite.open('/maya/');

    await photoSite.sendCommand('suspendMedia');

    await expectPlaybackPrevented(page.locator('video'));
});

test('resumeMedia lets a video play again', async ({ photoSite, page }) => {
    await photoSite.open('/maya/');
    await photoSite.sendCommand('suspendMedia');

    await photoSite.sendCommand('resumeMedia');
    await page.locator('video').evaluate((video: HTMLVideoElement) => video.play());

    await expectPlaying(page.locator('video'));
});

test('exitFullscreen leaves fullscreen', async ({ photoSite, page }) => {
    await photoSite.open('/maya/');
    await page.getByRole('button').click();
    await photoSite.expectState({ isFullscreen: true });

    await photoSite.sendCommand('exitFullscreen');

    await photoSite.expectState({ isFullscreen: false });
});

test('a second injection installs nothing', async ({ photoSite, page }) => {
    await photoSite.open('/maya/');
    const sheetCount = await page.evaluate(() => document.adoptedStyleSheets.length);

    await page.evaluate(buildPhoneScript('photo'));

    expect(await page.evaluate(() => document.adoptedStyleSheets.length)).toBe(sheetCount);
});

test('does nothing on another origin', async ({ photoSite, page }) => {
    await photoSite.load('/maya/');

    await page.evaluate(buildPhoneScript('video'));

    expect(await page.evaluate(() => document.adoptedStyleSheets.length)).toBe(0);
});
