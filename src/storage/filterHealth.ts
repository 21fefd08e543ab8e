import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PageState } from '../filters/pageMessages';
import type { Service } from '../filters/settings';

export type FailingSettingKeys = PageState['failingSettingKeys'];

const initialState: Record<Service, FailingSettingKeys> = { photo: [], video: [] };

/** What each tab's page reports now. It is not stored. */
export const filterHealthSlice = createSlice({
    name: 'filterHealth',
    initialState,
    reducers: {
        setFailingFilters(state, action: PayloadAction<{ service: Service; settingKeys: FailingSettingKeys }>): void {
            state[action.payload.service] = action.payload.settingKeys;
        },
    },
});

export const { setFailingFilters } = filterHealthSlice.actions;
