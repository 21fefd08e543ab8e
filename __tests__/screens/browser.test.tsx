import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildPhoneScript } from '../../scripts/buildPhoneScript';
import { buildCommandScript } from '../../src/filters/pageCommands';
import { pressControl, pressSystemBack, setAppState, startApp } from '../support/app';
import {
    getSentCommands,
    getWebView,
    postPageMessage,
    reportNavigation,
    reportPageState,
} from '../support/FakeWebView';

const PROFILE_URL = 'https://www.instagram.com/ana/';

beforeEach(() => startApp());

describe('mounting', () => {
    test('the Video tab has no WebView before its first visit', () => {
        expect(getWebView('video')).toBeUndefined();
    });

    test('the tab injects the script that filter:print-script prints', () => {
        expect(getWebView('photo').injectedJavaScriptBeforeContentLoaded).toBe(buildPhoneScript('photo'));
    });

    test('a WebView stays mounted across a tab switch', async () => {
        const { reload } = getWebView('photo');

        await pressControl('Video', 'tab');
        await pressControl('Photo', 'tab');

        expect(getWebView('photo').reload).toBe(reload);
    });

    test('returning to the app does not reload the page', async () => {
        await setAppState('background');
        await setAppState('active');

        expect(getWebView('photo').reload).not.toHaveBeenCalled();
    });
});

describe('blocked content', () => {
    test('acceptance check 4: a blocked link shows the notice', async () => {
        await reportPageState('photo', { blockedBy: 'hideShortVideo' });

        expect(screen.getByText('Hidden by your filters')).toBeOnTheScreen();
    });

    test('TalkBack announces the notice', async () => {
        AccessibilityInfo.announceForAccessibility.mockClear();
        await reportPageState('photo', { blockedBy: 'hideShortVideo' });

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
            expect.stringContaining('Hidden by your filters'),
        );
    });

    test('the notice offers a way back', async () => {
        await reportPageState('photo', { blockedBy: 'hideShortVideo' });
        await pressControl('Go back');

        expect(getWebView('photo').injectJavaScript).toHaveBeenLastCalledWith(
            buildCommandScript('leaveBlockedContent'),
        );
    });

    test('a message from another origin is ignored', async () => {
        await reportPageState('photo', { blockedBy: 'hideShortVideo' }, 'https://www.instagram.com.example.com');

        expect(screen.queryByText('Hidden by your filters')).toBeNull();
    });

    test('a message with an invalid schema is ignored', async () => {
        await postPageMessage('photo', { type: 'state', state: { blockedBy: 'hideShortVideo' } });

        expect(screen.queryByText('Hidden by your filters')).toBeNull();
    });
});

describe('system Back', () => {
    test('goes through page history', async () => {
        await reportNavigation('photo', PROFILE_URL, true);
        await pressSystemBack();

        expect(getWebView('photo').goBack).toHaveBeenCalledTimes(1);
    });

    test.each([
        ['exitFullscreen', { isFullscreen: true }],
        ['closeViewer', { isViewerOpen: true }],
        ['leaveBlockedContent', { blockedBy: 'hideShortVideo' }],
    ])('sends %s instead of going through history', async (command, pageState) => {
        await reportNavigation('photo', PROFILE_URL, true);
        await reportPageState('photo', pageState);
        await pressSystemBack();

        expect(getWebView('photo').injectJavaScript).toHaveBeenLastCalledWith(buildCommandScript(command));
        expect(getWebView('photo').goBack).not.toHaveBeenCalled();
    });

    test('does not move the page of an unfocused tab', async () => {
        await reportNavigation('photo', PROFILE_URL, true);
        await pressControl('Settings', 'tab');
        await pressSystemBack();

        expect(getWebView('photo').goBack).not.toHaveBeenCalled();
    });
});

describe('media', () => {
    test('pauses when the tab is left', async () => {
        await pressControl('Settings', 'tab');

        expect(getWebView('photo').injectJavaScript).toHaveBeenCalledWith(buildCommandScript('suspendMedia'));
    });

    test('pauses when the app is left', async () => {
        await setAppState('background');

        expect(getWebView('photo').injectJavaScript).toHaveBeenCalledWith(buildCommandScript('suspendMedia'));
    });

    test('stays paused in a page that loads in the background', async () => {
        await setAppState('background');
        getWebView('photo').injectJavaScript.mockClear();
        await reportPageState('photo');

        expect(getWebView('photo').injectJavaScript).toHaveBeenCalledWith(buildCommandScript('suspendMedia'));
    });

    test('may play again on a return to the app', async () => {
        await setAppState('background');
        await setAppState('active');

        expect(getWebView('photo').injectJavaScript).toHaveBeenLastCalledWith(buildCommandScript('resumeMedia'));
    });

    test('does not restart on a return to its tab', async () => {
        await pressControl('Settings', 'tab');
        await pressControl('Photo', 'tab');

        expect(getSentCommands('photo').at(-1)).toBe('resumeMedia');
    });

    test('restarts when the Filters sheet closes', async () => {
        await pressControl('Open filters');
        await pressControl('Close');

        expect(getSentCommands('photo').at(-1)).toBe('resumePlayback');
    });

    test('leaves fullscreen when the app is left', async () => {
        await reportPageState('photo', { isFullscreen: true });
        await setAppState('background');

        expect(getWebView('photo').injectJavaScript).toHaveBeenCalledWith(buildCommandScript('exitFullscreen'));
    });
});
