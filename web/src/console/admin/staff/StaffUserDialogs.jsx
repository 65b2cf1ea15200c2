import { Typography } from '@mui/material';
import { staffUserChangesSchema, staffUserSchema } from '@quadlight/common/schemas/staff.js';

import { STAFF_ROLE_STYLES } from './staffRoles.js';
import { sendRequest } from '../../../ui/request.js';
import { createId } from '../../api/createId.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog.jsx';
import { DeleteDialog } from '../../components/dialogs/DeleteDialog.jsx';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { listOptions } from '../../components/forms/selectOptions.js';
import { useSaveRecord } from '../../components/forms/useSaveRecord.js';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';
import { CopyField } from '../components/CopyField.jsx';
import { SecretDialog } from '../components/SecretDialog.jsx';

function useSaveStaffUser(staffUser, successMessage) {
  return useSaveRecord({
    path: '/staff/users',
    record: staffUser,
    // `staffUser` may be the signed-in admin, whose name and role are cached in the session query.
    refreshPaths: ['/staff/users', '/staff/session'],
    successMessage,
  });
}

function RoleField() {
  return (
    <FormTextField
      name="role"
      label="Role"
      options={listOptions(STAFF_ROLE_STYLES)}
      helperText="Dispatchers send alerts and answer people. Administrators also manage campuses, staff and settings."
    />
  );
}

export function InvitationDialog({ onLink, onClose }) {
  // A retry needs no stable `id`, because the server rejects a second account with the same
  // `email`.
  async function inviteStaffUser(values) {
    const body = { id: createId(), ...values };
    const { link, ...staffUser } = await sendRequest('/staff/users', { method: 'POST', body });
    onLink(staffUser, link);
  }
  const inviteMutation = useApiMutation(inviteStaffUser, {
    refreshPaths: ['/staff/users', '/staff/setup'],
  });

  return (
    <FormDialog
      title="Invite a colleague"
      schema={staffUserSchema}
      defaultValues={{ name: '', email: '', role: 'dispatcher' }}
      submitLabel="Send invitation"
      onSubmit={inviteMutation.mutateAsync}
      onClose={onClose}>
      <FormTextField name="name" label="Name" autoComplete="off" autoFocus />
      <FormTextField name="email" label="Email" type="email" autoComplete="off" />
      <RoleField />
    </FormDialog>
  );
}

export function AccountLinkDialog({ staffUser: { name, email, isInvited }, link, onClose }) {
  const { formatDateTime } = useTimeFormat();
  return (
    <SecretDialog
      title={`${isInvited ? 'Invitation' : 'Password reset'} for ${name}`}
      onClose={onClose}>
      <Typography>
        Quadlight is emailing this link to <strong>{email}</strong>. You can also pass it on
        yourself, privately: whoever opens it sets the password.
      </Typography>
      <CopyField
        label="Link"
        value={link.url}
        helperText={`Works once, until ${formatDateTime(link.expiresAt)}.`}
      />
    </SecretDialog>
  );
}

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

export function RemoveInvitationDialog({ staffUser: { id, name, email }, onClose }) {
  return (
    <DeleteDialog
      title={`Remove the invitation for ${name}?`}
      confirmLabel="Remove"
      path={`/staff/users/${id}`}
      refreshPaths={['/staff/users', '/staff/setup']}
      successMessage="Invitation removed"
      onClose={onClose}>
      The link for {email} stops working.
    </DeleteDialog>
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
