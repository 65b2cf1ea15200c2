// A span is `{day, opensAt, closesAt}`: a weekday (0 is Sunday) and two "HH:MM" wall-clock times.
import { addDuration, DAY_MS } from './time.js';

// Creating a format takes far longer than using one.
const formatsByTimeZone = new Map();

/** Returns the spans that start on `date` ("2030-01-31"). A closed date has none. */
export function listOfficeSpans({ officeHours, closedDates }, date) {
  const day = new Date(date).getUTCDay();
  return closedDates.includes(date) ? [] : officeHours.filter((span) => span.day === day);
}

/** Tells whether the span closes on the next day. Equal times make a span of 24 hours. */
export function isOvernightSpan({ opensAt, closesAt }) {
  return closesAt <= opensAt;
}

function createWallClockFormat(timeZone) {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
}

/** Returns the wall-clock `{date, time}` in `timeZone`, such as "2030-01-31" and "06:00". */
export function getWallClock(now, timeZone) {
  if (!formatsByTimeZone.has(timeZone)) {
    formatsByTimeZone.set(timeZone, createWallClockFormat(timeZone));
  }
  const format = formatsByTimeZone.get(timeZone);
  const [month, day, year, hour, minute] = format.format(now).match(/\d+/g);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function isOfficeOpen(district, now) {
  const { date, time } = getWallClock(now, district.timeZone);
  const [previousDate] = addDuration(new Date(date), -DAY_MS).toISOString().split('T');
  const isInSpanFromToday = listOfficeSpans(district, date).some(
    (span) => time >= span.opensAt && (isOvernightSpan(span) || time < span.closesAt)
  );
  const isInSpanFromYesterday = listOfficeSpans(district, previousDate).some(
    (span) => isOvernightSpan(span) && time < span.closesAt
  );
  return isInSpanFromToday || isInSpanFromYesterday;
}

/** Returns `district` with the escort hours of `campus`, which share its zone and closed dates. */
export function getEscortSchedule(district, campus) {
  return { ...district, officeHours: campus.escortHours };
}
