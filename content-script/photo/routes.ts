import type { PhotoRuleFile, PhotoRuleRouteName } from '../../src/filters/photoRuleSchema';
import { type FilterSwitches, isFilterActive } from '../../src/filters/settings';
import {
    type AccessDecision,
    applyRouteRules,
    matchRoute,
    type Route,
    type RouteDecision,
    type RouteMatch,
} from '../shared/navigation/routes';

export type PhotoRouteName = PhotoRuleRouteName | 'signIn';

export type PhotoRoute = RouteMatch<PhotoRouteName>;

export const FEED_ROUTES: PhotoRouteName[] = ['home', 'following'];
/** The feed stays mounted under a story. */
export const MOUNTED_FEED_ROUTES: PhotoRouteName[] = [...FEED_ROUTES, 'story'];
export const MESSAGE_ROUTES: PhotoRouteName[] = ['inbox', 'chat', 'call'];
/** The pages of one reel, story or post, which a message can open. */
export const ITEM_ROUTES: PhotoRouteName[] = ['reel', 'reelDetails', 'story', 'post', 'postDetails'];
/** The routes of a URL that the rule file does not list: any path of one segment matches `profile`. */
export const UNLISTED_URL_ROUTES: PhotoRouteName[] = ['profile', 'other'];

const INBOX_URL = '/direct/inbox/';
const SEARCH_URL = '/explore/search/';

const SIGN_IN_PREFIXES = [
    'accounts',
    'auth_platform',
    'challenge',
    'checkpoint',
    'consent',
    'fxcal',
    'legal',
    'oauth',
    'privacy',
    'terms',
];

/** Matched before the rule file's routes, so that no rule file can block sign-in, consent or account pages. */
const FIXED_ROUTES: Route<PhotoRouteName>[] = [
    { name: 'activity', patterns: ['/accounts/activity/**'] },
    { name: 'signIn', patterns: SIGN_IN_PREFIXES.map(prefix => `/${prefix}/**`) },
];

export function matchPhotoRoute(rules: PhotoRuleFile, url: URL): PhotoRoute {
    return matchRoute([...FIXED_ROUTES, ...rules.routes], url);
}

/** Returns the decision for a route that no message opened. */
export function decidePhotoRoute(
    routeName: PhotoRouteName,
    rules: PhotoRuleFile,
    switches: FilterSwitches,
): RouteDecision {
    if (switches.messagesOnly && routeName !== 'signIn' && !MESSAGE_ROUTES.includes(routeName)) {
        const block: AccessDecision = { action: 'block', settingKey: 'messagesOnly' };
        return FEED_ROUTES.includes(routeName) ? { action: 'redirect', url: INBOX_URL, fallback: block } : block;
    }
    if (isFilterActive(switches, 'hideExplore') && routeName === 'explore') {
        // A style rule hides the grid on `explore` too, so the fallback leaves only the search field.
        return { action: 'redirect', url: SEARCH_URL, fallback: { action: 'allow' } };
    }
    return applyRouteRules(rules.routeRules, switches, routeName);
}
