import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';

import { ErrorAlert } from '../status/ErrorAlert.jsx';

/** Open while mounted. It awaits `onConfirm()`, then calls `onClose()` or shows the failure. */
export function ConfirmDialog({
  title,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}) {
  const confirmMutation = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => onClose(),
  });

  return (
    <Dialog open maxWidth="xs" onClose={confirmMutation.isPending ? undefined : () => onClose()}>
      <DialogTitle>{title}</DialogTitle>
      <DialogContent>
        <Stack spacing={2}>
          <div>{children}</div>
          <ErrorAlert error={confirmMutation.error} />
        </Stack>
      </DialogContent>
      <DialogActions>
        <Button disabled={confirmMutation.isPending} onClick={() => onClose()}>
          {cancelLabel}
        </Button>
        <Button
          variant="contained"
          color={isDestructive ? 'error' : 'primary'}
          loading={confirmMutation.isPending}
          onClick={() => confirmMutation.mutate()}>
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
