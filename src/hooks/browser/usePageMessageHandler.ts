import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/DependenciesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { buildShareUrl } from '../../filters/links/serviceUrls';
import type { PageMessage } from '../../filters/pageMessages';
import { isLoadError } from './browserState';
import type { Browser } from './useBrowser';
import { useCheckRecorder } from './useCheckRecorder';

/** The handlers of the messages that only a tab or only the single-video viewer receives. */
export interface ScreenMessageHandlers {
    onReturnToChat?: () => void;
    onShortVideoDetected?: (videoId: string) => void;
    onPlaybackFinished?: () => void;
}

export function usePageMessageHandler(
    browser: Browser,
    handlers: ScreenMessageHandlers,
): (message: PageMessage) => void {
    const { t } = useTranslation();
    const { serviceOrigins, shareSheet } = useDependencies();
    const navigation = useNavigation();
    const showSnackbar = useShowSnackbar();
    const { service, state, isVisible, dispatch } = browser;
    const recordChecks = useCheckRecorder(service);

    function shareUrl(url: string): void {
        if (isVisible) {
            const message = buildShareUrl(new URL(url), serviceOrigins);
            shareSheet.share({ message }).catch(() => showSnackbar(t('browser.shareFailed')));
        }
    }

    return message => {
        switch (message.type) {
            case 'state':
                return dispatch({ type: 'pageReported', page: message.state });
            case 'checkResults':
                // An error page lacks the site's elements, which is no failure of a filter.
                return isLoadError(state.status) ? undefined : recordChecks(message);
            case 'openSingleVideo':
                return navigation.navigate('SingleVideo', { service, url: message.url, videoId: null, source: 'chat' });
            case 'share':
                return shareUrl(message.url);
            case 'returnToChat':
                return handlers.onReturnToChat?.();
            case 'shortVideoDetected':
                return handlers.onShortVideoDetected?.(message.videoId);
            case 'playbackFinished':
                return handlers.onPlaybackFinished?.();
        }
    };
}
