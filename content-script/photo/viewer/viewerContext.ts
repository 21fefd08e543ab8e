import type { RouteDecision } from '../../shared/navigation/routes';
import { ITEM_ROUTES, type PhotoRoute } from '../routes';

export interface ViewerContext {
    /** Set while a chat, or an item that was reached from it, is the current page. */
    cameFromChatUrl: string | null;
    /** The id of the first such item: a reel, a story, or a post, which can turn out to be a reel. */
    allowedItemId: string | null;
    /** True while that item's video plays under `hideShortVideo`. */
    isVideoLocked: boolean;
}

export const EMPTY_VIEWER_CONTEXT: ViewerContext = { cameFromChatUrl: null, allowedItemId: null, isVideoLocked: false };

export function isItemFromChat(context: ViewerContext, route: PhotoRoute): boolean {
    return context.cameFromChatUrl !== null && ITEM_ROUTES.includes(route.name);
}

/** Returns the context after the page has moved to `url`. A `/share/` link has no id until it has redirected. */
export function advanceViewerContext(context: ViewerContext, url: URL, route: PhotoRoute): ViewerContext {
    if (route.name === 'chat') {
        return { ...EMPTY_VIEWER_CONTEXT, cameFromChatUrl: url.href };
    }
    if (isItemFromChat(context, route)) {
        return { ...context, allowedItemId: context.allowedItemId ?? route.id };
    }
    return EMPTY_VIEWER_CONTEXT;
}

/** Allows the one item that a chat opened, and returns to the chat from a further one, in place of `decision`. */
export function applyMessageException(
    decision: RouteDecision,
    route: PhotoRoute,
    context: ViewerContext,
): RouteDecision {
    if (!isItemFromChat(context, route)) {
        return decision;
    }
    if (context.allowedItemId === null || context.allowedItemId === route.id) {
        return { action: 'allow' };
    }
    return decision.action === 'block' || context.isVideoLocked ? { action: 'returnToChat' } : decision;
}
