import { configureStore, type Store } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistReducer, persistStore, REHYDRATE } from 'redux-persist';
import { createLockGuard, type LockGuardOptions } from './lock/lockGuard';
import { createRetryingWriter, type WriteListeners } from './retryingWriter';
import { createRootReducer, SLICE_NAMES, SLICES, type RootState, type SliceName } from './rootReducer';
import { getFormatVersion, getStorageKey, readSlice, type KeyValueStorage } from './storedSlice';

interface AppStoreOptions extends LockGuardOptions, WriteListeners {
    storage: KeyValueStorage;
}

export interface AppStore {
    store: Store<RootState>;
    /** The slices whose stored value was wholly or partly invalid. */
    damagedSliceNames: SliceName[];
    /** Writes every unsaved change now. JavaScript timers stop in the background, and redux-persist writes from one. */
    flushWrites: () => Promise<void>;
    /** Rejects unless every stored slice is deleted. Dispatch `resetStoredState` first. */
    deleteStoredSlices: () => Promise<void>;
}

/** Rejects when a slice cannot be read. No store exists then, so no default can overwrite a stored value. */
export async function loadAppStore(options: AppStoreOptions): Promise<AppStore> {
    const readResults = await Promise.all(
        SLICE_NAMES.map(async name => ({ name, ...(await readSlice(SLICES[name], options.storage)) })),
    );
    const writer = createRetryingWriter(options.storage, options);
    // redux-persist only writes: it would treat a failed read as an empty value.
    const writeOnlyStorage = { getItem: async () => null, setItem: writer.setItem, removeItem: writer.removeItem };

    const store = configureStore({
        reducer: createRootReducer((reducer, slice) =>
            persistReducer(
                { key: slice.name, version: getFormatVersion(slice), storage: writeOnlyStorage, timeout: 0 },
                reducer,
            ),
        ),
        preloadedState: Object.fromEntries(readResults.map(({ name, state }) => [name, state])) as RootState,
        middleware: getDefaultMiddleware =>
            getDefaultMiddleware({ serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE] } }).concat(
                createLockGuard(options),
            ),
    });
    const persistor = persistStore(store);

    return {
        store,
        damagedSliceNames: readResults.filter(result => result.isDamaged).map(result => result.name),
        flushWrites: async () => {
            await persistor.flush();
            await writer.retryFailedWrites();
        },
        deleteStoredSlices: async () => {
            await persistor.flush();
            await Promise.all(Object.values(SLICES).map(slice => writer.removeItem(getStorageKey(slice))));
        },
    };
}
