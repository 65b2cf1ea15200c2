import { useAtomValue } from 'jotai';
import { I18nextProvider } from 'react-i18next';

import { i18nAtom } from '../../state/profile/selectors.js';

export function LanguageProvider({ children }) {
  return <I18nextProvider i18n={useAtomValue(i18nAtom)}>{children}</I18nextProvider>;
}
