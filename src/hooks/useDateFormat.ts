import { useCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormat, type DateFormat } from '../utils/dates';

/** Formats in the app's locale, with the phone's 12- or 24-hour setting. */
export function useDateFormat(): DateFormat {
    const locale = useTranslation().i18n.language;
    const [{ uses24hourClock }] = useCalendars();
    return useMemo(() => createDateFormat(locale, uses24hourClock), [locale, uses24hourClock]);
}
