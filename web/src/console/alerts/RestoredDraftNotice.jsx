import { Alert, Button } from '@mui/material';

export function RestoredDraftNotice({ onDiscard }) {
  return (
    <Alert
      severity="warning"
      action={
        <Button size="small" onClick={onDiscard}>
          Discard draft
        </Button>
      }>
      This is the draft that you started earlier. Check that it still applies.
    </Alert>
  );
}
