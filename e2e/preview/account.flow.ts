import { expect } from '@playwright/test';
import { enterCode, getField, loseNextResponse, requestCode, restartAtSetting, signIn, test } from './member';
import { tapControl } from './preview';

async function deleteAccount(page) {
    await tapControl(page, 'Delete account');
    await getField(page, 'Type DELETE to confirm').fill('DELETE');
    await tapControl(page, 'Delete my account');
}

test.beforeEach(({ page }) => tapControl(page, 'Account'));

test('a mailed code signs in after a restart', async ({ page, api }) => {
    const email = await requestCode(page);
    await restartAtSetting(page, 'Account');
    await enterCode(page, api, email);

    await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test('the session lasts across a reload', async ({ page, api }) => {
    await signIn(page, api);
    await restartAtSetting(page, 'Account');

    await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('a picture can be added and removed', async ({ page, api }) => {
    await signIn(page, api);
    const fileChooser = page.waitForEvent('filechooser');
    await tapControl(page, 'Choose a picture');
    await (await fileChooser).setFiles('src/assets/app-icon.png');
    await expect(page.getByAltText('Your picture')).toBeVisible();

    await tapControl(page, 'Remove picture');

    await expect(page.getByAltText('Your picture')).toBeHidden();
});

test('a long name without spaces wraps', async ({ page, api }) => {
    const name = 'W'.repeat(50);
    await signIn(page, api);
    await getField(page, 'Name').fill(name);
    await tapControl(page, 'Save name');

    await expect(page.getByText(name)).toBeInViewport({ ratio: 1 });
});

test('a deletion whose response is lost is reported as probable', async ({ page, api }) => {
    await signIn(page, api);
    await loseNextResponse(page, 'DELETE', `${api.baseUrl}/me`);
    await deleteAccount(page);

    await expect(page.getByText('Your account was most likely deleted')).toBeVisible();
});

test('a deletion is confirmed', async ({ page, api }) => {
    const sendAsMember = await signIn(page, api);
    await deleteAccount(page);

    await expect(page.getByText('Your account has been deleted.')).toBeVisible();
    expect(await sendAsMember('GET', '/me')).toMatchObject({ code: 'unauthorized' });
});

test('Clear local data revokes the session', async ({ page, api }) => {
    const sendAsMember = await signIn(page, api);
    await tapControl(page, 'Back');
    await tapControl(page, 'Clear local data');
    await tapControl(page, 'Clear data');

    await expect.poll(() => sendAsMember('GET', '/me')).toMatchObject({ code: 'unauthorized' });
});
