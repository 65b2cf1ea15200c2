import { Alert, Button, Stack } from '@mui/material';

/** Asks what to do with Spanish text whose English has changed. */
export function StaleNotice({ ref, isInvalid, removeLabel, onRemove, onConfirm }) {
  return (
    <Alert ref={ref} tabIndex={-1} severity={isInvalid ? 'error' : 'warning'}>
      <strong>The English changed after the Spanish was written.</strong> Update the Spanish, or
      choose one of these to continue.
      <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1, mt: 0.5, p: 0.75 }}>
        <Button size="small" variant="outlined" onClick={onRemove}>
          {removeLabel}
        </Button>
        <Button size="small" variant="outlined" onClick={onConfirm}>
          The Spanish is still right
        </Button>
      </Stack>
    </Alert>
  );
}
