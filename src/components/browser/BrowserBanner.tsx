import { useNavigation } from '@react-navigation/native';
import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import XIcon from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import type { Service } from '../../filters/settings';
import type { Browser } from '../../hooks/browser/useBrowser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { setFailingFilters, type FailingSettingKeys } from '../../storage/filterHealth';
import { SPACING } from '../../theme/metrics';
import { ActionButton } from '../ActionButton';
import { NoticeBanner } from '../NoticeBanner';
import { ToolbarButton } from '../ToolbarButton';

interface BrowserBannerProps {
    service: Service;
    browser: Browser;
}

interface FilterFailureBannerProps {
    service: Service;
    settingKeys: FailingSettingKeys;
    isSuppressed: boolean;
}

const SCRIPT_FAILURE: FailingSettingKeys = [null];

/** Mounted for as long as the failure lasts, which is also how long Settings shows it and a dismissal holds. */
function FilterFailureBanner({ service, settingKeys, isSuppressed }: FilterFailureBannerProps): ReactElement | null {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const [isDismissed, setIsDismissed] = useState(false);

    useEffect(() => {
        dispatch(setFailingFilters({ service, settingKeys }));
        return () => {
            dispatch(setFailingFilters({ service, settingKeys: [] }));
        };
    }, [dispatch, service, settingKeys]);

    return isDismissed || isSuppressed ? null : (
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
export function BrowserBanner({ service, browser }: BrowserBannerProps): ReactElement {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const { page, scriptCheck, status } = browser.state;
    const settingKeys = scriptCheck === 'timedOut' ? SCRIPT_FAILURE : (page?.failingSettingKeys ?? []);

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
            {settingKeys.length > 0 && (
                <FilterFailureBanner service={service} settingKeys={settingKeys} isSuppressed={!isOnline} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    banner: { padding: SPACING.sm },
});
