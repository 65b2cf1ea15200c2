import { createI18n } from '../../../src/text/createI18n.js';
import { formatSpans, listOfficeDays } from '../../../src/text/officeHoursFormat.js';

const { t } = createI18n('en');
const MONDAY_SPAN = { day: 1, opensAt: '08:00', closesAt: '17:00' };
const DISTRICT = { timeZone: 'America/Los_Angeles', officeHours: [MONDAY_SPAN], closedDates: [] };
// This is Monday, January 7, 19:00 in the district's time zone.
const TUESDAY_UTC = new Date('2030-01-08T03:00:00Z');

test("today is the district's day, not the phone's", () => {
  const [today] = listOfficeDays(DISTRICT, TUESDAY_UTC);

  expect(today.spans).toEqual([MONDAY_SPAN]);
});

test('a closed date has no hours', () => {
  const [today] = listOfficeDays({ ...DISTRICT, closedDates: ['2030-01-07'] }, TUESDAY_UTC);

  expect(formatSpans(today.spans, 'en-US', t)).toBe('Closed');
});

test('an overnight span says that it ends the next day', () => {
  const spans = [{ day: 5, opensAt: '18:00', closesAt: '02:30' }];

  expect(formatSpans(spans, 'en-US', t)).toMatch(/^6:00\sPM – 2:30\sAM \(next day\)$/);
});
