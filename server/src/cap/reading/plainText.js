import { decodeHTMLStrict } from 'entities';

import { sanitizeText } from './elements.js';

// Only these names are markup, so text such as "<Arts>" is kept.
const INLINE_TAG_PATTERN = /<\/?(a|b|i|u|em|strong|span|font|img)(\s[^<>]*)?\/?>/gi;
const BLOCK_TAG_PATTERN = /<\/?(p|div|h[1-6]|ul|ol|table|tbody|tr|td|th|hr)(\s[^<>]*)?\/?>/gi;
const LINE_BREAK_TAG_PATTERN = /<\/?br\s*\/?>/i;

const BULLET_PATTERN = /^[*•-] /;
const NUMBERED_ITEM_PATTERN = /^\d+[.)] /;
const SENTENCE_END_PATTERN = /[.!?:]$/;
// A shorter line without punctuation is a heading or a list item.
const WRAPPED_LINE_MIN_LENGTH = 30;

function isListItem(line, previousLine) {
  return (
    BULLET_PATTERN.test(line) ||
    (NUMBERED_ITEM_PATTERN.test(line) && SENTENCE_END_PATTERN.test(previousLine))
  );
}

function isSentenceContinuation(line, previousLine) {
  const isPreviousLineWrapped =
    previousLine.length >= WRAPPED_LINE_MIN_LENGTH && !SENTENCE_END_PATTERN.test(previousLine);
  // Teletype text uses "..." as a comma.
  const isContinued = /^\p{Ll}/u.test(line) || /(,|\.\.\.)$/.test(previousLine);
  return !isListItem(line, previousLine) && (isPreviousLineWrapped || isContinued);
}

/** Joins the lines of a `paragraph` that was wrapped at a fixed width, except before list items. */
function unwrapParagraph(paragraph) {
  const lines = paragraph.split('\n');
  const nextLines = lines.slice(1);
  if (!nextLines.some((line, index) => isSentenceContinuation(line, lines[index]))) {
    return paragraph;
  }
  const parts = nextLines.map(
    (line, index) => (isListItem(line, lines[index]) ? '\n' : ' ') + line
  );
  return lines[0] + parts.join('');
}

function unwrapText(text) {
  return sanitizeText(text)
    .split(/\n{2,}/)
    .map(unwrapParagraph)
    .join('\n\n');
}

/** Removes the HTML and the fixed-width line breaks that agencies leave in CAP text. */
export function toPlainText(text) {
  return decodeHTMLStrict(text)
    .replace(INLINE_TAG_PATTERN, '')
    .replace(BLOCK_TAG_PATTERN, '\n\n')
    .replace(/<li(\s[^<>]*)?>/gi, '<br>- ')
    .replace(/<\/li>/gi, '')
    .split(LINE_BREAK_TAG_PATTERN)
    .map(unwrapText)
    .join('\n')
    .replace(/[ \u00A0]+/g, ' ')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
