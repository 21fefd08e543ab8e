/** `date` is YYYY-MM-DD. It parses as UTC midnight, so it is formatted in UTC. */
export function formatWeekday(date: string, weekday: 'short' | 'long', locale: string): string {
    return new Date(date).toLocaleDateString(locale, { weekday, timeZone: 'UTC' });
}

/** Uses the phone's locale and time zone. */
export function formatDateTime(timestamp: string): string {
    return new Date(timestamp).toLocaleString(undefined, {
        year: 'numeric',
        month: 'short',
        day: 'numeric',
        hour: 'numeric',
        minute: '2-digit',
    });
}
