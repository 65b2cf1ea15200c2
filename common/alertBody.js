import { LinkifyIt } from 'linkify-it';

import { findModeLabel } from './modeLabels.js';
import { createDialUrl, parsePhoneNumber } from './phoneNumbers.js';

// "1. Leave", "1) Leave", "(1) Leave", "1.- Sal" and "1.Leave", but not "1.5 miles".
const STEP_PATTERN = /^\s*\(?(\d{1,2})(?:\.-|[.)])(?!\d)\s*(\S.*)$/;
const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\u2028\u2029]/;

// Group 1 is the preceding character, because Safari on iOS 15 has no lookbehind.
const PHONE_PATTERN = new RegExp(
  String.raw`(^|[^\w$#+/-])((?:${[
    String.raw`(?:\+?1[ .-]?)?(?:\(\d{3}\) ?|\d{3}[ .-]?)\d{3}(?:[ .-]?\d{4}|-[A-Z]{4})`,
    String.raw`\+\d(?:[ .-]?\d){6,14}`,
    String.raw`\d{3}[.-]\d{4}`,
    '9-1-1|911|988|112',
  ].join('|')})(?:,? ?(?:[Ee]xt\.?|[Ee]xtensi[oó]n|x) ?\d{1,6})?)(?!\w|[.,:/-]\d)`,
  'g'
);
// Replacing these keeps every index, since each is one UTF-16 code unit.
const DASH_PATTERN = /[\u2010-\u2013\u2212]/g;
const NO_BREAK_SPACE_PATTERN = /[\u00a0\u202f]/g;

// These can also be a room, a range of rooms or a case number, so they need CALL_VERB_PATTERN.
const AMBIGUOUS_NUMBER_PATTERN = /^(\d+|\d{3}[.-]\d{4})$/;
const CALL_VERB_PATTERN = /\b(call|dial|text|phone|contact|llam|marc[ae]\b|marque\b)/i;
const SENTENCE_END_PATTERN = /[.!?]\s|\n/;

// With every top-level domain, a missing space as in "Stay inside.Do not leave" would be a link.
const linkDetector = new LinkifyIt({
  fuzzyLink: true,
  tlds: ['ca', 'com', 'edu', 'gov', 'info', 'io', 'ly', 'mx', 'net', 'org', 'uk', 'us'],
})
  .add('ftp:', null)
  .add('//', null);

function listWebLinks(text) {
  return (linkDetector.match(text) ?? []).map(({ schema, index, lastIndex, raw, url }) => ({
    startIndex: index,
    endIndex: lastIndex,
    url: schema === '' ? `https://${raw}` : url,
  }));
}

function listPhoneLinks(text) {
  const plainText = text.replace(DASH_PATTERN, '-').replace(NO_BREAK_SPACE_PATTERN, ' ');
  return Array.from(plainText.matchAll(PHONE_PATTERN)).flatMap((match) => {
    const [, precedingText, number] = match;
    const startIndex = match.index + precedingText.length;
    const sentenceStart = plainText.slice(0, startIndex).split(SENTENCE_END_PATTERN).pop();
    const isPhoneNumber =
      parsePhoneNumber(number) &&
      (!AMBIGUOUS_NUMBER_PATTERN.test(number) || CALL_VERB_PATTERN.test(sentenceStart));
    return isPhoneNumber
      ? { startIndex, endIndex: startIndex + number.length, url: createDialUrl(number) }
      : [];
  });
}

/**
 * Splits `text` into spans `{text, url?}` that join to `text` again. A `url` starts with `http:`,
 * `https:`, `mailto:` or `tel:`, in any letter case.
 */
export function splitLinkSpans(text) {
  const links = [...listWebLinks(text), ...listPhoneLinks(text)].sort(
    (first, second) => first.startIndex - second.startIndex
  );
  const spans = [];
  let index = 0;
  for (const { startIndex, endIndex, url } of links) {
    // Skips a number that is part of a web address.
    if (startIndex >= index) {
      spans.push({ text: text.slice(index, startIndex) });
      spans.push({ text: text.slice(startIndex, endIndex), url });
      index = endIndex;
    }
  }
  return [...spans, { text: text.slice(index) }].filter((span) => span.text !== '');
}

/** Puts the label of a drill or a test on its own line if it would hide the first step's number. */
function splitLines(body) {
  const label = findModeLabel(body);
  const [firstLine, ...otherLines] = body.slice(label.length).split(LINE_BREAK_PATTERN);
  return STEP_PATTERN.test(firstLine)
    ? [label, firstLine, ...otherLines]
    : [`${label}${firstLine}`, ...otherLines];
}

/** Returns a `{number?, text}` for each step and paragraph. An indented line continues its step. */
function groupLines(lines) {
  const groups = [];
  let openGroup = null;
  for (const line of lines) {
    const step = line.match(STEP_PATTERN);
    const text = (step?.[2] ?? line).trim();
    if (text === '') {
      openGroup = null;
    } else if (!step && openGroup && (openGroup.number === undefined || /^\s/.test(line))) {
      openGroup.text += `\n${text}`;
    } else {
      openGroup = step ? { number: Number(step[1]), text } : { text };
      groups.push(openGroup);
    }
  }
  return groups;
}

/**
 * Splits an alert's `body` into blocks `{type: 'paragraph', spans}` and
 * `{type: 'steps', steps: [{number, spans}]}`. `spans` come from splitLinkSpans and can hold line
 * breaks. `number` is the one that the author typed.
 */
export function parseAlertBody(body) {
  const blocks = [];
  for (const { number, text } of groupLines(splitLines(body))) {
    const spans = splitLinkSpans(text);
    const previousBlock = blocks[blocks.length - 1];
    if (number === undefined) {
      blocks.push({ type: 'paragraph', spans });
    } else if (previousBlock?.type === 'steps') {
      previousBlock.steps.push({ number, spans });
    } else {
      blocks.push({ type: 'steps', steps: [{ number, spans }] });
    }
  }
  return blocks;
}
