import { screen } from '@testing-library/react-native';
import {
    advanceTime,
    closeApp,
    flushEffects,
    launchApp,
    pressControl,
    restartApp,
    setAppState,
    setWallClock,
    startApp,
} from '../support/app';
import { getSentCommands, getWebView } from '../support/FakeWebView';
import { showChat } from '../support/pages';

const MINUTE_MS = 60_000;

let phone;

function areReelsHidden() {
    return getWebView('photo').injectedJavaScript.includes('"hideShortVideo":true');
}

beforeEach(async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 23, 30));
    phone = await startApp();
    await pressControl('Open filters');
    await pressControl('Hide Reels', 'switch');
});

test('a switch stays off when its offer is ignored', async () => {
    await closeApp();
    await advanceTime(48 * 60 * MINUTE_MS);
    await launchApp(phone);

    expect(areReelsHidden()).toBe(false);
});

test('the shield says that a default filter is off', async () => {
    await pressControl('Close');

    expect(screen.getByRole('button', { name: 'Open filters, some are off' })).toBeOnTheScreen();
});

test.each([
    ['In 10 minutes', /Off until (23|11):40/],
    ['Tomorrow', /Off until 0?6:00/],
])('after "%s", the row shows when the filter returns', async (choice, expectedText) => {
    await pressControl(choice);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('a filter that is off for 10 minutes', () => {
    beforeEach(() => pressControl('In 10 minutes'));

    test('is still off after 9 minutes', async () => {
        await advanceTime(9 * MINUTE_MS);

        expect(areReelsHidden()).toBe(false);
    });

    test('returns after 10 minutes', async () => {
        await advanceTime(10 * MINUTE_MS);

        expect(areReelsHidden()).toBe(true);
    });

    test('returns when the app was closed meanwhile', async () => {
        await closeApp();
        await advanceTime(10 * MINUTE_MS);
        await launchApp(phone);

        expect(areReelsHidden()).toBe(true);
    });

    test('returns when the phone slept through its end', async () => {
        await setAppState('background');
        phone.device.getMonotonicMs = () => Date.now() + 10 * MINUTE_MS;
        await setAppState('active');

        expect(areReelsHidden()).toBe(true);
    });

    test('lasts no longer when the clock is set back', async () => {
        setWallClock(phone, new Date(2027, 0, 1));
        await restartApp(phone);
        await advanceTime(10 * MINUTE_MS);

        expect(areReelsHidden()).toBe(true);
    });

    test('does not erase a draft when it returns', async () => {
        await showChat({ hasDraft: true });
        await advanceTime(10 * MINUTE_MS);
        await flushEffects();

        expect(getSentCommands('photo')).not.toContain('reloadPage');
    });

    test('stays off after "Keep it off"', async () => {
        await pressControl('Keep it off');
        await advanceTime(11 * MINUTE_MS);

        expect(areReelsHidden()).toBe(false);
    });
});
