import { mdiLock } from '@mdi/js';
import { Alert, AlertTitle, Button, Stack, Typography } from '@mui/material';
import { LABEL_MAX_LENGTH } from '@quadlight/common/limits.js';
import { caseNumberSchema, holdSchema } from '@quadlight/common/schemas/records.js';
import { useQuery } from '@tanstack/react-query';

import { RECORDS_PATH } from './recordLabels.js';
import { sendRequest } from '../../ui/request.js';
import { useApiMutation } from '../api/useApiMutation.js';
import { DeleteDialog } from '../components/dialogs/DeleteDialog.jsx';
import { FormDialog } from '../components/dialogs/FormDialog.jsx';
import { useDialog } from '../components/dialogs/useDialog.jsx';
import { FormTextField } from '../components/forms/FormTextField.jsx';
import { useSaveRecord } from '../components/forms/useSaveRecord.js';
import { Icon } from '../components/icons/Icon.jsx';
import { Section } from '../components/layout/Section.jsx';
import { FactList } from '../components/lists/FactList.jsx';
import { QueryResult } from '../components/status/QueryResult.jsx';
import { UserText } from '../components/text/UserText.jsx';
import { useTimeFormat } from '../components/text/useTimeFormat.js';
import { useStaffUser } from '../session/SessionGate.jsx';

const HOLD_LIMITS_BY_TYPE = {
  tip: 'Unless the tip is anonymous, its sender can still remove it with “Delete my data”. Staff’s notes then stay.',
  chat: 'The member can still remove the chat with “Delete my data”. Export it if you need a copy.',
  walk: 'The route still goes 24 hours after the walk ends, and the member can still remove the walk with “Delete my data”.',
};

function CaseNumberDialog({ record, onClose }) {
  const saveRecord = useSaveRecord({
    path: RECORDS_PATH,
    record,
    refreshPaths: [RECORDS_PATH],
    successMessage: 'Case number saved',
  });
  return (
    <FormDialog
      title={`Case number of ${record.reference}`}
      maxWidth="xs"
      schema={caseNumberSchema}
      defaultValues={{ caseNumber: record.caseNumber }}
      onSubmit={saveRecord}
      onClose={onClose}>
      <FormTextField
        name="caseNumber"
        label="Case number"
        helperText="Several records can share one. Leave it empty to remove it."
        autoFocus
      />
    </FormDialog>
  );
}

function HoldDialog({ record, onClose }) {
  const mutation = useApiMutation(
    (body) => sendRequest(`${RECORDS_PATH}/${record.id}/hold`, { method: 'PUT', body }),
    { refreshPaths: [RECORDS_PATH], successMessage: 'Record put on hold' }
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

function ReleaseDialog({ record, onClose }) {
  return (
    <DeleteDialog
      title={`Release the hold on ${record.reference}?`}
      confirmLabel="Release"
      path={`${RECORDS_PATH}/${record.id}/hold`}
      refreshPaths={[RECORDS_PATH]}
      successMessage="Hold released"
      onClose={onClose}>
      If its retention period has passed, the record is deleted for good within five minutes.
    </DeleteDialog>
  );
}

function CaseDetails({ record }) {
  const [dialog, openDialog] = useDialog();
  const { formatDateTime } = useTimeFormat();
  const isAdmin = useStaffUser().role === 'admin';
  const { reference, caseNumber, hold } = record;

  return (
    <>
      <FactList facts={{ Reference: reference, 'Case number': caseNumber || 'None' }} />
      {hold ? (
        <Alert severity="warning" role="status" icon={<Icon path={mdiLock} />}>
          <AlertTitle>On hold</AlertTitle>
          <UserText>{hold.reason}</UserText>
          {hold.staffName} · {formatDateTime(hold.createdAt)}
        </Alert>
      ) : (
        <Typography color="textSecondary">
          It is deleted when its retention period ends, unless an administrator puts it on hold.
        </Typography>
      )}
      <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1, displayPrint: 'none' }}>
        <Button variant="outlined" onClick={() => openDialog(CaseNumberDialog, { record })}>
          {caseNumber ? 'Change case number' : 'Add case number'}
        </Button>
        {isAdmin && (
          <Button
            variant="outlined"
            onClick={() => openDialog(hold ? ReleaseDialog : HoldDialog, { record })}>
            {hold ? 'Release hold' : 'Put on hold'}
          </Button>
        )}
      </Stack>
      {dialog}
    </>
  );
}

/** Shows and changes the case number and the hold of any record. */
export function CaseSection({ recordId }) {
  const query = useQuery({ queryKey: [RECORDS_PATH, recordId] });
  return (
    <Section title="Case and hold">
      <QueryResult query={query}>{(record) => <CaseDetails record={record} />}</QueryResult>
    </Section>
  );
}
