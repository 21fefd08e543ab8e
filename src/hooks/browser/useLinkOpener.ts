import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useShowSnackbar } from '../../context/SnackbarContext';
import type { LinkAction } from '../../filters/links/resolveLink';
import { isFilterActive } from '../../filters/settings';
import { createOpenTabAction } from '../../navigation/routes';
import { useAppSelector } from '../../storage/hooks';

/** Returns the function that opens a link which must not load in the WebView where it was tapped. */
export function useLinkOpener(): (action: Exclude<LinkAction, { type: 'allow' }>) => void {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const showSnackbar = useShowSnackbar();
    const areShortsHidden = useAppSelector(state => isFilterActive(state.filterSettings.video, 'hideShortVideo'));

    return action => {
        switch (action.type) {
            case 'openTab':
                navigation.dispatch(createOpenTabAction(action.service, action.url));
                break;
            case 'openMessageVideo':
                if (areShortsHidden) {
                    navigation.navigate('MessageVideo', { url: action.url, videoId: action.videoId });
                } else {
                    navigation.dispatch(createOpenTabAction('video', action.url));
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
