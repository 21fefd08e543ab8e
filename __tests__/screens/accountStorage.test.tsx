import { screen } from '@testing-library/react-native';
import {
    ALL_PERMISSIONS,
    closeApp,
    createPhone,
    launchApp,
    openSetting,
    pressControl,
    setAppState,
} from '../support/app';
import { PROFILE, ROADMAP_ITEM, THREAD, THREAD_SUMMARY, TOKEN } from '../support/fakeApi';
import { loseNetwork } from '../support/network';
import { serializeSlice } from '../support/storedState';

/** As version 1.0.0 stored it, with the fields of React Query's persister. */
const VERSION_1_API_CACHE = JSON.stringify({
    buster: '',
    timestamp: 1,
    clientState: {
        mutations: [],
        queries: [
            [['api', 'member', 'profile'], PROFILE],
            [['api', 'member', 'roadmap'], { items: [{ ...ROADMAP_ITEM, hasVoted: true }] }],
            [['api', 'member', 'threads'], { threads: [THREAD_SUMMARY] }],
            [['api', 'member', 'threads', THREAD.id], THREAD],
        ].map(([queryKey, data]) => ({
            dehydratedAt: 1,
            state: {
                data,
                dataUpdateCount: 1,
                dataUpdatedAt: 1,
                error: null,
                errorUpdateCount: 0,
                errorUpdatedAt: 0,
                fetchFailureCount: 0,
                fetchFailureReason: null,
                fetchMeta: null,
                isInvalidated: false,
                status: 'success',
                fetchStatus: 'idle',
            },
            queryKey,
            queryHash: JSON.stringify(queryKey),
        })),
    },
});

const VERSION_1_DRAFTS = {
    memberId: PROFILE.id,
    byDraftId: { newThread: { subject: 'Ads', message: 'I still see' }, [THREAD.id]: { body: 'Thanks' } },
};

let phone;

async function completeOnboarding() {
    await launchApp(phone);
    await pressControl('Start');
}

function replaceApiCacheRead(readApiCache) {
    const { getItem } = phone.storage;
    phone.storage.getItem = key => (key === 'apiCache' ? readApiCache() : getItem(key));
}

function spyOnTokenRead() {
    return jest.spyOn(phone.device.dependencies.tokenStore, 'getToken');
}

beforeEach(() => {
    phone = createPhone({ token: TOKEN });
    phone.storage.items.apiCache = VERSION_1_API_CACHE;
    phone.storage.items['persist:supportDrafts'] = serializeSlice(VERSION_1_DRAFTS);
});

test('the site tabs and Insights read neither the token nor the API cache', async () => {
    const getToken = spyOnTokenRead();
    const readApiCache = jest.fn();
    replaceApiCacheRead(readApiCache);
    await completeOnboarding();
    await pressControl('Video', 'tab');
    await pressControl('Insights', 'tab');

    expect(getToken).not.toHaveBeenCalled();
    expect(readApiCache).not.toHaveBeenCalled();
});

test('Insights refetches when the app becomes active, without a session', async () => {
    phone.device.permissionStatus = ALL_PERMISSIONS;
    await completeOnboarding();
    await pressControl('Insights', 'tab');
    const loadUsageReport = jest.spyOn(phone.device, 'loadUsageReport');
    await setAppState('active');

    expect(loadUsageReport).toHaveBeenCalled();
});

test('Settings does not wait for the token', async () => {
    spyOnTokenRead().mockReturnValue(new Promise(() => undefined));
    await completeOnboarding();
    await pressControl('Settings', 'tab');

    expect(screen.getByRole('button', { name: 'Filters' })).toBeOnTheScreen();
});

test('the token is not read again when the app becomes active', async () => {
    const getToken = spyOnTokenRead();
    await completeOnboarding();
    await openSetting('Account');
    await setAppState('active');

    expect(getToken).toHaveBeenCalledTimes(1);
});

describe('the data of version 1.0.0 opens offline', () => {
    beforeEach(async () => {
        await completeOnboarding();
        await loseNetwork(phone);
    });

    test('in Account', async () => {
        await openSetting('Account');

        expect(screen.getByText(PROFILE.email)).toBeOnTheScreen();
    });

    test('in Roadmap', async () => {
        await openSetting('Roadmap');

        expect(screen.getByRole('checkbox')).toBeChecked();
    });

    test('in Support', async () => {
        await openSetting('Support');

        expect(screen.getByText(THREAD.subject)).toBeOnTheScreen();
        expect(screen.getByLabelText('Message')).toHaveDisplayValue('I still see');
    });

    test('in a thread', async () => {
        await openSetting('Support');
        await pressControl(THREAD.subject);

        expect(screen.getByText(THREAD.messages[1].body)).toBeOnTheScreen();
        expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Thanks');
    });
});

test('a corrupt API cache is replaced', async () => {
    phone.storage.items.apiCache = '{"clientState":';
    await completeOnboarding();
    await openSetting('Roadmap');
    await closeApp();

    expect(phone.storage.items.apiCache).toContain(ROADMAP_ITEM.title);
});

describe('when the API cache cannot be read', () => {
    beforeEach(async () => {
        replaceApiCacheRead(() => Promise.reject(new Error('SQLITE_BUSY')));
        await completeOnboarding();
        await openSetting('Account');
    });

    test('the screen works online', () => {
        expect(screen.getByText(PROFILE.email)).toBeOnTheScreen();
    });

    test('it is not overwritten', async () => {
        await closeApp();

        expect(phone.storage.items.apiCache).toBe(VERSION_1_API_CACHE);
    });

    test('signing out still deletes it', async () => {
        await pressControl('Sign out');
        await pressControl('Discard and sign out');

        expect(phone.storage.items.apiCache).toBeUndefined();
    });
});

describe('when the token cannot be read', () => {
    let getToken;

    beforeEach(async () => {
        getToken = spyOnTokenRead().mockRejectedValue(new Error('Keystore failure'));
        await completeOnboarding();
        await openSetting('Account');
    });

    test('nothing is deleted', async () => {
        await closeApp();

        expect(phone.device.token).toBe(TOKEN);
        expect(phone.storage.items.apiCache).toBe(VERSION_1_API_CACHE);
    });

    test('Retry reads it again', async () => {
        getToken.mockRestore();
        await pressControl('Retry');

        expect(screen.getByText(PROFILE.email)).toBeOnTheScreen();
    });
});
