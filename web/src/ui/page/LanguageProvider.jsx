import { LANGUAGES } from '@quadlight/common/enums.js';
import { createContext, useContext, useEffect, useState } from 'react';

import { SHARED_TEXT } from './sharedText.js';

const LanguageContext = createContext(null);

function getInitialLanguage() {
  const chosenLanguage = new URLSearchParams(window.location.search).get('lang');
  const browserLanguages = navigator.languages.map((locale) => locale.split('-')[0]);
  return [chosenLanguage, ...browserLanguages].find((code) => LANGUAGES.includes(code)) ?? 'en';
}

export function LanguageProvider({ textByLanguage, children }) {
  const [language, setLanguage] = useState(getInitialLanguage);
  const text = { ...SHARED_TEXT[language], ...textByLanguage[language] };

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  // The URL keeps the choice across a reload, so these pages store nothing in the browser.
  function changeLanguage(nextLanguage) {
    window.history.replaceState(null, '', `?lang=${nextLanguage}${window.location.hash}`);
    setLanguage(nextLanguage);
  }

  return <LanguageContext value={{ language, text, changeLanguage }}>{children}</LanguageContext>;
}

/** Returns `{language, text, changeLanguage}`. */
export function useLanguage() {
  return useContext(LanguageContext);
}
