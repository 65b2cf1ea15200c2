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

/** Also replaces compatibility characters, such as the ligature "ﬁ", with plain letters. */
export function removeAccents(text) {
  return text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
}

/** Returns `count` with the English `noun` in its regular plural, such as "1,200 phones". */
export function formatCount(count, noun) {
  return `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns `record` with the fields of its translation into `language`, if it has one. */
export function applyTranslation(record, language) {
  return { ...record, ...record.translations?.[language] };
}
