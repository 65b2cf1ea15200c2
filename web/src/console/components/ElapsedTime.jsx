import { getElapsedMs } from '@quadlight/common/time.js';

import { formatDuration } from './countFormat.js';
import { useClockValue } from '../live/serverClock.js';

export function ElapsedTime({ since }) {
  const text = useClockValue((now) => formatDuration(getElapsedMs(since, now)));
  return <time dateTime={since}>{text}</time>;
}
