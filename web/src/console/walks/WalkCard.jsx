import { Box, Button } from '@mui/material';
import { useQuery } from '@tanstack/react-query';

import { useWalkDetails, WalkDetails, WalkMap } from './WalkDetails.jsx';
import { WalkStatus } from './WalkRow.jsx';
import { ClosedWalk, useClosingReason, WALKS_PATH, WalkTimeline } from './WalkTimeline.jsx';
import { ActionButton } from '../components/buttons/ActionButton.jsx';
import { NoteDialog } from '../components/dialogs/NoteDialog.jsx';
import { useDialog } from '../components/dialogs/useDialog.jsx';
import { ColumnCard, Sheet, SheetActions, SheetContent } from '../components/layout/Sheet.jsx';
import { QueryResult } from '../components/status/QueryResult.jsx';
import { WALKS_QUERY } from '../live/useQueue.js';

// On a wide screen the map is beside the sheet, at its full height.
const LAYOUT_STYLE = {
  display: { xs: 'flex', lg: 'grid' },
  flex: '1 1 auto',
  flexDirection: 'column',
  gridTemplate: 'minmax(0, 1fr) / minmax(0, 1fr) 380px',
  minHeight: 0,
  // The sheet's buttons must not move when the map loads.
  '& > section': { gridColumn: 2 },
};

function findFlaggedWalk(walks, walkId) {
  return walks?.find(({ id, isFlagged }) => id === walkId && isFlagged);
}

/** Closes the flag raised at `flaggedAt`. If that changes meanwhile, it only saves the note. */
function CloseDialog({ id, flaggedAt, onClose }) {
  const walk = findFlaggedWalk(useQuery(WALKS_QUERY).data, id);
  const closingReason = useClosingReason(id);
  const isSameFlag = walk?.flaggedAt === flaggedAt;

  return (
    <NoteDialog
      listPath={WALKS_PATH}
      id={id}
      action="close"
      fields={{ flaggedAt }}
      title={isSameFlag ? 'Close this flagged walk?' : 'This walk has changed'}
      submitLabel={isSameFlag ? 'Close walk' : 'Save note'}
      onClose={onClose}>
      {isSameFlag &&
        'It leaves the queue, and staff can no longer see the walker’s name or position.'}
      {walk && !isSameFlag && 'It was flagged again, so it stays in the queue with your note.'}
      {!walk && <>It is no longer flagged. {closingReason}</>}
    </NoteDialog>
  );
}

function WalkActions({ walk: { id, isAlarming }, onCloseWalk }) {
  return (
    <SheetActions>
      <ActionButton
        listPath={WALKS_PATH}
        id={id}
        action="acknowledge"
        variant="contained"
        color="error"
        disabled={!isAlarming}
        sx={{ flexGrow: 1 }}>
        {isAlarming ? 'Acknowledge' : 'Acknowledged'}
      </ActionButton>
      <Button variant="outlined" onClick={onCloseWalk}>
        Close with a note
      </Button>
    </SheetActions>
  );
}

function FlaggedWalk({ walk, closeTo, onCloseWalk }) {
  const query = useWalkDetails(walk.id);

  return (
    <Box sx={LAYOUT_STYLE}>
      <Sheet title="Flagged walk" closeTo={closeTo}>
        <WalkActions walk={walk} onCloseWalk={onCloseWalk} />
        <SheetContent>
          <WalkStatus walk={walk} />
          <QueryResult query={query}>
            {(details) => (
              <WalkDetails walk={walk} details={details} onRefresh={() => query.refetch()} />
            )}
          </QueryResult>
          <WalkTimeline walkId={walk.id} />
        </SheetContent>
      </Sheet>
      {query.data && <WalkMap details={query.data} />}
    </Box>
  );
}

export function WalkCard({ walkId, closeTo }) {
  const query = useQuery(WALKS_QUERY);
  const walk = findFlaggedWalk(query.data, walkId);
  // The dialog belongs to the card, so that its note outlives the flag.
  const [dialog, openDialog] = useDialog();

  return (
    <ColumnCard>
      {walk ? (
        <FlaggedWalk
          walk={walk}
          closeTo={closeTo}
          onCloseWalk={() => openDialog(CloseDialog, walk)}
        />
      ) : (
        <Sheet title="Walk" closeTo={closeTo}>
          <QueryResult query={query}>{() => <ClosedWalk walkId={walkId} />}</QueryResult>
        </Sheet>
      )}
      {dialog}
    </ColumnCard>
  );
}
