// Hermes has no Intl.PluralRules, which i18next needs.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import { createInstance } from 'i18next';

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
  return i18n;
}
