// Model-written pages of m.youtube.com, with every signal that the site gives each target.
import { SEARCH_PATH, SUBSCRIPTIONS_PATH } from '../video/elementCases';
import { AD_CLICK_URL, buildGrid, buildList, buildSection, SHORT_PATH, VIDEO_ID, WATCH_PATH } from '../video/markup';
import { buildMediaUrl } from '../video/player';
import { buildPlayerResponse, buildSearchResponse, VIDEO_ITEM } from '../video/responses';
import { markTarget, type TestPage } from './testPage';

const VIDEO = `<video autoplay src="${buildMediaUrl(8)}" onended="this.remove()"></video>`;
const SEARCH_BUTTON = '<button class="icon-button topbar-button-search-button">Search</button>';
const SHELF_HEADING = '<h2>People also watched</h2>';
const HOME_TAB = buildPivotTab('pivot-w2w');

function wrap(tag: string, content: string) {
    return `<${tag}>${content}</${tag}>`;
}

function buildPivotTab(className: string) {
    return `<div role="tab" class="pivot-bar-item-tab ${className}">Tab</div>`;
}

function buildApp(content: string, { player = '', searchButton = SEARCH_BUTTON, homeTab = HOME_TAB } = {}) {
    const shortsTab = markTarget('hideShortVideo', buildPivotTab('pivot-shorts'));
    const tabs = [homeTab, shortsTab, buildPivotTab('pivot-subs'), buildPivotTab('pivot-you')];
    return `<div id="player-container-id">${player}</div>
        <ytm-app>
            <header data-mode="browse"><yt-searchbox></yt-searchbox>${searchButton}<a href="/signin">Sign in</a></header>
            <ytm-pivot-bar-renderer role="tablist">
                ${tabs.map(tab => wrap('ytm-pivot-bar-item-renderer', tab)).join('')}
            </ytm-pivot-bar-renderer>
            <div class="page-container">${content}</div>
        </ytm-app>`;
}

function buildThumbnail(href = WATCH_PATH, badge = '') {
    return `<a href="${href}"><img alt="">${badge}</a>`;
}

function buildGridItem(thumbnail = buildThumbnail()) {
    return wrap('ytm-rich-item-renderer', wrap('yt-lockup-view-model', thumbnail));
}

function buildListItem(thumbnail = buildThumbnail()) {
    return wrap('ytm-video-with-context-renderer', wrap('ytm-media-item', thumbnail));
}

function buildShortsShelf(shelfTag: string, itemId?: string) {
    const thumbnail = markTarget('hideShortVideo', buildThumbnail(SHORT_PATH), itemId);
    return wrap(shelfTag, wrap('ytm-shorts-lockup-view-model', thumbnail));
}

function buildAd(tag: string, itemId?: string) {
    return markTarget('hideAds', wrap(tag, `Sponsored ${buildThumbnail(AD_CLICK_URL)}`), itemId);
}

function buildChip(attributes: string, content: string) {
    return `<ytm-chip-cloud-chip-renderer role="tab" ${attributes}>${content}</ytm-chip-cloud-chip-renderer>`;
}

function buildWatchPage(content: string, playerContent: string, playerClass = '') {
    const player = `<div id="player" playable="true"><div id="movie_player" class="${playerClass}">${playerContent}</div></div>`;
    return buildApp(wrap('ytm-watch', wrap('ytm-slim-video-metadata-section-renderer', 'Title') + content), { player });
}

function buildRelatedVideos(items: string) {
    return `<div class="related-items-container"><ytm-item-section-renderer section-identifier="related-items">
        <lazy-list>${items}</lazy-list></ytm-item-section-renderer></div>`;
}

const SHORT_THUMBNAIL = markTarget('hideShortVideo', buildThumbnail(SHORT_PATH, '<b data-style="SHORTS"></b>'));
const SUGGESTED_THUMBNAIL = markTarget('hideSuggested', buildThumbnail());
const SPINNER = wrap('ytm-continuation-item-renderer', '<div class="spinner"></div>');
const POST = wrap(
    'ytm-backstage-post-thread-renderer',
    markTarget('hideStories', wrap('ytm-backstage-post-renderer', '<a href="/post/1">Comments</a>')),
);
const EXPLORE_CHIP = markTarget(
    'hideExplore',
    buildChip('class="more-drawer" chip-style="STYLE_EXPLORE_LAUNCHER_CHIP"', 'Explore'),
);
const EXPLORE_DRAWER = wrap(
    'drawer-layout-container',
    ['/gaming', '/podcasts'].map(href => markTarget('hideExplore', `<a href="${href}">Category</a>`)).join(''),
);

export const VIDEO_PAGES: TestPage[] = [
    {
        name: "YouTube's Home",
        path: '/',
        switches: { hideStories: true },
        html: buildApp(
            buildGrid(
                EXPLORE_CHIP +
                    buildGridItem() +
                    buildGridItem(SHORT_THUMBNAIL) +
                    buildSection('shorts', buildShortsShelf('grid-shelf-view-model')) +
                    wrap('ytm-rich-item-renderer', buildAd('ad-slot-renderer')) +
                    buildSection('post', POST) +
                    SPINNER,
            ) + EXPLORE_DRAWER,
        ),
    },
    {
        name: "YouTube's hidden Home",
        path: '/',
        switches: { hideHomeFeed: true },
        html: buildApp(buildGrid(buildGridItem(markTarget('hideHomeFeed', buildThumbnail())) + SPINNER)),
    },
    {
        name: "YouTube's Subscriptions",
        path: SUBSCRIPTIONS_PATH,
        switches: { messagesOnly: true },
        html: buildApp(
            buildGrid(
                buildGridItem() +
                    buildSection('shorts', buildShortsShelf('ytm-reel-shelf-renderer')) +
                    buildSection(
                        'suggested',
                        wrap('ytm-rich-shelf-renderer', SHELF_HEADING + buildGridItem(SUGGESTED_THUMBNAIL)),
                    ),
                'FEsubscriptions',
            ),
            { searchButton: markTarget('messagesOnly', SEARCH_BUTTON), homeTab: markTarget('messagesOnly', HOME_TAB) },
        ),
    },
    {
        name: "YouTube's search results",
        path: SEARCH_PATH,
        html: buildApp(
            wrap(
                'ytm-search',
                buildChip('', markTarget('hideShortVideo', '<div class="chip-container" aria-label="Shorts"></div>')) +
                    buildList(
                        buildListItem() +
                            buildListItem(SHORT_THUMBNAIL) +
                            buildShortsShelf('grid-shelf-view-model') +
                            buildAd('ad-slot-renderer') +
                            buildAd('ytm-promoted-video-renderer') +
                            wrap(
                                'ytm-shelf-renderer',
                                SHELF_HEADING + wrap('ytm-vertical-list-renderer', buildListItem(SUGGESTED_THUMBNAIL)),
                            ),
                    ),
            ),
        ),
    },
    {
        name: "YouTube's search response",
        path: SEARCH_PATH,
        html: buildList(
            buildListItem() +
                buildShortsShelf('grid-shelf-view-model', 'short-1') +
                buildAd('ad-slot-renderer', 'ad-1'),
        ),
        responseJson: JSON.stringify(
            buildSearchResponse([
                VIDEO_ITEM,
                { gridShelfViewModel: { contents: [{ shortsLockupViewModel: { entityId: 'short-1' } }] } },
                { adSlotRenderer: { adSlotMetadata: { slotId: 'ad-1' } } },
            ]),
        ),
    },
    {
        name: 'a YouTube channel',
        path: '/@maya',
        switches: { hideStories: true },
        html: buildApp(
            markTarget('hideShortVideo', '<yt-tab-shape role="tab" tab-title="Shorts"></yt-tab-shape>') +
                markTarget('hideStories', '<yt-tab-shape role="tab" tab-title="Posts"></yt-tab-shape>') +
                buildList(buildListItem() + buildShortsShelf('ytm-reel-shelf-renderer')),
        ),
    },
    {
        name: "YouTube's watch page",
        path: WATCH_PATH,
        html: buildWatchPage(
            wrap('ytm-companion-slot', buildAd('ytm-companion-ad-renderer')) +
                buildRelatedVideos(buildListItem(SUGGESTED_THUMBNAIL) + SPINNER),
            `<div id="player-endscreen-container">${SUGGESTED_THUMBNAIL}</div>`,
        ),
    },
    {
        name: "YouTube's watch response",
        path: WATCH_PATH,
        html: buildWatchPage(
            buildRelatedVideos(buildListItem(markTarget('hideSuggested', buildThumbnail(), 'related-1'))),
            markTarget('hideAds', VIDEO, 'ad-1'),
            'ad-showing',
        ),
        responseJson: JSON.stringify([
            {
                playerResponse: {
                    ...buildPlayerResponse(VIDEO_ID, WATCH_PATH),
                    adPlacements: [{ adPlacementRenderer: { id: 'ad-1' } }],
                },
            },
            {
                watchNextResponse: {
                    contents: [{ itemSectionRenderer: { sectionIdentifier: 'related-items', id: 'related-1' } }],
                },
            },
        ]),
    },
    {
        name: "YouTube's Shorts player",
        path: SHORT_PATH,
        html: `<div id="player-shorts-container">${wrap('shorts-page', markTarget('hideShortVideo', VIDEO))}</div>`,
    },
];
