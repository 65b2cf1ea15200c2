// The district's dates ("2030-01-31") and times ("06:00") are wall-clock values. They are handled
// as UTC here, so that the phone's own time zone cannot shift them.
import { getWallClock, isOvernightSpan, listOfficeSpans } from '@quadlight/common/officeHours.js';
import { addDuration, DAY_MS } from '@quadlight/common/time.js';
import { daysInWeek } from 'date-fns/constants';
import { intlFormat } from 'date-fns/intlFormat';

/** Returns `{date, spans}` for the district's current day and the six that follow. */
export function listOfficeDays(district, now) {
  const today = new Date(getWallClock(now, district.timeZone).date);
  return Array.from({ length: daysInWeek }, (_, dayIndex) => {
    const date = addDuration(today, dayIndex * DAY_MS);
    const [isoDate] = date.toISOString().split('T');
    const spans = listOfficeSpans(district, isoDate).sort((first, second) =>
      first.opensAt.localeCompare(second.opensAt)
    );
    return { date, spans };
  });
}

export function formatWeekday(date, locale) {
  return intlFormat(date, { weekday: 'long', timeZone: 'UTC' }, { locale });
}

function formatWallClockTime(time, locale) {
  const fields = { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' };
  return intlFormat(new Date(`2000-01-01T${time}:00Z`), fields, { locale });
}

function formatSpan({ opensAt, closesAt }, locale, t) {
  if (opensAt === '00:00' && closesAt === '00:00') {
    return t('chat.hours.allDay');
  }
  const isOvernight = isOvernightSpan({ opensAt, closesAt }) && closesAt !== '00:00';
  return t(isOvernight ? 'chat.hours.overnightSpan' : 'chat.hours.span', {
    opensAt: formatWallClockTime(opensAt, locale),
    closesAt: formatWallClockTime(closesAt, locale),
  });
}

/** Returns "8:00 AM – 12:00 PM, 1:00 PM – 5:00 PM", or "Closed". */
export function formatSpans(spans, locale, t) {
  return spans.map((span) => formatSpan(span, locale, t)).join(', ') || t('chat.hours.closed');
}

/** Returns "2:30 PM PST". */
export function formatDistrictTime(now, timeZone, locale) {
  const fields = { hour: 'numeric', minute: '2-digit', timeZone, timeZoneName: 'short' };
  return intlFormat(now, fields, { locale });
}

/** Returns "PST". */
export function formatTimeZone(now, timeZone, locale) {
  const format = new Intl.DateTimeFormat(locale, { timeZone, timeZoneName: 'short' });
  return format.formatToParts(now).find((part) => part.type === 'timeZoneName')?.value ?? timeZone;
}
