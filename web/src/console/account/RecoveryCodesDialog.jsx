import { Typography } from '@mui/material';
import { reauthenticationSchema } from '@quadlight/common/schemas/staff.js';
import { useMutation } from '@tanstack/react-query';

import { RecoveryCodeList } from './RecoveryCodeList.jsx';
import { sendRequest } from '../../ui/request.js';
import { SecretDialog } from '../admin/components/SecretDialog.jsx';
import { FormDialogFrame } from '../components/dialogs/FormDialog.jsx';
import { FormTextField } from '../components/forms/FormTextField.jsx';
import { useSchemaForm } from '../components/forms/useSchemaForm.js';

export function RecoveryCodesDialog({ onClose }) {
  const form = useSchemaForm(reauthenticationSchema, { password: '', totpCode: '' });
  const mutation = useMutation({
    mutationFn: (body) => sendRequest('/staff/session/recovery-codes', { method: 'POST', body }),
    gcTime: 0,
  });

  if (mutation.isSuccess) {
    return (
      <SecretDialog title="Save your recovery codes" onClose={onClose}>
        <RecoveryCodeList codes={mutation.data.recoveryCodes} />
      </SecretDialog>
    );
  }
  return (
    <FormDialogFrame
      form={form}
      title="Make new recovery codes?"
      submitLabel="Make new codes"
      maxWidth="xs"
      onSubmit={mutation.mutateAsync}
      onClose={onClose}>
      <Typography sx={{ mb: 1 }}>
        A recovery code signs you in without your authenticator app. Your old codes will stop
        working.
      </Typography>
      <FormTextField
        name="password"
        label="Password"
        type="password"
        autoComplete="current-password"
        autoFocus
      />
      <FormTextField
        name="totpCode"
        label="Verification code"
        helperText="The 6 digits from your authenticator app, or an old recovery code."
        autoComplete="one-time-code"
      />
    </FormDialogFrame>
  );
}
