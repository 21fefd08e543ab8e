import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildCommandScript } from '../../src/filters/pageCommands';
import { flushEffects, pressControl, pressSystemBack, startApp } from '../support/app';
import {
    emitWebViewEvent,
    getWebView,
    postPageMessage,
    reportNavigation,
    reportPageState,
    requestLoad,
} from '../support/FakeWebView';

const CHAT_URL = 'https://www.instagram.com/direct/t/1/';
const SHORT_URL = 'https://m.youtube.com/shorts/abcdefghijk';
const WATCH_URL = 'https://m.youtube.com/watch?v=abcdefghijk';

async function openLinkInChat(url) {
    await reportPageState('photo', { url: CHAT_URL, isChatOpen: true });
    await emitWebViewEvent('photo', 'onOpenWindow', {
        targetUrl: `https://l.instagram.com/?u=${encodeURIComponent(url)}`,
    });
    await flushEffects();
}

beforeEach(async () => {
    Linking.openURL.mockReset().mockResolvedValue();
    await startApp();
});

describe('link policy', () => {
    test('another site opens in the browser instead of the tab', async () => {
        expect(await requestLoad('photo', 'https://example.com/article')).toBe(false);
        expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/article');
    });

    test('an app-launch link is dropped', async () => {
        expect(await requestLoad('photo', 'instagram://user?username=ana')).toBe(false);
        expect(Linking.openURL).not.toHaveBeenCalled();
    });

    test('a new window on the same site loads in the tab', async () => {
        await emitWebViewEvent('photo', 'onOpenWindow', { targetUrl: CHAT_URL });

        expect(getWebView('photo').injectJavaScript).toHaveBeenCalledWith(`location.assign("${CHAT_URL}");`);
    });

    test('another site that loads anyway is covered and replaced with the last allowed URL', async () => {
        await reportPageState('photo');
        await reportNavigation('photo', CHAT_URL);
        await reportNavigation('photo', 'https://example.com/');

        expect(screen.queryByTestId('photo-webview')).toBeNull();
        expect(getWebView('photo').injectJavaScript).toHaveBeenCalledWith(`location.replace("${CHAT_URL}");`);
    });
});

describe('an ordinary video link in a chat', () => {
    test('opens in the Video tab', async () => {
        await openLinkInChat('https://youtu.be/abcdefghijk');

        expect(screen.getByRole('heading', { name: 'YouTube' })).toBeOnTheScreen();
        expect(getWebView('video').source).toEqual({ uri: WATCH_URL });
    });

    test('loads in a Video tab that is already mounted', async () => {
        await pressControl('Video', 'tab');
        await pressControl('Photo', 'tab');
        await openLinkInChat(WATCH_URL);

        expect(getWebView('video').injectJavaScript).toHaveBeenCalledWith(`location.assign("${WATCH_URL}");`);
    });

    test('Back returns to the chat, even when the Video tab has earlier pages', async () => {
        await openLinkInChat(WATCH_URL);
        await reportNavigation('video', WATCH_URL, true);
        await pressSystemBack();

        expect(screen.getByRole('heading', { name: 'Instagram' })).toBeOnTheScreen();
    });
});

describe('a Shorts link in a chat', () => {
    test('plays in a viewer that allows only that video', async () => {
        await openLinkInChat(SHORT_URL);

        expect(screen.getByRole('button', { name: 'Back to chat' })).toBeOnTheScreen();
        expect(getWebView('video').injectedJavaScriptBeforeContentLoaded).toContain('"allowedVideoId":"abcdefghijk"');
    });

    test('returns to the chat without reloading it', async () => {
        await openLinkInChat(SHORT_URL);
        await postPageMessage('video', { type: 'returnToChat' });
        await flushEffects();

        expect(getWebView('video')).toBeUndefined();
        expect(getWebView('photo').reload).not.toHaveBeenCalled();
    });

    test('opens in the Video tab when Shorts are not hidden', async () => {
        await pressControl('Video', 'tab');
        await pressControl('Open filters');
        await pressControl('Hide Shorts', 'switch');
        await pressControl('Close');
        await pressControl('Photo', 'tab');
        await openLinkInChat(SHORT_URL);

        expect(screen.getByRole('heading', { name: 'YouTube' })).toBeOnTheScreen();
    });
});

describe('a reel from a chat', () => {
    test('hides the tab bar while it is open', async () => {
        await reportPageState('photo', { isViewerOpen: true });
        expect(screen.queryByRole('tab', { name: 'Settings' })).toBeNull();

        await reportPageState('photo', { isViewerOpen: false });
        expect(screen.getByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
    });

    test('closes with "Back to chat"', async () => {
        await reportPageState('photo', { isViewerOpen: true });
        await pressControl('Back to chat');

        expect(getWebView('photo').injectJavaScript).toHaveBeenLastCalledWith(buildCommandScript('closeViewer'));
    });
});
