import { useTranslation } from 'react-i18next';
import { useDependencies } from '../context/DependenciesContext';
import { useShowSnackbar } from '../context/SnackbarContext';

/** Returns a function that opens a URL in another app. */
export function useOpenExternalUrl(): (url: string) => void {
    const { t } = useTranslation();
    const { links } = useDependencies();
    const showSnackbar = useShowSnackbar();
    return url => void links.openExternalUrl(url).catch(() => showSnackbar(t('browser.linkFailed')));
}
