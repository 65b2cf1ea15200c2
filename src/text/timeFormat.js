import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { intlFormat } from 'date-fns/intlFormat';

const TIME_FIELDS = { hour: 'numeric', minute: '2-digit' };
const DATE_FIELDS = { year: 'numeric', month: 'short', day: 'numeric' };

export function formatTime(time, locale) {
  return intlFormat(time, TIME_FIELDS, { locale });
}

export function formatDateTime(time, locale) {
  return intlFormat(time, { ...DATE_FIELDS, ...TIME_FIELDS }, { locale });
}

/** Returns "2 min ago". Hermes has no Intl.RelativeTimeFormat. */
export function formatAge(time, now, t) {
  const minuteCount = differenceInMinutes(now, time);
  if (minuteCount >= minutesInDay) {
    return t('time.daysAgo', { count: Math.floor(minuteCount / minutesInDay) });
  }
  if (minuteCount >= minutesInHour) {
    return t('time.hoursAgo', { hourCount: Math.floor(minuteCount / minutesInHour) });
  }
  return minuteCount >= 1 ? t('time.minutesAgo', { minuteCount }) : t('time.justNow');
}
