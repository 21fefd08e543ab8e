import { createDateFormat } from '../../src/utils/dates';

test('each locale has its own weekday names', () => {
    expect(createDateFormat('en', null).formatWeekday('2024-01-01', 'long')).toBe('Monday');
    expect(createDateFormat('de', null).formatWeekday('2024-01-01', 'long')).toBe('Montag');
});

test('a time of day follows a change of the 24-hour setting', () => {
    expect(createDateFormat('en', true).formatMinuteOfDay(22 * 60)).toBe('22:00');
    expect(createDateFormat('en', false).formatMinuteOfDay(22 * 60)).toMatch(/^10:00\sPM$/);
});
