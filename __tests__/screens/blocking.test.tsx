import { screen } from '@testing-library/react-native';
import {
    ALL_PERMISSIONS,
    enterText,
    INSTAGRAM,
    pressControl,
    pressSystemBack,
    setAppState,
    startAppAtSetting,
    triggerDeviceEvent,
} from '../support/app';

async function returnWithPermissions(device, permissionStatus) {
    await setAppState('background');
    device.permissionStatus = { ...device.permissionStatus, ...permissionStatus };
    await setAppState('active');
}

async function startWithMode(modeLabel) {
    const phone = await startAppAtSetting('Blocking', { permissionStatus: { ...ALL_PERMISSIONS } });
    await pressControl(modeLabel, 'radio');
    await pressControl('I agree');
    return phone;
}

describe('the disclosure', () => {
    test('acceptance check 6: "Not now" leaves the rule off', async () => {
        const { device } = await startAppAtSetting('Blocking');
        await pressControl('Always', 'radio');
        expect(screen.getByText('What it receives')).toBeOnTheScreen();

        await pressControl('Not now');

        expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked();
        expect(device.rules).toEqual([]);
    });

    test('opens for the Handoff switch too', async () => {
        await startAppAtSetting('Blocking');
        await pressControl('Handoff', 'switch');

        expect(screen.getByText('What it receives')).toBeOnTheScreen();
    });

    describe('after agreeing', () => {
        let phone;

        beforeEach(async () => {
            phone = await startAppAtSetting('Blocking');
            await pressControl('Always', 'radio');
            await pressControl('I agree, open settings');
        });

        test('system settings open', () => {
            expect(phone.device.onSystemCall).toHaveBeenCalledWith('openAccessibilitySettings');
        });

        test('the time of consent is stored', () => {
            const { disclosureAcceptedAt } = JSON.parse(phone.storage.items['persist:permissionState']);

            expect(disclosureAcceptedAt).toMatch(/^"\d{4}-\d\d-\d\dT/);
        });

        test('the rule applies on a return with the service on', async () => {
            await returnWithPermissions(phone.device, ALL_PERMISSIONS);

            expect(screen.getByRole('radio', { name: 'Always' })).toBeChecked();
            expect(phone.device.rules).toEqual([
                {
                    packageName: INSTAGRAM.packageName,
                    label: 'Instagram',
                    mode: 'always',
                    limitMinutes: null,
                    handoff: false,
                },
            ]);
        });

        test('the rule stays off on a return with the service off', async () => {
            await returnWithPermissions(phone.device, {});

            expect(screen.getByText(/still off/)).toBeOnTheScreen();
            expect(phone.device.rules).toEqual([]);
        });

        test('Back drops the pending rule', async () => {
            await pressSystemBack();
            await returnWithPermissions(phone.device, ALL_PERMISSIONS);

            expect(phone.device.rules).toEqual([]);
        });
    });
});

describe('the daily limit', () => {
    test('is copied to the service', async () => {
        const { device } = await startWithMode('After limit');
        await enterText('Minutes a day', ' 45 ');

        expect(device.rules).toMatchObject([{ mode: 'limit', limitMinutes: 45 }]);
    });

    test('keeps its earlier value, with a message, while the text is invalid', async () => {
        const { device } = await startWithMode('After limit');
        await enterText('Minutes a day', '70');
        await enterText('Minutes a day', '700');

        expect(screen.getByText(/whole number from 1 to 600/)).toBeOnTheScreen();
        expect(device.rules).toMatchObject([{ limitMinutes: 30 }]);
    });
});

describe('a revoked permission', () => {
    test('pauses blocking and keeps the rules', async () => {
        const { device } = await startWithMode('Always');
        await returnWithPermissions(device, { accessibilityEnabled: false, serviceRunning: false });

        expect(screen.getByText('Paused – permission off')).toBeOnTheScreen();
        expect(device.rules).toMatchObject([{ mode: 'always' }]);
    });

    test('does not prevent switching a rule off', async () => {
        const { device } = await startWithMode('Always');
        await returnWithPermissions(device, { accessibilityEnabled: false, serviceRunning: false });
        await pressControl('Off', 'radio');

        expect(device.rules).toMatchObject([{ mode: 'off' }]);
    });
});

test('a service that is enabled but not running is its own state', async () => {
    const { device } = await startWithMode('Always');
    await triggerDeviceEvent(() => device.setServiceRunning(false));
    await pressControl('Fix');

    expect(screen.getByText('Enabled but not running')).toBeOnTheScreen();
});

test('Permissions shows the disclosure before system settings', async () => {
    const { device } = await startAppAtSetting('Permissions');
    await pressControl('Turn on the service');

    expect(screen.getByText('What it receives')).toBeOnTheScreen();
    expect(device.onSystemCall).not.toHaveBeenCalled();
});

test('each app shows the time used today', async () => {
    const report = { dates: ['2027-01-08'], apps: [{ ...INSTAGRAM, foregroundMs: [75 * 60_000] }] };
    await startAppAtSetting('Blocking', { loadUsageReport: async () => report });

    expect(screen.getByText('1 h 15 min today')).toBeOnTheScreen();
});

test('a phone without supported apps shows an empty state', async () => {
    await startAppAtSetting('Blocking', { installedApps: [] });

    expect(screen.getByText('Nothing to block')).toBeOnTheScreen();
});
