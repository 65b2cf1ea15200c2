import { Button, Link, Stack, Typography } from '@mui/material';
import { caseNumberSchema } from '@quadlight/common/schemas/records.js';
import { useQuery } from '@tanstack/react-query';
import { Link as RouterLink } from 'react-router';

import { HoldButton, HoldNotice } from './Hold.jsx';
import { RECORDS_PATH } from './recordLabels.js';
import { FormDialog } from '../components/dialogs/FormDialog.jsx';
import { useDialog } from '../components/dialogs/useDialog.jsx';
import { FormTextField } from '../components/forms/FormTextField.jsx';
import { useSaveRecord } from '../components/forms/useSaveRecord.js';
import { Section } from '../components/layout/Section.jsx';
import { FactList } from '../components/lists/FactList.jsx';
import { QueryResult } from '../components/status/QueryResult.jsx';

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

function CaseDetails({ record }) {
  const [dialog, openDialog] = useDialog();
  const { reference, caseNumber, hold, heldIncidentId } = record;

  return (
    <>
      <FactList facts={{ Reference: reference, 'Case number': caseNumber || 'None' }} />
      {hold && <HoldNotice hold={hold} />}
      {heldIncidentId && (
        <Typography>
          It is kept as part of{' '}
          <Link component={RouterLink} to={`/incidents/${heldIncidentId}/record`}>
            an incident on hold
          </Link>
          .
        </Typography>
      )}
      {!hold && !heldIncidentId && (
        <Typography color="textSecondary">
          It is deleted when its retention period ends, unless an administrator puts it on hold.
        </Typography>
      )}
      <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1, displayPrint: 'none' }}>
        <Button variant="outlined" onClick={() => openDialog(CaseNumberDialog, { record })}>
          {caseNumber ? 'Change case number' : 'Add case number'}
        </Button>
        <HoldButton listPath={RECORDS_PATH} record={record} />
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
