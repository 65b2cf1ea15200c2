/** Returns `text` in lower case and without accents. */
export function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();
}
