import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack } from '@mui/material';

/** Shows a value that cannot be shown again, so a stray click on the backdrop does not close it. */
export function SecretDialog({ title, onClose, children }) {
  return (
    <Dialog open onClose={(_, reason) => reason !== 'backdropClick' && onClose()}>
      <DialogTitle>{title}</DialogTitle>
      <DialogContent>
        <Stack spacing={2.5}>{children}</Stack>
      </DialogContent>
      <DialogActions>
        <Button variant="contained" onClick={onClose}>
          Done
        </Button>
      </DialogActions>
    </Dialog>
  );
}
