import { Button } from '@mui/material';

import { AccountLinkStatus } from './AccountLinkStatus.jsx';
import {
  DisableStaffUserDialog,
  EditStaffUserDialog,
  EnableStaffUserDialog,
  NewLinkDialog,
} from './StaffUserDialogs.jsx';
import { STAFF_ROLE_STYLES } from './staffRoles.js';
import { ListRow } from '../../components/lists/ListRow.jsx';
import { StatusChip } from '../../components/status/StatusChip.jsx';
import { useStaffUser } from '../../session/SessionGate.jsx';

function listActions({ isDisabled, isInvited }) {
  if (isDisabled) {
    return [{ label: 'Enable', Dialog: EnableStaffUserDialog }];
  }
  return [
    isInvited
      ? { label: 'Invite again', Dialog: NewLinkDialog }
      : { label: 'Reset password', Dialog: NewLinkDialog },
    { label: 'Edit', Dialog: EditStaffUserDialog },
    { label: 'Disable', Dialog: DisableStaffUserDialog },
  ];
}

export function StaffUserRow({ staffUser, onLink, openDialog }) {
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
