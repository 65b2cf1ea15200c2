import {
  mdiAccountCheck,
  mdiArrowUp,
  mdiCheckAll,
  mdiCheckCircle,
  mdiDoorOpen,
  mdiMessageText,
} from '@mdi/js';
import { Box, Button, ButtonBase, Stack, Typography } from '@mui/material';
import { isBulkActionDone } from '@quadlight/common/bulkActions.js';
import { HELP_REQUEST_KIND_LABELS } from '@quadlight/common/helpTimeline.js';
import { useState } from 'react';
import { Link } from 'react-router';

import { AreaMessageDialog } from './AreaMessageDialog.jsx';
import { BulkActionDialog } from './BulkActionDialog.jsx';
import { IconAction } from '../../components/buttons/IconAction.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { Icon } from '../../components/icons/Icon.jsx';
import { ColumnCard, Sheet, SheetActions } from '../../components/layout/Sheet.jsx';
import { VirtualList } from '../../components/lists/VirtualList.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { StatusChip } from '../../components/status/StatusChip.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';
import { usePanelPath } from '../incidentLocation.js';
import { useIncidentAction, useIncidentQuery } from '../incidentQueries.js';
import { describePeople, getRoomName } from '../incidentRules.js';
import { useInteraction, usePausedItems } from '../usePausedItems.js';

const ROOM_STYLE = {
  flexWrap: 'wrap',
  alignItems: 'center',
  pl: 2,
  pr: 1,
  py: 0.25,
  borderTop: 1,
  borderColor: 'divider',
  bgcolor: 'background.default',
};
const REQUEST_STYLE = {
  display: 'flex',
  gap: 0.75,
  minHeight: 40,
  pl: 3.5,
  pr: 2,
  '&:hover': { bgcolor: 'action.hover' },
  '&.Mui-focusVisible': { outlineOffset: -3 },
};

const STATE_CHIPS = {
  open: { label: 'Waiting', tone: 'error' },
  acknowledged: { label: 'Acknowledged' },
  cancelled: { label: 'Cancelled' },
};

/** A request's row has the room in its `id`, so that a paused list never shows it in a room that it has left. */
function listRows(rooms) {
  return rooms.flatMap((room) => [
    { ...room, id: `room ${room.roomKey}` },
    ...room.helpRequests.map((helpRequest) => ({
      id: `${helpRequest.id} ${room.roomKey}`,
      helpRequest,
    })),
  ]);
}

function listPendingRequests(action, rooms) {
  return rooms
    .flatMap((room) => room.helpRequests)
    .filter((helpRequest) => !isBulkActionDone(action, helpRequest));
}

function RequestRow({ helpRequest, isStale }) {
  const { id, kind, state, name, note, lastMessageBody, isHurt, unreadCount } = helpRequest;
  return (
    <ButtonBase component={Link} to={usePanelPath()({ request: id })} sx={REQUEST_STYLE}>
      <Typography variant="body2" noWrap sx={{ flex: 1 }}>
        {[name, lastMessageBody || note || HELP_REQUEST_KIND_LABELS[kind]]
          .filter(Boolean)
          .join(' · ')}
      </Typography>
      {isHurt && <StatusChip label="Hurt" tone="error" isFilled />}
      {unreadCount > 0 && !isStale && <StatusChip label={`${unreadCount} unread`} tone="info" />}
      <StatusChip {...(isStale ? { label: 'Closed or moved' } : STATE_CHIPS[state])} />
    </ButtonBase>
  );
}

function RoomSummary({ room }) {
  const { isReached, reachedAt, reachedBy, isStale } = room;
  const { formatTime } = useTimeFormat();
  const markText =
    reachedAt &&
    (isReached
      ? `${reachedBy}, ${formatTime(reachedAt)}`
      : `New report since it was reached at ${formatTime(reachedAt)}`);
  const text = isStale
    ? 'No reports from here now'
    : [describePeople(room), markText].filter(Boolean).join(' · ');
  return (
    <Box sx={{ flex: { xs: '1 1 100%', sm: '1 1 180px' }, minWidth: 0, minHeight: 44 }}>
      <Typography variant="h3" noWrap>
        {getRoomName(room)}
      </Typography>
      <Typography variant="body2" color="textSecondary" noWrap title={text}>
        {text}
      </Typography>
    </Box>
  );
}

function RoomRow({ areaId, room, onMessage, onBulkAction }) {
  const { roomKey, isReached, phoneCount, isStale } = room;
  const markMutation = useIncidentAction('room-marks', { hasErrorToast: true });
  const subject = getRoomName(room);
  const renderBulkAction = (action, label, icon) => (
    <IconAction
      icon={icon}
      label={label}
      subject={subject}
      disabled={isStale || listPendingRequests(action, [room]).length === 0}
      onClick={() => onBulkAction(action, room)}
    />
  );

  return (
    <Stack direction="row" sx={ROOM_STYLE}>
      <RoomSummary room={room} />
      <IconAction
        icon={mdiMessageText}
        label="Message"
        subject={subject}
        disabled={isStale || phoneCount === 0}
        onClick={() => onMessage(room)}
      />
      {renderBulkAction('acknowledge', 'Acknowledge', mdiAccountCheck)}
      {renderBulkAction('resolve', 'Resolve', mdiCheckAll)}
      <Button
        size="small"
        variant={isReached ? 'contained' : 'outlined'}
        color={isReached ? 'success' : 'primary'}
        aria-pressed={isReached}
        startIcon={isReached && <Icon path={mdiCheckCircle} />}
        loading={markMutation.isPending}
        // The second half of a double click must not undo the first.
        onClick={({ detail }) =>
          detail < 2 && markMutation.mutate({ areaId, room: room.name, isReached: !isReached })
        }
        sx={{ width: 124, px: 0, visibility: roomKey ? 'visible' : 'hidden' }}>
        {isReached ? 'Reached' : 'Mark reached'}
      </Button>
    </Stack>
  );
}

function Rooms({ area }) {
  const [dialog, openDialog] = useDialog();
  const [isInteracting, regionProps] = useInteraction();
  const [isAtTop, setIsAtTop] = useState(true);
  const { shownItems, newItems, showNewItems } = usePausedItems(
    listRows(area.rooms),
    isInteracting || !isAtTop
  );
  const openMessageDialog = (room) => openDialog(AreaMessageDialog, { area, room });

  function openBulkDialog(action, room) {
    openDialog(BulkActionDialog, {
      action,
      areaId: area.id,
      placeName: room ? `${area.name} · ${getRoomName(room)}` : area.name,
      helpRequests: listPendingRequests(action, room ? [room] : area.rooms),
    });
  }

  const renderBulkButton = (action, label) => (
    <Button
      size="small"
      variant="outlined"
      disabled={listPendingRequests(action, area.rooms).length === 0}
      onClick={() => openBulkDialog(action)}>
      {label}
    </Button>
  );
  const renderRow = (row) =>
    row.helpRequests ? (
      <RoomRow
        areaId={area.id}
        room={row}
        onMessage={openMessageDialog}
        onBulkAction={openBulkDialog}
      />
    ) : (
      <RequestRow helpRequest={row.helpRequest} isStale={row.isStale} />
    );

  return (
    <>
      <SheetActions>
        <Button
          size="small"
          variant="contained"
          disabled={area.phoneCount === 0}
          onClick={() => openMessageDialog()}>
          Message all
        </Button>
        {renderBulkButton('acknowledge', 'Acknowledge all')}
        {renderBulkButton('resolve', 'Resolve all')}
        <Button
          size="small"
          variant="contained"
          color="secondary"
          startIcon={<Icon path={mdiArrowUp} />}
          onClick={showNewItems}
          sx={{ ml: 'auto', visibility: newItems.length > 0 ? 'visible' : 'hidden' }}>
          New
        </Button>
      </SheetActions>
      <Stack
        {...regionProps}
        sx={{ flex: { xs: '0 0 60dvh', lg: '1 1 0' }, minHeight: 0, mt: '-1px' }}>
        {shownItems.length > 0 ? (
          <VirtualList
            label="Rooms"
            items={shownItems}
            renderItem={renderRow}
            rowGap={0}
            hasOwnScrollbar
            atTopStateChange={setIsAtTop}
          />
        ) : (
          <EmptyState
            icon={mdiDoorOpen}
            title="No reports from here"
            description="Nobody here has an open request or has said that they are sheltering."
          />
        )}
      </Stack>
      {dialog}
    </>
  );
}

export function AreaSheet({ areaId }) {
  const query = useIncidentQuery('area', { areaId });
  return (
    <ColumnCard>
      <Sheet title={query.data?.name ?? 'Rooms'} closeTo="?">
        <QueryResult query={query}>{(area) => <Rooms area={area} />}</QueryResult>
      </Sheet>
    </ColumnCard>
  );
}
