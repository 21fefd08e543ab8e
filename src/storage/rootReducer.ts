import { combineReducers, createAction, type Reducer } from '@reduxjs/toolkit';
import { accountRequestsSlice } from './accountRequests';
import { appearanceSlice } from './appearance';
import { blockRulesSlice } from './blockRules';
import { filterHealthSlice } from './filterHealth';
import { filterSettingsSlice } from './filterSettings';
import { groupRulesSlice } from './groupRules';
import { importedRulesSlice } from './importedRules';
import { settingsLockSlice } from './lock/settingsLock';
import { onboardingSlice } from './onboarding';
import { permissionStateSlice } from './permissionState';
import { startPagesSlice } from './startPages';
import type { SliceFormat } from './storedSlice';
import { supportDraftsSlice } from './supportDrafts';

export const SLICES = {
    accountRequests: accountRequestsSlice,
    appearance: appearanceSlice,
    blockRules: blockRulesSlice,
    filterHealth: filterHealthSlice,
    filterSettings: filterSettingsSlice,
    groupRules: groupRulesSlice,
    importedRules: importedRulesSlice,
    onboarding: onboardingSlice,
    permissionState: permissionStateSlice,
    settingsLock: settingsLockSlice,
    startPages: startPagesSlice,
    supportDrafts: supportDraftsSlice,
};

export type SliceName = keyof typeof SLICES;

export type RootState = { [Name in SliceName]: ReturnType<(typeof SLICES)[Name]['reducer']> };

export const SLICE_NAMES = Object.keys(SLICES) as SliceName[];

/** Resets every slice to its initial state. */
export const resetStoredState = createAction('storage/resetStoredState');

/** `wrapReducer` receives the reducer of each slice and returns the one to use. */
export function createRootReducer(
    wrapReducer: (reducer: Reducer, slice: SliceFormat) => Reducer = reducer => reducer,
): Reducer<RootState> {
    const entries = SLICE_NAMES.map(name => {
        const sliceReducer: Reducer = SLICES[name].reducer;
        const resettableReducer: Reducer = (state, action) =>
            sliceReducer(resetStoredState.match(action) ? undefined : state, action);
        return [name, wrapReducer(resettableReducer, SLICES[name])];
    });
    return combineReducers(Object.fromEntries(entries) as Record<SliceName, Reducer>);
}
