import { DAY_MS, MINUTE_MS, SECOND_MS } from '../constants/time';

export interface DateFormat {
    /** `time` is an ISO timestamp or epoch milliseconds. */
    formatDateTime: (time: string | number) => string;
    /** The time of day, preceded by the weekday when `epochMs` is a day or more ahead. */
    formatUpcomingTime: (epochMs: number) => string;
    formatMinuteOfDay: (minuteOfDay: number) => string;
    /** `date` is YYYY-MM-DD. */
    formatWeekday: (date: string, weekday: 'narrow' | 'short' | 'long') => string;
}

const utcFormatters = new Map<string, Intl.DateTimeFormat>();

/** Formatters are slow to create. Only UTC ones are cached, because a local one would miss a change of time zone. */
function getUtcFormatter(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    const key = JSON.stringify([locale, options]);
    const formatter = utcFormatters.get(key) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    utcFormatters.set(key, formatter);
    return formatter;
}

/** With a null `uses24HourClock`, the locale decides. */
export function createDateFormat(locale: string, uses24HourClock: boolean | null): DateFormat {
    const hourCycle = uses24HourClock ? 'h23' : 'h12';
    const timeOptions: Intl.DateTimeFormatOptions = {
        hour: 'numeric',
        minute: '2-digit',
        ...(uses24HourClock !== null && { hourCycle }),
    };

    function formatDate(time: string | number, options: Intl.DateTimeFormatOptions): string {
        return new Intl.DateTimeFormat(locale, options).format(new Date(time));
    }

    return {
        formatDateTime: time => formatDate(time, { year: 'numeric', month: 'short', day: 'numeric', ...timeOptions }),
        formatUpcomingTime: epochMs =>
            formatDate(epochMs, epochMs - Date.now() < DAY_MS ? timeOptions : { weekday: 'short', ...timeOptions }),
        // These two values parse as UTC, so they are formatted in UTC.
        formatMinuteOfDay: minuteOfDay => getUtcFormatter(locale, timeOptions).format(minuteOfDay * MINUTE_MS),
        formatWeekday: (date, weekday) => getUtcFormatter(locale, { weekday }).format(new Date(date)),
    };
}

/** Returns the time from `epochMs` until the local clock next shows the full `hour`. */
export function getMsUntilHour(hour: number, epochMs: number): number {
    const nextTime = new Date(epochMs);
    if (nextTime.getHours() >= hour) {
        nextTime.setDate(nextTime.getDate() + 1);
    }
    return nextTime.setHours(hour, 0, 0, 0) - epochMs;
}

/** Converts a time on the monotonic clock. It rounds to a second, because the two clocks are read a moment apart. */
export function convertToEpochMs(monotonicMs: number, monotonicNow: number): number {
    return Math.round((Date.now() + monotonicMs - monotonicNow) / SECOND_MS) * SECOND_MS;
}

/** Returns M:SS, or H:MM:SS from one hour on. It rounds up, so that it shows 0:00 only at the end. */
export function formatCountdown(remainingMs: number): string {
    const totalSeconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = String(Math.floor(totalSeconds / 60) % 60);
    const seconds = String(totalSeconds % 60).padStart(2, '0');
    return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
