import { Box, Typography } from '@mui/material';
import { formatCount } from '@quadlight/common/text.js';
import { useQuery } from '@tanstack/react-query';
import { memo } from 'react';
import { useParams } from 'react-router';

import { RoomList } from './UnreachedRooms.jsx';
import { INCIDENTS_PATH, useIncidentKey } from './incidentQueries.js';
import { useCampusName, useDistrict } from '../api/directory.js';
import { PrintButton } from '../components/buttons/PrintButton.jsx';
import { Page } from '../components/layout/Page.jsx';
import { Section } from '../components/layout/Section.jsx';
import { FactList } from '../components/lists/FactList.jsx';
import { ExportButton } from '../components/search/ExportButton.jsx';
import { QueryResult } from '../components/status/QueryResult.jsx';
import { useTimeFormat } from '../components/text/useTimeFormat.js';
import { HoldButton, HoldNotice } from '../records/Hold.jsx';
import { useStaffUser } from '../session/SessionGate.jsx';

// Plain elements under one style, because the record of a large incident has over 10,000 rows.
const TABLE_STYLE = {
  width: '100%',
  minWidth: 560,
  tableLayout: 'fixed',
  borderCollapse: 'collapse',
  typography: 'body2',
  '& tr': { breakInside: 'avoid' },
  '& th, & td': {
    py: 0.75,
    pr: 1.5,
    borderBottom: 1,
    borderColor: 'divider',
    textAlign: 'left',
    verticalAlign: 'top',
    whiteSpace: 'pre-wrap',
    overflowWrap: 'anywhere',
  },
};

function formatDelay(delayS) {
  const minuteCount = Math.floor(delayS / 60);
  return minuteCount > 0 ? `${minuteCount} min ${delayS % 60} s` : `${delayS} s`;
}

function describeDelays(delays) {
  if (!delays) {
    return 'None recorded';
  }
  const { count, firstS, medianS, maxS } = delays;
  return `First ${formatDelay(firstS)} · median ${formatDelay(medianS)} · longest ${formatDelay(maxS)} (${formatCount(count, 'request')})`;
}

function EntryTable({ entries }) {
  const { formatTimestamp } = useTimeFormat();
  const joinParts = (parts, separator) => parts.filter(Boolean).join(separator);
  return (
    <Box tabIndex={0} sx={{ overflowX: 'auto', '@media print': { overflow: 'visible' } }}>
      <Box component="table" aria-label="Timeline" sx={TABLE_STYLE}>
        <thead>
          <tr>
            <th>Time</th>
            <th>Event</th>
            <th>Place</th>
            <th style={{ width: '36%' }}>Text</th>
          </tr>
        </thead>
        <tbody>
          {entries.map(
            ({ id, createdAt, isTimeCoarse, title, reference, staffName, place, room, body }) => (
              <tr key={id}>
                <td>
                  {joinParts(
                    [isTimeCoarse && 'Up to 10 minutes after', formatTimestamp(createdAt)],
                    ' '
                  )}
                </td>
                <td>{joinParts([title, joinParts([reference, staffName], ' · ')], '\n')}</td>
                <td>{joinParts([place, room], ' · ')}</td>
                <td>{body}</td>
              </tr>
            )
          )}
        </tbody>
      </Box>
    </Box>
  );
}

const RecordSections = memo(function RecordSections({ record }) {
  const { formatDateTime } = useTimeFormat();
  const { rollCall, alertDelayS, unreachedRooms } = record;
  const coverFacts = {
    District: useDistrict().data?.name,
    Campuses: record.campusIds.map(useCampusName()).join(', '),
    From: formatDateTime(record.startsAt),
    'Alert sent': formatDateTime(record.sentAt),
    Until: record.endedAt ? formatDateTime(record.endedAt) : 'Still in progress',
    Prepared: `${formatDateTime(record.preparedAt)} by ${useStaffUser().name}`,
  };
  const countFacts = {
    'Help requests': record.totalRequestCount.toLocaleString(),
    'People sheltering': rollCall.shelteringCount.toLocaleString(),
    Safe: rollCall.safeCount.toLocaleString(),
    'Not on campus': rollCall.offCampusCount.toLocaleString(),
    'Not answered': rollCall.askedAt ? rollCall.notAnsweredCount.toLocaleString() : 'No roll call',
  };
  const timeFacts = {
    'First request to first alert':
      alertDelayS === null ? 'No request came first' : formatDelay(alertDelayS),
    'Request to acknowledgement': describeDelays(record.acknowledgementDelays),
    'Request to an officer’s arrival': describeDelays(record.arrivalDelays),
  };

  return (
    <>
      <Section title={record.title}>
        <FactList facts={coverFacts} />
        <FactList facts={countFacts} />
        <FactList facts={timeFacts} />
      </Section>
      {unreachedRooms.length > 0 && (
        <Section title="Not marked as reached">
          <RoomList rooms={unreachedRooms} />
        </Section>
      )}
      <Section title="Timeline" sx={{ '@media print': { overflow: 'visible', border: 0, p: 0 } }}>
        <Typography variant="body2" color="textSecondary">
          A request’s place is its last known one. Its “First located” and “Moved” rows say where it
          was before.
        </Typography>
        <EntryTable entries={record.entries} />
      </Section>
    </>
  );
});

function Record() {
  const query = useQuery({
    queryKey: useIncidentKey('record'),
    meta: { isAudited: true },
    staleTime: Infinity,
    gcTime: 0,
  });
  return <QueryResult query={query}>{(record) => <RecordSections record={record} />}</QueryResult>;
}

export function AfterActionPage() {
  const { alertId } = useParams();
  const { data: incident } = useQuery({ queryKey: useIncidentKey() });
  const actions = incident && (
    <>
      <HoldButton
        listPath={INCIDENTS_PATH}
        record={{ ...incident, type: 'incident', reference: 'this incident' }}
      />
      <ExportButton
        listPath={`${INCIDENTS_PATH}/${incident.id}`}
        filters={{}}
        fileName="quadlight-incident"
      />
      <PrintButton />
    </>
  );

  return (
    <Page title="After-action record" backTo={`/incidents/${alertId}`} actions={actions}>
      {incident?.hold && <HoldNotice hold={incident.hold} />}
      <Record />
    </Page>
  );
}
