import { Alert, AlertTitle, Box } from '@mui/material';
import { useQuery } from '@tanstack/react-query';

import { INCIDENTS_PATH } from './incidentQueries.js';
import { describePeople, getRoomName } from './incidentRules.js';
import { POLLING_OPTIONS } from '../live/useServerStatus.js';

export function RoomList({ rooms, sx }) {
  return (
    <Box component="ul" aria-label="Rooms not reached" tabIndex={0} sx={{ m: 0, pl: 2.5, ...sx }}>
      {rooms.map((room) => (
        <li key={`${room.areaId} ${room.roomKey}`}>
          {room.areaName} · {getRoomName(room)}: {describePeople(room)}
        </li>
      ))}
    </Box>
  );
}

/** Warns, before an all-clear, of the rooms that still hold people. */
export function UnreachedRooms({ alertId }) {
  const { data: rooms, isError } = useQuery({
    queryKey: [INCIDENTS_PATH, alertId, 'unreached-rooms'],
    ...POLLING_OPTIONS,
    gcTime: 0,
  });

  if (isError) {
    return <Alert severity="warning">The rooms not reached could not be checked.</Alert>;
  }
  return (
    rooms?.length > 0 && (
      <Alert
        severity="warning"
        slotProps={{ message: { sx: { flexGrow: 1, overflow: 'visible' } } }}>
        <AlertTitle>Not marked as reached ({rooms.length.toLocaleString()})</AlertTitle>
        <RoomList rooms={rooms} sx={{ maxHeight: 120, overflowY: 'auto' }} />
      </Alert>
    )
  );
}
