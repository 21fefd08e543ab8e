import type { PageContext } from '../context/pageContext';

/** Keeps `route` and the state's `url` equal to `location`. */
export function startUrlTracking({ route, state }: PageContext): void {
    // Unlike a wrapper around `pushState`, this event also fires for a reference that the site took before injection.
    navigation.addEventListener('currententrychange', ({ navigationType }) => {
        if (location.href !== route.current.url.href) {
            route.refresh(navigationType === 'traverse');
        }
    });
    // A document from the back/forward cache resumes without a new injection.
    addEventListener('pageshow', ({ persisted }) => {
        if (persisted) {
            route.refresh(true);
            state.post();
        }
    });
    route.subscribe('url-tracking', ({ url }) => state.update({ url: url.href }));
}
