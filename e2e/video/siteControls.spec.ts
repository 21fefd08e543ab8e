import type { Page } from '@playwright/test';
import { expectPlaying } from '../support/media';
import { expect, test } from '../support/site';
import { ALL_SWITCHES_OFF, buildPage, buildVideo, WATCH_PATH } from './markup';
import { appendHtml, scrollToEnd } from './pageActions';

const TOGGLE_HANDLER = "this.ariaPressed = this.ariaPressed !== 'true'";

function buildAutoplayToggle(isPressed: boolean, handler = TOGGLE_HANDLER) {
    return `<button class="ytwAutonavToggleButtonHost" aria-pressed="${isPressed}" data-click-count="0"
        onclick="this.dataset.clickCount++; ${handler}">Autoplay</button>`;
}

function buildDialog(href: string) {
    return `<div id="dialog-container"><yt-enforcement-message-view-model>Message <a href="${href}">Continue</a>
        <div class="enforcementMessageViewModelDismissButton">
            <button onclick="this.closest('#dialog-container').remove()">Close</button>
        </div></yt-enforcement-message-view-model></div>`;
}

async function expectFinalClickCount(page: Page, expectedCount: number) {
    await page.clock.runFor(20_000);
    await expect(page.getByRole('button')).toHaveAttribute('data-click-count', String(expectedCount));
}

test.beforeEach(async ({ videoSite }) => {
    await videoSite.serve('*', buildPage('<p style="height: 3000px">Comments</p>', buildVideo('video')));
});

test.describe('the autoplay toggle', () => {
    test.beforeEach(async ({ page }) => {
        await page.clock.install();
    });

    test('is turned off when it renders', async ({ videoSite, page }) => {
        await videoSite.open(WATCH_PATH);

        await appendHtml(page, '#player-container-id', buildAutoplayToggle(true));

        await expect(page.getByRole('button')).toHaveAttribute('aria-pressed', 'false');
    });

    test('is turned off when a tap renders it on a scrolled page', async ({ videoSite, page }) => {
        await videoSite.open(WATCH_PATH);
        await scrollToEnd(page);

        await page.mouse.click(100, 100);
        await appendHtml(page, 'body', buildAutoplayToggle(true));

        await expect(page.getByRole('button')).toHaveAttribute('aria-pressed', 'false');
    });

    test('is clicked once when the site updates it late', async ({ videoSite, page }) => {
        await videoSite.open(WATCH_PATH);

        await appendHtml(page, 'body', buildAutoplayToggle(true, `setTimeout(() => ${TOGGLE_HANDLER}, 500)`));

        await expectFinalClickCount(page, 1);
    });

    test('is clicked at most three times when it does not respond', async ({ videoSite, page }) => {
        await videoSite.open(WATCH_PATH);

        await appendHtml(page, 'body', buildAutoplayToggle(true, ''));

        await expectFinalClickCount(page, 3);
    });

    test('is left alone when it is already off', async ({ videoSite, page }) => {
        await videoSite.open(WATCH_PATH);

        await appendHtml(page, 'body', buildAutoplayToggle(false));

        await expectFinalClickCount(page, 0);
    });

    test('is left alone while hideSuggested is off', async ({ videoSite, page }) => {
        await videoSite.open(WATCH_PATH, { switches: { hideSuggested: false } });

        await appendHtml(page, 'body', buildAutoplayToggle(true));

        await expectFinalClickCount(page, 0);
    });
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
