import { describe, expect, test } from 'vitest';
import { RESOURCES } from '../src/i18n.js';

const PLURAL_SUFFIX_PATTERN = /_\w+$/;

function listMessages(group: object, keyPrefix = ''): [key: string, text: string][] {
    return Object.entries(group).flatMap(([key, value]) =>
        typeof value === 'string' ? [[keyPrefix + key, value]] : listMessages(value, `${keyPrefix}${key}.`),
    );
}

function listPlaceholders(text = '') {
    return text.match(/{{.*?}}/g)?.toSorted() ?? [];
}

const englishMessages = new Map(listMessages(RESOURCES.en.translation));

describe.for(Object.entries(RESOURCES))('%s', ([language, { translation }]) => {
    const messages = new Map(listMessages(translation));

    test('has the keys of English, in each of its plural forms', () => {
        const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
        const expectedKeys = [...englishMessages.keys()].flatMap(key =>
            pluralCategories.map(category => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
        );

        expect(new Set(messages.keys())).toEqual(new Set(expectedKeys));
    });

    test('has the placeholders of English', () => {
        for (const [key, text] of messages) {
            const englishText = englishMessages.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'));

            expect(listPlaceholders(text), key).toEqual(listPlaceholders(englishText));
        }
    });
});
