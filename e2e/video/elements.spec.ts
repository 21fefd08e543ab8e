import { expect, test } from '../support/site';
import {
    buildGridWith,
    buildListWith,
    ELEMENT_CASES,
    SEARCH_PATH,
    SUBSCRIPTIONS_PATH,
    VIDEO_SHELF,
} from './elementCases';
import {
    ALL_SWITCHES_OFF,
    buildElement,
    buildGrid,
    buildList,
    buildListCard,
    buildPage,
    buildSection,
    SHORT_PATH,
    SHORTS_SHELF,
    SHORTS_TILE,
    TRUSTED_TYPES_HEADERS,
    WATCH_PATH,
} from './markup';

for (const [settingKey, cases] of Object.entries(ELEMENT_CASES)) {
    for (const [name, path, content] of cases) {
        test(`${settingKey} hides ${name} and keeps its neighbour`, async ({ videoSite, page }) => {
            await videoSite.serve('*', buildPage(content), TRUSTED_TYPES_HEADERS);

            await videoSite.open(path, { switches: { ...ALL_SWITCHES_OFF, [settingKey]: true } });

            await expect(page.getByTestId('kept')).toBeVisible();
            expect(await page.getByTestId('filtered').evaluate(element => element.checkVisibility())).toBe(false);
        });
    }

    test(`${settingKey} hides nothing while it is off`, async ({ videoSite, page }) => {
        await videoSite.serve('*', buildPage(''));
        await videoSite.open('/feed/you', { switches: { [settingKey]: false } });

        for (const [name, path, content] of cases) {
            await videoSite.serve('*', buildPage(content));
            await videoSite.load(path);
            await expect(page.getByTestId('filtered'), name).toBeVisible();
        }
    });
}

test('keeps a shelf of videos on Home', async ({ videoSite, page }) => {
    await videoSite.serve('*', buildPage(buildGrid(buildSection('news', VIDEO_SHELF))));

    await videoSite.open('/');

    await expect(page.getByTestId('shelf-video')).toBeVisible();
});

test('keeps a video whose title says "Shorts" and "Sponsored"', async ({ videoSite, page }) => {
    await videoSite.serve('*', buildPage(buildList(buildListCard('video', WATCH_PATH, 'Sponsored #Shorts'))));

    await videoSite.open(SEARCH_PATH);

    await expect(page.getByTestId('video')).toBeVisible();
});

test('keeps a post whose text links to a Short', async ({ videoSite, page }) => {
    const post = `<ytm-rich-item-renderer><a class="ytAttributedStringLink" href="${SHORT_PATH}">Link</a></ytm-rich-item-renderer>`;
    await videoSite.serve('*', buildPage(buildGrid(buildSection('post', post))));

    await videoSite.open('/');

    await expect(page.getByRole('link')).toBeVisible();
});

test('keeps a search result whose description links to a Short', async ({ videoSite, page }) => {
    const links = `<a href="${WATCH_PATH}">Title</a><a class="ytAttributedStringLink" href="${SHORT_PATH}">Link</a>`;
    await videoSite.serve('*', buildPage(buildList(buildElement('ytm-video-with-context-renderer', 'video', links))));

    await videoSite.open(SEARCH_PATH);

    await expect(page.getByTestId('video')).toBeVisible();
});

for (const [name, item] of Object.entries({
    Shorts: SHORTS_TILE,
    posts: buildElement('ytm-backstage-post-thread-renderer', 'post'),
})) {
    test(`hideSuggested keeps a shelf of ${name} in Subscriptions`, async ({ videoSite, page }) => {
        const section = buildSection('section', buildElement('ytm-rich-shelf-renderer', 'shelf', item));
        await videoSite.serve('*', buildPage(buildGrid(section, 'FEsubscriptions')));

        await videoSite.open(SUBSCRIPTIONS_PATH, { switches: { hideShortVideo: false } });

        await expect(page.getByTestId('shelf')).toBeVisible();
    });
}

test('keeps Subscriptions while the home feed is hidden', async ({ videoSite, page }) => {
    await videoSite.serve('*', buildPage(buildGridWith('', 'FEsubscriptions')));

    await videoSite.open(SUBSCRIPTIONS_PATH, { switches: { hideHomeFeed: true } });

    await expect(page.getByTestId('kept')).toBeVisible();
});

test('hides the Open App link with every switch off, and keeps Sign in', async ({ videoSite, page }) => {
    const links = `<div class="mobile-topbar-header-sign-in-button"><a href="vnd.youtube://m.youtube.com/">Open App</a>
        <a href="https://accounts.google.com/ServiceLogin">Sign in</a></div>`;
    await videoSite.serve('*', buildPage(links));

    await videoSite.open(WATCH_PATH, { switches: ALL_SWITCHES_OFF });

    await expect(page.getByRole('link')).toHaveText(['Sign in']);
});

test("hides the app's promotion below a video with every switch off", async ({ videoSite, page }) => {
    await videoSite.serve('*', buildPage(buildElement('ytm-watch-metadata-app-promo-renderer', 'promotion')));

    await videoSite.open(WATCH_PATH, { switches: ALL_SWITCHES_OFF });

    await expect(page.getByTestId('promotion')).toHaveCSS('display', 'none');
});

test('hides a Short in the task that inserts it', async ({ videoSite, page }) => {
    await videoSite.serve('*', buildPage(buildListWith('')));
    await videoSite.open(SEARCH_PATH);

    const isVisible = await page.getByTestId('kept').evaluate(
        (card, html) => {
            card.insertAdjacentHTML('afterend', html);
            return card.nextElementSibling!.checkVisibility();
        },
        buildListCard('short', SHORT_PATH),
    );

    expect(isVisible).toBe(false);
});

test('shows a card again when the site reuses it for a video', async ({ videoSite, page }) => {
    await videoSite.serve('*', buildPage(buildListWith(buildListCard('card', SHORT_PATH))));
    await videoSite.open(SEARCH_PATH);
    await expect(page.getByTestId('card')).toBeHidden();

    await page
        .getByTestId('card')
        .locator('a')
        .evaluate((link, href) => link.setAttribute('href', href), WATCH_PATH);

    await expect(page.getByTestId('card')).toBeVisible();
});

test('hides what had rendered before a late injection', async ({ videoSite, page }) => {
    await videoSite.serve('*', buildPage(buildGridWith(buildSection('shelf', SHORTS_SHELF))));

    await videoSite.open('/', { injection: 'late' });

    await expect(page.getByTestId('kept')).toBeVisible();
    await expect(page.getByTestId('shelf')).toBeHidden();
});
