import type { PageRoute, RouteTracker } from '../context/routeTracker';

/** Identifies the page of `route`. It ignores the hash and query, which the sites change for menus and timestamps. */
export function getPageKey({ url, id }: PageRoute): string {
    return id === null ? url.pathname : `${url.pathname} ${id}`;
}

/** Calls `listener` on each change of `getPageKey`. An error in it is recorded as the check `id`. */
export function addPageChangeListener(route: RouteTracker, id: string, listener: () => void): void {
    let pageKey = getPageKey(route.current);
    route.subscribe(id, nextRoute => {
        if (getPageKey(nextRoute) !== pageKey) {
            pageKey = getPageKey(nextRoute);
            listener();
        }
    });
}
