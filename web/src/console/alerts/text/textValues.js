import { fillPlaceholders, listPlaceholders } from '@quadlight/common/placeholders.js';

export const EMPTY_TEXT = { title: '', body: '' };

/**
 * Returns the form values for the text of an alert, a template or a draft. `translatedFrom` is the
 * English that the Spanish was last written for or checked against.
 */
export function createTextValues({ title, body, translations } = EMPTY_TEXT) {
  return {
    title,
    body,
    translations: { es: { ...EMPTY_TEXT, ...translations?.es } },
    translatedFrom: { title, body },
    placeholderValues: { en: {}, es: {} },
  };
}

export function hasSpanishText({ translations: { es } }) {
  return Boolean(es && `${es.title}${es.body}`.trim());
}

export function isTranslationStale(values) {
  const isChanged = (name) => values[name].trim() !== values.translatedFrom[name].trim();
  return hasSpanishText(values) && ['title', 'body'].some(isChanged);
}

/**
 * Returns `{title, body, translations}` after `convertText(text, language)`. A title becomes one
 * line, and an empty translation is left out.
 */
export function mapText(source, convertText = (text) => text) {
  const convertFields = ({ title, body }, language) => ({
    title: convertText(title.replace(/\s*\n\s*/g, ' '), language),
    body: convertText(body, language),
  });
  return {
    ...convertFields(source, 'en'),
    translations: hasSpanishText(source) ? { es: convertFields(source.translations.es, 'es') } : {},
  };
}

export function listTextPlaceholders({ title, body, translations: { es } }) {
  return [...new Set([title, body, es.title, es.body].flatMap(listPlaceholders))].filter(Boolean);
}

export function getPlaceholderValue(valuesByName, name) {
  return Object.hasOwn(valuesByName, name) ? valuesByName[name] : '';
}

export function listUnfilledPlaceholders(values) {
  return listTextPlaceholders(values).filter(
    (name) => !getPlaceholderValue(values.placeholderValues.en, name).trim()
  );
}

/** A placeholder without a Spanish value gets its English one. */
export function fillText(values) {
  const { placeholderValues } = values;
  return mapText(values, (text, language) =>
    fillPlaceholders(fillPlaceholders(text, placeholderValues[language]), placeholderValues.en)
  );
}

export function isSameText(first, second) {
  return JSON.stringify(mapText(first)) === JSON.stringify(mapText(second));
}
