import { mdiDeleteOutline, mdiForum, mdiMessageAlert, mdiMessageFlash, mdiWalk } from '@mdi/js';
import { addDuration } from '@quadlight/common/time.js';
import { ANONYMOUS_TIP_PERIOD_MS } from '@quadlight/common/tips.js';

export const RECORDS_PATH = '/staff/records';

/** `pagePath` is the page on which staff work on a record of the type. */
export const RECORD_STYLES = {
  helpRequest: {
    icon: mdiMessageFlash,
    tone: 'primary',
    timeLabel: 'Received',
    pagePath: '/help-requests',
  },
  tip: { icon: mdiMessageAlert, tone: 'warning', timeLabel: 'Arrived', pagePath: '/tips' },
  deletedTip: { icon: mdiDeleteOutline, tone: 'neutral', timeLabel: 'Deleted on' },
  chat: { icon: mdiForum, tone: 'info', timeLabel: 'Last message', pagePath: '/chats' },
  walk: { icon: mdiWalk, tone: 'success', timeLabel: 'Flag closed', pagePath: '/walks' },
};

/** A deleted tip has only a date, and an anonymous tip only a period. */
export function formatRecordTime({ type, occurredAt, isTimeRounded }, timeFormat) {
  const { formatDate, formatDateTime, formatTime } = timeFormat;
  if (isTimeRounded) {
    const endTime = addDuration(occurredAt, ANONYMOUS_TIP_PERIOD_MS);
    return `${formatDateTime(occurredAt)} to ${formatTime(endTime)}`;
  }
  return type === 'deletedTip' ? formatDate(occurredAt) : formatDateTime(occurredAt);
}
