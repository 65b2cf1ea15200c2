import { mdiAlertOctagon } from '@mdi/js';
import { Navigate } from 'react-router';

import { INCIDENTS_PATH } from './incidentQueries.js';
import { NewAlertButton } from '../alerts/NewAlertButton.jsx';
import { useCampusName } from '../api/directory.js';
import { Page } from '../components/layout/Page.jsx';
import { ListRow, RowList } from '../components/lists/ListRow.jsx';
import { PagedList } from '../components/lists/PagedList.jsx';
import { EmptyState } from '../components/status/EmptyState.jsx';
import { StatusChip } from '../components/status/StatusChip.jsx';
import { useTimeFormat } from '../components/text/useTimeFormat.js';

function IncidentRow({ incident: { id, title, campusIds, sentAt, endedAt } }) {
  const { formatDateTime } = useTimeFormat();
  const tone = endedAt ? 'neutral' : 'error';
  return (
    <ListRow
      to={`/incidents/${id}`}
      icon={mdiAlertOctagon}
      tone={tone}
      title={title}
      subtitle={`${campusIds.map(useCampusName()).join(', ')} · ${formatDateTime(sentAt)}`}
      trailing={<StatusChip tone={tone} label={endedAt ? 'Ended' : 'In progress'} />}
    />
  );
}

function IncidentList({ incidents, shouldOpenCurrent }) {
  const openIncidents = incidents.filter(({ endedAt }) => !endedAt);
  if (shouldOpenCurrent && openIncidents.length === 1) {
    return <Navigate to={`/incidents/${openIncidents[0].id}`} replace />;
  }
  return (
    <RowList label="Incidents">
      {[...openIncidents, ...incidents.filter(({ endedAt }) => endedAt)].map((incident) => (
        <IncidentRow key={incident.id} incident={incident} />
      ))}
    </RowList>
  );
}

/** With `shouldOpenCurrent` it goes straight to the incident in progress, if there is exactly one. */
export function IncidentListPage({ shouldOpenCurrent = false }) {
  return (
    <Page title="Incidents" actions={<NewAlertButton />}>
      <PagedList
        queryKey={[INCIDENTS_PATH]}
        timeField="sentAt"
        gcTime={0}
        empty={
          <EmptyState
            icon={mdiAlertOctagon}
            title="No incidents"
            description="Every emergency alert, live or drill, gets its page here as soon as it is sent."
          />
        }>
        {(incidents) => (
          <IncidentList incidents={incidents} shouldOpenCurrent={shouldOpenCurrent} />
        )}
      </PagedList>
    </Page>
  );
}
