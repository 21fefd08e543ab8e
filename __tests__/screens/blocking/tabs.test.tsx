import { screen } from '@testing-library/react-native';
import { ALL_PERMISSIONS, INSTAGRAM, pressControl, restartApp, startApp, triggerDeviceEvent } from '../../support/app';
import {
    BEDTIME,
    createRule,
    launchWithRules,
    NO_PERMISSIONS,
    reportInstagramStatus,
    returnToApp,
    SERVICE_ONLY,
} from '../../support/blocking';
import { reportPageState } from '../../support/FakeWebView';

const OFFER = 'Open this version when you tap Instagram';
const PAUSED_MESSAGE = 'Your apps aren’t being blocked';
const HANDOFF_RULE = createRule(INSTAGRAM, { handoff: true });

describe('the handoff offer', () => {
    async function startSignedIn(deviceFields) {
        const phone = await startApp(deviceFields);
        await reportPageState('photo', { isSignedIn: true });
        return phone;
    }

    test('waits for a signed-in page', async () => {
        await startApp();
        await reportPageState('photo', { isSignedIn: false });

        expect(screen.queryByText(OFFER)).toBeNull();
    });

    test('needs Instagram to be installed', async () => {
        await startSignedIn({ installedApps: [] });

        expect(screen.queryByText(/Open this version/)).toBeNull();
    });

    test('stays dismissed after a restart', async () => {
        const phone = await startSignedIn();
        await pressControl('No thanks');
        await restartApp(phone);
        await reportPageState('photo', { isSignedIn: true });

        expect(screen.queryByText(OFFER)).toBeNull();
    });

    describe('after both steps', () => {
        let device;

        beforeEach(async () => {
            ({ device } = await startSignedIn());
            await pressControl('Set it up');
            await pressControl('I agree, open settings');
            await returnToApp(device, { permissionStatus: SERVICE_ONLY });
            await pressControl('Grant usage access');
            await returnToApp(device, { permissionStatus: ALL_PERMISSIONS });
        });

        test.each([
            ['Open Instagram', 'launchApp'],
            ['Instagram’s notification settings', 'openNotificationSettings'],
        ])('"%s" calls %s', async (buttonLabel, expectedCall) => {
            await pressControl(buttonLabel);

            expect(device.onSystemCall).toHaveBeenLastCalledWith(`${expectedCall} ${INSTAGRAM.packageName}`);
        });

        test('is replaced by a handoff rule', async () => {
            await pressControl('Done');

            expect(device.rules).toEqual([HANDOFF_RULE]);
            expect(screen.queryByText(OFFER)).toBeNull();
        });
    });
});

describe('the paused banner', () => {
    test.each(['Photo', 'Video'])('appears on the %s tab when the service stops', async tabName => {
        const { device } = await launchWithRules({ groupRules: [BEDTIME] });
        await pressControl(tabName, 'tab');
        await triggerDeviceEvent(() => device.setServiceRunning(false));

        expect(screen.getByText(PAUSED_MESSAGE)).toBeOnTheScreen();
    });

    test('does not appear for a rule on tabs alone', async () => {
        const groupRules = [{ ...BEDTIME, packageNames: [], services: ['video'] }];
        await launchWithRules({ groupRules, permissionStatus: NO_PERMISSIONS });

        expect(screen.queryByText(PAUSED_MESSAGE)).toBeNull();
    });
});

test.each([
    ['handoff', 1],
    ['schedule', 0],
])('under a %s, the Filters sheet has %i timed unlock', async (reason, expectedCount) => {
    const { device } = await launchWithRules({ rules: [HANDOFF_RULE] });
    await reportInstagramStatus(device, { reason });
    await pressControl('Open filters');

    expect(screen.queryAllByText('Unlock Instagram for 5 minutes')).toHaveLength(expectedCount);
});
