import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isLoadError } from '../../hooks/browser/browserState';
import type { Browser } from '../../hooks/browser/useBrowser';
import { useTabRestriction } from '../../hooks/useTabRestriction';
import type { Restriction } from '../../native/NativeBlocking';
import { ActionButton } from '../ActionButton';
import { LoadingIndicator } from '../LoadingIndicator';
import { StatePanel } from '../StatePanel';
import { OpenMessagesButton } from './OpenMessagesButton';
import { ClosedTabPanel } from './TabRestrictionNotices';

interface PageStatusPanelProps {
    browser: Browser;
    closedBy: Restriction | null;
    onBack: () => void;
}

/** Stands in for a page that is restricted, blocked, still loading or failed. */
export function PageStatusPanel({ browser, closedBy, onBack }: PageStatusPanelProps): ReactElement {
    const { t } = useTranslation();
    const { service, state } = browser;
    const { status, page } = state;
    const restriction = useTabRestriction(service);

    if (closedBy) {
        return (
            <ClosedTabPanel service={service} restriction={closedBy}>
                {service === 'photo' && <OpenMessagesButton browser={browser} />}
            </ClosedTabPanel>
        );
    }
    if (isLoadError(status)) {
        return (
            <StatePanel
                icon={status === 'offline' ? WifiOffIcon : TriangleAlertIcon}
                tone="warning"
                title={t(`browser.${status}.title`)}
                description={t(`browser.${status}.description`, { site: t(`common.sites.${service}`) })}
            >
                <ActionButton label={t('common.retry')} onPress={() => browser.requestLoad({ type: 'reload' })} />
            </StatePanel>
        );
    }
    if (!page?.blockedBy) {
        return <LoadingIndicator />;
    }
    const backButton = <ActionButton label={t('browser.blocked.leave')} onPress={onBack} />;
    if (restriction && service === 'photo' && page.blockedBy === 'messagesOnly') {
        return (
            <ClosedTabPanel service={service} restriction={restriction}>
                {backButton}
            </ClosedTabPanel>
        );
    }
    return (
        <StatePanel
            icon={EyeOffIcon}
            title={t('browser.blocked.title')}
            description={t('browser.blocked.description', { filter: t(`filters.${service}.${page.blockedBy}.title`) })}
        >
            {backButton}
        </StatePanel>
    );
}
