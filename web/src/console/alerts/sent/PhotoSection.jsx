import { Alert, Button } from '@mui/material';

import { DeleteDialog } from '../../components/dialogs/DeleteDialog.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { UserText } from '../../components/text/UserText.jsx';
import { AlertPhoto } from '../AlertPhoto.jsx';

function WithdrawDialog({ alertId, onClose }) {
  return (
    <DeleteDialog
      title="Withdraw this photo?"
      confirmLabel="Withdraw"
      path={`/staff/alerts/${alertId}/photo`}
      refreshPaths={['/staff/alerts']}
      successMessage="The photo was withdrawn."
      onClose={onClose}>
      The app and the public pages stop showing it, and the alert’s text stays. Copies that people
      have saved cannot be recalled. You cannot undo this.
    </DeleteDialog>
  );
}

export function PhotoSection({ alert }) {
  const [dialog, openDialog] = useDialog();
  const withdrawButton = (
    <Button
      variant="outlined"
      color="error"
      onClick={() => openDialog(WithdrawDialog, { alertId: alert.id })}>
      Withdraw photo
    </Button>
  );

  return (
    <Section title="Photo" actions={alert.photoUrl && withdrawButton}>
      {!alert.photoUrl && (
        <Alert severity="info">This photo was withdrawn. Only staff can see it.</Alert>
      )}
      <div>
        <UserText>{alert.photoAltText}</UserText>
        <AlertPhoto alert={alert} />
      </div>
      {dialog}
    </Section>
  );
}
