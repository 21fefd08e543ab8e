import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { DEFAULT_SWITCHES, SERVICES, SETTING_KEYS, type Service, type SettingKey } from '../filters/settings';
import type { StoredSlice } from './persistSlice';

const filterSettingsSchema = v.object({
    service: v.picklist(SERVICES),
    ...v.entriesFromList(SETTING_KEYS, v.boolean()),
    updatedAt: v.pipe(v.string(), v.isoTimestamp()),
});

const schema = v.object(v.entriesFromList(SERVICES, filterSettingsSchema));

type FilterSettings = v.InferOutput<typeof filterSettingsSchema>;

interface SwitchChange {
    service: Service;
    settingKey: SettingKey;
    isOn: boolean;
    updatedAt: string;
}

function createDefaultSettings(service: Service): FilterSettings {
    return { service, ...DEFAULT_SWITCHES, updatedAt: new Date(0).toISOString() };
}

const slice = createSlice({
    name: 'filterSettings',
    initialState: { photo: createDefaultSettings('photo'), video: createDefaultSettings('video') },
    reducers: {
        setFilterSwitch(state, action: PayloadAction<SwitchChange>): void {
            const { service, settingKey, isOn, updatedAt } = action.payload;
            state[service][settingKey] = isOn;
            state[service].updatedAt = updatedAt;
        },
    },
});

export const { setFilterSwitch } = slice.actions;

export const filterSettingsSlice: StoredSlice<Record<Service, FilterSettings>> = { ...slice, schema, formatVersion: 1 };
