import { mdiMagnify, mdiMapMarkerPlus } from '@mdi/js';
import { Box, Button, Stack, TextField } from '@mui/material';
import { useMemo, useState } from 'react';

import { MapPointRow } from './MapPointRow.jsx';
import { MAP_POINT_STYLES } from './mapPointTypes.js';
import { RowList } from '../../components/lists/ListRow.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { formatCount } from '../../components/text/countFormat.js';
import { foldText } from '../components/foldText.js';

const PAGE_SIZE = 30;

function useMatches(mapPoints, searchText) {
  const searchKeys = useMemo(
    () => mapPoints.map(({ name, type }) => foldText(`${name} ${MAP_POINT_STYLES[type].label}`)),
    [mapPoints]
  );
  const words = foldText(searchText).split(' ');
  return mapPoints.filter((_, index) => words.every((word) => searchKeys[index].includes(word)));
}

export function MapPointList({ mapPoints, selectedId, onSelect, onEdit }) {
  const [searchText, setSearchText] = useState('');
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const matches = useMatches(mapPoints, searchText);

  if (mapPoints.length === 0) {
    return (
      <EmptyState
        icon={mdiMapMarkerPlus}
        title="No map points yet"
        description="Start on the Import tab with a file of buildings, which also draws the map. Or add points one by one."
      />
    );
  }

  const rows = matches.slice(0, rowLimit);
  const selectedPoint = mapPoints.find(({ id }) => id === selectedId);
  // A point that was selected on the map needs its row's buttons, whatever the list shows.
  if (selectedPoint && !rows.includes(selectedPoint)) {
    rows.unshift(selectedPoint);
  }

  function handleSearchChange(event) {
    setSearchText(event.target.value);
    setRowLimit(PAGE_SIZE);
    onSelect(null);
  }

  return (
    <Stack spacing={1}>
      <TextField
        type="search"
        size="small"
        label="Search by name or type"
        value={searchText}
        onChange={handleSearchChange}
        helperText={formatCount(matches.length, 'point')}
        slotProps={{ formHelperText: { role: 'status' } }}
      />
      <Box sx={{ overflowY: 'auto', maxHeight: { xs: 480, lg: 'none' } }}>
        {rows.length === 0 && (
          <EmptyState icon={mdiMagnify} title="No point matches" description="Try fewer words." />
        )}
        <RowList label="Map points">
          {rows.map((mapPoint) => (
            <MapPointRow
              key={mapPoint.id}
              mapPoint={mapPoint}
              isSelected={mapPoint === selectedPoint}
              onSelect={onSelect}
              onEdit={onEdit}
            />
          ))}
        </RowList>
        {matches.length > rowLimit && (
          <Button fullWidth sx={{ mt: 1 }} onClick={() => setRowLimit(rowLimit + PAGE_SIZE)}>
            Show more
          </Button>
        )}
      </Box>
    </Stack>
  );
}
