import { useEffect, useReducer, useRef, type Dispatch } from 'react';
import type { WebViewHandle } from '../../context/DependenciesContext';
import { buildCommandScript, type PageCommand } from '../../filters/pageCommands';
import { createBrowserState, reduceBrowserState, type BrowserEvent, type BrowserState } from './browserState';

export interface Browser {
    state: BrowserState;
    dispatch: Dispatch<BrowserEvent>;
    setWebView: (webView: WebViewHandle | null) => void;
    goBack: () => void;
    reload: () => void;
    loadUrl: (url: string) => void;
    sendCommand: (command: PageCommand) => void;
}

/** The state of one WebView and the operations on it. `FilteredWebView` connects it to the view. */
export function useBrowser(initialUrl: string): Browser {
    const [state, dispatch] = useReducer(reduceBrowserState, initialUrl, createBrowserState);
    const webViewRef = useRef<WebViewHandle>(null);

    function setWebView(webView: WebViewHandle | null): void {
        webViewRef.current = webView;
    }

    function goBack(): void {
        dispatch({ type: 'loadRequested' });
        webViewRef.current?.goBack();
    }

    function reload(): void {
        dispatch({ type: 'loadRequested' });
        webViewRef.current?.reload();
    }

    function loadUrl(url: string): void {
        dispatch({ type: 'loadRequested' });
        // The WebView has no method for this, and ignores a `source` that equals the previous one.
        webViewRef.current?.injectJavaScript(`location.assign(${JSON.stringify(url)});`);
    }

    function sendCommand(command: PageCommand): void {
        webViewRef.current?.injectJavaScript(buildCommandScript(command));
    }

    useEffect(() => {
        if (state.isForeignPage) {
            webViewRef.current?.injectJavaScript(`location.replace(${JSON.stringify(state.lastAllowedUrl)});`);
        }
    }, [state.isForeignPage, state.lastAllowedUrl]);

    return { state, dispatch, setWebView, goBack, reload, loadUrl, sendCommand };
}
