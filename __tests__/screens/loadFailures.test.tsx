import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
    advanceTime,
    openSetting,
    pressControl,
    pressSystemBack,
    setAppState,
    startApp,
    triggerDeviceEvent,
} from '../support/app';
import { emitWebViewEvent, getSentCommands, getWebView, reportCheck, reportNavigation } from '../support/FakeWebView';
import { PROFILE_URL, showPage } from '../support/pages';

const HTTP_ERROR_TEXT = 'The page didn’t load';

let phone;

function setConnected(isConnected) {
    return triggerDeviceEvent(() => phone.device.setConnected(isConnected));
}

/** Android reports the status first, and then loads the response's body like any page. */
async function respondWithStatus(statusCode) {
    await emitWebViewEvent('photo', 'onHttpError', { statusCode, url: PROFILE_URL });
    await showPage('photo', PROFILE_URL);
    await emitWebViewEvent('photo', 'onLoadEnd', { url: PROFILE_URL });
}

beforeEach(async () => {
    phone = await startApp();
});

describe('a failed load', () => {
    beforeEach(async () => {
        AccessibilityInfo.announceForAccessibility.mockClear();
        await reportNavigation('photo', PROFILE_URL, true);
        await emitWebViewEvent('photo', 'onLoadEnd', { url: PROFILE_URL });
        await emitWebViewEvent('photo', 'onError');
        await emitWebViewEvent('photo', 'onLoadEnd', { url: PROFILE_URL });
    });

    test('shows "No connection" in spite of the load-end events around its error', () => {
        expect(screen.getByText('No connection')).toBeOnTheScreen();
    });

    test('is announced to TalkBack', () => {
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
            expect.stringContaining('No connection'),
        );
    });

    test.each([
        ['on Retry', () => pressControl('Retry')],
        ['when the connection returns', () => setConnected(false).then(() => setConnected(true))],
        [
            'when the user returns from a captive portal',
            () => setAppState('background').then(() => setAppState('active')),
        ],
    ])('is repeated %s', async (_moment, triggerRetry) => {
        await triggerRetry();

        expect(getWebView('photo').reload).toHaveBeenCalledTimes(1);
    });

    test('goes to the previous page on Back', async () => {
        await pressSystemBack();

        expect(getWebView('photo').goBack).toHaveBeenCalledTimes(1);
    });

    test('ends in an error, not an endless spinner, when Back loads nothing', async () => {
        await pressSystemBack();
        await advanceTime(30_000);

        expect(screen.getByText('No answer')).toBeOnTheScreen();
    });
});

describe('a loaded page while the phone is offline', () => {
    beforeEach(async () => {
        await showPage('photo', PROFILE_URL);
        await setConnected(false);
    });

    test('stays readable below "No connection"', () => {
        expect(screen.getByText('No connection')).toBeOnTheScreen();
        expect(screen.getByTestId('photo-webview')).toBeOnTheScreen();
    });

    test('is not reloaded by Retry', async () => {
        await pressControl('Retry');

        expect(getWebView('photo').reload).not.toHaveBeenCalled();
    });

    test('takes a changed switch only once the connection returns', async () => {
        await pressControl('Open filters');
        await pressControl('Hide stories', 'switch');
        expect(getSentCommands('photo')).not.toContain('reloadPage');

        await setConnected(true);

        expect(getSentCommands('photo')).toContain('reloadPage');
    });
});

describe('an HTTP error', () => {
    test.each([429, 500])('%d shows an error panel', async statusCode => {
        await respondWithStatus(statusCode);

        expect(screen.getByText(HTTP_ERROR_TEXT)).toBeOnTheScreen();
    });

    test('gives way to the page after Retry', async () => {
        await respondWithStatus(500);
        await pressControl('Retry');
        await showPage('photo', PROFILE_URL);

        expect(screen.getByTestId('photo-webview')).toBeOnTheScreen();
    });

    test('is no failure of a filter', async () => {
        await respondWithStatus(500);
        await reportCheck('photo', { cause: 'missingElement' });
        await advanceTime(10_000);
        await openSetting('Filters');

        expect(screen.getByText('Not checked yet')).toBeOnTheScreen();
    });

    test('404 shows the site’s own page', async () => {
        await respondWithStatus(404);

        expect(screen.getByTestId('photo-webview')).toBeOnTheScreen();
    });

    test('404 without a body shows an error panel', async () => {
        await emitWebViewEvent('photo', 'onHttpError', { statusCode: 404, url: PROFILE_URL });
        await emitWebViewEvent('photo', 'onLoadEnd', { url: PROFILE_URL });

        expect(screen.getByText(HTTP_ERROR_TEXT)).toBeOnTheScreen();
    });

    test('429 leaves Google’s CAPTCHA visible', async () => {
        const url = 'https://www.google.com/sorry/index';
        await pressControl('Video', 'tab');
        await emitWebViewEvent('video', 'onHttpError', { statusCode: 429, url });
        await emitWebViewEvent('video', 'onLoadEnd', { url });

        expect(screen.getByTestId('video-webview')).toBeOnTheScreen();
    });
});

describe('a site that never answers', () => {
    test('ends the first load with an error panel', async () => {
        await advanceTime(30_000);

        expect(screen.getByText('No answer')).toBeOnTheScreen();
    });

    test('ends a reload with an error panel', async () => {
        await showPage('photo', PROFILE_URL);
        await pressControl('Reload');
        await advanceTime(30_000);

        expect(screen.getByText('No answer')).toBeOnTheScreen();
    });

    test('is asked again, by a new WebView, on Retry', async () => {
        const { reload } = getWebView('photo');
        await advanceTime(30_000);
        await pressControl('Retry');

        expect(getWebView('photo').reload).not.toBe(reload);
    });
});

describe('a dead renderer', () => {
    test('remounts at the last allowed URL', async () => {
        await reportNavigation('photo', PROFILE_URL);
        await reportNavigation('photo', 'https://example.com/');
        await emitWebViewEvent('photo', 'onRenderProcessGone');

        expect(getWebView('photo').source).toEqual({ uri: PROFILE_URL });
    });

    test('waits for Retry when it dies twice in a row', async () => {
        await emitWebViewEvent('photo', 'onRenderProcessGone');
        await emitWebViewEvent('photo', 'onRenderProcessGone');
        expect(getWebView('photo')).toBeUndefined();

        await pressControl('Retry');

        expect(getWebView('photo')).toBeDefined();
    });

    test('does not wait for Retry when it dies again a minute later', async () => {
        await emitWebViewEvent('photo', 'onRenderProcessGone');
        await advanceTime(60_000);
        await emitWebViewEvent('photo', 'onRenderProcessGone');

        expect(getWebView('photo')).toBeDefined();
    });

    test('that Android reclaimed in the background is replaced only when the user returns', async () => {
        await showPage('photo', PROFILE_URL);
        await setAppState('background');
        await emitWebViewEvent('photo', 'onRenderProcessGone');
        expect(getWebView('photo')).toBeUndefined();

        await setAppState('active');

        expect(getWebView('photo').source).toEqual({ uri: PROFILE_URL });
    });
});
