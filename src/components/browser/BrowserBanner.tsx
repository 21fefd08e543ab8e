import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isUnreliableSignInPage } from '../../filters/links/accountPages';
import { isFilterActive } from '../../filters/settings';
import { isLoadError } from '../../hooks/browser/browserState';
import type { Browser } from '../../hooks/browser/useBrowser';
import { useFilterFailures } from '../../hooks/useFilterFailures';
import { useIsOnline } from '../../hooks/useIsOnline';
import { selectFilterSwitches } from '../../storage/filterSelectors';
import { useAppSelector } from '../../storage/hooks';
import { SPACING } from '../../theme/metrics';
import { ActionButton } from '../ActionButton';
import { AdBlockerBanner } from '../filters/AdBlockerBanner';
import { FilterFailureBanner } from '../filters/FilterFailureBanner';
import { NoticeBanner } from '../NoticeBanner';

interface BrowserBannerProps {
    browser: Browser;
    /** Shown when there is nothing to say about the page itself. */
    fallback?: ReactElement | null;
}

/** Shows at most one banner or card above a site: the first that applies. */
export function BrowserBanner({ browser, fallback = null }: BrowserBannerProps): ReactElement | null {
    const { t } = useTranslation();
    const { service, state } = browser;
    const isOnline = useIsOnline();
    const failures = useFilterFailures(service);
    const switches = useAppSelector(appState => selectFilterSwitches(appState, service));

    function selectBanner(): ReactElement | null {
        if (isLoadError(state.status)) {
            return fallback;
        }
        if (!isOnline && state.status === 'loaded') {
            const reloadPage = (): void => browser.requestLoad({ type: 'reload' });
            return (
                <NoticeBanner
                    icon={WifiOffIcon}
                    tone="neutral"
                    message={t('browser.offline.title')}
                    detail={state.queuedRequest ? t('browser.queued.untilOnline') : undefined}
                    trailing={<ActionButton label={t('common.retry')} emphasis="text" onPress={reloadPage} />}
                />
            );
        }
        if (state.queuedRequest && state.page?.hasDraft) {
            const message = t(`browser.queued.${state.queuedRequest.type}`);
            return <NoticeBanner icon={PencilLineIcon} tone="neutral" message={message} />;
        }
        if (isUnreliableSignInPage(new URL(state.url))) {
            return <NoticeBanner icon={KeyRoundIcon} tone="neutral" message={t(`browser.signInHint.${service}`)} />;
        }
        if (state.page?.isAdBlockerDialogOpen && isFilterActive(switches, 'hideAds')) {
            return <AdBlockerBanner />;
        }
        if (failures.some(failure => !failure.isDismissed)) {
            return <FilterFailureBanner service={service} failures={failures} />;
        }
        return fallback;
    }

    const banner = selectBanner();
    return banner && <View style={styles.banner}>{banner}</View>;
}

const styles = StyleSheet.create({
    banner: { padding: SPACING.sm },
});
