import { screen } from '@testing-library/react-native';
import { advanceTime, pressControl, restartApp, startApp, startAppAtSetting, triggerDeviceEvent } from '../support/app';
import { emitWebViewEvent, getLoadedUrls, getWebView } from '../support/FakeWebView';
import { CHAT_URL, PROFILE_URL, showPage } from '../support/pages';

const FOLLOWING_URL = 'https://www.instagram.com/?variant=following';

let phone;

describe('the start page', () => {
    function requestHandoff() {
        return triggerDeviceEvent(() => phone.device.requestHandoff({ service: 'photo' }));
    }

    beforeEach(async () => {
        phone = await startAppAtSetting('Filters');
        await pressControl('Following', 'radio');
    });

    test('is loaded by a cold start', async () => {
        await restartApp(phone);

        expect(getWebView('photo').source).toEqual({ uri: FOLLOWING_URL });
    });

    test('is loaded by a handoff', async () => {
        await showPage('photo', PROFILE_URL);
        await requestHandoff();

        expect(getLoadedUrls('photo')).toEqual([FOLLOWING_URL]);
    });

    test.each([{ pageKind: 'messages', isChatOpen: true }, { pageKind: 'signIn' }])(
        'is not loaded by a handoff with %j',
        async pageState => {
            await showPage('photo', CHAT_URL, pageState);
            await requestHandoff();
            await advanceTime(5000);

            expect(getLoadedUrls('photo')).toEqual([]);
        },
    );

    test('is loaded by a handoff after Android has reclaimed the page', async () => {
        await showPage('photo', PROFILE_URL);
        await emitWebViewEvent('photo', 'onRenderProcessGone');
        await requestHandoff();

        expect(getWebView('photo').source).toEqual({ uri: FOLLOWING_URL });
    });

    test('is not loaded later for a handoff that came while offline', async () => {
        await showPage('photo', PROFILE_URL);
        await triggerDeviceEvent(() => phone.device.setConnected(false));
        await requestHandoff();
        await triggerDeviceEvent(() => phone.device.setConnected(true));

        expect(getLoadedUrls('photo')).toEqual([]);
    });

    test('is Subscriptions while "Subscriptions only" blocks Search', async () => {
        await pressControl('YouTube', 'radio');
        await pressControl('Search', 'radio');
        await pressControl('Subscriptions only', 'switch');
        await pressControl('Back');
        await pressControl('Video', 'tab');

        expect(getWebView('video').source).toEqual({ uri: 'https://m.youtube.com/feed/subscriptions' });
    });
});

describe('the offer to hide YouTube’s Home', () => {
    async function visitVideoHome() {
        await pressControl('Video', 'tab');
        await showPage('video', 'https://m.youtube.com/', { pageKind: 'home' });
    }

    beforeEach(async () => {
        phone = await startApp();
        await visitVideoHome();
    });

    test('turns on Hide home feed', async () => {
        await pressControl('Hide Home');

        expect(getWebView('video').injectedJavaScript).toContain('"hideHomeFeed":true');
    });

    test('does not return once it is declined', async () => {
        await pressControl('Keep it');
        await restartApp(phone);
        await visitVideoHome();

        expect(screen.queryByText('Hide Home')).toBeNull();
    });

    test('gives way to a banner', async () => {
        await triggerDeviceEvent(() => phone.device.setConnected(false));

        expect(screen.queryByText('Hide Home')).toBeNull();
    });
});
