import { screen } from '@testing-library/react-native';
import { createLaunchableApps } from '../../../dev/preview/sampleApps';
import { advanceTime, enterText, INSTAGRAM, pressControl, pressSystemBack } from '../../support/app';
import { BEDTIME, CHROME, createRule, NO_PERMISSIONS, openBlocking, returnToApp, TIKTOK } from '../../support/blocking';

async function openAppList(options) {
    const phone = await openBlocking(options);
    await pressControl('Add an app');
    return phone;
}

function getListedLabels() {
    return screen.queryAllByText(/^(Chrome|Instagram|TikTok)$/).map(label => label.props.children);
}

describe('the app list', () => {
    test('starts with the short-video and social apps', async () => {
        await openAppList();

        expect(getListedLabels()).toEqual(['Instagram', 'TikTok', 'Chrome']);
    });

    test('shows only the apps that match the search', async () => {
        await openAppList();
        await enterText('Search apps', ' CHR');

        expect(getListedLabels()).toEqual(['Chrome']);
    });

    test('loads at most 20 icons for 500 apps', async () => {
        const loadAppIcon = jest.fn(async () => null);
        await openAppList({ launchableApps: createLaunchableApps(500), loadAppIcon });

        expect(screen.getByText('TikTok')).toBeOnTheScreen();
        expect(loadAppIcon.mock.calls.length).toBeLessThanOrEqual(20);
    });

    test('recovers from a failed read with Retry', async () => {
        const loadLaunchableApps = jest.fn(async () => [CHROME]).mockRejectedValueOnce(new Error('read failure'));
        await openAppList({ loadLaunchableApps });
        await pressControl('Retry');

        expect(getListedLabels()).toEqual(['Chrome']);
    });

    test('keeps the rule of an app that is chosen again', async () => {
        const rules = [createRule(TIKTOK, { mode: 'always' })];
        const { device } = await openAppList({ rules });
        await pressControl('TikTok');

        expect(device.rules).toEqual(rules);
    });
});

describe('an added app', () => {
    let phone;

    beforeEach(async () => {
        phone = await openAppList({ permissionStatus: NO_PERMISSIONS });
        await pressControl('TikTok');
    });

    test('is the only listed app that is stored by name', async () => {
        await advanceTime(2000);
        const storedText = JSON.stringify(phone.storage.items);

        expect(storedText).toContain(TIKTOK.packageName);
        expect(storedText).not.toContain(CHROME.packageName);
    });

    test('starts off and has no handoff', () => {
        expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked();
        expect(screen.queryByText('Handoff')).toBeNull();
    });

    test('needs the disclosure to be blocked', async () => {
        await pressControl('Always', 'radio');

        expect(screen.getByText(/the apps you add are recorded by name/)).toBeOnTheScreen();
    });

    test('is listed in Blocking', async () => {
        await pressSystemBack();

        expect(getListedLabels()).toEqual(['Instagram', 'TikTok']);
    });

    test('loses its card when it is uninstalled', async () => {
        await returnToApp(phone.device, { launchableApps: [] });

        expect(screen.getByText('Not installed')).toBeOnTheScreen();
        expect(screen.queryByText('Block this app')).toBeNull();
    });
});

test('removing an app takes it out of every rule in one change', async () => {
    const { device } = await openBlocking({
        rules: [createRule(TIKTOK, { mode: 'always' })],
        groupRules: [{ ...BEDTIME, packageNames: [INSTAGRAM.packageName, TIKTOK.packageName] }],
    });
    const setRules = jest.spyOn(device.dependencies.blocking, 'setRules');
    await pressControl('TikTok');
    await pressControl('Remove app');
    await pressControl('Remove');

    expect(setRules.mock.calls).toEqual([[[], [BEDTIME]]]);
});
