import { useEffect, useEffectEvent } from 'react';
import type { TabScreenProps } from '../../constants/routes';
import type { Browser } from './useBrowser';

/**
 * Loads a link that was sent to this tab. While a link from the other tab is on screen, returns the function that goes
 * back there, so that Back from a video returns to the chat instead of to this tab's earlier pages.
 */
export function useTabLink(
    browser: Browser,
    { route, navigation }: TabScreenProps<'Photo' | 'Video'>,
): (() => void) | null {
    const { url, crossTabUrl } = route.params ?? {};
    const { lastAllowedUrl } = browser.state;

    const openUrl = useEffectEvent((requestedUrl: string) => {
        if (requestedUrl !== lastAllowedUrl) {
            browser.loadUrl(requestedUrl);
        }
        navigation.setParams({ url: undefined });
    });
    useEffect(() => {
        if (url !== undefined) {
            openUrl(url);
        }
    }, [url]);

    function returnToOtherTab(): void {
        navigation.setParams({ crossTabUrl: undefined });
        navigation.goBack();
    }

    return crossTabUrl === lastAllowedUrl ? returnToOtherTab : null;
}
