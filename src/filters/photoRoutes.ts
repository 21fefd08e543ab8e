import { applyRouteRules, matchRoute, type RouteDecision, type RouteMatch } from './routes';
import type { CommonRules } from './ruleFields';
import { type FilterSwitches, isFilterActive } from './settings';

export interface ViewerContext {
    /** Set while a chat, or the one item that was opened from it, is the current page. */
    cameFromChatUrl: string | null;
    /** The id of that item: a reel, a story, or a post, which can turn out to be a reel. */
    allowedVideoId: string | null;
    isViewerOpen: boolean;
}

export const EMPTY_VIEWER_CONTEXT: ViewerContext = { cameFromChatUrl: null, allowedVideoId: null, isViewerOpen: false };

/** Login, consent and account pages. They are code, so no rule file can lock a user out. */
const ALWAYS_ALLOWED_PATH =
    /^\/(accounts|auth_platform|challenge|checkpoint|consent|fxcal|legal|oauth|privacy|terms)(\/|$)/;
const ITEM_ROUTES = ['reel', 'story', 'post', 'postDetails'];
const MESSAGE_ROUTES = ['inbox', 'chat'];

export const FEED_ROUTES = ['home', 'following'];

/** The decision for a route that was not opened from a chat. */
function decideDefaultRoute(routeName: string, rules: CommonRules, switches: FilterSwitches): RouteDecision {
    if (switches.messagesOnly && !MESSAGE_ROUTES.includes(routeName)) {
        return FEED_ROUTES.includes(routeName)
            ? { action: 'redirect', url: '/direct/inbox/' }
            : { action: 'block', settingKey: 'messagesOnly' };
    }
    if (isFilterActive(switches, 'hideExplore') && routeName === 'explore') {
        return { action: 'redirect', url: '/explore/search/' };
    }
    return applyRouteRules(rules.routeRules, switches, routeName);
}

export function decidePhotoRoute(
    url: URL,
    rules: CommonRules,
    switches: FilterSwitches,
    context: ViewerContext,
): RouteDecision {
    if (ALWAYS_ALLOWED_PATH.test(url.pathname)) {
        return { action: 'allow' };
    }
    const route = matchRoute(rules.routes, url);
    const decision = decideDefaultRoute(route.name, rules, switches);
    if (context.cameFromChatUrl === null || !ITEM_ROUTES.includes(route.name)) {
        return decision;
    }
    if (context.allowedVideoId === null || context.allowedVideoId === route.id) {
        return { action: 'allow' };
    }
    return decision.action === 'block' || context.isViewerOpen ? { action: 'returnToChat' } : decision;
}

/** Returns the context after the page has moved to `url`. A `/share/` link has no id until it has redirected. */
export function advanceViewerContext(context: ViewerContext, url: URL, route: RouteMatch): ViewerContext {
    if (route.name === 'chat') {
        return { ...EMPTY_VIEWER_CONTEXT, cameFromChatUrl: url.href };
    }
    if (context.cameFromChatUrl !== null && ITEM_ROUTES.includes(route.name)) {
        return { ...context, allowedVideoId: context.allowedVideoId ?? route.id };
    }
    return EMPTY_VIEWER_CONTEXT;
}

/** True in a chat, and on the item that was opened from it. */
export function isInChatContext(context: ViewerContext, route: RouteMatch): boolean {
    return context.cameFromChatUrl !== null && context.allowedVideoId === route.id;
}
