import {
  createDialUrl,
  findPhoneNumberProblem,
  isSamePhoneNumber,
  parsePhoneNumber,
} from '@quadlight/common/phoneNumbers.js';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expectProperty } from '../support/assertions.js';

const DIAL_URLS_BY_TEXT = {
  '(555) 555-0111': 'tel:5555550111',
  '555.555.0111': 'tel:5555550111',
  '\u202a+1 555\u2011555\u20110111\u202c': 'tel:+15555550111',
  '+44 (0)20 7946 0111': 'tel:+442079460111',
  '9-1-1': 'tel:911',
  '555-0111 ext. 42': 'tel:5550111,42',
  '555-0111 X42': 'tel:5550111,42',
  '(555) 555-SAFE': 'tel:5555557233',
  '555-555-HELP (4357)': 'tel:5555554357',
  '1-555-555-4357 (HELP)': 'tel:15555554357',
  '(555) 555-0111, option 2': 'tel:5555550111,2',
  '555/555-0111': 'tel:5555550111',
  '020 7946 0111': 'tel:02079460111',
  '#77': 'tel:%2377',
  '*55': 'tel:*55',
  988: 'tel:988',
};

for (const [text, expected] of Object.entries(DIAL_URLS_BY_TEXT)) {
  test(`"${text}" dials ${expected}`, () => {
    assert.deepEqual([createDialUrl(text), findPhoneNumberProblem(text)], [expected, null]);
  });
}

for (const [text, problem, url] of [
  ['9-911', 'outsideLinePrefix', 'tel:911'],
  ['9911', 'outsideLinePrefix', 'tel:911'],
  ['8-9-1-1', 'outsideLinePrefix', 'tel:911'],
  ['9-555-0111', 'outsideLinePrefix', 'tel:5550111'],
  ['9 1 (555) 555-0111', 'outsideLinePrefix', 'tel:15555550111'],
  ['555-555-0111/12', 'extraDigits', 'tel:5555550111'],
  ['555-0111/0112', 'extraDigits', 'tel:5550111'],
  ['555-0111 (24/7)', 'extraDigits', 'tel:5550111'],
]) {
  test(`"${text}" has the problem ${problem}, and dials ${url} where it is stored`, () => {
    assert.deepEqual([findPhoneNumberProblem(text), createDialUrl(text)], [problem, url]);
  });
}

for (const text of [
  '(555) 555-011',
  '(555) 555-01111',
  '(555) 555-0',
  '555-011',
  '1-800-555-011',
  '+1 555 555 011',
  '5-0111',
  '911/112',
  '555-0111 24/7',
]) {
  test(`"${text}" has the wrong number of digits`, () => {
    assert.equal(findPhoneNumberProblem(text), 'digitCount');
  });
}

test('a ten-digit number with any one digit left out has a problem', () => {
  const text = '(555) 555-0111';

  for (const { index } of text.matchAll(/\d/g)) {
    assert.equal(
      findPhoneNumberProblem(text.slice(0, index) + text.slice(index + 1)),
      'digitCount'
    );
  }
});

for (const text of [
  '',
  'call us',
  '12',
  '555-0111 / 555-0112',
  '555-0111 or 911',
  '911 FIRE',
  '555-HELP (4358)',
]) {
  test(`"${text}" is not one dialable number`, () => {
    assert.equal(parsePhoneNumber(text), null);
  });
}

test('any accepted text dials only digits', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0155 +-().,#*xEXT;/') });

  expectProperty(
    fc.property(
      texts,
      (text) => !parsePhoneNumber(text) || /^tel:(\+|\*|%23)?\d+(,\d+)?$/.test(createDialUrl(text))
    ),
    5000
  );
});

for (const [first, second, expected] of [
  ['(916) 555-0142', '+1 916 555 0142', true],
  ['916.555.0142', '1-916-555-0142', true],
  ['+19165550142', '1 916 555 0142', true],
  ['+44 20 7946 0111', '020 7946 0111', true],
  ['+52 916 555 0142', '+1 916 555 0142', false],
  ['555-0142', '916-555-0142', false],
]) {
  test(`"${first}" and "${second}" are ${expected ? 'one number' : 'two numbers'}`, () => {
    assert.equal(isSamePhoneNumber(first, second), expected);
  });
}
