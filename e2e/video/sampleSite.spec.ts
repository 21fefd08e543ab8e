import { createAssetHandler } from '../../dev/sites/shared/assets';
import { handleVideoRequest } from '../../dev/sites/video/handleRequest';
import { expect, test } from '../support/site';

const PATHS = ['/', '/results?search_query=bread', '/feed/subscriptions', '/feed/you', '/watch?v=sample00001'];

test("the preview's sample site raises no banner", async ({ videoSite, page }) => {
    const findAsset = createAssetHandler({ site: 'dev/sites/video/client/main.tsx' });
    await page.route(`${videoSite.origin}/**`, route => {
        const url = new URL(route.request().url());
        return route.fulfill(findAsset(url) ?? handleVideoRequest({ url, body: route.request().postData() ?? '' }));
    });
    await videoSite.serve('/assets/frame.js', '');
    await page.clock.install();
    await videoSite.open('/');

    for (const path of PATHS) {
        await videoSite.load(path);
        await expect(page.locator('.page-container img:visible').first()).toBeVisible();
        await videoSite.runChecks();
    }

    await videoSite.expectFailures([]);
});
