import type { NativeSyntheticEvent } from 'react-native';
import type { WebViewNavigation, WebViewProps } from 'react-native-webview';
import type { WebViewHandle } from '../../src/context/DependenciesContext';
import { FIXTURE_ORIGINS } from '../sites/origins';
import type { FrameCommand, FrameEvent, FrameState, HistoryEntry } from './protocol';

/** What Android's WebView reports without a connection. */
const CONNECTION_ERROR = { code: -2, description: 'net::ERR_INTERNET_DISCONNECTED' };

const FIRST_ERROR_STATUS = 400;

function createEvent<Payload>(nativeEvent: Payload): NativeSyntheticEvent<Payload> {
    return { nativeEvent } as NativeSyntheticEvent<Payload>;
}

function isFixtureUrl(url: string): boolean {
    return Object.values(FIXTURE_ORIGINS).includes(new URL(url).origin);
}

/** Resolves to null when `url` is unreachable. */
async function fetchStatus(url: string): Promise<number | null> {
    if (!isFixtureUrl(url) || !navigator.onLine) {
        return null;
    }
    return fetch(url, { method: 'HEAD' }).then(
        response => response.status,
        () => null,
    );
}

function createIframe(url: string, state: FrameState): HTMLIFrameElement {
    const iframe = document.createElement('iframe');
    iframe.src = url;
    iframe.name = JSON.stringify(state);
    iframe.title = 'Sample site';
    iframe.allow = 'autoplay; fullscreen';
    iframe.sandbox.add('allow-forms', 'allow-same-origin', 'allow-scripts');
    iframe.style.cssText = 'position: absolute; width: 100%; height: 100%; border: 0';
    return iframe;
}

/** Owns one iframe, and translates between its messages and the WebView's props and methods. */
export class FrameController implements WebViewHandle {
    private readonly frameId = crypto.randomUUID();
    private props: WebViewProps = {};
    private container: HTMLElement | null = null;
    private iframe: HTMLIFrameElement | null = null;
    private url = '';
    private backEntries: HistoryEntry[] = [];
    private loadCount = 0;
    private isLoading = false;

    /** Sets the element that holds the iframe, and returns a cleanup function. */
    attachContainer(container: HTMLElement | null): () => void {
        const listener = ({ source, data }: MessageEvent<FrameEvent>): void => {
            if (source && source === this.iframe?.contentWindow) {
                this.handleFrameEvent(data);
            }
        };
        this.container = container;
        window.addEventListener('message', listener);
        return () => window.removeEventListener('message', listener);
    }

    setProps(props: WebViewProps): void {
        const script = props.injectedJavaScriptBeforeContentLoaded;
        if (script !== this.props.injectedJavaScriptBeforeContentLoaded) {
            this.postCommand({ type: 'setDocumentStartScript', script: script ?? '' });
        }
        this.props = props;
    }

    loadUrl(url: string): void {
        if (this.url && this.url !== url) {
            this.backEntries.push({ url: this.url, state: null });
        }
        this.url = url;
        void this.reload();
    }

    /** Uses a new iframe for each load, because changing `src` would add an entry to the browser tab's history. */
    async reload(): Promise<void> {
        const loadId = ++this.loadCount;
        this.iframe = null;
        this.isLoading = true;
        this.reportProgress(0.1);
        const statusCode = await fetchStatus(this.url);
        if (loadId !== this.loadCount) {
            return;
        }
        if (statusCode !== null) {
            if (statusCode >= FIRST_ERROR_STATUS) {
                this.props.onHttpError?.(createEvent({ ...this.getNavigationState(), statusCode, description: '' }));
            }
            const documentStartScript = this.props.injectedJavaScriptBeforeContentLoaded ?? '';
            this.iframe = createIframe(this.url, {
                frameId: this.frameId,
                documentStartScript,
                backEntries: this.backEntries,
            });
            this.container?.replaceChildren(this.iframe);
        } else {
            this.container?.replaceChildren();
            // Android reports the end of a failed load before its error.
            this.finishLoad();
            this.props.onError?.(createEvent({ ...this.getNavigationState(), ...CONNECTION_ERROR }));
        }
    }

    goBack(): void {
        if (this.iframe) {
            this.postCommand({ type: 'goBack' });
        } else {
            this.url = this.backEntries.pop()?.url ?? this.url;
            void this.reload();
        }
    }

    injectJavaScript(script: string): void {
        this.postCommand({ type: 'runScript', script });
    }

    private postCommand(command: FrameCommand): void {
        this.iframe?.contentWindow?.postMessage(command, '*');
    }

    private getNavigationState(): WebViewNavigation {
        return {
            url: this.url,
            loading: this.isLoading,
            canGoBack: this.backEntries.length > 0,
            canGoForward: false,
            title: '',
            lockIdentifier: 0,
            navigationType: 'other',
        };
    }

    private reportProgress(progress: number): void {
        this.props.onLoadProgress?.(createEvent({ ...this.getNavigationState(), progress }));
    }

    private finishLoad(): void {
        this.isLoading = false;
        this.injectJavaScript(this.props.injectedJavaScript ?? '');
        this.reportProgress(1);
        this.props.onLoadEnd?.(createEvent(this.getNavigationState()));
    }

    private requestNavigation(url: string): void {
        const request = { ...this.getNavigationState(), url, isTopFrame: true };
        const isAllowed = this.props.onShouldStartLoadWithRequest?.(request) ?? true;
        if (isAllowed && isFixtureUrl(url)) {
            this.loadUrl(url);
        }
    }

    private handleFrameEvent(event: FrameEvent): void {
        switch (event.type) {
            case 'historyChange':
                this.url = event.url;
                this.backEntries = event.backEntries;
                return this.props.onLoadStart?.(createEvent(this.getNavigationState()));
            case 'loadEnd':
                return this.finishLoad();
            case 'message':
                return this.props.onMessage?.(createEvent({ ...this.getNavigationState(), data: event.data }));
            case 'navigationRequest':
                return this.requestNavigation(event.url);
            case 'openWindow':
                return this.props.onOpenWindow?.(createEvent({ targetUrl: event.url }));
        }
    }
}
