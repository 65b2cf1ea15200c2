import { mdiClipboardTextClock, mdiVolumeOff } from '@mdi/js';
import { Button, Stack } from '@mui/material';
import { isHelpRequestOpen } from '@quadlight/common/helpRequests.js';
import { Link } from 'react-router';

import { useIsMuted } from './HelpRequestChips.jsx';
import { HelpRequestDetails } from './HelpRequestDetails.jsx';
import { MuteDialog, ResolveDialog } from './HelpRequestDialogs.jsx';
import { HELP_REQUESTS_PATH } from './helpRequestText.js';
import { ActionButton } from '../components/buttons/ActionButton.jsx';
import { useDialog } from '../components/dialogs/useDialog.jsx';
import { Icon } from '../components/icons/Icon.jsx';
import { SheetActions, SheetContent } from '../components/layout/Sheet.jsx';

const ACKNOWLEDGE_LABELS = {
  open: 'Acknowledge',
  acknowledged: 'Acknowledged',
  cancelled: 'Acknowledge the cancellation',
};

export function HelpRequestSheet({ helpRequest }) {
  const { id, state, closedAt, isDeviceDeleted } = helpRequest;
  const [dialog, openDialog] = useDialog();
  const canMute = !useIsMuted(helpRequest) && !closedAt && !isDeviceDeleted;

  return (
    <>
      {!closedAt && (
        <SheetActions>
          <ActionButton
            listPath={HELP_REQUESTS_PATH}
            id={id}
            action="acknowledge"
            variant="contained"
            color={state === 'open' ? 'error' : 'primary'}
            disabled={state === 'acknowledged'}
            sx={{ flexGrow: 1 }}>
            {ACKNOWLEDGE_LABELS[state]}
          </ActionButton>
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
