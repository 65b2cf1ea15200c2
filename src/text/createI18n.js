// Hermes has no Intl.PluralRules, which i18next needs.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import { createInstance } from 'i18next';

import helpEn from '../areas/help/en.json';
import helpEs from '../areas/help/es.json';
import reportsEn from '../areas/reports/en.json';
import reportsEs from '../areas/reports/es.json';
import sharingEn from '../areas/sharing/en.json';
import sharingEs from '../areas/sharing/es.json';
import walkEn from '../areas/walk/en.json';
import walkEs from '../areas/walk/es.json';
import en from '../locales/en.json';
import es from '../locales/es.json';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // React Native renders no HTML.
    interpolation: { escapeValue: false },
  });
  [helpEn, reportsEn, sharingEn, walkEn].forEach((texts) =>
    i18n.addResourceBundle('en', 'translation', texts, true)
  );
  [helpEs, reportsEs, sharingEs, walkEs].forEach((texts) =>
    i18n.addResourceBundle('es', 'translation', texts, true)
  );
  return i18n;
}
