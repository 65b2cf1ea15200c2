// Reads XML elements by local name, so that any namespace prefix is accepted.

export function listChildren(element, localName) {
  return Array.from(element.childNodes).filter((child) => child.localName === localName);
}

/** Returns trimmed lines that PostgreSQL can store: a character reference can produce NUL. */
export function sanitizeText(text) {
  return text
    .toWellFormed()
    .split('\n')
    .map((line) => line.replace(/\p{Control}/gu, ' ').trim())
    .join('\n')
    .trim();
}

/** Returns the texts of the children named `localName`, without the empty ones. */
export function readTexts(element, localName) {
  return listChildren(element, localName)
    .map((child) => sanitizeText(child.textContent))
    .filter(Boolean);
}

export function readText(element, localName) {
  return readTexts(element, localName)[0] ?? '';
}
