import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Service } from '../../filters/settings';
import type { Browser } from '../../hooks/browser/useBrowser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { selectFilterFailures } from '../../storage/filterSelectors';
import { useAppSelector } from '../../storage/hooks';
import { FilterFailureBanner } from '../filters/FilterFailureBanner';
import { SPACING } from '../../theme/metrics';
import { ActionButton } from '../ActionButton';
import { NoticeBanner } from '../NoticeBanner';

interface BrowserBannerProps {
    service: Service;
    browser: Browser;
}

/** Reports a problem above a loaded page, which stays readable. */
export function BrowserBanner({ service, browser }: BrowserBannerProps): ReactElement {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const { status } = browser.state;
    const failures = useAppSelector(state => selectFilterFailures(state, service));

    return (
        <>
            {!isOnline && status === 'loaded' && (
                <View style={styles.banner}>
                    <NoticeBanner
                        icon={WifiOffIcon}
                        tone="neutral"
                        message={t('browser.offline.title')}
                        trailing={<ActionButton label={t('common.retry')} emphasis="text" onPress={browser.reload} />}
                    />
                </View>
            )}
            {isOnline && failures.some(failure => !failure.isDismissed) && (
                <FilterFailureBanner service={service} failures={failures} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    banner: { padding: SPACING.sm },
});
