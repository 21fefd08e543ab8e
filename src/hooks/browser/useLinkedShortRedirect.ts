import { useNavigation } from '@react-navigation/native';
import { useDependencies } from '../../context/DependenciesContext';
import { createOpenTabAction } from '../../utils/navigationActions';
import { isLinkToVideo } from './openedLink';
import type { Browser } from './useBrowser';

/**
 * Returns the handler of the page's `shortVideoDetected` message. If a message linked that video, it moves to the
 * single-video viewer, and the tab returns to its previous page or to `startUrl`.
 */
export function useLinkedShortRedirect(browser: Browser, startUrl: string): (videoId: string) => void {
    const { serviceOrigins } = useDependencies();
    const navigation = useNavigation();
    const { openedLink, canGoBack } = browser.state;

    return videoId => {
        if (!openedLink || openedLink.source === 'otherTab' || !isLinkToVideo(openedLink, videoId)) {
            return;
        }
        browser.dispatch({ type: 'returnedToLinkSource' });
        if (canGoBack) {
            browser.goBack();
        } else {
            browser.replaceUrl(startUrl);
        }
        const { source } = openedLink;
        if (source === 'chat') {
            navigation.dispatch(createOpenTabAction('photo'));
        }
        const url = `${serviceOrigins.video}/shorts/${videoId}`;
        navigation.navigate('SingleVideo', { service: 'video', url, videoId, source });
    };
}
