import { screen } from '@testing-library/react-native';
import { BUILT_IN_RULES } from '../../src/filters/builtInRules';
import { advanceTime, importRuleFile, openSetting, pressControl, restartApp, startApp } from '../support/app';
import { emitWebViewEvent, reportCheck, reportPageState } from '../support/FakeWebView';

const BANNER_TEXT = 'Some filters may not be working';
const HOME = { url: 'https://www.instagram.com/' };

let phone;

beforeEach(async () => {
    phone = await startApp();
});

describe('status', () => {
    test('is "Not checked yet" before a page has been checked', async () => {
        await reportPageState('photo');
        await reportCheck('photo', { cause: 'invalidSelector', isFailing: false });
        await openSetting('Filters');

        expect(screen.getByText('Not checked yet')).toBeOnTheScreen();
    });

    test('is "No problems found", with the time, after a check has passed', async () => {
        jest.setSystemTime(new Date(2027, 0, 8, 9, 41));
        await reportCheck('photo', { isFailing: false });
        await openSetting('Filters');

        expect(screen.getByText('No problems found')).toBeOnTheScreen();
        expect(screen.getByText(/Jan 8, 2027.*9:41/)).toBeOnTheScreen();
    });
});

describe('a failure', () => {
    beforeEach(() => reportCheck('photo'));

    test('shows a banner that names its switch', () => {
        expect(screen.getByRole('button', { name: BANNER_TEXT })).toHaveTextContent(/Affected: Hide ads/);
    });

    test('leaves the page visible', async () => {
        await reportPageState('photo');

        expect(screen.getByTestId('photo-webview')).toBeOnTheScreen();
    });

    test('outlasts a page change', async () => {
        await reportPageState('photo', { url: 'https://www.instagram.com/ana/' });

        expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
    });

    test('outlasts a restart', async () => {
        await restartApp(phone);

        expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
    });

    test('outlasts the pass of another check', async () => {
        await reportCheck('photo', { cause: 'missingElement', isFailing: false });

        expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
    });

    test('clears when the same check passes', async () => {
        await reportCheck('photo', { isFailing: false });

        expect(screen.queryByText(BANNER_TEXT)).toBeNull();
    });

    test('clears when its switch is turned off', async () => {
        await pressControl(BANNER_TEXT);
        await pressControl('Hide ads', 'switch');
        await pressControl('Hide ads', 'switch');

        expect(screen.queryByText(BANNER_TEXT)).toBeNull();
    });

    test('clears when the rules change', async () => {
        await pressControl(BANNER_TEXT);
        await importRuleFile(phone, JSON.stringify({ ...BUILT_IN_RULES.photo, version: 900 }));

        expect(screen.getByText('Not checked yet')).toBeOnTheScreen();
    });

    test('of a page that still runs the earlier rules is ignored', async () => {
        await pressControl(BANNER_TEXT);
        await importRuleFile(phone, JSON.stringify({ ...BUILT_IN_RULES.photo, version: 900 }));
        await reportCheck('photo');

        expect(screen.getByText('Not checked yet')).toBeOnTheScreen();
    });
});

test('a script error clears when a switch is turned off, because its feature may never run again', async () => {
    await reportCheck('photo', { cause: 'scriptError', settingKey: null });
    await pressControl(BANNER_TEXT);
    await pressControl('Hide ads', 'switch');

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

describe('a dismissed banner', () => {
    beforeEach(async () => {
        await reportCheck('photo');
        await pressControl('Dismiss');
    });

    test('stays away when the same failure is reported after a restart', async () => {
        await restartApp(phone);
        await reportCheck('photo');

        expect(screen.queryByText(BANNER_TEXT)).toBeNull();
    });

    test('returns for a new failure', async () => {
        await reportCheck('photo', { ruleId: 'reels-tab', settingKey: 'hideShortVideo' });

        expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
    });

    test('leaves the failure in Settings', async () => {
        await openSetting('Filters');

        expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
    });
});

describe('the check that the script runs', () => {
    test('fails when a loaded page does not report', async () => {
        await emitWebViewEvent('photo', 'onLoadEnd', HOME);
        await advanceTime(6000);

        expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
    });

    test('passes again when the page reports late', async () => {
        await emitWebViewEvent('photo', 'onLoadEnd', HOME);
        await advanceTime(6000);
        await reportPageState('photo');

        expect(screen.queryByText(BANNER_TEXT)).toBeNull();
    });

    test('passes when a loaded page reports', async () => {
        await emitWebViewEvent('photo', 'onLoadEnd', HOME);
        await reportPageState('photo');
        await advanceTime(6000);

        expect(screen.queryByText(BANNER_TEXT)).toBeNull();
    });

    test('does not start while a slow page is still loading', async () => {
        await emitWebViewEvent('photo', 'onLoadStart', HOME);
        await advanceTime(20_000);

        expect(screen.queryByText(BANNER_TEXT)).toBeNull();
    });

    test('does not run in a tab that is hidden', async () => {
        await openSetting('Filters');
        await emitWebViewEvent('photo', 'onLoadEnd', HOME);
        await advanceTime(6000);

        expect(screen.queryByText(BANNER_TEXT)).toBeNull();
    });

    test('does not start on a login host, where the script does not run', async () => {
        await emitWebViewEvent('photo', 'onLoadEnd', { url: 'https://m.facebook.com/login/' });
        await advanceTime(6000);

        expect(screen.queryByText(BANNER_TEXT)).toBeNull();
    });
});
