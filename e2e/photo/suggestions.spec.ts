import { expect, test } from '../support/site';
import { appendHtml, buildPost, getVisiblePostIds, IMAGE, openMain, STORIES_TRAY } from './fixtures/markup';

const DIVIDERS = {
    image: '<div id="divider"><img src="/illo-confirm-refresh-light.png"><span>完了</span><a href="/">…</a></div>',
    label: '<div id="divider"><span>You’re all caught up</span><h3>Suggested Posts</h3></div>',
    heading: '<div id="divider"><span>That’s all</span><h3>Suggested Posts</h3></div>',
    structure: '<div id="divider"><img alt=""><span>Olet ajan tasalla</span><h3>Ehdotukset</h3></div>',
};
const ACCOUNTS = '<ul id="accounts"><li><img alt=""><a href="/noor/">noor</a><button>Follow</button></li></ul>';
const LINKED_BLOCK = `<div><div><span>Ehdotuksia</span><a href="/explore/people/">Kaikki</a></div>${ACCOUNTS}</div>`;
const TITLED_BLOCK = `<div><h4>Suggested for you</h4>${ACCOUNTS}</div>`;
const FRIEND_POST = buildPost('friend');

for (const [signal, divider] of Object.entries(DIVIDERS)) {
    test(`hides unlabelled posts after a divider known by its ${signal}`, async ({ photoSite, page }) => {
        await openMain(photoSite, '/', FRIEND_POST + divider + buildPost('later'));

        expect(await getVisiblePostIds(page)).toEqual(['friend']);
    });
}

test('keeps "You’re all caught up" without its suggestions heading', async ({ photoSite, page }) => {
    await openMain(photoSite, '/', FRIEND_POST + DIVIDERS.label);

    await expect(page.locator('#divider')).toHaveText('You’re all caught up', { useInnerText: true });
});

test('hides later posts after the divider has been unmounted', async ({ photoSite, page }) => {
    await openMain(photoSite, '/', FRIEND_POST + DIVIDERS.label + buildPost('later'));

    await page.locator('#divider').evaluate(divider => divider.remove());
    await appendHtml(page, 'main', buildPost('last'));

    expect(await getVisiblePostIds(page)).toEqual(['friend']);
});

test('shows the posts of a feed that is refreshed after its divider', async ({ photoSite, page }) => {
    await openMain(photoSite, '/', FRIEND_POST + DIVIDERS.label + buildPost('later'));

    await page.locator('main').evaluate((main, html) => (main.innerHTML = html), buildPost('fresh'));

    expect(await getVisiblePostIds(page)).toEqual(['fresh']);
});

test('shows the posts of a refreshed list that held only the divider', async ({ photoSite, page }) => {
    await openMain(photoSite, '/', `<div id="list">${DIVIDERS.label}</div>`);

    await page.locator('#list').evaluate((list, html) => (list.innerHTML = html), FRIEND_POST);

    expect(await getVisiblePostIds(page)).toEqual(['friend']);
});

test('shows the posts that replace a divider below a stories tray without attributes', async ({ photoSite, page }) => {
    await openMain(photoSite, '/', `<div><ul><li>maya</li></ul><div id="list">${DIVIDERS.label}</div></div>`);

    await page.locator('#list').evaluate((list, html) => (list.innerHTML = html), FRIEND_POST);

    expect(await getVisiblePostIds(page)).toEqual(['friend']);
});

test('keeps the posts after the divider while suggestions are allowed', async ({ photoSite, page }) => {
    await openMain(photoSite, '/', FRIEND_POST + DIVIDERS.label + buildPost('later'), {
        switches: { hideSuggested: false },
    });

    expect(await getVisiblePostIds(page)).toEqual(['friend', 'later']);
});

const ACCOUNT_BLOCKS = [
    { name: 'between posts, by their link', path: '/', content: FRIEND_POST + LINKED_BLOCK, kept: '#friend' },
    { name: 'between posts, by their title', path: '/', content: FRIEND_POST + TITLED_BLOCK, kept: '#friend' },
    { name: 'below the stories tray', path: '/', content: `<div>${STORIES_TRAY}${LINKED_BLOCK}</div>`, kept: '#tray' },
    {
        name: 'on a profile',
        path: '/maya/',
        content: `<div><header>maya</header>${TITLED_BLOCK}</div>`,
        kept: 'header',
    },
    {
        name: "in a section of a profile's header",
        path: '/maya/',
        content: `<header><img alt=""><section><p>Bio</p></section><section>${TITLED_BLOCK}</section></header>`,
        kept: 'p',
    },
    {
        name: 'that share a section with a bio',
        path: '/maya/',
        content: `<header><section><h4>Suggested for you</h4>${ACCOUNTS}<p>Bio</p></section></header>`,
        kept: 'p',
    },
    {
        name: "that share a parent with a profile's posts",
        path: '/maya/',
        content: `<div><h4>Suggested for you</h4>${ACCOUNTS}<p><a href="/maya/p/1/">${IMAGE}</a></p></div>`,
        kept: 'p',
    },
    {
        name: "that share a parent with a profile's highlights",
        path: '/maya/',
        content: `<div><h4>Suggested for you</h4>${ACCOUNTS}<p><a href="/stories/highlights/1/">${IMAGE}</a></p></div>`,
        kept: 'p',
    },
    {
        name: "in a profile's header, in an unlisted language",
        path: '/maya/',
        content: `<header><p>Bio</p>${ACCOUNTS.replace('<button>Follow</button>', '<div role="button">Takip Et</div>')}</header>`,
        kept: 'p',
    },
    {
        name: 'of a signed-out profile',
        path: '/maya/',
        content: `<header>maya</header><div><h4>Related accounts</h4>${ACCOUNTS}</div>`,
        kept: 'header',
    },
    { name: 'below a post', path: '/p/friend/', content: FRIEND_POST + TITLED_BLOCK, kept: '#friend' },
    { name: 'at an unlisted URL', path: '/new/page/', content: `<p>Page</p>${TITLED_BLOCK}`, kept: 'p' },
    {
        name: 'below notifications',
        path: '/notifications/',
        content: `<div><p><img alt="">noor liked your photo</p>${TITLED_BLOCK}</div>`,
        kept: 'p',
    },
];

for (const { name, path, content, kept } of ACCOUNT_BLOCKS) {
    test(`hides only the suggested accounts ${name}`, async ({ photoSite, page }) => {
        await openMain(photoSite, path, content);

        await expect(page.locator('#accounts')).toBeHidden();
        await expect(page.locator(kept)).toBeVisible();
    });
}

test('hides suggested accounts that load after their title', async ({ photoSite, page }) => {
    await openMain(photoSite, '/maya/', '<div id="block"><h4>Suggested for you</h4></div>');

    await appendHtml(page, '#block', ACCOUNTS);

    await expect(page.locator('#accounts')).toBeHidden();
});

test('keeps the header of a profile whose name is a label', async ({ photoSite, page }) => {
    await openMain(
        photoSite,
        '/follow/',
        '<header><section><h2>follow</h2><ul><li>12 posts</li></ul></section></header>',
    );

    await expect(page.getByText('12 posts')).toBeVisible();
});

test("keeps a profile's posts while the accounts above them are loading", async ({ photoSite, page }) => {
    await openMain(
        photoSite,
        '/maya/',
        `<div><h4>Suggested for you</h4><p><a href="/maya/p/1/">${IMAGE}</a></p></div>`,
    );

    await expect(page.locator('p')).toBeVisible();
});

test('keeps the comments after one whose author is named like a label', async ({ photoSite, page }) => {
    const comments = '<ul><li><h3><a href="/follow/">follow</a></h3></li><li id="next"><img alt="">Nice</li></ul>';
    await openMain(photoSite, '/p/friend/comments/', comments);

    await expect(page.locator('#next')).toBeVisible();
});

test('keeps a follower dialog that has a suggestions title', async ({ photoSite, page }) => {
    await openMain(photoSite, '/maya/', `<div role="dialog">${TITLED_BLOCK}</div>`);

    await expect(page.locator('#accounts')).toBeVisible();
});
