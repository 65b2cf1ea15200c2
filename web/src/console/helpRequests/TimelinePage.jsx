import { Stack } from '@mui/material';
import { listHelpTimelineEntries } from '@quadlight/common/helpTimeline.js';
import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';

import { HelpRequestDetails } from './HelpRequestDetails.jsx';
import { hasPosition, HELP_REQUESTS_PATH } from './helpRequestText.js';
import { refreshQueries } from '../api/refreshQueries.js';
import { Columns } from '../components/layout/Columns.jsx';
import { Page } from '../components/layout/Page.jsx';
import { Section } from '../components/layout/Section.jsx';
import { Timeline } from '../components/lists/Timeline.jsx';
import { PositionMap } from '../components/maps/PositionMap.jsx';
import { NoteForm } from '../components/notes/NoteForm.jsx';
import { QueryResult } from '../components/status/QueryResult.jsx';
import { useTimeFormat } from '../components/text/useTimeFormat.js';
import { useSocketEvent } from '../live/SocketProvider.jsx';
import { CaseSection } from '../records/CaseSection.jsx';
import { PrintRecordButton } from '../records/PrintRecordButton.jsx';

function RequestRecord({ helpRequest }) {
  const { formatTimestamp } = useTimeFormat();
  const { positionAt } = helpRequest;

  return (
    <Columns sx={{ alignItems: 'start' }}>
      <Section title="Request">
        <HelpRequestDetails
          helpRequest={helpRequest}
          extraFacts={{ 'Last located': positionAt && formatTimestamp(positionAt) }}
        />
        {hasPosition(helpRequest) && (
          <PositionMap label="Last position" position={helpRequest} trail={helpRequest.points} />
        )}
      </Section>
      <Stack spacing={2}>
        <Section title="Timeline">
          <Timeline entries={listHelpTimelineEntries(helpRequest, formatTimestamp)} />
          <NoteForm listPath={HELP_REQUESTS_PATH} id={helpRequest.id} />
        </Section>
        <CaseSection recordId={helpRequest.id} />
      </Stack>
    </Columns>
  );
}

export function TimelinePage() {
  const { helpRequestId } = useParams();
  const queryKey = [HELP_REQUESTS_PATH, helpRequestId];
  const query = useQuery({ queryKey, staleTime: 0 });
  const isQueued = query.isSuccess && !query.data.closedAt;

  useSocketEvent('message:new', ({ conversationId }) => {
    if (conversationId === query.data?.conversationId) {
      refreshQueries(queryKey);
    }
  });

  return (
    <Page
      title="Help request record"
      backTo={isQueued ? `/?request=${helpRequestId}` : '/records'}
      actions={query.data && <PrintRecordButton recordId={helpRequestId} />}>
      <QueryResult query={query}>
        {(helpRequest) => <RequestRecord key={helpRequest.id} helpRequest={helpRequest} />}
      </QueryResult>
    </Page>
  );
}
