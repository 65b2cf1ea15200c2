import { mdiClockOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';

import { CancelScheduleButton } from './CancelScheduleButton.jsx';
import { ScheduledAlertRow } from './ScheduledAlertRow.jsx';
import { Introduction } from '../../components/layout/Introduction.jsx';
import { RowList } from '../../components/lists/ListRow.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { SCHEDULED_ALERTS_QUERY } from '../../live/useQueue.js';

export function ScheduledAlertsPage() {
  const query = useQuery(SCHEDULED_ALERTS_QUERY);

  return (
    <>
      <Introduction>
        These go out by themselves, also when no console is open. Open one to change it.
      </Introduction>
      <QueryResult
        query={query}
        empty={
          <EmptyState
            icon={mdiClockOutline}
            title="Nothing is scheduled"
            description="In a new alert, open More options and turn on Send later."
          />
        }>
        {(scheduledAlerts) => (
          <RowList label="Scheduled alerts">
            {scheduledAlerts.map((scheduledAlert) => (
              <ScheduledAlertRow
                key={scheduledAlert.id}
                scheduledAlert={scheduledAlert}
                actions={<CancelScheduleButton scheduledAlert={scheduledAlert} />}
              />
            ))}
          </RowList>
        )}
      </QueryResult>
    </>
  );
}
