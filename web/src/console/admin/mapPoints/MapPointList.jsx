import { mdiMagnify, mdiMapMarkerPlus, mdiPencil } from '@mdi/js';
import { Box, Button, Stack, TextField } from '@mui/material';
import { createSearchIndex, searchMapPoints } from '@quadlight/common/mapSearch.js';
import { formatCount, truncateText } from '@quadlight/common/text.js';
import { useMemo, useState } from 'react';

import { MAP_POINT_STYLES } from './mapPointTypes.js';
import { DeleteButton } from '../../components/buttons/DeleteButton.jsx';
import { IconAction } from '../../components/buttons/IconAction.jsx';
import { ListRow, RowList } from '../../components/lists/ListRow.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';

const NOTES_EXCERPT_LENGTH = 60;

const PAGE_SIZE = 30;

function scrollToRow(element) {
  element?.closest('li').scrollIntoView({ block: 'nearest', container: 'nearest' });
}

function MapPointRow({ mapPoint, isSelected, onSelect, onEdit }) {
  const { id, name, type, notes } = mapPoint;
  const { label, icon, tone } = MAP_POINT_STYLES[type];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={<span ref={isSelected ? scrollToRow : null}>{name}</span>}
      subtitle={notes ? `${label} · ${truncateText(notes, NOTES_EXCERPT_LENGTH)}` : label}
      isSelected={isSelected}
      onClick={() => onSelect(id)}
      actions={
        <>
          <IconAction
            icon={mdiPencil}
            label="Edit"
            subject={name}
            onClick={() => onEdit(mapPoint)}
          />
          <DeleteButton
            name={name}
            listPath="/staff/mappoints"
            id={id}
            refreshPaths={['/mappoints']}>
            It will disappear from the map on every phone.
          </DeleteButton>
        </>
      }
    />
  );
}

function useMatches(mapPoints, searchText) {
  const searchIndex = useMemo(
    () =>
      createSearchIndex(mapPoints, ({ name, type }) => `${name} ${MAP_POINT_STYLES[type].label}`),
    [mapPoints]
  );
  return searchMapPoints(searchIndex, searchText);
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
  // Edit and Delete are on the row, so `selectedPoint` is listed even if the search or `rowLimit`
  // excludes it.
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
