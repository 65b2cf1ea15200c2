import { mdiCellphoneCheck, mdiCellphoneKey, mdiCellphoneOff, mdiFlask } from '@mdi/js';
import { Button, Typography } from '@mui/material';
import { nameSchema } from '@quadlight/common/schemas/fields.js';
import { getElapsedMs } from '@quadlight/common/time.js';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';
import * as z from 'zod';

import { sendRequest } from '../../../ui/request.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { AddButton } from '../../components/buttons/AddButton.jsx';
import { DeleteButton } from '../../components/buttons/DeleteButton.jsx';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { Icon } from '../../components/icons/Icon.jsx';
import { Introduction } from '../../components/layout/Introduction.jsx';
import { ListRow, RowList } from '../../components/lists/ListRow.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';
import { useClockValue } from '../../live/serverClock.js';

const TEST_DEVICES_PATH = '/staff/test-devices';

const testPhoneSchema = z.object({ label: nameSchema });

function describeEnrollment({ enrolledAt, codeExpiresAt, code }, { isExpired, formatRecentTime }) {
  if (enrolledAt) {
    const subtitle = `Enrolled ${formatRecentTime(enrolledAt)}`;
    return { icon: mdiCellphoneCheck, tone: 'success', subtitle };
  }
  if (isExpired) {
    const subtitle = 'The code expired. Delete this phone and add it again.';
    return { icon: mdiCellphoneOff, tone: 'neutral', subtitle };
  }
  const subtitle = `In the app’s Settings, choose “Test phone” and enter this code by ${formatRecentTime(codeExpiresAt)}.`;
  return { icon: mdiCellphoneKey, tone: 'info', subtitle, code };
}

function TestPhoneRow({ testDevice }) {
  const { formatRecentTime } = useTimeFormat();
  const isExpired = useClockValue((now) => getElapsedMs(testDevice.codeExpiresAt, now) >= 0);
  const { code, ...rowProps } = describeEnrollment(testDevice, { isExpired, formatRecentTime });

  return (
    <ListRow
      {...rowProps}
      title={testDevice.label}
      actions={
        <DeleteButton name={testDevice.label} listPath={TEST_DEVICES_PATH} id={testDevice.id}>
          This phone will stop getting tests. It still gets real alerts and drills.
        </DeleteButton>
      }>
      {code && (
        <Typography component="code" variant="h1" sx={{ letterSpacing: 4 }}>
          {code}
        </Typography>
      )}
    </ListRow>
  );
}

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
