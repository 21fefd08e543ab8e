import type { SettingKey } from '../../src/filters/settings';
import {
    AD_CLICK_URL,
    buildElement,
    buildGrid,
    buildGridCard,
    buildList,
    buildListCard,
    buildSection,
    SHORT_PATH,
    SHORTS_SHELF,
    SHORTS_TILE,
    WATCH_PATH,
} from './markup';

export const SEARCH_PATH = '/results?search_query=bread';
export const SUBSCRIPTIONS_PATH = '/feed/subscriptions';
const REEL_SHELF = `<ytm-reel-shelf-renderer>${SHORTS_TILE}</ytm-reel-shelf-renderer>`;
export const VIDEO_SHELF = `<ytm-rich-shelf-renderer>${buildGridCard('shelf-video')}</ytm-rich-shelf-renderer>`;

export function buildPivotItem(id: string, className: string) {
    return buildElement('ytm-pivot-bar-item-renderer', id, `<div class="pivot-bar-item-tab ${className}">Tab</div>`);
}

export function buildGridWith(item: string, tabIdentifier?: string) {
    return buildGrid(item + buildGridCard('kept'), tabIdentifier);
}

export function buildListWith(item: string) {
    return buildList(item + buildListCard('kept'));
}

function buildTabs(title: string) {
    return (
        buildElement('yt-tab-shape tab-title="動画"', 'kept') +
        buildElement(`yt-tab-shape tab-title="${title}"`, 'filtered')
    );
}

/** Each page has one `filtered` element and a `kept` neighbour. */
export const ELEMENT_CASES: Partial<Record<SettingKey, [name: string, path: string, content: string][]>> = {
    hideShortVideo: [
        ['the Shorts tab', '/', buildPivotItem('filtered', 'pivot-shorts') + buildPivotItem('kept', 'pivot-w2w')],
        [
            'the Shorts tab of the fallback bar',
            '/',
            buildPivotItem('filtered', 'shorts') + buildPivotItem('kept', 'home'),
        ],
        ['a Shorts shelf on Home', '/', buildGridWith(buildSection('filtered', SHORTS_SHELF))],
        ['a single Short on Home', '/', buildGridWith(buildGridCard('filtered', SHORT_PATH))],
        [
            'a Shorts shelf with renamed tags',
            '/',
            buildGridWith(buildSection('filtered', `<new-tile><a href="${SHORT_PATH}"><img></a></new-tile>`)),
        ],
        [
            'a Shorts shelf in Subscriptions',
            SUBSCRIPTIONS_PATH,
            buildGridWith(buildSection('filtered', REEL_SHELF), 'FEsubscriptions'),
        ],
        [
            'a Shorts shelf in search',
            SEARCH_PATH,
            buildListWith(buildElement('grid-shelf-view-model', 'filtered', SHORTS_TILE)),
        ],
        [
            'a Short with an absolute link',
            SEARCH_PATH,
            buildListWith(buildElement(`a href="https://www.youtube.com${SHORT_PATH}"`, 'filtered', '<img>Title')),
        ],
        ['a Short in a search card', SEARCH_PATH, buildListWith(buildListCard('filtered', SHORT_PATH))],
        [
            'a card that only its badge marks as a Short',
            SEARCH_PATH,
            buildListWith(buildListCard('filtered', WATCH_PATH, '<b data-style="SHORTS">ショート</b>')),
        ],
        [
            'a Short in a shelf with videos',
            SEARCH_PATH,
            `<grid-shelf-view-model>${buildElement('ytm-shorts-lockup-view-model', 'filtered')}${buildGridCard('kept')}</grid-shelf-view-model>`,
        ],
        [
            'a Shorts shelf in a day of the history',
            '/feed/history',
            buildListWith(buildElement('ytm-reel-shelf-renderer', 'filtered')),
        ],
        ['a Short among related videos', WATCH_PATH, buildListWith(buildListCard('filtered', SHORT_PATH))],
        ["a channel's Shorts tab in Japanese", '/@maya', buildTabs('ショート')],
    ],
    hideExplore: [
        [
            'the Explore chip',
            '/',
            buildElement('ytm-chip-cloud-chip-renderer chip-style="STYLE_EXPLORE_LAUNCHER_CHIP"', 'filtered') +
                buildElement('ytm-chip-cloud-chip-renderer chip-style="STYLE_HOME_FILTER"', 'kept'),
        ],
        [
            'the Explore drawer',
            '/',
            buildGridWith('') + buildElement('drawer-layout-container', 'filtered', '<a href="/gaming">Gaming</a>'),
        ],
    ],
    hideAds: [
        [
            'an ad on Home',
            '/',
            buildGridWith(
                buildElement('ytm-rich-item-renderer', 'filtered', '<ad-slot-renderer>Ad</ad-slot-renderer>'),
            ),
        ],
        ['an ad in search', SEARCH_PATH, buildListWith(buildElement('ad-slot-renderer', 'filtered'))],
        [
            'an ad that only its link identifies',
            SEARCH_PATH,
            buildListWith(buildElement('new-card', 'filtered', `<a href="${AD_CLICK_URL}">Visit</a>`)),
        ],
        ['a product sticker', WATCH_PATH, buildListWith(buildElement('yt-overlay-product-sticker', 'filtered'))],
        ['a promotion bar', '/', buildGridWith(buildElement('yt-mealbar-promo-renderer', 'filtered'))],
        ['a promoted video', SEARCH_PATH, buildListWith(buildElement('ytm-promoted-video-renderer', 'filtered'))],
        [
            'the ad below the player',
            WATCH_PATH,
            buildListWith(
                buildElement('ytm-companion-slot', 'filtered', buildElement('ytm-companion-ad-renderer', 'ad')),
            ),
        ],
    ],
    hideSuggested: [
        [
            'related videos',
            WATCH_PATH,
            buildElement('ytm-item-section-renderer', 'kept') +
                buildElement('ytm-item-section-renderer section-identifier="related-items"', 'filtered'),
        ],
        ['"People also watched" in search', SEARCH_PATH, buildListWith(buildElement('ytm-shelf-renderer', 'filtered'))],
        [
            'the end screen',
            WATCH_PATH,
            buildElement('div id="player-control-container"', 'kept') +
                buildElement('div id="player-endscreen-container"', 'filtered'),
        ],
        [
            'a suggested shelf in Subscriptions',
            SUBSCRIPTIONS_PATH,
            buildGridWith(buildSection('filtered', VIDEO_SHELF), 'FEsubscriptions'),
        ],
    ],
    hideStories: [
        [
            'a post',
            '/',
            buildGridWith(buildSection('filtered', buildElement('ytm-backstage-post-thread-renderer', 'post'))),
        ],
        ["a channel's Posts tab", '/@maya', buildTabs('Posts')],
    ],
    hideHomeFeed: [
        ['the home grid', '/', buildGrid(buildGridCard('filtered')) + buildPivotItem('kept', 'pivot-subs')],
        [
            'the cards below the signed-out search box',
            '/',
            buildGrid(
                buildSection('kept', buildElement('ytm-search-bar-entry-point-view-model', 'search')) +
                    buildGridCard('filtered'),
            ),
        ],
    ],
    messagesOnly: [
        [
            'the Home tab',
            SUBSCRIPTIONS_PATH,
            buildPivotItem('filtered', 'pivot-w2w') + buildPivotItem('kept', 'pivot-you'),
        ],
        [
            'the search field',
            SUBSCRIPTIONS_PATH,
            buildElement('yt-searchbox', 'filtered') + buildPivotItem('kept', 'pivot-subs'),
        ],
    ],
};
