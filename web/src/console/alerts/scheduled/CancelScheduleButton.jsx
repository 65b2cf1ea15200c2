import { Button } from '@mui/material';

import { DeleteDialog } from '../../components/dialogs/DeleteDialog.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { SCHEDULED_ALERTS_PATH } from '../composer/useSendAlert.js';

export function CancelScheduleButton({ scheduledAlert: { id, title } }) {
  const [dialog, openDialog] = useDialog();
  const dialogProps = {
    title: `Cancel “${title}”?`,
    confirmLabel: 'Cancel the alert',
    cancelLabel: 'Keep it',
    path: `${SCHEDULED_ALERTS_PATH}/${id}`,
    refreshPaths: [SCHEDULED_ALERTS_PATH],
    successMessage: `Cancelled “${title}”`,
    children: 'It will not be sent.',
  };

  return (
    <>
      <Button variant="outlined" onClick={() => openDialog(DeleteDialog, dialogProps)}>
        Don’t send
      </Button>
      {dialog}
    </>
  );
}
