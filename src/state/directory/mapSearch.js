import { getDistanceM } from '@quadlight/common/geometry.js';

const IGNORED_PATTERN = /[\u0300-\u036f'’.]/g;
const SEPARATOR_PATTERN = /[\s,;:/&()_\-–—]+/g;

/** Returns the words of `text` without case, accents or punctuation, each after one space. */
function normalizeText(text) {
  const letters = text.normalize('NFD').toLowerCase().replace(IGNORED_PATTERN, '');
  return ` ${letters.replace(SEPARATOR_PATTERN, ' ').trim()}`;
}

/** Normalizes and sorts once, so that a keystroke only compares strings. */
export function createSearchIndex(mapPoints, getSearchText = (mapPoint) => mapPoint.name) {
  return mapPoints
    .map((mapPoint) => ({ mapPoint, text: normalizeText(getSearchText(mapPoint)) }))
    .sort((first, second) => (first.text > second.text) - (first.text < second.text));
}

/**
 * Returns the map points that contain every word of `query`: first those that start with the query,
 * then those in which each word starts a word, then the rest. An empty query matches all.
 */
export function searchMapPoints(searchIndex, query) {
  const queryText = normalizeText(query);
  const words = queryText.trim().split(' ');
  const wordStarts = words.map((word) => ` ${word}`);
  const [prefixMatches, wordMatches, otherMatches] = [[], [], []];

  for (const { mapPoint, text } of searchIndex) {
    if (text.startsWith(queryText)) {
      prefixMatches.push(mapPoint);
    } else if (wordStarts.every((wordStart) => text.includes(wordStart))) {
      wordMatches.push(mapPoint);
    } else if (words.every((word) => text.includes(word))) {
      otherMatches.push(mapPoint);
    }
  }
  return prefixMatches.concat(wordMatches, otherMatches);
}

export function sortByDistance(mapPoints, position) {
  return mapPoints
    .map((mapPoint) => ({ mapPoint, distanceM: getDistanceM(position, mapPoint) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ mapPoint }) => mapPoint);
}
