import { DEFAULT_SWITCHES } from '../../src/filters/settings';
import { loadAppStore } from '../../src/storage/store';
import photoRules from '../filters/fixtures/photoRulesVersion1.json';
import videoRules from '../filters/fixtures/videoRulesVersion1.json';
import { createMemoryStorage } from '../support/memoryStorage';
import { serializeSlice } from '../support/storedState';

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
    importedRules: { photo: { ...photoRules, version: 20270108 }, video: { ...videoRules, version: 20270108 } },
    onboarding: { isComplete: true },
    permissionState: {
        accessibilityEnabled: true,
        serviceRunning: true,
        usageAccess: true,
        disclosureAcceptedAt: TIMESTAMP,
    },
    supportDrafts: {
        memberId: 'member-1',
        byDraftId: { newThread: { subject: 'Ads', message: 'I still see' }, 'thread-1': { body: 'Thanks' } },
    },
};

function createVersion1Storage(overrides = {}) {
    const items = Object.entries(VERSION_1_STATE).map(([name, state]) => [`persist:${name}`, serializeSlice(state)]);
    return createMemoryStorage({ ...Object.fromEntries(items), ...overrides });
}

async function loadStore(storage) {
    const loading = loadAppStore({ storage, onAllSaved: jest.fn() });
    await Promise.all([loading, jest.runAllTimersAsync()]);
    await jest.runAllTimersAsync();
    const { store, damagedSliceNames } = await loading;
    return { state: store.getState(), damagedSliceNames };
}

test('state of format version 1 loads whole', async () => {
    expect(await loadStore(createVersion1Storage())).toMatchObject({ state: VERSION_1_STATE, damagedSliceNames: [] });
});

test('state of format version 1 loads whole after it has been written in the current format', async () => {
    const storage = createVersion1Storage();
    await loadStore(storage);

    expect(storage.items['persist:onboarding']).toContain('closedOffers');
    expect(await loadStore(storage)).toMatchObject({ state: VERSION_1_STATE, damagedSliceNames: [] });
});

test('a fresh install has no damaged slice', async () => {
    expect((await loadStore(createMemoryStorage())).damagedSliceNames).toEqual([]);
});

test.each(['{"themeMode":"\\"da', 'null', ''])('the value %j resets only its own slice', async corruptValue => {
    expect(await loadStore(createVersion1Storage({ 'persist:appearance': corruptValue }))).toMatchObject({
        state: { ...VERSION_1_STATE, appearance: { themeMode: 'system', accentId: 'blue' } },
        damagedSliceNames: ['appearance'],
    });
});

test('an invalid rule drops only itself', async () => {
    const { byPackageName } = VERSION_1_STATE.blockRules;
    const value = serializeSlice({ byPackageName: { ...byPackageName, 'com.example': { mode: 'sometimes' } } });
    const { state, damagedSliceNames } = await loadStore(createVersion1Storage({ 'persist:blockRules': value }));

    expect(state.blockRules.byPackageName).toEqual(byPackageName);
    expect(damagedSliceNames).toEqual(['blockRules']);
});

test('an invalid switch resets only itself', async () => {
    const { photo, video } = VERSION_1_STATE.filterSettings;
    const value = serializeSlice({ photo: { ...photo, hideShortVideo: 'no' }, video });
    const { state } = await loadStore(createVersion1Storage({ 'persist:filterSettings': value }));

    expect(state.filterSettings).toMatchObject({
        photo: { ...photo, hideShortVideo: DEFAULT_SWITCHES.hideShortVideo },
        video,
    });
});

test('a slice of a later format version is not overwritten', async () => {
    const value = serializeSlice({ theme: 'sepia' }, 99);
    const storage = createVersion1Storage({ 'persist:appearance': value });

    await expect(loadStore(storage)).rejects.toThrow('format version 99');
    expect(storage.items['persist:appearance']).toBe(value);
});

test('a slow read loses nothing', async () => {
    const storage = createVersion1Storage();
    const getItem = key => new Promise(resolve => setTimeout(() => resolve(storage.items[key] ?? null), 20_000));

    expect((await loadStore({ ...storage, getItem })).state).toMatchObject(VERSION_1_STATE);
});
