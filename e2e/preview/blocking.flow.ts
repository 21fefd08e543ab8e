import { expect, test } from '@playwright/test';
import { startPreview, tapControl } from './preview';

test.use({ viewport: { width: 360, height: 640 } });

async function openBlocking(page, query) {
    await startPreview(page, query);
    await tapControl(page, 'Settings', 'tab');
    await tapControl(page, 'Blocking');
}

test('a return to the scrolled disclosure shows that the service is still off', async ({ page }) => {
    await openBlocking(page);
    await tapControl(page, 'Always', 'radio');
    await page.getByText('In Android’s settings, choose').scrollIntoViewIfNeeded();
    await tapControl(page, 'I agree, open settings');
    await tapControl(page, 'Return to Plainfeed');

    await expect(page.getByText('The service is still off')).toBeInViewport({ ratio: 1 });
});

test('the reason for a refused schedule is in view', async ({ page }) => {
    await openBlocking(page);
    await tapControl(page, 'Add a schedule');
    await tapControl(page, 'Save');

    await expect(page.getByText('Not saved. Choose at least one app or tab.')).toBeInViewport({ ratio: 1 });
});
