import { useDistrict } from '../../api/directory.js';
import { getServerNow } from '../../live/serverClock.js';

// An Intl.DateTimeFormat is slow to create, and every row of a list formats a time.
const timeFormatsByZone = new Map();

function createTimeFormat(timeZone) {
  function createFormatter(options) {
    const timeFormat = new Intl.DateTimeFormat(undefined, { ...options, timeZone });
    return (time) => {
      const date = new Date(time);
      return Number.isNaN(date.getTime()) ? '' : timeFormat.format(date);
    };
  }
  const formatDate = createFormatter({ dateStyle: 'medium' });
  const formatTime = createFormatter({ timeStyle: 'short' });
  const formatDateTime = createFormatter({ dateStyle: 'medium', timeStyle: 'short' });

  return {
    formatDate,
    formatTime,
    formatDateTime,
    formatExactTime: createFormatter({ timeStyle: 'medium' }),
    /** Includes the seconds and the time zone's name. */
    formatTimestamp: createFormatter({ dateStyle: 'medium', timeStyle: 'long' }),
    /** Includes the weekday and the time zone's name, so that a wrong day or hour stands out. */
    formatSendTime: createFormatter({
      weekday: 'long',
      year: 'numeric',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
      timeZoneName: 'short',
    }),
    /** Omits the date when `time` is today. */
    formatRecentTime: (time) =>
      formatDate(time) === formatDate(getServerNow()) ? formatTime(time) : formatDateTime(time),
  };
}

/** Returns functions that format a time in the district's time zone. */
export function useTimeFormat() {
  const timeZone = useDistrict().data?.timeZone ?? undefined;
  if (!timeFormatsByZone.has(timeZone)) {
    timeFormatsByZone.set(timeZone, createTimeFormat(timeZone));
  }
  return timeFormatsByZone.get(timeZone);
}
