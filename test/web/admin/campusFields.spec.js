import { expect, test } from '@playwright/test';
import { campusIdSchema } from '@quadlight/common/schemas/fields.js';
import * as fc from 'fast-check';

import { createCampusId } from '../../../web/src/console/admin/campuses/campusId.js';
import { mailingListsSchema } from '../../../web/src/console/admin/campuses/mailingLists.js';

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
    expect(campusIdSchema.parse(createCampusId(name, [takenId]))).not.toBe(takenId);
  });
  fc.assert(property, { seed: 7 });
});

test('a campus id keeps accented letters as plain ones', () => {
  expect(createCampusId('Cañada College', [])).toBe('canada-college');
});

for (const text of EQUIVALENT_LISTS) {
  test(`mailing lists are read from ${JSON.stringify(text)}`, () => {
    expect(mailingListsSchema.parse(text)).toEqual([
      'staff@college.example',
      'students@college.example',
    ]);
  });
}
