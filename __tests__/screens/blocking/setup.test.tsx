import { screen } from '@testing-library/react-native';
import {
    ALL_PERMISSIONS,
    INSTAGRAM,
    pressControl,
    pressSystemBack,
    startAppAtSetting,
    triggerDeviceEvent,
} from '../../support/app';
import { createRule, NO_PERMISSIONS, openBlocking, returnToApp, SERVICE_ONLY } from '../../support/blocking';

const ALWAYS_RULE = createRule(INSTAGRAM, { mode: 'always' });

describe('choosing Always without the permission', () => {
    let device;
    let storage;

    beforeEach(async () => {
        ({ device, storage } = await startAppAtSetting('Blocking'));
        await pressControl('Always', 'radio');
    });

    test('acceptance check 6: "Not now" leaves the rule off', async () => {
        await pressControl('Not now');

        expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked();
        expect(device.rules).toEqual([]);
    });

    test('the rule and the consent are on disk before system settings open', async () => {
        let stateAtCall;
        device.onSystemCall = call => (stateAtCall = { call, rules: device.rules, ...storage.items });
        await pressControl('I agree, open settings');

        expect(stateAtCall).toMatchObject({
            call: 'openAccessibilitySettings',
            rules: [ALWAYS_RULE],
            'persist:blockRules': expect.stringContaining('always'),
            'persist:permissionState': expect.stringMatching(/disclosureAcceptedAt\W+\d{4}-/),
        });
    });

    test('system settings stay closed when the rule cannot be copied to the service', async () => {
        jest.spyOn(device.dependencies.blocking, 'setRules').mockRejectedValue(new Error('write failure'));
        await pressControl('I agree, open settings');

        expect(screen.getByText(/rules couldn’t be saved/)).toBeOnTheScreen();
        expect(device.onSystemCall).not.toHaveBeenCalled();
    });

    describe('after agreeing', () => {
        beforeEach(() => pressControl('I agree, open settings'));

        test.each([
            ['"Not now"', () => pressControl('Not now')],
            ['system Back', pressSystemBack],
        ])('%s removes the rule again', async (_name, leaveScreen) => {
            await leaveScreen();

            expect(device.rules).toEqual([]);
        });

        test('a return with the service off says so', async () => {
            await returnToApp(device);

            expect(screen.getByText(/still off/)).toBeOnTheScreen();
        });

        test('a handoff that closes the disclosure keeps the rule', async () => {
            await triggerDeviceEvent(() => device.requestHandoff({ service: 'photo' }));

            expect(screen.queryByText('What it receives')).toBeNull();
            expect(device.rules).toEqual([ALWAYS_RULE]);
        });

        test('a return with both permissions ends the setup', async () => {
            await returnToApp(device, { permissionStatus: ALL_PERMISSIONS });

            expect(screen.getByRole('radio', { name: 'Always' })).toBeChecked();
        });

        test('the second step opens the usage access settings', async () => {
            await returnToApp(device, { permissionStatus: SERVICE_ONLY });
            await pressControl('Grant usage access');

            expect(device.onSystemCall).toHaveBeenLastCalledWith('openUsageAccessSettings');
        });

        test('granting usage access ends the second step', async () => {
            await returnToApp(device, { permissionStatus: SERVICE_ONLY });
            await returnToApp(device, { permissionStatus: ALL_PERMISSIONS });

            expect(screen.getByText('Active')).toBeOnTheScreen();
        });

        test('after skipping usage access, Blocking says what can get past the rule', async () => {
            await returnToApp(device, { permissionStatus: SERVICE_ONLY });
            await pressControl('Skip');

            expect(screen.getByText('Partly active')).toBeOnTheScreen();
            expect(screen.getByText(/^Without usage access, .* Recents/)).toBeOnTheScreen();
        });
    });
});

test('"Not now" after agreeing restores an earlier rule', async () => {
    const rules = [createRule(INSTAGRAM, { mode: 'limit', limitMinutes: 45 })];
    const { device } = await openBlocking({ rules, permissionStatus: NO_PERMISSIONS });
    await pressControl('Handoff', 'switch');
    await pressControl('I agree, open settings');
    await pressControl('Not now');

    expect(device.rules).toEqual(rules);
});

test('a service that was enabled in system settings still needs consent', async () => {
    const { device } = await startAppAtSetting('Blocking', { permissionStatus: ALL_PERMISSIONS });
    await pressControl('Always', 'radio');
    await pressControl('I agree');

    expect(device.rules).toEqual([ALWAYS_RULE]);
});

describe('Permissions', () => {
    test('shows the disclosure before system settings', async () => {
        const { device } = await startAppAtSetting('Permissions');
        await pressControl('Turn on the service');

        expect(screen.getByText('What it receives')).toBeOnTheScreen();
        expect(device.onSystemCall).not.toHaveBeenCalled();
    });

    test.each([
        ['denied', 'requestPermission android.permission.POST_NOTIFICATIONS'],
        ['never_ask_again', 'openNotificationSettings null'],
    ])('a notification request with the result %s ends with %s', async (permissionRequestResult, expectedCall) => {
        const { device } = await startAppAtSetting('Permissions', { permissionRequestResult });
        await pressControl('Allow notifications');

        expect(device.onSystemCall).toHaveBeenLastCalledWith(expectedCall);
    });
});
