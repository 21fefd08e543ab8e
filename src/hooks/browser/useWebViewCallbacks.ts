import type { WebViewProps } from 'react-native-webview';
import { useDependencies } from '../../context/DependenciesContext';
import { resolveLink } from '../../filters/links/resolveLink';
import { parsePageMessage } from '../../filters/pageMessages';
import type { Browser } from './useBrowser';
import { useLinkPolicy } from './useLinkPolicy';
import { usePageMessageHandler, type ScreenMessageHandlers } from './usePageMessageHandler';

/** Applies the link policy to the WebView's requests, and translates its events for `browser`. */
export function useWebViewCallbacks(browser: Browser, messageHandlers: ScreenMessageHandlers): WebViewProps {
    const { clock, serviceOrigins } = useDependencies();
    const applyLinkPolicy = useLinkPolicy(browser);
    const handleMessage = usePageMessageHandler(browser, messageHandlers);
    const { service, isVisible, dispatch } = browser;
    const origin = serviceOrigins[service];

    function isServicePage(url: string): boolean {
        return url.startsWith(`${origin}/`);
    }

    return {
        onShouldStartLoadWithRequest: request => applyLinkPolicy(request.url),
        onOpenWindow: ({ nativeEvent: { targetUrl } }) => {
            if (applyLinkPolicy(targetUrl)) {
                browser.requestLoad({ type: 'link', url: targetUrl });
            }
        },
        // Fires for committed URLs only. `onNavigationStateChange` also reports a redirect that was cancelled.
        onLoadStart: ({ nativeEvent: { url, canGoBack } }) => {
            const { type } = resolveLink(url, { service, origins: serviceOrigins, isFromMessage: false });
            dispatch({
                type: 'navigated',
                url,
                canGoBack,
                isAllowed: type === 'allow',
                isServicePage: isServicePage(url),
            });
        },
        onLoadEnd: ({ nativeEvent }) => dispatch({ type: 'loadEnded', isServicePage: isServicePage(nativeEvent.url) }),
        onError: () => dispatch({ type: 'loadFailed' }),
        onHttpError: ({ nativeEvent: { statusCode, url } }) =>
            dispatch({ type: 'httpErrorReceived', httpStatus: statusCode, isServicePage: isServicePage(url) }),
        onRenderProcessGone: () => dispatch({ type: 'rendererGone', at: clock.getMonotonicMs(), isVisible }),
        onMessage: ({ nativeEvent }) => {
            const message = parsePageMessage(nativeEvent.data, nativeEvent.url, origin);
            if (message) {
                handleMessage(message);
            }
        },
    };
}
