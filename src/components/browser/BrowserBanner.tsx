import { useNavigation } from '@react-navigation/native';
import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import XIcon from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Service } from '../../filters/settings';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppSelector } from '../../storage/hooks';
import { SPACING } from '../../theme/metrics';
import { ActionButton } from '../ActionButton';
import { NoticeBanner } from '../NoticeBanner';
import { ToolbarButton } from '../ToolbarButton';

interface BrowserBannerProps {
    service: Service;
    onRetry: () => void;
}

/** A dismissal lasts until the page is healthy again, which unmounts this banner. */
function FilterFailureBanner({ service }: { service: Service }): ReactElement | null {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isDismissed, setIsDismissed] = useState(false);

    return isDismissed ? null : (
        <View style={styles.banner}>
            <NoticeBanner
                icon={ShieldAlertIcon}
                tone="warning"
                message={t('filters.health.failing')}
                onPress={() => navigation.navigate('Filters', { service })}
                trailing={
                    <ToolbarButton icon={XIcon} label={t('common.dismiss')} onPress={() => setIsDismissed(true)} />
                }
            />
        </View>
    );
}

/** Reports a problem above a loaded page, which stays readable. */
export function BrowserBanner({ service, onRetry }: BrowserBannerProps): ReactElement | null {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const hasFailures = useAppSelector(state => state.filterHealth[service].length > 0);

    if (!isOnline) {
        return (
            <View style={styles.banner}>
                <NoticeBanner
                    icon={WifiOffIcon}
                    tone="neutral"
                    message={t('browser.offline.title')}
                    trailing={<ActionButton label={t('common.retry')} emphasis="text" onPress={onRetry} />}
                />
            </View>
        );
    }
    return hasFailures ? <FilterFailureBanner service={service} /> : null;
}

const styles = StyleSheet.create({
    banner: { padding: SPACING.sm },
});
