import { mdiClockAlert, mdiClockOutline } from '@mdi/js';

import { useCampusName } from '../../api/directory.js';
import { ListRow } from '../../components/lists/ListRow.jsx';
import { ChipRow, OwnerChip, StatusChip } from '../../components/status/StatusChip.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';
import { describeAudience, getAlertAppearance } from '../alertLabels.js';

export function ScheduledAlertRow({ scheduledAlert, actions }) {
  const { id, title, status, sendAt, authorName, acknowledgedBy, isAlarming } = scheduledAlert;
  const { formatSendTime } = useTimeFormat();
  const audienceText = describeAudience(scheduledAlert, useCampusName());
  const isMissed = status === 'missed';

  return (
    <ListRow
      to={`/alerts/scheduled/${id}`}
      icon={isMissed ? mdiClockAlert : mdiClockOutline}
      tone={isMissed ? 'error' : 'info'}
      title={isMissed ? `Not sent · ${title}` : title}
      subtitle={`${isMissed ? 'Was due' : 'Goes out'} ${formatSendTime(sendAt)} · ${audienceText} · by ${authorName}`}
      actions={actions}
      isUrgent={isAlarming}>
      <ChipRow>
        <StatusChip {...getAlertAppearance(scheduledAlert)} />
        {acknowledgedBy && <OwnerChip staffName={acknowledgedBy} />}
      </ChipRow>
    </ListRow>
  );
}
