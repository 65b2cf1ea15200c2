import { mdiInboxArrowDown } from '@mdi/js';

import { useCampusName } from '../../api/directory.js';
import { ListRow } from '../../components/lists/ListRow.jsx';
import { ChipRow, OwnerChip, StatusChip } from '../../components/status/StatusChip.jsx';
import { ElapsedTime } from '../../components/text/ElapsedTime.jsx';
import { SEVERITIES } from '../alertLabels.js';

export const DRAFT_TITLES = {
  alert: 'Incoming alert',
  update: 'Incoming update',
  allClear: 'Incoming all clear',
  cancel: 'Incoming cancellation',
};

export function CapDraftChips({ draft: { severity, acknowledgedBy } }) {
  return (
    <ChipRow>
      <StatusChip {...SEVERITIES[severity]} />
      <StatusChip label="Not sent" />
      {acknowledgedBy && <OwnerChip staffName={acknowledgedBy} />}
    </ChipRow>
  );
}

export function CapDraftRow({ draft }) {
  const campusText = draft.campusIds.map(useCampusName()).join(', ') || 'No campus';
  return (
    <ListRow
      to={`/alerts/drafts/${draft.id}`}
      icon={mdiInboxArrowDown}
      tone={SEVERITIES[draft.severity].tone}
      title={`${DRAFT_TITLES[draft.kind]} · ${draft.title}`}
      subtitle={`From ${draft.integrationName} · ${campusText}`}
      trailing={<ElapsedTime since={draft.receivedAt} />}
      isUrgent={draft.isAlarming}>
      <CapDraftChips draft={draft} />
    </ListRow>
  );
}
