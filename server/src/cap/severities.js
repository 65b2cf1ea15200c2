import { ALERT_SEVERITIES } from '@quadlight/common/enums.js';

const CAP_SEVERITIES = { emergency: 'Extreme', warning: 'Moderate', info: 'Minor' };

export function toCapSeverity(alertSeverity) {
  return CAP_SEVERITIES[alertSeverity];
}

export function toAlertSeverity(capSeverity) {
  if (/^(Extreme|Severe)$/i.test(capSeverity)) {
    return 'emergency';
  }
  return /^Minor$/i.test(capSeverity) ? 'info' : 'warning';
}

/** Orders alert severities from `info` to `emergency`. */
export function compareSeverities(first, second) {
  return ALERT_SEVERITIES.indexOf(first) - ALERT_SEVERITIES.indexOf(second);
}
