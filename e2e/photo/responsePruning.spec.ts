import { expect, type Site, test } from '../support/site';
import {
    AD_NODE,
    createFeedResponse,
    createPostNode,
    createSuggestedNode,
    createUser,
    DIVIDER_NODE,
    FEED_KEY,
    parseInPage,
} from './fixtures/feed';
import { appendHtml, buildPost, buildSuggestedPost, openMain, VIDEO } from './fixtures/markup';

const VIEWER_ID = '1';
const FRIEND_NODE = createPostNode('friend');
const STRANGER = createUser('3', false);

const FILTERED_NODES = [
    { name: 'an ad', settingKey: 'hideAds', node: AD_NODE },
    { name: 'a reel', settingKey: 'hideShortVideo', node: createPostNode('reel', { product_type: 'clips' }) },
    { name: 'a suggested post', settingKey: 'hideSuggested', node: createSuggestedNode('suggested') },
    { name: 'suggested accounts', settingKey: 'hideSuggested', node: { suggested_users: {} } },
    { name: 'an unfollowed author', settingKey: 'hideSuggested', node: createPostNode('post', { user: STRANGER }) },
    {
        name: 'an unconnected source',
        settingKey: 'hideSuggested',
        node: createPostNode('post', { user: {}, inventory_source: 'mixed_unconnected' }),
    },
];

const KEPT_NODES = {
    "the user's own post": createPostNode('own', { user: createUser(VIEWER_ID, false) }),
    'a collaboration with a followed account': createPostNode('post', {
        user: STRANGER,
        coauthor_producers: [createUser('2', true)],
    }),
    'a paid partnership of a followed account': createPostNode('post', { is_paid_partnership: true }),
    'a post that does not say who follows it': createPostNode('post', { user: {} }),
    'an unknown kind of item': { birthday_unit: {} },
};

function createDivider(items: object[]) {
    return { end_of_feed_demarcator: { group_set: { groups: [{ feed_items: items }] } } };
}

async function pruneNodes(site: Site, nodes: object[]) {
    const response = await parseInPage(site, createFeedResponse(nodes));
    return response.data[FEED_KEY].edges.map(edge => edge.node);
}

test.beforeEach(async ({ photoSite, context }) => {
    await context.addCookies([{ name: 'ds_user_id', value: VIEWER_ID, url: photoSite.origin }]);
});

for (const { name, settingKey, node } of FILTERED_NODES) {
    test(`drops ${name}`, async ({ photoSite }) => {
        await openMain(photoSite, '/', '');

        expect(await pruneNodes(photoSite, [node, FRIEND_NODE])).toEqual([FRIEND_NODE]);
    });

    test(`keeps ${name} with ${settingKey} off`, async ({ photoSite }) => {
        await openMain(photoSite, '/', '', { switches: { [settingKey]: false } });

        expect(await pruneNodes(photoSite, [node, FRIEND_NODE])).toEqual([node, FRIEND_NODE]);
    });
}

test('the divider does not end the feed while suggestions are allowed', async ({ photoSite }) => {
    await openMain(photoSite, '/', '', { switches: { hideSuggested: false } });

    const { data } = await parseInPage(photoSite, createFeedResponse([DIVIDER_NODE]));

    expect(data[FEED_KEY].page_info.has_next_page).toBe(true);
});

test('the divider does not end the Following feed', async ({ photoSite }) => {
    await openMain(photoSite, '/?variant=following', '');

    const { data } = await parseInPage(photoSite, createFeedResponse([DIVIDER_NODE]));

    expect(data[FEED_KEY].page_info.has_next_page).toBe(true);
});

test('the divider ends the feed at /?variant=home', async ({ photoSite }) => {
    await openMain(photoSite, '/?variant=home', '');

    const { data } = await parseInPage(photoSite, createFeedResponse([DIVIDER_NODE]));

    expect(data[FEED_KEY].page_info.has_next_page).toBe(false);
});

test('a hidden home feed has one item and no second page', async ({ photoSite }) => {
    await openMain(photoSite, '/', '', { switches: { hideHomeFeed: true } });

    const { data } = await parseInPage(photoSite, createFeedResponse([FRIEND_NODE, createPostNode('second')]));

    expect(data[FEED_KEY]).toMatchObject({ edges: [{ node: FRIEND_NODE }], page_info: { has_next_page: false } });
});

test.describe('with the default switches', () => {
    test.beforeEach(({ photoSite }) => openMain(photoSite, '/', ''));

    for (const [name, node] of Object.entries(KEPT_NODES)) {
        test(`keeps ${name}`, async ({ photoSite }) => {
            expect(await pruneNodes(photoSite, [node, AD_NODE, FRIEND_NODE])).toEqual([node, FRIEND_NODE]);
        });
    }

    test("keeps the user's own post by its source when the id cookie is missing", async ({ photoSite, context }) => {
        const ownNode = createPostNode('own', { user: createUser(VIEWER_ID, false), inventory_source: 'media_or_ad' });
        await context.clearCookies();

        expect(await pruneNodes(photoSite, [ownNode, FRIEND_NODE])).toEqual([ownNode, FRIEND_NODE]);
    });

    test('drops what follows the divider and ends the feed there', async ({ photoSite }) => {
        const response = createFeedResponse([DIVIDER_NODE, createPostNode('later', { user: {} })]);

        const { data } = await parseInPage(photoSite, response);

        expect(data[FEED_KEY]).toMatchObject({ edges: [{ node: DIVIDER_NODE }], page_info: { has_next_page: false } });
    });

    test('drops the suggestions that are nested in the divider', async ({ photoSite }) => {
        const nodes = await pruneNodes(photoSite, [createDivider([createSuggestedNode('suggested'), FRIEND_NODE])]);

        expect(nodes).toEqual([createDivider([FRIEND_NODE])]);
    });

    test("shows a friend's post that is nested in the divider", async ({ photoSite, page }) => {
        await pruneNodes(photoSite, [createDivider([FRIEND_NODE])]);

        await appendHtml(page, 'main', `<div><h3>You're all caught up</h3></div>${buildPost('friend')}`);

        await expect(page.locator('#friend')).toBeVisible();
    });

    test('a video with a reel link stays when the response calls it an ordinary post', async ({ photoSite, page }) => {
        await pruneNodes(photoSite, [FRIEND_NODE]);

        await appendHtml(page, 'main', buildPost('friend', { media: `<a href="/reels/friend/">${VIDEO}</a>` }));

        await expect(page.locator('#friend')).toBeVisible();
    });

    test('prunes a feed page whose key is renamed', async ({ photoSite }) => {
        const connection = createFeedResponse([createSuggestedNode('suggested'), FRIEND_NODE]).data[FEED_KEY];

        const { data } = await parseInPage(photoSite, { data: { renamed: connection } });

        expect(data.renamed.edges).toEqual([{ node: FRIEND_NODE }]);
    });

    test('drops story ads', async ({ photoSite }) => {
        const { data } = await parseInPage(photoSite, { data: { xdt_injected_story_units: { ad_media_items: [{}] } } });

        expect(data.xdt_injected_story_units.ad_media_items).toEqual([]);
    });

    test('prunes a response that is read with fetch', async ({ photoSite, page }) => {
        await photoSite.serve('/graphql/query', createFeedResponse([AD_NODE, FRIEND_NODE]));

        const response = await page.evaluate(async () => (await fetch('/graphql/query')).json());

        expect(response).toEqual(createFeedResponse([FRIEND_NODE]));
    });

    test("prunes the response of an XHR with responseType 'json'", async ({ photoSite, page }) => {
        await photoSite.serve('/graphql/query', createFeedResponse([AD_NODE, FRIEND_NODE]));

        const response = await page.evaluate(async () => {
            const request = Object.assign(new XMLHttpRequest(), { responseType: 'json' });
            request.open('POST', '/graphql/query');
            request.send();
            await new Promise(resolve => request.addEventListener('load', resolve));
            return request.response;
        });

        expect(response).toEqual(createFeedResponse([FRIEND_NODE]));
    });

    test("leaves the posts of a stranger's profile alone", async ({ photoSite }) => {
        const edges = [{ node: createPostNode('post', { user: STRANGER }) }, { node: FRIEND_NODE }];
        const response = { data: { xdt_api__v1__feed__user_timeline_graphql_connection: { edges } } };

        expect(await parseInPage(photoSite, response)).toEqual(response);
    });

    test('a post that the response calls followed stays despite a Follow button', async ({ photoSite, page }) => {
        await pruneNodes(photoSite, [FRIEND_NODE]);

        await appendHtml(page, 'main', buildSuggestedPost('friend'));

        await expect(page.locator('#friend')).toBeVisible();
    });
});
