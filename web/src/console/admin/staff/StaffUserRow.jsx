import { mdiAccountCheck, mdiAccountOff, mdiEmailSync, mdiLockReset, mdiPencil } from '@mdi/js';

import {
  DisableStaffUserDialog,
  EditStaffUserDialog,
  EnableStaffUserDialog,
  NewLinkDialog,
} from './StaffUserDialogs.jsx';
import { STAFF_ROLE_STYLES } from './staffRoles.js';
import { IconAction } from '../../components/IconAction.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { StatusChip } from '../../components/StatusChip.jsx';
import { useStaffUser } from '../../session/SessionGate.jsx';

function listActions({ isDisabled, isInvited }) {
  if (isDisabled) {
    return [{ label: 'Enable', icon: mdiAccountCheck, Dialog: EnableStaffUserDialog }];
  }
  return [
    isInvited
      ? { label: 'Invite again', icon: mdiEmailSync, Dialog: NewLinkDialog }
      : { label: 'Reset password', icon: mdiLockReset, Dialog: NewLinkDialog },
    { label: 'Edit', icon: mdiPencil, Dialog: EditStaffUserDialog },
    { label: 'Disable', icon: mdiAccountOff, Dialog: DisableStaffUserDialog },
  ];
}

export function StaffUserRow({ staffUser, onLink, openDialog }) {
  const { id, name, email, role, isDisabled, isInvited } = staffUser;
  const isSignedInUser = useStaffUser().id === id;
  return (
    <ListRow
      icon={STAFF_ROLE_STYLES[role].icon}
      tone={isDisabled ? 'neutral' : 'primary'}
      title={isSignedInUser ? `${name} (you)` : name}
      subtitle={`${STAFF_ROLE_STYLES[role].label} · ${email}`}
      actions={listActions(staffUser).map(({ label, icon, Dialog }) => (
        <IconAction
          key={label}
          icon={icon}
          label={label}
          subject={name}
          onClick={() => openDialog(Dialog, { staffUser, onLink })}
        />
      ))}>
      {isDisabled && <StatusChip label="Disabled" />}
      {!isDisabled && isInvited && <StatusChip label="Invited" tone="warning" />}
    </ListRow>
  );
}
