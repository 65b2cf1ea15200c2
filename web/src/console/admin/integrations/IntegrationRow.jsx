import { mdiKey } from '@mdi/js';
import { Button } from '@mui/material';

import { useCampusName } from '../../api/directory.js';
import { DeleteDialog } from '../../components/dialogs/DeleteDialog.jsx';
import { ListRow } from '../../components/lists/ListRow.jsx';
import { StatusChip } from '../../components/status/StatusChip.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';

function RevokeDialog({ integration: { id, name }, onClose }) {
  return (
    <DeleteDialog
      title={`Revoke the key of ${name}?`}
      confirmLabel="Revoke"
      path={`/staff/integrations/${id}`}
      refreshPaths={['/staff/integrations']}
      successMessage="Key revoked"
      onClose={onClose}>
      Its messages stop reaching dispatch at once. This cannot be undone.
    </DeleteDialog>
  );
}

export function IntegrationRow({ integration, openDialog }) {
  const { name, defaultCampusIds, createdAt, revokedAt } = integration;
  const { formatDate } = useTimeFormat();
  const campusText = defaultCampusIds.map(useCampusName()).join(', ') || 'none';

  const revokeButton = (
    <Button
      color="error"
      aria-label={`Revoke: ${name}`}
      onClick={() => openDialog(RevokeDialog, { integration })}>
      Revoke
    </Button>
  );
  return (
    <ListRow
      icon={mdiKey}
      tone={revokedAt ? 'neutral' : 'primary'}
      title={name}
      subtitle={`Created ${formatDate(createdAt)} · Default campuses: ${campusText}`}
      actions={!revokedAt && revokeButton}>
      {revokedAt && <StatusChip label={`Revoked ${formatDate(revokedAt)}`} />}
    </ListRow>
  );
}
