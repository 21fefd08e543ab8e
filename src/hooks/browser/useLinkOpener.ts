import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useShowSnackbar } from '../../context/SnackbarContext';
import type { LinkAction } from '../../filters/links/resolveLink';
import { isFilterActive, type Service } from '../../filters/settings';
import { createOpenTabAction } from '../../constants/routes';
import { useAppSelector } from '../../storage/hooks';

/** Returns the function that opens a link which must not load in the WebView where it was tapped. */
export function useLinkOpener(sourceService: Service): (action: Exclude<LinkAction, { type: 'allow' }>) => void {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const showSnackbar = useShowSnackbar();
    const areShortsHidden = useAppSelector(state => isFilterActive(state.filterSettings.video, 'hideShortVideo'));

    function openTab(service: Service, url: string): void {
        navigation.dispatch(
            createOpenTabAction(service, service === sourceService ? { url } : { url, crossTabUrl: url }),
        );
    }

    return action => {
        switch (action.type) {
            case 'openTab':
                openTab(action.service, action.url);
                break;
            case 'openMessageVideo':
                if (areShortsHidden) {
                    navigation.navigate('MessageVideo', { url: action.url, videoId: action.videoId });
                } else {
                    openTab('video', action.url);
                }
                break;
            case 'openBrowser':
                Linking.openURL(action.url).catch(() => showSnackbar(t('browser.linkFailed')));
                break;
            case 'drop':
                break;
        }
    };
}
