import { isHelpRequestOpen } from '@quadlight/common/helpRequests.js';

export function canReceiveMessages(helpRequest) {
  return isHelpRequestOpen(helpRequest) && !helpRequest.isDeviceDeleted;
}
