import { useMediaQuery } from '@mui/material';
import { useState } from 'react';
import { useSearchParams } from 'react-router';

import { Queue } from './Queue.jsx';
import { QueueMap } from './QueueMap.jsx';
import { NewAlertButton } from '../alerts/NewAlertButton.jsx';
import { ActiveAlerts } from '../alerts/sent/ActiveAlerts.jsx';
import { useStoredState } from '../components/forms/useStoredState.js';
import { Page } from '../components/layout/Page.jsx';
import { ColumnCard, Sheet } from '../components/layout/Sheet.jsx';
import { SplitView } from '../components/layout/SplitView.jsx';
import { QueryResult } from '../components/status/QueryResult.jsx';
import { HelpRequestMessages } from '../helpRequests/HelpRequestMessages.jsx';
import { HelpRequestSheet } from '../helpRequests/HelpRequestSheet.jsx';
import { groupByBuilding } from '../helpRequests/helpRequestOrder.js';
import { getKindTitle } from '../helpRequests/helpRequestText.js';
import { useSelectedRequest } from '../helpRequests/useSelectedRequest.js';
import { useQueue } from '../live/useQueue.js';
import { WalkCard } from '../walks/WalkCard.jsx';

const SURGE_REQUEST_COUNT = 10;

/**
 * Leaves the requests of new devices out of `visibleRequests` while `isActive`. It turns itself off
 * below SURGE_REQUEST_COUNT requests, so that a forgotten filter hides nothing later.
 */
function useNewDeviceFilter(helpRequests) {
  const [isActive, setIsActive] = useState(false);
  const otherRequests = helpRequests.filter(({ isNewDevice }) => !isNewDevice);
  const newDeviceCount = helpRequests.length - otherRequests.length;
  const isAvailable = newDeviceCount > 0 && helpRequests.length >= SURGE_REQUEST_COUNT;

  if (isActive && !isAvailable) {
    setIsActive(false);
  }
  return {
    isAvailable,
    isActive,
    setIsActive,
    newDeviceCount,
    visibleRequests: isActive ? otherRequests : helpRequests,
  };
}

/**
 * Groups `helpRequests` by building from SURGE_REQUEST_COUNT requests, unless `setIsGrouped`
 * overrides that. At most one group is expanded.
 */
function useBuildingGroups(helpRequests) {
  const [groupingChoice, setIsGrouped] = useStoredState('isGrouped', null);
  const [expandedId, setExpandedId] = useState(null);
  const canGroup = helpRequests.length > 1;
  const isGrouped = canGroup && (groupingChoice ?? helpRequests.length >= SURGE_REQUEST_COUNT);
  const groups = isGrouped ? groupByBuilding(helpRequests) : [];

  return {
    canGroup,
    isGrouped,
    setIsGrouped,
    groups,
    expandedId: groups.find(({ id }) => id === expandedId)?.id,
    toggleGroup: (id) => setExpandedId(id === expandedId ? null : id),
  };
}

function getColumns({ helpRequest, walkId }) {
  if (helpRequest) {
    return '10fr 11fr 9fr';
  }
  return walkId ? '1fr 2fr' : '21fr 20fr';
}

function QueueColumns() {
  const [searchParams] = useSearchParams();
  const walkId = searchParams.get('walk');
  const requestId = searchParams.get('request') ?? '';
  const selectedId = requestId || walkId;
  const queue = useQueue();
  const filter = useNewDeviceFilter(queue.helpRequests);
  const grouping = useBuildingGroups(filter.visibleRequests);
  const requestQuery = useSelectedRequest(queue.helpRequests, requestId);
  const helpRequest = requestQuery.data;

  return (
    <SplitView
      columns={getColumns({ helpRequest, walkId })}
      hasSelection={Boolean(selectedId)}
      list={<Queue queue={queue} filter={filter} grouping={grouping} selectedId={selectedId} />}>
      {walkId ? (
        <WalkCard key={walkId} walkId={walkId} closeTo="/" />
      ) : (
        <ColumnCard>
          {requestId && (
            <Sheet key={requestId} title={getKindTitle(helpRequest?.kind)} closeTo="/">
              <QueryResult query={requestQuery}>
                {() => <HelpRequestSheet helpRequest={helpRequest} />}
              </QueryResult>
            </Sheet>
          )}
          <QueueMap
            helpRequests={filter.visibleRequests}
            grouping={grouping}
            helpRequest={helpRequest}
          />
        </ColumnCard>
      )}
      {helpRequest && <HelpRequestMessages helpRequest={helpRequest} />}
    </SplitView>
  );
}

export function DashboardPage() {
  const [searchParams] = useSearchParams();
  const hasSelection = searchParams.has('request') || searchParams.has('walk');
  const isNarrow = useMediaQuery((theme) => theme.breakpoints.down('sm'));

  return (
    <Page title="Dashboard" actions={<NewAlertButton />} isFullHeight>
      <ActiveAlerts isBrief={isNarrow && hasSelection} />
      <QueueColumns />
    </Page>
  );
}
