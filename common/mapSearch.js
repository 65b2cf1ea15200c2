import { removeAccents } from './text.js';

const IGNORED_PATTERN = /['’.]/g;
const SEPARATOR_PATTERN = /[\s,;:/&()_\-–—·¿?¡!"“”]+/g;
const PLURAL_PATTERN = /^(.{3,}?)(ies|es|s)$/;

// English and Spanish both apply in either app language, because signs use one and people the other.
const TYPE_SYNONYMS = {
  aed: 'aed automated external defibrillator dea desfibrilador externo automatico',
  emergencyPhone:
    'emergency phone telephone blue light bluelight call box callbox telefono emergencia luz azul',
  policeOffice: 'campus police station office security policia estacion oficina seguridad',
  building: 'building bldg edificio',
};
const STOP_WORDS = new Set(
  [
    'the an of in at is where near nearest closest me',
    'el la los las un una de del en donde esta mas cerca cercano',
  ].flatMap((words) => words.split(' '))
);

/** Returns the words of `text` without case, accents or punctuation, each after one space. */
function normalizeText(text) {
  const letters = removeAccents(text).toLowerCase().replace(IGNORED_PATTERN, '');
  return ` ${letters.replace(SEPARATOR_PATTERN, ' ').trim()}`;
}

/** Normalizes and sorts once, so that a keystroke only compares strings. */
export function createSearchIndex(mapPoints, getTitle = (mapPoint) => mapPoint.name) {
  return mapPoints
    .map((mapPoint) => {
      const title = normalizeText(getTitle(mapPoint));
      const titleWithType = `${title} ${TYPE_SYNONYMS[mapPoint.type] ?? ''}`;
      const fullText = titleWithType + normalizeText(mapPoint.notes ?? '');
      return { mapPoint, title, titleWithType, fullText };
    })
    .sort((first, second) => (first.title > second.title) - (first.title < second.title));
}

/** Returns `words` without plural endings, and without stop words unless it has no others. */
function listStems(words) {
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  return (keywords.length > 0 ? keywords : words).map((word) => word.replace(PLURAL_PATTERN, '$1'));
}

function includesAll(text, substrings) {
  return substrings.every((substring) => text.includes(substring));
}

/**
 * Returns the map points whose title, type or notes have every word of `query`, best match first.
 * An empty query matches all.
 */
export function searchMapPoints(searchIndex, query) {
  const queryText = normalizeText(query);
  const words = queryText.trim().split(' ');
  const stems = listStems(words);
  const wordStarts = stems.map((stem) => ` ${stem}`);
  const rankPredicates = [
    ({ title }) => title.startsWith(queryText),
    ({ title, titleWithType }) =>
      title.startsWith(wordStarts[0]) && includesAll(titleWithType, wordStarts),
    ({ title }) => includesAll(title, wordStarts),
    ({ titleWithType }) => includesAll(titleWithType, wordStarts),
    ({ title }) => includesAll(title, words),
    ({ fullText }) => includesAll(fullText, wordStarts),
  ];

  const matchesByRank = rankPredicates.map(() => []);
  for (const entry of searchIndex.filter(({ fullText }) => includesAll(fullText, stems))) {
    const rank = rankPredicates.findIndex((isMatch) => isMatch(entry));
    matchesByRank[rank]?.push(entry.mapPoint);
  }
  return matchesByRank.flat();
}
