import { Alert } from '@mui/material';

import { ActionButton } from '../components/buttons/ActionButton.jsx';

/** Lets a dispatcher end the alarm of `record`, a tip or a chat under `listPath`. */
export function AlarmWordNotice({ listPath, record }) {
  if (!record.isAlarming) {
    return null;
  }
  const action = (
    <ActionButton
      listPath={listPath}
      id={record.id}
      action="acknowledge"
      variant="contained"
      color="error">
      Acknowledge
    </ActionButton>
  );
  return (
    <Alert
      severity="error"
      action={action}
      sx={{ flexShrink: 0, alignItems: 'center', borderRadius: 0, displayPrint: 'none' }}>
      This has an alarm word.
    </Alert>
  );
}
