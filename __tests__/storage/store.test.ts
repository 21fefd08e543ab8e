import { createAppStore } from '../../src/storage/store';
import { createMemoryStorage } from '../support/memoryStorage';

const SWITCHES = {
    hideShortVideo: false,
    hideExplore: true,
    hideAds: true,
    hideSuggested: false,
    hideStories: true,
    hideHomeFeed: false,
    messagesOnly: true,
};
const TIMESTAMP = '2027-01-08T10:00:00.000Z';

/** Format version 1, as phones store it. Every later release must load this state whole. */
const VERSION_1_STATE = {
    appearance: { themeMode: 'dark', accentId: 'teal' },
    blockRules: {
        byPackageName: {
            'com.instagram.android': {
                packageName: 'com.instagram.android',
                label: 'Instagram',
                mode: 'limit',
                limitMinutes: 45,
                handoff: true,
            },
        },
    },
    filterSettings: {
        photo: { service: 'photo', ...SWITCHES, updatedAt: TIMESTAMP },
        video: { service: 'video', ...SWITCHES, updatedAt: TIMESTAMP },
    },
    onboarding: { isComplete: true },
    permissionState: {
        accessibilityEnabled: true,
        serviceRunning: true,
        usageAccess: true,
        disclosureAcceptedAt: TIMESTAMP,
    },
};

/** redux-persist serialises each field, and then the object of fields. */
function serializeSlice(state) {
    const fields = Object.entries({ ...state, _persist: { version: 1, rehydrated: true } });
    return JSON.stringify(Object.fromEntries(fields.map(([name, value]) => [name, JSON.stringify(value)])));
}

function createVersion1Storage(overrides = {}) {
    const items = Object.entries(VERSION_1_STATE).map(([name, state]) => [`persist:${name}`, serializeSlice(state)]);
    return createMemoryStorage({ ...Object.fromEntries(items), ...overrides });
}

async function loadState(storage) {
    const { store } = createAppStore(storage);
    await jest.runAllTimersAsync();
    return store.getState();
}

test('state of format version 1 loads whole', async () => {
    expect(await loadState(createVersion1Storage())).toMatchObject(VERSION_1_STATE);
});

test.each([
    ['truncated JSON', '{"themeMode":"\\"da'],
    ['an invalid field', serializeSlice({ themeMode: 'dark', accentId: 42 })],
    ['null', 'null'],
])('%s resets only its own slice', async (_kind, corruptValue) => {
    const state = await loadState(createVersion1Storage({ 'persist:appearance': corruptValue }));

    expect(state).toMatchObject({ ...VERSION_1_STATE, appearance: { themeMode: 'system', accentId: 'blue' } });
});

test('a slow read loses nothing', async () => {
    const storage = createVersion1Storage();
    const getItem = key => new Promise(resolve => setTimeout(() => resolve(storage.items[key]), 20_000));

    expect(await loadState({ ...storage, getItem })).toMatchObject(VERSION_1_STATE);
});
