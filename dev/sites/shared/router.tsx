import { useSyncExternalStore, type ComponentProps, type MouseEvent, type ReactElement } from 'react';

const ROUTE_CHANGE_EVENT = 'routechange';

export function navigateTo(url: string, method: 'pushState' | 'replaceState' = 'pushState'): void {
    history[method]({}, '', url);
    window.dispatchEvent(new Event(ROUTE_CHANGE_EVENT));
}

function subscribeToRoute(listener: () => void): () => void {
    const controller = new AbortController();
    window.addEventListener('popstate', listener, { signal: controller.signal });
    window.addEventListener(ROUTE_CHANGE_EVENT, listener, { signal: controller.signal });
    return () => controller.abort();
}

export function useLocation(): URL {
    return new URL(useSyncExternalStore(subscribeToRoute, () => location.href));
}

/** Follows the `href` prop and not the attribute, as the real sites' routers do. */
export function Link(props: ComponentProps<'a'> & { href: string }): ReactElement {
    function handleClick(event: MouseEvent): void {
        event.preventDefault();
        navigateTo(props.href);
    }
    return <a role="link" {...props} onClick={handleClick} />;
}
