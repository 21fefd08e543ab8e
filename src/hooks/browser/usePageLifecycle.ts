import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAppStateEffect } from '../useAppStateEffect';
import { useIsOnline } from '../useIsOnline';
import type { Browser } from './useBrowser';

/** React Native runs a view command before the prop updates of the same frame, so the reload waits for a later one. */
const RELOAD_DELAY_MS = 40;

export function useReloadOnScriptChange(browser: Browser, script: string): void {
    const loadedScript = useRef(script);
    const reloadWithScript = useEffectEvent(() => {
        loadedScript.current = script;
        browser.reload();
    });

    useEffect(() => {
        if (script === loadedScript.current) {
            return undefined;
        }
        const timer = setTimeout(() => reloadWithScript(), RELOAD_DELAY_MS);
        return () => clearTimeout(timer);
    }, [script]);
}

export function useReloadOnReconnect(browser: Browser): void {
    const isOnline = useIsOnline();
    const retryFailedLoad = useEffectEvent(() => {
        if (browser.state.status === 'offline') {
            browser.reload();
        }
    });

    useEffect(() => {
        if (isOnline) {
            retryFailedLoad();
        }
    }, [isOnline]);
}

/** The WebView keeps playing, and keeps its fullscreen view above every screen, when its tab or the app is left. */
export function useMediaSuspension(browser: Browser): void {
    const [isAppActive, setIsAppActive] = useState(true);
    const isVisible = useIsFocused() && isAppActive;
    const sendCommand = useEffectEvent(browser.sendCommand);
    const { page } = browser.state;

    useAppStateEffect('active', () => setIsAppActive(true));
    useAppStateEffect('background', () => setIsAppActive(false));

    useEffect(() => {
        if (isVisible) {
            return undefined;
        }
        sendCommand('exitFullscreen');
        return () => sendCommand('resumeMedia');
    }, [isVisible]);

    // Repeats for each reported state, because a new document starts unsuspended.
    useEffect(() => {
        if (!isVisible) {
            sendCommand('suspendMedia');
        }
    }, [isVisible, page]);
}
