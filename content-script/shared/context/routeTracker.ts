import type { RouteMatch } from '../navigation/routes';
import { createEventChannel } from './eventChannel';
import type { FailureLog } from './failureLog';

export interface PageRoute<RouteName extends string = string> extends RouteMatch<RouteName> {
    url: URL;
    /** True if Back or Forward led to `url` within this document. */
    isTraversal: boolean;
}

export interface RouteTracker<RouteName extends string = string> {
    readonly current: PageRoute<RouteName>;
    matchUrl(url: URL): RouteMatch<RouteName>;
    /** Calls `listener` now, and synchronously on each change of URL. An error in it is recorded as the check `id`. */
    subscribe(id: string, listener: (route: PageRoute<RouteName>) => void): void;
    /** Reads `location` into `current` and calls the subscribers. */
    refresh(isTraversal: boolean): void;
}

export function createRouteTracker<RouteName extends string>(
    matchUrl: (url: URL) => RouteMatch<RouteName>,
    failures: FailureLog,
): RouteTracker<RouteName> {
    const changes = createEventChannel<PageRoute<RouteName>>(failures);
    let currentRoute = readRoute(false);

    function readRoute(isTraversal: boolean): PageRoute<RouteName> {
        const url = new URL(location.href);
        return { ...matchUrl(url), url, isTraversal };
    }

    return {
        get current(): PageRoute<RouteName> {
            return currentRoute;
        },
        matchUrl,
        subscribe(id, listener): void {
            changes.addListener(id, listener);
            failures.isolateCallback(id, listener)(currentRoute);
        },
        refresh(isTraversal): void {
            currentRoute = readRoute(isTraversal);
            changes.emit(currentRoute);
        },
    };
}
