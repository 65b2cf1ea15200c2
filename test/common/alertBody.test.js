import { parseAlertBody, splitLinkSpans } from '@quadlight/common/alertBody.js';
import { addModeLabel } from '@quadlight/common/modeLabels.js';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expectProperty } from '../support/assertions.js';

const mixedTexts = fc
  .array(
    fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 6 }),
      fc.constantFrom(' ', '\n', '1. ', 'call 911', '555-555-0100', 'a.edu/', 'https://', 'data:')
    )
  )
  .map((parts) => parts.join(''));

function joinSpans(spans) {
  return spans.map(({ text }) => text).join('');
}

/** Returns a string for each paragraph of `body`, and `[number, text]` pairs for each list. */
function outlineBody(body) {
  return parseAlertBody(body).map(
    (block) =>
      block.steps?.map(({ number, spans }) => [number, joinSpans(spans)]) ?? joinSpans(block.spans)
  );
}

function listLinks(text) {
  return splitLinkSpans(text).filter(({ url }) => url);
}

test('numbered lines between paragraphs are one list of steps', () => {
  assert.deepEqual(outlineBody('Fire in Gym.\r\n1. Leave.\r\n\r\n2. Wait.\r\nMore soon.'), [
    'Fire in Gym.',
    [
      [1, 'Leave.'],
      [2, 'Wait.'],
    ],
    'More soon.',
  ]);
});

test('only a blank line ends a paragraph', () => {
  assert.deepEqual(outlineBody('One\nTwo\n \nThree'), ['One\nTwo', 'Three']);
});

test('an indented line continues its step', () => {
  assert.deepEqual(outlineBody('1. Leave\n   by the stairs.'), [[[1, 'Leave\nby the stairs.']]]);
});

for (const line of ['3. Run', '3) Run', '(3) Run', '3.- Run', '3.Run', ' 3.\tRun ']) {
  test(`${JSON.stringify(line)} is step 3`, () => {
    assert.deepEqual(outlineBody(line), [[[3, 'Run']]]);
  });
}

for (const line of ['1.5 miles north', '10:30 AM', '2027. A new year', '(555) 555-0100', '1.']) {
  test(`"${line}" is not a step`, () => {
    assert.deepEqual(outlineBody(line), [line]);
  });
}

test("a drill's label does not hide its first step", () => {
  assert.deepEqual(outlineBody(addModeLabel('1. Sal.', 'drill', 'es')), [
    'DRILL / SIMULACRO:',
    [[1, 'Sal.']],
  ]);
});

for (const [sentence, text, url] of [
  ['See https://example.edu/a?b=1.', 'https://example.edu/a?b=1', 'https://example.edu/a?b=1'],
  ['Updates (example.edu/alerts)', 'example.edu/alerts', 'https://example.edu/alerts'],
  ['See a.edu/?n=555-555-0100', 'a.edu/?n=555-555-0100', 'https://a.edu/?n=555-555-0100'],
  ['Write to tips@example.edu.', 'tips@example.edu', 'mailto:tips@example.edu'],
  ['Police: (555) 555-0100.', '(555) 555-0100', 'tel:5555550100'],
  ['Police (555.555.0100)', '555.555.0100', 'tel:5555550100'],
  ['Police: 555\u2011555\u20110100', '555\u2011555\u20110100', 'tel:5555550100'],
  ['+1 555 555 0100 ext. 12 answers', '+1 555 555 0100 ext. 12', 'tel:+15555550100,12'],
  ['Desk: +44 20 7946 0000', '+44 20 7946 0000', 'tel:+442079460000'],
  ['Tips: 1-800-555-TIPS', '1-800-555-TIPS', 'tel:18005558477'],
  ['Call 555-0100 now', '555-0100', 'tel:5550100'],
  ['If you see him, call 911.', '911', 'tel:911'],
  ['Llama al 9-1-1.', '9-1-1', 'tel:911'],
]) {
  test(`"${sentence}" links to ${url}`, () => {
    assert.deepEqual(listLinks(sentence), [{ text, url }]);
  });
}

for (const sentence of [
  'Call us. Avoid room 911.',
  'Rooms 200-2100 are closed',
  'Case 2027010812',
  'Call before 2027-01-08 10:30',
  'Stay inside.Do not leave.Run if you must',
  'ftp://files.example.edu data:text/html,a',
]) {
  test(`"${sentence}" has no link`, () => {
    assert.deepEqual(listLinks(sentence), []);
  });
}

test('the spans of a text join to that text', () => {
  expectProperty(fc.property(mixedTexts, (text) => joinSpans(splitLinkSpans(text)) === text));
});

test('every link is a web address, a mail address or a phone number', () => {
  const property = fc.property(mixedTexts, (text) =>
    listLinks(text).every(({ url }) => /^(https?|mailto|tel):/i.test(url))
  );

  expectProperty(property);
});

test('the blocks of a body keep its letters and digits in order', () => {
  const removePunctuation = (text) => text.replace(/[^\p{L}1-9]/gu, '');
  const property = fc.property(
    mixedTexts,
    (body) => removePunctuation(outlineBody(body).join()) === removePunctuation(body)
  );

  expectProperty(property);
});
