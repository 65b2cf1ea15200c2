import { mdiCellphoneCheck, mdiFlask } from '@mdi/js';
import { Button } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';

import { EnrollmentButton } from '../../components/enrollment/EnrollmentButton.jsx';
import { EnrollmentRow } from '../../components/enrollment/EnrollmentRow.jsx';
import { Icon } from '../../components/icons/Icon.jsx';
import { Introduction } from '../../components/layout/Introduction.jsx';
import { RowList } from '../../components/lists/ListRow.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';

const TEST_DEVICES_PATH = '/staff/test-devices';

export function TestPhonesPage() {
  const query = useQuery({ queryKey: [TEST_DEVICES_PATH] });

  return (
    <>
      <Introduction
        action={
          <>
            <EnrollmentButton label="Add a test phone" listPath={TEST_DEVICES_PATH} />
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
              <EnrollmentRow
                key={testDevice.id}
                enrollment={testDevice}
                listPath={TEST_DEVICES_PATH}>
                This phone will stop getting tests. It still gets real alerts and drills.
              </EnrollmentRow>
            ))}
          </RowList>
        )}
      </QueryResult>
    </>
  );
}
