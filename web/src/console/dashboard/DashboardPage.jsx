import { useQuery } from '@tanstack/react-query';
import { useSearchParams } from 'react-router';

import { Queue } from './Queue.jsx';
import { QueueMap } from './QueueMap.jsx';
import { useBuildingGroups } from './useBuildingGroups.js';
import { SetupChecklist } from '../admin/SetupChecklist.jsx';
import { NewAlertButton } from '../alerts/NewAlertButton.jsx';
import { ActiveAlerts } from '../alerts/sent/ActiveAlerts.jsx';
import { Page } from '../components/layout/Page.jsx';
import { ColumnCard, Sheet } from '../components/layout/Sheet.jsx';
import { SplitView } from '../components/layout/SplitView.jsx';
import { QueryResult } from '../components/status/QueryResult.jsx';
import { HelpRequestMessages } from '../helpRequests/HelpRequestMessages.jsx';
import { HelpRequestSheet } from '../helpRequests/HelpRequestSheet.jsx';
import { HELP_REQUESTS_PATH } from '../helpRequests/helpRequestText.js';
import { useQueue } from '../live/useQueue.js';
import { WalkCard } from '../walks/WalkCard.jsx';

/** The queue has the newest record. The fetched one keeps a request on screen after it closes. */
function useSelectedRequest(helpRequests, requestId) {
  const { data, error, isError, refetch } = useQuery({
    queryKey: [HELP_REQUESTS_PATH, requestId],
    enabled: Boolean(requestId),
  });
  return { data: helpRequests.find(({ id }) => id === requestId) ?? data, error, isError, refetch };
}

function getColumns({ helpRequest, walkId }) {
  if (helpRequest) {
    return '10fr 11fr 9fr';
  }
  return walkId ? '1fr 2fr' : '21fr 20fr';
}

export function DashboardPage() {
  const [searchParams] = useSearchParams();
  const walkId = searchParams.get('walk');
  const requestId = searchParams.get('request') ?? '';
  const selectedId = requestId || walkId;
  const queue = useQueue();
  const grouping = useBuildingGroups(queue.helpRequests);
  const requestQuery = useSelectedRequest(queue.helpRequests, requestId);
  const helpRequest = requestQuery.data;

  return (
    <Page title="Dashboard" actions={<NewAlertButton />} isFullHeight>
      <ActiveAlerts sx={{ display: { xs: selectedId ? 'none' : 'flex', lg: 'flex' } }} />
      <SplitView
        columns={getColumns({ helpRequest, walkId })}
        hasSelection={Boolean(selectedId)}
        list={
          <>
            <Queue queue={queue} grouping={grouping} selectedId={selectedId} />
            <SetupChecklist />
          </>
        }>
        {walkId ? (
          <WalkCard key={walkId} walkId={walkId} closeTo="/" />
        ) : (
          <ColumnCard>
            {requestId && (
              <Sheet key={requestId} title="Help request" closeTo="/">
                <QueryResult query={requestQuery}>
                  {() => <HelpRequestSheet helpRequest={helpRequest} />}
                </QueryResult>
              </Sheet>
            )}
            <QueueMap
              helpRequests={queue.helpRequests}
              grouping={grouping}
              helpRequest={helpRequest}
            />
          </ColumnCard>
        )}
        {helpRequest && <HelpRequestMessages helpRequest={helpRequest} />}
      </SplitView>
    </Page>
  );
}
