import { Alert, Button } from '@mui/material';

import { describeError } from '../../components/status/errorMessages.js';

const OVERLAY_STYLE = { position: 'absolute', top: 12, left: 12, right: 12, boxShadow: 2 };

/** Reports the last drag over the map, and offers to undo it. */
export function MoveOutcome({ moveMutation: { variables, isSuccess, error, mutate } }) {
  if (error) {
    return (
      <Alert severity="error" sx={OVERLAY_STYLE}>
        The move of {variables.mapPoint.name} failed. {describeError(error)}
      </Alert>
    );
  }
  if (!isSuccess || variables.isUndo) {
    return null;
  }
  const { mapPoint, position } = variables;

  function undoMove() {
    mutate({ mapPoint: { ...mapPoint, ...position }, position: mapPoint, isUndo: true });
  }

  return (
    <Alert
      severity="success"
      sx={OVERLAY_STYLE}
      action={
        <Button size="small" color="inherit" onClick={undoMove}>
          Undo
        </Button>
      }>
      Moved {mapPoint.name}.
    </Alert>
  );
}
