import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ViewerToolbar } from '../components/browser/BrowserToolbar';
import { FilteredWebView } from '../components/browser/FilteredWebView';
import { useBrowser } from '../hooks/browser/useBrowser';
import { createOpenTabAction, type StackScreenProps } from '../constants/routes';

/** Plays one Short that was linked in an Instagram chat. The chat stays mounted below. */
export function MessageVideoScreen({ route, navigation }: StackScreenProps<'MessageVideo'>): ReactElement {
    const browser = useBrowser(route.params.url);

    // Unlike `goBack`, this is idempotent: one swipe can be reported both as a gesture and as a navigation.
    function returnToChat(): void {
        navigation.dispatch(createOpenTabAction('photo'));
    }

    return (
        <SafeAreaView edges={['bottom']} style={styles.screen}>
            <ViewerToolbar onBackToChat={returnToChat} />
            <FilteredWebView
                service="video"
                browser={browser}
                allowedVideoId={route.params.videoId}
                onReturnToChat={returnToChat}
            />
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
