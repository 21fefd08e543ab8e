import { BUILT_IN_RULES } from '../../src/filters/builtInRules';
import { SETTING_KEYS } from '../../src/filters/settings';
import { test as baseTest, expect, type Site } from '../support/site';
import { PHOTO_PAGES } from './photoPages';
import { listRedesigns } from './redesigns';
import { listSilentLeaks, listVisibleTargets, openTestPage } from './testPage';
import { VIDEO_PAGES } from './videoPages';

const ALL_SWITCHES_OFF = Object.fromEntries(SETTING_KEYS.map(settingKey => [settingKey, false]));

/** Optional targets that only a label identifies, so no check detects their rename. docs/filter-rules.md lists them. */
const UNDETECTABLE_RENAMES: Record<string, string[]> = {
    "YouTube's search results": ['hideShortVideo: attribute aria-label', 'hideShortVideo: attribute value Shorts'],
    'a YouTube channel': [
        'hideShortVideo: attribute tab-title',
        'hideShortVideo: attribute value Shorts',
        'hideStories: attribute tab-title',
        'hideStories: attribute value Posts',
    ],
};

const SUITES = [
    { pages: PHOTO_PAGES, test: baseTest.extend<{ site: Site }>({ site: ({ photoSite }, use) => use(photoSite) }) },
    { pages: VIDEO_PAGES, test: baseTest.extend<{ site: Site }>({ site: ({ videoSite }, use) => use(videoSite) }) },
];

for (const { pages, test } of SUITES) {
    for (const testPage of pages) {
        test.describe(testPage.name, () => {
            test('shows every target with the switches off', async ({ site }) => {
                await openTestPage(site, { ...testPage, switches: ALL_SWITCHES_OFF });

                expect(await listVisibleTargets(site)).toHaveLength(testPage.html.match(/data-target=/g)!.length);
            });

            test('hides every target without a banner when nothing is renamed', async ({ site }) => {
                await openTestPage(site, testPage);

                await site.runChecks();

                await expect.poll(() => listVisibleTargets(site)).toEqual([]);
                await site.expectFailures([]);
            });

            test('hides or reports every target after each rename', async ({ site }) => {
                test.slow();
                const loadPage = await openTestPage(site, testPage);
                const silentRenames: string[] = [];

                for (const { description, page } of listRedesigns(testPage, BUILT_IN_RULES[site.service])) {
                    await loadPage(page);
                    const settingKeys = new Set(await listSilentLeaks(site));
                    settingKeys.forEach(settingKey => silentRenames.push(`${settingKey}: ${description}`));
                }

                expect(silentRenames.sort()).toEqual(UNDETECTABLE_RENAMES[testPage.name] ?? []);
            });
        });
    }
}
