// Model-written pages of instagram.com, with every signal that the site gives each target.
import { buildScroller, buildSlide } from '../photo/fixtures/chat';
import { createFeedResponse, createPostNode, createSuggestedNode, createUser } from '../photo/fixtures/feed';
import { buildPost, buildReel, buildSuggestedPost, ICON, IMAGE, REEL_ICON, TAB_BAR } from '../photo/fixtures/markup';
import { markTarget, type TestPage } from './testPage';

const FRIEND_POST = buildPost('friend');
const AD_CONTENT = `<div><a href="/shop/"><span>shop</span></a><span>Sponsored</span></div>
    <div><a href="https://www.facebook.com/ads/ig_redirect/?d=1">${IMAGE}</a></div>`;
const AD_POST = `<article><div>${AD_CONTENT}<div><section><div role="button">${ICON}</div></section></div></div></article>`;
const STORIES_TRAY = `<div data-pagelet="story_tray"><div role="presentation"><ul><li>
    ${markTarget('hideStories', '<div role="button"><canvas></canvas><img alt=""><span>maya</span></div>')}
</li></ul></div></div>`;
const ACCOUNTS = markTarget(
    'hideSuggested',
    `<ul>${['noor', 'omar', 'pia'].map(name => `<li><img alt=""><a href="/${name}/">${name}</a><button>Follow</button></li>`).join('')}</ul>`,
);
const DIVIDER = `<div><img src="/illo-confirm-refresh-light.png"><span>You're all caught up</span><h3>Suggested Posts</h3></div>`;

function buildApp(content: string) {
    const tabBar = TAB_BAR.replace('<a href="/reels/">', link => markTarget('hideShortVideo', link));
    return `<main>${content}</main>${tabBar}`;
}

function buildTile(href: string, badge = '') {
    return `<a href="${href}" style="display: block">${IMAGE}${badge}</a>`;
}

export const PHOTO_PAGES: TestPage[] = [
    {
        name: "Instagram's feed",
        path: '/',
        switches: { hideStories: true },
        html: buildApp(`${STORIES_TRAY}<div>
            ${FRIEND_POST}
            ${markTarget('hideAds', AD_POST)}
            ${markTarget('hideShortVideo', buildReel('reel-1'))}
            ${markTarget('hideSuggested', buildSuggestedPost('suggested-1'))}
            <div><div><span>Suggested for you</span><a href="/explore/people/">See all</a></div>${ACCOUNTS}</div>
            ${buildPost('last')}
            ${DIVIDER}
            ${markTarget('hideSuggested', buildPost('later'))}
        </div>`),
    },
    {
        name: "Instagram's feed response",
        path: '/',
        html: buildApp(`<div>
            ${FRIEND_POST}
            ${markTarget('hideAds', AD_POST, 'ad-1')}
            ${markTarget('hideShortVideo', buildReel('reel-1'), 'reel-1')}
            ${markTarget('hideSuggested', buildPost('suggested-1'), 'suggested-1')}
            ${markTarget('hideSuggested', buildPost('unfollowed-1'), 'unfollowed-1')}
        </div>`),
        responseJson: JSON.stringify(
            createFeedResponse(
                [
                    createPostNode('friend', { inventory_source: 'media_or_ad' }),
                    { media: null, ad: { ad_id: 'ad-1' } },
                    createPostNode('reel-1', { product_type: 'clips' }),
                    createSuggestedNode('suggested-1'),
                    createPostNode('unfollowed-1', {
                        inventory_source: 'mixed_unconnected',
                        user: createUser('3', false),
                    }),
                ],
                null,
            ),
        ),
    },
    {
        name: "Instagram's hidden feed",
        path: '/',
        switches: { hideHomeFeed: true },
        html: buildApp(markTarget('hideHomeFeed', FRIEND_POST)),
    },
    {
        name: "Instagram's search page",
        path: '/explore/search/',
        html: buildApp(`<nav><input type="search"></nav>
            <div>${[1, 2, 3].map(code => markTarget('hideExplore', buildTile(`/p/${code}/`))).join('')}</div>`),
    },
    {
        name: 'an Instagram profile',
        path: '/maya/',
        html: buildApp(`<header><h2>maya</h2><section><h4>Suggested for you</h4>${ACCOUNTS}</section></header>
            <div role="tablist">
                <a href="/maya/">${ICON}</a>
                ${markTarget('hideShortVideo', '<a href="/maya/reels/"><svg aria-label="Reels"></svg></a>')}
            </div>
            <div>
                ${buildTile('/maya/p/1/')}
                ${markTarget('hideShortVideo', buildTile('/maya/reel/2/', REEL_ICON))}
                ${markTarget('hideShortVideo', buildTile('/p/3/', REEL_ICON.replace('Clipe', 'Clip')))}
            </div>`),
    },
    {
        name: 'an Instagram story',
        path: '/stories/maya/1/',
        html: `<section><a href="/maya/">maya</a>${markTarget('hideAds', `<div>${AD_CONTENT}</div>`, 'ad-1')}</section>`,
        responseJson: JSON.stringify({ data: { xdt_injected_story_units: { ad_media_items: [{ id: 'ad-1' }] } } }),
    },
    {
        name: "Instagram's Reels player",
        path: '/reels/abc/',
        html: buildApp(buildScroller(markTarget('hideShortVideo', buildSlide('first')) + buildSlide('next'))),
    },
];
