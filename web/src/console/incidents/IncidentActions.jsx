import { mdiDotsVertical } from '@mdi/js';
import { Button, IconButton, Menu, MenuItem } from '@mui/material';
import { isClosingKind } from '@quadlight/common/alerts.js';
import { formatCount } from '@quadlight/common/text.js';
import { useState } from 'react';
import { Link, useSearchParams } from 'react-router';

import { useIncidentAction, useIncidentQuery } from './incidentQueries.js';
import { PrefilledFollowUpDialog } from '../alerts/followUps/PrefilledFollowUpDialog.jsx';
import { createId } from '../api/createId.js';
import { ConfirmDialog } from '../components/dialogs/ConfirmDialog.jsx';
import { useDialog } from '../components/dialogs/useDialog.jsx';
import { Icon } from '../components/icons/Icon.jsx';
import { useToast } from '../components/status/Toast.jsx';
import { ElapsedTime } from '../components/text/ElapsedTime.jsx';

function RollCallDialog({ onClose }) {
  const { askedAt, notAnsweredCount } = useIncidentQuery().data.rollCall;
  const mutation = useIncidentAction('roll-calls', { listPath: '/staff/alerts' });
  const showToast = useToast();
  const [id] = useState(createId);

  async function startRollCall() {
    const { targetCount } = await mutation.mutateAsync({ id });
    showToast(`Asking ${formatCount(targetCount, 'phone')}.`);
  }

  return (
    <ConfirmDialog
      title={askedAt ? 'Ask again?' : 'Ask everyone “Are you safe?”'}
      confirmLabel="Ask"
      onConfirm={startRollCall}
      onClose={onClose}>
      {askedAt ? (
        <>
          It was last asked <ElapsedTime since={askedAt} /> ago, and goes only to the{' '}
          {formatCount(notAnsweredCount, 'phone')} with no answer.
        </>
      ) : (
        'It goes to every phone that this alert is for.'
      )}{' '}
      It arrives without sound, since people may be hiding.
    </ConfirmDialog>
  );
}

function MoreMenu({ alertId }) {
  const [anchorElement, setAnchorElement] = useState(null);
  return (
    <>
      <IconButton
        aria-label="More"
        aria-haspopup="menu"
        onClick={({ currentTarget }) => setAnchorElement(currentTarget)}
        sx={{ mx: -0.5 }}>
        <Icon path={mdiDotsVertical} />
      </IconButton>
      <Menu
        open={Boolean(anchorElement)}
        anchorEl={anchorElement}
        onClose={() => setAnchorElement(null)}>
        <MenuItem component={Link} to="record">
          After-action record
        </MenuItem>
        <MenuItem component={Link} to={`/alerts/${alertId}`}>
          The alert and its delivery
        </MenuItem>
        <MenuItem component={Link} to="/incidents/all">
          All incidents
        </MenuItem>
      </Menu>
    </>
  );
}

/** A reminder opens the update dialog through the search parameter `followUp`. */
export function IncidentActions({ alert, hasRollCall }) {
  const [searchParams, setSearchParams] = useSearchParams();
  const [dialog, openDialog] = useDialog();
  const openFollowUp = (kind) => openDialog(PrefilledFollowUpDialog, { alert, kind });

  return (
    <>
      {alert.status === 'active' && (
        <Button size="small" variant="outlined" onClick={() => openDialog(RollCallDialog)}>
          {hasRollCall ? 'Ask again' : 'Are you safe?'}
        </Button>
      )}
      {isClosingKind(alert.status) ? (
        <Button size="small" variant="contained" component={Link} to="record">
          After-action record
        </Button>
      ) : (
        <>
          <Button size="small" variant="outlined" onClick={() => openFollowUp('allClear')}>
            All clear
          </Button>
          <Button size="small" variant="contained" onClick={() => openFollowUp('update')}>
            Send update
          </Button>
        </>
      )}
      <MoreMenu alertId={alert.id} />
      {dialog}
      {searchParams.has('followUp') && (
        <PrefilledFollowUpDialog
          alert={alert}
          kind="update"
          onClose={() => setSearchParams({}, { replace: true })}
        />
      )}
    </>
  );
}
