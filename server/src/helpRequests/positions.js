import { toServerTime } from '@quadlight/common/tracking.js';

/** Returns the position fields of `point`, unless it has none or is older than the stored one. */
export function getPositionChanges(helpRequest, point, { sentAt, now }) {
  if (!Number.isFinite(point?.lat)) {
    return {};
  }
  const { lat, lng, accuracyM, recordedAt } = point;
  const positionAt = recordedAt ? toServerTime(recordedAt, { sentAt, now }) : now;
  const isOutdated = helpRequest.positionAt !== null && positionAt < helpRequest.positionAt;
  return isOutdated ? {} : { lat, lng, accuracyM, positionAt };
}
