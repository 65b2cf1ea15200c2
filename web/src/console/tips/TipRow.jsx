import { formatDuration } from '@quadlight/common/durationFormat.js';
import { getElapsedMs } from '@quadlight/common/time.js';
import { ANONYMOUS_TIP_PERIOD_MS } from '@quadlight/common/tips.js';

import { TIP_CATEGORIES } from './tipLabels.js';
import { ListRow } from '../components/lists/ListRow.jsx';
import { ElapsedTime } from '../components/text/ElapsedTime.jsx';
import { UserText } from '../components/text/UserText.jsx';
import { useClockValue } from '../live/serverClock.js';

/** `since` is the start of the period in which an anonymous tip arrived. */
function ApproximateAge({ since }) {
  const periodCount = useClockValue((now) =>
    Math.floor(getElapsedMs(since, now) / ANONYMOUS_TIP_PERIOD_MS)
  );
  return periodCount > 0
    ? `about ${formatDuration(periodCount * ANONYMOUS_TIP_PERIOD_MS)}`
    : `under ${formatDuration(ANONYMOUS_TIP_PERIOD_MS)}`;
}

export function TipRow({ tip, titlePrefix = '', isSelected, children }) {
  const { label, icon } = TIP_CATEGORIES[tip.category];
  const Age = tip.anonymous ? ApproximateAge : ElapsedTime;
  return (
    <ListRow
      to={`/tips/${tip.id}`}
      icon={icon}
      title={`${titlePrefix}${label}`}
      trailing={<Age since={tip.createdAt} />}
      subtitle={tip.isAlarming && 'Has an alarm word'}
      isUrgent={tip.isAlarming}
      isSelected={isSelected}>
      <UserText variant="body2" color="textSecondary" maxLineCount={2}>
        {tip.description}
      </UserText>
      {children}
    </ListRow>
  );
}
