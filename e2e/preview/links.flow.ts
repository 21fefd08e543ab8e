import { expect, test } from '@playwright/test';
import { FOLLOWED_REELS } from '../../dev/sites/photo/content';
import { SHORTS } from '../../dev/sites/video/content';
import { getSiteFrame, startPreview, tapControl } from './preview';

async function shareText(page, text) {
    // The button that opens this dialog is hidden at a phone's width.
    await page.locator('#device').evaluate(dialog => dialog.showModal());
    await page.getByLabel('Copied or shared text').fill(text);
    await tapControl(page, 'Share the text with Plainfeed');
}

function getPlayingVideo(page) {
    return getSiteFrame(page, 'viewer').locator('video').first();
}

test('a shared reel plays during a schedule', async ({ page }) => {
    await startPreview(page, { tabRestriction: 'schedule' });
    await shareText(page, `look 😂 https://www.instagram.com/reel/${FOLLOWED_REELS[0].code}/?igsh=x.`);

    await expect(getPlayingVideo(page)).toHaveJSProperty('paused', false);
});

test('a youtu.be link to a Short plays in the viewer during a schedule', async ({ page }) => {
    await startPreview(page, { tabRestriction: 'schedule' });
    await shareText(page, `youtu.be/${SHORTS[0].videoId}`);

    await expect(getPlayingVideo(page)).toHaveJSProperty('paused', false);
});

test('a shared link to the Reels feed is hidden by the filters', async ({ page }) => {
    await startPreview(page);
    await shareText(page, 'https://www.instagram.com/reels/');

    await expect(page.getByText('Hidden by your filters')).toBeVisible();
});
