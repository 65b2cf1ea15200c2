import { mdiClockAlertOutline, mdiMessageText, mdiPoliceBadge, mdiVolumeOff } from '@mdi/js';
import { formatDuration } from '@quadlight/common/durationFormat.js';
import { ACKNOWLEDGEMENT_TIMEOUT_MS, isMutedAt } from '@quadlight/common/helpRequests.js';
import { formatCount } from '@quadlight/common/text.js';
import { getElapsedMs } from '@quadlight/common/time.js';

import { ChipRow, OwnerChip, StatusChip } from '../components/status/StatusChip.jsx';
import { useClockValue } from '../live/serverClock.js';

const RESPONSE_LABELS = { enRoute: 'Officer on the way', onScene: 'Officer on scene' };

export function useIsMuted(helpRequest) {
  return useClockValue((now) => isMutedAt(helpRequest, now));
}

export function HelpRequestChips({ helpRequest }) {
  const { state, acknowledgedBy, requestCount, unreadCount, isDeviceDeleted } = helpRequest;
  const { acknowledgedAt, closedAt, hasUnseenChange } = helpRequest;
  const { responderCount, responseStatus } = helpRequest;
  const isMuted = useIsMuted(helpRequest);
  const repeatVerb = helpRequest.kind === 'timer' ? 'Raised' : 'Asked';
  const delayMs = getElapsedMs(helpRequest.requestedAt, helpRequest.createdAt);

  return (
    <ChipRow>
      {acknowledgedAt && !closedAt && <OwnerChip staffName={acknowledgedBy} />}
      {responderCount > 0 && (
        <StatusChip
          tone={responseStatus ? 'success' : 'warning'}
          icon={mdiPoliceBadge}
          label={RESPONSE_LABELS[responseStatus] ?? 'Officer has not answered'}
        />
      )}
      {hasUnseenChange && (
        <StatusChip tone="warning" label={`Changed since ${acknowledgedBy} saw it`} />
      )}
      {state === 'cancelled' && <StatusChip tone="warning" label="Cancelled on the phone" />}
      {state === 'resolved' && <StatusChip tone="success" label="Resolved" />}
      {unreadCount > 0 && (
        <StatusChip
          tone="warning"
          icon={mdiMessageText}
          label={formatCount(unreadCount, 'new message')}
        />
      )}
      {requestCount > 1 && (
        <StatusChip tone="warning" label={`${repeatVerb} ${requestCount} times`} />
      )}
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
