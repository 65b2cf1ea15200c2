import { hasLocatedInfo } from './infoCampuses.js';

// The Emergency Alert System sends its tests with the status Actual.
const TEST_EVENT_CODES = ['RWT', 'RMT', 'NPT', 'NAT', 'NST', 'DMO'];
const TEST_EVENT_PATTERN =
  /^(test( message)?|practice\/demo warning)$|\b(weekly|monthly|periodic|nationwide) test\b/i;

function isTestInfo({ event, eventCodes }) {
  const isTestCode = ({ valueName, value }) =>
    valueName.toUpperCase() === 'SAME' && TEST_EVENT_CODES.includes(value.toUpperCase());
  return TEST_EVENT_PATTERN.test(event) || eventCodes.some(isTestCode);
}

export function isExpired({ expiresAt }, now) {
  return expiresAt !== null && expiresAt <= now;
}

export function isInfoInEffect(info, now) {
  return info.campusIds.length > 0 && !isExpired(info, now);
}

/**
 * Returns the reason to ignore a message by its header, or null. It is checked before the
 * references, so that a test cannot cancel a real alert.
 */
export function findHeaderIgnoreReason({ status, scope, msgType, infos }) {
  if (status !== 'Actual' || (infos.length > 0 && isTestInfo(infos[0]))) {
    return 'test';
  }
  if (scope !== 'Public') {
    return 'not_public';
  }
  return msgType === 'Ack' || msgType === 'Error' ? 'not_an_alert' : null;
}

/** Returns the reason to ignore a message whose thread has had no draft, or null. */
export function findNewMessageIgnoreReason({ msgType, infos }, now) {
  if (msgType === 'Cancel') {
    return 'unknown_reference';
  }
  if (infos.length === 0) {
    return 'not_an_alert';
  }
  if (infos.some((info) => isInfoInEffect(info, now))) {
    return null;
  }
  const isMatched = infos.some((info) => info.campusIds.length > 0);
  if (isMatched || infos.every((info) => isExpired(info, now))) {
    return 'expired';
  }
  return hasLocatedInfo(infos) ? 'out_of_area' : 'no_area';
}
