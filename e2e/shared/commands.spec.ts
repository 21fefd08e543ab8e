import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { BUILT_IN_RULES } from '../../src/filters/builtInRules';
import { SERVICE_ORIGINS } from '../../src/filters/origins';
import { buildAd, buildPost, buildReel, getVisiblePostIds } from '../photo/fixtures/markup';
import { buildPivotItem } from '../video/elementCases';

const FEED = `<main>${buildAd('ad')}${buildReel('reel')}${buildPost('friend')}</main>`;

function runScript(name: string, ...args: string[]) {
    return spawnSync(process.execPath, ['--import', 'tsx', `scripts/${name}.ts`, ...args], { encoding: 'utf8' });
}

function writeInputFile(name: string, content: string) {
    const filePath = test.info().outputPath(name);
    writeFileSync(filePath, content);
    return filePath;
}

test('the printed script applies its settings in a page without the app', async ({ page }) => {
    await page.route('**', route => route.fulfill({ body: FEED, contentType: 'text/html' }));
    await page.goto(SERVICE_ORIGINS.photo);

    await page.evaluate(runScript('printFilterScript', 'photo', '{"hideAds":false}').stdout);

    expect(await getVisiblePostIds(page)).toEqual(['ad', 'friend']);
});

test('filter:check lists the match count of each rule', () => {
    const { stdout } = runScript('checkFilters', 'instagram.com', writeInputFile('feed.html', FEED));

    expect(stdout).toMatch(/^ad-posts +post +hideAds +1$/m);
    expect(stdout).toMatch(/^suggested-posts +post +hideSuggested +0$/m);
});

test("filter:check names a candidate rule file's invalid selector and fails", () => {
    const rules = { ...BUILT_IN_RULES.video, styleRules: [{ id: 'typo', settingKey: 'hideAds', selectors: ['a::'] }] };
    const filePaths = [writeInputFile('home.html', ''), writeInputFile('rules.json', JSON.stringify(rules))];

    const result = runScript('checkFilters', SERVICE_ORIGINS.video, ...filePaths);

    expect(result).toMatchObject({ status: 1, stdout: expect.stringContaining('invalid selector "a::"') });
});

test('filter:check names the check that the app would report after a redesign', () => {
    const snapshotPath = writeInputFile('home.html', `<a href="/">Home</a>${buildPivotItem('tab', 'pivot-renamed')}`);

    const result = runScript('checkFilters', SERVICE_ORIGINS.video, snapshotPath);

    expect(result).toMatchObject({
        status: 1,
        stdout: expect.stringMatching(/^shorts-tab +missingMatch +hideShortVideo +failed$/m),
    });
});

const BAD_ARGUMENTS = [
    { name: 'printFilterScript', args: ['tiktok'], message: 'Usage:' },
    { name: 'printFilterScript', args: ['photo', '{"hideAds":"no"}'], message: 'Invalid settings' },
    { name: 'checkFilters', args: ['instagram.com'], message: 'Usage:' },
    { name: 'checkFilters', args: ['example.com', 'feed.html'], message: 'Expected a URL on' },
    { name: 'checkFilters', args: ['instagram.com', 'missing.html'], message: 'missing.html' },
];

for (const { name, args, message } of BAD_ARGUMENTS) {
    test(`${name} ${args.join(' ')} fails with a message`, () => {
        expect(runScript(name, ...args)).toMatchObject({
            status: 1,
            stdout: '',
            stderr: expect.stringContaining(message),
        });
    });
}
