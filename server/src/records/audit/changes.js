import { isDeepStrictEqual } from 'node:util';

function isEmpty(value) {
  return [undefined, null, '', [], {}].some((emptyValue) => isDeepStrictEqual(value, emptyValue));
}

/** Returns null for every empty value, so that "" replacing null is no change. */
function getFieldValue(record, fieldPath) {
  const value = fieldPath.split('.').reduce((parent, key) => parent?.[key], record);
  return isEmpty(value) ? null : value;
}

/**
 * Returns `{field, from, to}` for each of `fieldPaths`, such as "translations.es.title", that
 * differs. `previousRecord` is null for a creation, and `record` for a deletion.
 */
export function listChanges(previousRecord, record, fieldPaths) {
  return fieldPaths
    .map((field) => ({
      field,
      from: getFieldValue(previousRecord, field),
      to: getFieldValue(record, field),
    }))
    .filter(({ from, to }) => !isDeepStrictEqual(from, to));
}
