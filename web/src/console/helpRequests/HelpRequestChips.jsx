import { mdiClockAlertOutline, mdiMessageText, mdiVolumeOff } from '@mdi/js';
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '@quadlight/common/helpRequests.js';
import { getElapsedMs } from '@quadlight/common/time.js';

import { isMutedAt } from './helpRequestRules.js';
import { formatDuration } from '../../ui/durationFormat.js';
import { ChipRow, OwnerChip, StatusChip } from '../components/status/StatusChip.jsx';
import { formatCount } from '../components/text/countFormat.js';
import { useClockValue } from '../live/serverClock.js';

export function useIsMuted(helpRequest) {
  return useClockValue((now) => isMutedAt(helpRequest, now));
}

export function HelpRequestChips({ helpRequest }) {
  const { state, acknowledgedBy, requestCount, unreadCount, isDeviceDeleted } = helpRequest;
  const isMuted = useIsMuted(helpRequest);
  const delayMs = getElapsedMs(helpRequest.requestedAt, helpRequest.createdAt);

  return (
    <ChipRow>
      {state === 'acknowledged' && <OwnerChip staffName={acknowledgedBy} />}
      {state === 'cancelled' && <StatusChip tone="warning" label="Cancelled on the phone" />}
      {state === 'resolved' && <StatusChip tone="success" label="Resolved" />}
      {unreadCount > 0 && (
        <StatusChip
          tone="warning"
          icon={mdiMessageText}
          label={formatCount(unreadCount, 'new message')}
        />
      )}
      {requestCount > 1 && <StatusChip tone="warning" label={`Asked ${requestCount} times`} />}
      {delayMs >= ACKNOWLEDGEMENT_TIMEOUT_MS && (
        <StatusChip
          tone="warning"
          icon={mdiClockAlertOutline}
          label={`Arrived ${formatDuration(delayMs)} late`}
        />
      )}
      {isMuted && <StatusChip icon={mdiVolumeOff} label="Alarm muted" />}
      {isDeviceDeleted && <StatusChip tone="warning" label="App data deleted" />}
    </ChipRow>
  );
}
