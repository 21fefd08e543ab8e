import { screen } from '@testing-library/react-native';
import { advanceTime, enterText, flushEffects, INSTAGRAM, pressControl } from '../../support/app';
import {
    createInstagramStatus,
    createRule,
    openBlocking,
    reportInstagramStatus,
    YOUTUBE,
} from '../../support/blocking';

let device;

describe('the daily limit', () => {
    let setRules;

    beforeEach(async () => {
        ({ device } = await openBlocking());
        await pressControl('After limit', 'radio');
        await pressControl('Daily limit');
        setRules = jest.spyOn(device.dependencies.blocking, 'setRules');
    });

    test('typing 120 saves only 120', async () => {
        for (const text of ['1', '12', '120']) {
            await enterText('Minutes a day', text);
        }
        await pressControl('Save');

        expect(setRules.mock.calls.map(([[rule]]) => rule.limitMinutes)).toEqual([120]);
    });

    test('a preset fills the field', async () => {
        await pressControl('1 h', 'radio');

        expect(screen.getByLabelText('Minutes a day')).toHaveDisplayValue('60');
    });

    test('an invalid number is refused with a message', async () => {
        await enterText('Minutes a day', '700');
        await pressControl('Save');

        expect(screen.getByText(/whole number from 1 to 600/)).toBeOnTheScreen();
        expect(setRules).not.toHaveBeenCalled();
    });
});

describe('the timed unlock', () => {
    beforeEach(async () => {
        ({ device } = await openBlocking({ rules: [createRule(INSTAGRAM, { handoff: true })] }));
    });

    test.each(['always', 'handoff'])('is granted under the restriction %s', async reason => {
        await reportInstagramStatus(device, { reason });
        await pressControl('Unlock Instagram for 5 minutes');

        expect(device.onSystemCall.mock.calls).toEqual([[`grantExemption ${INSTAGRAM.packageName}`]]);
    });

    test('is not offered without a restriction', async () => {
        await reportInstagramStatus(device, {});

        expect(screen.queryByText(/Unlock/)).toBeNull();
    });

    test.each([
        [179_000, 'Unlock Instagram for 2 minutes'],
        [40_000, 'Unlock Instagram for less than a minute'],
    ])('follows a duration that shrinks to %i ms without an event', async (exemptionDurationMs, expectedLabel) => {
        await reportInstagramStatus(device, { reason: 'handoff' });
        device.blockingStatus = {
            ...device.blockingStatus,
            apps: [createInstagramStatus({ reason: 'handoff', exemptionDurationMs })],
        };
        await advanceTime(10_000);
        await flushEffects();

        expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    });

    test('shows its end while it runs', async () => {
        jest.setSystemTime(new Date(2027, 0, 8, 10));
        await reportInstagramStatus(device, { exemptionEndsAt: Date.now() + 300_000 });

        expect(screen.getByText(/Unlocked until 10:05/)).toBeOnTheScreen();
    });

    test('reports a failure', async () => {
        jest.spyOn(device.dependencies.blocking, 'grantExemption').mockRejectedValue(new Error('write failure'));
        await reportInstagramStatus(device, { reason: 'handoff' });
        await pressControl('Unlock Instagram for 5 minutes');

        expect(screen.getByText(/couldn’t be unlocked/)).toBeOnTheScreen();
    });
});

test('a YouTube rule links to its picture-in-picture setting', async () => {
    ({ device } = await openBlocking({ installedApps: [YOUTUBE], rules: [createRule(YOUTUBE, { mode: 'always' })] }));
    await pressControl('Picture-in-picture setting');

    expect(device.onSystemCall).toHaveBeenCalledWith(`openPictureInPictureSettings ${YOUTUBE.packageName}`);
});
