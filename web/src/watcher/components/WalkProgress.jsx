import { formatDistance } from '@quadlight/common/distanceFormat.js';
import { getDistanceM, getWalkingDurationMs } from '@quadlight/common/geometry.js';
import { MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';

import { formatDuration } from '../../ui/durationFormat.js';
import { useLanguage } from '../../ui/page/LanguageProvider.jsx';

const JUST_NOW_MS = 5 * SECOND_MS;

function Statistic({ label, value }) {
  return (
    <div>
      <dt className="caption">{label}</dt>
      <dd>{value}</dd>
    </div>
  );
}

export function WalkProgress({ position, destination, ageMs }) {
  const { text } = useLanguage();
  const distanceM = getDistanceM(position, destination);
  const minuteCount = Math.max(1, Math.ceil(getWalkingDurationMs(distanceM) / MINUTE_MS));
  const ageText = ageMs < JUST_NOW_MS ? text.walk.justNow : text.walk.age(formatDuration(ageMs));
  return (
    <dl className="walk-progress">
      <Statistic label={text.walk.distance} value={formatDistance(distanceM, navigator.language)} />
      <Statistic label={text.walk.duration} value={formatDuration(minuteCount * MINUTE_MS)} />
      <Statistic label={text.walk.lastUpdate} value={ageText} />
    </dl>
  );
}
