// A span is `{day, opensAt, closesAt}`: a weekday (0 is Sunday) and two "HH:MM" wall-clock times.

/** Returns the spans that start on `date` ("2030-01-31"). A closed date has none. */
export function listOfficeSpans({ officeHours, closedDates }, date) {
  const day = new Date(date).getUTCDay();
  return closedDates.includes(date) ? [] : officeHours.filter((span) => span.day === day);
}

/** Tells whether the span closes on the next day. Equal times make a span of 24 hours. */
export function isOvernightSpan({ opensAt, closesAt }) {
  return closesAt <= opensAt;
}
