import { ALERT_SEVERITIES } from '@quadlight/common/enums.js';
import { getElapsedMs, HOUR_MS } from '@quadlight/common/time.js';

const CAP_SEVERITIES = { emergency: 'Extreme', warning: 'Moderate', info: 'Minor' };

export function toCapSeverity(alertSeverity) {
  return CAP_SEVERITIES[alertSeverity];
}

function isFutureHazard({ urgency, onsetAt }, now) {
  const hasLateOnset = onsetAt !== null && getElapsedMs(now, onsetAt) > HOUR_MS;
  return urgency === 'Future' || (hasLateOnset && urgency !== 'Immediate');
}

/** A severe hazard that needs no action yet, such as that of a watch, is not an emergency. */
export function toAlertSeverity(info, now) {
  if (/^(Extreme|Severe)$/i.test(info.severity) && !isFutureHazard(info, now)) {
    return 'emergency';
  }
  return /^Minor$/i.test(info.severity) ? 'info' : 'warning';
}

/** Orders alert severities from `info` to `emergency`. */
export function compareSeverities(first, second) {
  return ALERT_SEVERITIES.indexOf(first) - ALERT_SEVERITIES.indexOf(second);
}
