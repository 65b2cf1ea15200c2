import {
  Link,
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
} from '@mui/material';
import { Link as RouterLink } from 'react-router';

import { IncidentMap } from './IncidentMap.jsx';
import { ColumnCard } from '../../components/layout/Sheet.jsx';
import { useInteraction, usePausedItems } from '../usePausedItems.js';

const COUNT_HEADERS = ['Hurt', 'Need help', 'Sheltering', 'Rooms reached'];
const EMPTY_COUNTS = { hurtCount: 0, helpRequestCount: 0, shelteringCount: 0, roomCount: 0 };
const TABLE_STYLE = {
  '& th, & td': { px: { xs: 1, sm: 1.75 } },
  '& thead th': { bgcolor: 'background.paper', color: 'text.secondary', fontWeight: 400 },
  '& tbody :is(th, td)': { fontSize: '1rem' },
};
// Makes the whole row the link's target.
const ROW_LINK_STYLE = {
  fontWeight: 700,
  '&::after': { content: '""', position: 'absolute', inset: 0 },
};

function AreaRow({ area }) {
  const { id, name, hurtCount, helpRequestCount, shelteringCount, roomCount, reachedRoomCount } =
    area;
  return (
    <TableRow hover sx={{ position: 'relative' }}>
      <TableCell component="th" scope="row">
        <Link
          component={RouterLink}
          to={`?area=${id}`}
          color="inherit"
          underline="hover"
          sx={ROW_LINK_STYLE}>
          {name}
        </Link>
      </TableCell>
      <TableCell align="right" sx={hurtCount > 0 ? { color: 'error.main', fontWeight: 700 } : {}}>
        {hurtCount.toLocaleString()}
      </TableCell>
      <TableCell align="right">{helpRequestCount.toLocaleString()}</TableCell>
      <TableCell align="right">{shelteringCount.toLocaleString()}</TableCell>
      <TableCell align="right">
        {roomCount > 0 ? `${reachedRoomCount} of ${roomCount}` : '–'}
      </TableCell>
    </TableRow>
  );
}

/** While the dispatcher points at the card, its rows keep their order and new ones go last. */
export function AreaOverview({ incident, alertBuildingId }) {
  const [isInteracting, regionProps] = useInteraction();
  const { shownItems, newItems } = usePausedItems(incident.buildings, isInteracting);
  const areas = shownItems.map((area) => (area.isStale ? { ...area, ...EMPTY_COUNTS } : area));

  return (
    <ColumnCard {...regionProps}>
      <IncidentMap areas={areas} campusIds={incident.campusIds} alertBuildingId={alertBuildingId} />
      <TableContainer sx={{ flex: { lg: '0 0 max(40%, 200px)' } }}>
        <Table stickyHeader size="small" aria-label="Buildings" sx={TABLE_STYLE}>
          <TableHead>
            <TableRow>
              <TableCell>Building</TableCell>
              {COUNT_HEADERS.map((header) => (
                <TableCell key={header} align="right">
                  {header}
                </TableCell>
              ))}
            </TableRow>
          </TableHead>
          <TableBody>
            {[...areas, ...newItems].map((area) => (
              <AreaRow key={area.id} area={area} />
            ))}
            {areas.length === 0 && (
              <TableRow>
                <TableCell
                  colSpan={COUNT_HEADERS.length + 1}
                  sx={{ border: 0, color: 'text.secondary' }}>
                  No help request is open, and nobody has said that they are sheltering.
                </TableCell>
              </TableRow>
            )}
          </TableBody>
        </Table>
      </TableContainer>
    </ColumnCard>
  );
}
