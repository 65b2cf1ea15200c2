// XML 1.0 cannot represent these characters, even as references.
const ILLEGAL_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

function escapeXml(value) {
  return String(value)
    .replace(ILLEGAL_CHARACTER_PATTERN, ' ')
    .replace(/[&<>"]/g, (character) => ENTITIES[character]);
}

/**
 * Serializes an XML element. `content` is text, which is escaped, or an array of serialized child
 * elements, in which falsy items are omitted.
 */
export function createElement(name, content, attributes = {}) {
  const attributeText = Object.entries(attributes)
    .map(([attributeName, value]) => ` ${attributeName}="${escapeXml(value)}"`)
    .join('');
  const innerXml = Array.isArray(content) ? content.filter(Boolean).join('') : escapeXml(content);
  return `<${name}${attributeText}>${innerXml}</${name}>`;
}

export function createDocument(rootName, children, attributes) {
  const root = createElement(rootName, children, attributes);
  return `<?xml version="1.0" encoding="UTF-8"?>\n${root}\n`;
}
