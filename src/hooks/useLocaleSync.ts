import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { applyPreferredLocales } from '../locales/i18n';

/** Applies the phone's language list when it changes, and on mount, because `i18n` can outlive the activity. */
export function useLocaleSync(): void {
    const preferredLocales = useLocales();
    useLayoutEffect(() => applyPreferredLocales(preferredLocales), [preferredLocales]);
}
