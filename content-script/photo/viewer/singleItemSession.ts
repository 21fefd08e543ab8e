import type { RouteDecision } from '../../shared/navigation/routes';
import { createSessionValue } from '../../shared/navigation/sessionValue';
import { createViewerExit } from '../../shared/navigation/viewerExit';
import type { PhotoContext } from '../context';
import { FEED_ROUTES, ITEM_ROUTES, type PhotoRoute } from '../routes';
import type { MessageSession } from './messageSession';

interface SingleItem {
    id: string | null;
    /** The URL to load after sign-in. */
    url: string | null;
    /** True from a sign-in page until the item has loaded. */
    isSigningIn: boolean;
}

/** The session of the single-video viewer, which allows one item and the sign-in pages, whatever the switches are. */
export function createSingleItemSession(context: PhotoContext): MessageSession {
    const { config, route } = context;
    const item = createSessionValue<SingleItem>('single-item', {
        id: config.allowedVideoId,
        url: null,
        isSigningIn: false,
    }).current;
    /** A URL without an id, such as a `/share/` link, is allowed only on the way to the item. */
    let hasItemLoaded = false;

    function isAllowedItem({ name, id }: PhotoRoute): boolean {
        return ITEM_ROUTES.includes(name) && (id === null ? !hasItemLoaded : id === (item.id ?? id));
    }

    /** When the server redirects the item to a sign-in page, only that page's `next` parameter has the item's URL. */
    function readNextUrl(signInUrl: URL): string | null {
        const nextPath = signInUrl.searchParams.get('next')?.replace(config.origin, '');
        const nextUrl = nextPath?.startsWith('/') ? new URL(config.origin + nextPath) : null;
        return nextUrl && isAllowedItem(route.matchUrl(nextUrl)) ? nextUrl.href : null;
    }

    function decideRoute(url: URL): RouteDecision {
        const match = route.matchUrl(url);
        if (match.name === 'signIn' || isAllowedItem(match)) {
            return { action: 'allow' };
        }
        // Sign-in ends on Home. `/p/` serves reels as well as posts.
        const itemUrl = item.url ?? (item.id && `/p/${item.id}/`);
        return item.isSigningIn && itemUrl && FEED_ROUTES.includes(match.name)
            ? { action: 'redirect', url: itemUrl, fallback: { action: 'returnToChat' } }
            : { action: 'returnToChat' };
    }

    route.subscribe('single-item-session', currentRoute => {
        if (currentRoute.name === 'signIn') {
            item.url ??= readNextUrl(currentRoute.url);
            item.isSigningIn = true;
        } else if (isAllowedItem(currentRoute)) {
            item.id ??= currentRoute.id;
            item.url ??= currentRoute.url.href;
            item.isSigningIn = false;
            hasItemLoaded = currentRoute.id !== null;
        }
    });

    return {
        decideRoute,
        returnToChat: createViewerExit(context),
        isOnAllowedItem: () => isAllowedItem(route.current),
        isOnItemFromMessage: () => isAllowedItem(route.current),
        // Every other item already returns to the chat.
        setVideoLocked: () => undefined,
    };
}
