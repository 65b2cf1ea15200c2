// The value of a `datetime-local` input is a wall-clock time, such as "2030-01-31T09:05".
import { TZDate } from '@date-fns/tz';

export function formatTimeInput(time, timeZone) {
  return new TZDate(time, timeZone).toISOString().slice(0, 'YYYY-MM-DDTHH:MM'.length);
}

/** Returns the ISO 8601 time at which the clocks of `timeZone` show `text`. */
export function parseTimeInput(text, timeZone) {
  const [year, month, day, hour, minute] = text.split(/[-T:]/).map(Number);
  return new Date(new TZDate(year, month - 1, day, hour, minute, timeZone)).toISOString();
}
