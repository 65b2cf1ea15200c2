import { Box, Card, Typography, useMediaQuery } from '@mui/material';
import { formatCount } from '@quadlight/common/text.js';
import { useQuery } from '@tanstack/react-query';
import { useParams, useSearchParams } from 'react-router';

import { IncidentActions } from './IncidentActions.jsx';
import { AreaOverview } from './areas/AreaOverview.jsx';
import { AreaSheet } from './areas/AreaSheet.jsx';
import { Feed } from './feed/Feed.jsx';
import { usePanelPath } from './incidentLocation.js';
import { useIncidentQuery } from './incidentQueries.js';
import { describeAudience, THREAD_STATUSES } from '../alerts/alertLabels.js';
import { DELIVERY_POLL_INTERVAL_MS } from '../alerts/sent/DeliveryCounts.jsx';
import { useCampusName } from '../api/directory.js';
import { Page } from '../components/layout/Page.jsx';
import { ColumnCard, Sheet } from '../components/layout/Sheet.jsx';
import { ErrorAlert } from '../components/status/ErrorAlert.jsx';
import { QueryResult } from '../components/status/QueryResult.jsx';
import { ElapsedTime } from '../components/text/ElapsedTime.jsx';
import { QueueMap } from '../dashboard/QueueMap.jsx';
import { HelpRequestMessages } from '../helpRequests/HelpRequestMessages.jsx';
import { HelpRequestSheet } from '../helpRequests/HelpRequestSheet.jsx';
import { getKindTitle } from '../helpRequests/helpRequestText.js';
import { useSelectedRequest } from '../helpRequests/useSelectedRequest.js';
import { useQueue } from '../live/useQueue.js';
import { TipCard } from '../tips/TipsPage.jsx';

const TOTALS_STYLE = {
  display: 'grid',
  gridTemplateColumns: { xs: '1fr 1fr', sm: 'repeat(3, 1fr)', lg: '3fr 4fr 4fr 4fr 5fr 5fr' },
  gap: 1,
  m: 0,
  p: 0,
};
const COLUMNS_STYLE = { display: 'grid', gap: 1.5, flex: { lg: '1 1 0' }, minHeight: { lg: 320 } };

function Subtitle({ alert, incident }) {
  const lastUpdate = alert.followUps.findLast(({ kind }) => kind === 'update');
  const receivedCount = Math.max(
    ...[alert, ...alert.followUps].map(({ delivery }) => delivery.receivedCount)
  );
  return (
    <>
      {describeAudience(alert, useCampusName())} · started <ElapsedTime since={alert.sentAt} /> ago
      {alert.status === 'active' && lastUpdate && (
        <>
          {' '}
          · last update <ElapsedTime since={lastUpdate.sentAt} /> ago
        </>
      )}
      {alert.status === 'active'
        ? ` · on ${formatCount(receivedCount, 'phone')}`
        : ` · ${THREAD_STATUSES[alert.status].label} · ${incident.endedAt ? 'ended' : 'open until its requests are closed'}`}
    </>
  );
}

function Total({ count, label, isUrgent }) {
  return (
    <Card
      component="li"
      sx={{ display: 'block', px: 1.75, py: 0.75, typography: 'body2', color: 'text.secondary' }}>
      <Typography
        component="span"
        variant="h1"
        color={isUrgent && count > 0 ? 'error' : 'textPrimary'}>
        {count?.toLocaleString() ?? '–'}
      </Typography>{' '}
      {label}
    </Card>
  );
}

function Totals({ incident: { hurtCount, helpRequestCount, rollCall } }) {
  return (
    <Box component="ul" aria-label="Totals" sx={TOTALS_STYLE}>
      <Total count={hurtCount} label="hurt" isUrgent />
      <Total count={helpRequestCount} label="need help" isUrgent />
      <Total count={rollCall.shelteringCount} label="sheltering" />
      <Total count={rollCall.safeCount} label="safe" />
      <Total count={rollCall.offCampusCount} label="not on campus" />
      {rollCall.askedAt ? (
        <Total count={rollCall.notAnsweredCount} label="not answered" />
      ) : (
        <Total label="not asked yet" />
      )}
    </Box>
  );
}

function RequestColumns({ requestId, closeTo }) {
  const query = useSelectedRequest(useQueue().helpRequests, requestId);
  return (
    <>
      <ColumnCard>
        <Sheet title={getKindTitle(query.data?.kind)} closeTo={closeTo}>
          <QueryResult query={query}>
            {(helpRequest) => <HelpRequestSheet helpRequest={helpRequest} />}
          </QueryResult>
        </Sheet>
        {query.data && <QueueMap helpRequest={query.data} />}
      </ColumnCard>
      {query.data && <HelpRequestMessages helpRequest={query.data} />}
    </>
  );
}

function SidePanel({ selection: { request, tip, area }, ...overviewProps }) {
  const closeTo = usePanelPath()();
  if (request) {
    return <RequestColumns key={request} requestId={request} closeTo={closeTo} />;
  }
  if (tip) {
    return <TipCard key={tip} tipId={tip} closeTo={closeTo} />;
  }
  return area ? <AreaSheet key={area} areaId={area} /> : <AreaOverview {...overviewProps} />;
}

function Columns({ incident, alertBuildingId, selection, isPanelOnly }) {
  const columns = selection.request ? '11fr 11fr 8fr' : '1fr 1fr';
  return (
    <Box
      sx={[
        {
          ...COLUMNS_STYLE,
          gridTemplate: { xs: 'auto / minmax(0, 1fr)', lg: `minmax(0, 1fr) / ${columns}` },
        },
        isPanelOnly && { '& > section': { display: 'none' } },
      ]}>
      <Feed incident={incident} />
      <SidePanel selection={selection} incident={incident} alertBuildingId={alertBuildingId} />
    </Box>
  );
}

export function IncidentPage() {
  const { alertId } = useParams();
  const query = useIncidentQuery();
  const incident = query.data;
  const { data: alert } = useQuery({
    queryKey: ['/staff/alerts', alertId],
    refetchInterval: Boolean(incident) && DELIVERY_POLL_INTERVAL_MS,
  });
  const isLoaded = Boolean(incident && alert);
  const selection = Object.fromEntries(useSearchParams()[0]);
  const isNarrow = useMediaQuery((theme) => theme.breakpoints.down('lg'));
  // On a narrow screen, the rest of the page would push an open building or record out of view.
  const isPanelOnly = isNarrow && Boolean(selection.request || selection.tip || selection.area);
  const subtitle = isLoaded ? <Subtitle alert={alert} incident={incident} /> : '…';

  return (
    <Page
      title={incident?.title ?? 'Incident'}
      subtitle={!isPanelOnly && subtitle}
      actions={
        isLoaded &&
        !isPanelOnly && (
          <IncidentActions alert={alert} hasRollCall={Boolean(incident.rollCall.askedAt)} />
        )
      }
      isFullHeight>
      <QueryResult query={query}>
        {() => (
          <>
            {!isPanelOnly && <Totals incident={incident} />}
            <Columns
              key={alertId}
              incident={incident}
              alertBuildingId={(alert?.followUps.at(-1) ?? alert)?.buildingId}
              selection={selection}
              isPanelOnly={isPanelOnly}
            />
            <ErrorAlert error={query.error} title="These numbers are not updating." />
          </>
        )}
      </QueryResult>
    </Page>
  );
}
