import { screen } from '@testing-library/react-native';
import { BUILT_IN_RULES } from '../../src/filters/builtInRules';
import { advanceTime, pressControl, startApp } from '../support/app';
import { emitWebViewEvent, reportPageState } from '../support/FakeWebView';

const BANNER_TEXT = 'Some filters may not be working';
const FAILING_STATE = { failingSettingKeys: ['hideAds'] };

beforeEach(() => startApp());

test('a failure shows the banner and leaves the page visible', async () => {
    await reportPageState('photo', FAILING_STATE);

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
    expect(screen.getByTestId('photo-webview')).toBeOnTheScreen();
});

test('the banner clears when the page is healthy again', async () => {
    await reportPageState('photo', FAILING_STATE);
    await reportPageState('photo');

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test('a dismissed banner stays hidden while the failure lasts', async () => {
    await reportPageState('photo', FAILING_STATE);
    await pressControl('Dismiss');
    await reportPageState('photo', FAILING_STATE);

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test('a dismissed banner returns for a later failure', async () => {
    await reportPageState('photo', FAILING_STATE);
    await pressControl('Dismiss');
    await reportPageState('photo');
    await reportPageState('photo', FAILING_STATE);

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

test('the banner opens a screen that names the affected switches and the rule version', async () => {
    await reportPageState('photo', { failingSettingKeys: ['hideAds', 'hideShortVideo'] });
    await pressControl(BANNER_TEXT);

    expect(screen.getByText(/Affected: Hide Reels, Hide ads\./)).toHaveTextContent(
        `Filter version ${BUILT_IN_RULES.photo.version}`,
        { exact: false },
    );
});

test('a script that does not report after a load shows the banner', async () => {
    await emitWebViewEvent('photo', 'onLoadEnd', { url: 'https://www.instagram.com/' });
    await advanceTime(6000);

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

test('a script that reports after a load shows no banner', async () => {
    await emitWebViewEvent('photo', 'onLoadEnd', { url: 'https://www.instagram.com/' });
    await reportPageState('photo');
    await advanceTime(6000);

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test('a slow load shows no banner', async () => {
    await advanceTime(20_000);
    await emitWebViewEvent('photo', 'onLoadEnd', { url: 'https://www.instagram.com/' });

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test('a login host, where the script does not run, shows no banner', async () => {
    await emitWebViewEvent('photo', 'onLoadEnd', { url: 'https://m.facebook.com/login/' });
    await advanceTime(6000);

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});
