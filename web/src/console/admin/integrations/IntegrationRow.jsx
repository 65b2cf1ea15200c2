import { mdiAlert, mdiBullhorn, mdiCheckCircle, mdiKey, mdiRss, mdiTimerSand } from '@mdi/js';
import { Alert, Button, Typography } from '@mui/material';

import { INTEGRATIONS_PATH, RevokeDialog } from './IntegrationDialogs.jsx';
import { RecentMessagesDialog } from './RecentMessagesDialog.jsx';
import { useCampusName } from '../../api/directory.js';
import { useRecordAction } from '../../api/useRecordAction.js';
import { ListRow } from '../../components/lists/ListRow.jsx';
import { ChipRow, StatusChip } from '../../components/status/StatusChip.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';

function Detail({ children }) {
  return (
    <Typography variant="body2" sx={{ mt: 0.5, overflowWrap: 'anywhere' }}>
      {children}
    </Typography>
  );
}

function getFeedAppearance({ feedFailingSince, feedSucceededAt }) {
  if (feedFailingSince) {
    return { label: 'Feed is failing', icon: mdiAlert, tone: 'warning' };
  }
  return feedSucceededAt
    ? { label: 'Feed is working', icon: mdiCheckCircle, tone: 'success' }
    : { label: 'Checking the feed', icon: mdiTimerSand, tone: 'info' };
}

function FeedStatus({ integration }) {
  const { feedUrl, feedSucceededAt, feedFailedAt, feedError } = integration;
  const { formatRecentTime } = useTimeFormat();
  return (
    <>
      <ChipRow>
        <StatusChip {...getFeedAppearance(integration)} />
      </ChipRow>
      <Detail>
        Reads from {new URL(feedUrl).host} · Last success:{' '}
        {feedSucceededAt ? formatRecentTime(feedSucceededAt) : 'none yet'}
      </Detail>
      {feedError && (
        <Detail>
          Last error: {formatRecentTime(feedFailedAt)} · {feedError}
        </Detail>
      )}
    </>
  );
}

function WebhookStatus({ integration, testResult }) {
  const { webhookUrl, includesDrills, hasAllCampuses, defaultCampusIds } = integration;
  const campusText = defaultCampusIds.map(useCampusName()).join(', ') || 'the whole district only';
  return (
    <>
      <Detail>
        Sends {includesDrills ? 'alerts and drills' : 'alerts'} for{' '}
        {hasAllCampuses ? 'every campus' : campusText} to {new URL(webhookUrl).host}
      </Detail>
      {testResult && (
        <Alert severity={testResult.isDelivered ? 'success' : 'warning'} sx={{ my: 1 }}>
          {testResult.isDelivered
            ? 'The webhook accepted the test.'
            : `The webhook did not accept the test. ${testResult.error}`}
        </Alert>
      )}
    </>
  );
}

function getIcon({ feedUrl, webhookUrl }) {
  if (feedUrl) {
    return mdiRss;
  }
  return webhookUrl ? mdiBullhorn : mdiKey;
}

function RowButton({ label, subject, ...buttonProps }) {
  return (
    <Button aria-label={`${label}: ${subject}`} {...buttonProps}>
      {label}
    </Button>
  );
}

export function IntegrationRow({ integration, openDialog, onEdit }) {
  const { id, name, defaultCampusIds, feedUrl, webhookUrl, createdAt, revokedAt } = integration;
  const { formatDate } = useTimeFormat();
  const testMutation = useRecordAction({
    listPath: INTEGRATIONS_PATH,
    id,
    action: 'test',
    hasErrorToast: true,
  });
  const campusText = defaultCampusIds.map(useCampusName()).join(', ') || 'none';
  const rowProps = {
    icon: getIcon(integration),
    title: name,
    subtitle: `Created ${formatDate(createdAt)} · Default campuses: ${campusText}`,
  };

  if (revokedAt) {
    return (
      <ListRow {...rowProps} tone="neutral">
        <StatusChip label={`Revoked ${formatDate(revokedAt)}`} />
      </ListRow>
    );
  }
  return (
    <ListRow
      {...rowProps}
      tone="primary"
      actions={
        <>
          <RowButton label="Edit" subject={name} onClick={onEdit} />
          <RowButton
            label="Revoke"
            subject={name}
            color="error"
            onClick={() => openDialog(RevokeDialog, { integration })}
          />
        </>
      }>
      {feedUrl && <FeedStatus integration={integration} />}
      {webhookUrl && <WebhookStatus integration={integration} testResult={testMutation.data} />}
      <ChipRow>
        <RowButton
          label="Recent messages"
          subject={name}
          size="small"
          variant="outlined"
          onClick={() => openDialog(RecentMessagesDialog, { integration })}
        />
        {webhookUrl && (
          <RowButton
            label="Send test"
            subject={name}
            size="small"
            variant="outlined"
            loading={testMutation.isPending}
            onClick={() => testMutation.mutate()}
          />
        )}
      </ChipRow>
    </ListRow>
  );
}
