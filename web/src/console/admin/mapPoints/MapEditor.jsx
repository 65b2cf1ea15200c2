import { Card } from '@mui/material';
import { useState } from 'react';

import { MapPointDialog } from './MapPointDialog.jsx';
import { MapPointLayer } from './MapPointLayer.jsx';
import { MapPointList } from './MapPointList.jsx';
import { MoveOutcome } from './MoveOutcome.jsx';
import { useMapPoints } from './useMapPoints.js';
import { AddButton } from '../../components/buttons/AddButton.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { Columns } from '../../components/layout/Columns.jsx';
import { Introduction } from '../../components/layout/Introduction.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { LiveCampusMap } from '../components/LiveCampusMap.jsx';

const MAP_CARD_STYLE = {
  position: 'relative',
  order: { xs: -1, lg: 0 },
  height: { xs: 380, lg: 'auto' },
};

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
