import { screen } from '@testing-library/react-native';
import { TimePickerModal } from 'react-native-paper-dates';
import {
    enterText,
    INSTAGRAM,
    openSetting,
    pressControl,
    pressSystemBack,
    ALL_PERMISSIONS,
    triggerDeviceEvent,
} from '../../support/app';
import { BEDTIME, CHROME, NO_PERMISSIONS, openBlocking, returnToApp } from '../../support/blocking';

let device;

/** The dial needs touch coordinates, so this calls the picker's callback. */
async function pickTime(buttonLabel, hours, minutes = 0) {
    await pressControl(buttonLabel);
    await triggerDeviceEvent(() => screen.UNSAFE_getByType(TimePickerModal.type).props.onConfirm({ hours, minutes }));
}

describe('a new schedule', () => {
    beforeEach(async () => {
        ({ device } = await openBlocking({ permissionStatus: NO_PERMISSIONS }));
        await pressControl('Add a schedule');
    });

    test('on tabs alone is saved without a permission', async () => {
        await pressControl('Work or study', 'radio');
        await pressControl('Video tab', 'checkbox');
        await pressControl('Save');

        expect(device.groupRules).toEqual([
            {
                id: expect.any(String),
                label: 'Work or study',
                isEnabled: true,
                packageNames: [],
                services: ['video'],
                condition: {
                    type: 'schedule',
                    isoWeekdays: [1, 2, 3, 4, 5],
                    startMinuteOfDay: 540,
                    endMinuteOfDay: 1020,
                },
            },
        ]);
    });

    test('keeps a typed name when a preset is chosen', async () => {
        await enterText('Name', 'Lectures');
        await pressControl('Work or study', 'radio');

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lectures');
    });

    test('asks before Back discards it', async () => {
        await pressControl('Video tab', 'checkbox');
        await pressSystemBack();

        expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
    });

    describe('that a handoff has closed', () => {
        beforeEach(async () => {
            await enterText('Name', 'Lectures');
            await pressControl('Choose more apps');
            await pressControl('Chrome', 'checkbox');
            await pressControl('Done');
            await triggerDeviceEvent(() => device.requestHandoff({ service: 'photo' }));
            await openSetting('Blocking');
            await pressControl('Add a schedule');
        });

        test('reopens with its values', () => {
            expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lectures');
            expect(screen.getByRole('checkbox', { name: 'Chrome' })).toBeChecked();
        });

        test('does not return after it is discarded', async () => {
            await pressSystemBack();
            await pressControl('Discard');
            await pressControl('Add a schedule');

            expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bedtime');
        });
    });

    describe('that covers an app', () => {
        beforeEach(async () => {
            await pressControl('Instagram', 'checkbox');
            await pressControl('Save');
            await pressControl('I agree, open settings');
        });

        test('is listed once the service is on', async () => {
            await returnToApp(device, { permissionStatus: ALL_PERMISSIONS });

            expect(screen.getByRole('switch', { name: 'Bedtime' })).toBeChecked();
        });

        test('returns to its form, unsaved, after "Not now"', async () => {
            await pressControl('Not now');

            expect(screen.getByRole('checkbox', { name: 'Instagram' })).toBeChecked();
            expect(device.groupRules).toEqual([]);
        });
    });
});

describe('editing a schedule', () => {
    beforeEach(async () => {
        ({ device } = await openBlocking({ groupRules: [BEDTIME] }));
        await pressControl('Bedtime');
    });

    test('all of Saturday and Sunday can be entered', async () => {
        for (const weekday of ['Friday', 'Sunday', 'Saturday']) {
            await pressControl(weekday, 'checkbox');
        }
        await pressControl('All day', 'switch');
        await pressControl('Save');

        expect(device.groupRules[0].condition).toMatchObject({
            isoWeekdays: [6, 7],
            startMinuteOfDay: 0,
            endMinuteOfDay: 1440,
        });
    });

    test('22:00 to midnight can be entered', async () => {
        await pickTime('Start', 22);
        await pickTime('End', 0);
        await pressControl('Save');

        expect(device.groupRules[0].condition).toMatchObject({ startMinuteOfDay: 1320, endMinuteOfDay: 1440 });
    });

    test.each([
        ['no name', () => enterText('Name', '  '), /^Enter a name/],
        ['no weekday', () => pressControl('Friday', 'checkbox'), /^Choose at least one day/],
        ['no target', () => pressControl('Instagram', 'checkbox'), /^Choose at least one app or tab/],
        ['a start equal to the end', () => pickTime('Start', 7), /^The start and the end must differ/],
    ])('%s is refused with a message in the form', async (_name, changeForm, expectedMessage) => {
        await changeForm();
        await pressControl('Save');

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
        expect(device.groupRules).toEqual([BEDTIME]);
    });

    test('an app from the full list is added to the chosen ones', async () => {
        await pressControl('Choose more apps');
        await pressControl('Chrome', 'checkbox');
        await pressControl('Done');
        await pressControl('Save');

        expect(device.groupRules[0].packageNames).toEqual([INSTAGRAM.packageName, CHROME.packageName]);
    });

    test('Delete removes it and closes the form', async () => {
        await enterText('Name', 'Sleep');
        await pressControl('Delete schedule');
        await pressControl('Delete');

        expect(device.groupRules).toEqual([]);
        expect(screen.getByText('Add an app')).toBeOnTheScreen();
    });
});

describe('the row of a schedule', () => {
    test.each([
        [[1, 2, 3, 4, 5, 6, 7], /^Every day · All day/],
        [[1, 2, 3, 4, 5], /^Mon–Fri · All day/],
        [[1, 3, 4], /^Mon, Wed, Thu · All day/],
    ])('summarises the weekdays %j', async (isoWeekdays, expectedText) => {
        const condition = { type: 'schedule', isoWeekdays, startMinuteOfDay: 0, endMinuteOfDay: 1440 };
        await openBlocking({ groupRules: [{ ...BEDTIME, condition }] });

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test('switches it off', async () => {
        ({ device } = await openBlocking({ groupRules: [BEDTIME], permissionStatus: NO_PERMISSIONS }));
        await pressControl('Bedtime', 'switch');

        expect(device.groupRules).toEqual([{ ...BEDTIME, isEnabled: false }]);
    });

    test('opens the disclosure to switch it on without the permission', async () => {
        await openBlocking({ groupRules: [{ ...BEDTIME, isEnabled: false }], permissionStatus: NO_PERMISSIONS });
        await pressControl('Bedtime', 'switch');

        expect(screen.getByText('What it receives')).toBeOnTheScreen();
    });

    test('says that only its apps are paused while the service is off', async () => {
        await openBlocking({ groupRules: [{ ...BEDTIME, services: ['video'] }], permissionStatus: NO_PERMISSIONS });

        expect(screen.getByText('Paused for apps')).toBeOnTheScreen();
    });
});
