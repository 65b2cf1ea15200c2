import { createTextSchema } from '@quadlight/common/schemas/fields.js';
import { countCharacters, truncateText } from '@quadlight/common/text.js';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expectProperty } from '../support/assertions.js';

test('a length counts code points after trimming', () => {
  assert.equal(countCharacters('  é😀 '), 2);
});

test('truncated text fits and never splits a surrogate pair', () => {
  const property = fc.property(
    fc.string({ unit: 'binary' }),
    fc.integer({ min: 1, max: 8 }),
    (text, maxLength) => {
      const result = truncateText(text, maxLength);
      return result.isWellFormed() && countCharacters(result) <= maxLength;
    }
  );

  expectProperty(property);
});

test('a text schema accepts its maximum length in emoji', () => {
  assert.equal(createTextSchema(1, 2).parse('😀😀'), '😀😀');
});

for (const [name, text] of Object.entries({ NUL: 'a\0', 'a lone surrogate': 'a\ud83d' })) {
  test(`a text schema refuses ${name}`, () => {
    assert.equal(createTextSchema(1, 10).safeParse(text).success, false);
  });
}
