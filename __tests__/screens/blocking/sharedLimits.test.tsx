import { screen } from '@testing-library/react-native';
import { enterText, INSTAGRAM, pressControl, triggerDeviceEvent } from '../../support/app';
import { NO_PERMISSIONS, openBlocking, SOCIAL_LIMIT } from '../../support/blocking';

async function openWithRemainingTime(remainingMs, options = {}) {
    const { device } = await openBlocking({ groupRules: [SOCIAL_LIMIT], ...options });
    const sharedLimits = [{ groupRuleId: SOCIAL_LIMIT.id, remainingMs }];
    await triggerDeviceEvent(() => device.updateBlockingStatus({ sharedLimits }));
}

test('a shared limit on an app and a tab reaches the service', async () => {
    const { device } = await openBlocking();
    await pressControl('Add a shared limit');
    await enterText('Minutes a day', ' 45 ');
    await pressControl('Instagram', 'checkbox');
    await pressControl('Video tab', 'checkbox');
    await pressControl('Save');

    expect(device.groupRules).toMatchObject([
        { packageNames: [INSTAGRAM.packageName], services: ['video'], condition: { type: 'limit', limitMinutes: 45 } },
    ]);
});

test('a limit of 0 minutes is refused with a message in the form', async () => {
    const { device } = await openBlocking({ groupRules: [SOCIAL_LIMIT] });
    await pressControl('Social');
    await enterText('Minutes a day', '0');
    await pressControl('Save');

    expect(screen.getByText(/^Enter a whole number/)).toBeOnTheScreen();
    expect(device.groupRules).toEqual([SOCIAL_LIMIT]);
});

test.each([
    [20 * 60_000, /^20 min of 30 min left today/],
    [20_000, /^< 1 min of 30 min left today/],
    [0, /^Today’s limit of 30 min is used up/],
])('the row shows that %i ms are left', async (remainingMs, expectedText) => {
    await openWithRemainingTime(remainingMs);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('without a permission, a limit on an app shows no remaining time', async () => {
    await openWithRemainingTime(20 * 60_000, { permissionStatus: NO_PERMISSIONS });

    expect(screen.getByText(/^30 min a day/)).toBeOnTheScreen();
});

test('without a permission, a limit on tabs alone shows its remaining time', async () => {
    const groupRules = [{ ...SOCIAL_LIMIT, packageNames: [], services: ['photo'] }];
    await openWithRemainingTime(20 * 60_000, { groupRules, permissionStatus: NO_PERMISSIONS });

    expect(screen.getByText(/^20 min of 30 min left today/)).toBeOnTheScreen();
});
