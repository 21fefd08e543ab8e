import { expect, test } from '@playwright/test';
import { swipeUp } from '../support/touch';
import { getSiteFrame, startPreview, tapControl } from './preview';

async function openChat(page, contactName) {
    const site = getSiteFrame(page, 'photo');
    await site.getByRole('link', { name: 'Messages' }).click();
    await site.getByRole('button', { name: contactName }).click();
    return site;
}

test.beforeEach(({ page }) => startPreview(page));

test('acceptance check 1: a fresh install shows posts and Messages, and no reels', async ({ page }) => {
    const site = getSiteFrame(page, 'photo');

    await expect(site.getByRole('article').first()).toBeVisible();
    await expect(site.getByRole('link', { name: 'Messages' })).toBeVisible();
    await expect(site.locator('a[href="/reels/"]:visible, video:visible')).toHaveCount(0);
});

test('switching a filter off in the sheet brings its content back', async ({ page }) => {
    await tapControl(page, 'Open filters');
    await tapControl(page, 'Hide Reels', 'switch');
    await tapControl(page, 'Close');

    await expect(getSiteFrame(page, 'photo').locator('a[href="/reels/"]')).toBeVisible();
});

for (const [opening, contactName] of [
    ['an overlay', 'Maya'],
    ['a navigation', 'Jonas'],
]) {
    test(`acceptance check 3: a swipe returns from a reel that opened as ${opening}`, async ({ page }) => {
        const site = await openChat(page, contactName);
        await site.getByRole('button', { name: 'Clip' }).click();
        await expect(page.getByRole('button', { name: 'Back to chat' })).toBeVisible();

        await swipeUp(page);

        await expect(page.getByRole('tab', { name: 'Photo' })).toBeVisible();
        await expect(site.getByRole('heading', { name: contactName })).toBeVisible();
        await expect(site.locator('video:visible')).toHaveCount(0);
    });
}

test('a swipe returns from a Short to the chat that linked it', async ({ page }) => {
    const site = await openChat(page, 'Theo');
    await site.getByRole('link', { name: 'youtube.com/shorts' }).click();
    await expect(getSiteFrame(page, 'viewer').locator('video').first()).toHaveJSProperty('paused', false);

    await swipeUp(page);

    await expect(page.getByRole('tab', { name: 'Photo' })).toBeVisible();
    await expect(site.getByRole('heading', { name: 'Theo' })).toBeVisible();
});

test.describe('a draft in a chat', () => {
    const DRAFT_TEXT = 'Half a message';

    test.beforeEach(async ({ page }) => {
        const site = await openChat(page, 'Jonas');
        await site.getByRole('textbox').pressSequentially(DRAFT_TEXT);
    });

    test('outlasts a reel that opens as its own page', async ({ page }) => {
        const site = getSiteFrame(page, 'photo');
        await site.getByRole('button', { name: 'Clip' }).click();
        await expect(getSiteFrame(page, 'viewer').locator('video').first()).toBeVisible();
        await tapControl(page, 'Back to chat');

        await expect(site.getByRole('textbox')).toHaveText(DRAFT_TEXT);
    });

    test('delays a changed switch until the chat is left', async ({ page }) => {
        await tapControl(page, 'Open filters');
        await tapControl(page, 'Hide Reels', 'switch');
        await tapControl(page, 'Close');
        await expect(page.getByText('Your filters change once')).toBeVisible();
        const documentRequest = page.waitForRequest(request => request.isNavigationRequest());

        await getSiteFrame(page, 'photo').getByLabel('Back').click();

        expect((await documentRequest).url()).toContain('/direct/inbox/');
    });
});
