import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useAppTheme } from '../../context/AppThemeContext';
import { useDependencies } from '../../context/DependenciesContext';
import type { Service } from '../../filters/settings';
import type { Browser } from '../../hooks/browser/useBrowser';
import { useInjectedScript } from '../../hooks/browser/useInjectedScript';
import {
    useMediaSuspension,
    useReloadOnReconnect,
    useReloadOnScriptChange,
} from '../../hooks/browser/usePageLifecycle';
import { useScriptCheck } from '../../hooks/browser/useScriptCheck';
import { useWebViewCallbacks } from '../../hooks/browser/useWebViewCallbacks';
import { BrowserBanner } from './BrowserBanner';
import { BrowserOverlay } from './BrowserOverlay';

interface FilteredWebViewProps {
    service: Service;
    browser: Browser;
    /** The one short video that may play. */
    allowedVideoId?: string;
    onReturnToChat?: () => void;
}

/** The library passes a URL outside this list straight to `Linking`, which would skip the link policy. */
const ALL_ORIGINS = ['*'];

/** Replaces the library's own loading and error views, which ignore the theme. */
function renderNothing(): ReactElement {
    return <></>;
}

export function FilteredWebView({
    service,
    browser,
    allowedVideoId,
    onReturnToChat,
}: FilteredWebViewProps): ReactElement {
    const { t } = useTranslation();
    const { WebView } = useDependencies();
    const { palette } = useAppTheme();
    const script = useInjectedScript(service, allowedVideoId ?? null);
    const callbacks = useWebViewCallbacks(service, browser, onReturnToChat);
    const [progress, setProgress] = useState(0);
    const { state, setWebView } = browser;
    const isOverlayVisible = state.status !== 'loaded' || state.isForeignPage || Boolean(state.page?.blockedBy);

    useReloadOnScriptChange(browser, script);
    useReloadOnReconnect(browser);
    useScriptCheck(service, browser);
    useMediaSuspension(browser);

    return (
        <View style={styles.fill}>
            <BrowserBanner service={service} browser={browser} />
            <View aria-hidden={isOverlayVisible} collapsable={false} style={styles.fill}>
                {state.status !== 'crashed' && (
                    <WebView
                        key={state.mountIndex}
                        ref={setWebView}
                        testID={`${service}-webview`}
                        source={{ uri: state.sourceUrl }}
                        originWhitelist={ALL_ORIGINS}
                        injectedJavaScriptBeforeContentLoaded={script}
                        injectedJavaScript={script}
                        allowsFullscreenVideo
                        mediaPlaybackRequiresUserAction={false}
                        thirdPartyCookiesEnabled={false}
                        webviewDebuggingEnabled={__DEV__}
                        renderLoading={renderNothing}
                        renderError={renderNothing}
                        onLoadProgress={({ nativeEvent }) => setProgress(nativeEvent.progress)}
                        style={{ backgroundColor: palette.background }}
                        {...callbacks}
                    />
                )}
            </View>
            {isOverlayVisible && <BrowserOverlay service={service} browser={browser} />}
            {progress < 1 && (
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
