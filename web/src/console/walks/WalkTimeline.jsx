import { Alert, AlertTitle, Typography } from '@mui/material';
import { listWalkTimelineEntries } from '@quadlight/common/walkTimeline.js';
import { useQuery } from '@tanstack/react-query';

import { SheetContent } from '../components/layout/Sheet.jsx';
import { Timeline } from '../components/lists/Timeline.jsx';
import { NoteForm } from '../components/notes/NoteForm.jsx';
import { QueryResult } from '../components/status/QueryResult.jsx';

export const WALKS_PATH = '/staff/walks';

function useTimelineQuery(walkId) {
  return useQuery({ queryKey: [WALKS_PATH, walkId, 'timeline'] });
}

/** Returns why the walk left the queue, or null while it is flagged or its timeline is loading. */
export function useClosingReason(walkId) {
  const { data: events = [], error } = useTimelineQuery(walkId);
  if (error?.code === 'not_found') {
    return 'The walker deleted their app data, or the walk’s record has expired.';
  }
  const event = events.findLast(({ type }) => type !== 'note');
  if (event?.type === 'closed') {
    return `${event.staffName} closed it.`;
  }
  return event?.type === 'cleared' ? listWalkTimelineEntries([event])[0].text : null;
}

export function WalkTimeline({ walkId }) {
  return (
    <QueryResult query={useTimelineQuery(walkId)}>
      {(events) => (
        <>
          <Typography variant="h3">Timeline</Typography>
          <Timeline entries={listWalkTimelineEntries(events)} />
          <NoteForm listPath={WALKS_PATH} id={walkId} />
        </>
      )}
    </QueryResult>
  );
}

/** What staff keep of a walk that is no longer flagged: its timeline, and no name or position. */
export function ClosedWalk({ walkId }) {
  const isDeleted = useTimelineQuery(walkId).error?.code === 'not_found';
  return (
    <SheetContent>
      <Alert severity="info" role="status">
        <AlertTitle>This walk is no longer flagged</AlertTitle>
        {useClosingReason(walkId)}
      </Alert>
      {!isDeleted && <WalkTimeline walkId={walkId} />}
    </SheetContent>
  );
}
