import { staffUserChangesSchema } from '@quadlight/common/schemas/staff.js';

import { RoleField } from './RoleField.jsx';
import { useSaveStaffUser } from './useSaveStaffUser.js';
import { sendRequest } from '../../../ui/request.js';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog.jsx';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';

export function EditStaffUserDialog({ staffUser, onClose }) {
  const saveStaffUser = useSaveStaffUser(staffUser, 'Account saved');
  return (
    <FormDialog
      title={`Edit ${staffUser.name}`}
      schema={staffUserChangesSchema}
      defaultValues={{ name: staffUser.name, role: staffUser.role }}
      onSubmit={saveStaffUser}
      onClose={onClose}>
      <FormTextField name="name" label="Name" autoComplete="off" autoFocus />
      <RoleField />
    </FormDialog>
  );
}

export function DisableStaffUserDialog({ staffUser, onClose }) {
  const saveStaffUser = useSaveStaffUser(staffUser, 'Account disabled');
  return (
    <ConfirmDialog
      title={`Disable ${staffUser.name}?`}
      confirmLabel="Disable"
      isDestructive
      onConfirm={() => saveStaffUser({ isDisabled: true })}
      onClose={onClose}>
      This account is signed out everywhere at once, even in the middle of a shift. Its past actions
      stay in the records.
    </ConfirmDialog>
  );
}

export function EnableStaffUserDialog({ staffUser, onClose }) {
  const saveStaffUser = useSaveStaffUser(staffUser, 'Account enabled');
  return (
    <ConfirmDialog
      title={`Enable ${staffUser.name}?`}
      confirmLabel="Enable"
      onConfirm={() => saveStaffUser({ isDisabled: false })}
      onClose={onClose}>
      This account will be able to sign in and send alerts again.
    </ConfirmDialog>
  );
}

export function NewLinkDialog({ staffUser, onLink, onClose }) {
  async function createLink() {
    onLink(staffUser, await sendRequest(`/staff/users/${staffUser.id}/links`, { method: 'POST' }));
  }
  return (
    <ConfirmDialog
      title={staffUser.isInvited ? 'Send a new invitation?' : 'Send a password reset link?'}
      confirmLabel="Send link"
      onConfirm={createLink}
      onClose={onClose}>
      It goes to {staffUser.email}, and you can also copy it.
    </ConfirmDialog>
  );
}
