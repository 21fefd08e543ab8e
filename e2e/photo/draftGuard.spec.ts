import { expect, test } from '../support/site';
import { CHAT_PATH, openRoutedChat } from './fixtures/chat';

const PUSH_TWICE_SCRIPT = `history.pushState(null, '', '/reel/sent/');
    history.pushState(null, '', '/reel/sent/');
    if (location.pathname !== '${CHAT_PATH}') render();`;

test.describe('in a chat with a draft', () => {
    const CHAT = `<p><a href="/reel/sent/">Link</a></p>
        <p><button onclick="${PUSH_TWICE_SCRIPT}">Button</button></p>
        <p><button onclick="location.assign('/reel/sent/')">New document</button></p>
        <p><button onclick="history.pushState(null, '', '/reel/sent/'); app.innerHTML = 'Reel'">Render</button></p>
        <p><a href="/maya/">Profile</a></p>
        <div role="textbox" contenteditable="true"></div>`;

    test.beforeEach(async ({ photoSite, page }) => {
        await openRoutedChat(photoSite, { [CHAT_PATH]: CHAT });
        await page.getByRole('textbox').fill('See you at');
    });

    for (const name of ['Link', 'Button', 'New document']) {
        test(`a reel behind "${name}" opens in the single-video viewer`, async ({ photoSite, page }) => {
            await page.getByText(name, { exact: true }).tap();

            expect(await photoSite.readMessages('openSingleVideo')).toMatchObject([
                { url: `${photoSite.origin}/reel/sent/` },
            ]);
            await expect(page.getByRole('textbox')).toHaveText('See you at');
        });
    }

    test('the chat returns when the site renders the reel although its URL was refused', async ({ page }) => {
        await page.getByText('Render').tap();

        await expect(page.getByRole('textbox')).toBeVisible();
    });

    test('a profile opens in the tab', async ({ photoSite, page }) => {
        await page.getByText('Profile').tap();

        await expect(page).toHaveURL(`${photoSite.origin}/maya/`);
    });

    test('a reel opens in the tab once the draft is deleted', async ({ photoSite, page }) => {
        await page.getByRole('textbox').clear();

        await page.getByText('Link').tap();

        await expect(page).toHaveURL(`${photoSite.origin}/reel/sent/`);
    });
});
