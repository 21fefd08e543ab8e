import { screen } from '@testing-library/react-native';
import { advanceTime, enterText, INSTAGRAM, openSetting, pressControl } from '../../support/app';
import {
    createRule,
    launchWithRules,
    NO_PERMISSIONS,
    reportInstagramStatus,
    SOCIAL_LIMIT,
    TIKTOK,
} from '../../support/blocking';

async function openLockedBlocking(options) {
    const { device } = await launchWithRules(options);
    await openSetting('Settings lock');
    await pressControl('Turn the lock on');
    await pressControl('Back');
    await pressControl('Blocking');
    return device;
}

test('"Keep it on" stops the removal of a blocked app', async () => {
    const rules = [createRule(TIKTOK, { mode: 'always' })];
    const device = await openLockedBlocking({ rules });
    await pressControl('TikTok');
    await pressControl('Remove app');
    await pressControl('Remove');
    await pressControl('Keep it on');

    expect(screen.getByRole('radio', { name: 'Always' })).toBeChecked();
    expect(device.rules).toEqual(rules);
});

describe('a timed unlock', () => {
    let device;

    beforeEach(async () => {
        device = await openLockedBlocking({ rules: [createRule(INSTAGRAM, { mode: 'always' })] });
        await reportInstagramStatus(device, { reason: 'always' });
        await pressControl('Unlock Instagram for 5 minutes');
    });

    test('is not granted after "Keep it on"', async () => {
        await pressControl('Keep it on');

        expect(device.onSystemCall).not.toHaveBeenCalled();
    });

    test('is granted after the wait', async () => {
        await advanceTime(31_000);
        await pressControl('Unlock');

        expect(device.onSystemCall.mock.calls).toEqual([[`grantExemption ${INSTAGRAM.packageName}`]]);
    });
});

test('"Keep it on" keeps a form that adds a target and raises the limit', async () => {
    const device = await openLockedBlocking({ groupRules: [SOCIAL_LIMIT] });
    await pressControl('Social');
    await pressControl('Video tab', 'checkbox');
    await enterText('Minutes a day', '90');
    await pressControl('Save');
    await pressControl('Keep it on');

    expect(screen.getByLabelText('Minutes a day')).toHaveDisplayValue('90');
    expect(device.groupRules).toEqual([SOCIAL_LIMIT]);
});

test('"Not now" does not wait, even after the undo window', async () => {
    const device = await openLockedBlocking({ permissionStatus: NO_PERMISSIONS });
    await pressControl('Always', 'radio');
    await pressControl('I agree, open settings');
    jest.setSystemTime(Date.now() + 11 * 60_000);
    await pressControl('Not now');

    expect(device.rules).toEqual([]);
});
