export function listChildren(element, localName) {
  return Array.from(element.childNodes).filter((child) => child.localName === localName);
}

/** Returns trimmed text that PostgreSQL can store: a character reference can produce NUL. */
function readElementText(element) {
  return element.textContent
    .toWellFormed()
    .split('\n')
    .map((line) => line.replace(/\p{Control}/gu, ' ').trim())
    .join('\n')
    .trim();
}

/** Returns the texts of the children named `localName`, without the empty ones. */
export function readTexts(element, localName) {
  return listChildren(element, localName).map(readElementText).filter(Boolean);
}

export function readText(element, localName) {
  return readTexts(element, localName)[0] ?? '';
}

export function readNamedValues(element, localName) {
  return listChildren(element, localName)
    .map((child) => ({ valueName: readText(child, 'valueName'), value: readText(child, 'value') }))
    .filter(({ value }) => value !== '');
}
