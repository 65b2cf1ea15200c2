import { mdiAccountRemove, mdiLinkVariant } from '@mdi/js';
import { Alert, Box, Button, Card, Stack, Typography } from '@mui/material';
import { RESPONSE_STATUS_LABELS } from '@quadlight/common/helpTimeline.js';

import { LinkDialog } from './LinkDialog.jsx';
import { sendRequest } from '../../../ui/request.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { IconAction } from '../../components/buttons/IconAction.jsx';
import { DeleteDialog } from '../../components/dialogs/DeleteDialog.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { RowList } from '../../components/lists/ListRow.jsx';
import { ElapsedTime } from '../../components/text/ElapsedTime.jsx';
import { UserText } from '../../components/text/UserText.jsx';
import { HELP_REQUESTS_PATH } from '../helpRequestText.js';

const UNOPENED_LABELS = {
  pending: 'Sending to their phone',
  accepted: 'Link sent, not opened yet',
  failed: 'Their phone did not get the link',
};

function ResponderProgress({ responder: { status, statusAt, openedAt, createdAt, pushState } }) {
  const linkLabel = openedAt ? 'Opened the link' : (UNOPENED_LABELS[pushState] ?? 'Assigned');
  return (
    <Typography variant="body2" color="textSecondary">
      {RESPONSE_STATUS_LABELS[status] ?? linkLabel} ·{' '}
      <ElapsedTime since={statusAt ?? openedAt ?? createdAt} />
    </Typography>
  );
}

function ResponderCard({ responder, path, openDialog }) {
  const { label } = responder;
  const statusMutation = useApiMutation(
    (status) => sendRequest(`${path}/status`, { method: 'PUT', body: { status } }),
    { refreshPaths: [HELP_REQUESTS_PATH], hasErrorToast: true }
  );
  const withdrawalProps = {
    path,
    refreshPaths: [HELP_REQUESTS_PATH],
    title: `Withdraw ${label}?`,
    confirmLabel: 'Withdraw',
    children:
      'Their link stops working, and the member no longer reads their status. Tell them by radio too.',
  };

  return (
    <Card component="li" sx={{ pl: 1.5, pr: 0.5, pt: 1, pb: 0.5 }}>
      <UserText variant="subtitle2" component="p">
        {label}
      </UserText>
      <ResponderProgress responder={responder} />
      <Stack
        direction="row"
        sx={{ flexWrap: 'wrap', alignItems: 'center', columnGap: 0.5, mt: 0.5 }}>
        {Object.entries(RESPONSE_STATUS_LABELS).map(([status, statusLabel]) => (
          <Button
            key={status}
            size="small"
            variant={status === responder.status ? 'contained' : 'outlined'}
            aria-label={`${statusLabel}: ${label}`}
            aria-pressed={status === responder.status}
            loading={statusMutation.isPending && statusMutation.variables === status}
            onClick={() => statusMutation.mutate(status)}
            sx={{ minHeight: 44 }}>
            {statusLabel}
          </Button>
        ))}
        <Box sx={{ ml: 'auto' }}>
          <IconAction
            icon={mdiLinkVariant}
            label="Show link"
            subject={label}
            onClick={() => openDialog(LinkDialog, { responder })}
          />
          <IconAction
            icon={mdiAccountRemove}
            label="Withdraw"
            subject={label}
            onClick={() => openDialog(DeleteDialog, withdrawalProps)}
          />
        </Box>
      </Stack>
    </Card>
  );
}

/** The officers' cards can be below the fold, so a failed push is also shown above the details. */
export function PushFailureNotice({ helpRequest: { responders = [] } }) {
  const labels = responders
    .filter(({ pushState, openedAt, status }) => pushState === 'failed' && !openedAt && !status)
    .map(({ label }) => label);
  return (
    labels.length > 0 && (
      <Alert severity="error">The link did not reach {labels.join(', ')}. Use the radio.</Alert>
    )
  );
}

export function ResponderList({ helpRequest: { id, responders = [] } }) {
  const [dialog, openDialog] = useDialog();
  return (
    <>
      {responders.length > 0 && (
        <RowList label="Officers">
          {responders.map((responder) => (
            <ResponderCard
              key={responder.id}
              responder={responder}
              path={`${HELP_REQUESTS_PATH}/${id}/responders/${responder.id}`}
              openDialog={openDialog}
            />
          ))}
        </RowList>
      )}
      {dialog}
    </>
  );
}
