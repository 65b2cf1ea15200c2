import { Typography } from '@mui/material';

import { useTimeFormat } from '../../components/text/useTimeFormat.js';
import { CopyField } from '../components/CopyField.jsx';
import { SecretDialog } from '../components/SecretDialog.jsx';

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
