import { Alert } from '@mui/material';

import { CopyField } from '../components/CopyField.jsx';
import { SecretDialog } from '../components/SecretDialog.jsx';

export function ApiKeyDialog({ integration: { name, apiKey }, onClose }) {
  return (
    <SecretDialog title={`Key for ${name}`} onClose={onClose}>
      <Alert severity="warning">Copy the key now. It cannot be shown again.</Alert>
      <CopyField label="Key" value={apiKey} />
      <CopyField
        label="Address"
        value={`${window.location.origin}/integrations/cap`}
        helperText="The other system posts CAP 1.1 or 1.2 here as application/cap+xml, with the key as a Bearer token."
      />
    </SecretDialog>
  );
}
