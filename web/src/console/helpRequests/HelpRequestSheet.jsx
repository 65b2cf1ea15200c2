import { mdiClipboardTextClock, mdiVolumeOff, mdiWalk } from '@mdi/js';
import { Button, Stack, useMediaQuery } from '@mui/material';
import { Link } from 'react-router';

import { useIsMuted } from './HelpRequestChips.jsx';
import { HelpRequestDetails } from './HelpRequestDetails.jsx';
import { ResolveDialog } from './ResolveDialog.jsx';
import { isRoutineEscort } from './helpRequestRules.js';
import { HELP_REQUESTS_PATH } from './helpRequestText.js';
import { LinkDialog } from './responders/LinkDialog.jsx';
import { PushFailureNotice, ResponderList } from './responders/ResponderList.jsx';
import { SendOfficerDialog } from './responders/SendOfficerDialog.jsx';
import { StartAlertButton } from '../alerts/StartAlertButton.jsx';
import { useRecordAction } from '../api/useRecordAction.js';
import { ReplyShortcut } from '../chats/thread/ReplyShortcut.jsx';
import { ActionButton } from '../components/buttons/ActionButton.jsx';
import { ConfirmDialog } from '../components/dialogs/ConfirmDialog.jsx';
import { useDialog } from '../components/dialogs/useDialog.jsx';
import { Icon } from '../components/icons/Icon.jsx';
import { SheetActions, SheetContent } from '../components/layout/Sheet.jsx';
import { UserText } from '../components/text/UserText.jsx';
import { RunningWalkDialog } from '../walks/RunningWalkDialog.jsx';

// Two equal halves of a row, so that no button moves when a label changes.
const MAIN_ACTION_STYLE = { flex: '1 1 45%', px: 1 };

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

function RequestActions({ helpRequest, openDialog }) {
  const { id, revision, state, acknowledgedAt, responderCount } = helpRequest;
  const onLinkCreated = (responder) => openDialog(LinkDialog, { responder });

  // Acknowledging a cancellation closes the request, which would end an assigned officer's link.
  if (state === 'cancelled' && !acknowledgedAt && responderCount === 0) {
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
      <AcknowledgeButton
        helpRequest={helpRequest}
        shouldStayQueued
        color={isRoutineEscort(helpRequest) ? 'primary' : 'error'}
        disabled={Boolean(acknowledgedAt)}
        sx={MAIN_ACTION_STYLE}>
        {acknowledgedAt ? 'Acknowledged' : 'Acknowledge'}
      </AcknowledgeButton>
      <Button
        variant={acknowledgedAt && responderCount === 0 ? 'contained' : 'outlined'}
        onClick={() => openDialog(SendOfficerDialog, { helpRequest, onLinkCreated })}
        sx={MAIN_ACTION_STYLE}>
        Send an officer
      </Button>
      <Button variant="outlined" onClick={() => openDialog(ResolveDialog, { id, revision })}>
        Resolve
      </Button>
      {!helpRequest.isDeviceDeleted && (
        <ReplyShortcut conversationId={helpRequest.conversationId} />
      )}
      <StartAlertButton record={helpRequest} />
    </SheetActions>
  );
}

/** A narrow screen hides the queue row, and shows the messages far below the sheet. */
function LastMessage({ helpRequest: { lastMessageBody } }) {
  const isNarrow = useMediaQuery((theme) => theme.breakpoints.down('lg'));
  return isNarrow && lastMessageBody && <UserText maxLineCount={3}>“{lastMessageBody}”</UserText>;
}

export function HelpRequestSheet({ helpRequest }) {
  const { id, closedAt, isDeviceDeleted, walkId } = helpRequest;
  const [dialog, openDialog] = useDialog();
  const canMute = !useIsMuted(helpRequest) && !closedAt && !isDeviceDeleted;

  return (
    <>
      {!closedAt && <RequestActions helpRequest={helpRequest} openDialog={openDialog} />}
      <SheetContent>
        <PushFailureNotice helpRequest={helpRequest} />
        <LastMessage helpRequest={helpRequest} />
        <HelpRequestDetails helpRequest={helpRequest} />
        {walkId && (
          <Button
            variant="outlined"
            startIcon={<Icon path={mdiWalk} />}
            onClick={() => openDialog(RunningWalkDialog, { walkId })}>
            Open their Friend Walk
          </Button>
        )}
        <ResponderList helpRequest={helpRequest} />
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
