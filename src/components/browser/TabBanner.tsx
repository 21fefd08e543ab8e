import type { ReactElement } from 'react';
import { isInChat } from '../../filters/pageMessages';
import { isFilterActive } from '../../filters/settings';
import { useHandoffOfferApp } from '../../hooks/blocking/useHandoffOfferApp';
import { useIsBlockingPaused } from '../../hooks/blocking/useProtectionState';
import { isPageUsable } from '../../hooks/browser/pageStatus';
import type { Browser } from '../../hooks/browser/useBrowser';
import { useTabRestriction } from '../../hooks/useTabRestriction';
import { selectFilterSwitches } from '../../storage/filterSelectors';
import { useAppSelector } from '../../storage/hooks';
import { BlockingPausedBanner } from '../blocking/BlockingPausedBanner';
import { HandoffOfferCard } from '../blocking/HandoffOfferCard';
import { HideHomeOffer } from '../filters/HideHomeOffer';
import { BrowserBanner } from './BrowserBanner';
import { TabRestrictionBanner } from './TabRestrictionNotices';

interface TabBannerProps {
    browser: Browser;
    /** True while a restriction covers the page. */
    isClosed: boolean;
}

/** Adds the banners and cards that only a tab shows to `BrowserBanner`. */
export function TabBanner({ browser, isClosed }: TabBannerProps): ReactElement | null {
    const { service, state } = browser;
    const restriction = useTabRestriction(service);
    const isBlockingPaused = useIsBlockingPaused();
    const handoffOfferApp = useHandoffOfferApp();
    const isHideHomeOfferDue = useAppSelector(
        appState =>
            !appState.onboarding.closedOffers.hideVideoHome &&
            !isFilterActive(selectFilterSwitches(appState, 'video'), 'hideHomeFeed'),
    );

    function selectBanner(): ReactElement | null {
        if (state.page && isInChat(state.page)) {
            return null;
        }
        const isPageVisible = isPageUsable(state) && !isClosed;
        if (restriction && isPageVisible && state.page) {
            return <TabRestrictionBanner service={service} restriction={restriction} />;
        }
        if (isBlockingPaused) {
            return <BlockingPausedBanner />;
        }
        if (!isPageVisible) {
            return null;
        }
        if (service === 'photo' && state.page?.isSignedIn && handoffOfferApp) {
            return <HandoffOfferCard app={handoffOfferApp} />;
        }
        if (service === 'video' && state.page?.pageKind === 'home' && isHideHomeOfferDue) {
            return <HideHomeOffer />;
        }
        return null;
    }

    return <BrowserBanner browser={browser} fallback={selectBanner()} />;
}
