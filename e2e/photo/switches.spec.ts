import { DEFAULT_SWITCHES } from '../../src/filters/settings';
import { expectPlaybackPrevented } from '../support/media';
import { expect, test } from '../support/site';
import {
    buildAd,
    buildPost,
    buildReel,
    buildSuggestedPost,
    getVisiblePostIds,
    ICON,
    IMAGE,
    openMain,
    STORIES_TRAY,
    VIDEO,
} from './fixtures/markup';

const ALL_OFF = Object.fromEntries(Object.keys(DEFAULT_SWITCHES).map(settingKey => [settingKey, false]));
const GRID = `<div id="target"><div><a href="/p/1/">${IMAGE}</a></div></div>`;

/** Each page has one element, `#target`, that only `settingKey` hides. */
const SURFACES = [
    { name: 'a feed reel', settingKey: 'hideShortVideo', path: '/', content: buildReel('target') },
    {
        name: "a profile's Reels tab",
        settingKey: 'hideShortVideo',
        path: '/maya/',
        content: `<div role="tablist"><a href="/maya/">Posts</a><div id="target"><a href="/maya/reels/">${ICON}</a></div></div>`,
    },
    {
        name: "a profile's reel tile",
        settingKey: 'hideShortVideo',
        path: '/maya/',
        content: `<a id="target" href="/maya/reel/1/">${IMAGE}</a>`,
    },
    {
        name: 'a reel among search results',
        settingKey: 'hideShortVideo',
        path: '/explore/tags/cats/',
        content: `<a id="target" href="/p/1/">${VIDEO}</a>`,
    },
    { name: 'the grid', settingKey: 'hideExplore', path: '/explore/search/', content: `<nav><input></nav>${GRID}` },
    { name: 'an ad', settingKey: 'hideAds', path: '/', content: buildAd('target') },
    { name: 'a suggested post', settingKey: 'hideSuggested', path: '/', content: buildSuggestedPost('target') },
    {
        name: 'the stories tray',
        settingKey: 'hideStories',
        path: '/',
        content: STORIES_TRAY.replace('"tray"', '"target"'),
    },
    {
        name: 'a stories tray without attributes',
        settingKey: 'hideStories',
        path: '/',
        content: '<ul id="target"><li><canvas></canvas></li></ul>',
    },
    { name: "a friend's post", settingKey: 'hideHomeFeed', path: '/', content: buildPost('target') },
    {
        name: 'the link to Home',
        settingKey: 'messagesOnly',
        path: '/direct/inbox/',
        content: '<a id="target" href="/">Back</a>',
    },
];

for (const { name, settingKey, path, content } of SURFACES) {
    for (const injection of ['start', 'late'] as const) {
        test(`${settingKey} hides ${name}, injected at ${injection}`, async ({ photoSite, page }) => {
            await openMain(photoSite, path, content, { injection, switches: { ...ALL_OFF, [settingKey]: true } });

            await expect(page.locator('#target').filter({ visible: false })).toHaveCount(1);
        });
    }

    test(`${settingKey} off keeps ${name}`, async ({ photoSite, page }) => {
        await openMain(photoSite, path, content, { switches: { [settingKey]: false } });

        await expect(page.locator('#target')).toBeVisible();
    });
}

test('by default no Reels tab or reel appears, and messages are reachable', async ({ photoSite, page }) => {
    await openMain(photoSite, '/', buildReel('reel') + buildPost('friend'));

    expect(await getVisiblePostIds(page)).toEqual(['friend']);
    await expect(page.locator('#tabs').getByRole('link')).toHaveText(['Home', 'Explore', 'Messages']);
    await page.getByRole('link', { name: 'Messages' }).tap();
    await photoSite.expectState({ url: `${photoSite.origin}/direct/inbox/`, blockedBy: null });
});

test('the hidden Reels tab leaves no gap in the tab bar', async ({ photoSite, page }) => {
    await openMain(photoSite, '/', '');

    const slotBox = await page.locator('#tabs > div').first().boundingBox();

    expect(slotBox!.width).toBeCloseTo(page.viewportSize()!.width / 3, 0);
});

test("shows the Reels tab's slot again when it is reused for another tab", async ({ photoSite, page }) => {
    await openMain(photoSite, '/', '');

    await page.locator('a[href="/reels/"]').evaluate(link => link.setAttribute('href', '/notifications/'));

    await expect(page.locator('a[href="/notifications/"]')).toBeVisible();
});

test('search keeps its field, recent searches and results, and loses the grid and its loader', async ({
    photoSite,
    page,
}) => {
    await openMain(
        photoSite,
        '/explore/search/',
        `<nav><input><a href="/maya/">Recent</a></nav><div><a href="/noor/">Result</a>${GRID}</div>
        <div><div role="progressbar">Loading</div></div>`,
    );

    await expect(page.getByRole('textbox')).toBeVisible();
    await expect(page.locator('main').getByRole('link')).toHaveText(['Recent', 'Result']);
    await expect(page.getByRole('progressbar')).toBeHidden();
});

test('keeps a recent search that is a button beside the grid', async ({ photoSite, page }) => {
    await openMain(photoSite, '/explore/search/', `<input><div><div role="button">maya</div>${GRID}</div>`);

    await expect(page.getByRole('button', { name: 'maya' })).toBeVisible();
});

test('keeps the result grid of a keyword search', async ({ photoSite, page }) => {
    await openMain(photoSite, '/explore/search/keyword/?q=cats', GRID);

    await expect(page.locator('#target')).toBeVisible();
});

test('hides the "Use the app" banner with every switch off', async ({ photoSite, page }) => {
    await openMain(photoSite, '/', '<div class="_acc8 _abpk">Use the app</div>', { switches: ALL_OFF });

    await expect(page.getByText('Use the app')).toBeHidden();
});

test.describe('with the home feed hidden', () => {
    const options = { switches: { hideHomeFeed: true } };

    test('the stories tray stays', async ({ photoSite, page }) => {
        await openMain(photoSite, '/', STORIES_TRAY + buildPost('friend'), options);

        await expect(page.locator('main')).toHaveText('Stories', { useInnerText: true });
    });

    test('a video in the feed stays paused', async ({ photoSite, page }) => {
        await openMain(photoSite, '/', buildPost('friend', { media: VIDEO }), options);

        await expectPlaybackPrevented(page.locator('video'));
    });

    test('only Home says why it is empty', async ({ photoSite, page }) => {
        await openMain(photoSite, '/', buildPost('friend'), options);
        await expect(page.getByRole('status')).toContainText('Your filters hide the home feed');

        await photoSite.pushState('/maya/');

        await expect(page.getByRole('status')).toHaveCount(0);
    });

    test('the logged-out landing page is untouched', async ({ photoSite, page }) => {
        await openMain(photoSite, '/', '<article><button>Log in</button></article>', options);

        await expect(page.getByRole('button', { name: 'Log in' })).toBeVisible();
        await expect(page.getByRole('status')).toHaveCount(0);
    });
});
