import { screen } from '@testing-library/react-native';
import {
    ALL_PERMISSIONS,
    createPhone,
    INSTAGRAM,
    launchApp,
    pressControl,
    triggerDeviceEvent,
} from '../../support/app';
import {
    BEDTIME,
    createRule,
    launchWithRules,
    NO_PERMISSIONS,
    openBlocking,
    reportInstagramStatus,
    returnToApp,
    SERVICE_ONLY,
} from '../../support/blocking';

const rules = [createRule(INSTAGRAM, { mode: 'always' })];

describe('a revoked permission', () => {
    let device;

    beforeEach(async () => {
        ({ device } = await openBlocking({ rules }));
        await reportInstagramStatus(device, { reason: 'always' });
        await returnToApp(device, { permissionStatus: NO_PERMISSIONS });
    });

    test('pauses blocking and keeps the rules', () => {
        expect(screen.getByText('Paused – permission off')).toBeOnTheScreen();
        expect(device.rules).toEqual(rules);
    });

    test('leaves no claim that the app is blocked', () => {
        expect(screen.queryByText(/^(Blocked|Always blocked|Active|Unlock)/)).toBeNull();
    });

    test('does not prevent switching a rule off', async () => {
        await pressControl('Off', 'radio');

        expect(device.rules).toMatchObject([{ mode: 'off' }]);
    });
});

test('a service that is enabled but not running is its own state', async () => {
    const { device } = await openBlocking({ rules });
    await triggerDeviceEvent(() => device.setServiceRunning(false));
    await pressControl('Fix');

    expect(screen.getByText('Enabled but not running')).toBeOnTheScreen();
});

describe('the rule of an uninstalled app', () => {
    test('is not reported as paused', async () => {
        await openBlocking({ rules, installedApps: [], launchableApps: [], permissionStatus: NO_PERMISSIONS });

        expect(screen.getByText('No apps yet')).toBeOnTheScreen();
        expect(screen.queryByText(/Paused/)).toBeNull();
    });

    test('can be removed', async () => {
        const { device } = await openBlocking({ rules, installedApps: [], launchableApps: [] });
        await pressControl('Instagram');
        await pressControl('Remove app');
        await pressControl('Remove');

        expect(device.rules).toEqual([]);
    });

    test('returns with the app', async () => {
        const { device } = await openBlocking({ rules, installedApps: [], launchableApps: [] });
        await returnToApp(device, { installedApps: [INSTAGRAM] });

        expect(screen.getByRole('radio', { name: 'Always' })).toBeChecked();
    });
});

test.each([
    ['On', {}],
    ['Partly on – usage access off', { permissionStatus: SERVICE_ONLY }],
    ['Block apps, or set limits and schedules', { installedApps: [], launchableApps: [] }],
])('Settings reads "%s" for a rule on a phone with %j', async (expectedText, deviceFields) => {
    await launchWithRules({ rules, ...deviceFields });
    await pressControl('Settings', 'tab');

    expect(screen.getByRole('button', { name: 'Blocking' })).toHaveTextContent(`Blocking${expectedText}`);
});

describe('the card', () => {
    test('shows the time used today', async () => {
        const { device } = await openBlocking();
        await reportInstagramStatus(device, { usedMs: 75 * 60_000 });

        expect(screen.getByText('1 h 15 min today')).toBeOnTheScreen();
    });

    test('shows no figure when no time is measured', async () => {
        const { device } = await openBlocking({ permissionStatus: NO_PERMISSIONS });
        await reportInstagramStatus(device, { usedMs: null });

        expect(screen.queryByText(/today/)).toBeNull();
    });

    test('replaces its figure with Retry when a refresh fails', async () => {
        const { device } = await openBlocking();
        await reportInstagramStatus(device, { usedMs: 60_000 });
        await returnToApp(device, { loadBlockingStatus: () => Promise.reject(new Error('read failure')) });

        expect(screen.queryByText('1 min today')).toBeNull();
        expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    });

    test('reads "Handoff on" instead of "Active" while its mode is Off', async () => {
        await openBlocking({ rules: [createRule(INSTAGRAM, { handoff: true })] });

        expect(screen.getByText('Handoff on')).toBeOnTheScreen();
        expect(screen.queryByText(/active/i)).toBeNull();
    });

    test('names the schedule that blocks the app, and when that ends', async () => {
        jest.setSystemTime(new Date(2027, 0, 8, 9));
        const { device } = await openBlocking({ groupRules: [BEDTIME] });
        const restriction = { groupLabel: 'Bedtime', endsAt: new Date(2027, 0, 8, 10, 15).getTime() };
        await reportInstagramStatus(device, { reason: 'schedule', restriction });

        expect(screen.getByText(/Blocked by “Bedtime” until 10:15/)).toBeOnTheScreen();
    });
});

test('the offer of a notification goes once it is allowed', async () => {
    const { device } = await openBlocking({ rules, permissionStatus: SERVICE_ONLY });
    device.permissionStatus = ALL_PERMISSIONS;
    await pressControl('Tell me if blocking stops');

    expect(screen.queryByText('Tell me if blocking stops')).toBeNull();
});

describe('a return after the rules could not be copied to the service', () => {
    let device;

    beforeEach(async () => {
        ({ device } = await openBlocking());
        jest.spyOn(device.dependencies.blocking, 'setRules').mockRejectedValueOnce(new Error('write failure'));
        await pressControl('Always', 'radio');
        await returnToApp(device);
    });

    test('copies them', () => {
        expect(device.rules).toEqual(rules);
    });

    test('removes the error message', () => {
        expect(screen.queryByText(/rules couldn’t be saved/)).toBeNull();
    });
});

test('a failed read of the permissions at start is logged, and the app opens', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    const phone = createPhone();
    phone.device.dependencies.permissions.getStatus = () => Promise.reject(new Error('read failure'));
    await launchApp(phone);
    await pressControl('Start');

    expect(consoleError).toHaveBeenCalledWith('Permissions.getStatus failed.', expect.any(Error));
    expect(screen.getByRole('tab', { name: 'Photo' })).toBeSelected();
});
