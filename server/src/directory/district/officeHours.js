import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

/** Returns the spans that start on `localDate`. A closed date cancels all of them. */
function listSpans({ officeHours, closedDates }, localDate) {
  const isClosed = closedDates.includes(format(localDate, 'yyyy-MM-dd'));
  return isClosed ? [] : officeHours.filter((span) => span.day === localDate.getDay());
}

function isOvernight(span) {
  return span.closesAt <= span.opensAt;
}

export function isOfficeOpen(district, now) {
  const today = new TZDate(now, district.timeZone);
  const localTime = format(today, 'HH:mm');
  const isInSpanFromToday = listSpans(district, today).some(
    (span) => localTime >= span.opensAt && (isOvernight(span) || localTime < span.closesAt)
  );
  const isInSpanFromYesterday = listSpans(district, subDays(today, 1)).some(
    (span) => isOvernight(span) && localTime < span.closesAt
  );
  return isInSpanFromToday || isInSpanFromYesterday;
}
