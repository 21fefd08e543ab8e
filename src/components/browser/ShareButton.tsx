import Share2Icon from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isPageShareable } from '../../hooks/browser/pageStatus';
import type { Browser } from '../../hooks/browser/useBrowser';
import { ToolbarButton } from '../ToolbarButton';

interface ShareButtonProps {
    browser: Browser;
}

export function ShareButton({ browser }: ShareButtonProps): ReactElement | null {
    const { t } = useTranslation();
    return isPageShareable(browser.state) ? (
        <ToolbarButton icon={Share2Icon} label={t('browser.share')} onPress={() => browser.sendCommand('sharePage')} />
    ) : null;
}
