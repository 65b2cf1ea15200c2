import { staffUserSchema } from '@quadlight/common/schemas/staff.js';

import { RoleField } from './RoleField.jsx';
import { sendRequest } from '../../../ui/request.js';
import { createId } from '../../api/createId.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';

export function InvitationDialog({ onLink, onClose }) {
  // Each attempt has its own id, because the unique email already prevents a duplicate.
  async function inviteStaffUser(values) {
    const body = { id: createId(), ...values };
    const { link, ...staffUser } = await sendRequest('/staff/users', { method: 'POST', body });
    onLink(staffUser, link);
  }
  const invitation = useApiMutation(inviteStaffUser, {
    refreshPaths: ['/staff/users', '/staff/setup'],
  });

  return (
    <FormDialog
      title="Invite a colleague"
      schema={staffUserSchema}
      defaultValues={{ name: '', email: '', role: 'dispatcher' }}
      submitLabel="Send invitation"
      onSubmit={invitation.mutateAsync}
      onClose={onClose}>
      <FormTextField name="name" label="Name" autoComplete="off" autoFocus />
      <FormTextField name="email" label="Email" type="email" autoComplete="off" />
      <RoleField />
    </FormDialog>
  );
}
