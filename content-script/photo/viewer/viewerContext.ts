import { advanceViewerContext, EMPTY_VIEWER_CONTEXT, type ViewerContext } from '../../../src/filters/photoRoutes';
import { updatePageState } from '../../shared/bridge';
import { addRouteListener } from '../../shared/routeEvents';

const STORAGE_KEY = 'plainfeed:viewer';

/** The context is in `sessionStorage`, because a link in a chat can load a new document. */
export function getViewerContext(): ViewerContext {
    return { ...EMPTY_VIEWER_CONTEXT, ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}') };
}

export function updateViewerContext(changes: Partial<ViewerContext>): void {
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getViewerContext(), ...changes }));
}

/** Start this before the features whose route listeners read the context. */
export function startViewerContext(): void {
    addRouteListener(({ url, route }) => {
        updateViewerContext(advanceViewerContext(getViewerContext(), url, route));
        updatePageState({ isChatOpen: route.name === 'chat' });
    });
}
