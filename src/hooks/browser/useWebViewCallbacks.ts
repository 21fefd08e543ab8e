import type { WebViewProps } from 'react-native-webview';
import { useDependencies } from '../../context/DependenciesContext';
import { resolveLink, type LinkAction } from '../../filters/links/resolveLink';
import { parsePageMessage } from '../../filters/pageMessages';
import type { Service } from '../../filters/settings';
import type { Browser } from './useBrowser';
import { useCheckRecorder } from './useCheckRecorder';
import { useLinkOpener } from './useLinkOpener';

/** Applies the link policy to the WebView's requests, and translates its events for `browser`. */
export function useWebViewCallbacks(service: Service, browser: Browser, onReturnToChat?: () => void): WebViewProps {
    const { serviceOrigins } = useDependencies();
    const openLink = useLinkOpener(service);
    const recordChecks = useCheckRecorder(service);
    const { state, dispatch } = browser;
    const origin = serviceOrigins[service];

    function isServicePage(url: string): boolean {
        return url.startsWith(`${origin}/`);
    }

    function getLinkAction(url: string): LinkAction {
        return resolveLink(url, { service, origins: serviceOrigins, isChatOpen: state.page?.isChatOpen ?? false });
    }

    /** Returns true when `url` may load in this WebView. Any other link is opened where it belongs. */
    function routeLink(url: string): boolean {
        const action = getLinkAction(url);
        if (action.type === 'allow') {
            return true;
        }
        openLink(action);
        return false;
    }

    return {
        onShouldStartLoadWithRequest: request => routeLink(request.url),
        onOpenWindow: ({ nativeEvent: { targetUrl } }) => {
            if (routeLink(targetUrl)) {
                browser.loadUrl(targetUrl);
            }
        },
        // Fires for committed URLs only. `onNavigationStateChange` also reports a redirect that was cancelled.
        onLoadStart: ({ nativeEvent: { url, canGoBack } }) => {
            const isAllowed = getLinkAction(url).type === 'allow';
            dispatch({ type: 'navigated', url, canGoBack, isAllowed, isServicePage: isServicePage(url) });
        },
        onLoadEnd: ({ nativeEvent }) => dispatch({ type: 'loadEnded', isServicePage: isServicePage(nativeEvent.url) }),
        onError: () => dispatch({ type: 'loadFailed' }),
        onRenderProcessGone: () => dispatch({ type: 'rendererGone', at: Date.now() }),
        onMessage: ({ nativeEvent }) => {
            const message = parsePageMessage(nativeEvent.data, nativeEvent.url, origin);
            if (message?.type === 'state') {
                dispatch({ type: 'pageReported', page: message.state });
            } else if (message?.type === 'checkResults') {
                recordChecks(message);
            } else if (message?.type === 'returnToChat') {
                onReturnToChat?.();
            }
        },
    };
}
