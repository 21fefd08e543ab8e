import { expect, test } from '../support/site';
import { buildPage } from './markup';
import { appendHtml } from './pageActions';

const TOP_BAR = `<input id="field" name="search_query" hidden>
    <button class="topbar-button-search-button" data-click-count="0"
        onclick="this.dataset.clickCount++; field.hidden = false; field.focus()">Search</button>`;

test.beforeEach(async ({ videoSite, page }) => {
    await page.clock.install();
    await videoSite.serve('*', buildPage(TOP_BAR));
});

test('/#searching opens the field of a top bar that renders late', async ({ videoSite, page }) => {
    await videoSite.serve('*', buildPage(''));
    await videoSite.open('/#searching');

    await appendHtml(page, 'ytm-app', TOP_BAR);

    await expect(page.getByRole('textbox')).toBeFocused();
});

test('/#searching clicks nothing when the site opens the field itself', async ({ videoSite, page }) => {
    await videoSite.serve('*', buildPage(`<header data-mode="searching">${TOP_BAR}</header>`));

    await videoSite.open('/#searching');

    await page.clock.runFor(10_000);
    await expect(page.getByRole('button')).toHaveAttribute('data-click-count', '0');
});

test('the field stays closed after the user has left it', async ({ videoSite, page }) => {
    await videoSite.open('/#searching');

    await page.mouse.click(200, 500);

    await page.clock.runFor(10_000);
    await expect(page.getByRole('button')).toHaveAttribute('data-click-count', '1');
});

test('Subscriptions only blocks /#searching and leaves its field closed', async ({ videoSite, page }) => {
    await videoSite.open('/#searching', { switches: { messagesOnly: true } });

    await videoSite.expectState({ blockedBy: 'messagesOnly' });
    await expect(page.locator('#field')).toHaveJSProperty('hidden', true);
});
