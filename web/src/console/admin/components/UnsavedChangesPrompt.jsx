import { Button, Dialog, DialogActions, DialogContent, DialogTitle } from '@mui/material';
import { useBeforeUnload, useBlocker } from 'react-router';

export function UnsavedChangesPrompt({ hasChanges }) {
  // A page replaces its own URL only after it has saved or deleted its record.
  const blocker = useBlocker(({ historyAction }) => hasChanges && historyAction !== 'REPLACE');
  useBeforeUnload((event) => hasChanges && event.preventDefault());

  if (blocker.state !== 'blocked') {
    return null;
  }
  return (
    <Dialog open maxWidth="xs" onClose={() => blocker.reset()}>
      <DialogTitle>Leave without saving?</DialogTitle>
      <DialogContent>Your changes on this page will be lost.</DialogContent>
      <DialogActions>
        <Button onClick={() => blocker.reset()}>Keep editing</Button>
        <Button variant="contained" color="error" onClick={() => blocker.proceed()}>
          Leave
        </Button>
      </DialogActions>
    </Dialog>
  );
}
