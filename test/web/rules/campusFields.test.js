import { campusIdSchema } from '@quadlight/common/schemas/fields.js';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createCampusId } from '../../../web/src/console/admin/campuses/campusId.js';
import { mailingListsSchema } from '../../../web/src/console/admin/campuses/mailingLists.js';
import { expectProperty } from '../../support/assertions.js';

const EQUIVALENT_LISTS = [
  'staff@college.example\nstudents@college.example\n',
  'staff@college.example, students@college.example',
  'Staff@College.example; students@college.example; staff@college.example',
  'All Staff <staff@college.example>; "Students, All" <students@college.example>',
  'staff@college.example All Students <students@college.example>',
];

test('any campus name gives a valid id that is not taken', () => {
  const property = fc.property(fc.string({ unit: 'grapheme', maxLength: 100 }), (name) => {
    const takenId = createCampusId(name, []);
    assert.notEqual(campusIdSchema.parse(createCampusId(name, [takenId])), takenId);
  });
  expectProperty(property);
});

test('a campus id keeps accented letters as plain ones', () => {
  assert.equal(createCampusId('Cañada College', []), 'canada-college');
});

for (const text of EQUIVALENT_LISTS) {
  test(`mailing lists are read from ${JSON.stringify(text)}`, () => {
    assert.deepEqual(mailingListsSchema.parse(text), [
      'staff@college.example',
      'students@college.example',
    ]);
  });
}
