import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistStore, REHYDRATE, type Persistor } from 'redux-persist';
import type { Dependencies } from '../context/DependenciesContext';
import { appearanceSlice } from './appearance';
import { blockRulesSlice } from './blockRules';
import { filterHealthSlice } from './filterHealth';
import { filterSettingsSlice } from './filterSettings';
import { importedRulesSlice } from './importedRules';
import { onboardingSlice } from './onboarding';
import { permissionStateSlice } from './permissionState';
import { persistSlice } from './persistSlice';
import { supportDraftsSlice } from './supportDrafts';

export interface RootState {
    appearance: ReturnType<typeof appearanceSlice.reducer>;
    blockRules: ReturnType<typeof blockRulesSlice.reducer>;
    filterHealth: ReturnType<typeof filterHealthSlice.reducer>;
    filterSettings: ReturnType<typeof filterSettingsSlice.reducer>;
    importedRules: ReturnType<typeof importedRulesSlice.reducer>;
    onboarding: ReturnType<typeof onboardingSlice.reducer>;
    permissionState: ReturnType<typeof permissionStateSlice.reducer>;
    supportDrafts: ReturnType<typeof supportDraftsSlice.reducer>;
}

export function createAppStore(storage: Dependencies['storage']): { store: Store<RootState>; persistor: Persistor } {
    const reducer = combineReducers({
        appearance: persistSlice(appearanceSlice, storage),
        blockRules: persistSlice(blockRulesSlice, storage),
        filterHealth: filterHealthSlice.reducer,
        filterSettings: persistSlice(filterSettingsSlice, storage),
        importedRules: persistSlice(importedRulesSlice, storage),
        onboarding: persistSlice(onboardingSlice, storage),
        permissionState: persistSlice(permissionStateSlice, storage),
        supportDrafts: persistSlice(supportDraftsSlice, storage),
    });
    const store = configureStore({
        reducer,
        middleware: getDefaultMiddleware =>
            getDefaultMiddleware({ serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE] } }),
    });
    return { store, persistor: persistStore(store) };
}
