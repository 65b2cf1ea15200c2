import { Alert, Button } from '@mui/material';

export function Banner({ severity = 'warning', title, actionLabel, onAction, children }) {
  const action = actionLabel && (
    <Button size="small" variant="outlined" color="inherit" onClick={onAction}>
      {actionLabel}
    </Button>
  );
  return (
    <Alert severity={severity} action={action} sx={{ borderRadius: 0, px: { sm: 3 } }}>
      <strong>{title}</strong> {children}
    </Alert>
  );
}
