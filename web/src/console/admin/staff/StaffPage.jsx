import { Button, Typography } from '@mui/material';
import { SECOND_MS } from '@quadlight/common/time.js';
import { useQuery } from '@tanstack/react-query';

import {
  AccountLinkDialog,
  DisableStaffUserDialog,
  EditStaffUserDialog,
  EnableStaffUserDialog,
  InvitationDialog,
  NewLinkDialog,
  RemoveInvitationDialog,
} from './StaffUserDialogs.jsx';
import { STAFF_ROLE_STYLES } from './staffRoles.js';
import { AddButton } from '../../components/buttons/AddButton.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { ListRow, RowList } from '../../components/lists/ListRow.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { StatusChip } from '../../components/status/StatusChip.jsx';
import { useStaffUser } from '../../session/SessionGate.jsx';

const COPY_ADVICE = 'Send a new link, copy it and pass it on yourself.';
const REFUSAL_ADVICE = `${COPY_ADVICE} If the address is wrong, remove or disable this account and invite the right one.`;

const FAILURES_BY_STATE = {
  waiting: { label: 'delayed', tone: 'warning', advice: 'Quadlight keeps trying.' },
  refused: { label: 'refused', tone: 'error', advice: REFUSAL_ADVICE },
  unconfirmed: { label: 'not confirmed', tone: 'warning', advice: 'Ask whether it arrived.' },
  expired: { label: 'not sent', tone: 'error', advice: COPY_ADVICE },
};

// The staff list polls, because no socket frame reports a change of `linkMail`.
const POLL_INTERVAL_MS = 3 * SECOND_MS;

/** Shows an open invitation, and a failure of the mail that holds the account's newest link. */
function AccountLinkStatus({ staffUser: { isInvited, linkMail } }) {
  if (!linkMail?.error) {
    const label = linkMail ? 'Invited' : 'Invitation expired';
    return isInvited && <StatusChip label={label} tone="warning" />;
  }
  const { label, tone, advice } = FAILURES_BY_STATE[linkMail.state];
  return (
    <>
      <StatusChip label={`${isInvited ? 'Invitation' : 'Reset email'} ${label}`} tone={tone} />
      <Typography variant="body2" sx={{ mt: 0.5 }}>
        {advice}
      </Typography>
      <Typography variant="body2" color="textSecondary" sx={{ overflowWrap: 'anywhere' }}>
        {linkMail.error}
      </Typography>
    </>
  );
}

function listActions({ isDisabled, isInvited, isRemovable }) {
  const removal = { label: 'Remove', Dialog: RemoveInvitationDialog };
  if (isDisabled) {
    return [{ label: 'Enable', Dialog: EnableStaffUserDialog }, ...(isRemovable ? [removal] : [])];
  }
  return [
    isInvited
      ? { label: 'Invite again', Dialog: NewLinkDialog }
      : { label: 'Reset password', Dialog: NewLinkDialog },
    { label: 'Edit', Dialog: EditStaffUserDialog },
    isRemovable ? removal : { label: 'Disable', Dialog: DisableStaffUserDialog },
  ];
}

function StaffUserRow({ staffUser, onLink, openDialog }) {
  const { id, name, email, role, isDisabled } = staffUser;
  const isSignedInUser = useStaffUser().id === id;
  return (
    <ListRow
      icon={STAFF_ROLE_STYLES[role].icon}
      tone={isDisabled ? 'neutral' : 'primary'}
      title={isSignedInUser ? `${name} (you)` : name}
      subtitle={`${STAFF_ROLE_STYLES[role].label} · ${email}`}
      actions={listActions(staffUser).map(({ label, Dialog }) => (
        <Button
          key={label}
          size="small"
          aria-label={`${label}: ${name}`}
          onClick={() => openDialog(Dialog, { staffUser, onLink })}
          sx={{ px: 1.25 }}>
          {label}
        </Button>
      ))}>
      {isDisabled ? <StatusChip label="Disabled" /> : <AccountLinkStatus staffUser={staffUser} />}
    </ListRow>
  );
}

export function StaffPage() {
  const staffUsersQuery = useQuery({
    queryKey: ['/staff/users'],
    refetchInterval: POLL_INTERVAL_MS,
  });
  const [dialog, openDialog] = useDialog();
  const showLink = (staffUser, link) => openDialog(AccountLinkDialog, { staffUser, link });

  return (
    <Page
      title="Staff"
      actions={
        <AddButton onClick={() => openDialog(InvitationDialog, { onLink: showLink })}>
          Invite
        </AddButton>
      }>
      <QueryResult query={staffUsersQuery}>
        {(staffUsers) => (
          <RowList label="Staff">
            {staffUsers.map((staffUser) => (
              <StaffUserRow
                key={staffUser.id}
                staffUser={staffUser}
                onLink={showLink}
                openDialog={openDialog}
              />
            ))}
          </RowList>
        )}
      </QueryResult>
      {dialog}
    </Page>
  );
}
