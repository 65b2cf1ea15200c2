const PLACEHOLDER_PATTERN = /\{\{([^{}]*)\}\}/g;

function normalizeName(name) {
  return name.trim().toLowerCase();
}

/** Returns the distinct placeholder names of `text`, in lower case and in order of appearance. */
export function listPlaceholders(text) {
  const names = Array.from(text.matchAll(PLACEHOLDER_PATTERN), (match) => normalizeName(match[1]));
  return [...new Set(names)];
}

/** Replaces each placeholder that has a non-blank value in `valuesByName` and keeps the others. */
export function fillPlaceholders(text, valuesByName) {
  const values = new Map(Object.entries(valuesByName));
  return text.replace(
    PLACEHOLDER_PATTERN,
    (placeholder, name) => values.get(normalizeName(name))?.trim() || placeholder
  );
}

/** Detects a brace that is not part of a named placeholder, as in "{building}" or "{{}}". */
export function hasMalformedPlaceholder(text) {
  return listPlaceholders(text).includes('') || /[{}]/.test(text.replace(PLACEHOLDER_PATTERN, ''));
}

/** Also detects a partly deleted placeholder, such as "{{building". */
export function hasPlaceholder(text) {
  return text.includes('{{') || text.includes('}}');
}
