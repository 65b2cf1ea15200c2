import { formatCount } from '@quadlight/common/text.js';
import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS } from '@quadlight/common/time.js';
import { useWatch } from 'react-hook-form';

import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';
import { getServerNow } from '../../live/serverClock.js';

function listDurationOptions(counts, unit, unitMs) {
  return counts.map((count) => ({
    value: count * unitMs,
    label: `For ${formatCount(count, unit)}`,
  }));
}

const DURATION_OPTIONS = [
  ...listDurationOptions([1, 2, 4, 8, 12, 24], 'hour', HOUR_MS),
  ...listDurationOptions([2, 3, 7], 'day', DAY_MS),
];

/** `expiry` is the value of ExpiryField: the milliseconds after `startTime`, or an ISO 8601 time. */
export function getExpiryTime(expiry, startTime = getServerNow()) {
  return typeof expiry === 'number' ? addDuration(startTime, expiry).toISOString() : expiry;
}

/** Offers durations, and also `expiresAt` when given. */
export function ExpiryField({ expiresAt }) {
  const { formatRecentTime } = useTimeFormat();
  const describeExpiry = (value) =>
    typeof value === 'string'
      ? `Until ${formatRecentTime(value)}`
      : `For ${formatCount(Math.round(value / MINUTE_MS), 'minute')}`;
  // The `expiry` of a restored draft or a scheduled alert can be any value, and also needs an option.
  const otherOptions = [...new Set([expiresAt, useWatch({ name: 'expiry' })])]
    .filter((value) => value && !DURATION_OPTIONS.some((option) => option.value === value))
    .map((value) => ({ value, label: describeExpiry(value) }));
  return (
    <FormTextField
      name="expiry"
      label="Stays active"
      options={[...otherOptions, ...DURATION_OPTIONS]}
    />
  );
}
