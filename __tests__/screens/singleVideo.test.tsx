import { screen } from '@testing-library/react-native';
import { SERVICE_ORIGINS } from '../../src/filters/origins';
import { advanceTime, flushEffects, openSetting, pressControl, pressSystemBack, startApp } from '../support/app';
import { getSentCommands, getWebView, postPageMessage } from '../support/FakeWebView';
import { REEL_URL, SHORT_URL, showChat, showPage, tapPhotoLink, VIDEO_ID, WATCH_URL } from '../support/pages';

beforeEach(async () => {
    await startApp();
    await showChat();
});

describe('a Shorts link in a chat', () => {
    test('plays in a viewer that allows only that video', async () => {
        await tapPhotoLink(SHORT_URL);

        expect(getWebView('viewer').injectedJavaScript).toContain(`"allowedVideoId":"${VIDEO_ID}"`);
    });

    test('closes when the page reports a swipe', async () => {
        await tapPhotoLink(SHORT_URL);
        await postPageMessage('viewer', { type: 'returnToChat' }, SERVICE_ORIGINS.video);
        await flushEffects();

        expect(getWebView('viewer')).toBeUndefined();
    });

    test('returns to the chat on Back when Shorts are not hidden', async () => {
        await openSetting('Filters');
        await pressControl('YouTube', 'radio');
        await pressControl('Hide Shorts', 'switch');
        await pressControl('Back');
        await pressControl('Photo', 'tab');
        await tapPhotoLink(SHORT_URL);
        await pressSystemBack();

        expect(screen.getByRole('tab', { name: 'Photo' })).toBeSelected();
    });

    test('stays in the chat after a double tap on "Back to chat"', async () => {
        await advanceTime(1000);
        await tapPhotoLink(SHORT_URL);
        await pressControl('Back to chat');
        await pressControl('Back');

        expect(getWebView('photo').goBack).not.toHaveBeenCalled();
    });

    test('leaves the back button working after a moment', async () => {
        await tapPhotoLink(SHORT_URL);
        await pressControl('Back to chat');
        await advanceTime(500);
        await pressControl('Back');

        expect(getWebView('photo').goBack).toHaveBeenCalledTimes(1);
    });
});

describe('a watch link in a chat', () => {
    async function reportShort(videoId) {
        await postPageMessage('video', { type: 'shortVideoDetected', videoId });
        await flushEffects();
    }

    beforeEach(async () => {
        await tapPhotoLink(WATCH_URL);
        await showPage('video', WATCH_URL);
    });

    test('moves to the viewer when it turns out to be a Short', async () => {
        await reportShort(VIDEO_ID);

        expect(getWebView('viewer').source).toEqual({ uri: SHORT_URL });
    });

    test('returns from that viewer to the chat', async () => {
        await reportShort(VIDEO_ID);
        await pressControl('Back to chat');

        expect(screen.getByRole('tab', { name: 'Photo' })).toBeSelected();
    });

    test('opens no viewer for a Short that it did not link', async () => {
        await reportShort('zyxwvutsrqp');

        expect(getWebView('viewer')).toBeUndefined();
    });
});

describe('a reel from a chat', () => {
    test('hides the tab bar while it is open', async () => {
        await showChat({ isViewerOpen: true });

        expect(screen.queryByRole('tab', { name: 'Settings' })).toBeNull();
    });

    test('closes with "Back to chat"', async () => {
        await showChat({ isViewerOpen: true });
        await pressControl('Back to chat');

        expect(getSentCommands('photo').at(-1)).toBe('closeViewer');
    });

    test('opens in the viewer when the page asks for that to keep a draft', async () => {
        await postPageMessage('photo', { type: 'openSingleVideo', url: REEL_URL });
        await flushEffects();

        expect(getWebView('viewer').source).toEqual({ uri: REEL_URL });
    });

    test('opens no viewer for a URL on another origin', async () => {
        await postPageMessage('photo', { type: 'openSingleVideo', url: 'https://example.com/reel/CODE1/' });
        await flushEffects();

        expect(getWebView('viewer')).toBeUndefined();
    });
});
