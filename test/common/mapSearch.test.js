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

const CAMPUS_INDEX = createSearchIndex([
  { type: 'building', name: 'Gym' },
  { type: 'building', name: 'Science', notes: 'Chemistry labs and the planetarium' },
  { type: 'building', name: 'Theater' },
  { type: 'aed', name: 'East gym door' },
  { type: 'emergencyPhone', name: 'Lot B' },
  { type: 'policeOffice', name: 'Annex' },
]);

for (const [query, expectedNames] of [
  ['defibrillator', ['East gym door']],
  ['AEDs', ['East gym door']],
  ['desfibriladores', ['East gym door']],
  ['Where is the nearest AED?', ['East gym door']],
  ['blue light', ['Lot B']],
  ['teléfonos de emergencia', ['Lot B']],
  ['security', ['Annex']],
  ['the gym', ['Gym', 'East gym door']],
  ['science building', ['Science']],
  ['planetarium', ['Science']],
  ['the', ['Theater', 'Science']],
]) {
  test(`"${query}" finds ${expectedNames.join(', then ')}`, () => {
    const names = searchMapPoints(CAMPUS_INDEX, query).map(({ name }) => name);

    assert.deepEqual(names, expectedNames);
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
