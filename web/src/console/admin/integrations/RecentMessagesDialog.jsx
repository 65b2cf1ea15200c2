import { mdiAlertCircle, mdiInboxArrowDown, mdiMinusCircle } from '@mdi/js';
import { Button, Dialog, DialogActions, DialogContent, DialogTitle } from '@mui/material';
import { useQuery } from '@tanstack/react-query';

import { INTEGRATIONS_PATH } from './IntegrationDialogs.jsx';
import { ListRow, RowList } from '../../components/lists/ListRow.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';
import { POLLING_OPTIONS } from '../../live/useServerStatus.js';

const OUTCOMES = {
  draft: { label: 'Sent to dispatch for review', icon: mdiInboxArrowDown, tone: 'success' },
  ignored: { label: 'Ignored', icon: mdiMinusCircle, tone: 'neutral' },
  refused: { label: 'Not read', icon: mdiAlertCircle, tone: 'warning' },
};

const REASON_LABELS = {
  duplicate: 'already received',
  expired: 'already expired',
  invalid_cap: 'not valid CAP 1.1 or 1.2',
  no_area: 'it names no area, and no default campus is set',
  no_link: 'the feed has no link to its CAP message',
  not_an_alert: 'not an alert',
  not_public: 'not meant for the public',
  other_origin: 'it is on another site than the feed',
  out_of_area: 'it covers none of your campuses',
  superseded: 'a newer message had replaced it',
  test: 'a test',
  too_large: 'larger than 5 MB',
  unknown_reference: 'it cancels a warning that dispatch never got',
};

function MessageRow({ message: { title, outcome, reason, receivedAt } }) {
  const { formatRecentTime } = useTimeFormat();
  const { label, icon, tone } = OUTCOMES[outcome];
  const result = reason ? `${label}: ${REASON_LABELS[reason]}` : label;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title ?? 'Untitled message'}
      subtitle={`${formatRecentTime(receivedAt)} · ${result}`}
    />
  );
}

export function RecentMessagesDialog({ integration: { id, name }, onClose }) {
  const query = useQuery({ queryKey: [INTEGRATIONS_PATH, id, 'messages'], ...POLLING_OPTIONS });
  return (
    <Dialog open onClose={onClose}>
      <DialogTitle>Recent messages from {name}</DialogTitle>
      <DialogContent tabIndex={0}>
        <QueryResult
          query={query}
          empty={
            <EmptyState
              icon={mdiInboxArrowDown}
              title="No messages yet"
              description="Each message appears here with what became of it."
            />
          }>
          {(messages) => (
            <RowList label="Recent messages">
              {messages.map((message) => (
                <MessageRow key={message.id} message={message} />
              ))}
            </RowList>
          )}
        </QueryResult>
      </DialogContent>
      <DialogActions>
        <Button variant="contained" onClick={onClose}>
          Close
        </Button>
      </DialogActions>
    </Dialog>
  );
}
