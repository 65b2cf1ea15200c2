/** Counts the Unicode code points of `text` after trimming. */
export function countCharacters(text) {
  return Array.from(text.trim()).length;
}

/** Shortens `text` to at most `maxLength` code points, the last of which is an ellipsis. */
export function truncateText(text, maxLength) {
  const characters = Array.from(text);
  if (characters.length <= maxLength) {
    return text;
  }
  const prefix = characters.slice(0, maxLength - 1).join('');
  return `${prefix.trimEnd()}…`;
}

/** Returns `record` with the fields of its translation into `language`, if it has one. */
export function applyTranslation(record, language) {
  return { ...record, ...record.translations?.[language] };
}
