import { act, screen } from '@testing-library/react-native';
import { flushEffects, pressControl, pressSystemBack, startApp, triggerDeviceEvent } from '../support/app';
import {
    emitWebViewEvent,
    getLoadedUrls,
    getSentCommands,
    getWebView,
    reportNavigation,
    requestLoad,
} from '../support/FakeWebView';
import {
    CHAT_URL,
    PROFILE_URL,
    REEL_URL,
    SHORT_URL,
    showChat,
    showPage,
    tapPhotoLink,
    WATCH_URL,
} from '../support/pages';

let phone;

function getSelectedTabName() {
    return screen.getByRole('tab', { selected: true }).props.accessibilityLabel;
}

beforeEach(async () => {
    phone = await startApp();
    await showPage('photo', PROFILE_URL);
});

describe('link policy', () => {
    test('another site opens in the browser instead of the tab', async () => {
        expect(await requestLoad('photo', 'https://example.com/article')).toBe(false);
        expect(phone.device.onSystemCall).toHaveBeenCalledWith('openExternalUrl https://example.com/article');
    });

    test('the WebView gets its answer before the browser opens', () => {
        act(() => void getWebView('photo').onShouldStartLoadWithRequest({ url: 'https://example.com/' }));

        expect(phone.device.onSystemCall).not.toHaveBeenCalled();
    });

    test('an app-launch link is dropped', async () => {
        expect(await requestLoad('photo', 'instagram://user?username=ana')).toBe(false);
        expect(phone.device.onSystemCall).not.toHaveBeenCalled();
    });

    test('a new window on the same site loads in the tab', async () => {
        await emitWebViewEvent('photo', 'onOpenWindow', { targetUrl: CHAT_URL });
        await flushEffects();

        expect(getLoadedUrls('photo')).toEqual([CHAT_URL]);
    });

    test('a redirect to the current URL loads it again', async () => {
        await tapPhotoLink(PROFILE_URL);

        expect(getWebView('photo').reload).toHaveBeenCalledTimes(1);
    });

    test('a redirect loop ends in an error', async () => {
        for (let redirectIndex = 0; redirectIndex < 6; redirectIndex++) {
            await requestLoad('photo', 'https://instagram.com/');
            await flushEffects();
        }

        expect(screen.getByText('The page didn’t load')).toBeOnTheScreen();
    });

    test('another site that loads anyway is covered and replaced with the last allowed URL', async () => {
        await reportNavigation('photo', 'https://example.com/');

        expect(screen.queryByTestId('photo-webview')).toBeNull();
        expect(getLoadedUrls('photo')).toEqual([PROFILE_URL]);
    });

    test('Facebook’s login shows a hint to use the password', async () => {
        await reportNavigation('photo', 'https://m.facebook.com/login.php');

        expect(screen.getByText(/use your Instagram password/)).toBeOnTheScreen();
    });
});

describe('an ordinary video link in a chat', () => {
    beforeEach(async () => {
        await showChat();
        await tapPhotoLink('https://youtu.be/abcdefghijk?si=x');
    });

    test('opens in the Video tab', () => {
        expect(getSelectedTabName()).toBe('Video');
        expect(getWebView('video').source).toEqual({ uri: `${WATCH_URL}&si=x` });
    });

    test('loads again when it is tapped again', async () => {
        await showPage('video', `${WATCH_URL}&si=x`);
        await pressSystemBack();
        await tapPhotoLink('https://youtu.be/abcdefghijk?si=x');

        expect(getWebView('video').reload).toHaveBeenCalledTimes(1);
    });

    test('loads in a Video tab that shows an error', async () => {
        await emitWebViewEvent('video', 'onHttpError', { statusCode: 500, url: WATCH_URL });
        await pressControl('Photo', 'tab');
        await tapPhotoLink('https://youtu.be/zyxwvutsrqp');

        expect(getWebView('video').source).toEqual({ uri: 'https://m.youtube.com/watch?v=zyxwvutsrqp' });
    });

    test.each([
        ['at once', async () => undefined],
        ['after the site has dropped a parameter', () => showPage('video', WATCH_URL)],
        ['after a visit to Settings', () => pressControl('Settings', 'tab').then(() => pressControl('Video', 'tab'))],
    ])('Back returns to the chat %s', async (_moment, beforeBack) => {
        await showPage('video', `${WATCH_URL}&si=x`);
        await beforeBack();
        await pressSystemBack();

        expect(getSelectedTabName()).toBe('Photo');
    });

    test.each([
        ['has moved on', 'https://m.youtube.com/@maya'],
        ['has opened a menu', `${WATCH_URL}#menu`],
    ])('Back stays in YouTube once the user %s', async (_action, url) => {
        await showPage('video', WATCH_URL);
        await showPage('video', url);
        await pressSystemBack();

        expect(getWebView('video').goBack).toHaveBeenCalledTimes(1);
    });

    test('Back returns to the chat while the link waits for a connection', async () => {
        await showPage('video', 'https://m.youtube.com/');
        await pressSystemBack();
        await triggerDeviceEvent(() => phone.device.setConnected(false));
        await tapPhotoLink(WATCH_URL);
        await pressSystemBack();

        expect(getSelectedTabName()).toBe('Photo');
    });

    test('a reel that the video links is not taken for a link in the chat', async () => {
        await showPage('video', WATCH_URL);
        await requestLoad('video', REEL_URL);
        await flushEffects();

        expect(await requestLoad('photo', REEL_URL)).toBe(true);
    });

    test('"Go back" from a blocked link on that video stays on the video', async () => {
        await showPage('video', WATCH_URL, { blockedBy: 'hideShortVideo' });
        await pressControl('Go back');

        expect(getSelectedTabName()).toBe('Video');
    });
});

describe('"Go back" from a blocked Shorts link on a profile', () => {
    beforeEach(async () => {
        await tapPhotoLink(SHORT_URL);
        await showPage('video', SHORT_URL, { blockedBy: 'hideShortVideo', isRouteBlocked: true });
        await pressControl('Go back');
    });

    test('returns to that profile', () => {
        expect(getSelectedTabName()).toBe('Photo');
    });

    test('takes the Video tab off the blocked page', () => {
        expect(getSentCommands('video')).toContain('leaveBlockedContent');
    });
});
