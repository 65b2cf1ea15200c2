import { removeAccents } from '@quadlight/common/text.js';

import { findDistrict } from '../directory/district/queries.js';

// The regular plurals of English and Spanish.
const WORD_SUFFIXES = ['', 's', 'es'];

function normalizeText(text) {
  return removeAccents(text)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\p{Extended_Pictographic}]|(\p{Extended_Pictographic})/gu, ' $1 ')
    .replace(/ +/g, ' ')
    .trim();
}

/** Matches whole words and phrases, and ignores case, accents and punctuation. */
export function containsAlarmWord(text, alarmWords) {
  const paddedText = ` ${normalizeText(text)} `;
  return alarmWords
    .map(normalizeText)
    .filter(Boolean)
    .some((word) => WORD_SUFFIXES.some((suffix) => paddedText.includes(` ${word}${suffix} `)));
}

export async function isAlarmingText(database, text) {
  const { alarmWords } = await findDistrict(database);
  return containsAlarmWord(text, alarmWords);
}
