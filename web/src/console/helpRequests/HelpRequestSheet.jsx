import { mdiClipboardTextClock, mdiVolumeOff } from '@mdi/js';
import { Button, Stack } from '@mui/material';
import { Link } from 'react-router';

import { useIsMuted } from './HelpRequestChips.jsx';
import { HelpRequestDetails } from './HelpRequestDetails.jsx';
import { ResolveDialog } from './ResolveDialog.jsx';
import { HELP_REQUESTS_PATH } from './helpRequestText.js';
import { StartAlertButton } from '../alerts/StartAlertButton.jsx';
import { useRecordAction } from '../api/useRecordAction.js';
import { ReplyShortcut } from '../chats/thread/ReplyShortcut.jsx';
import { ActionButton } from '../components/buttons/ActionButton.jsx';
import { ConfirmDialog } from '../components/dialogs/ConfirmDialog.jsx';
import { useDialog } from '../components/dialogs/useDialog.jsx';
import { Icon } from '../components/icons/Icon.jsx';
import { SheetActions, SheetContent } from '../components/layout/Sheet.jsx';

function MuteDialog({ id, onClose }) {
  const mutation = useRecordAction({ listPath: HELP_REQUESTS_PATH, id, action: 'mute' });
  return (
    <ConfirmDialog
      title="Mute this phone’s alarm for an hour?"
      confirmLabel="Mute"
      onConfirm={mutation.mutateAsync}
      onClose={onClose}>
      Its requests still appear in the queue, but sound no alarm and page nobody. The audit log
      records that you muted it.
    </ConfirmDialog>
  );
}

function AcknowledgeButton({ helpRequest: { id, revision }, shouldStayQueued, ...buttonProps }) {
  return (
    <ActionButton
      listPath={HELP_REQUESTS_PATH}
      id={id}
      action="acknowledge"
      body={{ revision, shouldStayQueued }}
      variant="contained"
      sx={{ flexGrow: 1 }}
      {...buttonProps}
    />
  );
}

function RequestActions({ helpRequest, onResolve }) {
  const { state, acknowledgedAt } = helpRequest;

  if (state === 'cancelled' && !acknowledgedAt) {
    return (
      <SheetActions>
        <AcknowledgeButton helpRequest={helpRequest} shouldStayQueued variant="outlined">
          Check on them
        </AcknowledgeButton>
        <AcknowledgeButton helpRequest={helpRequest}>
          Acknowledge the cancellation
        </AcknowledgeButton>
      </SheetActions>
    );
  }
  return (
    <SheetActions>
      <AcknowledgeButton helpRequest={helpRequest} color="error" disabled={Boolean(acknowledgedAt)}>
        {acknowledgedAt ? 'Acknowledged' : 'Acknowledge'}
      </AcknowledgeButton>
      <Button variant="outlined" onClick={onResolve}>
        Resolve
      </Button>
      {!helpRequest.isDeviceDeleted && (
        <ReplyShortcut conversationId={helpRequest.conversationId} />
      )}
      <StartAlertButton record={helpRequest} />
    </SheetActions>
  );
}

export function HelpRequestSheet({ helpRequest }) {
  const { id, revision, closedAt, isDeviceDeleted } = helpRequest;
  const [dialog, openDialog] = useDialog();
  const canMute = !useIsMuted(helpRequest) && !closedAt && !isDeviceDeleted;

  return (
    <>
      {!closedAt && (
        <RequestActions
          helpRequest={helpRequest}
          onResolve={() => openDialog(ResolveDialog, { id, revision })}
        />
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
