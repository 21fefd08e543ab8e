import type { ScriptConfig } from '../../src/filters/scriptConfig';
import type { VideoRuleFile, VideoRuleRouteName } from '../../src/filters/videoRuleSchema';
import {
    type AccessDecision,
    applyRouteRules,
    matchRoute,
    type RouteDecision,
    type RouteMatch,
} from '../shared/navigation/routes';
import { isShortsPlaylist } from './playlists';

export type VideoRouteName = VideoRuleRouteName | 'signIn';

type GuardConfig = Pick<ScriptConfig<VideoRuleFile>, 'rules' | 'switches' | 'isSingleVideoViewer' | 'allowedVideoId'>;

export const SEARCH_HASH = '#searching';

const SEARCH_URL = `/${SEARCH_HASH}`;
const SUBSCRIPTIONS_URL = '/feed/subscriptions';
const SUBSCRIPTIONS_ONLY_ROUTES: VideoRouteName[] = ['subscriptions', 'watch', 'channel', 'playlist', 'library'];

/** Sign-in, consent, account and legal pages, and the outbound redirector. No rule file can redefine them. */
const SIGN_IN_PATHS = [
    /^\/(signin|logout|account|verify|consent)([/_]|$)/,
    /^\/(select_site|channel_switcher|create_channel|upgrade_visitor_cookie|oops|t|redirect)(\/|$)/,
];

export function matchVideoRoute(rules: VideoRuleFile, url: URL): RouteMatch<VideoRouteName> {
    if (SIGN_IN_PATHS.some(pattern => pattern.test(url.pathname))) {
        return { name: 'signIn', id: null };
    }
    const route = matchRoute(rules.routes, url);
    const isShortsList = route.name !== 'short' && isShortsPlaylist(url.searchParams.get('list') ?? '');
    return isShortsList ? { ...route, name: 'shortsGrid' } : route;
}

/** `isShort` tells whether the video of a `/watch` URL is known to be a Short. */
export function decideVideoRoute(
    url: URL,
    { rules, switches, isSingleVideoViewer, allowedVideoId }: GuardConfig,
    isShort: (videoId: string | null) => boolean,
): RouteDecision {
    const route = matchVideoRoute(rules, url);
    if (route.name === 'signIn') {
        return { action: 'allow' };
    }
    if (isSingleVideoViewer) {
        return { action: route.id !== null && route.id === allowedVideoId ? 'allow' : 'returnToChat' };
    }
    const routeName = isShort(route.id) ? 'short' : route.name;
    const isSearching = url.hash === SEARCH_HASH;
    if (switches.messagesOnly && (isSearching || !SUBSCRIPTIONS_ONLY_ROUTES.includes(routeName))) {
        const block: AccessDecision = { action: 'block', settingKey: 'messagesOnly' };
        const isHome = routeName === 'home' && !isSearching;
        return isHome ? { action: 'redirect', url: SUBSCRIPTIONS_URL, fallback: block } : block;
    }
    const decision = applyRouteRules(rules.routeRules, switches, routeName);
    const isExploreBlocked = decision.action === 'block' && decision.settingKey === 'hideExplore';
    return isExploreBlocked ? { action: 'redirect', url: SEARCH_URL, fallback: decision } : decision;
}
