import { mdiShieldCheck } from '@mdi/js';
import { Button, FormControlLabel, Stack, Switch, Typography } from '@mui/material';
import { Link } from 'react-router';

import { HelpRequestRows } from './HelpRequestRows.jsx';
import { CapDraftRow } from '../alerts/capDrafts/CapDraftRow.jsx';
import { refreshQueries } from '../api/refreshQueries.js';
import { ChatRow } from '../chats/ChatRow.jsx';
import { RowList } from '../components/lists/ListRow.jsx';
import { EmptyState } from '../components/status/EmptyState.jsx';
import { ErrorAlert } from '../components/status/ErrorAlert.jsx';
import { LoadingState } from '../components/status/LoadingState.jsx';
import { formatCount } from '../components/text/countFormat.js';
import { TipRow } from '../tips/TipRow.jsx';
import { WalkRow } from '../walks/WalkRow.jsx';

function sortOldestFirst(records, timeField) {
  return records.toSorted((first, second) => first[timeField].localeCompare(second[timeField]));
}

function sortAlarmingFirst(walks) {
  return walks.toSorted((first, second) => second.isAlarming - first.isAlarming);
}

function QueueHeader({ grouping: { canGroup, isGrouped, setIsGrouped } }) {
  return (
    <Stack direction="row" sx={{ alignItems: 'center', minHeight: 28, px: 0.5, flexShrink: 0 }}>
      <Typography component="h2" variant="subtitle2" color="textSecondary" sx={{ flexGrow: 1 }}>
        Needs attention
      </Typography>
      {canGroup && (
        <FormControlLabel
          label="Group by building"
          checked={isGrouped}
          onChange={(event, isChecked) => setIsGrouped(isChecked)}
          control={<Switch size="small" />}
          slotProps={{ typography: { variant: 'body2' } }}
          sx={{ m: 0 }}
        />
      )}
    </Stack>
  );
}

export function Queue({ queue, grouping, selectedId }) {
  const { helpRequests, walks, capDrafts, chats, tips, counts, isPending, error } = queue;
  const isEmpty = [helpRequests, walks, capDrafts, chats, tips].every(({ length }) => length === 0);

  return (
    <>
      <QueueHeader grouping={grouping} />
      <ErrorAlert error={error} title="This queue may be incomplete." onRetry={refreshQueries} />
      <RowList label="Needs attention">
        <HelpRequestRows helpRequests={helpRequests} grouping={grouping} selectedId={selectedId} />
        {sortAlarmingFirst(sortOldestFirst(walks, 'flaggedAt')).map((walk) => (
          <WalkRow
            key={walk.id}
            walk={walk}
            to={`/?walk=${walk.id}`}
            isSelected={walk.id === selectedId}
          />
        ))}
        {/* The server lists emergencies first. */}
        {capDrafts.map((draft) => (
          <CapDraftRow key={draft.id} draft={draft} />
        ))}
        {sortOldestFirst(chats, 'waitingSince').map((conversation) => (
          <ChatRow key={conversation.id} conversation={conversation} titlePrefix="Chat · " />
        ))}
        {sortOldestFirst(tips, 'createdAt').map((tip) => (
          <TipRow key={tip.id} tip={tip} titlePrefix="Tip · " />
        ))}
      </RowList>
      {counts.unlistedTips > 0 && (
        <Button component={Link} to="/tips?status=received">
          See {formatCount(counts.unlistedTips, 'earlier new tip')}
        </Button>
      )}
      {isPending && <LoadingState />}
      {isEmpty && !isPending && !error && (
        <EmptyState
          icon={mdiShieldCheck}
          title="Nothing needs attention"
          description="Help requests, flagged walks, chats and tips appear here as they arrive. Keep this console open."
        />
      )}
    </>
  );
}
