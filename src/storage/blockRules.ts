import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { BlockRule } from '../native/NativeBlocking';
import { BLOCK_MODES, limitMinutesSchema } from '../utils/blockRule';
import type { StoredSlice } from './storedSlice';

export const blockRuleSchema = v.object({
    packageName: v.string(),
    label: v.string(),
    mode: v.picklist(BLOCK_MODES),
    limitMinutes: v.nullable(limitMinutesSchema),
    handoff: v.boolean(),
});

const schema = v.object({ byPackageName: v.record(v.string(), blockRuleSchema) });

type BlockRules = v.InferOutput<typeof schema>;

const initialState: BlockRules = { byPackageName: {} };

const slice = createSlice({
    name: 'blockRules',
    initialState,
    reducers: {
        setBlockRule(state, action: PayloadAction<BlockRule>): void {
            state.byPackageName[action.payload.packageName] = action.payload;
        },
    },
});

export const { setBlockRule } = slice.actions;

export const blockRulesSlice: StoredSlice<BlockRules> = { ...slice, schema, migrations: [] };
