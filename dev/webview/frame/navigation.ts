import { saveCurrentEntry } from './history';
import { navigation, type NavigateEvent } from './navigationApi';
import { postToParent } from './parent';

function handleNavigate(event: NavigateEvent): void {
    const { url } = event.destination;
    if (new URL(url).origin !== location.origin) {
        event.preventDefault();
        postToParent({ type: 'navigationRequest', url });
    } else if (event.navigationType === 'push') {
        event.preventDefault();
        saveCurrentEntry();
        setTimeout(() => location.replace(url));
    }
}

/** New windows and app schemes cause no `navigate` event. */
function handleClick(event: MouseEvent): void {
    const link = event.target instanceof Element ? event.target.closest<HTMLAnchorElement>('a[href]') : null;
    if (link && !event.defaultPrevented && (link.target === '_blank' || link.origin !== location.origin)) {
        event.preventDefault();
        postToParent({ type: link.target === '_blank' ? 'openWindow' : 'navigationRequest', url: link.href });
    }
}

/** Cancels every navigation that leaves the origin, and lets the app decide on it. */
export function interceptNavigation(): void {
    navigation.addEventListener('navigate', handleNavigate);
    window.addEventListener('click', handleClick);
}
