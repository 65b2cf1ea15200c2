import { isHelpRequestOpen } from '@quadlight/common/helpRequests.js';
import { getElapsedMs } from '@quadlight/common/time.js';

export function isMutedAt({ mutedUntil }, now) {
  return Boolean(mutedUntil) && getElapsedMs(now, mutedUntil) > 0;
}

export function canReceiveMessages(helpRequest) {
  return isHelpRequestOpen(helpRequest) && !helpRequest.isDeviceDeleted;
}
