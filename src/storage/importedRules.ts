import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { ruleFileSchema, type RuleFile } from '../filters/ruleSchema';
import { SERVICES, type Service } from '../filters/settings';
import type { StoredSlice } from './storedSlice';

const schema = v.object(v.entriesFromList(SERVICES, v.optional(ruleFileSchema)));

type ImportedRules = v.InferOutput<typeof schema>;

const initialState: ImportedRules = {};

const slice = createSlice({
    name: 'importedRules',
    initialState,
    reducers: {
        importRules(state, action: PayloadAction<RuleFile>): void {
            state[action.payload.service] = action.payload;
        },
        restoreBuiltInRules(state, { payload: service }: PayloadAction<Service>): void {
            delete state[service];
        },
    },
});

export const { importRules, restoreBuiltInRules } = slice.actions;

export const importedRulesSlice: StoredSlice<ImportedRules> = { ...slice, schema, migrations: [] };
