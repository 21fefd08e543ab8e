import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { RuleChange } from '../constants/routes';
import type { BlockRule } from '../native/NativeBlocking';
import { BLOCK_MODES, createDefaultRule, limitMinutesSchema, type AppIdentity } from '../utils/blockRule';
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
        deleteBlockRule(state, { payload: packageName }: PayloadAction<string>): void {
            delete state.byPackageName[packageName];
        },
        /** Stores a rule that is off, unless the app has a rule. */
        addApp(state, { payload: app }: PayloadAction<AppIdentity>): void {
            state.byPackageName[app.packageName] ??= createDefaultRule(app);
        },
        /** The `groupRules` slice handles this action too. */
        removeApp(state, { payload: packageName }: PayloadAction<string>): void {
            delete state.byPackageName[packageName];
        },
    },
});

export const { setBlockRule, addApp, removeApp } = slice.actions;

export function createBlockRuleChange(storedRule: BlockRule | undefined, nextRule: BlockRule): RuleChange {
    return {
        applyAction: setBlockRule(nextRule),
        revertAction: storedRule ? setBlockRule(storedRule) : slice.actions.deleteBlockRule(nextRule.packageName),
    };
}

export const blockRulesSlice: StoredSlice<BlockRules> = { ...slice, schema, migrations: [] };
