import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BrowserToolbar, ViewerToolbar } from '../components/browser/BrowserToolbar';
import { FilteredWebView } from '../components/browser/FilteredWebView';
import { useDependencies } from '../context/DependenciesContext';
import { useHandoff } from '../context/HandoffContext';
import { useBrowser, type Browser } from '../hooks/browser/useBrowser';
import { useTabLink } from '../hooks/browser/useTabLink';
import { useSystemBack } from '../hooks/useSystemBack';
import type { TabScreenProps } from '../constants/routes';
import { useTabBarStyle } from '../theme/useTabBarStyle';

type BackAction = (() => void) | null;

/** Returns null when the page has nothing to go back from. */
function getBackAction({ state, sendCommand, goBack }: Browser, returnToOtherTab: BackAction): BackAction {
    if (state.page?.isFullscreen) {
        return () => sendCommand('exitFullscreen');
    }
    if (state.page?.blockedBy) {
        return () => sendCommand('leaveBlockedContent');
    }
    if (state.page?.isViewerOpen) {
        return () => sendCommand('closeViewer');
    }
    return returnToOtherTab ?? (state.canGoBack ? goBack : null);
}

/** The Photo tab and the Video tab. */
export function ServiceScreen({ route, navigation }: TabScreenProps<'Photo' | 'Video'>): ReactElement {
    const { blocking, serviceOrigins } = useDependencies();
    const { lastRequest } = useHandoff();
    const isFocused = useIsFocused();
    const tabBarStyle = useTabBarStyle();

    const service = route.name === 'Photo' ? 'photo' : 'video';
    const browser = useBrowser(route.params?.url ?? `${serviceOrigins[service]}/`);
    const returnToOtherTab = useTabLink(browser, { route, navigation });
    const backAction = getBackAction(browser, returnToOtherTab);
    const isViewerOpen = browser.state.page?.isViewerOpen ?? false;

    // After a handoff, the installed app lies below ours and would hand off again.
    const exitAction = lastRequest?.service === service ? (): void => blocking.leaveApp() : null;
    useSystemBack(isFocused ? (backAction ?? exitAction) : null);

    useEffect(() => {
        navigation.setOptions({ tabBarStyle: isViewerOpen ? { display: 'none' } : tabBarStyle });
    }, [navigation, isViewerOpen, tabBarStyle]);

    return (
        <SafeAreaView edges={isViewerOpen ? ['bottom'] : []} style={styles.screen}>
            {isViewerOpen ? (
                <ViewerToolbar onBackToChat={() => browser.sendCommand('closeViewer')} />
            ) : (
                <BrowserToolbar service={service} onBack={backAction} onReload={browser.reload} />
            )}
            <FilteredWebView service={service} browser={browser} />
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
