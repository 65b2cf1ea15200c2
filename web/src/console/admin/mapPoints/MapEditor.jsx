import { Alert, Button, Card } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { MapPointDialog } from './MapPointDialog.jsx';
import { MapPointLayer } from './MapPointLayer.jsx';
import { MapPointList } from './MapPointList.jsx';
import { sendRequest } from '../../../ui/request.js';
import { queryClient } from '../../api/queryClient.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { AddButton } from '../../components/buttons/AddButton.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { Columns } from '../../components/layout/Columns.jsx';
import { Introduction } from '../../components/layout/Introduction.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { describeError } from '../../components/status/errorMessages.js';
import { LiveCampusMap } from '../components/LiveCampusMap.jsx';

const OVERLAY_STYLE = { position: 'absolute', top: 12, left: 12, right: 12, boxShadow: 2 };

const MAP_CARD_STYLE = {
  position: 'relative',
  order: { xs: -1, lg: 0 },
  height: { xs: 380, lg: 'auto' },
};

/** Returns the query of a campus's map points, and a mutation that takes `{mapPoint, position}`. */
function useMapPoints(campusId) {
  const queryKey = ['/mappoints', { campus: campusId }];

  function setCachedPosition(id, { lat, lng }) {
    queryClient.setQueryData(queryKey, (mapPoints) =>
      mapPoints.map((mapPoint) => (mapPoint.id === id ? { ...mapPoint, lat, lng } : mapPoint))
    );
  }

  async function moveMapPoint({ mapPoint, position: { lat, lng } }) {
    setCachedPosition(mapPoint.id, { lat, lng });
    try {
      await sendRequest(`/staff/mappoints/${mapPoint.id}`, { method: 'PATCH', body: { lat, lng } });
    } catch (error) {
      setCachedPosition(mapPoint.id, mapPoint);
      throw error;
    }
  }

  return {
    mapPointsQuery: useQuery({ queryKey }),
    moveMutation: useApiMutation(moveMapPoint, { refreshPaths: ['/mappoints'] }),
  };
}

/** An overlay on the map with the result of the last `moveMutation` and an Undo button. */
function MoveOutcome({ moveMutation: { variables, isSuccess, error, mutate } }) {
  if (error) {
    return (
      <Alert severity="error" sx={OVERLAY_STYLE}>
        The move of {variables.mapPoint.name} failed. {describeError(error)}
      </Alert>
    );
  }
  if (!isSuccess || variables.isUndo) {
    return null;
  }
  const { mapPoint, position } = variables;

  function undoMove() {
    mutate({ mapPoint: { ...mapPoint, ...position }, position: mapPoint, isUndo: true });
  }

  return (
    <Alert
      severity="success"
      sx={OVERLAY_STYLE}
      action={
        <Button size="small" color="inherit" onClick={undoMove}>
          Undo
        </Button>
      }>
      Moved {mapPoint.name}.
    </Alert>
  );
}

export function MapEditor({ campus }) {
  const { mapPointsQuery, moveMutation } = useMapPoints(campus.id);
  const [selectedId, setSelectedId] = useState(null);
  const [dialog, openDialog] = useDialog();

  function editMapPoint(mapPoint) {
    openDialog(MapPointDialog, { campus, mapPoint, onSaved: setSelectedId });
  }

  return (
    <>
      <Introduction action={<AddButton onClick={() => editMapPoint({})}>Add point</AddButton>}>
        Click the map to add a point, and drag a pin to move it. A dot becomes a pin when you select
        it.
      </Introduction>
      <QueryResult query={mapPointsQuery}>
        {(mapPoints) => (
          <Columns
            firstWidth="420px"
            sx={{ flex: 1, minHeight: 0, gridTemplateRows: { lg: '100%' } }}>
            <MapPointList
              mapPoints={mapPoints}
              selectedId={selectedId}
              onSelect={setSelectedId}
              onEdit={editMapPoint}
            />
            <Card sx={MAP_CARD_STYLE}>
              <LiveCampusMap campus={campus} label="Campus map">
                <MapPointLayer
                  mapPoints={mapPoints}
                  selectedId={selectedId}
                  onSelect={setSelectedId}
                  onMove={moveMutation.mutate}
                  onMapClick={editMapPoint}
                />
              </LiveCampusMap>
              <MoveOutcome moveMutation={moveMutation} />
            </Card>
          </Columns>
        )}
      </QueryResult>
      {dialog}
    </>
  );
}
