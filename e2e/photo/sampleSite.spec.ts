import { USERS } from '../../dev/sites/photo/content';
import { handlePhotoRequest } from '../../dev/sites/photo/handleRequest';
import { createAssetHandler } from '../../dev/sites/shared/assets';
import { expect, test } from '../support/site';

const PATHS = [
    '/',
    '/?variant=following',
    '/explore/search/',
    '/notifications/',
    `/${USERS.maya.username}/`,
    `/stories/${USERS.maya.username}/1/`,
    '/direct/inbox/',
];
const SWITCHES = { 'the defaults': {}, 'stories and the feed hidden': { hideStories: true, hideHomeFeed: true } };

const findAsset = createAssetHandler({ site: 'dev/sites/photo/client/main.tsx', frame: 'dev/webview/frame/main.ts' });

test.beforeEach(async ({ photoSite, page }) => {
    await page.clock.install();
    await page.route(`${photoSite.origin}/**`, route => {
        const url = new URL(route.request().url());
        return route.fulfill(findAsset(url) ?? handlePhotoRequest({ url, body: route.request().postData() ?? '' }));
    });
});

for (const [name, switches] of Object.entries(SWITCHES)) {
    test(`with ${name}, no page of the preview's site fails a check`, async ({ photoSite, page }) => {
        test.slow();
        await photoSite.open('/direct/t/101/', { switches });

        for (const path of PATHS) {
            await photoSite.load(path);
            await page.getByRole('link').first().waitFor();
            await photoSite.runChecks();
        }

        await photoSite.expectFailures([]);
    });
}

test("Jonas's reel leaves a draft in his chat", async ({ photoSite, page }) => {
    await photoSite.open('/direct/t/102/');
    await page.getByRole('textbox').fill('See you at');

    await page.locator('.shared-reel').tap();

    expect(await photoSite.readMessages('openSingleVideo')).toHaveLength(1);
    await expect(page.getByRole('textbox')).toHaveText('See you at');
});
