import { expectPlaying } from '../support/media';
import { expect, test } from '../support/site';
import { ALL_SWITCHES_OFF, buildPage, buildVideo, WATCH_PATH } from './markup';
import { appendHtml, scrollToEnd } from './pageActions';

function buildDialog(href: string) {
    return `<div id="dialog-container"><yt-enforcement-message-view-model>Message <a href="${href}">Continue</a>
        <div class="enforcementMessageViewModelDismissButton">
            <button onclick="this.closest('#dialog-container').remove()">Close</button>
        </div></yt-enforcement-message-view-model></div>`;
}

function buildSheet(imageName: string) {
    return `<div id="sheet" class="ytm-bottom-sheet-overlay-renderer-container">
        <div style="background-image: url(https://m.youtube.com/static/${imageName}.png)">
            <ytm-button-renderer class="icon-close"><button onclick="sheet.remove()">Close</button></ytm-button-renderer>
        </div></div>`;
}

test.beforeEach(async ({ videoSite }) => {
    await videoSite.serve('*', buildPage('<p style="height: 3000px">Comments</p>', buildVideo('video')));
});

test.describe('the Open App dialog', () => {
    test('is closed with its own button, with every switch off', async ({ videoSite, page }) => {
        await videoSite.open(WATCH_PATH, { switches: ALL_SWITCHES_OFF });

        await appendHtml(page, 'body', buildDialog('intent://m.youtube.com/#Intent;end'));

        await expect(page.locator('#dialog-container')).toHaveCount(0);
    });

    test('is closed when it pauses the video on a scrolled page', async ({ videoSite, page }) => {
        await videoSite.open(WATCH_PATH);
        await expectPlaying(page.getByTestId('video'));
        await scrollToEnd(page);

        await page.getByTestId('video').evaluate((video: HTMLVideoElement) => video.pause());
        await appendHtml(page, 'body', buildDialog('vnd.youtube://m.youtube.com/'));

        await expect(page.locator('#dialog-container')).toHaveCount(0);
    });

    test('is told apart from another message in the same dialog', async ({ videoSite, page }) => {
        await videoSite.open(WATCH_PATH);

        await appendHtml(page, 'body', buildDialog('/premium'));

        await expect(page.locator('#dialog-container')).toBeVisible();
    });
});

test('the Open App sheet is closed', async ({ videoSite, page }) => {
    await videoSite.open(WATCH_PATH);

    await appendHtml(page, 'body', buildSheet('open-app'));

    await expect(page.locator('#sheet')).toHaveCount(0);
});

test.describe('on a scrolled page, the Open App sheet is closed', () => {
    test.beforeEach(async ({ videoSite, page }) => {
        await videoSite.open(WATCH_PATH);
        await scrollToEnd(page);
    });

    test('when it is a child of body', async ({ page }) => {
        await appendHtml(page, 'body', buildSheet('open-app'));

        await expect(page.locator('#sheet')).toHaveCount(0);
    });

    test('when it locks the page', async ({ page }) => {
        await appendHtml(page, 'ytm-app', buildSheet('open-app'));
        await page.evaluate(() => document.body.setAttribute('modal-open-body', ''));

        await expect(page.locator('#sheet')).toHaveCount(0);
    });
});

test('a sheet with another image stays open', async ({ videoSite, page }) => {
    await videoSite.open(WATCH_PATH);

    await appendHtml(page, 'body', buildSheet('share'));

    await expect(page.locator('#sheet')).toBeVisible();
});

test.describe('isAdBlockerDialogOpen', () => {
    for (const closeScript of ['remove()', 'hidden = true']) {
        test(`holds until the site closes the dialog with ${closeScript}`, async ({ videoSite, page }) => {
            await videoSite.open(WATCH_PATH);
            await appendHtml(page, 'ytm-app', buildDialog('/premium'));
            await videoSite.expectState({ isAdBlockerDialogOpen: true });

            await page.evaluate(`document.querySelector('#dialog-container').${closeScript}`);

            await videoSite.expectState({ isAdBlockerDialogOpen: false });
        });
    }

    test('stays false for an Open App dialog that does not close', async ({ videoSite, page }) => {
        await videoSite.open(WATCH_PATH);

        await appendHtml(page, 'ytm-app', buildDialog('intent://m.youtube.com/').replace('.remove()', ''));

        await videoSite.expectState({ isAdBlockerDialogOpen: false });
    });
});
