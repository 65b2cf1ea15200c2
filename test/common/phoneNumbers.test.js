import { createDialUrl, parsePhoneNumber } from '@quadlight/common/phoneNumbers.js';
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
};

for (const [text, expected] of Object.entries(DIAL_URLS_BY_TEXT)) {
  test(`"${text}" dials ${expected}`, () => {
    assert.equal(createDialUrl(text), expected);
  });
}

for (const text of ['', 'call us', '12', '555-0111 / 555-0112', '555-0111 or 911', '911 FIRE']) {
  test(`"${text}" is not one dialable number`, () => {
    assert.equal(parsePhoneNumber(text), null);
  });
}

test('any accepted text dials only digits', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0155 +-().,#*xEXT;/') });

  expectProperty(
    fc.property(
      texts,
      (text) => !parsePhoneNumber(text) || /^tel:\+?\d+(,\d+)?$/.test(createDialUrl(text))
    ),
    5000
  );
});
