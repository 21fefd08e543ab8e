import { screen } from '@testing-library/react-native';
import { SERVICE_ORIGINS } from '../../src/filters/origins';
import {
    advanceTime,
    closeApp,
    createPhone,
    flushEffects,
    launchApp,
    openSetting,
    pressControl,
    pressSystemBack,
    setAppState,
    startApp,
    triggerDeviceEvent,
} from '../support/app';
import { emitWebViewEvent, getLoadedUrls, getWebView, postPageMessage } from '../support/FakeWebView';
import {
    INBOX_URL,
    PROFILE_URL,
    REEL_URL,
    SHORT_URL,
    showChat,
    showInbox,
    showPage,
    VIDEO_ID,
    WATCH_URL,
} from '../support/pages';

let phone;

function sendIntent(type, text = '') {
    return triggerDeviceEvent(() => phone.device.sendIntent({ type, text }));
}

beforeEach(async () => {
    phone = await startApp();
    await showChat();
});

describe('a shared reel', () => {
    beforeEach(() => sendIntent('text', `look 😂 ${REEL_URL}?igsh=x.`));

    test('opens alone in the viewer', () => {
        expect(getWebView('viewer').source).toEqual({ uri: REEL_URL });
        expect(getWebView('viewer').injectedJavaScript).toContain('"allowedVideoId":"CODE1"');
    });

    test.each([
        ['Back', pressSystemBack],
        ['a swipe', () => postPageMessage('viewer', { type: 'returnToChat' }, SERVICE_ORIGINS.photo)],
    ])('returns to the other app on %s', async (_gesture, leaveViewer) => {
        await leaveViewer();

        expect(phone.device.onSystemCall.mock.calls).toEqual([['leaveApp']]);
    });

    test('is loaded again when it is shared again after an error', async () => {
        await emitWebViewEvent('viewer', 'onHttpError', { statusCode: 500, url: REEL_URL });
        await sendIntent('text', REEL_URL);

        expect(getWebView('viewer').reload).toHaveBeenCalledTimes(1);
    });

    test('is replaced by the next shared video', async () => {
        await sendIntent('text', SHORT_URL);

        expect(getWebView('viewer').source).toEqual({ uri: SHORT_URL });
    });
});

describe('any other shared link', () => {
    test('opens in its tab from another screen', async () => {
        await openSetting('About');
        await sendIntent('text', PROFILE_URL);

        expect(screen.getByRole('tab', { name: 'Photo' })).toBeSelected();
        expect(getLoadedUrls('photo')).toEqual([PROFILE_URL]);
    });

    test('is the only page that a cold start loads', async () => {
        await closeApp();
        phone.device.sendIntent({ type: 'text', text: `HTTPS://YOUTU.BE/${VIDEO_ID}?t=90` });
        await launchApp(phone);

        expect(getWebView('video').source).toEqual({ uri: `${WATCH_URL}&t=90` });
        expect(getWebView('photo')).toBeUndefined();
    });

    test('opens after onboarding', async () => {
        await closeApp();
        phone = createPhone();
        await launchApp(phone);
        await sendIntent('text', WATCH_URL);
        await pressControl('Start');

        expect(getWebView('video').source).toEqual({ uri: WATCH_URL });
    });

    test('waits for the end of a draft', async () => {
        await showChat({ hasDraft: true });
        await sendIntent('text', PROFILE_URL);
        expect(getLoadedUrls('photo')).toEqual([]);

        await showInbox();

        expect(getLoadedUrls('photo')).toEqual([PROFILE_URL]);
    });

    test('does not open again when its tab is selected later', async () => {
        await sendIntent('text', PROFILE_URL);
        await showInbox();
        await pressControl('Settings', 'tab');
        await pressControl('Photo', 'tab');

        expect(getLoadedUrls('photo')).toEqual([PROFILE_URL]);
    });

    test('returns to the other app on Back', async () => {
        await sendIntent('text', PROFILE_URL);
        await showPage('photo', PROFILE_URL);
        await pressSystemBack();

        expect(phone.device.onSystemCall).toHaveBeenCalledWith('leaveApp');
    });

    test('moves to the viewer when it turns out to be a Short', async () => {
        await sendIntent('text', `https://youtu.be/${VIDEO_ID}`);
        await showPage('video', WATCH_URL);
        await postPageMessage('video', { type: 'shortVideoDetected', videoId: VIDEO_ID });
        await flushEffects();

        expect(getWebView('viewer').source).toEqual({ uri: SHORT_URL });
    });
});

test('a shared link to another site gets a message and opens nowhere', async () => {
    await sendIntent('text', 'https://www.tiktok.com/@ana/video/1');

    expect(screen.getByText('Plainfeed opens only Instagram and YouTube links.')).toBeOnTheScreen();
    expect(phone.device.onSystemCall).not.toHaveBeenCalled();
});

describe('"Open a copied link"', () => {
    beforeEach(() => {
        phone.device.clipboardText = REEL_URL;
    });

    function requestHandoff() {
        return triggerDeviceEvent(() => phone.device.requestHandoff({ service: 'photo' }));
    }

    test.each([
        ['in the Filters sheet', () => pressControl('Open filters')],
        ['after a handoff', requestHandoff],
    ])('works %s', async (_location, showOffer) => {
        await showOffer();
        await pressControl('Open a copied link');

        expect(getWebView('viewer').source).toEqual({ uri: REEL_URL });
    });

    test('does not read the clipboard until it is tapped', async () => {
        const getString = jest.spyOn(phone.device.dependencies.clipboard, 'getStringAsync');
        await requestHandoff();
        await pressControl('Open filters');

        expect(getString).not.toHaveBeenCalled();
    });

    test('leaves the toolbar a few seconds after a handoff', async () => {
        await requestHandoff();
        await advanceTime(10_000);

        expect(screen.queryByText('Open a copied link')).toBeNull();
    });
});

describe('launcher shortcuts', () => {
    test('Messages opens the inbox', async () => {
        await sendIntent('messagesShortcut');

        expect(getLoadedUrls('photo')).toEqual([INBOX_URL]);
    });

    test('YouTube search opens the search field', async () => {
        await sendIntent('videoSearchShortcut');

        expect(getWebView('video').source).toEqual({ uri: 'https://m.youtube.com/#searching' });
    });
});

describe('Settings › Links', () => {
    beforeEach(() => openSetting('Links'));

    test.each([
        ['Instagram', 'com.instagram.android'],
        ['Plainfeed', null],
    ])('opens the system page of %s', async (appLabel, packageName) => {
        await pressControl(appLabel);

        expect(phone.device.onSystemCall).toHaveBeenCalledWith(`openLinkSettings ${packageName}`);
    });

    test('shows the new status on a return from the system page', async () => {
        phone.device.linkHandling = { photo: true, video: false };
        await setAppState('background');
        await setAppState('active');

        expect(screen.getByText('Only Instagram links open here')).toBeOnTheScreen();
    });
});
