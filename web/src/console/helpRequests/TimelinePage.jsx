import { Box, Stack, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';

import { HelpRequestDetails } from './HelpRequestDetails.jsx';
import {
  ANSWER_LABELS,
  hasPosition,
  HELP_REQUEST_KIND_STYLES,
  HELP_REQUESTS_PATH,
} from './helpRequestText.js';
import { refreshQueries } from '../api/refreshQueries.js';
import { PrintButton } from '../components/buttons/PrintButton.jsx';
import { Columns } from '../components/layout/Columns.jsx';
import { Page } from '../components/layout/Page.jsx';
import { Section } from '../components/layout/Section.jsx';
import { PositionMap } from '../components/maps/PositionMap.jsx';
import { QueryResult } from '../components/status/QueryResult.jsx';
import { UserText } from '../components/text/UserText.jsx';
import { useTimeFormat } from '../components/text/useTimeFormat.js';
import { useSocketEvent } from '../live/SocketProvider.jsx';

const EVENT_TITLES = {
  requested: 'Request received',
  repeated: 'Asked again',
  updated: 'Details changed',
  extended: 'Location sharing extended',
  acknowledged: 'Acknowledged',
  muted: 'Alarm muted for an hour',
  escalated: 'Escalated to the duty mailbox',
  escalationFailed: 'Email to the duty mailbox failed',
  cancelled: 'Cancelled on the phone',
  cancellationSeen: 'Cancellation seen',
  resolved: 'Resolved',
};

const ENTRY_STYLE = { pl: 1.5, borderLeft: 3, borderColor: 'divider', breakInside: 'avoid' };

function describeDetails(details, formatTimestamp) {
  const answers = Object.entries(ANSWER_LABELS)
    .filter(([name]) => name in details)
    .map(([name, label]) => `${label}: ${details[name] ? 'yes' : 'no'}`);
  const phrases = [
    HELP_REQUEST_KIND_STYLES[details.kind]?.label,
    details.requestedAt && `Made on the phone ${formatTimestamp(details.requestedAt)}`,
    ...answers,
    details.room && `Floor or room: ${details.room}`,
    details.note,
  ];
  return phrases.filter(Boolean).join(' · ');
}

/** Merges a request's events and messages into `{id, time, title, text}`, oldest first. */
function listTimelineEntries({ timeline, messages }, formatTimestamp) {
  const eventEntries = timeline.map(({ id, type, staffName, details, createdAt }) => ({
    id,
    time: createdAt,
    title: staffName ? `${EVENT_TITLES[type]} by ${staffName}` : EVENT_TITLES[type],
    text: describeDetails(details ?? {}, formatTimestamp),
  }));
  const messageEntries = messages.map(({ id, sender, staffName, body, sentAt }) => ({
    id,
    time: sentAt,
    title: `Message from ${sender === 'staff' ? staffName : 'the member'}`,
    text: body,
  }));
  return [...eventEntries, ...messageEntries].sort((first, second) =>
    first.time.localeCompare(second.time)
  );
}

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
        {hasPosition(helpRequest) && <PositionMap label="Last position" position={helpRequest} />}
      </Section>
      <Section title="Timeline">
        <Stack component="ol" spacing={2} sx={{ m: 0, p: 0, listStyle: 'none' }}>
          {listTimelineEntries(helpRequest, formatTimestamp).map(({ id, time, title, text }) => (
            <Box key={id} component="li" sx={ENTRY_STYLE}>
              <Typography variant="body2" color="textSecondary">
                {formatTimestamp(time)}
              </Typography>
              <Typography variant="h3">{title}</Typography>
              <UserText>{text}</UserText>
            </Box>
          ))}
        </Stack>
      </Section>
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
      backTo={isQueued ? `/?request=${helpRequestId}` : '/help-requests'}
      actions={<PrintButton />}>
      <QueryResult query={query}>
        {(helpRequest) => <RequestRecord helpRequest={helpRequest} />}
      </QueryResult>
    </Page>
  );
}
