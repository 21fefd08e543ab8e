import type { CheckOutcome, PageCheck } from '../../shared/checks/pageChecks';
import { findAll, findHighestAncestor, isVisible } from '../../shared/dom/tree';
import { getLinkUrl } from '../../shared/navigation/links';
import type { PhotoContext } from '../context';
import { type PhotoRouteName, UNLISTED_URL_ROUTES } from '../routes';

const EXPLORE_TAB_SELECTOR = 'a[href="/explore/"]';
const HOME_TAB_SELECTOR = 'a[href="/"]';
const UNTITLED_SEARCH_FIELD_SELECTOR = 'main:not(:has(header,h1)) nav input';
/** Excludes `story`, to which an avatar in the search results can link. */
const TILE_ROUTES: PhotoRouteName[] = ['post', 'reel', 'other'];
const GRID_COLUMN_COUNT = 3;
/** A tile is a third of the viewport's width, and an avatar about a tenth. */
const MIN_TILE_WIDTH_RATIO = 0.25;
/** The Reels player preloads its next videos. */
const MIN_PLAYER_VIDEO_COUNT = 2;

function getLinkRouteName({ route }: PhotoContext, element: Element): PhotoRouteName | null {
    const url = getLinkUrl(element);
    return url && route.matchUrl(url).name;
}

/** Returns the links of the smallest element that holds both the Home and the Explore tab, and no page content. */
function findTabs(): Element[] {
    const exploreTab = document.querySelector(EXPLORE_TAB_SELECTOR);
    const exploreSlot =
        exploreTab && findHighestAncestor(exploreTab, parent => !parent.querySelector(HOME_TAB_SELECTOR));
    const tabBar = exploreSlot?.parentElement;
    return tabBar && !tabBar.querySelector('main,article,footer') ? findAll('a[href^="/"]', tabBar) : [];
}

/** Fails for a tab bar with no hidden Reels tab and a visible unknown tab. The profile tab is known by its avatar. */
function checkReelsTab(context: PhotoContext): CheckOutcome {
    const candidateTabs = findTabs().filter(tab => {
        const routeName = getLinkRouteName(context, tab);
        const isUnknown = routeName !== null && UNLISTED_URL_ROUTES.includes(routeName) && !tab.querySelector('img');
        return isUnknown || routeName === 'reelList';
    });
    if (candidateTabs.length === 0) {
        return 'inconclusive';
    }
    return candidateTabs.every(isVisible) ? 'failed' : 'passed';
}

/** At an unlisted URL, the search page is a signed-in page with an empty search field, no query and no title. */
function isSearchPage({ route, state }: PhotoContext): boolean {
    const { name, url } = route.current;
    if (name === 'explore' || name === 'search') {
        return true;
    }
    const field = document.querySelector<HTMLInputElement>(UNTITLED_SEARCH_FIELD_SELECTOR);
    return state.current.isSignedIn && url.search === '' && field?.value === '';
}

/** Fails for a clickable picture of a tile's size, or for a row of pictures that link to no account or search. */
function checkSearchGrid(context: PhotoContext): CheckOutcome {
    if (!isSearchPage(context)) {
        return 'inconclusive';
    }
    const pictures = findAll(':is(a,[role=link],[role=button]) :is(img,video):not(article *)').filter(isVisible);
    const itemPictures = pictures.filter(picture => {
        const routeName = getLinkRouteName(context, picture);
        return routeName !== null && TILE_ROUTES.includes(routeName);
    });
    const hasLargePicture = pictures.some(picture => picture.clientWidth >= innerWidth * MIN_TILE_WIDTH_RATIO);
    return hasLargePicture || itemPictures.length >= GRID_COLUMN_COUNT ? 'failed' : 'passed';
}

/**
 * The check fails for several visible videos that belong to no post or tile. It passes once that URL has lost them, as
 * after a slow navigation, and where a listed `reel` URL has the player or a link.
 */
function createReelPlayerCheck(context: PhotoContext): () => CheckOutcome {
    let failedPath: string | null = null;
    return () => {
        const { name, url } = context.route.current;
        const videoCount = findAll('video:not(article *,a *)').filter(isVisible).length;
        if (name === 'reel') {
            return videoCount > 0 ? 'passed' : 'inconclusive';
        }
        if (videoCount >= MIN_PLAYER_VIDEO_COUNT) {
            failedPath = url.pathname;
            return 'failed';
        }
        const hasReelLink = findAll('a[href*="/reel"]').some(link => getLinkRouteName(context, link) === 'reel');
        return url.pathname === failedPath || hasReelLink ? 'passed' : 'inconclusive';
    };
}

/** Returns the checks that recognise a filter's target by its layout, independently of the rule file's selectors. */
export function createLayoutChecks(context: PhotoContext): PageCheck<PhotoRouteName>[] {
    return [
        {
            id: 'reels-tab',
            settingKey: 'hideShortVideo',
            cause: 'missingMatch',
            evaluate: () => checkReelsTab(context),
        },
        {
            id: 'explore-grid',
            settingKey: 'hideExplore',
            cause: 'leak',
            routes: ['explore', 'search', 'results', ...UNLISTED_URL_ROUTES],
            evaluate: () => checkSearchGrid(context),
        },
        {
            id: 'reel-player',
            settingKey: 'hideShortVideo',
            cause: 'leak',
            routes: [...UNLISTED_URL_ROUTES, 'reel'],
            evaluate: createReelPlayerCheck(context),
        },
    ];
}
