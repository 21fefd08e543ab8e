import { createElementObserver } from '../shared/dom/elementObserver';
import { addUserInputListener } from '../shared/dom/events';
import { createClicker } from './clicker';
import type { VideoContext } from './context';
import { SEARCH_HASH } from './routes';

const SEARCH_BUTTON_SELECTOR = '.topbar-button-search-button';
const SEARCH_FIELD_SELECTOR = 'input[name=search_query]';
const SEARCH_MODE_SELECTOR = 'header[data-mode=searching]';

function isSearchOpen(): boolean {
    return Boolean(
        document.activeElement?.matches(SEARCH_FIELD_SELECTOR) || document.querySelector(SEARCH_MODE_SELECTOR),
    );
}

/**
 * Clicks the search button of a document that loaded with `SEARCH_HASH`, unless the site opens the field itself. It is
 * known to do so only when the hash changes within a document.
 */
export function startSearchOpening(context: VideoContext): void {
    const { config, route } = context;
    if (route.current.url.hash !== SEARCH_HASH || config.switches.messagesOnly) {
        return;
    }
    let isPending = true;
    const setObserving = createElementObserver(context, {
        id: 'search-opening',
        selector: SEARCH_BUTTON_SELECTOR,
        onElement: createClicker(findSearchButton),
    });

    function stopOpening(): void {
        isPending = false;
        setObserving(false);
    }

    function findSearchButton(): HTMLElement | null {
        if (isSearchOpen() || route.current.isTraversal) {
            stopOpening();
        }
        return isPending ? document.querySelector(SEARCH_BUTTON_SELECTOR) : null;
    }

    addUserInputListener(stopOpening);
    setObserving(true);
}
