import { DOMParser } from '@xmldom/xmldom';

const DECLARED_ENCODING_PATTERN = /^<\?xml[^>]*\sencoding\s*=\s*["']([\w.:-]+)["']/;
const DECLARATION_MAX_SIZE_BYTES = 200;

function getDeclaredEncoding(bytes) {
  const prolog = String.fromCharCode(...bytes.subarray(0, DECLARATION_MAX_SIZE_BYTES));
  return DECLARED_ENCODING_PATTERN.exec(prolog.trimStart())?.[1];
}

/**
 * Parses `bytes` in the encoding that they declare, or else in `defaultEncoding`. Throws if the XML
 * is malformed, has a DOCTYPE or exceeds `maxTagCount`, which bounds the time and memory of the DOM.
 */
export function parseXml(bytes, { maxTagCount, defaultEncoding = 'utf-8' }) {
  const encoding = getDeclaredEncoding(bytes) ?? defaultEncoding;
  const text = new TextDecoder(encoding, { fatal: true }).decode(bytes).trim();
  if (text.split('<', maxTagCount + 2).length - 1 > maxTagCount) {
    throw new Error(`XML has more than ${maxTagCount} tags`);
  }

  const problems = [];
  const parser = new DOMParser({ onError: (level, message) => problems.push(message) });
  const document = parser.parseFromString(text, 'text/xml');
  // Checking after the parse is safe, because xmldom neither expands nor fetches entities.
  if (document.doctype) {
    throw new Error('XML with a DOCTYPE is not accepted');
  }
  // U+FFFD is well-formed, although xmldom warns about it.
  const problem = problems.find((message) => !message.includes('replacement character'));
  if (problem) {
    throw new Error(problem);
  }
  return document;
}
