import { Stack, Typography } from '@mui/material';
import { isClosingKind } from '@quadlight/common/alerts.js';
import { useQuery } from '@tanstack/react-query';
import { Navigate, useParams } from 'react-router';

import { ClerySection } from './ClerySection.jsx';
import { DELIVERY_POLL_INTERVAL_MS, DeliveryCounts } from './DeliveryCounts.jsx';
import { MailResults } from './MailResults.jsx';
import { PhotoSection } from './PhotoSection.jsx';
import { TipsSection } from './TipsSection.jsx';
import { WebhookResults } from './WebhookResults.jsx';
import { useCampusName } from '../../api/directory.js';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { FactList } from '../../components/lists/FactList.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { StatusChip } from '../../components/status/StatusChip.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';
import { IncidentLink } from '../../incidents/IncidentLink.jsx';
import {
  CLERY_CATEGORIES,
  describeAudience,
  FOLLOW_UPS,
  MODES,
  SEVERITIES,
  THREAD_STATUSES,
} from '../alertLabels.js';
import { FollowUpButtons } from '../followUps/FollowUpButtons.jsx';
import { PrefilledFollowUpDialog } from '../followUps/PrefilledFollowUpDialog.jsx';
import { AlertText } from '../text/AlertText.jsx';
import { usePublishedGuides } from '../text/useAlertValues.js';

function AlertRecord({ alert }) {
  const { formatDateTime } = useTimeFormat();
  const getCampusName = useCampusName();
  const guide = usePublishedGuides().find(({ id }) => id === alert.guideId);
  return (
    <Section
      title={FOLLOW_UPS[alert.kind]?.label ?? 'Original alert'}
      actions={<DeliveryCounts delivery={alert.delivery} />}>
      <AlertText alert={alert} />
      <FactList
        facts={{
          To: describeAudience(alert, getCampusName),
          Sent: formatDateTime(alert.sentAt),
          By: alert.authorName,
          Building: alert.buildingName,
          Guide: guide?.title,
          'Active until': !isClosingKind(alert.kind) && formatDateTime(alert.expiresAt),
          'Clery category': CLERY_CATEGORIES[alert.cleryCategory].label,
        }}
      />
      <MailResults delivery={alert.delivery} />
      <WebhookResults deliveries={alert.webhookDeliveries} />
    </Section>
  );
}

function AlertThread({ alert }) {
  const [dialog, openDialog] = useDialog();
  if (alert.parentId) {
    return <Navigate to={`/alerts/${alert.parentId}`} replace />;
  }
  return (
    <>
      <Stack direction="row" sx={{ flexWrap: 'wrap', alignItems: 'center', gap: 1.5 }}>
        <Stack direction="row" spacing={0.5} sx={{ flexGrow: 1 }}>
          {alert.mode !== 'live' && <StatusChip {...MODES[alert.mode]} />}
          <StatusChip {...SEVERITIES[alert.severity]} />
          <StatusChip {...THREAD_STATUSES[alert.status]} />
        </Stack>
        <IncidentLink alert={alert} />
        {!isClosingKind(alert.status) && (
          <FollowUpButtons
            onSelect={(kind) => openDialog(PrefilledFollowUpDialog, { alert, kind })}
          />
        )}
      </Stack>
      {[alert, ...alert.followUps].reverse().map((threadAlert) => (
        <AlertRecord key={threadAlert.id} alert={threadAlert} />
      ))}
      {alert.photoId && <PhotoSection alert={alert} />}
      <TipsSection alertId={alert.id} />
      <Typography variant="body2" color="textSecondary">
        “Relay accepted” counts the pushes that the push relay took, which may not have arrived.
        “Waiting” pushes go out as soon as the relay takes them, so you do not need to send again.
        Only “received” is confirmed by phones, and a closed app confirms when it is next opened.
      </Typography>
      <ClerySection alert={alert} />
      {dialog}
    </>
  );
}

export function AlertPage() {
  const { alertId } = useParams();
  const query = useQuery({
    queryKey: ['/staff/alerts', alertId],
    refetchInterval: ({ state }) => Boolean(state.data) && DELIVERY_POLL_INTERVAL_MS,
  });

  return (
    <Page title={query.data?.title ?? 'Alert'} backTo="/alerts">
      <QueryResult query={query}>{(alert) => <AlertThread alert={alert} />}</QueryResult>
    </Page>
  );
}
