import { postPageMessage } from '../context/bridge';
import type { PageContext } from '../context/pageContext';
import { getEarlierEntries } from './history';

/** Calls `onLeave` instead of a `history.back()` that would leave the item, or do nothing for lack of an entry. */
function interceptHistoryBack({ route }: PageContext, onLeave: () => void): void {
    const traverseHistory = history.go.bind(history);

    function isLeavingItem(delta: number): boolean {
        const entry = getEarlierEntries().at(delta);
        return !entry || (route.current.name !== 'signIn' && route.matchUrl(entry.url).id !== route.current.id);
    }

    History.prototype.go = (delta = 0) => (delta < 0 && isLeavingItem(delta) ? onLeave() : traverseHistory(delta));
    History.prototype.back = () => history.go(-1);
}

/**
 * Returns the `returnToChat` of the single-video viewer, which posts its message once, and binds the site's own back
 * arrow to it. The page then stays hidden and paused, because the app closes the WebView with an animation.
 */
export function createViewerExit(context: PageContext): () => void {
    const { config, route, pageBlock } = context;
    let hasReturned = false;

    function returnToChat(): void {
        if (config.isSingleVideoViewer && !hasReturned) {
            hasReturned = true;
            pageBlock.hidePage();
            postPageMessage({ type: 'returnToChat' });
        }
    }

    if (config.isSingleVideoViewer) {
        interceptHistoryBack(context, returnToChat);
        route.subscribe('viewer-exit', () => hasReturned && pageBlock.hidePage());
    }
    return returnToChat;
}
