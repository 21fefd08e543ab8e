import type { ScriptConfig } from '../../src/filters/scriptConfig';
import { isFilterActive } from '../../src/filters/settings';
import type { VideoRuleFile, VideoRuleRouteName } from '../../src/filters/videoRuleSchema';
import {
    type AccessDecision,
    applyRouteRules,
    matchRoute,
    type RouteDecision,
    type RouteMatch,
} from '../shared/navigation/routes';

export type VideoRouteName = VideoRuleRouteName | 'signIn';

type GuardConfig = Pick<ScriptConfig<VideoRuleFile>, 'rules' | 'switches' | 'allowedVideoId'>;

export const SEARCH_HASH = '#searching';

const SEARCH_URL = `/${SEARCH_HASH}`;
const SUBSCRIPTIONS_URL = '/feed/subscriptions';
const SUBSCRIPTIONS_ONLY_ROUTES: VideoRouteName[] = ['subscriptions', 'watch'];

/** Sign-in, consent, account and legal pages, and the outbound redirector. No rule file can redefine them. */
const SIGN_IN_PATHS = [
    /^\/(signin|logout|account|verify|consent)([/_]|$)/,
    /^\/(select_site|channel_switcher|create_channel|upgrade_visitor_cookie|oops|t|redirect)(\/|$)/,
];

export function matchVideoRoute(rules: VideoRuleFile, url: URL): RouteMatch<VideoRouteName> {
    const isSignInPath = SIGN_IN_PATHS.some(pattern => pattern.test(url.pathname));
    return isSignInPath ? { name: 'signIn', id: null } : matchRoute(rules.routes, url);
}

/** Returns the one Short that this page may play, or null when Shorts are unfiltered or the page is a tab. */
export function getMessageVideoId({ switches, allowedVideoId }: GuardConfig): string | null {
    return isFilterActive(switches, 'hideShortVideo') ? allowedVideoId : null;
}

export function decideVideoRoute(url: URL, config: GuardConfig): RouteDecision {
    const { rules, switches } = config;
    const route = matchVideoRoute(rules, url);
    if (route.name === 'signIn') {
        return { action: 'allow' };
    }
    const messageVideoId = getMessageVideoId(config);
    if (messageVideoId) {
        return { action: route.id === messageVideoId ? 'allow' : 'returnToChat' };
    }
    if (switches.messagesOnly && !SUBSCRIPTIONS_ONLY_ROUTES.includes(route.name)) {
        const block: AccessDecision = { action: 'block', settingKey: 'messagesOnly' };
        return route.name === 'home' ? { action: 'redirect', url: SUBSCRIPTIONS_URL, fallback: block } : block;
    }
    const decision = applyRouteRules(rules.routeRules, switches, route.name);
    const isExploreBlocked = decision.action === 'block' && decision.settingKey === 'hideExplore';
    return isExploreBlocked ? { action: 'redirect', url: SEARCH_URL, fallback: decision } : decision;
}
