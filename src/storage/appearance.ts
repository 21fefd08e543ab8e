import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { ACCENT_IDS, THEME_MODES, type AccentId, type ThemeMode } from '../theme/palette';
import type { StoredSlice } from './storedSlice';

const schema = v.object({ themeMode: v.picklist(THEME_MODES), accentId: v.picklist(ACCENT_IDS) });

export type Appearance = v.InferOutput<typeof schema>;

export const DEFAULT_APPEARANCE: Appearance = { themeMode: 'system', accentId: 'blue' };

const slice = createSlice({
    name: 'appearance',
    initialState: DEFAULT_APPEARANCE,
    reducers: {
        setThemeMode(state, action: PayloadAction<ThemeMode>): void {
            state.themeMode = action.payload;
        },
        setAccent(state, action: PayloadAction<AccentId>): void {
            state.accentId = action.payload;
        },
    },
});

export const { setThemeMode, setAccent } = slice.actions;

export const appearanceSlice: StoredSlice<Appearance> = { ...slice, schema, migrations: [] };
