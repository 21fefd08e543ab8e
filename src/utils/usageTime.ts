import type { TFunction } from 'i18next';
import { MINUTE_MS } from '../constants/time';

/** Rounds down, so that a limit is never shown as used up before it is. Add durations before converting them. */
export function convertToMinutes(durationMs: number): number {
    return Math.floor(durationMs / MINUTE_MS);
}

export function sumDurations(durationsMs: number[]): number {
    return durationsMs.reduce((totalMs, durationMs) => totalMs + durationMs, 0);
}

export function formatMinutes(totalMinutes: number, t: TFunction): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
        return t('common.duration.minutes', { minutes });
    }
    return minutes === 0
        ? t('common.duration.hours', { hours })
        : t('common.duration.hoursAndMinutes', { hours, minutes });
}

export function formatDuration(durationMs: number, t: TFunction): string {
    return durationMs > 0 && durationMs < MINUTE_MS
        ? t('common.duration.underOneMinute')
        : formatMinutes(convertToMinutes(durationMs), t);
}
