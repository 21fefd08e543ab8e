import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { MINUTE_MS } from '../constants/time';
import { DEFAULT_SWITCHES, SERVICES, SETTING_KEYS, type Service, type SettingKey } from '../filters/settings';
import type { StoredSlice } from './storedSlice';

export const TEMPORARY_OFF_DURATION_MS = 10 * MINUTE_MS;

const serviceSettingsSchema = v.object({
    service: v.picklist(SERVICES),
    ...v.entriesFromList(SETTING_KEYS, v.boolean()),
    updatedAt: v.pipe(v.string(), v.isoTimestamp()),
});

const schema = v.object({
    ...v.entriesFromList(SERVICES, serviceSettingsSchema),
    /** For each switch that is off temporarily, the monotonic time at which it turns on again. */
    restoreTimes: v.object(v.entriesFromList(SERVICES, v.record(v.picklist(SETTING_KEYS), v.number()))),
});

type FilterSettings = v.InferOutput<typeof schema>;

interface SwitchChange {
    service: Service;
    settingKey: SettingKey;
    isOn: boolean;
    /** The monotonic time at which a switch that is turned off turns on again. */
    restoresAt?: number;
}

function createDefaultSettings(service: Service): FilterSettings[Service] {
    return { service, ...DEFAULT_SWITCHES, updatedAt: new Date(0).toISOString() };
}

const initialState: FilterSettings = {
    photo: createDefaultSettings('photo'),
    video: createDefaultSettings('video'),
    restoreTimes: { photo: {}, video: {} },
};

const slice = createSlice({
    name: 'filterSettings',
    initialState,
    reducers: {
        setFilterSwitch: {
            prepare: (change: SwitchChange) => ({ payload: { ...change, updatedAt: new Date().toISOString() } }),
            reducer(state, action: PayloadAction<SwitchChange & { updatedAt: string }>): void {
                const { service, settingKey, isOn, restoresAt, updatedAt } = action.payload;
                state[service][settingKey] = isOn;
                state[service].updatedAt = updatedAt;
                state.restoreTimes[service][settingKey] = restoresAt;
            },
        },
    },
});

export const { setFilterSwitch } = slice.actions;

export const filterSettingsSlice: StoredSlice<FilterSettings> = {
    ...slice,
    schema,
    migrations: [fields => ({ ...fields, restoreTimes: { photo: {}, video: {} } })],
};
