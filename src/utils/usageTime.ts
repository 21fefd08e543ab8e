import type { TFunction } from 'i18next';

/** Rounds down, so that a limit is never shown as used up before it is. */
export function convertToMinutes(durationMs: number): number {
    return Math.floor(durationMs / 60_000);
}

export function sumMinutes(minutes: number[]): number {
    return minutes.reduce((total, value) => total + value, 0);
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
