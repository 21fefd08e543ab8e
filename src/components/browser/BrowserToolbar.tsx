import { useFocusEffect, useNavigation } from '@react-navigation/native';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import ShieldOffIcon from 'lucide-react-native/icons/shield-off';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/DependenciesContext';
import { areDefaultFiltersActive } from '../../filters/settings';
import type { Browser } from '../../hooks/browser/useBrowser';
import { usePageSwitches } from '../../hooks/browser/usePageSwitches';
import { useFilterFailures } from '../../hooks/useFilterFailures';
import { ToolbarButton } from '../ToolbarButton';
import { ShareButton } from './ShareButton';
import { ToolbarFrame } from './ToolbarFrame';
import { ToolbarTitle } from './ToolbarTitle';

interface BrowserToolbarProps {
    browser: Browser;
    isCopiedLinkOffered: boolean;
    /** True while a restriction covers the page. */
    isClosed: boolean;
    /** Null disables the back button. */
    onBack: (() => void) | null;
}

/** The back button appears where "Back to chat" was, and ignores the second half of a double tap for this long. */
const DOUBLE_TAP_TIMEOUT_MS = 500;

export function BrowserToolbar({ browser, isCopiedLinkOffered, isClosed, onBack }: BrowserToolbarProps): ReactElement {
    const { t } = useTranslation();
    const { clock } = useDependencies();
    const navigation = useNavigation();
    const { service } = browser;
    const isFullyFiltered = areDefaultFiltersActive(usePageSwitches(service));
    const hasFailure = useFilterFailures(service).length > 0;
    const activeIcon = hasFailure ? ShieldAlertIcon : ShieldCheckIcon;
    const shownAt = useRef(0);

    useFocusEffect(
        useCallback(() => {
            shownAt.current = clock.getMonotonicMs();
        }, [clock]),
    );

    function handleBackPress(): void {
        if (clock.getMonotonicMs() - shownAt.current >= DOUBLE_TAP_TIMEOUT_MS) {
            onBack?.();
        }
    }

    return (
        <ToolbarFrame>
            <ToolbarButton icon={ArrowLeftIcon} label={t('common.back')} disabled={!onBack} onPress={handleBackPress} />
            <ToolbarTitle service={service} isCopiedLinkOffered={isCopiedLinkOffered} />
            {!isClosed && <ShareButton browser={browser} />}
            <ToolbarButton
                icon={RotateCwIcon}
                label={t('browser.reload')}
                disabled={isClosed}
                onPress={() => browser.requestLoad({ type: 'reload' })}
            />
            <ToolbarButton
                icon={isFullyFiltered ? activeIcon : ShieldOffIcon}
                label={t(isFullyFiltered ? 'browser.openFilters' : 'browser.openFiltersSomeOff')}
                color={isFullyFiltered && !hasFailure ? 'accent' : 'warning'}
                onPress={() => navigation.navigate('FiltersSheet', { service })}
            />
        </ToolbarFrame>
    );
}
