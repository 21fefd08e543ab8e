import { buildCommandScript } from '../../src/filters/pageCommands';
import { expect, type Site, test } from '../support/site';
import { AD_NODE, createPostNode, type FeedOptions, openFeed, runFeedTimers } from './fixtures/feed';

const MAX_LOAD_COUNT = 30;
const FIRST_PAGE = [createPostNode('first')];
const FOLLOWED_REEL_PAGE = [createPostNode('reel', { product_type: 'clips' })];

const ENDLESS_FEEDS: Record<string, { laterPage: object[]; options?: FeedOptions }> = {
    'is empty': { laterPage: [] },
    'has only an ad': { laterPage: [AD_NODE] },
    'repeats one post': { laterPage: FIRST_PAGE },
    'arrives by fetch': { laterPage: FOLLOWED_REEL_PAGE, options: { transport: 'fetch' } },
};

/** Returns the requested page indexes. */
async function openEndlessFeed(site: Site, laterPage: object[], options?: FeedOptions) {
    await site.page.clock.install();
    const requestedIndexes = await openFeed(site, [FIRST_PAGE, laterPage], { ...options, isEndless: true });
    // The site renders a repeated post once.
    await site.page.addStyleTag({ content: '#first ~ #first { display: none }' });
    return requestedIndexes;
}

/** Returns the page indexes that are requested after `hidingScript` has run and any pending request has finished. */
async function openHiddenFeed(site: Site, hidingScript: string) {
    const requestedIndexes = await openEndlessFeed(site, []);
    await site.page.evaluate(hidingScript);
    await runFeedTimers(site.page, 1);
    requestedIndexes.length = 0;
    return requestedIndexes;
}

for (const [name, { laterPage, options }] of Object.entries(ENDLESS_FEEDS)) {
    test(`stops with a notice when every later page ${name}`, async ({ photoSite, page }) => {
        const requestedIndexes = await openEndlessFeed(photoSite, laterPage, options);

        await runFeedTimers(page, MAX_LOAD_COUNT + 5);

        expect(requestedIndexes.length).toBeLessThanOrEqual(MAX_LOAD_COUNT);
        await expect(page.getByRole('button', { name: 'Load more' })).toBeVisible();
    });
}

test('user input allows further loads', async ({ photoSite, page }) => {
    const requestedIndexes = await openEndlessFeed(photoSite, []);
    await runFeedTimers(page, 20);

    await page.keyboard.press('Shift');
    await runFeedTimers(page, 20);

    expect(requestedIndexes.length).toBeGreaterThan(MAX_LOAD_COUNT);
});

const TAB_HIDING_SCRIPTS = {
    'the document is hidden': `Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
        document.dispatchEvent(new Event('visibilitychange'));`,
    'the app covers the tab': buildCommandScript('suspendMedia'),
};

for (const [name, script] of Object.entries(TAB_HIDING_SCRIPTS)) {
    test(`loads nothing while ${name}`, async ({ photoSite, page }) => {
        const requestedIndexes = await openHiddenFeed(photoSite, script);

        await runFeedTimers(page);

        expect(requestedIndexes).toEqual([]);
    });
}

test('loading continues when the app shows the tab again', async ({ photoSite, page }) => {
    const requestedIndexes = await openHiddenFeed(photoSite, buildCommandScript('suspendMedia'));

    await photoSite.sendCommand('resumeMedia');
    await runFeedTimers(page);

    expect(requestedIndexes).toContain(1);
});
