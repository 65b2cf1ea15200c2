import { Button } from '@mui/material';

import { ActionButton } from '../components/buttons/ActionButton.jsx';
import { NoteDialog } from '../components/dialogs/NoteDialog.jsx';
import { useDialog } from '../components/dialogs/useDialog.jsx';
import { SheetActions } from '../components/layout/Sheet.jsx';

export const WALKS_PATH = '/staff/walks';

function CloseDialog({ id, onClose }) {
  return (
    <NoteDialog
      listPath={WALKS_PATH}
      id={id}
      action="close"
      title="Close this flagged walk?"
      submitLabel="Close walk"
      onClose={onClose}>
      It leaves the queue, and staff can no longer see the walker’s name or position.
    </NoteDialog>
  );
}

export function WalkActions({ walk: { id, isAlarming } }) {
  const [dialog, openDialog] = useDialog();
  return (
    <SheetActions>
      <ActionButton
        listPath={WALKS_PATH}
        id={id}
        action="acknowledge"
        variant="contained"
        color="error"
        disabled={!isAlarming}
        sx={{ flexGrow: 1 }}>
        {isAlarming ? 'Acknowledge' : 'Acknowledged'}
      </ActionButton>
      <Button variant="outlined" onClick={() => openDialog(CloseDialog, { id })}>
        Close with a note
      </Button>
      {dialog}
    </SheetActions>
  );
}
