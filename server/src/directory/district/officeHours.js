import { TZDate } from '@date-fns/tz';
import { isOvernightSpan, listOfficeSpans } from '@quadlight/common/officeHours.js';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

function listSpans(district, localDate) {
  return listOfficeSpans(district, format(localDate, 'yyyy-MM-dd'));
}

export function isOfficeOpen(district, now) {
  const today = new TZDate(now, district.timeZone);
  const localTime = format(today, 'HH:mm');
  const isInSpanFromToday = listSpans(district, today).some(
    (span) => localTime >= span.opensAt && (isOvernightSpan(span) || localTime < span.closesAt)
  );
  const isInSpanFromYesterday = listSpans(district, subDays(today, 1)).some(
    (span) => isOvernightSpan(span) && localTime < span.closesAt
  );
  return isInSpanFromToday || isInSpanFromYesterday;
}
