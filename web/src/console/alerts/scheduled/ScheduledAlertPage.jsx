import { Alert, AlertTitle, Button, Link, Stack } from '@mui/material';
import { DEFAULT_ALERT_DURATION_MS } from '@quadlight/common/alerts.js';
import { getElapsedMs } from '@quadlight/common/time.js';
import { useQuery } from '@tanstack/react-query';
import { useFormContext, useWatch } from 'react-hook-form';
import { Link as RouterLink, useNavigate, useParams } from 'react-router';

import { CancelScheduleButton } from './CancelScheduleButton.jsx';
import { useDistrict } from '../../api/directory.js';
import { ActionButton } from '../../components/buttons/ActionButton.jsx';
import { setFormValues } from '../../components/forms/setFormValues.js';
import { formatTimeInput } from '../../components/forms/timeInput.js';
import { Page } from '../../components/layout/Page.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';
import { AlertComposer } from '../composer/AlertComposer.jsx';
import { SCHEDULED_ALERTS_PATH } from '../composer/useSendAlert.js';
import { AlertText } from '../text/AlertText.jsx';
import { createBuildingValues, createTextValues } from '../text/textValues.js';

const FAILURE_REASONS = {
  overdue: 'The server could not send it within 15 minutes of that time.',
  invalid_expiry: 'Its end time had passed before the server could send it.',
  invalid_target: 'Its campus was deleted.',
};
const BUTTON_ROW_STYLE = { flexWrap: 'wrap', gap: 1, mt: 0.5, p: 0.75 };

function createComposerValues(scheduledAlert, timeZone) {
  const { mode, severity, allCampuses, campusIds, guideId, photoId, sendAt, expiresAt } =
    scheduledAlert;
  return {
    ...createTextValues(scheduledAlert),
    ...createBuildingValues(scheduledAlert),
    mode,
    severity,
    allCampuses,
    campusIds,
    guideId,
    photoId,
    photoAltText: scheduledAlert.photoAltText ?? '',
    cleryCategory: scheduledAlert.cleryCategory ?? '',
    expiry: expiresAt ? getElapsedMs(sendAt, expiresAt) : DEFAULT_ALERT_DURATION_MS,
    isScheduled: scheduledAlert.status === 'pending',
    sendAt: formatTimeInput(sendAt, timeZone),
    revision: scheduledAlert.revision,
  };
}

function ScheduleStatus({ scheduledAlert }) {
  const { id, status, sendAt, authorName, failureCode, isAlarming } = scheduledAlert;
  const timeText = useTimeFormat().formatSendTime(sendAt);

  return (
    <Alert severity={status === 'missed' ? 'error' : 'info'}>
      {status === 'missed' ? (
        <>
          <strong>This alert was not sent.</strong> It was due {timeText}.{' '}
          {FAILURE_REASONS[failureCode]} If it still applies, review and send it below.
        </>
      ) : (
        `${authorName} scheduled this alert for ${timeText}.`
      )}
      <Stack direction="row" sx={BUTTON_ROW_STYLE}>
        {isAlarming && (
          <ActionButton
            listPath={SCHEDULED_ALERTS_PATH}
            id={id}
            action="acknowledge"
            variant="contained"
            color="error">
            Acknowledge
          </ActionButton>
        )}
        <CancelScheduleButton scheduledAlert={scheduledAlert} />
      </Stack>
    </Alert>
  );
}

/** Shows a colleague's change. The server refuses this form until one version has been chosen. */
function RevisionNotice({ scheduledAlert, latestValues }) {
  const form = useFormContext();
  const { formatSendTime } = useTimeFormat();
  const { revision, authorName, sendAt } = scheduledAlert;

  if (useWatch({ name: 'revision' }) === revision) {
    return null;
  }
  return (
    <Alert severity="warning" sx={{ order: -1 }}>
      <AlertTitle>
        {authorName} has changed this alert. It goes out {formatSendTime(sendAt)}:
      </AlertTitle>
      <AlertText alert={scheduledAlert} />
      <Stack direction="row" sx={BUTTON_ROW_STYLE}>
        <Button size="small" variant="outlined" onClick={() => setFormValues(form, latestValues)}>
          Use their version
        </Button>
        <Button size="small" variant="outlined" onClick={() => setFormValues(form, { revision })}>
          Keep editing mine
        </Button>
      </Stack>
    </Alert>
  );
}

function ScheduleEditor({ scheduledAlert, timeZone }) {
  const { id, status } = scheduledAlert;
  const navigate = useNavigate();
  const values = createComposerValues(scheduledAlert, timeZone);

  if (status === 'sent') {
    return (
      <Alert severity="success">
        This alert has been sent, so it can no longer be changed.{' '}
        <Link component={RouterLink} to={`/alerts/${id}`}>
          Open the sent alert
        </Link>
      </Alert>
    );
  }
  if (status === 'cancelled') {
    return <Alert severity="info">This alert was cancelled. It will not be sent.</Alert>;
  }
  return (
    <>
      <ScheduleStatus scheduledAlert={scheduledAlert} />
      <AlertComposer
        key={id}
        path="/staff/alerts"
        draftName={`scheduledAlert:${id}`}
        initialValues={values}
        canSchedule
        scheduledAlertId={id}
        onSent={(alert) => navigate(`/alerts/${alert.id}`, { replace: true })}>
        <RevisionNotice scheduledAlert={scheduledAlert} latestValues={values} />
      </AlertComposer>
    </>
  );
}

export function ScheduledAlertPage() {
  const query = useQuery({ queryKey: [SCHEDULED_ALERTS_PATH, useParams().alertId], gcTime: 0 });
  const districtQuery = useDistrict();

  return (
    <Page title="Scheduled alert" backTo="/alerts/scheduled">
      <QueryResult query={districtQuery}>
        {({ timeZone }) => (
          <QueryResult query={query}>
            {(scheduledAlert) => (
              <ScheduleEditor scheduledAlert={scheduledAlert} timeZone={timeZone} />
            )}
          </QueryResult>
        )}
      </QueryResult>
    </Page>
  );
}
