import { useCalendars, Weekday } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import type { ScheduleCondition } from '../../native/NativeBlocking';
import { isAllDay, ISO_WEEKDAYS } from '../../utils/schedule';
import { useDateFormat } from '../useDateFormat';

interface ScheduleFormat {
    /** The ISO weekdays, starting with the first day of the phone's week. */
    orderedWeekdays: number[];
    formatIsoWeekday: (isoWeekday: number, width: 'narrow' | 'short' | 'long') => string;
    formatWeekdays: (isoWeekdays: number[]) => string;
    formatSchedule: (schedule: ScheduleCondition) => string;
}

/** Fewer consecutive days are listed one by one. */
const MIN_RANGE_LENGTH = 3;

export function useScheduleFormat(): ScheduleFormat {
    const { t } = useTranslation();
    const { formatWeekday, formatMinuteOfDay } = useDateFormat();
    const [{ firstWeekday }] = useCalendars();
    // Sunday gives -1, which `slice` counts from the end.
    const firstIndex = (firstWeekday ?? Weekday.MONDAY) - Weekday.MONDAY;
    const orderedWeekdays = [...ISO_WEEKDAYS.slice(firstIndex), ...ISO_WEEKDAYS.slice(0, firstIndex)];

    // 2024-01-01 was a Monday.
    const formatIsoWeekday: ScheduleFormat['formatIsoWeekday'] = (isoWeekday, width) =>
        formatWeekday(`2024-01-0${isoWeekday}`, width);

    function formatWeekdays(isoWeekdays: number[]): string {
        const weekdays = orderedWeekdays.filter(isoWeekday => isoWeekdays.includes(isoWeekday));
        if (weekdays.length === ISO_WEEKDAYS.length) {
            return t('blocking.schedule.everyDay');
        }
        const names = weekdays.map(isoWeekday => formatIsoWeekday(isoWeekday, 'short'));
        const indexes = weekdays.map(isoWeekday => orderedWeekdays.indexOf(isoWeekday));
        const isConsecutive = Math.max(...indexes) - Math.min(...indexes) < indexes.length;
        return isConsecutive && names.length >= MIN_RANGE_LENGTH
            ? t('blocking.schedule.weekdayRange', { first: names[0], last: names.at(-1) })
            : names.join(t('common.listSeparator'));
    }

    function formatSchedule(schedule: ScheduleCondition): string {
        const days = formatWeekdays(schedule.isoWeekdays);
        return isAllDay(schedule)
            ? t('blocking.schedule.summaryAllDay', { days })
            : t('blocking.schedule.summary', {
                  days,
                  start: formatMinuteOfDay(schedule.startMinuteOfDay),
                  end: formatMinuteOfDay(schedule.endMinuteOfDay),
              });
    }

    return { orderedWeekdays, formatIsoWeekday, formatWeekdays, formatSchedule };
}
