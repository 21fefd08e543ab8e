import { applyRouteRules, matchRoute, type RouteDecision } from './routes';
import type { ScriptConfig } from './scriptConfig';
import { isFilterActive } from './settings';

type GuardConfig = Pick<ScriptConfig, 'rules' | 'switches' | 'allowedVideoId'>;

export const SEARCH_HASH = '#searching';

const SEARCH_URL = `/${SEARCH_HASH}`;
const SUBSCRIPTIONS_URL = '/feed/subscriptions';
const SUBSCRIPTIONS_ONLY_ROUTES = ['subscriptions', 'watch'];

/** Sign-in, consent, account and legal pages, and the outbound redirector, which the app unwraps. */
const ALWAYS_ALLOWED_PATHS = [
    /^\/(signin|logout|account|verify|consent)([/_]|$)/,
    /^\/(select_site|channel_switcher|create_channel|upgrade_visitor_cookie|oops|t|redirect)(\/|$)/,
];

/** Returns the one Short that this page may play, or null when Shorts are unfiltered or the page is a tab. */
export function getMessageVideoId({ switches, allowedVideoId }: GuardConfig): string | null {
    return isFilterActive(switches, 'hideShortVideo') ? allowedVideoId : null;
}

export function decideVideoRoute(url: URL, config: GuardConfig): RouteDecision {
    if (ALWAYS_ALLOWED_PATHS.some(pattern => pattern.test(url.pathname))) {
        return { action: 'allow' };
    }
    const { rules, switches } = config;
    const route = matchRoute(rules.routes, url);
    const messageVideoId = getMessageVideoId(config);
    if (messageVideoId) {
        return { action: route.id === messageVideoId ? 'allow' : 'returnToChat' };
    }
    if (switches.messagesOnly && !SUBSCRIPTIONS_ONLY_ROUTES.includes(route.name)) {
        return route.name === 'home'
            ? { action: 'redirect', url: SUBSCRIPTIONS_URL }
            : { action: 'block', settingKey: 'messagesOnly' };
    }
    const decision = applyRouteRules(rules.routeRules, switches, route.name);
    const isExploreBlocked = decision.action === 'block' && decision.settingKey === 'hideExplore';
    return isExploreBlocked ? { action: 'redirect', url: SEARCH_URL } : decision;
}
