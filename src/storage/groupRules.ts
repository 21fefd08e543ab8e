import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { MINUTES_PER_DAY } from '../constants/time';
import { SERVICES } from '../filters/settings';
import type { GroupRule } from '../native/NativeBlocking';
import { limitMinutesSchema } from '../utils/blockRule';
import type { StoredSlice } from './storedSlice';

function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
    return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export const groupRuleSchema = v.object({
    id: v.string(),
    label: v.string(),
    isEnabled: v.boolean(),
    packageNames: v.array(v.string()),
    services: v.array(v.picklist(SERVICES)),
    condition: v.variant('type', [
        v.object({
            type: v.literal('schedule'),
            isoWeekdays: v.array(createIntegerSchema(1, 7)),
            startMinuteOfDay: createIntegerSchema(0, MINUTES_PER_DAY - 1),
            endMinuteOfDay: createIntegerSchema(1, MINUTES_PER_DAY),
        }),
        v.object({ type: v.literal('limit'), limitMinutes: limitMinutesSchema }),
    ]),
});

const schema = v.object({ byId: v.record(v.string(), groupRuleSchema) });

type GroupRules = v.InferOutput<typeof schema>;

const initialState: GroupRules = { byId: {} };

const slice = createSlice({
    name: 'groupRules',
    initialState,
    reducers: {
        setGroupRule(state, action: PayloadAction<GroupRule>): void {
            state.byId[action.payload.id] = action.payload;
        },
        deleteGroupRule(state, { payload: id }: PayloadAction<string>): void {
            delete state.byId[id];
        },
    },
});

export const { setGroupRule, deleteGroupRule } = slice.actions;

export const groupRulesSlice: StoredSlice<GroupRules> = { ...slice, schema, migrations: [] };
