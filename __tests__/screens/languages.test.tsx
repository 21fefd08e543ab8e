import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { closeApp, createPhone, launchApp, pressControl, startApp, triggerDeviceEvent } from '../support/app';
import { getWebView } from '../support/FakeWebView';
import { showInbox } from '../support/pages';

jest.mock('expo-localization', () => ({ ...jest.requireActual('expo-localization'), useLocales: jest.fn() }));

let phoneLocales;

function subscribeToLocales(listener) {
    const subscription = DeviceEventEmitter.addListener('localesChanged', listener);
    return () => subscription.remove();
}

function setPhoneLanguage(languageTag) {
    phoneLocales = [{ languageTag }];
    return triggerDeviceEvent(() => DeviceEventEmitter.emit('localesChanged'));
}

beforeEach(() => {
    phoneLocales = [{ languageTag: 'en-US' }];
    useLocales.mockImplementation(() => useSyncExternalStore(subscribeToLocales, () => phoneLocales));
});

test('a Spanish phone starts in Spanish', async () => {
    await setPhoneLanguage('es-MX');

    await launchApp(createPhone());

    expect(screen.getByRole('button', { name: 'Empezar' })).toBeOnTheScreen();
});

test('a change of language applies while the app is open', async () => {
    await startApp();

    await setPhoneLanguage('de-DE');

    expect(screen.getByRole('tab', { name: 'Einstellungen' })).toBeOnTheScreen();
});

test('a change of language while the activity is destroyed applies when it is recreated', async () => {
    const phone = await startApp();
    await closeApp();

    await setPhoneLanguage('fr-FR');
    await launchApp(phone);

    expect(screen.getByRole('tab', { name: 'Paramètres' })).toBeOnTheScreen();
});

test('a change of language does not reload the site', async () => {
    await startApp();
    await showInbox();
    const { source, reload, injectJavaScript } = getWebView('photo');
    injectJavaScript.mockClear();

    await setPhoneLanguage('de-DE');

    // A remounted WebView would have another `reload`.
    expect(getWebView('photo').reload).toBe(reload);
    expect(getWebView('photo').source).toEqual(source);
    expect(reload).not.toHaveBeenCalled();
    expect(injectJavaScript).not.toHaveBeenCalled();
});

test('the next page load gets the in-page notices in the new language', async () => {
    await startApp();

    await setPhoneLanguage('de-DE');

    expect(getWebView('photo').injectedJavaScriptBeforeContentLoaded).toContain('Von deinen Filtern ausgeblendet');
});

test('a request names the current language and region', async () => {
    const phone = await startApp();
    await pressControl('Settings', 'tab');

    await setPhoneLanguage('es-MX');
    await pressControl('Hoja de ruta');

    expect(phone.api.requests.at(-1).headers['accept-language']).toBe('es-MX');
});
