import { createSearchIndex, searchMapPoints } from '@quadlight/common/mapSearch.js';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expectProperty } from '../support/assertions.js';

const NAMES = [
  'Stewart Hall',
  'Performing Arts Center',
  'Art Studios',
  'César Chávez Library',
  "St. Mary's Annex",
  'Math/Science (B-2)',
];

function searchNames(query, names = NAMES) {
  const searchIndex = createSearchIndex(names.map((name) => ({ name })));
  return searchMapPoints(searchIndex, query).map((mapPoint) => mapPoint.name);
}

for (const [query, expectedName] of [
  ['CESAR chavez', 'César Chávez Library'],
  ['stéwart', 'Stewart Hall'],
  ['  library   cesar ', 'César Chávez Library'],
  ['st marys', "St. Mary's Annex"],
  ['Mary’s', "St. Mary's Annex"],
  ['math science', 'Math/Science (B-2)'],
  ['(b-2', 'Math/Science (B-2)'],
]) {
  test(`"${query}" finds ${expectedName}`, () => {
    assert.deepEqual(searchNames(query), [expectedName]);
  });
}

test('a name prefix ranks above a word prefix, and that above a match inside a word', () => {
  assert.deepEqual(searchNames('art'), ['Art Studios', 'Performing Arts Center', 'Stewart Hall']);
});

test('an empty query lists every point by name', () => {
  assert.deepEqual(searchNames('', ['Gym', 'Área Verde', 'bookstore']), [
    'Área Verde',
    'bookstore',
    'Gym',
  ]);
});

test('any prefix of a name finds it exactly once', () => {
  const property = fc.property(
    fc.string({ unit: 'grapheme-composite' }),
    fc.nat(12),
    (name, length) => {
      const query = Array.from(name).slice(0, length).join('');
      assert.deepEqual(searchNames(query, [name]), [name]);
    }
  );

  expectProperty(property, 500);
});
