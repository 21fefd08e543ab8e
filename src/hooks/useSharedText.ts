import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../context/DependenciesContext';
import { useShowSnackbar } from '../context/SnackbarContext';
import { resolveSharedText } from '../filters/links/sharedText';
import { createOpenLinkAction } from '../utils/navigationActions';

interface SharedTextActions {
    /** Opens the first link to a service in `text`, or says why there is none. */
    openSharedText: (text: string, source: 'otherApp' | 'clipboard') => void;
    openCopiedLink: () => Promise<void>;
}

/** Every link from outside the app passes through here: a shared text, a tapped link and a copied link. */
export function useSharedText(): SharedTextActions {
    const { t } = useTranslation();
    const { clipboard, serviceOrigins } = useDependencies();
    const navigation = useNavigation();
    const showSnackbar = useShowSnackbar();

    function openSharedText(text: string, source: 'otherApp' | 'clipboard'): void {
        const result = resolveSharedText(text, serviceOrigins);
        if (result.type === 'rejected') {
            showSnackbar(t(`links.rejected.${result.cause}`));
        } else {
            navigation.dispatch(createOpenLinkAction(result, source));
        }
    }

    return {
        openSharedText,
        openCopiedLink: async () => openSharedText(await clipboard.getStringAsync().catch(() => ''), 'clipboard'),
    };
}
