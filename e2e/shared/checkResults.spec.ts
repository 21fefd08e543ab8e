import { BUILT_IN_RULES } from '../../src/filters/builtInRules';
import { appendHtml, openMain } from '../photo/fixtures/markup';
import { type Site, test } from '../support/site';

const RULE = { id: 'test', settingKey: 'hideAds', selectors: ['#target'] };
const TARGET = '<p id="target">Target</p>';

async function openWithRules(site: Site, content: string, fields: object) {
    await site.page.clock.install();
    await openMain(site, '/maya/', `<span>Profile</span>${content}`, { rules: { ...BUILT_IN_RULES.photo, ...fields } });
    await site.runChecks();
}

for (const [field, cause] of [
    ['requiredElements', 'missingElement'],
    ['expectedMatches', 'missingMatch'],
] as const) {
    test.describe(field, () => {
        test('posts a pass once per document', async ({ photoSite }) => {
            await openWithRules(photoSite, TARGET, { [field]: [RULE] });

            await photoSite.pushState('/noor/');
            await photoSite.runChecks();

            await photoSite.expectCheckHistory('test', cause, ['passed']);
        });

        test('posts a failure, and a pass when the element appears', async ({ photoSite, page }) => {
            await openWithRules(photoSite, '', { [field]: [RULE] });

            await appendHtml(page, 'main', TARGET);
            await photoSite.runChecks();

            await photoSite.expectCheckHistory('test', cause, ['failed', 'passed']);
        });

        test('posts no pass on a route that the check does not cover', async ({ photoSite, page }) => {
            await openWithRules(photoSite, '', { [field]: [{ ...RULE, routes: ['profile'] }] });

            await photoSite.pushState('/direct/inbox/');
            await appendHtml(page, 'main', TARGET);
            await photoSite.runChecks();

            await photoSite.expectCheckHistory('test', cause, ['failed']);
        });

        test('posts nothing on a page without its context', async ({ photoSite }) => {
            await openWithRules(photoSite, '', { [field]: [{ ...RULE, contextSelectors: ['#context'] }] });

            await photoSite.expectCheckHistory('test', cause, []);
        });
    });
}

test('a leak check that has passed fails for later content', async ({ photoSite, page }) => {
    await openWithRules(photoSite, '', { leakChecks: [RULE] });

    await appendHtml(page, 'main', TARGET);
    await photoSite.runChecks();

    await photoSite.expectCheckHistory('test', 'leak', ['passed', 'failed']);
});

test('a large page is checked again, after a longer delay', async ({ photoSite, page }) => {
    await openWithRules(photoSite, '<a href="/noor/">noor</a> '.repeat(3000), { leakChecks: [RULE] });

    await appendHtml(page, 'main', TARGET);
    await photoSite.runChecks();
    await photoSite.expectCheckHistory('test', 'leak', ['passed']);

    await page.clock.runFor(30_000);
    await photoSite.expectCheckHistory('test', 'leak', ['passed', 'failed']);
});

test('a leak check does not pass on a page without its context', async ({ photoSite, page }) => {
    await openWithRules(photoSite, TARGET, { leakChecks: [{ ...RULE, contextSelectors: ['#context'] }] });

    await page.locator('#target').evaluate(target => target.remove());
    await photoSite.runChecks();

    await photoSite.expectCheckHistory('test', 'leak', ['failed']);
});

test('a leak check passes for a hidden match', async ({ photoSite }) => {
    await openWithRules(photoSite, TARGET, { leakChecks: [RULE], styleRules: [RULE] });

    await photoSite.expectCheckHistory('test', 'leak', ['passed']);
});

for (const [ruleId, cause] of [
    ['reels-tab', 'invalidSelector'],
    ['start-style-rules', 'scriptError'],
    ['browser-apis', 'unsupportedBrowser'],
] as const) {
    test(`a working document posts a pass for ${cause}`, async ({ photoSite }) => {
        await openMain(photoSite, '/maya/', '');

        await photoSite.expectCheckHistory(ruleId, cause, ['passed']);
    });
}

test('a valid rule does not clear the invalid selector of another with the same id', async ({ photoSite }) => {
    await openWithRules(photoSite, '', { styleRules: [{ ...RULE, selectors: ['a::'] }, RULE] });

    await photoSite.expectCheckHistory('test', 'invalidSelector', ['failed']);
});

test('a browser without the Navigation API fails only the browser check', async ({ photoSite, page }) => {
    await page.addInitScript('delete window.navigation');

    await openMain(photoSite, '/maya/', '');

    await photoSite.expectFailures(['browser-apis']);
});

test('300 results with the longest id arrive in valid messages', async ({ photoSite }) => {
    const ids = Array.from({ length: 300 }, (_id, index) => `rule${index}`.padEnd(64, 'x'));
    const styleRules = ids.map(id => ({ id, settingKey: 'hideShortVideo', selectors: ['a::'] }));

    await openWithRules(photoSite, '', { styleRules });

    await photoSite.expectFailures(ids);
});
