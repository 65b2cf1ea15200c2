import { applyTranslation } from '@quadlight/common/text.js';
import { atom } from 'jotai';

import { guidesAtom } from './directory.js';
import { languageAtom } from './language.js';

/** The guides by title, each in the app's language if it has that translation. */
export const translatedGuidesAtom = atom((get) => {
  const language = get(languageAtom);
  return get(guidesAtom)
    .map((guide) => applyTranslation(guide, language))
    .sort((first, second) => first.title.localeCompare(second.title, language));
});
