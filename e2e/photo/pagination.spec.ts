import { expect, test } from '../support/site';
import { AD_NODE, createPostNode, createSuggestedNode, DIVIDER_NODE, openFeed, runFeedTimers } from './fixtures/feed';
import { appendHtml, getVisiblePostIds } from './fixtures/markup';

const FRIEND_PAGE = [createPostNode('friend')];

function createFilteredPages(pageCount: number) {
    return Array.from({ length: pageCount }, (_page, index) => [AD_NODE, createSuggestedNode(`suggested${index}`)]);
}

test('a first page of only ads and suggestions shows none, keeps the tray and loads the next', async ({
    photoSite,
    page,
}) => {
    await openFeed(photoSite, [...createFilteredPages(1), FRIEND_PAGE]);

    await expect.poll(() => getVisiblePostIds(page)).toEqual(['friend']);
    await expect(page.locator('#tray')).toBeVisible();
});

test('a later page of only ads and suggestions leaves no placeholder', async ({ photoSite, page }) => {
    await openFeed(photoSite, [[createPostNode('first')], ...createFilteredPages(1), FRIEND_PAGE]);

    await expect(page.locator('#friend')).toBeVisible();
    await expect(page.locator('article')).toHaveCount(2);
});

test("the first page's suggestion stays hidden after 200 more filtered items", async ({ photoSite, page }) => {
    await openFeed(photoSite, [[createSuggestedNode('suggested')], Array(200).fill(AD_NODE), FRIEND_PAGE]);
    await expect(page.locator('#friend')).toBeVisible();

    await appendHtml(page, '#suggested', '<span>A new comment</span>');

    expect(await getVisiblePostIds(page)).toEqual(['friend']);
});

test('a first page that is requested again is never emptied', async ({ photoSite, page }) => {
    const pages: object[][] = [[createPostNode('first')], FRIEND_PAGE];
    await openFeed(photoSite, pages);
    await expect(page.locator('#friend')).toBeVisible();

    pages.splice(0, 1, ...createFilteredPages(1));
    await page.getByRole('button', { name: 'Refresh' }).tap();

    await expect.poll(() => getVisiblePostIds(page)).toEqual(['friend']);
});

for (const loader of ['scroll', 'intersection'] as const) {
    test(`shows a friend's post after eight filtered pages of a site that loads on ${loader}`, async ({
        photoSite,
        page,
    }) => {
        await openFeed(photoSite, [...createFilteredPages(8), FRIEND_PAGE], { loader });

        await expect(page.locator('#friend')).toBeVisible({ timeout: 40_000 });
    });
}

test('a feed that is refreshed after its end loads further pages again', async ({ photoSite, page }) => {
    const pages: object[][] = [[createPostNode('first'), DIVIDER_NODE], FRIEND_PAGE];
    await openFeed(photoSite, pages);

    pages[0] = [createPostNode('fresh')];
    await page.getByRole('button', { name: 'Refresh' }).tap();

    await expect.poll(() => getVisiblePostIds(page)).toEqual(['fresh', 'friend']);
});

test('prunes the pages that load after a late injection', async ({ photoSite, page }) => {
    const firstPage = ['a', 'b', 'c'].map(code => createPostNode(code));
    await openFeed(photoSite, [firstPage, [AD_NODE, ...FRIEND_PAGE]], { injection: 'late' });

    await page.evaluate(() => scrollBy(0, 100));

    await expect.poll(() => getVisiblePostIds(page)).toEqual(['a', 'b', 'c', 'friend']);
});

test.describe('after ten pages without a followed item', () => {
    let requestedIndexes: number[];

    test.beforeEach(async ({ photoSite, page }) => {
        await page.clock.install();
        requestedIndexes = await openFeed(photoSite, [...createFilteredPages(10), FRIEND_PAGE]);
        await page.getByRole('status').waitFor();
    });

    test('no further page is requested', async ({ page }) => {
        await runFeedTimers(page);

        expect(requestedIndexes).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
    });

    test('"Load more" continues the feed', async ({ page }) => {
        await page.getByRole('button', { name: 'Load more' }).tap();

        await expect(page.locator('#friend')).toBeVisible();
        await expect(page.getByRole('status')).toHaveCount(0);
    });

    test('the Following feed is offered', async ({ photoSite, page }) => {
        await page.getByRole('button', { name: 'Open the Following feed' }).tap();

        await expect(page).toHaveURL(`${photoSite.origin}/?variant=following`);
    });
});
