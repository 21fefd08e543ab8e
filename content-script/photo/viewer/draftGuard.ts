import { postPageMessage } from '../../shared/context/bridge';
import { cancelEvent } from '../../shared/dom/events';
import { getLinkUrl } from '../../shared/navigation/links';
import type { PhotoContext } from '../context';
import { ITEM_ROUTES } from '../routes';

/** The site can push one URL twice for a tap, and the user can tap twice. */
const REPEAT_WINDOW_MS = 500;

/** Opens a chat's item in the single-video viewer when its own page would unmount the chat with a draft in it. */
export function startDraftGuard({ config, route, state }: PhotoContext): void {
    let openedAt = -Infinity;

    function isItemUrl(url: URL): boolean {
        return url.origin === config.origin && ITEM_ROUTES.includes(route.matchUrl(url).name);
    }

    function redirectToViewer(event: Event, url: URL | null): void {
        if (route.current.name !== 'chat' || !state.current.hasDraft || !url || !isItemUrl(url)) {
            return;
        }
        cancelEvent(event);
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
