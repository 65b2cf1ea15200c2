import { mdiClipboardTextClock, mdiVolumeOff } from '@mdi/js';
import { Button, Stack } from '@mui/material';
import { isHelpRequestOpen } from '@quadlight/common/helpRequests.js';
import { Link } from 'react-router';

import { useIsMuted } from './HelpRequestChips.jsx';
import { HelpRequestDetails } from './HelpRequestDetails.jsx';
import { HELP_REQUESTS_PATH } from './helpRequestText.js';
import { sendRequest } from '../../ui/request.js';
import { useApiMutation } from '../api/useApiMutation.js';
import { useRecordAction } from '../api/useRecordAction.js';
import { ConfirmDialog } from '../components/dialogs/ConfirmDialog.jsx';
import { NoteDialog } from '../components/dialogs/NoteDialog.jsx';
import { useDialog } from '../components/dialogs/useDialog.jsx';
import { Icon } from '../components/icons/Icon.jsx';
import { SheetActions, SheetContent } from '../components/layout/Sheet.jsx';

const ACKNOWLEDGE_LABELS = {
  open: 'Acknowledge',
  acknowledged: 'Acknowledged',
  cancelled: 'Acknowledge the cancellation',
};

function ResolveDialog({ id, onClose }) {
  return (
    <NoteDialog
      listPath={HELP_REQUESTS_PATH}
      id={id}
      action="resolve"
      title="Resolve this request?"
      submitLabel="Resolve"
      onClose={onClose}>
      It leaves the queue, and the phone stops sharing its location. Only staff see your note.
    </NoteDialog>
  );
}

function MuteDialog({ id, onClose }) {
  const mutation = useRecordAction({ listPath: HELP_REQUESTS_PATH, id, action: 'mute' });
  return (
    <ConfirmDialog
      title="Mute this phone’s alarm for an hour?"
      confirmLabel="Mute"
      onConfirm={mutation.mutateAsync}
      onClose={onClose}>
      Its requests still appear in the queue, but sound no alarm on any console. The audit log
      records that you muted it.
    </ConfirmDialog>
  );
}

function AcknowledgeButton({ helpRequest: { id, state } }) {
  const mutation = useApiMutation(
    () => sendRequest(`/staff/help-requests/${id}/acknowledge`, { method: 'POST', body: {} }),
    { refreshPaths: [HELP_REQUESTS_PATH], hasErrorToast: true }
  );
  return (
    <Button
      variant="contained"
      color={state === 'open' ? 'error' : 'primary'}
      disabled={state === 'acknowledged'}
      loading={mutation.isPending}
      onClick={() => mutation.mutate()}
      sx={{ flexGrow: 1 }}>
      {ACKNOWLEDGE_LABELS[state]}
    </Button>
  );
}

export function HelpRequestSheet({ helpRequest }) {
  const { id, closedAt, isDeviceDeleted } = helpRequest;
  const [dialog, openDialog] = useDialog();
  const canMute = !useIsMuted(helpRequest) && !closedAt && !isDeviceDeleted;

  return (
    <>
      {!closedAt && (
        <SheetActions>
          <AcknowledgeButton helpRequest={helpRequest} />
          {isHelpRequestOpen(helpRequest) && (
            <Button variant="outlined" onClick={() => openDialog(ResolveDialog, { id })}>
              Resolve
            </Button>
          )}
        </SheetActions>
      )}
      <SheetContent>
        <HelpRequestDetails helpRequest={helpRequest} />
        <Stack direction="row" sx={{ flexWrap: 'wrap', mx: -1, mb: -1 }}>
          <Button
            component={Link}
            to={`/help-requests/${id}`}
            size="small"
            startIcon={<Icon path={mdiClipboardTextClock} />}>
            Timeline
          </Button>
          {canMute && (
            <Button
              size="small"
              startIcon={<Icon path={mdiVolumeOff} />}
              onClick={() => openDialog(MuteDialog, { id })}>
              Mute for an hour
            </Button>
          )}
        </Stack>
      </SheetContent>
      {dialog}
    </>
  );
}
