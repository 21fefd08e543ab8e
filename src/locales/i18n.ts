// Hermes has no Intl.PluralRules, and i18next would then apply the English rules to every language.
import 'intl-pluralrules';
import { getLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { APP_NAME } from '../constants/app';
import type { en } from './en';
import { selectLocale, TRANSLATION_LOADERS } from './languages';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

/** `i18n.language` is the locale of all text, dates, numbers and plurals, and the value of `Accept-Language`. */
export const i18n = createInstance();

/** Switches `i18n` to the best match for the phone's language list. It completes synchronously. */
export function applyPreferredLocales(preferredLocales: Locale[]): void {
    const { language, languageTag } = selectLocale(preferredLocales.map(locale => locale.languageTag));
    if (languageTag !== i18n.language) {
        i18n.addResourceBundle(language, 'translation', TRANSLATION_LOADERS[language]());
        void i18n.changeLanguage(languageTag);
    }
}

void i18n.init({
    resources: {},
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false, defaultVariables: { appName: APP_NAME } },
});
applyPreferredLocales(getLocales());
