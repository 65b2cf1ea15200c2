import '@fontsource/public-sans/400.css';
import '@fontsource/public-sans/600.css';
import '@fontsource/public-sans/700.css';
import './controls.css';
import './base.css';
import './layout.css';

import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { LanguageProvider } from './LanguageProvider.jsx';
import { ColorVariables } from '../ColorVariables.jsx';

/** Starts a public page. `textByLanguage` holds its strings for each of LANGUAGES. */
export function renderPage(page, textByLanguage) {
  createRoot(document.getElementById('root')).render(
    <StrictMode>
      <ColorVariables />
      <LanguageProvider textByLanguage={textByLanguage}>{page}</LanguageProvider>
    </StrictMode>
  );
}
