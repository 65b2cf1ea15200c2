import { isOfficeOpen } from '@quadlight/common/officeHours.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';

const DISTRICT = {
  timeZone: 'America/Chicago',
  officeHours: [
    { day: 1, opensAt: '08:00', closesAt: '17:00' },
    { day: 3, opensAt: '00:00', closesAt: '00:00' },
    { day: 6, opensAt: '20:00', closesAt: '04:00' },
  ],
  closedDates: ['2030-01-14', '2030-01-19'],
};

const CASES = [
  ['at opening time', '2030-01-07T08:00-06:00', true],
  ['at closing time', '2030-01-07T17:00-06:00', false],
  ['at opening time under daylight saving', '2030-07-01T08:00-05:00', true],
  ['at the end of a 24-hour span', '2030-01-09T23:59-06:00', true],
  ['after midnight in an overnight span', '2030-01-13T03:59-06:00', true],
  ['after an overnight span', '2030-01-13T04:00-06:00', false],
  ['on a closed date', '2030-01-14T12:00-06:00', false],
  ['in the night after a closed date', '2030-01-20T01:00-06:00', false],
];

for (const [description, time, expected] of CASES) {
  test(`the office is ${expected ? 'open' : 'closed'} ${description}`, () => {
    assert.equal(isOfficeOpen(DISTRICT, new Date(time)), expected);
  });
}
