import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { START_PAGE_PATHS } from '../../constants/startPages';
import { useDependencies } from '../../context/DependenciesContext';
import type { Browser } from '../../hooks/browser/useBrowser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ActionButton } from '../ActionButton';
import { AppDialog } from '../AppDialog';

interface OpenMessagesButtonProps {
    browser: Browser;
}

/** Replaces a covered page with the inbox. The user cannot reach a draft on that page, so this asks instead of waiting. */
export function OpenMessagesButton({ browser }: OpenMessagesButtonProps): ReactElement {
    const { t } = useTranslation();
    const { serviceOrigins } = useDependencies();
    const isOnline = useIsOnline();
    const [isConfirming, setIsConfirming] = useState(false);

    function openInbox(): void {
        setIsConfirming(false);
        browser.replaceUrl(serviceOrigins.photo + START_PAGE_PATHS.messages);
    }

    return (
        <>
            <ActionButton
                label={t('browser.restricted.openMessages')}
                disabled={!isOnline}
                onPress={browser.state.page?.hasDraft ? () => setIsConfirming(true) : openInbox}
            />
            <AppDialog
                isVisible={isConfirming}
                title={t('common.discardDraft.title')}
                description={t('common.discardDraft.description')}
                onCancel={() => setIsConfirming(false)}
            >
                <ActionButton label={t('common.discardDraft.confirm')} emphasis="danger" onPress={openInbox} />
            </AppDialog>
        </>
    );
}
