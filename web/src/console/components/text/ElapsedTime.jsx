import { formatDuration } from '@quadlight/common/durationFormat.js';
import { getElapsedMs } from '@quadlight/common/time.js';

import { useClockValue } from '../../live/serverClock.js';

export function ElapsedTime({ since }) {
  const text = useClockValue((now) => formatDuration(getElapsedMs(since, now)));
  return <time dateTime={since}>{text}</time>;
}
