import { postPageMessage } from '../../shared/context/bridge';
import { addUserInputListener, cancelEvent } from '../../shared/dom/events';
import { findAll } from '../../shared/dom/tree';
import { getLinkUrl } from '../../shared/navigation/links';
import type { PhotoContext } from '../context';
import { ITEM_ROUTES } from '../routes';
import { COMPOSER_SELECTOR } from './reelDetection';

/** The site can push one URL twice for a tap, and the user can tap twice. */
const REPEAT_WINDOW_MS = 500;

/**
 * Returns a function to call after cancelling a navigation. If the site's router still unmounts the chat's fields
 * before the next user input, the item would play at the chat's URL, so the page is hidden and reloaded.
 */
function createChatRecovery({ route, pageBlock }: PhotoContext): () => void {
    let fields: Element[] = [];
    const observer = new MutationObserver(() => {
        if (!fields.some(field => field.isConnected)) {
            observer.disconnect();
            pageBlock.hidePage();
            location.reload();
        }
    });

    addUserInputListener(() => observer.disconnect());
    route.subscribe('chat-recovery', () => observer.disconnect());
    return () => {
        fields = findAll(COMPOSER_SELECTOR);
        observer.observe(document, { childList: true, subtree: true });
    };
}

/** Opens a chat's item in the single-video viewer when its own page would unmount the chat with a draft in it. */
export function startDraftGuard(context: PhotoContext): void {
    const { config, route, state } = context;
    const observeChatFields = createChatRecovery(context);
    let openedAt = -Infinity;

    function isItemUrl(url: URL): boolean {
        return url.origin === config.origin && ITEM_ROUTES.includes(route.matchUrl(url).name);
    }

    function redirectToViewer(event: Event, url: URL | null): void {
        if (route.current.name !== 'chat' || !state.current.hasDraft || !url || !isItemUrl(url)) {
            return;
        }
        cancelEvent(event);
        observeChatFields();
        if (event.timeStamp - openedAt > REPEAT_WINDOW_MS) {
            openedAt = event.timeStamp;
            postPageMessage({ type: 'openSingleVideo', url: url.href });
        }
    }

    addEventListener('click', click => redirectToViewer(click, getLinkUrl(click.target)), true);
    // A shared reel is usually a button, whose URL is known only when the site navigates.
    navigation.addEventListener('navigate', event => {
        if (event.navigationType === 'push' || event.navigationType === 'replace') {
            redirectToViewer(event, new URL(event.destination.url));
        }
    });
}
