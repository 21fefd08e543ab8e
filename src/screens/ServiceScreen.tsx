import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BrowserToolbar } from '../components/browser/BrowserToolbar';
import { FilteredWebView } from '../components/browser/FilteredWebView';
import { TabBanner } from '../components/browser/TabBanner';
import { ViewerToolbar } from '../components/browser/ViewerToolbar';
import type { TabScreenProps } from '../constants/routes';
import { useCopiedLinkOffer } from '../hooks/browser/useCopiedLinkOffer';
import { useLinkedShortRedirect } from '../hooks/browser/useLinkedShortRedirect';
import { usePageRestriction } from '../hooks/browser/usePageRestriction';
import { useReloadOnFilterChange } from '../hooks/browser/useReloadOnFilterChange';
import { useTabBack } from '../hooks/browser/useTabBack';
import { useTabBrowser } from '../hooks/browser/useTabBrowser';
import { useVisibleSection } from '../hooks/browser/useVisibleSection';
import { useBlockingStatus } from '../hooks/useBlockingStatus';
import { useTabBarStyle } from '../theme/useTabBarStyle';

type ServiceScreenProps = TabScreenProps<'Photo' | 'Video'>;

function ServiceTab({ route, navigation }: ServiceScreenProps): ReactElement {
    const { t } = useTranslation();
    const tabBarStyle = useTabBarStyle();

    const service = route.name === 'Photo' ? 'photo' : 'video';
    const { browser, startUrl, lastRequest } = useTabBrowser(service, { route, navigation });
    const { closedBy, finishPlayback } = usePageRestriction(browser);
    const isClosed = closedBy !== null;
    const isViewerOpen = browser.state.page?.isViewerOpen ?? false;
    const isCopiedLinkOffered = useCopiedLinkOffer(lastRequest);
    const goBack = useTabBack(browser, lastRequest, isClosed);
    const redirectLinkedShort = useLinkedShortRedirect(browser, startUrl);

    useReloadOnFilterChange(browser);
    useVisibleSection(browser, isClosed);

    useEffect(() => {
        navigation.setOptions({ tabBarStyle: isViewerOpen ? { display: 'none' } : tabBarStyle });
    }, [navigation, isViewerOpen, tabBarStyle]);

    return (
        <SafeAreaView edges={isViewerOpen ? ['bottom'] : []} style={styles.screen}>
            {isViewerOpen ? (
                <ViewerToolbar
                    browser={browser}
                    closeLabel={t('browser.backToChat')}
                    onClose={() => browser.sendCommand('closeViewer')}
                />
            ) : (
                <BrowserToolbar
                    browser={browser}
                    isCopiedLinkOffered={isCopiedLinkOffered}
                    isClosed={isClosed}
                    onBack={goBack}
                />
            )}
            <TabBanner browser={browser} isClosed={isClosed} />
            <FilteredWebView
                browser={browser}
                closedBy={closedBy}
                onBack={() => goBack?.()}
                onShortVideoDetected={redirectLinkedShort}
                onPlaybackFinished={finishPlayback}
            />
        </SafeAreaView>
    );
}

/** The Photo tab and the Video tab. No page loads until it is known whether a restriction applies to it. */
export function ServiceScreen(props: ServiceScreenProps): ReactElement | null {
    return useBlockingStatus().isFetched ? <ServiceTab {...props} /> : null;
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
