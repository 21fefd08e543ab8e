import * as v from 'valibot';
import { groupRuleSchema } from '../../src/storage/groupRules';
import { applyFormValues, getFormValues } from '../../src/utils/groupRuleForm';

function createRule(condition) {
    return {
        id: 'id',
        label: 'Rule',
        isEnabled: false,
        packageNames: ['com.example.uninstalled'],
        services: ['photo'],
        condition,
    };
}

function createSchedule(isoWeekdays, startMinuteOfDay, endMinuteOfDay) {
    return createRule({ type: 'schedule', isoWeekdays, startMinuteOfDay, endMinuteOfDay });
}

test.each([
    ['all of Saturday and Sunday', createSchedule([6, 7], 0, 1440)],
    ['22:00 to midnight', createSchedule([1], 1320, 1440)],
    ['midnight to 06:00', createSchedule([1], 0, 360)],
    ['22:30 to 07:00', createSchedule([5], 1350, 420)],
    ['a limit of 45 minutes', createRule({ type: 'limit', limitMinutes: 45 })],
])('%s is unchanged after reopening and saving', (_name, rule) => {
    expect(applyFormValues(rule, getFormValues(rule))).toEqual(rule);
});

test.each([
    ['no weekday', createSchedule([], 0, 60)],
    ['a start equal to its end', createSchedule([1], 60, 60)],
])('a stored schedule with %s is invalid', (_name, rule) => {
    expect(v.is(groupRuleSchema, rule)).toBe(false);
});
