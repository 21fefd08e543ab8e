import { createInstance, type ParseKeys, type TFunction } from 'i18next';
import de from './locales/de.json' with { type: 'json' };
import en from './locales/en.json' with { type: 'json' };
import es from './locales/es.json' with { type: 'json' };
import fr from './locales/fr.json' with { type: 'json' };
import hi from './locales/hi.json' with { type: 'json' };
import id from './locales/id.json' with { type: 'json' };
import ptBR from './locales/pt-BR.json' with { type: 'json' };

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

export const DEFAULT_LANGUAGE = 'en';

export const RESOURCES = {
    en: { translation: en },
    de: { translation: de },
    es: { translation: es },
    fr: { translation: fr },
    hi: { translation: hi },
    id: { translation: id },
    'pt-BR': { translation: ptBR },
};

export type MessageKey = ParseKeys;

/** Text for a user, to be translated once their language is known. */
export type Message = (t: TFunction) => string;

const i18n = createInstance();
// Mails and JSON need no HTML escaping, and the page's templates do their own.
await i18n.init({ resources: RESOURCES, fallbackLng: DEFAULT_LANGUAGE, interpolation: { escapeValue: false } });

export function getTranslator(language: string): TFunction {
    return i18n.getFixedT(language);
}

function getPrimarySubtag(languageTag: string): string {
    return languageTag.toLowerCase().replace(/[-_].*/, '');
}

const LANGUAGE_BY_SUBTAG = new Map(Object.keys(RESOURCES).map(language => [getPrimarySubtag(language), language]));

/** Returns the first supported language among `languageTags`, ignoring their regions: pt-PT selects pt-BR. */
export function selectLanguage(languageTags: string[]): string {
    return languageTags.map(tag => LANGUAGE_BY_SUBTAG.get(getPrimarySubtag(tag))).find(Boolean) ?? DEFAULT_LANGUAGE;
}
