import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BrowserBanner } from '../components/browser/BrowserBanner';
import { FilteredWebView } from '../components/browser/FilteredWebView';
import { ViewerToolbar } from '../components/browser/ViewerToolbar';
import type { StackParamList, StackScreenProps } from '../constants/routes';
import { getBackSteps, getViewerExitSteps } from '../hooks/browser/backSteps';
import { isPageUsable } from '../hooks/browser/pageStatus';
import { useBackSteps } from '../hooks/browser/useBackSteps';
import { useBrowser } from '../hooks/browser/useBrowser';
import { useVisibleSection } from '../hooks/browser/useVisibleSection';
import { useSystemBack } from '../hooks/useSystemBack';

function SingleVideoViewer({ source, ...singleVideo }: StackParamList['SingleVideo']): ReactElement {
    const { t } = useTranslation();
    const browser = useBrowser(singleVideo.service, { url: singleVideo.url });
    const runBackSteps = useBackSteps(browser);

    function goBack(): void {
        runBackSteps(getBackSteps({ ...browser.state, linkSource: source, host: 'singleVideoViewer' }));
    }

    function closeViewer(): void {
        runBackSteps(getViewerExitSteps(source));
    }

    useSystemBack(browser.isVisible ? goBack : null);
    useVisibleSection(isPageUsable(browser.state) ? 'messages' : 'none');

    return (
        <SafeAreaView edges={['bottom']} style={styles.screen}>
            <ViewerToolbar
                browser={browser}
                closeLabel={t(source === 'chat' ? 'browser.backToChat' : 'common.back')}
                onClose={closeViewer}
            />
            <BrowserBanner browser={browser} />
            <FilteredWebView browser={browser} singleVideo={singleVideo} onBack={goBack} onReturnToChat={closeViewer} />
        </SafeAreaView>
    );
}

/** Shows one reel, post or Short from a message in a WebView of its own. The tabs stay as they are below it. */
export function SingleVideoScreen({ route }: StackScreenProps<'SingleVideo'>): ReactElement {
    return <SingleVideoViewer key={route.params.url} {...route.params} />;
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
