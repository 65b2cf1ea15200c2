import { mdiCellphoneCheck, mdiFlask } from '@mdi/js';
import { Button } from '@mui/material';
import { nameSchema } from '@quadlight/common/schemas/fields.js';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';
import * as z from 'zod';

import { TEST_DEVICES_PATH, TestPhoneRow } from './TestPhoneRow.jsx';
import { sendRequest } from '../../../ui/request.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { AddButton } from '../../components/buttons/AddButton.jsx';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { Icon } from '../../components/icons/Icon.jsx';
import { Introduction } from '../../components/layout/Introduction.jsx';
import { RowList } from '../../components/lists/ListRow.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';

const testPhoneSchema = z.object({ label: nameSchema });

function TestPhoneDialog({ onClose }) {
  const mutation = useApiMutation(
    (body) => sendRequest(TEST_DEVICES_PATH, { method: 'POST', body }),
    { refreshPaths: [TEST_DEVICES_PATH] }
  );
  return (
    <FormDialog
      title="Add a test phone"
      submitLabel="Get a code"
      maxWidth="xs"
      schema={testPhoneSchema}
      defaultValues={{ label: '' }}
      onSubmit={mutation.mutateAsync}
      onClose={onClose}>
      <FormTextField name="label" label="Whose phone is it?" autoFocus />
    </FormDialog>
  );
}

export function TestPhonesPage() {
  const query = useQuery({ queryKey: [TEST_DEVICES_PATH] });
  const [dialog, openDialog] = useDialog();

  return (
    <>
      <Introduction
        action={
          <>
            <AddButton variant="outlined" onClick={() => openDialog(TestPhoneDialog)}>
              Add a test phone
            </AddButton>
            <Button
              component={Link}
              to="/alerts/new?mode=test"
              variant="contained"
              startIcon={<Icon path={mdiFlask} />}>
              Send a test
            </Button>
          </>
        }>
        A test reaches these phones and no others.
      </Introduction>
      <QueryResult
        query={query}
        empty={
          <EmptyState
            icon={mdiCellphoneCheck}
            title="No test phones"
            description="Add a phone to get a short code, then enter the code in the app on that phone."
          />
        }>
        {(testDevices) => (
          <RowList label="Test phones">
            {testDevices.map((testDevice) => (
              <TestPhoneRow key={testDevice.id} testDevice={testDevice} />
            ))}
          </RowList>
        )}
      </QueryResult>
      {dialog}
    </>
  );
}
