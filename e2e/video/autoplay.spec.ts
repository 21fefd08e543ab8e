import type { Page } from '@playwright/test';
import { buildPhoneScript } from '../../scripts/buildPhoneScript';
import { expectPlaybackPrevented, expectPlaying } from '../support/media';
import { expect, type Site, test } from '../support/site';
import { buildPage, buildVideo, NEXT_VIDEO_PATH, WATCH_PATH } from './markup';
import { appendHtml, scrollToEnd } from './pageActions';
import { PLAYER_PAGE, playStream, playToEnd } from './player';

const TOGGLE_HANDLER = "this.ariaPressed = this.ariaPressed !== 'true'";

function buildAutoplayToggle(isPressed: boolean, handler = TOGGLE_HANDLER) {
    return `<button class="ytwAutonavToggleButtonHost" aria-pressed="${isPressed}" data-click-count="0"
        onclick="this.dataset.clickCount++; ${handler}">Autoplay</button>`;
}

/** Loads a new document and injects the script with `hideSuggested`, as the app does after a change of switch. */
async function loadWatchPage(
    site: Site,
    { hideSuggested, isToggleOn }: { hideSuggested: boolean; isToggleOn: boolean },
) {
    await site.load(WATCH_PATH);
    await site.page.evaluate(buildPhoneScript('video', { switches: { hideSuggested } }));
    await appendHtml(site.page, '#player-container-id', buildAutoplayToggle(isToggleOn));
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

    for (const wasOn of [true, false]) {
        test(`is ${wasOn ? 'on' : 'off'} as before when hideSuggested is turned off`, async ({ videoSite, page }) => {
            await loadWatchPage(videoSite, { hideSuggested: true, isToggleOn: wasOn });

            await loadWatchPage(videoSite, { hideSuggested: false, isToggleOn: false });

            await expectFinalClickCount(page, wasOn ? 1 : 0);
        });
    }

    test('stays off when the user turns it off after it was restored', async ({ videoSite, page }) => {
        await loadWatchPage(videoSite, { hideSuggested: true, isToggleOn: true });
        await loadWatchPage(videoSite, { hideSuggested: false, isToggleOn: false });

        await page.getByRole('button').tap();

        await page.clock.runFor(20_000);
        await expect(page.getByRole('button')).toHaveAttribute('aria-pressed', 'false');
    });
});

test.describe('after a video has ended', () => {
    test.beforeEach(async ({ videoSite, page }) => {
        await videoSite.serve('*', PLAYER_PAGE);
        await videoSite.open(WATCH_PATH);
        await playStream(page, 30);
        await playToEnd(page);
    });

    for (const query of ['', '&list=RDnextVideo01&start_radio=1']) {
        test(`the site cannot play ${NEXT_VIDEO_PATH}${query}`, async ({ videoSite, page }) => {
            await videoSite.pushState(NEXT_VIDEO_PATH + query);

            await expectPlaybackPrevented(page.locator('video'));
        });
    }

    test('a finite playlist advances', async ({ videoSite, page }) => {
        await videoSite.pushState(`${NEXT_VIDEO_PATH}&list=PL1`);
        await playStream(page, 30);

        await expectPlaying(page.locator('video'));
    });

    test('a video that the user taps plays', async ({ videoSite, page }) => {
        await page.touchscreen.tap(100, 100);

        await videoSite.pushState(NEXT_VIDEO_PATH);
        await playStream(page, 30);

        await expectPlaying(page.locator('video'));
    });
});

test('after Back from a video that has ended, the earlier one plays when the site edits its URL', async ({
    videoSite,
    page,
}) => {
    await videoSite.serve('*', PLAYER_PAGE);
    await videoSite.open(`${WATCH_PATH}&si=1`);
    await videoSite.pushState(NEXT_VIDEO_PATH);
    await playStream(page, 30);
    await playToEnd(page);

    await page.goBack();
    await page.evaluate(path => history.replaceState(null, '', path), WATCH_PATH);
    await playStream(page, 30);

    await expectPlaying(page.locator('video'));
});
