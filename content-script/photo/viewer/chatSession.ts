import { getEarlierEntries, getReplacedUrls, returnToEntry } from '../../shared/navigation/history';
import type { RouteDecision } from '../../shared/navigation/routes';
import type { PhotoContext } from '../context';
import { decidePhotoRoute } from '../routes';
import type { MessageSession } from './messageSession';
import {
    advanceViewerContext,
    applyMessageException,
    EMPTY_VIEWER_CONTEXT,
    isItemFromChat,
    type ViewerContext,
} from './viewerContext';

function getEarlierUrls(): URL[] {
    return getEarlierEntries().map(entry => entry.url);
}

/** A new document derives the context from the history, because the site can clear or fill `sessionStorage`. */
export function createChatSession({ config, route, pageBlock }: PhotoContext): MessageSession {
    let viewerContext = replayUrls([...getEarlierUrls(), ...getReplacedUrls()]);
    let isReturning = false;

    function replayUrls(urls: URL[]): ViewerContext {
        return urls.reduce(
            (context, url) => advanceViewerContext(context, url, route.matchUrl(url)),
            EMPTY_VIEWER_CONTEXT,
        );
    }

    function decideRoute(url: URL): RouteDecision {
        const match = route.matchUrl(url);
        return applyMessageException(decidePhotoRoute(match.name, config.rules, config.switches), match, viewerContext);
    }

    /** A blocked route has reset `cameFromChatUrl`, so its chat is the latest one in the history. */
    function findChatUrl(): string | null {
        if (viewerContext.cameFromChatUrl === null && pageBlock.isPageHidden) {
            return getEarlierUrls().findLast(url => route.matchUrl(url).name === 'chat')?.href ?? null;
        }
        return viewerContext.cameFromChatUrl;
    }

    function returnToChat(): void {
        const chatUrl = findChatUrl();
        if (chatUrl !== null && chatUrl !== location.href && !isReturning) {
            isReturning = true;
            pageBlock.hidePage();
            returnToEntry(url => url.href === chatUrl, chatUrl);
        }
    }

    route.subscribe('chat-session', currentRoute => {
        const previousContext = currentRoute.isTraversal ? replayUrls(getEarlierUrls()) : viewerContext;
        viewerContext = advanceViewerContext(previousContext, currentRoute.url, currentRoute);
        isReturning = false;
    });

    return {
        decideRoute,
        returnToChat,
        isOnItemFromMessage: () => isItemFromChat(viewerContext, route.current),
        isOnAllowedItem: () =>
            isItemFromChat(viewerContext, route.current) && viewerContext.allowedItemId === route.current.id,
        setVideoLocked(isVideoLocked): void {
            viewerContext = { ...viewerContext, isVideoLocked };
        },
    };
}
