import { selectLocale } from '../../src/locales/languages';

test.each([
    ['es-MX', 'es'],
    ['es-419', 'es'],
    ['en-GB', 'en'],
    ['pt-PT', 'pt'],
    ['id-ID', 'id'],
    ['fr', 'fr'],
])('%s selects the %s translation and keeps its region', (languageTag, language) => {
    expect(selectLocale([languageTag])).toEqual({ language, languageTag });
});

test('the first translated language of the list is selected', () => {
    expect(selectLocale(['ca-ES', 'es-ES', 'en-US']).languageTag).toBe('es-ES');
});

test('a list without a translated language selects English', () => {
    expect(selectLocale(['ja-JP', 'ar-EG'])).toEqual({ language: 'en', languageTag: 'en' });
});

test('a language code that only starts like a translated one is skipped', () => {
    expect(selectLocale(['frr-DE', 'de-DE']).languageTag).toBe('de-DE');
});

test('Hindi in Latin script is skipped', () => {
    expect(selectLocale(['hi-Latn-IN', 'en-IN']).languageTag).toBe('en-IN');
});

test('regional preferences are removed from the tag', () => {
    expect(selectLocale(['de-AT-u-fw-mon-mu-celsius']).languageTag).toBe('de-AT');
});
