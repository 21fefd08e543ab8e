import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useReducer, useRef, type Dispatch } from 'react';
import type { WebViewHandle } from '../../context/DependenciesContext';
import { buildCommandScript, type PageCommand } from '../../filters/pageCommands';
import type { Service } from '../../filters/settings';
import { useIsAppActive } from '../useIsAppActive';
import {
    createBrowserState,
    needsNewWebView,
    reduceBrowserState,
    type BrowserEvent,
    type BrowserState,
    type LoadRequest,
    type PageLink,
} from './browserState';
import { useQueuedLoad } from './useQueuedLoad';

export interface Browser {
    service: Service;
    state: BrowserState;
    /** True while the WebView's screen has focus and the app is in the foreground. */
    isVisible: boolean;
    dispatch: Dispatch<BrowserEvent>;
    setWebView: (webView: WebViewHandle | null) => void;
    /** Starts the load as soon as that loses nothing: see `useQueuedLoad`. */
    requestLoad: (request: LoadRequest) => void;
    goBack: () => void;
    /** Loads `url` at once, in place of the current history entry. */
    replaceUrl: (url: string) => void;
    sendCommand: (command: PageCommand) => void;
}

/** The state of one WebView and the operations on it. `FilteredWebView` connects it to the view. */
export function useBrowser(service: Service, initialLink: PageLink): Browser {
    const [state, dispatch] = useReducer(reduceBrowserState, initialLink, createBrowserState);
    const webViewRef = useRef<WebViewHandle>(null);
    const isFocused = useIsFocused();
    const isVisible = useIsAppActive() && isFocused;

    function replaceUrl(url: string): void {
        webViewRef.current?.injectJavaScript(`location.replace(${JSON.stringify(url)});`);
    }

    function sendCommand(command: PageCommand): void {
        webViewRef.current?.injectJavaScript(buildCommandScript(command));
    }

    function startLoad(request: LoadRequest): void {
        dispatch({ type: 'loadStarted', request });
        if (needsNewWebView(state, request)) {
            return;
        }
        if (request.type === 'link' && request.url !== state.page?.url) {
            // The WebView has no method for this, and ignores a `source` that equals the previous one.
            webViewRef.current?.injectJavaScript(`location.assign(${JSON.stringify(request.url)});`);
        } else if (request.type === 'applyFilters' && state.page) {
            sendCommand('reloadPage');
        } else {
            webViewRef.current?.reload();
        }
    }

    useQueuedLoad(state, startLoad);

    const leaveForeignPage = useEffectEvent(() => replaceUrl(state.url));
    useEffect(() => {
        if (state.isForeignPage) {
            leaveForeignPage();
        }
    }, [state.isForeignPage]);

    return {
        service,
        state,
        isVisible,
        dispatch,
        setWebView: webView => {
            webViewRef.current = webView;
        },
        requestLoad: request => dispatch({ type: 'loadQueued', request }),
        goBack: () => {
            dispatch({ type: 'wentBack' });
            webViewRef.current?.goBack();
        },
        replaceUrl,
        sendCommand,
    };
}
