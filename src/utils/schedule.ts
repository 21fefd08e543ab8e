import { MINUTES_PER_DAY } from '../constants/time';
import type { ScheduleCondition } from '../native/NativeBlocking';

/** The times of a schedule as a clock shows them: both are 0 to 1439. They are ignored while `isAllDay` is true. */
export interface TimeRange {
    isAllDay: boolean;
    startMinuteOfDay: number;
    endMinuteOfDay: number;
}

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const SCHEDULE_PRESET_IDS = ['bedtime', 'work'] as const;

export const SCHEDULE_PRESETS = {
    bedtime: {
        isoWeekdays: ISO_WEEKDAYS,
        timeRange: { isAllDay: false, startMinuteOfDay: 22 * 60 + 30, endMinuteOfDay: 7 * 60 },
    },
    work: {
        isoWeekdays: [1, 2, 3, 4, 5],
        timeRange: { isAllDay: false, startMinuteOfDay: 9 * 60, endMinuteOfDay: 17 * 60 },
    },
};

export function isAllDay({ startMinuteOfDay, endMinuteOfDay }: ScheduleCondition): boolean {
    return startMinuteOfDay === 0 && endMinuteOfDay === MINUTES_PER_DAY;
}

export function isOvernight({ isAllDay, startMinuteOfDay, endMinuteOfDay }: TimeRange): boolean {
    return !isAllDay && endMinuteOfDay > 0 && endMinuteOfDay < startMinuteOfDay;
}

/** A whole day gets working hours as the times that appear when "All day" is turned off. */
export function getTimeRange(schedule: ScheduleCondition): TimeRange {
    return isAllDay(schedule)
        ? { ...SCHEDULE_PRESETS.work.timeRange, isAllDay: true }
        : {
              isAllDay: false,
              startMinuteOfDay: schedule.startMinuteOfDay,
              endMinuteOfDay: schedule.endMinuteOfDay % MINUTES_PER_DAY,
          };
}

export function createSchedule(isoWeekdays: number[], range: TimeRange): ScheduleCondition {
    const endsAtMidnight = range.isAllDay || range.endMinuteOfDay === 0;
    return {
        type: 'schedule',
        isoWeekdays: ISO_WEEKDAYS.filter(isoWeekday => isoWeekdays.includes(isoWeekday)),
        startMinuteOfDay: range.isAllDay ? 0 : range.startMinuteOfDay,
        endMinuteOfDay: endsAtMidnight ? MINUTES_PER_DAY : range.endMinuteOfDay,
    };
}
