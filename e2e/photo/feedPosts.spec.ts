import { expectPlaybackPrevented } from '../support/media';
import { buildDocument, expect, test } from '../support/site';
import {
    appendHtml,
    AUDIO_LINK,
    buildAd,
    buildPost,
    buildReel,
    buildSuggestedPost,
    getVisiblePostIds,
    IMAGE,
    openMain,
    VIDEO,
} from './fixtures/markup';

const FRIEND_POST = buildPost('friend');

const FILTERED_POSTS = {
    'a reel whose link wraps its video': { media: `<a href="/reels/post/">${VIDEO}</a>` },
    'a reel whose video is not mounted yet': { media: `<a href="/maya/reel/post/">${IMAGE}</a>` },
    'a reel whose link lies beside its video': { media: `${VIDEO}<a href="/reels/post/"></a>` },
    'a reel whose video links to an unlisted path': { media: `<a href="/clips/post/">${VIDEO}</a>` },
    'an ad whose picture links to the click host': { media: `<a href="https://www.facebook.com/click/">${IMAGE}</a>` },
    'an ad with only a redirect link': {
        media: `<a href="https://www.facebook.com/ads/ig_redirect/?d=1">${IMAGE}</a>`,
    },
    'an ad that links to its explanation': { authorRow: '<a href="https://www.facebook.com/ads/about/">?</a>' },
    'an ad labelled in Swahili': { authorRow: '<span>Imedhaminiwa</span>' },
    'an ad labelled "Ad"': { authorRow: '<span>Ad</span>' },
    'an ad labelled in Japanese': { authorRow: '<span>広告</span>' },
    'an ad label with zero-width characters': { authorRow: '<span>Spon\u200bsor\u200ded\ufeff</span>' },
    'a suggestion label': { authorRow: '<span>Vorschläge für dich</span>' },
    'a Follow label in a button element': { authorRow: '<button><div>Suivre</div></button>' },
    'a Follow button in an unlisted language': { authorRow: '<div role="button">Takip Et</div>' },
};

const KEPT_POSTS = {
    'a paid partnership': { authorRow: '<div role="button">Paid partnership</div>' },
    'a "Following" button in Japanese': { authorRow: '<div role="button">フォロー中</div>' },
    'a photo with a music link': { authorRow: AUDIO_LINK },
    'a carousel with music and a video': { authorRow: AUDIO_LINK, media: `<ul><li>${VIDEO}</li></ul>` },
    'a video with a music link': { authorRow: AUDIO_LINK, media: VIDEO },
    'a video whose caption links to a reel': { media: VIDEO, caption: '<a href="/reel/1/">my reel</a>' },
    'a video that is not a reel': { media: VIDEO },
    'a caption that reads "Sponsored"': { caption: 'Sponsored' },
    'a caption that reads "Follow"': { caption: '<div role="button">Follow</div>' },
    'the hashtags #reel and #reels': {
        caption: '<a href="/explore/tags/reel/">#reel</a><a href="/explore/tags/reels/">#reels</a>',
    },
    'a photo whose caption links to a reel': {
        caption: '<a href="/reel/1/">my reel</a><a href="/reels/2/"><span>another</span></a>',
    },
    'an author named "sponsored"': { author: 'sponsored' },
    'a location named "Ad"': { authorRow: '<a href="/explore/locations/1/ad/">Ad</a>' },
    'an unrelated text button': { authorRow: '<button>Translate</button>' },
    'a "Following" button': { authorRow: '<div role="button">Following</div>' },
    'a collaboration with "2 others"': { authorRow: 'and <div role="button">2 others</div>' },
};

for (const [name, parts] of Object.entries(FILTERED_POSTS)) {
    test(`hides ${name}`, async ({ photoSite, page }) => {
        await openMain(photoSite, '/', buildPost('post', parts) + FRIEND_POST);

        expect(await getVisiblePostIds(page)).toEqual(['friend']);
    });
}

for (const [name, parts] of Object.entries(KEPT_POSTS)) {
    test(`keeps ${name}`, async ({ photoSite, page }) => {
        await openMain(photoSite, '/', buildPost('post', parts) + buildAd('ad'));

        expect(await getVisiblePostIds(page)).toEqual(['post']);
    });
}

test('tells the author row from the caption in a post without media or an action bar', async ({ photoSite, page }) => {
    await openMain(
        photoSite,
        '/',
        `<article id="ad"><div><a href="/shop/">shop</a><span>Sponsored</span></div><p>Buy</p></article>
        <article id="friend"><div><a href="/maya/">maya</a></div><p>Sponsored</p></article>`,
    );

    expect(await getVisiblePostIds(page)).toEqual(['friend']);
});

test('reads the author row of a post whose avatar is a bare image', async ({ photoSite, page }) => {
    const posts = buildAd('ad') + buildPost('friend', { caption: 'Sponsored' });

    await openMain(photoSite, '/', posts.replaceAll(' role="link"', ''));

    expect(await getVisiblePostIds(page)).toEqual(['friend']);
});

test('filters a feed that is not inside `main`', async ({ photoSite, page }) => {
    await photoSite.serve('/', buildDocument(buildAd('ad') + FRIEND_POST));

    await photoSite.open('/');

    expect(await getVisiblePostIds(page)).toEqual(['friend']);
});

test("keeps a post whose author's name is a button", async ({ photoSite, page }) => {
    await openMain(
        photoSite,
        '/',
        `<article id="friend"><div role="button">maya</div><time>2h</time>${IMAGE}</article>`,
    );

    expect(await getVisiblePostIds(page)).toEqual(['friend']);
});

test('keeps the logged-out landing page, whose article has a text button', async ({ photoSite, page }) => {
    await openMain(photoSite, '/', `<article><p>Welcome</p><div role="button">Log in</div>${IMAGE}</article>`);

    await expect(page.getByRole('button', { name: 'Log in' })).toBeVisible();
});

test('hides an inserted post before its first frame', async ({ photoSite, page }) => {
    await openMain(photoSite, '/', FRIEND_POST);

    const visibility = await page.locator('main').evaluate(async (main, html) => {
        main.insertAdjacentHTML('beforeend', html);
        await new Promise(requestAnimationFrame);
        return getComputedStyle(main.lastElementChild!).visibility;
    }, buildAd('ad'));

    expect(visibility).toBe('hidden');
});

test('a hidden post says "Hidden by your filters"', async ({ photoSite, page }) => {
    await openMain(photoSite, '/', buildAd('ad'));

    const content = await page.locator('#ad').evaluate(post => getComputedStyle(post, '::after').content);

    expect(content).toBe('"Hidden by your filters"');
});

test('a label that arrives late hides the ad without moving the next post', async ({ photoSite, page }) => {
    await openMain(photoSite, '/', ['ad', 'friend', 'third', 'fourth'].map(code => buildPost(code)).join(''));
    await page.evaluate(() => scrollTo(0, 200));
    const boxBefore = await page.locator('#friend').boundingBox();

    await appendHtml(page, '#ad .row', '<span>Sponsored</span>');

    await expect(page.locator('#ad')).toBeHidden();
    expect(await page.locator('#friend').boundingBox()).toEqual(boxBefore);
});

test("shows an ad's node again when only its text is reused for a friend's post", async ({ photoSite, page }) => {
    await openMain(photoSite, '/', buildAd('post'));
    await expect(page.locator('#post')).toBeHidden();

    await page.locator('.label').evaluate(label => (label.firstChild!.nodeValue = 'Lisbon'));

    await expect(page.locator('#post')).toBeVisible();
});

test("hides a post's node when only its link is reused for a reel", async ({ photoSite, page }) => {
    await openMain(photoSite, '/', buildPost('post', { media: `<a id="media" href="/p/post/">${IMAGE}</a>` }));

    await page.locator('#media').evaluate(link => link.setAttribute('href', '/reels/post/'));

    await expect(page.locator('#post')).toBeHidden();
});

test('keeps the video of a hidden ad paused', async ({ photoSite, page }) => {
    await openMain(photoSite, '/', buildAd('ad', VIDEO));

    await expectPlaybackPrevented(page.locator('video'));
});

test('filters the feed that stays mounted under a story', async ({ photoSite, page }) => {
    await openMain(photoSite, '/', buildAd('ad') + FRIEND_POST);

    await photoSite.pushState('/stories/maya/1/');
    await appendHtml(page, 'main', buildReel('reel'));

    expect(await getVisiblePostIds(page)).toEqual(['friend']);
});

test("keeps a stranger's post that is opened from a profile", async ({ photoSite, page }) => {
    await openMain(photoSite, '/noor/', '');

    await photoSite.pushState('/p/stranger/');
    await appendHtml(page, 'main', buildSuggestedPost('stranger'));

    await expect(page.locator('#stranger')).toBeVisible();
});

test("shows a stranger's post whose page rendered before the URL changed", async ({ photoSite, page }) => {
    await openMain(photoSite, '/', buildAd('ad') + buildSuggestedPost('stranger'));

    await photoSite.pushState('/p/stranger/');

    expect(await getVisiblePostIds(page)).toEqual(['stranger']);
});
