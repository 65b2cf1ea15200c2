import { languageOverrideAtom } from '../atoms/language.js';
import { saveStoredValue } from '../core/storedAtoms.js';

/** `language` is one of LANGUAGES, or null to follow the phone. */
export function saveLanguageOverride(store, language) {
  return saveStoredValue(store, languageOverrideAtom, language);
}
