import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { TRANSLATION_LOADERS } from '../../src/locales/languages';

const LANGUAGES = Object.keys(TRANSLATION_LOADERS).sort();
const ANDROID_APP_DIRECTORY = path.join(__dirname, '../../android/app');
const RESOURCE_DIRECTORY = path.join(ANDROID_APP_DIRECTORY, 'src/main/res');

/** Matches i18next's `{{count, number}}` and Android's `%1$d`. */
const PLACEHOLDER_PATTERN = /{{.*?}}|%(\d\$)?[a-z]/g;

/** Android's resource qualifier for Indonesian is its former code. */
function getQualifier(language) {
    return language === 'id' ? 'in' : language;
}

function getValuesDirectoryName(language) {
    return language === 'en' ? 'values' : `values-${getQualifier(language)}`;
}

function flattenStrings(node, keyPath = []) {
    return typeof node === 'string'
        ? [[keyPath.join('.'), node]]
        : Object.entries(node).flatMap(([key, child]) => flattenStrings(child, [...keyPath, key]));
}

/** Returns `[key, text]` pairs. The key of a plural form ends in its category, as in `appCount_one`. */
function readAppStrings(language) {
    return flattenStrings(TRANSLATION_LOADERS[language]());
}

/** Returns the pairs of `strings.xml`, in the format of `readAppStrings`. */
function readAndroidStrings(language) {
    const xml = readFileSync(path.join(RESOURCE_DIRECTORY, getValuesDirectoryName(language), 'strings.xml'), 'utf8');
    const strings = [...xml.matchAll(/<string name="(\w+)">(.*?)<\/string>/gs)].map(([, name, text]) => [name, text]);
    const pluralForms = [...xml.matchAll(/<plurals name="(\w+)">(.*?)<\/plurals>/gs)].flatMap(([, name, items]) =>
        [...items.matchAll(/<item quantity="(\w+)">(.*?)<\/item>/gs)].map(([, category, text]) => [
            `${name}_${category}`,
            text,
        ]),
    );
    return [...strings, ...pluralForms];
}

/** Replaces the forms of each English plural with one copy of its `other` form for each category of `language`. */
function expandPlurals(englishStrings, language) {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    return englishStrings
        .filter(([key]) => !key.endsWith('_one'))
        .flatMap(([key, text]) =>
            key.endsWith('_other')
                ? pluralCategories.map(category => [key.replace(/other$/, category), text])
                : [[key, text]],
        );
}

function getKeys(strings) {
    return strings.map(([key]) => key).sort();
}

function getPlaceholdersByKey(strings) {
    return Object.fromEntries(strings.map(([key, text]) => [key, new Set(text.match(PLACEHOLDER_PATTERN))]));
}

describe.each([
    ['the app', readAppStrings],
    ['Android', readAndroidStrings],
])('the strings of %s', (_source, readStrings) => {
    describe.each(LANGUAGES)('in %s', language => {
        const strings = readStrings(language);
        const expectedStrings = expandPlurals(readStrings('en'), language);

        test('have exactly the English keys, in every plural form of the language', () => {
            expect(getKeys(strings)).toEqual(getKeys(expectedStrings));
        });

        test('have the English placeholders', () => {
            expect(getPlaceholdersByKey(strings)).toEqual(getPlaceholdersByKey(expectedStrings));
        });

        test('are not empty', () => {
            expect(strings.filter(([, text]) => text.trim() === '')).toEqual([]);
        });
    });
});

// The resource compiler rejects a bare apostrophe, ampersand or `<`, and drops a bare double quote.
test.each(LANGUAGES)('Android’s strings in %s have no unescaped special character', language => {
    expect(readAndroidStrings(language).filter(([, text]) => /(?<!\\)['"]|&(?!#?\w+;)|</.test(text))).toEqual([]);
});

test('strings.xml is the only file with Android’s strings, in the languages of the app', () => {
    const stringFiles = readdirSync(RESOURCE_DIRECTORY, { recursive: true })
        .filter(file => file.endsWith('.xml'))
        .filter(file => /<(string|plurals) /.test(readFileSync(path.join(RESOURCE_DIRECTORY, file), 'utf8')));
    const expectedFiles = LANGUAGES.map(language => path.join(getValuesDirectoryName(language), 'strings.xml'));

    expect(stringFiles.sort()).toEqual(expectedFiles.sort());
});

test('Android’s per-app language setting offers the languages of the app', () => {
    const xml = readFileSync(path.join(RESOURCE_DIRECTORY, 'xml/locales_config.xml'), 'utf8');

    expect(xml.match(/(?<=<locale android:name=")[a-z]+/g).sort()).toEqual(LANGUAGES);
});

test('the APK keeps the resources of every language', () => {
    const buildScript = readFileSync(path.join(ANDROID_APP_DIRECTORY, 'build.gradle'), 'utf8');
    const [, localeFilters] = buildScript.match(/localeFilters\.addAll\((.*)\)/);

    expect(JSON.parse(localeFilters)).toEqual(expect.arrayContaining(LANGUAGES.map(getQualifier)));
});
