import type { TFunction } from 'i18next';
import * as v from 'valibot';
import { SERVICES } from '../filters/settings';
import type { GroupRule } from '../native/NativeBlocking';
import { LIMIT_MINUTES, limitTextSchema } from './blockRule';
import { createSchedule, getTimeRange, SCHEDULE_PRESETS, type TimeRange } from './schedule';
import { countCharacters } from './textLength';

/** The fields of both condition types. Those that a form does not show keep valid defaults. */
export interface GroupRuleValues {
    label: string;
    isoWeekdays: number[];
    timeRange: TimeRange;
    limitText: string;
    targets: Pick<GroupRule, 'packageNames' | 'services'>;
}

const MAX_LABEL_LENGTH = 40;

export function createGroupRuleFormSchema(t: TFunction): v.GenericSchema<GroupRuleValues> {
    return v.object({
        label: v.pipe(
            v.string(),
            v.trim(),
            v.nonEmpty(t('blocking.group.errors.noName')),
            v.check(
                label => countCharacters(label) <= MAX_LABEL_LENGTH,
                t('blocking.group.errors.longName', { count: MAX_LABEL_LENGTH }),
            ),
        ),
        isoWeekdays: v.pipe(v.array(v.number()), v.nonEmpty(t('blocking.group.errors.noWeekday'))),
        timeRange: v.pipe(
            v.object({ isAllDay: v.boolean(), startMinuteOfDay: v.number(), endMinuteOfDay: v.number() }),
            v.check(
                range => range.isAllDay || range.startMinuteOfDay !== range.endMinuteOfDay,
                t('blocking.group.errors.emptyRange'),
            ),
        ),
        limitText: v.pipe(
            v.string(),
            v.check(text => v.is(limitTextSchema, text), t('blocking.limit.invalid', LIMIT_MINUTES)),
        ),
        targets: v.pipe(
            v.object({ packageNames: v.array(v.string()), services: v.array(v.picklist(SERVICES)) }),
            v.check(
                ({ packageNames, services }) => packageNames.length + services.length > 0,
                t('blocking.group.errors.noTarget'),
            ),
        ),
    });
}

/** Returns the rule that an empty form starts from. It has no target. */
export function createDefaultGroupRule(id: string, type: GroupRule['condition']['type'], t: TFunction): GroupRule {
    const { isoWeekdays, timeRange } = SCHEDULE_PRESETS.bedtime;
    const commonFields = { id, isEnabled: true, packageNames: [], services: [] };
    return type === 'schedule'
        ? {
              ...commonFields,
              label: t('blocking.schedule.presets.bedtime'),
              condition: createSchedule(isoWeekdays, timeRange),
          }
        : {
              ...commonFields,
              label: t('blocking.sharedLimit.defaultName'),
              condition: { type, limitMinutes: LIMIT_MINUTES.initial },
          };
}

export function getFormValues({ label, packageNames, services, condition }: GroupRule): GroupRuleValues {
    const schedule =
        condition.type === 'schedule'
            ? { isoWeekdays: condition.isoWeekdays, timeRange: getTimeRange(condition) }
            : SCHEDULE_PRESETS.bedtime;
    const limitMinutes = condition.type === 'limit' ? condition.limitMinutes : LIMIT_MINUTES.initial;
    return { label, ...schedule, limitText: String(limitMinutes), targets: { packageNames, services } };
}

/** `values` must have passed the form's schema. */
export function applyFormValues(rule: GroupRule, values: GroupRuleValues): GroupRule {
    return {
        ...rule,
        ...values.targets,
        label: values.label,
        condition:
            rule.condition.type === 'schedule'
                ? createSchedule(values.isoWeekdays, values.timeRange)
                : { type: 'limit', limitMinutes: v.parse(limitTextSchema, values.limitText) },
    };
}
