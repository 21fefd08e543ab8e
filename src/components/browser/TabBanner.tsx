import type { ReactElement } from 'react';
import { isFilterActive } from '../../filters/settings';
import { isPageUsable } from '../../hooks/browser/pageStatus';
import type { Browser } from '../../hooks/browser/useBrowser';
import { useTabRestriction } from '../../hooks/useTabRestriction';
import { selectFilterSwitches } from '../../storage/filterSelectors';
import { useAppSelector } from '../../storage/hooks';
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
    const isHideHomeOfferDue = useAppSelector(
        appState =>
            !appState.onboarding.closedOffers.hideVideoHome &&
            !isFilterActive(selectFilterSwitches(appState, 'video'), 'hideHomeFeed'),
    );

    function selectBanner(): ReactElement | null {
        if (!isPageUsable(state) || isClosed || state.page?.isChatOpen || state.page?.pageKind === 'messageItem') {
            return null;
        }
        if (restriction) {
            return <TabRestrictionBanner service={service} restriction={restriction} />;
        }
        if (service === 'video' && state.page?.pageKind === 'home' && isHideHomeOfferDue) {
            return <HideHomeOffer />;
        }
        return null;
    }

    return <BrowserBanner browser={browser} fallback={selectBanner()} />;
}
