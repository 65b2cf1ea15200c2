import { mdiLock } from '@mdi/js';
import { Alert, AlertTitle, Button, Typography } from '@mui/material';
import { LABEL_MAX_LENGTH } from '@quadlight/common/limits.js';
import { holdSchema } from '@quadlight/common/schemas/records.js';

import { sendRequest } from '../../ui/request.js';
import { useApiMutation } from '../api/useApiMutation.js';
import { DeleteDialog } from '../components/dialogs/DeleteDialog.jsx';
import { FormDialog } from '../components/dialogs/FormDialog.jsx';
import { useDialog } from '../components/dialogs/useDialog.jsx';
import { FormTextField } from '../components/forms/FormTextField.jsx';
import { Icon } from '../components/icons/Icon.jsx';
import { UserText } from '../components/text/UserText.jsx';
import { useTimeFormat } from '../components/text/useTimeFormat.js';
import { useStaffUser } from '../session/SessionGate.jsx';

const HOLD_LIMITS_BY_TYPE = {
  tip: 'Unless the tip is anonymous, its sender can still remove it with “Delete my data”. Staff’s notes then stay.',
  chat: 'The member can still remove the chat with “Delete my data”. Export it if you need a copy.',
  walk: 'The route still goes 24 hours after the walk ends, and the member can still remove the walk with “Delete my data”.',
  incident:
    'That covers its help requests, tips, chats, roll call answers and log. Members can still use “Delete my data”, so export it if you need a copy.',
};

function HoldDialog({ listPath, record, onClose }) {
  const mutation = useApiMutation(
    (body) => sendRequest(`${listPath}/${record.id}/hold`, { method: 'PUT', body }),
    { refreshPaths: [listPath], successMessage: 'Record put on hold' }
  );
  return (
    <FormDialog
      title={`Put ${record.reference} on hold?`}
      submitLabel="Put on hold"
      schema={holdSchema}
      defaultValues={{ reason: '' }}
      onSubmit={mutation.mutateAsync}
      onClose={onClose}>
      <Typography sx={{ mb: 1 }}>
        It is kept past its retention period, until an administrator releases it.{' '}
        {HOLD_LIMITS_BY_TYPE[record.type]}
      </Typography>
      <FormTextField
        name="reason"
        label="Reason"
        helperText="This also goes into the audit log."
        maxLength={LABEL_MAX_LENGTH}
        autoFocus
      />
    </FormDialog>
  );
}

function ReleaseDialog({ listPath, record, onClose }) {
  return (
    <DeleteDialog
      title={`Release the hold on ${record.reference}?`}
      confirmLabel="Release"
      path={`${listPath}/${record.id}/hold`}
      refreshPaths={[listPath]}
      successMessage="Hold released"
      onClose={onClose}>
      If its retention period has passed, the record is deleted for good within five minutes.
    </DeleteDialog>
  );
}

export function HoldNotice({ hold }) {
  return (
    <Alert severity="warning" role="status" icon={<Icon path={mdiLock} />}>
      <AlertTitle>On hold</AlertTitle>
      <UserText>{hold.reason}</UserText>
      {hold.staffName} · {useTimeFormat().formatDateTime(hold.createdAt)}
    </Alert>
  );
}

/** Holds or releases the `record` under `listPath`. Only an admin sees it. */
export function HoldButton({ listPath, record }) {
  const [dialog, openDialog] = useDialog();
  return (
    useStaffUser().role === 'admin' && (
      <>
        <Button
          variant="outlined"
          onClick={() =>
            openDialog(record.hold ? ReleaseDialog : HoldDialog, { listPath, record })
          }>
          {record.hold ? 'Release hold' : 'Put on hold'}
        </Button>
        {dialog}
      </>
    )
  );
}
