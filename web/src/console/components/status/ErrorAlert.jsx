import { Alert, Button } from '@mui/material';

import { describeError } from './errorMessages.js';

/** Renders nothing while `error` is absent. */
export function ErrorAlert({ error, title, onRetry }) {
  if (!error) {
    return null;
  }
  const retryButton = onRetry && (
    <Button size="small" color="inherit" onClick={() => onRetry()}>
      Try again
    </Button>
  );
  return (
    <Alert severity="error" action={retryButton}>
      {title && <strong>{title} </strong>}
      {describeError(error)}
    </Alert>
  );
}
