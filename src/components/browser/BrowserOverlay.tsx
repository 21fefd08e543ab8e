import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import type { Service } from '../../filters/settings';
import type { Browser } from '../../hooks/browser/useBrowser';
import { SPACING } from '../../theme/metrics';
import { ActionButton } from '../ActionButton';
import { LoadingIndicator } from '../LoadingIndicator';
import { StatePanel } from '../StatePanel';

interface BrowserOverlayProps {
    service: Service;
    browser: Browser;
}

function OverlayContent({ service, browser }: BrowserOverlayProps): ReactElement {
    const { t } = useTranslation();
    const { status, page } = browser.state;

    if (status === 'offline' || status === 'crashed') {
        return (
            <StatePanel
                icon={status === 'offline' ? WifiOffIcon : TriangleAlertIcon}
                tone="warning"
                title={t(`browser.${status}.title`)}
                description={t(`browser.${status}.description`, { site: t(`common.sites.${service}`) })}
            >
                <ActionButton label={t('common.retry')} onPress={browser.reload} />
            </StatePanel>
        );
    }
    if (page?.blockedBy) {
        return (
            <StatePanel
                icon={EyeOffIcon}
                title={t('browser.blocked.title')}
                description={t('browser.blocked.description', {
                    filter: t(`filters.${service}.${page.blockedBy}.title`),
                })}
            >
                <ActionButton
                    label={t('browser.blocked.leave')}
                    onPress={() => browser.sendCommand('leaveBlockedContent')}
                />
            </StatePanel>
        );
    }
    return <LoadingIndicator />;
}

/** Covers a page that is blocked, still loading or failed. */
export function BrowserOverlay(props: BrowserOverlayProps): ReactElement {
    const { palette } = useAppTheme();
    return (
        <ScrollView
            style={[StyleSheet.absoluteFill, { backgroundColor: palette.background }]}
            contentContainerStyle={styles.content}
        >
            <OverlayContent {...props} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
});
