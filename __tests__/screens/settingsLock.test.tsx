import { screen } from '@testing-library/react-native';
import {
    advanceTime,
    closeApp,
    launchApp,
    openSetting,
    pressControl,
    restartApp,
    setAppState,
    setWallClock,
    startAppAtSetting,
} from '../support/app';

const MINUTE_MS = 60_000;
const TEMPORARY_CHOICE = 'Off for 10 minutes (short wait)';
const TEMPORARY_CONFIRMATION = 'Turn off for 10 minutes';

let phone;

function getSwitch(name) {
    return screen.getByRole('switch', { name });
}

/** Returns with the Filters screen open and the dialog for Hide Reels on it. */
async function retryChangeAfter(durationMs) {
    await closeApp();
    await advanceTime(durationMs);
    await launchApp(phone);
    await openSetting('Filters');
    await pressControl('Hide Reels', 'switch');
}

beforeEach(async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 12));
    phone = await startAppAtSetting('Settings lock');
    await pressControl('Turn the lock on');
    await pressControl('Back');
});

test('"Keep it on" leaves a switch in the sheet on', async () => {
    await pressControl('Photo', 'tab');
    await pressControl('Open filters');
    await pressControl('Hide Reels', 'switch');
    await pressControl('Keep it on');

    expect(getSwitch('Hide Reels')).toBeChecked();
});

test('"Keep it on" stops Clear local data before it deletes anything', async () => {
    await pressControl('Clear local data');
    await pressControl('Clear data');
    await pressControl('Keep it on');

    expect(phone.device.onSystemCall).not.toHaveBeenCalled();
});

describe('the short wait', () => {
    async function completeShortWait() {
        await advanceTime(30_000);
        await pressControl(TEMPORARY_CONFIRMATION);
    }

    beforeEach(async () => {
        await pressControl('Filters');
        await pressControl('Hide Reels', 'switch');
        await pressControl(TEMPORARY_CHOICE);
    });

    test('cannot be confirmed early', async () => {
        await advanceTime(29_000);

        expect(screen.getByRole('button', { name: TEMPORARY_CONFIRMATION })).toBeDisabled();
    });

    test('keeps the screen on', () => {
        expect(phone.device.isScreenKeptOn).toBe(true);
    });

    test('is cancelled by leaving the app', async () => {
        await setAppState('background');
        await advanceTime(30_000);
        await setAppState('active');

        expect(getSwitch('Hide Reels')).toBeChecked();
    });

    test('turns the filter off for 10 minutes from its confirmation', async () => {
        await completeShortWait();
        await advanceTime(10 * MINUTE_MS - 5000);
        expect(getSwitch('Hide Reels')).not.toBeChecked();

        await advanceTime(5000);

        expect(getSwitch('Hide Reels')).toBeChecked();
    });

    test('doubles for the next temporary change that day', async () => {
        await completeShortWait();
        await pressControl('Hide ads', 'switch');
        await pressControl(TEMPORARY_CHOICE);

        expect(screen.getByText('1:00')).toBeOnTheScreen();
    });

    test('is back at 30 seconds the next day', async () => {
        await completeShortWait();
        await retryChangeAfter(13 * 60 * MINUTE_MS);
        await pressControl(TEMPORARY_CHOICE);

        expect(screen.getByText('0:30')).toBeOnTheScreen();
    });

    test('is not offered for making the change permanent', async () => {
        await completeShortWait();
        await pressControl('Keep it off');

        expect(screen.getByRole('button', { name: 'Start the long wait' })).toBeOnTheScreen();
        expect(screen.queryByText(TEMPORARY_CHOICE)).toBeNull();
    });
});

describe('the long wait', () => {
    beforeEach(async () => {
        await pressControl('Filters');
        await pressControl('Hide Reels', 'switch');
        await pressControl('Start the long wait');
    });

    test('shows the time left', async () => {
        await advanceTime(MINUTE_MS);

        expect(screen.getByText(/^4:0[01]$/)).toBeOnTheScreen();
    });

    test('changes nothing by itself', async () => {
        await pressControl('Close and keep waiting');
        await advanceTime(6 * MINUTE_MS);

        expect(getSwitch('Hide Reels')).toBeChecked();
    });

    test('runs while the app is closed', async () => {
        await retryChangeAfter(5 * MINUTE_MS);
        await pressControl('Confirm the change');

        expect(getSwitch('Hide Reels')).not.toBeChecked();
    });

    test('is not shortened by setting the clock ahead', async () => {
        setWallClock(phone, Date.now() + 6 * MINUTE_MS);
        await retryChangeAfter(0);

        expect(screen.getByRole('button', { name: 'Close and keep waiting' })).toBeOnTheScreen();
    });

    test('expires when it is not confirmed', async () => {
        await retryChangeAfter(15 * MINUTE_MS);

        expect(screen.getByRole('button', { name: 'Start the long wait' })).toBeOnTheScreen();
    });

    test('is cancelled by "Keep it on"', async () => {
        await pressControl('Keep it on');
        await retryChangeAfter(5 * MINUTE_MS);

        expect(screen.getByRole('button', { name: 'Start the long wait' })).toBeOnTheScreen();
    });

    test('can be confirmed on the lock’s own screen', async () => {
        await advanceTime(5 * MINUTE_MS);
        await restartApp(phone);
        await openSetting('Settings lock');
        await pressControl('Unlock for 10 minutes');
        await pressControl('Turn the lock off');

        expect(screen.getByRole('button', { name: 'Turn the lock on' })).toBeOnTheScreen();
    });
});
