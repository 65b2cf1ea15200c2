import { formatCount } from '@quadlight/common/text.js';
import { addDuration, DAY_MS, HOUR_MS } from '@quadlight/common/time.js';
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

/** `expiry` is the value of ExpiryField: a duration in milliseconds or an ISO 8601 time. */
export function getExpiryTime(expiry) {
  return typeof expiry === 'number' ? addDuration(getServerNow(), expiry).toISOString() : expiry;
}

/** Offers durations, and also `expiresAt` when given. */
export function ExpiryField({ expiresAt }) {
  const { formatRecentTime } = useTimeFormat();
  // The `expiry` of a restored draft may differ from `expiresAt`, and also needs an option.
  const times = new Set([expiresAt, useWatch({ name: 'expiry' })]);
  const timeOptions = [...times]
    .filter((value) => typeof value === 'string')
    .map((value) => ({ value, label: `Until ${formatRecentTime(value)}` }));
  return (
    <FormTextField
      name="expiry"
      label="Stays active"
      options={[...timeOptions, ...DURATION_OPTIONS]}
    />
  );
}
