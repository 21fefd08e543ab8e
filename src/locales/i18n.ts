import { createInstance } from 'i18next';
import { APP_NAME } from '../constants/app';
import enApp from './en/app.json';
import enPage from './en/page.json';

const en = { ...enApp, page: enPage };

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

export const i18n = createInstance();

void i18n.init({
    lng: 'en',
    resources: { en: { translation: en } },
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false, defaultVariables: { appName: APP_NAME } },
});
