import { buildDocument, expect, test } from '../support/site';
import { STORAGE_SCRIPTS } from '../support/storage';
import { IMAGE, openMain } from './fixtures/markup';

const MESSAGES_ONLY = { switches: { messagesOnly: true } };

test('a redirect does not trap Back', async ({ photoSite, page }) => {
    await openMain(photoSite, '/maya/', '');
    await photoSite.pushState('/explore/');
    await page.waitForURL('**/explore/search/');

    await page.goBack();

    await expect(page).toHaveURL(`${photoSite.origin}/maya/`);
});

test('a redirect to the current URL loads it', async ({ photoSite, page }) => {
    await openMain(photoSite, '/explore/search/', '<input>');

    await Promise.all([page.waitForEvent('load'), page.getByRole('link', { name: 'Explore' }).tap()]);

    await expect(page.getByRole('textbox')).toBeVisible();
});

for (const [action, script] of Object.entries(STORAGE_SCRIPTS)) {
    test(`a redirect happens after the site ${action} sessionStorage`, async ({ photoSite, page }) => {
        await openMain(photoSite, '/maya/', '');
        await page.evaluate(script);

        await photoSite.pushState('/explore/');

        await expect(page).toHaveURL(`${photoSite.origin}/explore/search/`);
    });
}

test('a load without a redirect leaves sessionStorage untouched', async ({ photoSite, page }) => {
    await openMain(photoSite, '/maya/', '');

    expect(await page.evaluate(() => sessionStorage.length)).toBe(0);
});

test.describe('when the site keeps undoing a redirect', () => {
    test('Explore shows its search field and no grid', async ({ photoSite, page }) => {
        const script = `<script>history.replaceState(null, '', '/explore/')</script>`;
        await photoSite.serve('*', buildDocument(`<input><a href="/p/1/">${IMAGE}</a>${script}`));

        await photoSite.open('/explore/search/');

        await expect(page.getByRole('textbox')).toBeVisible();
        await expect(page.locator('img')).toBeHidden();
    });

    const SCRIPTS = {
        keeps: '',
        ...STORAGE_SCRIPTS,
        'clears and fills': STORAGE_SCRIPTS.clears + STORAGE_SCRIPTS.fills,
    };

    for (const [name, script] of Object.entries(SCRIPTS)) {
        test(`Home is blocked on a site that ${name} sessionStorage`, async ({ photoSite }) => {
            await photoSite.serve('*', buildDocument(`<script>${script} history.replaceState(null, '', '/')</script>`));

            await photoSite.open('/direct/inbox/', MESSAGES_ONLY);

            await photoSite.expectState({ blockedBy: 'messagesOnly' });
        });
    }
});

test('with messages only, Back through three earlier visits never shows Home', async ({ photoSite, page }) => {
    await photoSite.serve('*', buildDocument('<h1>Page</h1>'));
    for (const visitIndex of [1, 2, 3]) {
        await page.goto(`${photoSite.origin}/?visit=${visitIndex}`);
    }
    await photoSite.open('/direct/inbox/', MESSAGES_ONLY);

    for (let pressIndex = 0; pressIndex < 3; pressIndex++) {
        await photoSite.readMessages('state');
        photoSite.messages.length = 0;
        await page.evaluate(() => history.back());
        await expect.poll(() => photoSite.getState()?.blockedBy ?? photoSite.getState()?.pageKind).toMatch(/^messages/);
    }

    await photoSite.expectState({ url: `${photoSite.origin}/?visit=1`, blockedBy: 'messagesOnly' });
    await expect(page.getByText('Page')).toBeHidden();
});
