import { useNavigation } from '@react-navigation/native';
import { useDependencies } from '../../context/DependenciesContext';
import { resolveLink } from '../../filters/links/resolveLink';
import { createOpenLinkAction } from '../../utils/navigationActions';
import { useOpenExternalUrl } from '../useOpenExternalUrl';
import type { Browser } from './useBrowser';

/** Returns a function that is true when `url` may load in this WebView, and opens any other link where it belongs. */
export function useLinkPolicy({ service, state, dispatch, requestLoad }: Browser): (url: string) => boolean {
    const { serviceOrigins } = useDependencies();
    const navigation = useNavigation();
    const openExternalUrl = useOpenExternalUrl();
    // The WebView also asks about the loads that the app has started.
    const isFromMessage = state.page?.pageKind === 'messages' && !state.isAwaitingResponse;

    return url => {
        const action = resolveLink(url, { service, origins: serviceOrigins, isFromMessage });
        if (action.type === 'allow') {
            return true;
        }
        dispatch({ type: 'loadCancelled' });
        if (action.type === 'openBrowser') {
            // The WebView blocks the UI thread until it has this function's result, which must reach it first.
            queueMicrotask(() => openExternalUrl(action.url));
        } else if (action.type === 'openTab' && action.service === service) {
            requestLoad({ type: 'link', url: action.url });
        } else if (action.type === 'openTab' || action.type === 'openSingleVideo') {
            navigation.dispatch(createOpenLinkAction(action, isFromMessage ? 'chat' : 'otherTab'));
        }
        return false;
    };
}
