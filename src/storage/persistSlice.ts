import { createAction, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistedState } from 'redux-persist';
import * as v from 'valibot';
import type { Dependencies } from '../context/DependenciesContext';

/** Resets every stored slice to its initial state. */
export const resetStoredState = createAction('storage/resetStoredState');

export interface StoredSlice<State> {
    name: string;
    /** Stored with the state. A change of `schema` that rejects stored values needs a migration from this version. */
    formatVersion: number;
    schema: v.GenericSchema<unknown, State>;
    reducer: Reducer<State>;
}

/** Stores a slice under its own key, so that a corrupt value resets that slice only. */
export function persistSlice<State extends object>(
    slice: StoredSlice<State>,
    storage: Dependencies['storage'],
): Reducer<State> {
    async function validateStoredState(storedState: PersistedState): Promise<PersistedState> {
        const result = v.safeParse(slice.schema, storedState);
        return storedState && result.success ? { ...result.output, _persist: storedState._persist } : undefined;
    }

    const persistedReducer = persistReducer<State>(
        // With a timeout, redux-persist would overwrite the stored state with defaults after a slow read.
        { key: slice.name, version: slice.formatVersion, storage, migrate: validateStoredState, timeout: 0 },
        (state, action) => slice.reducer(resetStoredState.match(action) ? undefined : state, action),
    );
    // The assertion hides redux-persist's own `_persist` field from the app.
    return persistedReducer as Reducer<State>;
}
