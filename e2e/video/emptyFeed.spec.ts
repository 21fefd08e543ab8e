import pageText from '../../src/locales/en/page.json';
import { expect, type Site, test } from '../support/site';
import {
    buildGrid,
    buildGridCard,
    buildPage,
    buildSection,
    CONTINUATION,
    SHORTS_SHELF,
    TRUSTED_TYPES_HEADERS,
} from './markup';
import { scrollToEnd, waitForFrames } from './pageActions';
import { buildNextPageResponse, parseInPage, SHORTS_SHELF_ITEM, VIDEO_ITEM } from './responses';

const SHORTS_SECTION = buildSection('shelf', SHORTS_SHELF);

/**
 * Serves a feed that loads a page whenever its continuation is in view, and returns the requests made so far.
 * `parser` names the function that parses a response; the content script does not intercept `eval`.
 */
async function serveEndlessFeed(site: Site, firstItems: string, videoPageIndex = -1, parser = 'JSON.parse') {
    const loader = `<script>
        const observer = new IntersectionObserver(async entries => {
            const { isIntersecting, target } = entries.at(-1);
            if (!isIntersecting) return;
            observer.disconnect();
            const [response] = ${parser}('[' + (await (await fetch('/youtubei/v1/browse')).text()) + ']');
            const items = response.onResponseReceivedActions[0].appendContinuationItemsAction.continuationItems;
            const templates = ${JSON.stringify({
                videoWithContextRenderer: buildGridCard('video').repeat(5),
                gridShelfViewModel: SHORTS_SECTION,
                continuationItemRenderer: CONTINUATION,
            })};
            target.outerHTML = items.map(item => templates[Object.keys(item)[0]]).join('');
            observer.observe(document.querySelector('ytm-continuation-item-renderer'));
        });
        observer.observe(document.querySelector('ytm-continuation-item-renderer'));
    </script>`;
    const requests: unknown[] = [];
    await site.serve('*', buildPage(buildGrid(firstItems + CONTINUATION) + loader));
    await site.serve('/youtubei/v1/browse', request => {
        const pageIndex = requests.push(request) - 1;
        return buildNextPageResponse([pageIndex === videoPageIndex ? VIDEO_ITEM : SHORTS_SHELF_ITEM]);
    });
    return requests;
}

test('a Home with only a Shorts shelf says why it is empty', async ({ videoSite, page }) => {
    await videoSite.serve('*', buildPage(buildGrid(SHORTS_SECTION)), TRUSTED_TYPES_HEADERS);

    await videoSite.open('/');

    await expect(page.getByRole('status')).toHaveText(pageText.video.pageEmpty);
});

test('a Home whose response was pruned to nothing says why it is empty', async ({ videoSite, page }) => {
    const response = { contents: { richGridRenderer: { contents: [SHORTS_SHELF_ITEM] } } };
    await videoSite.serve('*', buildPage(`<script>JSON.parse('${JSON.stringify(response)}')</script>${buildGrid('')}`));

    await videoSite.open('/');

    await expect(page.getByRole('status')).toHaveText(pageText.video.pageEmpty);
});

test('a hidden home feed says so and loads no page', async ({ videoSite, page }) => {
    const requests = await serveEndlessFeed(videoSite, buildGridCard('video'));

    await videoSite.open('/', { switches: { hideHomeFeed: true } });

    await expect(page.getByRole('status')).toHaveText(pageText.video.homeHidden);
    await waitForFrames(page);
    expect(requests).toHaveLength(0);
});

for (const path of ['/feed/subscriptions', '/#searching']) {
    test(`the explanation goes when the user moves from Home to ${path}`, async ({ videoSite, page }) => {
        await videoSite.serve('*', buildPage(buildGrid(buildGridCard('video'))));
        await videoSite.open('/', { switches: { hideHomeFeed: true } });
        await expect(page.getByRole('status')).toBeVisible();

        await videoSite.pushState(path);

        await waitForFrames(page);
        await expect(page.getByRole('status')).toHaveCount(0);
    });
}

test('the explanation goes when the next page brings videos', async ({ videoSite, page }) => {
    await serveEndlessFeed(videoSite, SHORTS_SECTION, 1);

    await videoSite.open('/');

    await expect(page.getByTestId('video')).toHaveCount(5);
    await expect(page.getByRole('status')).toHaveCount(0);
});

for (const parser of ['JSON.parse', 'eval']) {
    test(`a feed of nothing but Shorts stops loading (${parser})`, async ({ videoSite, page }) => {
        const requests = await serveEndlessFeed(videoSite, SHORTS_SECTION, -1, parser);

        await videoSite.open('/');

        await expect(page.getByRole('button', { name: pageText.loadMore })).toBeVisible();
        await waitForFrames(page, 20);
        expect(requests.length).toBeLessThanOrEqual(3);
    });
}

test('"Load more" resumes a feed that stopped below its videos', async ({ videoSite, page }) => {
    const requests = await serveEndlessFeed(videoSite, buildGridCard('first').repeat(5), 3);
    await videoSite.open('/');
    await scrollToEnd(page);
    await expect(page.getByRole('status')).toContainText(pageText.video.loadingPaused);
    expect(requests).toHaveLength(3);

    await page.getByRole('button', { name: pageText.loadMore }).tap();

    await expect(page.getByTestId('video')).toHaveCount(5);
});

test('the signed-out Home, which is empty by itself, gets no explanation', async ({ videoSite, page }) => {
    const nudge = '<ytm-feed-nudge-renderer>Try searching to get started</ytm-feed-nudge-renderer>';
    await videoSite.serve('*', buildPage(buildGrid(buildSection('nudge', nudge) + SHORTS_SECTION)));

    await videoSite.open('/');

    await waitForFrames(page);
    await expect(page.getByRole('status')).toHaveCount(0);
});

test('a feed that is still loading beside a hidden earlier page gets no explanation', async ({ videoSite, page }) => {
    await videoSite.serve('*', buildPage(`<div hidden>${buildGrid(buildGridCard('video'))}</div>${buildGrid('')}`));

    await videoSite.open('/');

    await waitForFrames(page);
    await expect(page.getByRole('status')).toHaveCount(0);
});

test('a list that ends in continuationItemViewModel stops after three filtered pages', async ({ videoSite, page }) => {
    const loader = '<yt-continuation-item-view-model>Loading</yt-continuation-item-view-model>';
    await videoSite.serve('*', buildPage(buildGrid(buildGridCard('video') + loader)));
    await videoSite.open('/');

    await parseInPage(page, Array(3).fill(buildNextPageResponse([SHORTS_SHELF_ITEM], 'continuationItemViewModel')));

    await expect(page.getByRole('button', { name: pageText.loadMore })).toBeVisible();
    await expect(page.locator('yt-continuation-item-view-model')).toBeHidden();
});
