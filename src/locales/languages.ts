import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { hi } from './hi';
import { id } from './id';
import { ptBR } from './pt-BR';

/** By language subtag. With Metro's inline requires, a translation is evaluated only when its function is called. */
export const TRANSLATION_LOADERS = {
    de: () => de,
    en: () => en,
    es: () => es,
    fr: () => fr,
    hi: () => hi,
    id: () => id,
    pt: () => ptBR,
};

type Language = keyof typeof TRANSLATION_LOADERS;

interface AppLocale {
    language: Language;
    /** The BCP 47 tag with the phone's region, such as `es-MX`. */
    languageTag: string;
}

const DEFAULT_LOCALE: AppLocale = { language: 'en', languageTag: 'en' };

function isTranslated(language: string): language is Language {
    return language in TRANSLATION_LOADERS;
}

/** Returns the first of `preferredTags` that has a translation, otherwise English. */
export function selectLocale(preferredTags: string[]): AppLocale {
    for (const preferredTag of preferredTags) {
        // Removes extensions, such as the `-u-fw-mon` that Android's regional preferences append.
        const languageTag = preferredTag.replace(/-[a-z]-.*/, '');
        const language = languageTag.replace(/-.*/, '');
        // The Hindi translation is in Devanagari, so it does not serve Hindi in Latin script.
        if (isTranslated(language) && !languageTag.startsWith('hi-Latn')) {
            return { language, languageTag };
        }
    }
    return DEFAULT_LOCALE;
}
