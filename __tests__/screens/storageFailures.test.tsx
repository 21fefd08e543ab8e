import { screen } from '@testing-library/react-native';
import {
    ALL_PERMISSIONS,
    createPhone,
    launchApp,
    openSetting,
    pressControl,
    restartApp,
    setAppState,
} from '../support/app';
import { getWebView } from '../support/FakeWebView';
import { serializeSlice } from '../support/storedState';

const RULE = {
    packageName: 'com.instagram.android',
    label: 'Instagram',
    mode: 'always',
    limitMinutes: null,
    handoff: false,
};
const STORED_RULES = serializeSlice({ byPackageName: { [RULE.packageName]: RULE } });

let phone;

beforeEach(() => {
    phone = createPhone({ rules: [RULE] });
    phone.storage.items['persist:onboarding'] = serializeSlice({ isComplete: true });
    phone.storage.items['persist:blockRules'] = STORED_RULES;
});

describe('when reading the blocking rules fails', () => {
    let getItem;

    beforeEach(async () => {
        getItem = jest.spyOn(phone.storage, 'getItem').mockImplementation(async key => {
            if (key === 'persist:blockRules') {
                throw new Error('SQLITE_BUSY');
            }
            return phone.storage.items[key] ?? null;
        });
        await launchApp(phone);
    });

    test('the stored rules are not overwritten', () => {
        expect(phone.storage.items['persist:blockRules']).toBe(STORED_RULES);
    });

    test('the service keeps its rules', () => {
        expect(phone.device.rules).toEqual([RULE]);
    });

    test('Retry opens the app with the rules', async () => {
        getItem.mockRestore();
        phone.device.rules = [];
        await pressControl('Retry');

        expect(phone.device.rules).toEqual([RULE]);
    });
});

describe('when a stored value is cut off', () => {
    beforeEach(async () => {
        phone.storage.items['persist:blockRules'] = STORED_RULES.slice(0, 40);
        await launchApp(phone);
    });

    test('a dialog names what was reset', () => {
        expect(screen.getByText('Some settings were reset')).toBeOnTheScreen();
        expect(screen.getByText('Blocking rules for apps')).toBeOnTheScreen();
    });

    test('the dialog does not return after a restart', async () => {
        await pressControl('OK');
        await restartApp(phone);

        expect(screen.queryByText('Some settings were reset')).toBeNull();
    });
});

describe('when a write fails', () => {
    let setItem;

    beforeEach(async () => {
        await launchApp(phone);
        setItem = jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
        await openSetting('Filters');
        await pressControl('Hide stories', 'switch');
    });

    test('the user is told', () => {
        expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    });

    test('the write is repeated when the app is left', async () => {
        setItem.mockRestore();
        await setAppState('background');
        await restartApp(phone);
        await openSetting('Filters');

        expect(screen.getByRole('switch', { name: 'Hide stories' })).toBeChecked();
    });

    test('Clear local data still deletes the stored rules', async () => {
        await pressControl('Back');
        await pressControl('Clear local data');
        await pressControl('Clear data');

        expect(JSON.stringify(phone.storage.items)).not.toContain(RULE.packageName);
    });
});

test('Clear local data reports a slice that it could not delete', async () => {
    await launchApp(phone);
    jest.spyOn(phone.storage, 'removeItem').mockImplementation(async key => {
        if (key === 'persist:blockRules') {
            throw new Error('SQLITE_IOERR');
        }
    });
    await openSetting('Clear local data');
    await pressControl('Clear data');

    expect(screen.getByText(/Some data couldn’t be cleared/)).toBeOnTheScreen();
});

test.each([
    ['blocking', 'consumeHandoffRequest'],
    ['blocking', 'getStatus'],
    ['links', 'consumeIncomingIntent'],
    ['tokenStore', 'getToken'],
])('the app opens although %s.%s rejects', async (moduleName, methodName) => {
    const errorLog = jest.spyOn(console, 'error').mockImplementation();
    phone.device.dependencies[moduleName][methodName] = () => Promise.reject(new Error('DeadObjectException'));
    await launchApp(phone);
    errorLog.mockRestore();

    expect(getWebView('photo')).toBeDefined();
});

test('blocking is not shown as on when its status cannot be read', async () => {
    phone.device.permissionStatus = ALL_PERMISSIONS;
    await launchApp(phone);
    const errorLog = jest.spyOn(console, 'error').mockImplementation();
    phone.device.dependencies.permissions.getStatus = () => Promise.reject(new Error('DeadObjectException'));
    await restartApp(phone);
    errorLog.mockRestore();

    expect(screen.getByText('Your apps aren’t being blocked')).toBeOnTheScreen();
});
