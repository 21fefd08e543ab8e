/** Evaluates the module as a cold start on Hermes does, without Intl.PluralRules. */
function loadI18n(languageTag) {
    delete Intl.PluralRules;
    jest.resetModules();
    jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageTag }] }));
    return jest.requireActual('../../src/locales/i18n').i18n;
}

test('the phone’s language applies before the first render', () => {
    expect(loadI18n('id-ID').t('common.tabs.Settings')).toBe('Setelan');
});

test.each([
    ['en-US', 0, '0 apps selected'],
    ['en-US', 1, '1 app selected'],
    ['fr-CA', 0, '0 appli sélectionnée'],
    ['fr-CA', 2, '2 applis sélectionnées'],
    ['id-ID', 1, '1 aplikasi dipilih'],
])('%s uses its own plural form for %d', (languageTag, count, expectedText) => {
    expect(loadI18n(languageTag).t('blocking.apps.chosenCount', { count })).toBe(expectedText);
});

test.each([
    ['es-ES', '10.000 apps'],
    ['es-MX', '10,000 apps'],
])('%s formats numbers for its region', (languageTag, expectedText) => {
    expect(loadI18n(languageTag).t('blocking.group.appCount', { count: 10_000 })).toBe(expectedText);
});
