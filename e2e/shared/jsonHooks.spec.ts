import { buildDocument, expect, test } from '../support/site';

test.beforeEach(async ({ photoSite }) => {
    await photoSite.serve('*', buildDocument(''));
    await photoSite.open('/maya/');
});

test('JSON.parse still throws on malformed text', async ({ page }) => {
    await expect(page.evaluate(() => JSON.parse('{'))).rejects.toThrow('SyntaxError');
});

test('JSON.parse still applies a reviver', async ({ page }) => {
    const value = await page.evaluate(() => JSON.parse('[1]', (_key, item) => (item === 1 ? 2 : item)));

    expect(value).toEqual([2]);
});

test('JSON.parse still accepts an argument that is not a string', async ({ page }) => {
    expect(await page.evaluate('[JSON.parse(null), JSON.parse(1)]')).toEqual([null, 1]);
});
