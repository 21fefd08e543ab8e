import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import type { Browser } from './useBrowser';

/** A hidden WebView keeps playing, and keeps its fullscreen view above every screen. */
export function useMediaSuspension(browser: Browser, isHidden: boolean): void {
    const rootNavigation = useContext(NavigationContainerRefContext);
    const sendCommand = useEffectEvent(browser.sendCommand);
    const { page } = browser.state;

    useEffect(() => {
        if (!isHidden) {
            return undefined;
        }
        const isUnderSheet = rootNavigation?.getCurrentRoute()?.name === 'FiltersSheet';
        sendCommand('exitFullscreen');
        return () => sendCommand(isUnderSheet ? 'resumePlayback' : 'resumeMedia');
    }, [isHidden, rootNavigation]);

    // Repeats for each reported state, because a new document starts unsuspended.
    useEffect(() => {
        if (isHidden) {
            sendCommand('suspendMedia');
        }
    }, [isHidden, page]);
}
