import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useAppTheme } from '../../context/AppThemeContext';
import { useDependencies } from '../../context/DependenciesContext';
import type { SingleVideo } from '../../filters/links/singleVideo';
import { isPageUsable } from '../../hooks/browser/pageStatus';
import type { Browser } from '../../hooks/browser/useBrowser';
import { useInjectedScript } from '../../hooks/browser/useInjectedScript';
import { useLoadRecovery } from '../../hooks/browser/useLoadRecovery';
import { useMediaSuspension } from '../../hooks/browser/useMediaSuspension';
import type { ScreenMessageHandlers } from '../../hooks/browser/usePageMessageHandler';
import { useScriptCheck } from '../../hooks/browser/useScriptCheck';
import { useWebViewCallbacks } from '../../hooks/browser/useWebViewCallbacks';
import type { Restriction } from '../../native/NativeBlocking';
import { CoveringView } from '../CoveringView';
import { PageStatusPanel } from './PageStatusPanel';

interface FilteredWebViewProps extends ScreenMessageHandlers {
    browser: Browser;
    /** The one item that the single-video viewer shows. */
    singleVideo?: SingleVideo;
    /** Covers and silences the page. */
    closedBy?: Restriction | null;
    onBack: () => void;
}

/** The library passes a URL outside this list straight to `Linking`, which would skip the link policy. */
const ALL_ORIGINS = ['*'];

/** Replaces the library's own loading and error views, which ignore the theme. */
function renderNothing(): ReactElement {
    return <></>;
}

export function FilteredWebView({
    browser,
    singleVideo,
    closedBy = null,
    onBack,
    ...messageHandlers
}: FilteredWebViewProps): ReactElement {
    const { t } = useTranslation();
    const { WebView } = useDependencies();
    const { palette } = useAppTheme();
    const { fontScale } = useWindowDimensions();
    const { service, state, setWebView } = browser;
    const script = useInjectedScript(service, singleVideo);
    const callbacks = useWebViewCallbacks(browser, messageHandlers);
    const [progress, setProgress] = useState(0);
    const isCovered = closedBy !== null || !isPageUsable(state);

    useLoadRecovery(browser);
    useScriptCheck(browser);
    useMediaSuspension(browser, !browser.isVisible || closedBy !== null || state.status === 'timedOut');

    return (
        <View style={styles.fill}>
            <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
                {state.status !== 'crashed' && state.status !== 'unloaded' && (
                    <WebView
                        key={state.mountIndex}
                        ref={setWebView}
                        testID={singleVideo ? 'viewer-webview' : `${service}-webview`}
                        source={{ uri: state.sourceUrl }}
                        originWhitelist={ALL_ORIGINS}
                        injectedJavaScriptBeforeContentLoaded={script}
                        injectedJavaScript={script}
                        allowsFullscreenVideo
                        mediaPlaybackRequiresUserAction={false}
                        thirdPartyCookiesEnabled={false}
                        // The WebView reads the system's font size only when it is created.
                        textZoom={Math.round(fontScale * 100)}
                        webviewDebuggingEnabled={__DEV__}
                        renderLoading={renderNothing}
                        renderError={renderNothing}
                        onLoadProgress={({ nativeEvent }) => setProgress(nativeEvent.progress)}
                        style={{ backgroundColor: palette.background }}
                        {...callbacks}
                    />
                )}
            </View>
            {isCovered && (
                <CoveringView>
                    <PageStatusPanel browser={browser} closedBy={closedBy} onBack={onBack} />
                </CoveringView>
            )}
            {progress < 1 && (state.status === 'loading' || state.status === 'loaded') && (
                <View style={styles.progress}>
                    <ProgressBar
                        aria-label={t('browser.loadProgress')}
                        progress={progress}
                        style={styles.progressBar}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    progress: { position: 'absolute', top: 0, left: 0, right: 0 },
    progressBar: { height: 2 },
});
