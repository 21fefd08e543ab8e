import { buildDocument, expect, type Site, test } from '../support/site';

/** Runs `navigator.share` and writes the result into the document's title. */
function buildShareScript(data: string) {
    return `navigator.share(${data}).then(() => 'shared', error => error.name).then(text => (document.title = text))`;
}

async function tapShareButton(site: Site, data: string) {
    await site.serve('*', buildDocument(`<button onclick="${buildShareScript(data)}">Share</button>`));
    await site.open('/');
    await site.page.getByRole('button').tap();
}

const SHARED_URLS = {
    "{ url: '/p/abc/' }": 'https://www.instagram.com/p/abc/',
    "{ text: 'Look: https://youtu.be/abc' }": 'https://youtu.be/abc',
};

for (const [data, url] of Object.entries(SHARED_URLS)) {
    test(`a tap shares ${data}`, async ({ photoSite, page }) => {
        await tapShareButton(photoSite, data);

        await expect(page).toHaveTitle('shared');
        expect(await page.evaluate(`navigator.canShare(${data})`)).toBe(true);
        expect(await photoSite.readMessages('share')).toEqual([{ type: 'share', url }]);
    });
}

for (const data of [
    "{ text: 'No link' }",
    "{ url: 'intent://x' }",
    "{ url: 'https://' }",
    "{ url: '/'.padEnd(20000, 'a') }",
    "{ url: '/', files: [new File([], 'a.jpg')] }",
]) {
    test(`${data} cannot be shared`, async ({ photoSite, page }) => {
        await tapShareButton(photoSite, data);

        await expect(page).toHaveTitle('TypeError');
        expect(await page.evaluate(`navigator.canShare(${data})`)).toBe(false);
    });
}

test('nothing is shared without a user activation', async ({ photoSite, page }) => {
    // Playwright evaluates with a user activation, which would otherwise last into the script.
    const deactivation = "Object.defineProperty(navigator.userActivation, 'isActive', { value: false });";
    await photoSite.serve('*', buildDocument(`<script>${deactivation}${buildShareScript("{ url: '/' }")}</script>`));

    await photoSite.open('/');

    await expect(page).toHaveTitle('NotAllowedError');
    expect(await photoSite.readMessages('share')).toEqual([]);
});
