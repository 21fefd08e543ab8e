import { screen } from '@testing-library/react-native';
import { APP_VERSION } from '../../src/constants/app';
import { BUILT_IN_RULES } from '../../src/filters/builtInRules';
import { enterText, importRuleFile, openSetting, pressControl, restartApp, signIn, startApp } from '../support/app';
import { TOKEN } from '../support/fakeApi';
import { getWebView, reportCheck, reportPageState } from '../support/FakeWebView';

const NEWER_RULES = JSON.stringify({ ...BUILT_IN_RULES.photo, version: 900 });

async function openFailure(check = {}, deviceFields = {}) {
    const phone = await startApp(deviceFields);
    await reportCheck('photo', check);
    await openSetting('Filters');
    return phone;
}

describe('advice', () => {
    test.each([
        ['missingElement', /Instagram has changed/],
        ['unsupportedBrowser', /WebView is too old/],
        ['invalidSelector', /WebView is too old/],
    ])('for %s in the built-in rules', async (cause, expectedAdvice) => {
        await openFailure({ cause, settingKey: null });

        expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
    });

    test('for an invalid selector in an import names the file', async () => {
        const phone = await openFailure();
        await importRuleFile(phone, NEWER_RULES);
        await reportCheck('photo', { cause: 'invalidSelector' }, { rulesVersion: 900 });

        expect(screen.getByText(/update that you imported is faulty/)).toBeOnTheScreen();
    });
});

describe('"Use Messages only for now"', () => {
    let phone;

    beforeEach(async () => {
        phone = await openFailure();
        await pressControl('Use Messages only for now', 'switch');
    });

    test('reaches the page', () => {
        expect(getWebView('photo').injectedJavaScript).toContain('"messagesOnly":true');
    });

    test('ends with the Messages only switch', async () => {
        await pressControl('Messages only', 'switch');

        expect(getWebView('photo').injectedJavaScript).toContain('"messagesOnly":false');
    });

    test('ends when an update is imported', async () => {
        await importRuleFile(phone, NEWER_RULES);

        expect(screen.getByRole('switch', { name: 'Messages only' })).not.toBeChecked();
    });
});

describe('"Get the update"', () => {
    test('is absent when the build has no address for it', async () => {
        await openFailure();

        expect(screen.queryByText('Get the update')).toBeNull();
    });

    test('opens its address in the browser', async () => {
        const phone = await openFailure();
        await restartApp({ ...phone, updatesUrl: 'https://updates.test/' });
        await openSetting('Filters');
        await pressControl('Get the update');

        expect(phone.device.onSystemCall).toHaveBeenCalledWith('openExternalUrl https://updates.test/');
    });
});

describe('"Report this"', () => {
    const expectedReport = [
        `Plainfeed: ${APP_VERSION}`,
        'Android: 15',
        'WebView: 140.0.7339.51',
        `Rules: photo ${BUILT_IN_RULES.photo.version}, built in`,
        'Site language: pt-BR',
        'Failing: feed-ads (leak)',
    ].join('\n');

    test('shows the whole report', async () => {
        await openFailure();
        await pressControl('Report this');

        expect(screen.getByText(expectedReport)).toBeOnTheScreen();
    });

    test('copies the report', async () => {
        const phone = await openFailure();
        await pressControl('Report this');
        await pressControl('Copy');

        expect(phone.device.clipboardText).toBe(expectedReport);
    });

    test('drops a site language that is page text', async () => {
        await startApp();
        await reportCheck('photo', {}, { siteLanguage: 'Ana’s profile' });
        await openSetting('Filters');
        await pressControl('Report this');

        expect(screen.getByText(/Site language: unknown/)).toBeOnTheScreen();
    });

    test('appends the report to the support draft', async () => {
        await openFailure({}, { token: TOKEN });
        await pressControl('Back');
        await pressControl('Support');
        await enterText('Message', 'I see ads.');
        await pressControl('Back');
        await pressControl('Filters');
        await pressControl('Report this');
        await pressControl('Add to a support request');

        expect(screen.getByLabelText('Message')).toHaveDisplayValue(`I see ads.\n\n${expectedReport}`);
    });

    test('keeps the report through the sign-in that Support needs', async () => {
        await openFailure();
        await pressControl('Report this');
        await pressControl('Add to a support request');
        await pressControl('Sign in');
        await signIn();

        expect(screen.getByLabelText('Message')).toHaveDisplayValue(expectedReport);
    });
});

test('YouTube’s ad-blocker dialog brings an offer that turns off Hide ads', async () => {
    await startApp();
    await pressControl('Video', 'tab');
    await reportPageState('video', { isAdBlockerDialogOpen: true });
    await pressControl('Turn off Hide ads');

    expect(getWebView('video').injectedJavaScript).toContain('"hideAds":false');
});
