import { expect, test } from '@playwright/test';
import { startTestApi } from '../../dev/api/testApi';
import { startPreview, tapControl } from './preview';

const EMAIL = 'ana@example.com';
const SUBJECT = 'Stories still show';

let api;

test.beforeAll(async () => {
    api = await startTestApi();
});

test.afterAll(() => api?.stop());

test("a member's life cycle runs against the real server", async ({ page }) => {
    const voteButton = page.getByRole('checkbox').first();
    await startPreview(page, { api: api.baseUrl });
    await tapControl(page, 'Settings', 'tab');
    await tapControl(page, 'Roadmap');
    const initialVoteCount = Number(await voteButton.textContent());

    await test.step('a vote registers after sign-in with the mailed code', async () => {
        await voteButton.click();
        await page.getByLabel('E-mail address').fill(EMAIL);
        await tapControl(page, 'Send code');
        await expect(page.getByText('Check your e-mail')).toBeVisible();
        await page.getByRole('textbox', { name: 'Code' }).fill(api.findSignInCode(EMAIL));
        const voteResponse = page.waitForResponse(response => response.request().method() === 'PUT');
        await tapControl(page, 'Sign in');

        expect(await (await voteResponse).json()).toMatchObject({ voteCount: initialVoteCount + 1 });
        await expect(voteButton).toHaveText(String(initialVoteCount + 1));
        await tapControl(page, 'Back');
    });

    await test.step('a support request gets a staff reply', async () => {
        await tapControl(page, 'Support');
        await page.getByRole('textbox', { name: 'Subject' }).fill(SUBJECT);
        await page.getByRole('textbox', { name: 'Message' }).fill('The row is still there after a reload.');
        const createResponse = page.waitForResponse(response => response.status() === 201);
        await tapControl(page, 'Send');
        const thread = await (await createResponse).json();
        await api.runAdmin('threads', 'reply', thread.id, 'Please import the update.');
        await tapControl(page, SUBJECT);

        await expect(page.getByText('Please import the update.')).toBeVisible();
        await tapControl(page, 'Back');
        await tapControl(page, 'Back');
    });

    await test.step('a picture can be added and removed', async () => {
        await tapControl(page, 'Account');
        const fileChooser = page.waitForEvent('filechooser');
        await tapControl(page, 'Choose a picture');
        await (await fileChooser).setFiles('src/assets/app-icon.png');
        await expect(page.getByAltText('Your picture')).toBeVisible();

        await tapControl(page, 'Remove picture');
        await expect(page.getByAltText('Your picture')).toBeHidden();
    });

    await test.step('deleting the account removes the vote', async () => {
        await tapControl(page, 'Delete account');
        await page.getByLabel('Type DELETE to confirm').fill('DELETE');
        await tapControl(page, 'Delete my account');
        await expect(page.getByText('Your account has been deleted.')).toBeVisible();

        const { items } = await (await page.request.get(`${api.baseUrl}/roadmap`)).json();
        expect(items[0].voteCount).toBe(initialVoteCount);
    });
});
