import { fillPlaceholders, listPlaceholders } from '@quadlight/common/placeholders.js';

export const EMPTY_TEXT = { title: '', body: '' };

const NO_PLACEHOLDER_VALUES = { en: {}, es: {} };

/**
 * Returns the form values for the text of an alert, a template or a draft. `translatedFrom` is the
 * English that the Spanish was last written for or checked against, and `placeholderSources` is the
 * same for each placeholder's value. `placeholderNames` are those of the unedited text.
 */
export function createTextValues({ title, body, translations } = EMPTY_TEXT) {
  const text = { title, body, translations: { es: { ...EMPTY_TEXT, ...translations?.es } } };
  return {
    ...text,
    translatedFrom: { title, body },
    placeholderNames: listTextPlaceholders(text),
    placeholderValues: NO_PLACEHOLDER_VALUES,
    placeholderSources: {},
  };
}

/** Returns the form values for the building of a sent or scheduled alert. */
export function createBuildingValues({ buildingId, buildingName }) {
  return { buildingId, placeholderValues: { en: { building: buildingName ?? '' }, es: {} } };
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
  const sources = [values.placeholderValues.en, values.placeholderDefaults.en];
  return listTextPlaceholders(values).filter((name) =>
    sources.every((valuesByName) => !getPlaceholderValue(valuesByName, name).trim())
  );
}

/** Returns the placeholders whose English value changed after their Spanish one was written. */
export function listStalePlaceholders(values) {
  const { placeholderValues, placeholderSources } = values;
  return listTextPlaceholders(values).filter((name) => {
    const getText = (valuesByName) => getPlaceholderValue(valuesByName, name).trim();
    const sourceText = getText(placeholderSources);
    const isChanged = sourceText !== '' && sourceText !== getText(placeholderValues.en);
    return isChanged && hasSpanishText(values) && getText(placeholderValues.es) !== '';
  });
}

/** A placeholder gets its value in the text's language, or else its English one, or its default. */
export function fillText(values) {
  const { placeholderValues, placeholderDefaults = NO_PLACEHOLDER_VALUES } = values;
  return mapText(values, (text, language) => {
    const sources = [
      placeholderValues[language],
      placeholderValues.en,
      placeholderDefaults[language],
    ];
    return sources.reduce((filledText, source) => fillPlaceholders(filledText, source), text);
  });
}

/** Returns `text` as a sender sees it, with each of the placeholders `names` as "[name]". */
export function formatPlaceholders(text, names = listPlaceholders(text)) {
  return fillPlaceholders(text, Object.fromEntries(names.map((name) => [name, `[${name}]`])));
}

/** The inverse of formatPlaceholders. */
export function parsePlaceholders(text, names) {
  return names.reduce((result, name) => result.split(`[${name}]`).join(`{{${name}}}`), text);
}

/** Detects what an edit left of a formatted placeholder, such as "[building". */
export function hasPartialPlaceholder(text, names) {
  return names.some((name) => text.includes(`[${name}`) || text.includes(`${name}]`));
}

export function isSameText(first, second) {
  return JSON.stringify(mapText(first)) === JSON.stringify(mapText(second));
}
