import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { RuleChange } from '../constants/routes';
import { MINUTES_PER_DAY } from '../constants/time';
import { SERVICES } from '../filters/settings';
import type { GroupRule } from '../native/NativeBlocking';
import { limitMinutesSchema } from '../utils/blockRule';
import { removeApp } from './blockRules';
import type { StoredSlice } from './storedSlice';

function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
    return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** `Blocking.setRules` rejects all rules when one schedule has no weekday or no duration. */
const scheduleSchema = v.pipe(
    v.object({
        type: v.literal('schedule'),
        isoWeekdays: v.array(createIntegerSchema(1, 7)),
        startMinuteOfDay: createIntegerSchema(0, MINUTES_PER_DAY - 1),
        endMinuteOfDay: createIntegerSchema(1, MINUTES_PER_DAY),
    }),
    v.check(schedule => schedule.isoWeekdays.length > 0 && schedule.startMinuteOfDay !== schedule.endMinuteOfDay),
);

export const groupRuleSchema = v.object({
    id: v.string(),
    label: v.string(),
    isEnabled: v.boolean(),
    packageNames: v.array(v.string()),
    services: v.array(v.picklist(SERVICES)),
    condition: v.variant('type', [
        scheduleSchema,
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
    extraReducers: builder =>
        builder.addCase(removeApp, (state, { payload: removedName }) => {
            for (const rule of Object.values(state.byId).filter(rule => rule.packageNames.includes(removedName))) {
                rule.packageNames = rule.packageNames.filter(packageName => packageName !== removedName);
            }
        }),
});

export const { setGroupRule, deleteGroupRule } = slice.actions;

export function createGroupRuleChange(storedRule: GroupRule | undefined, nextRule: GroupRule): RuleChange {
    return {
        applyAction: setGroupRule(nextRule),
        revertAction: storedRule ? setGroupRule(storedRule) : deleteGroupRule(nextRule.id),
    };
}

export const groupRulesSlice: StoredSlice<GroupRules> = { ...slice, schema, migrations: [] };
