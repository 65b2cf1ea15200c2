import { mdiBellRing } from '@mdi/js';
import { Alert, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';

import { StepsSection } from './StepsSection.jsx';
import { TestPageButton } from './TestPageButton.jsx';
import { DUTY_DEVICES_PATH, PAGING_PATHS, STEPS_PATH } from './pagingPaths.js';
import { EnrollmentButton } from '../../components/enrollment/EnrollmentButton.jsx';
import { EnrollmentRow } from '../../components/enrollment/EnrollmentRow.jsx';
import { Icon } from '../../components/icons/Icon.jsx';
import { Columns } from '../../components/layout/Columns.jsx';
import { Introduction } from '../../components/layout/Introduction.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { RowList } from '../../components/lists/ListRow.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { POLLING_OPTIONS, useServerStatus } from '../../live/useServerStatus.js';

function DutyPhoneRow({ dutyDevice }) {
  return (
    <EnrollmentRow
      enrollment={dutyDevice}
      listPath={DUTY_DEVICES_PATH}
      refreshPaths={PAGING_PATHS}
      action={
        dutyDevice.enrolledAt && (
          <TestPageButton dutyDevice={dutyDevice} aria-label={`Test: ${dutyDevice.label}`}>
            Test
          </TestPageButton>
        )
      }>
      This phone will get no more pages. A step that has nobody else is deleted too.
    </EnrollmentRow>
  );
}

function DutyPhonesSection({ dutyDevices }) {
  const isPushConfigured = useServerStatus().data?.isPushConfigured ?? true;
  return (
    <Section
      title="Duty phones"
      actions={<EnrollmentButton label="Add a duty phone" listPath={DUTY_DEVICES_PATH} />}>
      <Typography variant="body2" color="textSecondary">
        Add a phone to get a short code, enter the code in the Quadlight app on that phone, then put
        the phone in a step.
      </Typography>
      {!isPushConfigured && (
        <Alert severity="warning">
          This server has no push relay, so it can page only by email.
        </Alert>
      )}
      {dutyDevices.length > 0 && (
        <RowList label="Phones">
          {dutyDevices.map((dutyDevice) => (
            <DutyPhoneRow key={dutyDevice.id} dutyDevice={dutyDevice} />
          ))}
        </RowList>
      )}
    </Section>
  );
}

export function PagingPage() {
  const devicesQuery = useQuery({ queryKey: [DUTY_DEVICES_PATH], ...POLLING_OPTIONS });
  const stepsQuery = useQuery({ queryKey: [STEPS_PATH] });

  return (
    <Page title="Paging">
      <Introduction
        action={
          <TestPageButton variant="contained" startIcon={<Icon path={mdiBellRing} />}>
            Send a test page
          </TestPageButton>
        }>
        An alarm that nobody acknowledges pages these people until somebody does.
      </Introduction>
      <QueryResult query={devicesQuery}>
        {(dutyDevices) => (
          <Columns sx={{ alignItems: 'start' }}>
            <DutyPhonesSection dutyDevices={dutyDevices} />
            <QueryResult query={stepsQuery}>
              {({ steps }) => (
                <StepsSection
                  steps={steps}
                  dutyDevices={dutyDevices.filter(({ enrolledAt }) => enrolledAt)}
                />
              )}
            </QueryResult>
          </Columns>
        )}
      </QueryResult>
    </Page>
  );
}
