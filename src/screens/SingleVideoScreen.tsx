import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BrowserBanner } from '../components/browser/BrowserBanner';
import { FilteredWebView } from '../components/browser/FilteredWebView';
import { ViewerToolbar } from '../components/browser/ViewerToolbar';
import type { StackParamList, StackScreenProps } from '../constants/routes';
import { getBackSteps, getViewerExitSteps } from '../hooks/browser/backSteps';
import { isLoadError } from '../hooks/browser/browserState';
import { useBackSteps } from '../hooks/browser/useBackSteps';
import { useBrowser } from '../hooks/browser/useBrowser';
import { usePageRestriction } from '../hooks/browser/usePageRestriction';
import { useVisibleSection } from '../hooks/browser/useVisibleSection';
import { useSystemBack } from '../hooks/useSystemBack';

interface SingleVideoViewerProps {
    link: StackParamList['SingleVideo'];
}

function SingleVideoViewer({ link }: SingleVideoViewerProps): ReactElement {
    const { source, ...singleVideo } = link;
    const { t } = useTranslation();
    const browser = useBrowser(singleVideo.service, { url: singleVideo.url });
    const runBackSteps = useBackSteps(browser);
    // YouTube redirects a `/shorts/` link with an ordinary video's id to that video.
    const { closedBy, finishPlayback } = usePageRestriction(browser, { isViewer: true });

    function goBack(): void {
        runBackSteps(getBackSteps({ ...browser.state, linkSource: source, host: 'singleVideoViewer' }));
    }

    function closeViewer(): void {
        runBackSteps(getViewerExitSteps(source));
    }

    useSystemBack(browser.isVisible ? goBack : null);
    useVisibleSection(browser, closedBy !== null);

    // `link` is a new object when the same link is opened again.
    const retryFailedLoad = useEffectEvent(() => {
        if (isLoadError(browser.state.status)) {
            browser.requestLoad({ type: 'reload' });
        }
    });
    useEffect(() => retryFailedLoad(), [link]);

    return (
        <SafeAreaView edges={['bottom']} style={styles.screen}>
            <ViewerToolbar
                browser={browser}
                closeLabel={t(source === 'chat' ? 'browser.backToChat' : 'common.back')}
                onClose={closeViewer}
            />
            <BrowserBanner browser={browser} />
            <FilteredWebView
                browser={browser}
                singleVideo={singleVideo}
                onBack={goBack}
                closedBy={closedBy}
                onReturnToChat={closeViewer}
                onPlaybackFinished={finishPlayback}
            />
        </SafeAreaView>
    );
}

/** Shows one reel, post or Short from a message in a WebView of its own. The tabs stay as they are below it. */
export function SingleVideoScreen({ route }: StackScreenProps<'SingleVideo'>): ReactElement {
    return <SingleVideoViewer key={route.params.url} link={route.params} />;
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
