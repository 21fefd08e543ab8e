import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { BrowserBanner } from '../components/browser/BrowserBanner';
import { BrowserToolbar, ViewerToolbar } from '../components/browser/BrowserToolbar';
import { FilteredWebView } from '../components/browser/FilteredWebView';
import { useDependencies } from '../context/DependenciesContext';
import { useBrowser, type Browser } from '../hooks/browser/useBrowser';
import { useSystemBack } from '../hooks/useSystemBack';
import type { TabScreenProps } from '../navigation/routes';
import { useTabBarStyle } from '../navigation/useTabBarStyle';
import { setFailingFilters } from '../storage/filterHealth';

/** Returns null when the page has nothing to go back from. */
function getBackAction({ state, sendCommand, goBack }: Browser): (() => void) | null {
    if (state.page?.isFullscreen) {
        return () => sendCommand('exitFullscreen');
    }
    if (state.page?.blockedBy) {
        return () => sendCommand('leaveBlockedContent');
    }
    if (state.page?.isViewerOpen) {
        return () => sendCommand('closeViewer');
    }
    return state.canGoBack ? goBack : null;
}

/** The Photo tab and the Video tab. */
export function ServiceScreen({ route, navigation }: TabScreenProps<'Photo' | 'Video'>): ReactElement {
    const { serviceOrigins } = useDependencies();
    const dispatch = useDispatch();
    const isFocused = useIsFocused();
    const tabBarStyle = useTabBarStyle();

    const service = route.name === 'Photo' ? 'photo' : 'video';
    const requestedUrl = route.params?.url;
    const browser = useBrowser(requestedUrl ?? `${serviceOrigins[service]}/`);
    const { page, scriptCheck, status, lastAllowedUrl } = browser.state;
    const isViewerOpen = page?.isViewerOpen ?? false;
    const backAction = getBackAction(browser);

    useSystemBack(isFocused ? backAction : null);

    const openRequestedUrl = useEffectEvent((url: string) => {
        if (url !== lastAllowedUrl) {
            browser.loadUrl(url);
        }
        navigation.setParams({ url: undefined });
    });
    useEffect(() => {
        if (requestedUrl !== undefined) {
            openRequestedUrl(requestedUrl);
        }
    }, [requestedUrl]);

    useEffect(() => {
        navigation.setOptions({ tabBarStyle: isViewerOpen ? { display: 'none' } : tabBarStyle });
    }, [navigation, isViewerOpen, tabBarStyle]);

    useEffect(() => {
        const settingKeys = scriptCheck === 'timedOut' ? [null] : (page?.failingSettingKeys ?? []);
        dispatch(setFailingFilters({ service, settingKeys }));
    }, [dispatch, service, page, scriptCheck]);

    return (
        <SafeAreaView edges={isViewerOpen ? ['bottom'] : []} style={styles.screen}>
            {isViewerOpen ? (
                <ViewerToolbar onBackToChat={() => browser.sendCommand('closeViewer')} />
            ) : (
                <BrowserToolbar service={service} onBack={backAction} onReload={browser.reload} />
            )}
            {status === 'loaded' && <BrowserBanner service={service} onRetry={browser.reload} />}
            <FilteredWebView service={service} browser={browser} />
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
