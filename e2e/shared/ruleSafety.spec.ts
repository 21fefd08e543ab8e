import { BUILT_IN_RULES } from '../../src/filters/builtInRules';
import { AD_NODE, createFeedResponse, createPostNode, parseInPage } from '../photo/fixtures/feed';
import { buildAd, buildPost, getVisiblePostIds, openMain } from '../photo/fixtures/markup';
import { expect, test } from '../support/site';

const RULES = BUILT_IN_RULES.photo;
const SIGN_IN_FORM = '<form id="login"><input type="password"><button>Log in</button></form>';

const MALFORMED_SELECTORS = [
    'p{color:red}',
    'p{} body{background:url(/leak)} b',
    'p{background:url(/leak);x:',
    '@import url(/leak);p',
    '@media all',
    'p[title="',
    'p:is(',
    'p/*',
    `"'\`});window.isInjected=true;//</script>`,
];

/** Bypasses the schema, so that each test shows what the page withstands by itself. */
function overrideRules(fields: object) {
    return { rules: { ...RULES, ...fields } };
}

for (const selector of MALFORMED_SELECTORS) {
    const options = overrideRules({
        styleRules: [{ id: 'test', settingKey: 'hideAds', selectors: [selector, '#ad'] }],
    });
    const content = '<p>Text</p><div id="ad">Ad</div>';

    test(`the selector ${selector} adds no declaration, runs no code and makes no request`, async ({
        photoSite,
        page,
    }) => {
        const requestedPaths: string[] = [];
        page.on('request', request => requestedPaths.push(new URL(request.url()).pathname));

        await openMain(photoSite, '/maya/', content, options);

        await expect(page.getByText('Text')).toHaveCSS('color', 'rgb(0, 0, 0)');
        expect(await page.evaluate('window.isInjected')).toBeUndefined();
        expect(requestedPaths).toEqual(['/maya/']);
    });

    test(`the selector ${selector} is reported and the next one still applies`, async ({ photoSite, page }) => {
        await openMain(photoSite, '/maya/', content, options);

        await photoSite.expectState({ failingSettingKeys: ['hideAds'] });
        await expect(page.locator('main')).toHaveText('Text', { useInnerText: true });
    });
}

for (const selector of ['form', 'html', 'body *', 'input', 'button']) {
    for (const path of ['/accounts/login/', '/']) {
        test(`the selector ${selector} leaves the sign-in form at ${path} usable`, async ({ photoSite, page }) => {
            const styleRules = [{ id: 'test', settingKey: null, selectors: [selector] }];

            await openMain(photoSite, path, SIGN_IN_FORM, overrideRules({ styleRules }));

            await expect(page.locator('form > :visible')).toHaveCount(2);
        });
    }
}

test('no rule applies on a sign-in page', async ({ photoSite, page }) => {
    const rule = { id: 'test', settingKey: 'hideAds', selectors: ['#login'], mark: 'hidden' };
    await openMain(photoSite, '/maya/', SIGN_IN_FORM, overrideRules({ styleRules: [rule], elementRules: [rule] }));

    await photoSite.pushState('/accounts/login/');

    await expect(page.locator('#login')).toBeVisible();
});

test('rules still hide after the site assigns adoptedStyleSheets', async ({ photoSite, page }) => {
    await openMain(photoSite, '/', buildAd('ad') + buildPost('friend'));

    await page.evaluate(() => void (document.adoptedStyleSheets = [new CSSStyleSheet()]));

    expect(await getVisiblePostIds(page)).toEqual(['friend']);
});

test("an invalid selector leaves a post rule's labels working", async ({ photoSite, page }) => {
    const postRules = RULES.postRules.map(rule => ({ ...rule, selectors: ['a[href'] }));

    await openMain(photoSite, '/', buildAd('ad') + buildPost('friend'), overrideRules({ postRules }));

    expect(await getVisiblePostIds(page)).toEqual(['friend']);
});

test('a JSON path through __proto__ does not reach a prototype', async ({ photoSite, page }) => {
    const listRules = [{ id: 'test', settingKey: 'hideAds', path: 'items.__proto__' }];
    await openMain(photoSite, '/maya/', '', overrideRules({ listRules }));

    const prototypeLength = await page.evaluate(() => {
        Array.prototype.length = 1;
        JSON.parse('{"items":[]}');
        return Array.prototype.length;
    });

    expect(prototypeLength).toBe(1);
});

test.describe('a response rule that throws', () => {
    test.beforeEach(async ({ photoSite }) => {
        await openMain(photoSite, '/maya/', '', overrideRules({ listRules: [{ id: 'test', settingKey: 'hideAds' }] }));
    });

    test('is reported for its switch', async ({ photoSite }) => {
        await parseInPage(photoSite, {});

        await photoSite.expectState({ failingSettingKeys: ['hideAds'] });
    });

    test('leaves JSON parsing and the other rules working', async ({ photoSite }) => {
        const response = await parseInPage(photoSite, createFeedResponse([AD_NODE, createPostNode('friend')]));

        expect(response).toEqual(createFeedResponse([createPostNode('friend')]));
    });
});

test('a mechanism that throws at start is reported and leaves the URL guard working', async ({ photoSite }) => {
    await openMain(photoSite, '/reels/', '', overrideRules({ styleRules: null }));

    await photoSite.expectState({ blockedBy: 'hideShortVideo', failingSettingKeys: [null] });
});
